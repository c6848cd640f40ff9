import { MAX_DISTANCE_KM } from "./limits";

const NEAREST_BAND_KM = 2;
const BAND_LIMITS_KM = [5, 10, 25, 50, 100] as const;

/**
 * The distance limits that a member can choose. With finer steps, the limit at which a card first
 * appears would reveal more than its band.
 */
export const DISTANCE_LIMITS_KM: number[] = [...BAND_LIMITS_KM, 200, MAX_DISTANCE_KM];

export type DistanceBand = "under 2 km" | `${(typeof BAND_LIMITS_KM)[number]} km` | "100+ km";

/** Rounds `distanceKm` up to the band that other members see. */
export function getDistanceBand(distanceKm: number): DistanceBand {
  if (distanceKm < NEAREST_BAND_KM) return "under 2 km";
  const limitKm = BAND_LIMITS_KM.find((limit) => distanceKm <= limit);
  return limitKm === undefined ? "100+ km" : `${limitKm} km`;
}
