import type { Transaction } from "firebase-admin/firestore";
import type { UserDocument } from "../../../domain/documents/user";
import type { SanctionAction } from "../../../domain/reports";
import type { Dependencies } from "../dependencies";
import { getReports, type ReportDocument, type Restriction } from "../reports/reportDocuments";

export type Standing = Pick<UserDocument, "status" | "suspendedUntil" | "isUnderReview" | "notice">;

interface Sanction extends Restriction {
  kind: SanctionAction;
  report: ReportDocument;
}

const SEVERITIES = { warn: 1, suspend: 2, ban: 3 } as const;
const STATUSES = { warn: "active", suspend: "suspended", ban: "banned" } as const;

export function queryRestrictingReports(dependencies: Dependencies, userId: string) {
  return getReports(dependencies)
    .where("reportedUserId", "==", userId)
    .where("restriction.kind", "in", ["hold", "warn", "suspend", "ban"]);
}

export async function readRestrictingReports(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string,
): Promise<ReportDocument[]> {
  const result = await transaction.get(queryRestrictingReports(dependencies, userId));
  return result.docs.map((snapshot) => snapshot.data());
}

function compareSanctions(first: Sanction, second: Sanction): number {
  return (
    SEVERITIES[second.kind] - SEVERITIES[first.kind] ||
    (second.endsAt?.toMillis() ?? 0) - (first.endsAt?.toMillis() ?? 0) ||
    first.issuedAt.toMillis() - second.issuedAt.toMillis()
  );
}

/** Returns the most severe sanction in `reports`: of equals, the last to end, then the oldest. */
export function findLeadingSanction(reports: ReportDocument[]): Sanction | undefined {
  const sanctions = reports.flatMap((report) => {
    const { restriction } = report;
    if (restriction === null || restriction.kind === "hold") return [];
    return [{ ...restriction, kind: restriction.kind, report }];
  });
  return sanctions.sort(compareSanctions)[0];
}

/**
 * Derives an account's standing from all `reports` that restrict it, so that adding or ending one
 * restriction never undoes another.
 */
export function deriveStanding(reports: ReportDocument[]): Standing {
  const isUnderReview = reports.some(({ restriction }) => restriction?.kind === "hold");
  const sanction = findLeadingSanction(reports);
  if (!sanction) return { status: "active", suspendedUntil: null, isUnderReview, notice: null };
  return {
    status: STATUSES[sanction.kind],
    suspendedUntil: sanction.endsAt,
    isUnderReview,
    notice: { action: sanction.kind, reason: sanction.reason, issuedAt: sanction.issuedAt },
  };
}
