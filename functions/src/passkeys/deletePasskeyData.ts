import type { UserDocument } from "../../../domain/documents/user";
import { deleteQueryResults } from "../deleteQueryResults";
import type { Dependencies } from "../dependencies";
import { getChallenges } from "./challenges";
import { queryUserPasskeys } from "./passkeyDocument";

export async function deletePasskeyData(dependencies: Dependencies, user: UserDocument) {
  await deleteQueryResults(queryUserPasskeys(dependencies, user.id));
  await deleteQueryResults(getChallenges(dependencies).where("userId", "==", user.id));
}
