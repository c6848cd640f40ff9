import { createHash, randomUUID } from "node:crypto";
import sharp from "sharp";
import { PHOTO_SIZES } from "../../domain/photos";
import { checkPhoto } from "../../functions/src/photos/checkPhoto";
import { getCopyPath } from "../../functions/src/photos/photoPaths";
import { preparePhotoUpdate } from "../../functions/src/photos/preparePhotoUpdate";
import { uploadPhoto } from "../../functions/src/photos/uploadPhoto";

const GRID_SIZE = 8;

/** Returns a JPEG of coloured blobs. Different seeds give unrelated perceptual hashes. */
export function createJpeg(seed = 0) {
  const outputLength = GRID_SIZE * GRID_SIZE * 3;
  const pixels = createHash("shake256", { outputLength }).update(String(seed)).digest();
  return sharp(pixels, { raw: { width: GRID_SIZE, height: GRID_SIZE, channels: 3 } })
    .resize(400, 500, { fit: "fill" })
    .jpeg()
    .toBuffer();
}

/** Uploads a photo for `member` and returns its id. No trigger fires, so it stays pending. */
export async function uploadPendingPhoto(backend, member, options = {}) {
  const { bytes = await createJpeg(), uploadId = randomUUID() } = options;
  const parameters = { profileId: member.profileId, uploadId };
  const user = await backend.readUser(member);
  return (await uploadPhoto(backend.dependencies, user, parameters, bytes)).photoId;
}

/** Uploads a photo, checks it with a checker that returns `result`, and returns its id. */
export async function uploadCheckedPhoto(backend, member, { bytes, ...result }) {
  const photoId = await uploadPendingPhoto(backend, member, { bytes });
  const photoChecker = { check: async () => result };
  await checkPhoto({ ...backend.dependencies, photoChecker }, photoId);
  return photoId;
}

export async function readPhoto(backend, photoId) {
  return (await backend.collections.photos.doc(photoId).get()).data();
}

/** Applies each entry of `fieldsByPosition` to the photo of `member` at that position. */
export async function setPhotoFields(backend, member, fieldsByPosition) {
  const { photos } = await backend.readProfile(member);
  for (const [position, fields] of fieldsByPosition.entries()) {
    const photo = { ...(await readPhoto(backend, photos[position].id)), ...fields };
    await backend.firestore.runTransaction(async (transaction) => {
      const updatePhoto = await preparePhotoUpdate(backend.dependencies, transaction, photo);
      updatePhoto();
    });
  }
}

export function listStoredPaths(backend) {
  return [...backend.mediaStore.files.keys()].sort();
}

export function listCopyPaths(photoId) {
  return PHOTO_SIZES.map((size) => getCopyPath(photoId, size)).sort();
}
