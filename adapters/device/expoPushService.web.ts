import type { PushService } from "../../types/pushService";

/** `expo-notifications` does not support browsers. */
export const expoPushService: PushService = {
  getPermission: () => Promise.resolve("unsupported"),
  requestPermission: () => Promise.resolve("unsupported"),
  register: () => Promise.reject(new Error('register requires the permission "granted"')),
  unregister: () => Promise.resolve(),
  onReceive: () => () => undefined,
};
