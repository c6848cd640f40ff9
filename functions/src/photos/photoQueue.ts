import { FieldPath, Timestamp } from "firebase-admin/firestore";
import type { QueuedPhoto, ReviewPhoto } from "../../../domain/contract/photos";
import type { ProfileDocument } from "../../../domain/documents/profile";
import { hasCopies, type PhotoSummary } from "../../../domain/photos";
import { MAX_QUEUE_COUNT } from "../../../domain/reports";
import type { Dependencies } from "../dependencies";
import type { MediaStore } from "../interfaces";
import { countDocuments } from "../moderation/countDocuments";
import { buildCardPhoto, getPublicAge } from "../profiles/buildCard";
import type { Handler } from "../serverModule";
import { readDocuments } from "../transactions";
import type { PhotoDocument } from "./photoDocument";
import { getCopyPath } from "./photoPaths";

export const QUEUE_PAGE_SIZE = 5;

function getQueueQuery({ collections }: Dependencies) {
  return collections.photos.where("status", "==", "needs_review");
}

function countOwnPhotos(dependencies: Dependencies, moderatorId: string): Promise<number> {
  return countDocuments(getQueueQuery(dependencies).where("userId", "==", moderatorId));
}

async function buildReviewPhoto(
  mediaStore: MediaStore,
  { id, status }: PhotoSummary,
): Promise<ReviewPhoto> {
  const fullUrl = await mediaStore.getUrl(getCopyPath(id, "full"));
  return { ...(await buildCardPhoto(mediaStore, id)), fullUrl, status };
}

async function buildQueuedPhoto(
  { mediaStore, clock }: Dependencies,
  photo: PhotoDocument,
  profile: ProfileDocument,
): Promise<QueuedPhoto> {
  const otherPhotos = profile.photos.filter((other) => other.id !== photo.id && hasCopies(other));
  return {
    ...(await buildReviewPhoto(mediaStore, photo)),
    createdAtMs: photo.createdAt.toMillis(),
    score: photo.checkScore,
    findings: photo.findings,
    displayName: profile.displayName,
    age: getPublicAge(profile.birthDate, clock.now()),
    otherPhotos: await Promise.all(otherPhotos.map((other) => buildReviewPhoto(mediaStore, other))),
  };
}

/** Returns the oldest photos in review that follow the cursor `after`, except the caller's own. */
export const getPhotoQueue: Handler<"getPhotoQueue"> = async (dependencies, caller, { after }) => {
  const { firestore, collections } = dependencies;
  let query = getQueueQuery(dependencies).orderBy("createdAt").orderBy(FieldPath.documentId());
  if (after) query = query.startAfter(Timestamp.fromMillis(after.createdAtMs), after.id);

  const ownCount = await countOwnPhotos(dependencies, caller.id);
  const photos = (await query.limit(QUEUE_PAGE_SIZE + ownCount).get()).docs
    .map((snapshot) => snapshot.data())
    .filter((photo) => photo.userId !== caller.id)
    .slice(0, QUEUE_PAGE_SIZE);
  const references = photos.map((photo) => collections.profiles.doc(photo.profileId));
  const profiles = await readDocuments(firestore, references);

  return Promise.all(
    photos.flatMap((photo) => {
      const profile = profiles.find(({ id }) => id === photo.profileId);
      // The account can be deleted between the two reads.
      return profile ? [buildQueuedPhoto(dependencies, photo, profile)] : [];
    }),
  );
};

/** Counts the photos that the caller can decide, up to `MAX_QUEUE_COUNT`. */
export const countPhotoQueue: Handler<"countPhotoQueue"> = async (dependencies, caller) => {
  const [totalCount, ownCount] = await Promise.all([
    countDocuments(getQueueQuery(dependencies)),
    countOwnPhotos(dependencies, caller.id),
  ]);
  return totalCount === MAX_QUEUE_COUNT ? totalCount : totalCount - ownCount;
};
