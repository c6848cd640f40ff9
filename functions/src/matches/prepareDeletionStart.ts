import type { Transaction } from "firebase-admin/firestore";
import type { MatchDocument } from "../../../domain/documents/match";
import type { UserDocument } from "../../../domain/documents/user";
import type { Dependencies } from "../dependencies";
import type { ApplyWrites } from "../transactions";
import { prepareAvailabilityChange } from "./prepareAvailabilityChange";
import { readOpenMatches } from "./readOpenMatches";

function buildEndedFields(match: MatchDocument, deletedUser: UserDocument): Partial<MatchDocument> {
  const isSurvivor = (profileId: string) => profileId !== deletedUser.profileIds[match.mode];
  const names = Object.entries(match.displayNames).filter(([profileId]) => isSurvivor(profileId));
  return {
    state: "ended",
    viewerProfileIds: match.viewerProfileIds.filter(isSurvivor),
    displayNames: Object.fromEntries(names),
    unseenProfileIds: [],
  };
}

/**
 * Sets the status of `user` to "deleted", hides their profiles and ends their call and matches.
 * The other person keeps an active match as a read-only thread; a paused match stays hidden.
 */
export async function prepareDeletionStart(
  dependencies: Dependencies,
  transaction: Transaction,
  user: UserDocument,
): Promise<ApplyWrites> {
  const matches = await readOpenMatches(dependencies, transaction, user);
  const markDeleted = await prepareAvailabilityChange(dependencies, transaction, user, {
    status: "deleted",
  });
  return () => {
    // Writes apply in order, so the updates below replace the pause that `markDeleted` writes.
    markDeleted();
    for (const match of matches) {
      const reference = dependencies.collections.matches.doc(match.id);
      transaction.update(reference, buildEndedFields(match, user));
    }
  };
}
