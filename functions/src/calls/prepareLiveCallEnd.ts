import type { Transaction } from "firebase-admin/firestore";
import type { UserDocument } from "../../../domain/documents/user";
import type { Dependencies } from "../dependencies";
import type { ApplyWrites } from "../transactions";
import { readLiveCall } from "./liveCalls";
import { prepareCallEnd } from "./prepareCallEnd";

/** Ends the live call of `user`, if there is one, for both participants. */
export async function prepareLiveCallEnd(
  dependencies: Dependencies,
  transaction: Transaction,
  user: UserDocument,
): Promise<ApplyWrites> {
  if (user.liveCall === null) return () => {};
  const call = await readLiveCall(dependencies, transaction, user);
  if (call) return prepareCallEnd(dependencies, transaction, call);
  return () => transaction.update(dependencies.collections.users.doc(user.id), { liveCall: null });
}
