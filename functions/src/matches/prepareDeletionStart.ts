import type { Transaction } from "firebase-admin/firestore";
import type { UserDocument } from "../../../domain/documents/user";
import type { Dependencies } from "../dependencies";
import type { ApplyWrites } from "../transactions";
import { prepareAvailabilityChange } from "./prepareAvailabilityChange";

/** Sets the status of `user` to "deleted", hides their profiles and ends their call and matches. */
export function prepareDeletionStart(
  dependencies: Dependencies,
  transaction: Transaction,
  user: UserDocument,
): Promise<ApplyWrites> {
  return prepareAvailabilityChange(dependencies, transaction, user, { status: "deleted" });
}
