import { getCollection } from "../collections";
import type { Dependencies } from "../dependencies";
import type { ServerSettings } from "../interfaces";
import { computeKeyedHash } from "../keyedHash";

/**
 * `addresses/{addressHash}` decides which account an address signs in to. The Auth record does
 * not, because a client can edit or delete its own record and would thereby escape a ban.
 */
interface AddressDocument {
  userId: string;
}

export function getAddresses({ firestore }: Dependencies) {
  return getCollection<AddressDocument>(firestore, "addresses");
}

export function hashAddress(settings: ServerSettings, email: string): string {
  return computeKeyedHash(settings, "address", email);
}

export function getAddressReference(dependencies: Dependencies, email: string) {
  return getAddresses(dependencies).doc(hashAddress(dependencies.settings, email));
}
