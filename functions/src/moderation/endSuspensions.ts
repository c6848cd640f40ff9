import { getTimestamp, type Dependencies } from "../dependencies";
import { getReports } from "../reports/reportDocuments";
import { requireData } from "../transactions";
import { prepareReportWrite } from "./prepareReportWrite";

const PAGE_SIZE = 100;

/** Ends expired suspensions, including those of deleted accounts. */
export async function endSuspensions(dependencies: Dependencies): Promise<void> {
  const expired = await getReports(dependencies)
    .where("restriction.endsAt", "<=", getTimestamp(dependencies.clock))
    .limit(PAGE_SIZE)
    .get();
  for (const { ref } of expired.docs) {
    await dependencies.firestore.runTransaction(async (transaction) => {
      const ended = { ...requireData(await transaction.get(ref), "not_found"), restriction: null };
      const writeReport = await prepareReportWrite(dependencies, transaction, ended);
      writeReport();
    });
  }
}
