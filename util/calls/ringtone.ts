import { Vibration } from "react-native";
import InCallManager from "react-native-incall-manager";
import { CALL_RING_SECONDS } from "../../domain/limits";

const VIBRATION_PATTERN_MS = [0, 800, 1200];
/** The library's own vibration does not repeat on iOS. A value that is no array disables it. */
const NO_VIBRATION = 0;

/** Plays the phone's ringtone and vibrates. Returns the function that stops both. */
export function startRingtone(): () => void {
  InCallManager.startRingtone("_DEFAULT_", NO_VIBRATION, "default", CALL_RING_SECONDS);
  Vibration.vibrate(VIBRATION_PATTERN_MS, true);
  return () => {
    InCallManager.stopRingtone();
    Vibration.cancel();
  };
}
