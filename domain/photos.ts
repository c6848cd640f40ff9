export type PhotoStatus = "pending" | "approved" | "rejected" | "needs_review";
export type PhotoVerdict = Exclude<PhotoStatus, "pending">;

export const PHOTO_SIZES = ["full", "card", "avatar"] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const MODERATOR_REJECT_REASONS = [
  "ai_generated",
  "retouched",
  "no_person",
  "someone_else",
  "inappropriate",
  "not_original",
] as const;
export type ModeratorRejectReason = (typeof MODERATOR_REJECT_REASONS)[number];
export type RejectReason = ModeratorRejectReason | "unreadable";

export const APPROVE_BELOW_SCORE = 0.3;
export const REJECT_ABOVE_SCORE = 0.7;

/** What the owner may know about a photo. The score and findings are for moderators. */
export interface PhotoSummary {
  id: string;
  /** Chosen by the app. It makes a repeated upload idempotent and never reaches other members. */
  uploadId: string;
  status: PhotoStatus;
  rejectReason: RejectReason | null;
}

export function getPhotoVerdict(score: number): PhotoVerdict {
  if (score < APPROVE_BELOW_SCORE) return "approved";
  return score > REJECT_ABOVE_SCORE ? "rejected" : "needs_review";
}

/** True if the stripped copies of `photo` are stored. */
export function hasCopies(photo: PhotoSummary): boolean {
  return photo.status !== "pending" && photo.rejectReason !== "unreadable";
}

export function getApprovedPhotoIds(photos: PhotoSummary[]): string[] {
  return photos.filter((photo) => photo.status === "approved").map((photo) => photo.id);
}
