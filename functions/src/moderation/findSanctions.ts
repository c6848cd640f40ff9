import { getAddressReference } from "../auth/addresses";
import type { Dependencies } from "../dependencies";
import type { Handler } from "../serverModule";
import { getAddressHashes } from "./addressHashes";
import { isCaseParty } from "./caseAccess";
import { buildReportOutcome } from "./memberRecords";
import { queryRestrictingReports } from "./standing";

async function findUserId(dependencies: Dependencies, email: string): Promise<string | undefined> {
  const reference = getAddressReference(dependencies, email);
  const [current, retained] = await Promise.all([
    reference.get(),
    getAddressHashes(dependencies).doc(reference.id).get(),
  ]);
  return (current.data() ?? retained.data())?.userId;
}

/**
 * Lists the cases that restrict the account with the address `email`. An unknown address and an
 * unrestricted member give the same result, so the search does not reveal who is a member.
 */
export const findSanctions: Handler<"findSanctions"> = async (dependencies, caller, { email }) => {
  const userId = await findUserId(dependencies, email);
  if (userId === undefined) return [];
  return (await queryRestrictingReports(dependencies, userId).get()).docs
    .map((snapshot) => snapshot.data())
    .filter((report) => !isCaseParty(report, caller.id))
    .map(buildReportOutcome);
};
