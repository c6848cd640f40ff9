import { DaylitError } from "../../../domain/errors";
import { lockUser, requireActiveProfileId } from "../authorization";
import { getTimestamp } from "../dependencies";
import { findEntry, getBatches, markEntryAnswered } from "../discovery/batchDocument";
import type { Handler } from "../serverModule";
import { requireData } from "../transactions";
import { getAnswerId, getNudges, getAnswers } from "./nudgeDocuments";

export const pass: Handler<"pass"> = (dependencies, caller, { profileId: toProfileId }) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    const user = await lockUser(dependencies, transaction, caller.id);
    const fromProfileId = requireActiveProfileId(user);
    const [answerSnapshot, batchSnapshot, reverseNudge] = await Promise.all([
      transaction.get(getAnswers(dependencies).doc(getAnswerId(fromProfileId, toProfileId))),
      transaction.get(getBatches(dependencies).doc(fromProfileId)),
      transaction.get(getNudges(dependencies).doc(getAnswerId(toProfileId, fromProfileId))),
    ]);
    if (answerSnapshot.data()?.kind === "pass") return;

    const batch = requireData(batchSnapshot, "profile_unavailable");
    const entry = findEntry(batch, toProfileId);
    if (!entry || entry.isAnswered) throw new DaylitError("profile_unavailable");

    transaction.create(answerSnapshot.ref, {
      kind: "pass",
      fromProfileId,
      toProfileId,
      band: entry.band,
      createdAt: getTimestamp(dependencies.clock),
    });
    transaction.set(batchSnapshot.ref, markEntryAnswered(batch, toProfileId));
    if (reverseNudge.data()?.state === "unanswered") {
      transaction.update(reverseNudge.ref, { state: "passed" });
    }
  });
