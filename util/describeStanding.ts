import type { UserDocument } from "../domain/documents/user";
import { formatDateTime } from "./formatting";

/** Returns the notice for the most severe restriction on `user`. A hold gives no reason. */
export function describeStanding({ status, suspendedUntil, isUnderReview, notice }: UserDocument) {
  if (status === "banned") {
    return {
      icon: "ban-outline",
      title: "Your account is banned",
      description: "A person on our team made this decision. You can't use Daylit any more.",
      reason: notice?.reason,
    } as const;
  }
  if (suspendedUntil !== null) {
    return {
      icon: "pause-circle-outline",
      title: "Your account is suspended",
      description: `Until ${formatDateTime(suspendedUntil.toMillis())}, your profile is hidden and you can't send anything. Your matches come back after that.`,
      reason: notice?.reason,
    } as const;
  }
  if (isUnderReview) {
    return {
      icon: "hourglass-outline",
      title: "Your account is under review",
      description:
        "A person on our team is taking a look. Until they've finished, your profile and matches are hidden.",
      reason: undefined,
    } as const;
  }
  return {
    icon: "warning-outline",
    title: "You've received a warning",
    description:
      "You can keep using Daylit. If it happens again, your account may be suspended or banned.",
    reason: notice?.reason,
  } as const;
}
