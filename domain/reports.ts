import type { CallSummary } from "./documents/message";
import type { StoredTimestamp } from "./time";

export const REPORT_REASONS = ["fake_photos", "harassment", "underage", "scam", "other"] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const SANCTION_ACTIONS = ["warn", "suspend", "ban"] as const;
export type SanctionAction = (typeof SANCTION_ACTIONS)[number];

/** Firestore bills one read per 1,000 counted entries, so queue counts stop there. */
export const MAX_QUEUE_COUNT = 1000;

/** The sanction shown to its member. It never identifies the reporter. */
export interface SanctionNotice {
  action: SanctionAction;
  reason: ReportReason;
  issuedAt: StoredTimestamp;
}

/** A copy of one message between the reporter and the reported profile. */
export interface AttachedMessage {
  id: string;
  isFromReporter: boolean;
  body: string;
  call: CallSummary | null;
  sentAtMs: number;
}
