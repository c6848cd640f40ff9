import type { Transaction } from "firebase-admin/firestore";
import type { ProfileDocument } from "../../../domain/documents/profile";
import type { UserDocument } from "../../../domain/documents/user";
import { isProfileVisible } from "../../../domain/visibility";
import type { Dependencies } from "../dependencies";
import { buildPoolEntry, type StoredProfile } from "../discovery/poolEntry";

/**
 * The only writer of profile documents: it derives the computed fields. `user` and `profile` must
 * have been read in `transaction`.
 */
export function writeProfile(
  dependencies: Dependencies,
  transaction: Transaction,
  user: UserDocument,
  profile: ProfileDocument,
): void {
  const derived = { ...profile, visible: isProfileVisible(user, profile) };
  const stored: StoredProfile = { ...derived, pool: buildPoolEntry(dependencies, derived) };
  transaction.set(dependencies.collections.profiles.doc(profile.id), stored);
}
