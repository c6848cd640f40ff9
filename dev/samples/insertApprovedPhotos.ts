import { randomUUID } from "node:crypto";
import type { ProfileDocument } from "../../domain/documents/profile";
import { PHOTO_SIZES, type PhotoSummary } from "../../domain/photos";
import { getTimestamp, type Dependencies } from "../../functions/src/dependencies";
import {
  buildPendingPhoto,
  toPhotoSummary,
  type PhotoDocument,
} from "../../functions/src/photos/photoDocument";
import { getCopyPath } from "../../functions/src/photos/photoPaths";

/** Stores the WebP files `pictures` as approved photos and returns their summaries for `profile`. */
export function insertApprovedPhotos(
  { collections, mediaStore, clock }: Dependencies,
  profile: ProfileDocument,
  pictures: Uint8Array[],
): Promise<PhotoSummary[]> {
  const fields = { userId: profile.userId, profileId: profile.id, createdAt: getTimestamp(clock) };
  return Promise.all(
    pictures.map(async (bytes, position) => {
      const photo: PhotoDocument = {
        ...buildPendingPhoto({ ...fields, uploadId: randomUUID() }),
        status: "approved",
        position,
        checkScore: 0.1,
        nextCheckAt: null,
      };
      await Promise.all(
        PHOTO_SIZES.map((size) => mediaStore.put(getCopyPath(photo.id, size), bytes)),
      );
      await collections.photos.doc(photo.id).set(photo);
      return toPhotoSummary(photo);
    }),
  );
}
