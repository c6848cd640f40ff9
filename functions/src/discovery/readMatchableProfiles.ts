import type { Dependencies } from "../dependencies";
import { readDocuments } from "../transactions";
import { isMatchable, type MatchableProfile } from "./eligibility";

/** Reads the profiles that `items` refer to, in order, leaving out deleted ones. */
export async function readMatchableProfiles(
  { firestore, collections }: Dependencies,
  items: { profileId: string }[],
): Promise<MatchableProfile[]> {
  const references = items.map(({ profileId }) => collections.profiles.doc(profileId));
  return (await readDocuments(firestore, references)).filter(isMatchable);
}
