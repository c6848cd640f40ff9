import type { Transaction } from "firebase-admin/firestore";
import type { ProfileDocument } from "../../../domain/documents/profile";
import type { UserDocument } from "../../../domain/documents/user";
import { isProfileVisible } from "../../../domain/visibility";
import type { Dependencies } from "../dependencies";

/**
 * The only writer of profile documents: it derives the computed fields. `user` and `profile` must
 * have been read in `transaction`.
 */
export function writeProfile(
  { collections }: Dependencies,
  transaction: Transaction,
  user: UserDocument,
  profile: ProfileDocument,
): void {
  const visible = isProfileVisible(user, profile);
  transaction.set(collections.profiles.doc(profile.id), { ...profile, visible });
}
