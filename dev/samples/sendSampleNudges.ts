import { lockUser } from "../../functions/src/authorization";
import type { Dependencies } from "../../functions/src/dependencies";
import {
  getMatchingAge,
  isVisible,
  meetsMutualPreferences,
  type MatchableProfile,
} from "../../functions/src/discovery/eligibility";
import { filterDrawableProfiles } from "../../functions/src/discovery/exclusions";
import { writeProfile } from "../../functions/src/profiles/writeProfile";
import { insertNudge } from "./insertNudge";
import { listAccounts } from "./listAccounts";
import { moveSamplesNear } from "./moveSamplesNear";
import { getBirthDate } from "./samples";
import { OPEN_PREFERENCES } from "./seedSamples";

const NUDGER_COUNT = 3;

/** Lists the samples in the mode of `target` with no answer or block in either direction. */
async function listAvailableSamples(dependencies: Dependencies, target: MatchableProfile) {
  const samples = (await listAccounts(dependencies))
    .flatMap(({ isSample, profile }) => (isSample && isVisible(profile) ? [profile] : []))
    .filter(({ id, mode }) => mode === target.mode && id !== target.id);
  const available: MatchableProfile[] = [];
  for (const sample of await filterDrawableProfiles(dependencies, target, samples)) {
    const drawableTargets = await filterDrawableProfiles(dependencies, sample, [target]);
    if (drawableTargets.length > 0) available.push(sample);
  }
  return available;
}

/** Changes the gender, age and preferences of `sample` as little as `target` requires. */
function adaptSample(
  dependencies: Dependencies,
  sample: MatchableProfile,
  target: MatchableProfile,
): Promise<void> {
  const nowMs = dependencies.clock.now();
  const age = Math.min(Math.max(getMatchingAge(sample, nowMs), target.ageMin), target.ageMax);
  const birthDate = getBirthDate(age, nowMs);
  const [preferredGender = sample.gender] = target.interestedIn;
  const gender = target.interestedIn.includes(sample.gender) ? sample.gender : preferredGender;

  return dependencies.firestore.runTransaction(async (transaction) => {
    const user = await lockUser(dependencies, transaction, sample.userId);
    transaction.update(dependencies.collections.users.doc(user.id), { birthDate });
    const profile = { ...sample, ...OPEN_PREFERENCES, birthDate, gender };
    writeProfile(dependencies, transaction, user, profile);
  });
}

/**
 * Moves the samples near `target` and has a few of them Nudge it. Samples are adapted if too few
 * meet its preferences. Returns the number of Nudges sent.
 */
export async function sendSampleNudges(
  dependencies: Dependencies,
  target: MatchableProfile,
): Promise<number> {
  await moveSamplesNear(dependencies, target);

  const isEligible = (sample: MatchableProfile) =>
    meetsMutualPreferences(target, sample, dependencies.clock.now());
  const scoreFit = (sample: MatchableProfile) =>
    Number(isEligible(sample)) + Number(target.interestedIn.includes(sample.gender));
  const nudgers = (await listAvailableSamples(dependencies, target))
    .sort((first, second) => scoreFit(second) - scoreFit(first))
    .slice(0, NUDGER_COUNT);

  for (const nudger of nudgers) {
    if (!isEligible(nudger)) await adaptSample(dependencies, nudger, target);
    await insertNudge(dependencies, nudger.id, target.id);
  }
  return nudgers.length;
}
