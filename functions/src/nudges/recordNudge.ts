import { Timestamp, type Transaction } from "firebase-admin/firestore";
import { DaylitError } from "../../../domain/errors";
import { getSeparationId, getSeparations } from "../blocks/blockDocuments";
import { getTimestamp, type Dependencies } from "../dependencies";
import { getBatches, markEntryAnswered, type BatchDocument } from "../discovery/batchDocument";
import { getBandBetween, isVisible, type MatchableProfile } from "../discovery/eligibility";
import { buildMatch } from "../matches/buildMatch";
import { getAnswerId, getNudges, getAnswers, type NudgeDocument } from "./nudgeDocuments";

type NewNudge = Pick<NudgeDocument, "fromProfileId" | "toProfileId" | "weekKey">;

/** Reads both profiles and their separation, so that a concurrent switch or block conflicts. */
async function lockPair(
  dependencies: Dependencies,
  transaction: Transaction,
  { fromProfileId, toProfileId }: NewNudge,
) {
  const { profiles } = dependencies.collections;
  const snapshots = await transaction.getAll(
    profiles.doc(fromProfileId),
    profiles.doc(toProfileId),
  );
  const [sender, recipient] = snapshots.map((snapshot) => snapshot.data());
  if (!isVisible(sender)) throw new DaylitError("profile_hidden");
  if (!isVisible(recipient)) throw new DaylitError("profile_unavailable");

  const separationId = getSeparationId(sender.userId, recipient.userId);
  const separation = await transaction.get(getSeparations(dependencies).doc(separationId));
  if (separation.exists || sender.mode !== recipient.mode) {
    throw new DaylitError("profile_unavailable");
  }
  return { sender, recipient };
}

function getInitialState(
  reverseNudge: NudgeDocument | undefined,
  hasRecipientPassed: boolean,
): NudgeDocument["state"] {
  if (reverseNudge) return reverseNudge.state === "unanswered" ? "matched" : "cancelled";
  return hasRecipientPassed ? "passed" : "unanswered";
}

function createMatch(
  { collections, clock }: Dependencies,
  transaction: Transaction,
  sender: MatchableProfile,
  recipient: MatchableProfile,
): string {
  const match = buildMatch({
    profileAId: recipient.id,
    profileBId: sender.id,
    displayNames: { [sender.id]: sender.displayName, [recipient.id]: recipient.displayName },
    mode: sender.mode,
    band: getBandBetween(sender, recipient),
    createdAt: getTimestamp(clock),
  });
  transaction.create(collections.matches.doc(match.id), match);
  return match.id;
}

/**
 * Stores `newNudge` and, if the reverse Nudge is unanswered, the match, whose id it returns. Two
 * simultaneous Nudges each read the document that the other creates, so one transaction retries
 * and finds it. The caller checks and spends the allowance.
 */
export async function recordNudge(
  dependencies: Dependencies,
  transaction: Transaction,
  newNudge: NewNudge,
  senderBatch: BatchDocument | undefined,
): Promise<string | null> {
  const nudges = getNudges(dependencies);
  const id = getAnswerId(newNudge.fromProfileId, newNudge.toProfileId);
  const reverseId = getAnswerId(newNudge.toProfileId, newNudge.fromProfileId);
  const [{ sender, recipient }, reverseNudge, reverseAnswer] = await Promise.all([
    lockPair(dependencies, transaction, newNudge),
    transaction.get(nudges.doc(reverseId)),
    transaction.get(getAnswers(dependencies).doc(reverseId)),
  ]);

  const state = getInitialState(reverseNudge.data(), reverseAnswer.data()?.kind === "pass");
  let completedMatchId = null;
  if (state === "matched") {
    completedMatchId = createMatch(dependencies, transaction, sender, recipient);
    transaction.update(reverseNudge.ref, { state });
  }
  transaction.create(nudges.doc(id), {
    ...newNudge,
    mode: sender.mode,
    state,
    completedMatchId,
    evaluatedUntil: Timestamp.fromMillis(0),
    createdAt: getTimestamp(dependencies.clock),
  });
  transaction.create(getAnswers(dependencies).doc(id), {
    kind: "nudge",
    fromProfileId: sender.id,
    toProfileId: recipient.id,
    band: getBandBetween(sender, recipient),
    createdAt: getTimestamp(dependencies.clock),
  });
  if (senderBatch) {
    transaction.set(
      getBatches(dependencies).doc(sender.id),
      markEntryAnswered(senderBatch, recipient.id),
    );
  }
  return completedMatchId;
}
