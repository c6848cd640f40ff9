import { roundCoordinates } from "../../domain/coordinates";
import { GENDERS } from "../../domain/genders";

const KM_PER_DEGREE = 111.19;
/** The year of the test backend's clock. */
const CURRENT_YEAR = 2027;

export const LONDON = { lat: 51.51, lng: -0.13 };
const MANCHESTER = { lat: 53.48, lng: -2.24 };
const BIRMINGHAM = { lat: 52.48, lng: -1.9 };
const GLASGOW = { lat: 55.86, lng: -4.25 };
const BRISTOL = { lat: 51.45, lng: -2.59 };

const CITY_WEIGHTS = [
  [LONDON, 52],
  [MANCHESTER, 17],
  [BIRMINGHAM, 17],
  [GLASGOW, 9],
  [BRISTOL, 5],
];

/** Standard deviations in km: the inner city, the suburbs and the countryside. */
const SPREAD_WEIGHTS = [
  [5, 55],
  [20, 35],
  [120, 10],
];

const GENDER_WEIGHTS = [
  ["woman", 44],
  ["man", 50],
  ["nonbinary", 3],
  ["genderfluid", 1],
  ["agender", 1],
  ["other", 1],
];

const DISTANCE_WEIGHTS = [
  [5, 6],
  [10, 14],
  [15, 10],
  [25, 20],
  [50, 32],
  [100, 12],
  [300, 6],
];

/** Returns a position that is normally distributed around `center`. */
export function generatePosition(random, center, spreadKm) {
  const spreadDegrees = spreadKm / KM_PER_DEGREE;
  const lat = Math.max(-90, Math.min(90, center.lat + random.nextGaussian() * spreadDegrees));
  const lngOffset =
    (random.nextGaussian() * spreadDegrees) / Math.cos((center.lat * Math.PI) / 180);
  const lng = ((((center.lng + lngOffset + 180) % 360) + 360) % 360) - 180;
  return roundCoordinates({ lat, lng });
}

function generateInterests(random, gender) {
  if (gender !== "woman" && gender !== "man") {
    return random.shuffleItems([...GENDERS]).slice(0, random.nextInteger(2, GENDERS.length));
  }
  const opposite = gender === "woman" ? "man" : "woman";
  return random.pickWeighted([
    [[opposite], 75],
    [[gender], 8],
    [[gender, opposite], 7],
    [[opposite, "nonbinary"], 4],
    [[...GENDERS], 6],
  ]);
}

/** Generates a member with realistic demographics, in the form that `insertMembers` takes. */
export function generateMember(random, overrides = {}) {
  const age = Math.min(80, 18 + Math.floor(Math.abs(random.nextGaussian() * 11 + 10)));
  const birthTimeMs = Date.UTC(CURRENT_YEAR - age - 1, 0, random.nextInteger(1, 365));
  const gender = random.pickWeighted(GENDER_WEIGHTS);
  const hasAgePreference = random.nextFraction() < 0.85;
  const city = random.pickWeighted(CITY_WEIGHTS);
  return {
    userId: random.nextUuid(),
    profileId: random.nextUuid(),
    mode: random.nextFraction() < 0.65 ? "relationship" : "hookups",
    birthDate: new Date(birthTimeMs).toISOString().slice(0, 10),
    position: generatePosition(random, city, random.pickWeighted(SPREAD_WEIGHTS)),
    gender,
    interestedIn: generateInterests(random, gender),
    ageMin: hasAgePreference ? Math.max(18, age - random.nextInteger(2, 10)) : 18,
    ageMax: hasAgePreference ? age + random.nextInteger(2, 12) : 99,
    maxDistanceKm: random.pickWeighted(DISTANCE_WEIGHTS),
    ...overrides,
  };
}
