import { calculateAge } from "../../../domain/ages";
import type { DistanceBand } from "../../../domain/bands";
import { getLocalDate } from "../../../domain/calendar";
import type { CardPhoto, ProfileCard } from "../../../domain/cards";
import type { ProfileDocument } from "../../../domain/documents/profile";
import { MIN_AGE } from "../../../domain/limits";
import { getApprovedPhotoIds } from "../../../domain/photos";
import type { Dependencies } from "../dependencies";
import type { MediaStore } from "../interfaces";
import { getCopyPath } from "../photos/photoPaths";

/**
 * Returns the age that other members see. It follows the UTC date, which can still be the day
 * before the 18th birthday of a member who signed up east of Greenwich.
 */
export function getPublicAge(birthDate: string, nowMs: number): number {
  return Math.max(MIN_AGE, calculateAge(birthDate, getLocalDate(nowMs, "UTC")));
}

export async function buildCardPhoto(mediaStore: MediaStore, id: string): Promise<CardPhoto> {
  const [cardUrl, avatarUrl] = await Promise.all([
    mediaStore.getUrl(getCopyPath(id, "card")),
    mediaStore.getUrl(getCopyPath(id, "avatar")),
  ]);
  return { id, cardUrl, avatarUrl };
}

/** The only path from a profile to another member. Fields are listed, never spread. */
export async function buildCard(
  { mediaStore, clock }: Dependencies,
  profile: ProfileDocument,
  band: DistanceBand,
): Promise<ProfileCard> {
  const photoIds = getApprovedPhotoIds(profile.photos);
  return {
    profileId: profile.id,
    displayName: profile.displayName,
    age: getPublicAge(profile.birthDate, clock.now()),
    bio: profile.bio,
    band,
    photos: await Promise.all(photoIds.map((id) => buildCardPhoto(mediaStore, id))),
  };
}
