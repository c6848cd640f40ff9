import type { Timestamp, Transaction } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { hasCopies, PHOTO_SIZES } from "../../../domain/photos";
import { getCollection } from "../collections";
import { getTimestamp, type Dependencies } from "../dependencies";
import { getEvidencePhotos } from "../reports/evidencePhotos";
import type { PhotoDocument } from "./photoDocument";
import { getCopyPath, getOriginalPath } from "./photoPaths";
import { ATTEMPT_TIMEOUT_MS } from "./timeouts";

/** Long enough that every writer that was running when the cleanup was scheduled has stopped. */
export const CLEANUP_DELAY_MS = 3 * ATTEMPT_TIMEOUT_MS;
const PAGE_SIZE = 100;

/**
 * `photoCleanups/{id}`. The media store cannot join a transaction or list its files, so a record
 * is committed before a file can become unused. A crash then only delays the file's deletion.
 */
interface CleanupDocument {
  photoId: string;
  dueAt: Timestamp;
}

function getCleanups({ firestore }: Dependencies) {
  return getCollection<CleanupDocument>(firestore, "photoCleanups");
}

export function scheduleFileCleanup(
  dependencies: Dependencies,
  transaction: Transaction,
  photoId: string,
): void {
  const dueAt = getTimestamp(dependencies.clock, CLEANUP_DELAY_MS);
  transaction.create(getCleanups(dependencies).doc(), { photoId, dueAt });
}

function getUnusedPaths(photoId: string, photo: PhotoDocument | undefined): string[] {
  if (photo?.status === "pending") return [];
  if (photo && hasCopies(photo)) return [getOriginalPath(photoId)];
  return [getOriginalPath(photoId), ...PHOTO_SIZES.map((size) => getCopyPath(photoId, size))];
}

/**
 * Deletes the files that the current state of `photoId` does not need. Returns false if that
 * failed, or if a report has yet to copy them. The scheduled cleanup then repeats it.
 */
export async function deleteUnusedFiles(
  dependencies: Dependencies,
  photoId: string,
): Promise<boolean> {
  const { collections, mediaStore } = dependencies;
  try {
    const photo = (await collections.photos.doc(photoId).get()).data();
    if (photo === undefined) {
      const evidence = (await getEvidencePhotos(dependencies).doc(photoId).get()).data();
      if (evidence?.state === "pending") return false;
    }
    await Promise.all(getUnusedPaths(photoId, photo).map((path) => mediaStore.delete(path)));
    return true;
  } catch (error) {
    logger.warn(`Deleting the unused files of photo ${photoId} failed`, error);
    return false;
  }
}

/** Runs the due cleanups. It stops after a page with a failure, which the next run repeats. */
export async function cleanUpPhotoFiles(dependencies: Dependencies): Promise<void> {
  const { docs } = await getCleanups(dependencies)
    .where("dueAt", "<=", getTimestamp(dependencies.clock))
    .limit(PAGE_SIZE)
    .get();
  const results = await Promise.all(
    docs.map(async (cleanup) => {
      const isDeleted = await deleteUnusedFiles(dependencies, cleanup.data().photoId);
      if (isDeleted) await cleanup.ref.delete();
      return isDeleted;
    }),
  );
  if (docs.length === PAGE_SIZE && results.every(Boolean)) await cleanUpPhotoFiles(dependencies);
}
