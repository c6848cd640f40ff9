import * as Location from "expo-location";
import { applyTimeout } from "../domain/applyTimeout";
import { roundCoordinates, type Coordinates } from "../domain/coordinates";
import { SECOND_MS } from "../domain/time";

export type LocateResult = Coordinates | "denied" | "unavailable";

/** Includes the time that the system's permission prompt is open. */
const TIMEOUT_MS = 20 * SECOND_MS;

async function requestPosition(): Promise<LocateResult> {
  const { status } = await Location.requestForegroundPermissionsAsync();
  if (status !== Location.PermissionStatus.GRANTED) return "denied";
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
  return roundCoordinates({ lat: coords.latitude, lng: coords.longitude });
}

/** Returns the phone's rounded position, or why there is none. A request can hang, so it times out. */
export function locateDevice(): Promise<LocateResult> {
  return applyTimeout(requestPosition(), TIMEOUT_MS).catch(() => "unavailable");
}
