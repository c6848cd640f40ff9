import { randomUUID } from "node:crypto";
import type { Coordinates } from "../../../domain/coordinates";
import type { ProfileDocument } from "../../../domain/documents/profile";
import type { UserDocument } from "../../../domain/documents/user";
import { MAX_AGE, MIN_AGE } from "../../../domain/limits";
import type { Mode } from "../../../domain/modes";

const DEFAULT_DISTANCE_KM = 50;

/** Builds the profile that Profile Setup fills in. Its random id links it to no other profile. */
export function buildEmptyProfile(
  user: UserDocument,
  mode: Mode,
  position: Coordinates | null,
): ProfileDocument {
  return {
    id: randomUUID(),
    userId: user.id,
    mode,
    isComplete: false,
    displayName: "",
    bio: "",
    gender: null,
    interestedIn: [],
    ageMin: MIN_AGE,
    ageMax: MAX_AGE,
    maxDistanceKm: DEFAULT_DISTANCE_KM,
    photos: [],
    visible: false,
    birthDate: user.birthDate,
    position,
  };
}
