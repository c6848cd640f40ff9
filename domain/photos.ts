export type PhotoStatus = "pending" | "approved" | "rejected" | "needs_review";
export type PhotoVerdict = Exclude<PhotoStatus, "pending">;

export const PHOTO_SIZES = ["full", "card", "avatar"] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const REJECT_REASONS = [
  "ai_generated",
  "retouched",
  "no_person",
  "someone_else",
  "inappropriate",
  "not_original",
  "unreadable",
] as const;
export type RejectReason = (typeof REJECT_REASONS)[number];

export const APPROVE_BELOW_SCORE = 0.3;
export const REJECT_ABOVE_SCORE = 0.7;

/** What the owner may know about a photo. The score and findings are for moderators. */
export interface PhotoSummary {
  id: string;
  status: PhotoStatus;
  rejectReason: RejectReason | null;
}

export function getPhotoVerdict(score: number): PhotoVerdict {
  if (score < APPROVE_BELOW_SCORE) return "approved";
  return score > REJECT_ABOVE_SCORE ? "rejected" : "needs_review";
}

export function getApprovedPhotoIds(photos: PhotoSummary[]): string[] {
  return photos.filter((photo) => photo.status === "approved").map((photo) => photo.id);
}
