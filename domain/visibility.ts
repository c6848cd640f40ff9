import type { ProfileDocument } from "./documents/profile";
import type { UserDocument } from "./documents/user";
import type { Mode } from "./modes";
import { getApprovedPhotoIds } from "./photos";
import { isInGoodStanding } from "./standing";

/** True if `user` can take part in `mode`. A match is active only while both people can. */
export function isAvailableInMode(user: UserDocument, mode: Mode): boolean {
  return user.activeMode === mode && isInGoodStanding(user);
}

/** The only derivation of `ProfileDocument.visible`. */
export function isProfileVisible(user: UserDocument, profile: ProfileDocument): boolean {
  return (
    isAvailableInMode(user, profile.mode) &&
    profile.isComplete &&
    profile.position !== null &&
    getApprovedPhotoIds(profile.photos).length > 0
  );
}
