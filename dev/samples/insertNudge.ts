import { getWeekKey } from "../../domain/calendar";
import type { Dependencies } from "../../functions/src/dependencies";
import { getBatches } from "../../functions/src/discovery/batchDocument";
import { getAnswerId, getNudges } from "../../functions/src/nudges/nudgeDocuments";
import { recordNudge } from "../../functions/src/nudges/recordNudge";

/**
 * Records a Nudge between two visible profiles without a batch and without spending the sender's
 * allowance. Idempotent. Returns the id of the match that the Nudge completed, or null.
 */
export function insertNudge(
  dependencies: Dependencies,
  fromProfileId: string,
  toProfileId: string,
): Promise<string | null> {
  return dependencies.firestore.runTransaction(async (transaction) => {
    const reference = getNudges(dependencies).doc(getAnswerId(fromProfileId, toProfileId));
    const existing = (await transaction.get(reference)).data();
    if (existing) return existing.completedMatchId;

    const batch = (await transaction.get(getBatches(dependencies).doc(fromProfileId))).data();
    const weekKey = getWeekKey(dependencies.clock.now(), "UTC");
    return recordNudge(dependencies, transaction, { fromProfileId, toProfileId, weekKey }, batch);
  });
}
