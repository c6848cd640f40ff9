import type { Transaction } from "firebase-admin/firestore";
import { applyTimeout } from "../../../domain/applyTimeout";
import type { UploadParameters } from "../../../domain/contract/photos";
import type { UserDocument } from "../../../domain/documents/user";
import { DaylitError } from "../../../domain/errors";
import { MAX_PHOTOS_PER_PROFILE, MAX_UPLOADS_PER_DAY } from "../../../domain/limits";
import { DAY_MS } from "../../../domain/time";
import { lockUser } from "../authorization";
import { getTimestamp, type Dependencies } from "../dependencies";
import { writeProfile } from "../profiles/writeProfile";
import { prepareRateLimit, type RateLimit } from "../rateLimits";
import { requireData, type ApplyWrites } from "../transactions";
import { deleteUnusedFiles, scheduleFileCleanup } from "./fileCleanup";
import { buildPendingPhoto, toPhotoSummary, type PhotoDocument } from "./photoDocument";
import { getOriginalPath } from "./photoPaths";
import { MEDIA_TIMEOUT_MS } from "./timeouts";

const UPLOAD_LIMIT: RateLimit = {
  name: "uploads",
  maxCount: MAX_UPLOADS_PER_DAY,
  windowMs: DAY_MS,
  errorCode: "too_many_uploads",
};

/** Appends `photo` to its profile. For a repeated `uploadId` it returns the earlier photo's id. */
async function preparePhotoInsert(
  dependencies: Dependencies,
  transaction: Transaction,
  photo: PhotoDocument,
): Promise<{ photoId: string; applyWrites?: ApplyWrites }> {
  const { profiles, photos } = dependencies.collections;
  const user = await lockUser(dependencies, transaction, photo.userId);
  // Either profile is accepted: an upload can outlast a mode switch.
  const isOwnProfile = Object.values(user.profileIds).includes(photo.profileId);
  if (!isOwnProfile) throw new DaylitError("profile_missing");
  const snapshot = await transaction.get(profiles.doc(photo.profileId));
  const profile = requireData(snapshot, "profile_missing");

  const earlierPhoto = profile.photos.find(({ uploadId }) => uploadId === photo.uploadId);
  if (earlierPhoto) return { photoId: earlierPhoto.id };
  if (profile.photos.length >= MAX_PHOTOS_PER_PROFILE) throw new DaylitError("too_many_photos");
  const countUpload = await prepareRateLimit(dependencies, transaction, UPLOAD_LIMIT, user.id);

  const applyWrites = () => {
    countUpload();
    transaction.create(photos.doc(photo.id), { ...photo, position: profile.photos.length });
    const summaries = [...profile.photos, toPhotoSummary(photo)];
    writeProfile(dependencies, transaction, user, { ...profile, photos: summaries });
  };
  return { photoId: photo.id, applyWrites };
}

/** Validates `bytes`, stores them privately and creates a pending photo, which triggers its check. */
export async function uploadPhoto(
  dependencies: Dependencies,
  caller: UserDocument,
  parameters: UploadParameters,
  bytes: Uint8Array,
): Promise<{ photoId: string }> {
  const { firestore, mediaStore, clock } = dependencies;
  const { validateImage } = await import("../images/validateImage");
  await validateImage(bytes);
  const createdAt = getTimestamp(clock);
  const photo = buildPendingPhoto({ ...parameters, userId: caller.id, createdAt });

  // A dry run, so that a refused or repeated upload does not reach the media store.
  const expectedPhotoId = await firestore.runTransaction(async (transaction) => {
    const { photoId } = await preparePhotoInsert(dependencies, transaction, photo);
    if (photoId === photo.id) scheduleFileCleanup(dependencies, transaction, photo.id);
    return photoId;
  });
  if (expectedPhotoId !== photo.id) return { photoId: expectedPhotoId };

  await applyTimeout(mediaStore.put(getOriginalPath(photo.id), bytes), MEDIA_TIMEOUT_MS);
  try {
    const photoId = await firestore.runTransaction(async (transaction) => {
      const insert = await preparePhotoInsert(dependencies, transaction, photo);
      insert.applyWrites?.();
      return insert.photoId;
    });
    if (photoId !== photo.id) await deleteUnusedFiles(dependencies, photo.id);
    return { photoId };
  } catch (error) {
    // After any other error the commit may still succeed, so the scheduled cleanup decides.
    if (error instanceof DaylitError) await deleteUnusedFiles(dependencies, photo.id);
    throw error;
  }
}
