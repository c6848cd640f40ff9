import type { Coordinates } from "../../domain/coordinates";

const KM_PER_LATITUDE_DEGREE = 111.2;
const MAX_SPREAD_KM = 20;
const STEP_COUNT = 7;

/**
 * Returns a position less than `maxDistanceKm` from `center`, at a distance that varies with
 * `index`. It lies towards the equator, so it never crosses a pole or the date line.
 */
export function getNearbyPosition(
  center: Coordinates,
  index: number,
  maxDistanceKm = MAX_SPREAD_KM,
): Coordinates {
  const distanceKm = (Math.min(maxDistanceKm, MAX_SPREAD_KM) * (index % STEP_COUNT)) / STEP_COUNT;
  const direction = center.lat > 0 ? -1 : 1;
  return { lat: center.lat + (direction * distanceKm) / KM_PER_LATITUDE_DEGREE, lng: center.lng };
}
