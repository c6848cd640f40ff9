import { hasCopies } from "../../../domain/photos";
import { requireActiveProfileId } from "../authorization";
import { buildCardPhoto } from "../profiles/buildCard";
import type { Handler } from "../serverModule";
import { requireData } from "../transactions";

/** Returns the URLs of those `photoIds` that are checked photos of the caller's active profile. */
export const getOwnPhotos: Handler<"getOwnPhotos"> = async (
  { collections, mediaStore },
  caller,
  { photoIds },
) => {
  const snapshot = await collections.profiles.doc(requireActiveProfileId(caller)).get();
  const { photos } = requireData(snapshot, "profile_missing");
  return Promise.all(
    photos
      .filter((photo) => hasCopies(photo) && photoIds.includes(photo.id))
      .map((photo) => buildCardPhoto(mediaStore, photo.id)),
  );
};
