import { getOtherProfileId } from "../../../domain/documents/match";
import type { UserDocument } from "../../../domain/documents/user";
import { deleteQueryResults } from "../deleteQueryResults";
import { getBlocks, getSeparations } from "../blocks/blockDocuments";
import type { Dependencies } from "../dependencies";
import { getBatches } from "../discovery/batchDocument";
import { getNudges, getAnswers } from "../nudges/nudgeDocuments";

async function deleteMatches({ firestore, collections }: Dependencies, profileId: string) {
  const result = await collections.matches.where("profileIds", "array-contains", profileId).get();
  for (const snapshot of result.docs) {
    const match = snapshot.data();
    if (match.viewerProfileIds.includes(getOtherProfileId(match, profileId))) continue;
    // The match is deleted last, so that a run that follows a failure still finds its contents.
    for (const collection of await snapshot.ref.listCollections()) {
      await firestore.recursiveDelete(collection);
    }
    await snapshot.ref.delete();
  }
}

/**
 * Deletes the Nudges, passes, batches, blocks and matches of `user`, except threads that the other
 * person keeps. Idempotent, so an interrupted run can be repeated.
 */
export async function deleteMatchingData(
  dependencies: Dependencies,
  user: UserDocument,
): Promise<void> {
  const profileIds = Object.values(user.profileIds);
  const queries = [
    getBlocks(dependencies).where("blockerUserId", "==", user.id),
    getBlocks(dependencies).where("blockedUserId", "==", user.id),
    getSeparations(dependencies).where("userIds", "array-contains", user.id),
    ...profileIds.flatMap((profileId) => [
      getNudges(dependencies).where("fromProfileId", "==", profileId),
      getNudges(dependencies).where("toProfileId", "==", profileId),
      getAnswers(dependencies).where("fromProfileId", "==", profileId),
      getAnswers(dependencies).where("toProfileId", "==", profileId),
    ]),
  ];
  for (const query of queries) await deleteQueryResults(query);
  for (const profileId of profileIds) {
    await deleteMatches(dependencies, profileId);
    await getBatches(dependencies).doc(profileId).delete();
  }
}
