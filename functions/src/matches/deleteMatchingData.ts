import type { Query } from "firebase-admin/firestore";
import { getOtherProfileId } from "../../../domain/documents/match";
import type { UserDocument } from "../../../domain/documents/user";
import { getBlocks, getSeparations } from "../blocks/blockDocuments";
import type { Dependencies } from "../dependencies";
import { getBatches } from "../discovery/batchDocument";
import { getNudges, getPasses } from "../nudges/nudgeDocuments";

const DELETE_PAGE_SIZE = 400;

async function deleteQueryResults({ firestore }: Dependencies, query: Query): Promise<void> {
  for (;;) {
    const page = await query.select().limit(DELETE_PAGE_SIZE).get();
    if (page.empty) return;
    const writes = firestore.batch();
    for (const snapshot of page.docs) writes.delete(snapshot.ref);
    await writes.commit();
  }
}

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
      getPasses(dependencies).where("fromProfileId", "==", profileId),
      getPasses(dependencies).where("toProfileId", "==", profileId),
    ]),
  ];
  for (const query of queries) await deleteQueryResults(dependencies, query);
  for (const profileId of profileIds) {
    await deleteMatches(dependencies, profileId);
    await getBatches(dependencies).doc(profileId).delete();
  }
}
