export const LISBON = { lat: 38.72, lng: -9.14 };
/** 23 km from Lisbon. */
export const SINTRA = { lat: 38.8, lng: -9.38 };
/** 274 km from Lisbon. */
export const PORTO = { lat: 41.15, lng: -8.61 };
