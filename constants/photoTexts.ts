import type { ModeratorRejectReason, PhotoStatus, RejectReason } from "../domain/photos";

const CHECKING_TAG = { label: "Checking", icon: "time", color: "waiting" } as const;

export const PHOTO_STATUS_TAGS = {
  pending: CHECKING_TAG,
  needs_review: CHECKING_TAG,
  approved: { label: "Approved", icon: "checkmark-circle", color: "success" },
  rejected: { label: "Rejected", icon: "close-circle", color: "danger" },
} as const satisfies Record<PhotoStatus, object>;

/** What the owner reads. `problem` completes "Photo 3 …". */
export const REJECTION_TEXTS: Record<RejectReason, { problem: string; advice: string }> = {
  ai_generated: {
    problem: "looks made or changed with AI.",
    advice: "Tools like object erasers count too. Try the original from your camera.",
  },
  retouched: {
    problem: "was retouched in an editing app.",
    advice: "Try the original from your camera.",
  },
  no_person: {
    problem: "doesn't seem to show a person.",
    advice: "Try one in good light where your face is easy to see.",
  },
  someone_else: {
    problem: "looks like someone else's photo.",
    advice: "Try a recent one of just you.",
  },
  inappropriate: {
    problem: "shows something our rules don't allow.",
    advice: "Try one without nudity, violence or children.",
  },
  not_original: {
    problem: "doesn't look like an unaltered photo.",
    advice: "Try the original from your camera, not a screenshot or a saved copy.",
  },
  unreadable: {
    problem: "couldn't be opened.",
    advice: "The file may be damaged. Try another photo.",
  },
};

/** What a moderator chooses from. */
export const REJECT_REASON_LABELS: Record<ModeratorRejectReason, string> = {
  ai_generated: "Made or changed with AI",
  retouched: "Filtered or retouched",
  no_person: "No person to be seen",
  someone_else: "Someone else's photo",
  inappropriate: "Breaks the content rules",
  not_original: "A screenshot or a copy",
};
