import type { Transaction } from "firebase-admin/firestore";
import type { Dependencies } from "../dependencies";
import { writeProfile } from "../profiles/writeProfile";
import { requireData, type ApplyWrites } from "../transactions";
import { toPhotoSummary, type PhotoDocument } from "./photoDocument";

/** Writes `photo` together with its summary, so that its profile's visibility follows its status. */
export async function preparePhotoUpdate(
  dependencies: Dependencies,
  transaction: Transaction,
  photo: PhotoDocument,
): Promise<ApplyWrites> {
  const { users, profiles, photos } = dependencies.collections;
  const owner = requireData(await transaction.get(users.doc(photo.userId)), "not_found");
  const profile = requireData(await transaction.get(profiles.doc(photo.profileId)), "not_found");
  const summaries = profile.photos.map((summary) =>
    summary.id === photo.id ? toPhotoSummary(photo) : summary,
  );
  return () => {
    transaction.set(photos.doc(photo.id), photo);
    writeProfile(dependencies, transaction, owner, { ...profile, photos: summaries });
  };
}
