import type { Transaction } from "firebase-admin/firestore";
import type { Dependencies } from "../dependencies";
import { prepareAddressHashRetention } from "../moderation/addressHashes";
import type { ApplyWrites } from "../transactions";
import { getAddresses } from "./addresses";
import { getSignInCodes } from "./signInCodes";

/**
 * Frees the address of `userId` for a new account and deletes every document keyed by its hash.
 * Moderation keeps its own copy of the hash while a sanction or an open report requires it.
 */
export async function prepareAddressRelease(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string,
): Promise<ApplyWrites> {
  const addresses = await transaction.get(getAddresses(dependencies).where("userId", "==", userId));
  const [address] = addresses.docs;
  if (!address) throw new Error(`No address document refers to userId "${userId}"`);

  const addressHash = address.id;
  const retainHash = await prepareAddressHashRetention(
    dependencies,
    transaction,
    userId,
    addressHash,
  );
  const rateLimits = await transaction.get(
    dependencies.collections.rateLimits.where("subject", "==", addressHash),
  );
  return () => {
    retainHash();
    transaction.delete(address.ref);
    transaction.delete(getSignInCodes(dependencies).doc(addressHash));
    for (const { ref } of rateLimits.docs) transaction.delete(ref);
  };
}
