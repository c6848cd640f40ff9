import type { StoredTimestamp } from "./time";

export const REPORT_REASONS = ["fake_photos", "harassment", "underage", "scam", "other"] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** The sanction shown to its member. It never identifies the reporter. */
export interface SanctionNotice {
  action: "warn" | "suspend" | "ban";
  reason: ReportReason;
  issuedAt: StoredTimestamp;
}
