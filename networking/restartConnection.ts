import { disableNetwork, enableNetwork } from "firebase/firestore";
import type { Backend } from "./backend";

/**
 * Reopens the stream that all listeners share. On a phone the SDK gets no connectivity or
 * visibility events, so it would wait on a dead stream or in a backoff of up to a minute.
 */
export async function restartConnection({ firestore }: Backend): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
