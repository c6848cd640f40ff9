import type { CallReference } from "../../../domain/contract/calls";
import type { CallDocument } from "../../../domain/documents/call";
import { getTimestamp, type Dependencies } from "../dependencies";
import { isOverdue } from "./liveCalls";
import { prepareCallEnd } from "./prepareCallEnd";

const SWEEP_BATCH_SIZE = 200;

/** Finishes the call if its deadline has passed, and otherwise does nothing. */
export function expireCall(
  dependencies: Dependencies,
  { matchId, callId }: CallReference,
): Promise<void> {
  const { firestore, collections, clock } = dependencies;
  return firestore.runTransaction(async (transaction) => {
    const call = (await transaction.get(collections.getCalls(matchId).doc(callId))).data();
    if (!call || !isOverdue(call, clock)) return;
    const finishCall = await prepareCallEnd(dependencies, transaction, call);
    finishCall();
  });
}

/** Finishes abandoned calls, and ringing calls whose `callTimeout` task did not run. */
export async function sweepCalls(dependencies: Dependencies): Promise<void> {
  const overdueCalls = await dependencies.firestore
    .collectionGroup("calls")
    .where("deadlineAt", "<=", getTimestamp(dependencies.clock))
    .limit(SWEEP_BATCH_SIZE)
    .get();
  await Promise.all(
    overdueCalls.docs.map((snapshot) => {
      const { matchId, id } = snapshot.data() as CallDocument;
      return expireCall(dependencies, { matchId, callId: id });
    }),
  );
}
