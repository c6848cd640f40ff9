import type { DecisionDetails } from "./decisions";
import type { UserDocument } from "./documents/user";
import type { Mode } from "./modes";
import type { AttachedMessage, ReportReason, SanctionAction } from "./reports";

export interface Page<Item, Cursor> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

export interface QueuedReport {
  id: string;
  reason: ReportReason;
  /** Null if the profile was deleted before the report. */
  displayName: string | null;
  avatarUrl: string | null;
  notes: string;
  messageCount: number;
  submissionCount: number;
  createdAtMs: number;
}

/** Each count stops at `MAX_QUEUE_COUNT`. */
export interface ReportCounts {
  openCount: number;
  underageCount: number;
}

/** A profile as it was when it was reported. */
export interface ProfileSnapshot {
  displayName: string;
  age: number;
  bio: string;
  mode: Mode;
  photoIds: string[];
}

export interface EvidencePhoto {
  id: string;
  url: string;
  /** True while other members can still see the photo. */
  isApproved: boolean;
}

export interface Submission {
  index: number;
  reason: ReportReason;
  notes: string;
  profile: ProfileSnapshot | null;
  /** Those of `profile.photoIds` that have been copied. */
  photos: EvidencePhoto[];
  messages: AttachedMessage[];
  createdAtMs: number;
}

export interface ReportOutcome {
  id: string;
  reason: ReportReason;
  /** Null while the report is open, and "none" after a dismissal. */
  action: SanctionAction | "none" | null;
  isLifted: boolean;
  createdAtMs: number;
}

export interface ReportHistory {
  totalCount: number;
  latest: ReportOutcome[];
}

/** A member's standing now, and their cases other than the one being viewed. */
export interface MemberRecord {
  status: UserDocument["status"];
  isUnderReview: boolean;
  received: ReportHistory;
  filed: ReportHistory;
}

export interface LoggedDecision {
  id: string;
  details: DecisionDetails;
  /** Null if the account was deleted. */
  moderatorEmail: string | null;
  /** Null if the account was deleted, and empty until Profile Setup is saved. */
  subjectName: string | null;
  decidedAtMs: number;
}

export interface ReportCase extends ReportOutcome {
  submissionCount: number;
  requiredSubmissionCount: number;
  submission: Submission;
  /** The suspension or ban of this case, while it is in force. */
  liftableAction: "suspend" | "ban" | null;
  /** Null if the profile was deleted before the report and no earlier case identifies it. */
  reportedRecord: MemberRecord | null;
  reporterRecord: MemberRecord;
  decisions: LoggedDecision[];
}
