import type { ComponentType } from "react";
import type { IceConfiguration } from "../domain/contract/calls";

export type CameraFacing = "user" | "environment";

export type ConnectionEvent =
  | { type: "connected"; remoteStream: MediaStream }
  /** Media stopped flowing. `connected` follows if it resumes. */
  | { type: "interrupted" }
  | { type: "failed" };

export interface ConnectOptions {
  /** True on exactly one side of a call. */
  isCaller: boolean;
  iceConfiguration: IceConfiguration;
  /** Each payload contains all earlier ones, so the other side may skip or repeat any of them. */
  onSignal: (payload: string) => void;
  onEvent: (event: ConnectionEvent) => void;
}

export interface Connection {
  receiveSignal: (payload: string) => void;
}

/** The open camera and microphone. */
export interface LocalMedia {
  localStream: MediaStream;
  setMuted: (isMuted: boolean) => void;
  setCameraFacing: (facing: CameraFacing) => Promise<void>;
  /** Releases the camera and the microphone. */
  releaseMedia: () => void;
}

export interface CallMedia extends LocalMedia {
  /** Nothing leaves the device before this is called, and no callback runs after `releaseMedia`. */
  connectPeer: (options: ConnectOptions) => Connection;
}

export interface VideoViewProps {
  stream: MediaStream;
  /** A self-view is silent and is drawn above other video. */
  isSelfView?: boolean;
  isMirrored?: boolean;
}

export interface CallTransport {
  /** Opens the front camera and the microphone. Rejects if either is unavailable. */
  openMedia: () => Promise<CallMedia>;
  /** Fills its parent with a stream of this transport. */
  VideoView: ComponentType<VideoViewProps>;
}
