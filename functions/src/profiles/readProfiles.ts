import type { Transaction } from "firebase-admin/firestore";
import type { ProfileDocument } from "../../../domain/documents/profile";
import type { UserDocument } from "../../../domain/documents/user";
import type { Dependencies } from "../dependencies";
import { readDocuments } from "../transactions";

/** Reads the profiles of `user` in both modes. */
export function readProfiles(
  { collections }: Dependencies,
  transaction: Transaction,
  user: UserDocument,
): Promise<ProfileDocument[]> {
  const references = Object.values(user.profileIds).map((id) => collections.profiles.doc(id));
  return readDocuments(transaction, references);
}
