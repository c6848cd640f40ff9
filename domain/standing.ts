import type { UserDocument } from "./documents/user";

/** True if no suspension, ban, hold or deletion applies to `user`. */
export function isInGoodStanding(user: Pick<UserDocument, "status" | "isUnderReview">): boolean {
  return user.status === "active" && !user.isUnderReview;
}
