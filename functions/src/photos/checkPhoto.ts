import * as logger from "firebase-functions/logger";
import { getTimestamp, type Dependencies } from "../dependencies";
import { recordFailedAttempt, startCheckAttempt } from "./checkAttempts";
import { deleteUnusedFiles } from "./fileCleanup";
import { processOriginal, type CheckOutcome } from "./processOriginal";
import { recordCheckOutcome } from "./recordCheckOutcome";
import { ATTEMPT_TIMEOUT_MS, CHECKER_TIMEOUT_MS, RETRY_JOB_TIMEOUT_MS } from "./timeouts";

/** A file whose check crashed the process this many times in a row is not opened again. */
export const MAX_CRASH_COUNT = 3;
const RETRY_BATCH_SIZE = 100;

/** Runs one check attempt if one is due. Safe to call repeatedly and concurrently. */
export async function checkPhoto(
  dependencies: Dependencies,
  photoId: string,
  checkerTimeoutMs = CHECKER_TIMEOUT_MS,
): Promise<void> {
  const photo = await startCheckAttempt(dependencies, photoId);
  if (photo === null) return;
  try {
    const outcome: CheckOutcome =
      photo.unfinishedAttemptCount > MAX_CRASH_COUNT
        ? { type: "unreadable" }
        : await processOriginal(dependencies, photoId, checkerTimeoutMs);
    await recordCheckOutcome(dependencies, photoId, outcome);
  } catch (error) {
    logger.warn(`Check attempt ${photo.attemptCount} of photo ${photoId} failed`, error);
    await recordFailedAttempt(dependencies, photo);
  }
  await deleteUnusedFiles(dependencies, photoId);
}

/** Checks the photos whose backoff or lease has expired, or whose trigger was never delivered. */
export async function retryPhotoChecks(dependencies: Dependencies): Promise<void> {
  const { collections, clock } = dependencies;
  // An attempt cut off by the job's timeout would count as a crash.
  const lastStartMs = clock.now() + RETRY_JOB_TIMEOUT_MS - ATTEMPT_TIMEOUT_MS;
  const duePhotos = await collections.photos
    .where("nextCheckAt", "<=", getTimestamp(clock))
    .limit(RETRY_BATCH_SIZE)
    .get();
  // Sequential, because the function's memory is sized for one decode.
  for (const { id } of duePhotos.docs) {
    if (clock.now() > lastStartMs) return;
    await checkPhoto(dependencies, id);
  }
}
