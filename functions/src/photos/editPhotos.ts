import type { Transaction } from "firebase-admin/firestore";
import type { ProfileDocument } from "../../../domain/documents/profile";
import type { UserDocument } from "../../../domain/documents/user";
import { DaylitError } from "../../../domain/errors";
import { lockUser } from "../authorization";
import type { Dependencies } from "../dependencies";
import { readActiveProfile } from "../profiles/readProfiles";
import { writeProfile } from "../profiles/writeProfile";
import type { Handler } from "../serverModule";
import { deleteUnusedFiles, scheduleFileCleanup } from "./fileCleanup";

async function lockActiveProfile(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string,
) {
  const user = await lockUser(dependencies, transaction, userId);
  return { user, profile: await readActiveProfile(dependencies, user, transaction) };
}

function writePhotoOrder(
  dependencies: Dependencies,
  transaction: Transaction,
  user: UserDocument,
  profile: ProfileDocument,
): void {
  writeProfile(dependencies, transaction, user, profile);
  profile.photos.forEach(({ id }, position) => {
    transaction.update(dependencies.collections.photos.doc(id), { position });
  });
}

/** Takes one photo rather than a whole order, so that it does not conflict with an upload. */
export const movePhoto: Handler<"movePhoto"> = (dependencies, caller, { photoId, position }) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    const { user, profile } = await lockActiveProfile(dependencies, transaction, caller.id);
    const photo = profile.photos.find(({ id }) => id === photoId);
    if (!photo) throw new DaylitError("not_found");
    const photos = profile.photos.filter(({ id }) => id !== photoId).toSpliced(position, 0, photo);
    writePhotoOrder(dependencies, transaction, user, { ...profile, photos });
  });

/** Succeeds without effect if `photoId` is not in the active profile, so that a retry is safe. */
export const removePhoto: Handler<"removePhoto"> = async (dependencies, caller, { photoId }) => {
  const isRemoved = await dependencies.firestore.runTransaction(async (transaction) => {
    const { user, profile } = await lockActiveProfile(dependencies, transaction, caller.id);
    const photos = profile.photos.filter(({ id }) => id !== photoId);
    if (photos.length === profile.photos.length) return false;
    transaction.delete(dependencies.collections.photos.doc(photoId));
    writePhotoOrder(dependencies, transaction, user, { ...profile, photos });
    scheduleFileCleanup(dependencies, transaction, photoId);
    return true;
  });
  if (isRemoved) await deleteUnusedFiles(dependencies, photoId);
};
