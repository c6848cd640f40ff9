import type { Transaction } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { getCollection } from "../collections";
import type { Dependencies } from "../dependencies";
import { getCopyPath } from "../photos/photoPaths";
import { readMedia } from "../photos/readMedia";
import { readDocuments } from "../transactions";

const EVIDENCE_SIZES = ["full", "avatar"] as const;
const RETRY_PAGE_SIZE = 30;

/** `evidencePhotos/{photoId}`. A photo's bytes never change, so all reports share one copy. */
interface EvidencePhotoDocument {
  id: string;
  /** While it is "pending", the photo's files are kept even if the photo is removed. */
  state: "pending" | "copied";
}

export function getEvidencePhotos({ firestore }: Dependencies) {
  return getCollection<EvidencePhotoDocument>(firestore, "evidencePhotos");
}

export function getEvidencePath(photoId: string, size: (typeof EVIDENCE_SIZES)[number]): string {
  return `evidence/${photoId}/${size}.webp`;
}

/** Finds those of `photoIds` that have no copy yet, and marks them as pending. */
export async function prepareEvidencePhotos(
  dependencies: Dependencies,
  transaction: Transaction,
  photoIds: string[],
) {
  const collection = getEvidencePhotos(dependencies);
  const references = photoIds.map((id) => collection.doc(id));
  const stored = await readDocuments(transaction, references);
  const pendingIds = photoIds.filter(
    (id) => !stored.some((photo) => photo.id === id && photo.state === "copied"),
  );
  return {
    pendingIds,
    applyWrites: () => {
      for (const id of pendingIds) transaction.set(collection.doc(id), { id, state: "pending" });
    },
  };
}

/** Copies the pending photo `photoId`. A media failure leaves it for `retryEvidencePhotos`. */
export async function copyEvidencePhoto(dependencies: Dependencies, photoId: string) {
  const { mediaStore } = dependencies;
  try {
    await Promise.all(
      EVIDENCE_SIZES.map(async (size) => {
        const bytes = await readMedia(mediaStore, getCopyPath(photoId, size));
        await mediaStore.put(getEvidencePath(photoId, size), bytes);
      }),
    );
    await getEvidencePhotos(dependencies).doc(photoId).update({ state: "copied" });
  } catch (error) {
    logger.warn(`Copying evidence photo ${photoId} failed`, error);
  }
}

export async function retryEvidencePhotos(dependencies: Dependencies): Promise<void> {
  const pending = await getEvidencePhotos(dependencies)
    .where("state", "==", "pending")
    .limit(RETRY_PAGE_SIZE)
    .get();
  await Promise.all(pending.docs.map(({ id }) => copyEvidencePhoto(dependencies, id)));
}
