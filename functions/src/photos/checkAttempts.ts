import { MINUTE_MS, SECOND_MS } from "../../../domain/time";
import { getTimestamp, type Dependencies } from "../dependencies";
import type { PhotoDocument } from "./photoDocument";
import { ATTEMPT_TIMEOUT_MS } from "./timeouts";

const INITIAL_BACKOFF_MS = 5 * SECOND_MS;
const MAX_BACKOFF_MS = 15 * MINUTE_MS;

/**
 * Leases `photoId` for `ATTEMPT_TIMEOUT_MS` and returns it. Returns null if no check is due: the
 * photo is removed, decided, leased or backing off.
 */
export function startCheckAttempt(
  { firestore, collections, clock }: Dependencies,
  photoId: string,
): Promise<PhotoDocument | null> {
  const reference = collections.photos.doc(photoId);
  return firestore.runTransaction(async (transaction) => {
    const photo = (await transaction.get(reference)).data();
    if (!photo?.nextCheckAt || photo.nextCheckAt.toMillis() > clock.now()) return null;
    const leasedPhoto = {
      ...photo,
      nextCheckAt: getTimestamp(clock, ATTEMPT_TIMEOUT_MS),
      attemptCount: photo.attemptCount + 1,
      unfinishedAttemptCount: photo.unfinishedAttemptCount + 1,
    };
    transaction.set(reference, leasedPhoto);
    return leasedPhoto;
  });
}

/** Replaces the lease on a photo with an exponential backoff, unless the lease was lost. */
export function recordFailedAttempt(
  { firestore, collections, clock }: Dependencies,
  { id, attemptCount }: PhotoDocument,
): Promise<void> {
  const reference = collections.photos.doc(id);
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (attemptCount - 1), MAX_BACKOFF_MS);
  return firestore.runTransaction(async (transaction) => {
    const photo = (await transaction.get(reference)).data();
    if (photo?.status !== "pending" || photo.attemptCount !== attemptCount) return;
    const nextCheckAt = getTimestamp(clock, backoffMs);
    transaction.update(reference, { nextCheckAt, unfinishedAttemptCount: 0 });
  });
}
