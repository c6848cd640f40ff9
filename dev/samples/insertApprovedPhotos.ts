import { randomUUID } from "node:crypto";
import type { ProfileDocument } from "../../domain/documents/profile";
import { PHOTO_SIZES, type PhotoSummary } from "../../domain/photos";
import { getTimestamp, type Dependencies } from "../../functions/src/dependencies";
import { getCopyPath, getPhotoDirectory } from "../../functions/src/photos/photoPaths";

/** Stores the WebP files `pictures` as approved photos and returns their summaries for `profile`. */
export function insertApprovedPhotos(
  { collections, mediaStore, clock }: Dependencies,
  profile: ProfileDocument,
  pictures: Uint8Array[],
): Promise<PhotoSummary[]> {
  return Promise.all(
    pictures.map(async (bytes, position) => {
      const summary: PhotoSummary = { id: randomUUID(), status: "approved", rejectReason: null };
      await Promise.all(
        PHOTO_SIZES.map((size) => mediaStore.put(getCopyPath(summary.id, size), bytes)),
      );
      await collections.photos.doc(summary.id).set({
        ...summary,
        userId: profile.userId,
        profileId: profile.id,
        storagePath: getPhotoDirectory(summary.id),
        position,
        checkScore: 0.1,
        findings: [],
        createdAt: getTimestamp(clock),
      });
      return summary;
    }),
  );
}
