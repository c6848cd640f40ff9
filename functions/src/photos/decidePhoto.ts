import type { DecisionDetails } from "../../../domain/decisions";
import type { UserDocument } from "../../../domain/documents/user";
import { DaylitError } from "../../../domain/errors";
import { lockUser } from "../authorization";
import type { Dependencies } from "../dependencies";
import { recordDecision } from "../moderation/recordDecision";
import type { Handler } from "../serverModule";
import { requireData } from "../transactions";
import { writePhotoHash } from "./photoHashes";
import { preparePhotoUpdate } from "./preparePhotoUpdate";

type PhotoDecision = Extract<DecisionDetails, { photoId: string }>;

function decidePhoto(
  dependencies: Dependencies,
  moderator: UserDocument,
  decision: PhotoDecision,
): Promise<void> {
  const reference = dependencies.collections.photos.doc(decision.photoId);
  const expectedStatus = decision.action === "take_down_photo" ? "approved" : "needs_review";
  const rejectReason = decision.action === "approve_photo" ? null : decision.reason;

  return dependencies.firestore.runTransaction(async (transaction) => {
    await lockUser(dependencies, transaction, moderator.id, "moderator");
    const photo = requireData(await transaction.get(reference), "not_found");
    const { userId, profileId, perceptualHash: hash } = photo;
    if (userId === moderator.id) throw new DaylitError("own_case");
    if (photo.status !== expectedStatus) throw new DaylitError("already_decided");

    const updatePhoto = await preparePhotoUpdate(dependencies, transaction, {
      ...photo,
      status: rejectReason ? "rejected" : "approved",
      rejectReason,
    });
    updatePhoto();
    if (rejectReason && hash) {
      writePhotoHash(dependencies, transaction, { userId, hash, isRejectedByModerator: true });
    }
    recordDecision(dependencies, transaction, {
      moderatorId: moderator.id,
      subjectUserId: userId,
      subjectProfileId: profileId,
      details: decision,
    });
  });
}

export const approvePhoto: Handler<"approvePhoto"> = (dependencies, caller, input) =>
  decidePhoto(dependencies, caller, { action: "approve_photo", ...input });

export const rejectPhoto: Handler<"rejectPhoto"> = (dependencies, caller, input) =>
  decidePhoto(dependencies, caller, { action: "reject_photo", ...input });

export const takeDownPhoto: Handler<"takeDownPhoto"> = (dependencies, caller, input) =>
  decidePhoto(dependencies, caller, { action: "take_down_photo", ...input });
