import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import { getTimestamp, type Dependencies } from "../dependencies";
import { hasUnansweredEntry, type BatchDocument } from "../discovery/batchDocument";
import { meetsMutualPreferences, type MatchableProfile } from "../discovery/eligibility";
import { readMatchableProfiles } from "../discovery/readMatchableProfiles";
import { getNudges, type NudgeDocument } from "./nudgeDocuments";

/** Bounds `BatchDocument.nudgers`. Nudges beyond it are the first to be evaluated the next day. */
export const MAX_NUDGERS_PER_DAY = 600;

export type NudgeSnapshot = QueryDocumentSnapshot<NudgeDocument>;

/** Reads unanswered Nudges to `profileId` that have not been evaluated today, new ones first. */
export async function readDueNudges(
  dependencies: Dependencies,
  profileId: string,
  limit: number,
  after?: NudgeSnapshot,
): Promise<NudgeSnapshot[]> {
  const query = getNudges(dependencies)
    .where("toProfileId", "==", profileId)
    .where("state", "==", "unanswered")
    .where("evaluatedUntil", "<=", getTimestamp(dependencies.clock))
    .orderBy("evaluatedUntil")
    .limit(limit);
  return (await (after ? query.startAfter(after) : query).get()).docs;
}

/**
 * Adds the senders of `dueNudges` to the nudgers of `batch`. Preferences are compared once a day,
 * because a count that followed edits and moves would reveal a sender's distance.
 */
export async function evaluateNudges(
  dependencies: Dependencies,
  viewer: MatchableProfile,
  batch: BatchDocument,
  dueNudges: NudgeSnapshot[],
) {
  const evaluatedNudges = dueNudges.slice(0, MAX_NUDGERS_PER_DAY - batch.nudgers.length);
  const senders = await readMatchableProfiles(
    dependencies,
    evaluatedNudges.map((nudge) => ({ profileId: nudge.data().fromProfileId })),
  );
  const added = senders.map((sender) => ({
    profileId: sender.id,
    isCounted:
      hasUnansweredEntry(batch, sender.id) ||
      meetsMutualPreferences(viewer, sender, dependencies.clock.now()),
  }));
  return { batch: { ...batch, nudgers: [...batch.nudgers, ...added] }, evaluatedNudges, senders };
}
