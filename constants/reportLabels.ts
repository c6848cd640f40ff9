import { MIN_AGE } from "../domain/limits";
import type { ReportReason } from "../domain/reports";

export const DELETED_USER_NAME = "Deleted user";

/** `description` is for the reporter and `rule` for a sanctioned member. */
export const REASON_LABELS = {
  fake_photos: {
    name: "Fake photos",
    icon: "images-outline",
    description: "Edited, made with AI or someone else's",
    rule: "Your photos have to be real, unedited and of you.",
  },
  harassment: {
    name: "Harassment",
    icon: "hand-left-outline",
    description: "Threats, hate or unwanted messages",
    rule: "Threats, hate and unwanted sexual messages aren't allowed.",
  },
  underage: {
    name: "Underage",
    icon: "school-outline",
    description: `They may be under ${MIN_AGE}`,
    rule: `Daylit is only for people who are ${MIN_AGE} or older.`,
  },
  scam: {
    name: "Scam",
    icon: "cash-outline",
    description: "Asking for money, selling or spam",
    rule: "Asking for money, selling and spam aren't allowed.",
  },
  other: {
    name: "Other",
    icon: "flag-outline",
    description: "Anything else that isn't right",
    rule: "Something on your account broke our community rules.",
  },
} as const satisfies Record<ReportReason, object>;
