import type { Timestamp } from "firebase-admin/firestore";
import type { ProfileSnapshot } from "../../../domain/moderation";
import type { AttachedMessage, ReportReason, SanctionAction } from "../../../domain/reports";
import { getCollection } from "../collections";
import type { Dependencies } from "../dependencies";

/** The queue is in ascending order of priority. */
export const PRIORITIES = { underage: 0, standard: 1 } as const;

/** What one report imposes on the reported account. */
export interface Restriction {
  kind: SanctionAction | "hold";
  reason: ReportReason;
  issuedAt: Timestamp;
  /** Set for a suspension only. */
  endsAt: Timestamp | null;
}

/** `reports/{id}`: one member's case about one person. No client can read it. */
export interface ReportDocument {
  id: string;
  reporterUserId: string;
  /** Null if the profile was deleted before the report and no earlier case identifies it. */
  reportedUserId: string | null;
  /** This field and the next four describe the first submission. */
  reportedProfileId: string;
  displayName: string | null;
  avatarPhotoId: string | null;
  notes: string;
  messageIds: string[];
  /** "underage" if any submission says so, and otherwise the reason of the first. */
  reason: ReportReason;
  priority: number;
  submissionCount: number;
  /** How many submissions, from the first, a moderator must open before deciding. */
  requiredSubmissionCount: number;
  state: "open" | "actioned" | "dismissed";
  /** Null once the hold is reviewed, the warning acknowledged or the sanction lifted or expired. */
  restriction: Restriction | null;
  action: SanctionAction | "none" | null;
  isLifted: boolean;
  reviewerId: string | null;
  reviewedAt: Timestamp | null;
  createdAt: Timestamp;
}

/** `reports/{reportId}/submissions/{index}`: one call of `report` with its evidence. Immutable. */
export interface SubmissionDocument {
  profileId: string;
  reason: ReportReason;
  notes: string;
  profile: ProfileSnapshot | null;
  messages: AttachedMessage[];
  createdAt: Timestamp;
}

export function getReports({ firestore }: Dependencies) {
  return getCollection<ReportDocument>(firestore, "reports");
}

export function getSubmissionReference(
  { firestore }: Dependencies,
  reportId: string,
  index: number,
) {
  const path = `reports/${reportId}/submissions`;
  return getCollection<SubmissionDocument>(firestore, path).doc(String(index));
}

/** Returns the suspension or ban that `report` still imposes, if any. */
export function getLiftableAction({ restriction }: ReportDocument): "suspend" | "ban" | null {
  return restriction?.kind === "suspend" || restriction?.kind === "ban" ? restriction.kind : null;
}

/** Returns `reports` as they will be once `updatedReport` is written. */
export function replaceReport(reports: ReportDocument[], updatedReport: ReportDocument) {
  return [...reports.filter(({ id }) => id !== updatedReport.id), updatedReport];
}
