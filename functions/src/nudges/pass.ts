import { DaylitError } from "../../../domain/errors";
import { lockUser, requireActiveProfileId } from "../authorization";
import { getTimestamp } from "../dependencies";
import { findEntry, getBatches, markAnswered } from "../discovery/batchDocument";
import type { Handler } from "../serverModule";
import { requireData } from "../transactions";
import { getAnswerId, getNudges, getPasses } from "./nudgeDocuments";

export const pass: Handler<"pass"> = (dependencies, caller, { profileId: toProfileId }) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    const user = await lockUser(dependencies, transaction, caller.id);
    const fromProfileId = requireActiveProfileId(user);
    const [passSnapshot, batchSnapshot, reverseNudge] = await Promise.all([
      transaction.get(getPasses(dependencies).doc(getAnswerId(fromProfileId, toProfileId))),
      transaction.get(getBatches(dependencies).doc(fromProfileId)),
      transaction.get(getNudges(dependencies).doc(getAnswerId(toProfileId, fromProfileId))),
    ]);
    if (passSnapshot.exists) return;

    const batch = requireData(batchSnapshot, "profile_unavailable");
    const entry = findEntry(batch, toProfileId);
    if (!entry || entry.isAnswered) throw new DaylitError("profile_unavailable");

    transaction.create(passSnapshot.ref, {
      fromProfileId,
      toProfileId,
      band: entry.band,
      createdAt: getTimestamp(dependencies.clock),
    });
    transaction.set(batchSnapshot.ref, markAnswered(batch, toProfileId));
    if (reverseNudge.data()?.state === "unanswered") {
      transaction.update(reverseNudge.ref, { state: "passed" });
    }
  });
