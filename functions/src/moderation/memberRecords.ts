import type { Query } from "firebase-admin/firestore";
import type { MemberRecord, ReportHistory, ReportOutcome } from "../../../domain/moderation";
import type { Dependencies } from "../dependencies";
import { getReports, type ReportDocument } from "../reports/reportDocuments";
import { isCaseParty } from "./caseAccess";
import { countDocuments } from "./countDocuments";

const HISTORY_LENGTH = 10;

/** The case being viewed and its viewer, whose own cases are left out of every history. */
interface CaseView {
  reportId: string;
  moderatorId: string;
}

export function buildReportOutcome(report: ReportDocument): ReportOutcome {
  const { id, reason, action, isLifted, createdAt } = report;
  return { id, reason, action, isLifted, createdAtMs: createdAt.toMillis() };
}

async function readHistory(query: Query<ReportDocument>, view: CaseView): Promise<ReportHistory> {
  const [result, totalCount] = await Promise.all([
    query.limit(HISTORY_LENGTH).get(),
    countDocuments(query),
  ]);
  const latest = result.docs
    .map((snapshot) => snapshot.data())
    .filter((report) => report.id !== view.reportId && !isCaseParty(report, view.moderatorId));
  const omittedCount = result.size - latest.length;
  return { totalCount: totalCount - omittedCount, latest: latest.map(buildReportOutcome) };
}

export async function readMemberRecord(
  dependencies: Dependencies,
  userId: string,
  view: CaseView,
): Promise<MemberRecord> {
  const reports = getReports(dependencies);
  const [snapshot, received, filed] = await Promise.all([
    dependencies.collections.users.doc(userId).get(),
    readHistory(reports.where("reportedUserId", "==", userId).orderBy("createdAt", "desc"), view),
    readHistory(reports.where("reporterUserId", "==", userId).orderBy("createdAt", "desc"), view),
  ]);
  const user = snapshot.data();
  return {
    status: user?.status ?? "deleted",
    isUnderReview: user?.isUnderReview ?? false,
    received,
    filed,
  };
}
