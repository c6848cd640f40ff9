import type { AnsweredNudge } from "../../../domain/contract/nudges";
import { getMatchId } from "../../../domain/documents/match";
import { requireActiveProfileId } from "../authorization";
import type { Dependencies } from "../dependencies";
import { isVisible } from "../discovery/eligibility";
import { readMatchableProfiles } from "../discovery/readMatchableProfiles";
import { updateBatch, type BatchContext } from "../discovery/updateBatch";
import { buildCard } from "../profiles/buildCard";
import type { Handler } from "../serverModule";
import { readDocuments } from "../transactions";
import { evaluateNudges, MAX_NUDGERS_PER_DAY } from "./evaluateNudges";
import { getAnswerId, getNudges, getAnswers, type NudgeDocument } from "./nudgeDocuments";

// With `MAX_NUDGERS_PER_DAY`, these keep a call below 1,000 reads.
const MAX_EVALUATIONS_PER_CALL = 200;
const MAX_ANSWERED_NUDGES = 50;

async function countUnansweredNudges(dependencies: Dependencies, context: BatchContext) {
  const countedEarlier = context.batch.nudgers.filter((nudger) => nudger.isCounted);
  const [earlierSenders, { batch, evaluatedNudges, senders }] = await Promise.all([
    readMatchableProfiles(dependencies, countedEarlier),
    evaluateNudges(dependencies, context.viewer, context.batch, context.dueNudges),
  ]);
  const visibleIds = new Set([...earlierSenders, ...senders].filter(isVisible).map(({ id }) => id));
  const counted = batch.nudgers.filter(
    ({ profileId, isCounted }) => isCounted && visibleIds.has(profileId),
  );
  const isCounting =
    evaluatedNudges.length === MAX_EVALUATIONS_PER_CALL &&
    batch.nudgers.length < MAX_NUDGERS_PER_DAY;
  return { batch, evaluatedNudges, unansweredCount: counted.length, isCounting };
}

/** Needs no block lookup, because a block cancels the pair's Nudges. */
async function listAnsweredNudges(
  dependencies: Dependencies,
  profileId: string,
): Promise<AnsweredNudge[]> {
  const { firestore, collections } = dependencies;
  const result = await getNudges(dependencies)
    .where("toProfileId", "==", profileId)
    .where("state", "in", ["matched", "passed"])
    .orderBy("createdAt", "desc")
    .limit(MAX_ANSWERED_NUDGES)
    .get();
  const nudges = result.docs.map((snapshot) => snapshot.data());
  const listSenderIds = (state: NudgeDocument["state"]) =>
    nudges.filter((nudge) => nudge.state === state).map((nudge) => nudge.fromProfileId);

  const senderReferences = nudges.map((nudge) => collections.profiles.doc(nudge.fromProfileId));
  const matchReferences = listSenderIds("matched").map((senderId) =>
    collections.matches.doc(getMatchId(profileId, senderId)),
  );
  const passReferences = listSenderIds("passed").map((senderId) =>
    getAnswers(dependencies).doc(getAnswerId(profileId, senderId)),
  );
  const [senders, matches, passes] = await Promise.all([
    readDocuments(firestore, senderReferences),
    readDocuments(firestore, matchReferences),
    readDocuments(firestore, passReferences),
  ]);

  const activeMatches = matches.filter((match) => match.state === "active");
  const answered = senders.filter(isVisible).map(async (sender) => {
    const match = activeMatches.find(({ profileIds }) => profileIds.includes(sender.id));
    const answer = match ?? passes.find(({ toProfileId }) => toProfileId === sender.id);
    if (!answer) return null;
    return { card: await buildCard(dependencies, sender, answer.band), matchId: match?.id ?? null };
  });
  return (await Promise.all(answered)).filter((nudge) => nudge !== null);
}

export const listNudgesReceived: Handler<"listNudgesReceived"> = async (dependencies, user) => {
  const profileId = requireActiveProfileId(user);
  const [{ unansweredCount, isCounting }, answered] = await Promise.all([
    updateBatch(dependencies, user, MAX_EVALUATIONS_PER_CALL, countUnansweredNudges),
    listAnsweredNudges(dependencies, profileId),
  ]);
  return { unansweredCount, isCounting, answered };
};
