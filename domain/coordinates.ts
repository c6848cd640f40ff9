export interface Coordinates {
  lat: number;
  lng: number;
}

function roundDegrees(degrees: number): number {
  // Adding 0 turns -0 into 0, so that equal positions compare equal.
  return Math.round(degrees * 100) / 100 + 0;
}

/** Rounds to 2 decimals (about 1 km), the only precision that is sent or stored. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}
