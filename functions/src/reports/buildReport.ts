import { randomUUID } from "node:crypto";
import { PRIORITIES, type ReportDocument, type SubmissionDocument } from "./reportDocuments";

/** Without a cap, a reporter could prolong a hold indefinitely by reporting again. */
const MAX_REQUIRED_SUBMISSION_COUNT = 5;

type Parties = Pick<ReportDocument, "reporterUserId" | "reportedUserId">;

function buildEmptyReport(parties: Parties, submission: SubmissionDocument): ReportDocument {
  return {
    id: randomUUID(),
    ...parties,
    reportedProfileId: submission.profileId,
    displayName: submission.profile?.displayName ?? null,
    avatarPhotoId: submission.profile?.photoIds[0] ?? null,
    notes: submission.notes,
    messageIds: submission.messages.map((message) => message.id),
    reason: submission.reason,
    priority: PRIORITIES.standard,
    submissionCount: 0,
    requiredSubmissionCount: 0,
    state: "open",
    restriction: null,
    action: null,
    isLifted: false,
    reviewerId: null,
    reviewedAt: null,
    createdAt: submission.createdAt,
  };
}

/**
 * Returns the case that holds `submission`: the open one among `earlierReports`, which are all
 * between the same `parties`, or else a new one.
 */
export function buildReport(
  parties: Parties,
  submission: SubmissionDocument,
  earlierReports: ReportDocument[],
): ReportDocument {
  const openReport =
    earlierReports.find(({ state }) => state === "open") ?? buildEmptyReport(parties, submission);
  const submissionCount = openReport.submissionCount + 1;
  const isFirstUnderage = submission.reason === "underage" && openReport.reason !== "underage";
  const isRequired = submissionCount <= MAX_REQUIRED_SUBMISSION_COUNT || isFirstUnderage;
  const requiredSubmissionCount = isRequired ? submissionCount : openReport.requiredSubmissionCount;
  const report = { ...openReport, submissionCount, requiredSubmissionCount };
  if (submission.reason !== "underage") return report;

  const wasUnderageDismissed = earlierReports.some(
    ({ reason, state }) => reason === "underage" && state === "dismissed",
  );
  return {
    ...report,
    reason: "underage",
    priority: PRIORITIES.underage,
    restriction: wasUnderageDismissed
      ? null
      : { kind: "hold", reason: "underage", issuedAt: submission.createdAt, endsAt: null },
  };
}
