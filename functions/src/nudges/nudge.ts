import { DaylitError } from "../../../domain/errors";
import { NUDGES_PER_WEEK } from "../../../domain/limits";
import { lockUser, requireActiveProfileId } from "../authorization";
import { getBatches, hasUnansweredEntry } from "../discovery/batchDocument";
import type { Handler } from "../serverModule";
import { getAnswerId, getNudges } from "./nudgeDocuments";
import { getAllowance, resolveNudgeWeek } from "./nudgeWeek";
import { recordNudge } from "./recordNudge";

/** A call can lose a conflict to each of the week's other Nudges, which exceeds the default of 5. */
const TRANSACTION_OPTIONS = { maxAttempts: 2 * NUDGES_PER_WEEK };

export const nudge: Handler<"nudge"> = (dependencies, caller, { profileId: toProfileId }) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    const user = await lockUser(dependencies, transaction, caller.id);
    const fromProfileId = requireActiveProfileId(user);
    const { nudgeWeek, timeZone } = resolveNudgeWeek(user, dependencies.clock.now());
    const [nudgeSnapshot, batchSnapshot] = await Promise.all([
      transaction.get(getNudges(dependencies).doc(getAnswerId(fromProfileId, toProfileId))),
      transaction.get(getBatches(dependencies).doc(fromProfileId)),
    ]);

    const existingNudge = nudgeSnapshot.data();
    if (existingNudge)
      return { matchId: existingNudge.completedMatchId, allowance: getAllowance(nudgeWeek) };
    if (nudgeWeek.spentCount >= NUDGES_PER_WEEK) throw new DaylitError("limit_reached");
    const batch = batchSnapshot.data();
    if (!hasUnansweredEntry(batch, toProfileId)) throw new DaylitError("profile_unavailable");

    const newNudge = { fromProfileId, toProfileId, weekKey: nudgeWeek.weekKey };
    const matchId = await recordNudge(dependencies, transaction, newNudge, batch);
    const updatedWeek = { ...nudgeWeek, spentCount: nudgeWeek.spentCount + 1 };
    transaction.update(dependencies.collections.users.doc(user.id), {
      nudgeWeek: updatedWeek,
      timeZone,
    });
    return { matchId, allowance: getAllowance(updatedWeek) };
  }, TRANSACTION_OPTIONS);
