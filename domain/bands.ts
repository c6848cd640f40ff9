const NEAREST_BAND_KM = 2;
const BAND_LIMITS_KM = [5, 10, 25, 50, 100] as const;

export type DistanceBand = "under 2 km" | `${(typeof BAND_LIMITS_KM)[number]} km` | "100+ km";

/** Rounds `distanceKm` up to the band that other members see. */
export function getDistanceBand(distanceKm: number): DistanceBand {
  if (distanceKm < NEAREST_BAND_KM) return "under 2 km";
  const limitKm = BAND_LIMITS_KM.find((limit) => distanceKm <= limit);
  return limitKm === undefined ? "100+ km" : `${limitKm} km`;
}
