import { lockUser } from "../authorization";
import type { Handler } from "../serverModule";
import { prepareReportWrite } from "./prepareReportWrite";
import { findLeadingSanction, readRestrictingReports } from "./standing";

/** Clears the warning that the caller is being shown. A further warning then replaces it. */
export const acknowledgeWarning: Handler<"acknowledgeWarning"> = (dependencies, caller) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    await lockUser(dependencies, transaction, caller.id);
    const reports = await readRestrictingReports(dependencies, transaction, caller.id);
    const sanction = findLeadingSanction(reports);
    if (sanction?.kind !== "warn") return;

    const acknowledged = { ...sanction.report, restriction: null };
    const writeReport = await prepareReportWrite(dependencies, transaction, acknowledged);
    writeReport();
  });
