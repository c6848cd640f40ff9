import { DateTime } from "luxon";
import { MODES } from "../../domain/modes";
import { HOOKUPS_PEOPLE } from "./hookupsPeople";
import { RELATIONSHIP_PEOPLE } from "./relationshipPeople";

export const SAMPLE_DOMAIN = "daylit.test";
export const MODERATOR_EMAIL = `moderator@${SAMPLE_DOMAIN}`;
export const LISBON = { lat: 38.72, lng: -9.14 };

const PEOPLE_BY_MODE = { relationship: RELATIONSHIP_PEOPLE, hookups: HOOKUPS_PEOPLE };

export function getSampleEmail(displayName: string): string {
  const localPart = displayName
    .normalize("NFD")
    .replace(/\p{Mark}/gu, "")
    .toLowerCase();
  return `${localPart}@${SAMPLE_DOMAIN}`;
}

export const SAMPLES = MODES.flatMap((mode) =>
  PEOPLE_BY_MODE[mode].map((person) => ({
    ...person,
    mode,
    email: getSampleEmail(person.displayName),
  })),
);

/** Returns a birth date that makes someone `age` years old for most of the year after `nowMs`. */
export function getBirthDate(age: number, nowMs: number): string {
  return DateTime.fromMillis(nowMs).minus({ years: age, months: 2 }).toFormat("yyyy-MM-dd");
}
