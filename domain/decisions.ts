import type { ModeratorRejectReason } from "./photos";
import type { ReportReason } from "./reports";

/** What a moderator decided, and why. `note` is free text that only moderators read. */
export type DecisionDetails =
  | { action: "dismiss" | "lift"; reportId: string; note: string }
  | { action: "warn" | "ban"; reportId: string; reason: ReportReason; note: string }
  | { action: "suspend"; reportId: string; reason: ReportReason; note: string; dayCount: number }
  | { action: "approve_photo"; photoId: string }
  | { action: "reject_photo" | "take_down_photo"; photoId: string; reason: ModeratorRejectReason };
