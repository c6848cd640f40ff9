import type { PhotoCheckResult, PhotoFinding } from "../../../domain/photoFindings";
import { getPhotoVerdict } from "../../../domain/photos";
import type { Dependencies } from "../dependencies";
import { scheduleFileCleanup } from "./fileCleanup";
import type { PhotoDocument } from "./photoDocument";
import { readDuplicateFindings, writePhotoHash } from "./photoHashes";
import { preparePhotoUpdate } from "./preparePhotoUpdate";
import type { CheckOutcome } from "./processOriginal";

function buildVerdictFields(
  { score, findings = [], rejectReason = "not_original" }: PhotoCheckResult,
  duplicateFindings: PhotoFinding[],
): Partial<PhotoDocument> {
  const verdict = getPhotoVerdict(score);
  return {
    status: verdict === "approved" && duplicateFindings.length > 0 ? "needs_review" : verdict,
    rejectReason: verdict === "rejected" ? rejectReason : null,
    checkScore: score,
    findings: [...duplicateFindings, ...findings],
  };
}

/** Sets the status of `photoId` from `outcome`. Does nothing if the photo is no longer pending. */
export function recordCheckOutcome(
  dependencies: Dependencies,
  photoId: string,
  outcome: CheckOutcome,
): Promise<void> {
  return dependencies.firestore.runTransaction(async (transaction) => {
    const photo = (await transaction.get(dependencies.collections.photos.doc(photoId))).data();
    if (photo?.status !== "pending") return;
    const prepareUpdate = (fields: Partial<PhotoDocument>) =>
      preparePhotoUpdate(dependencies, transaction, { ...photo, ...fields, nextCheckAt: null });

    if (outcome.type === "unreadable") {
      const updatePhoto = await prepareUpdate({ status: "rejected", rejectReason: "unreadable" });
      updatePhoto();
    } else {
      const { result, perceptualHash } = outcome;
      const photoHash = { userId: photo.userId, hash: perceptualHash };
      // Within the transaction, so that two accounts' concurrent copies cannot both be approved.
      const duplicateFindings = await readDuplicateFindings(dependencies, transaction, photoHash);
      const verdictFields = buildVerdictFields(result, duplicateFindings);
      const updatePhoto = await prepareUpdate({ ...verdictFields, perceptualHash });
      updatePhoto();
      writePhotoHash(dependencies, transaction, photoHash);
    }
    scheduleFileCleanup(dependencies, transaction, photoId);
  });
}
