import type { Transaction } from "firebase-admin/firestore";
import type { ParsedInput } from "../../../domain/contract";
import type { DecisionDetails } from "../../../domain/decisions";
import { DaylitError } from "../../../domain/errors";
import { DAY_MS } from "../../../domain/time";
import { getTimestamp, type Dependencies } from "../dependencies";
import type { Clock } from "../interfaces";
import {
  getLiftableAction,
  type ReportDocument,
  type Restriction,
} from "../reports/reportDocuments";
import type { Handler } from "../serverModule";
import { lockCase } from "./caseAccess";
import { prepareReportWrite } from "./prepareReportWrite";
import { recordDecision } from "./recordDecision";

function buildRestriction(clock: Clock, input: ParsedInput<"decideReport">): Restriction | null {
  if (input.action === "dismiss") return null;
  return {
    kind: input.action,
    reason: input.reason,
    issuedAt: getTimestamp(clock),
    endsAt: input.action === "suspend" ? getTimestamp(clock, input.dayCount * DAY_MS) : null,
  };
}

async function writeDecision(
  dependencies: Dependencies,
  transaction: Transaction,
  report: ReportDocument,
  decision: { moderatorId: string; details: DecisionDetails },
): Promise<void> {
  const writeReport = await prepareReportWrite(dependencies, transaction, report);
  writeReport();
  recordDecision(dependencies, transaction, {
    ...decision,
    subjectUserId: report.reportedUserId,
    subjectProfileId: report.reportedProfileId,
  });
}

export const decideReport: Handler<"decideReport"> = (dependencies, caller, input) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    const { submissionCount, ...details } = input;
    const report = await lockCase(dependencies, transaction, caller.id, input.reportId);
    if (report.state !== "open") throw new DaylitError("already_decided");
    if (submissionCount < report.requiredSubmissionCount) {
      throw new DaylitError("case_changed");
    }

    const decided: ReportDocument = {
      ...report,
      state: input.action === "dismiss" ? "dismissed" : "actioned",
      action: input.action === "dismiss" ? "none" : input.action,
      restriction: buildRestriction(dependencies.clock, input),
      reviewerId: caller.id,
      reviewedAt: getTimestamp(dependencies.clock),
    };
    await writeDecision(dependencies, transaction, decided, { moderatorId: caller.id, details });
  });

/** Ends the suspension or ban of one case. Sanctions from other cases stay in force. */
export const liftSanction: Handler<"liftSanction"> = (dependencies, caller, input) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    const report = await lockCase(dependencies, transaction, caller.id, input.reportId);
    if (getLiftableAction(report) === null) throw new DaylitError("sanction_ended");

    const lifted = { ...report, restriction: null, isLifted: true };
    const details = { ...input, action: "lift" } as const;
    await writeDecision(dependencies, transaction, lifted, { moderatorId: caller.id, details });
  });
