import type { Transaction } from "firebase-admin/firestore";
import type { MatchDocument } from "../../../domain/documents/match";
import type { UserDocument } from "../../../domain/documents/user";
import type { Dependencies } from "../dependencies";

/** Reads the active and paused matches of `user` in both modes. */
export async function readOpenMatches(
  { collections }: Dependencies,
  transaction: Transaction,
  user: UserDocument,
): Promise<MatchDocument[]> {
  const profileIds = Object.values(user.profileIds);
  if (profileIds.length === 0) return [];
  const query = collections.matches
    .where("profileIds", "array-contains-any", profileIds)
    .where("state", "in", ["active", "paused"]);
  return (await transaction.get(query)).docs.map((snapshot) => snapshot.data());
}
