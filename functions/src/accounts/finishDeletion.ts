import * as logger from "firebase-functions/logger";
import type { UserDocument } from "../../../domain/documents/user";
import { deleteAuthUser } from "../auth/deleteAuthUser";
import type { Dependencies } from "../dependencies";
import { deleteMatchingData } from "../matches/deleteMatchingData";
import { deleteNotificationData } from "../notifications/deleteNotificationData";
import { deletePasskeyData } from "../passkeys/deletePasskeyData";
import { deletePhotoData } from "../photos/deletePhotoData";
import { deleteQueryResults } from "../deleteQueryResults";

type DeletionStep = (dependencies: Dependencies, user: UserDocument) => Promise<void>;

const deleteRateLimits: DeletionStep = ({ collections }, user) =>
  deleteQueryResults(collections.rateLimits.where("subject", "==", user.id));

const deleteAccountDocuments: DeletionStep = async ({ firestore, collections }, user) => {
  const writes = firestore.batch();
  for (const profileId of Object.values(user.profileIds)) {
    writes.delete(collections.profiles.doc(profileId));
  }
  writes.delete(collections.locations.doc(user.id));
  writes.delete(collections.users.doc(user.id));
  await writes.commit();
};

/** Each step is idempotent. The user document goes last, because it marks unfinished work. */
const DELETION_STEPS: DeletionStep[] = [
  deleteAuthUser,
  deletePasskeyData,
  deleteNotificationData,
  deletePhotoData,
  deleteMatchingData,
  deleteRateLimits,
  deleteAccountDocuments,
];

/** Erases the data of `user`, whose status is "deleted". A failure is left to `sweepDeletions`. */
export async function finishDeletion(dependencies: Dependencies, user: UserDocument) {
  try {
    for (const runStep of DELETION_STEPS) await runStep(dependencies, user);
  } catch (error) {
    logger.error("Account deletion was interrupted; sweepDeletions will retry it", error);
  }
}

export async function sweepDeletions(dependencies: Dependencies): Promise<void> {
  const users = await dependencies.collections.users.where("status", "==", "deleted").get();
  for (const snapshot of users.docs) await finishDeletion(dependencies, snapshot.data());
}
