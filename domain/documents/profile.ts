import type { Coordinates } from "../coordinates";
import type { Gender } from "../genders";
import type { Mode } from "../modes";
import type { PhotoSummary } from "../photos";
import type { StoredTimestamp } from "../time";

/** `profiles/{id}`. Only its owner can read it; other members get a `ProfileCard`. */
export interface ProfileDocument {
  id: string;
  userId: string;
  mode: Mode;
  /** False until Profile Setup is saved. Photos can be uploaded before that. */
  isComplete: boolean;
  displayName: string;
  bio: string;
  gender: Gender | null;
  interestedIn: Gender[];
  ageMin: number;
  ageMax: number;
  maxDistanceKm: number;
  /** In display order. */
  photos: PhotoSummary[];
  visible: boolean;
  /** Copied from the user, so that one read decides eligibility and builds a card. */
  birthDate: string;
  /** Copied from the user's location, for the same reason as `birthDate`. */
  position: Coordinates | null;
}

/** `locations/{userId}`, readable by its owner. */
export interface LocationDocument extends Coordinates {
  userId: string;
  geohash5: string;
  source: "gps" | "city";
  updatedAt: StoredTimestamp;
}
