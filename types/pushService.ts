/** `denied` can be changed only in the system's settings. `unsupported` cannot be changed. */
export type PushPermission = "undetermined" | "granted" | "denied" | "unsupported";

export interface ReceivedPush {
  text: string;
  /** True if the member tapped the push, false if it arrived while the app was in the foreground. */
  wasOpened: boolean;
}

/** The device's half of `PushService`. The server's half is in `functions/src/interfaces.ts`. */
export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Shows the system's permission dialog. */
  requestPermission(): Promise<PushPermission>;
  /** Returns this device's push token. Requires the permission `granted`. */
  register(): Promise<string>;
  /** Dismisses delivered pushes and invalidates the token on the device. */
  unregister(): Promise<void>;
  /** Starts a listener and returns the function that stops it. */
  onReceive(listener: (push: ReceivedPush) => void): () => void;
}
