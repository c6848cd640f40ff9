import { AppState } from "react-native";
import InCallManager from "react-native-incall-manager";
import { CALL_RING_SECONDS } from "../../domain/limits";
import { SECOND_MS } from "../../domain/time";

/** Spans the whole ring, because the library does not repeat a pattern on iOS. */
const VIBRATION_PATTERN_MS = [0, ...Array<number>(CALL_RING_SECONDS).fill(SECOND_MS)];

/** Plays the phone's ringtone and vibrates. Returns the function that stops both. */
export function startRingtone(): () => void {
  // In the background, the push announces the call, and it follows the member's toggle.
  if (AppState.currentState === "background") return () => {};
  InCallManager.startRingtone("_DEFAULT_", VIBRATION_PATTERN_MS, "default", CALL_RING_SECONDS);
  return () => InCallManager.stopRingtone();
}
