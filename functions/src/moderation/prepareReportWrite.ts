import { isDeepStrictEqual } from "node:util";
import type { Transaction } from "firebase-admin/firestore";
import type { Dependencies } from "../dependencies";
import { prepareAvailabilityChange } from "../matches/prepareAvailabilityChange";
import { getReports, replaceReport, type ReportDocument } from "../reports/reportDocuments";
import type { ApplyWrites } from "../transactions";
import { prepareAddressHashRelease } from "./addressHashes";
import { deriveStanding, readRestrictingReports } from "./standing";

async function prepareStandingUpdate(
  dependencies: Dependencies,
  transaction: Transaction,
  report: ReportDocument,
): Promise<ApplyWrites | null> {
  const userId = report.reportedUserId;
  if (userId === null) return null;
  const user = (await transaction.get(dependencies.collections.users.doc(userId))).data();
  if (!user || user.status === "deleted") {
    return prepareAddressHashRelease(dependencies, transaction, userId, report);
  }

  const stored = await readRestrictingReports(dependencies, transaction, userId);
  const standing = deriveStanding(replaceReport(stored, report));
  if (isDeepStrictEqual(user, { ...user, ...standing })) return null;
  return prepareAvailabilityChange(dependencies, transaction, user, standing);
}

/** Writes `report` together with the standing that follows from it for the reported account. */
export async function prepareReportWrite(
  dependencies: Dependencies,
  transaction: Transaction,
  report: ReportDocument,
): Promise<ApplyWrites> {
  const updateStanding = await prepareStandingUpdate(dependencies, transaction, report);
  return () => {
    transaction.set(getReports(dependencies).doc(report.id), report);
    updateStanding?.();
  };
}
