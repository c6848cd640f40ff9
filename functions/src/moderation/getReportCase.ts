import type { EvidencePhoto, Submission } from "../../../domain/moderation";
import type { Dependencies } from "../dependencies";
import { getEvidencePath, getEvidencePhotos } from "../reports/evidencePhotos";
import { getLiftableAction, getReports, getSubmissionReference } from "../reports/reportDocuments";
import type { Handler } from "../serverModule";
import { readDocuments, requireData } from "../transactions";
import { requireCase } from "./caseAccess";
import { readCaseDecisions } from "./decisionLog";
import { buildReportOutcome, readMemberRecord } from "./memberRecords";

async function readEvidencePhotos(
  dependencies: Dependencies,
  photoIds: string[],
): Promise<EvidencePhoto[]> {
  const { firestore, collections, mediaStore } = dependencies;
  const copyReferences = photoIds.map((id) => getEvidencePhotos(dependencies).doc(id));
  const sourceReferences = photoIds.map((id) => collections.photos.doc(id));
  const [copies, sources] = await Promise.all([
    readDocuments(firestore, copyReferences),
    readDocuments(firestore, sourceReferences),
  ]);
  return Promise.all(
    copies
      .filter(({ state }) => state === "copied")
      .map(async ({ id }) => ({
        id,
        url: await mediaStore.getUrl(getEvidencePath(id, "full")),
        isApproved: sources.some((source) => source.id === id && source.status === "approved"),
      })),
  );
}

async function readSubmission(
  dependencies: Dependencies,
  reportId: string,
  index: number,
): Promise<Submission> {
  const snapshot = await getSubmissionReference(dependencies, reportId, index).get();
  const { reason, notes, profile, messages, createdAt } = requireData(snapshot, "not_found");
  const photos = await readEvidencePhotos(dependencies, profile?.photoIds ?? []);
  return { index, reason, notes, profile, photos, messages, createdAtMs: createdAt.toMillis() };
}

/** Returns one submission at a time, so that a case of any size opens with the same reads. */
export const getReportCase: Handler<"getReportCase"> = async (dependencies, caller, input) => {
  const { reportId, submissionIndex } = input;
  const report = requireCase(await getReports(dependencies).doc(reportId).get(), caller.id);
  const view = { reportId, moderatorId: caller.id };
  const [submission, reportedRecord, reporterRecord, decisions] = await Promise.all([
    readSubmission(dependencies, reportId, submissionIndex),
    report.reportedUserId ? readMemberRecord(dependencies, report.reportedUserId, view) : null,
    readMemberRecord(dependencies, report.reporterUserId, view),
    readCaseDecisions(dependencies, reportId),
  ]);
  return {
    ...buildReportOutcome(report),
    submissionCount: report.submissionCount,
    requiredSubmissionCount: report.requiredSubmissionCount,
    submission,
    liftableAction: getLiftableAction(report),
    reportedRecord,
    reporterRecord,
    decisions,
  };
};
