import { GENDERS } from "../../domain/genders";
import { MAX_AGE, MAX_DISTANCE_KM, MIN_AGE } from "../../domain/limits";
import type { Dependencies } from "../../functions/src/dependencies";
import { drawPortraits } from "./drawPortrait";
import { insertAccount, insertMember } from "./insertMember";
import { listAccounts } from "./listAccounts";
import { getNearbyPosition } from "./nearbyPosition";
import { getBirthDate, LISBON, MODERATOR_EMAIL, SAMPLES } from "./samples";

const TIME_ZONE = "Europe/Lisbon";

/** Samples accept everyone, so that only a new account's own preferences filter them. */
export const OPEN_PREFERENCES = {
  interestedIn: [...GENDERS],
  ageMin: MIN_AGE,
  ageMax: MAX_AGE,
  maxDistanceKm: MAX_DISTANCE_KM,
};

async function insertSample(
  dependencies: Dependencies,
  { email, mode, age, appearance, ...details }: (typeof SAMPLES)[number],
  index: number,
): Promise<void> {
  const pictureCount = 2 + (index % 3);
  await insertMember(dependencies, {
    email,
    mode,
    birthDate: getBirthDate(age, dependencies.clock.now()),
    timeZone: TIME_ZONE,
    role: "member",
    details: { ...details, ...OPEN_PREFERENCES },
    position: getNearbyPosition(LISBON, index),
    pictures: await drawPortraits(details.displayName, appearance, pictureCount),
  });
}

/** Inserts the moderator and each of `samples`, unless their address already has an account. */
export async function seedSamples(dependencies: Dependencies, samples = SAMPLES): Promise<void> {
  const existingEmails = new Set((await listAccounts(dependencies)).map(({ email }) => email));
  if (!existingEmails.has(MODERATOR_EMAIL)) {
    await insertAccount(dependencies, {
      email: MODERATOR_EMAIL,
      birthDate: "1988-03-02",
      timeZone: TIME_ZONE,
      role: "moderator",
    });
  }
  await Promise.all(
    samples
      .filter(({ email }) => !existingEmails.has(email))
      .map((sample, index) => insertSample(dependencies, sample, index)),
  );
}
