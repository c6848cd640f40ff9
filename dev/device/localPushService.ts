import { randomUUID } from "expo-crypto";
import type { PushService, ReceivedPush } from "../../types/pushService";
import { readStoredValue, writeStoredValue } from "../../util/deviceStorage";

/** The permission counts as granted while a token is stored under this key. */
const TOKEN_KEY = "localPushToken";

const listeners = new Set<(push: ReceivedPush) => void>();

// In the JavaScript console: simulatePush({ text: "New message", wasOpened: true })
Object.assign(globalThis, {
  simulatePush: (push: ReceivedPush) => listeners.forEach((listener) => listener(push)),
});

/** Grants the permission on request and issues a random token. */
export const localPushService: PushService = {
  async getPermission() {
    return (await readStoredValue(TOKEN_KEY)) === null ? "undetermined" : "granted";
  },

  async requestPermission() {
    await writeStoredValue(TOKEN_KEY, `local-${randomUUID()}`);
    return "granted";
  },

  async register() {
    const token = await readStoredValue<string>(TOKEN_KEY);
    if (token === null) throw new Error('register requires the permission "granted"');
    return token;
  },

  unregister: () => writeStoredValue(TOKEN_KEY, null),

  onReceive(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
