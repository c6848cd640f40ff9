import type { Transaction } from "firebase-admin/firestore";
import type { ProfileDocument } from "../../../domain/documents/profile";
import type { UserDocument } from "../../../domain/documents/user";
import { requireActiveProfileId } from "../authorization";
import type { Dependencies } from "../dependencies";
import { readDocuments, requireData } from "../transactions";

/** Reads the profiles of `user` in both modes. */
export function readProfiles(
  { collections }: Dependencies,
  transaction: Transaction,
  user: UserDocument,
): Promise<ProfileDocument[]> {
  const references = Object.values(user.profileIds).map((id) => collections.profiles.doc(id));
  return readDocuments(transaction, references);
}

/** Reads the profile of the active mode of `user`, inside `transaction` if one is given. */
export async function readActiveProfile(
  { collections }: Dependencies,
  user: UserDocument,
  transaction?: Transaction,
): Promise<ProfileDocument> {
  const reference = collections.profiles.doc(requireActiveProfileId(user));
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return requireData(snapshot, "profile_missing");
}
