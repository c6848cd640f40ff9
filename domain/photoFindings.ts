import type { RejectReason } from "./photos";

/** One observation by a `PhotoChecker`. Only moderators see it. */
export interface PhotoFinding {
  code: string;
  severity: "pass" | "review" | "fail";
  /** One plain sentence, such as "No camera details in the file". */
  description: string;
}

export interface PhotoCheckResult {
  /** Manipulation score from 0 to 1. */
  score: number;
  findings?: PhotoFinding[];
  /** The reason shown to the owner if `score` rejects the photo. */
  rejectReason?: RejectReason;
}
