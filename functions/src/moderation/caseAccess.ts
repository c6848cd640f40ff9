import type { DocumentSnapshot, Transaction } from "firebase-admin/firestore";
import { DaylitError } from "../../../domain/errors";
import { lockUser } from "../authorization";
import type { Dependencies } from "../dependencies";
import { getReports, type ReportDocument } from "../reports/reportDocuments";
import { requireData } from "../transactions";

/** A party neither decides nor sees a case: the reported person must not learn who reported. */
export function isCaseParty(report: ReportDocument, userId: string): boolean {
  return report.reporterUserId === userId || report.reportedUserId === userId;
}

export function requireCase(snapshot: DocumentSnapshot<ReportDocument>, moderatorId: string) {
  const report = requireData(snapshot, "not_found");
  if (isCaseParty(report, moderatorId)) throw new DaylitError("own_case");
  return report;
}

/** Reads the moderator's live role and the case `reportId` inside `transaction`. */
export async function lockCase(
  dependencies: Dependencies,
  transaction: Transaction,
  moderatorId: string,
  reportId: string,
): Promise<ReportDocument> {
  await lockUser(dependencies, transaction, moderatorId, "moderator");
  return requireCase(await transaction.get(getReports(dependencies).doc(reportId)), moderatorId);
}
