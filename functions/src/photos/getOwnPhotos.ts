import { hasCopies } from "../../../domain/photos";
import { buildCardPhoto } from "../profiles/buildCard";
import { readActiveProfile } from "../profiles/readProfiles";
import type { Handler } from "../serverModule";

/** Returns the URLs of those `photoIds` that are checked photos of the caller's active profile. */
export const getOwnPhotos: Handler<"getOwnPhotos"> = async (dependencies, caller, { photoIds }) => {
  const { photos } = await readActiveProfile(dependencies, caller);
  return Promise.all(
    photos
      .filter((photo) => hasCopies(photo) && photoIds.includes(photo.id))
      .map((photo) => buildCardPhoto(dependencies.mediaStore, photo.id)),
  );
};
