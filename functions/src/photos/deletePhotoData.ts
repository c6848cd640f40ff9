import type { UserDocument } from "../../../domain/documents/user";
import { deleteQueryResults } from "../deleteQueryResults";
import type { Dependencies } from "../dependencies";
import { deleteUnusedFiles, scheduleFileCleanup } from "./fileCleanup";
import { getPhotoHashes } from "./photoHashes";

/** Deletes the photos, files and hashes of `user`. Idempotent. */
export async function deletePhotoData(
  dependencies: Dependencies,
  user: UserDocument,
): Promise<void> {
  const { firestore, collections } = dependencies;
  const photoIds = await firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(collections.photos.where("userId", "==", user.id));
    for (const photo of docs) {
      transaction.delete(photo.ref);
      scheduleFileCleanup(dependencies, transaction, photo.id);
    }
    return docs.map((photo) => photo.id);
  });
  await Promise.all(photoIds.map((photoId) => deleteUnusedFiles(dependencies, photoId)));

  // Last, because a running check can write a hash for as long as its photo exists.
  await deleteQueryResults(getPhotoHashes(dependencies).where("userId", "==", user.id));
}
