import { lockUser } from "../authorization";
import type { Handler } from "../serverModule";
import { canAccept, readLiveCall } from "./liveCalls";
import { prepareCallEnd } from "./prepareCallEnd";

/** Affects only a ringing call, so it cannot end one that the account's other phone accepted. */
export const declineCall: Handler<"declineCall"> = (dependencies, caller, { callId }) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    const user = await lockUser(dependencies, transaction, caller.id, "account");
    const call = await readLiveCall(dependencies, transaction, user);
    if (call?.id !== callId || !canAccept(user, call, dependencies.clock)) return;
    const finishCall = await prepareCallEnd(dependencies, transaction, call, "declined");
    finishCall();
  });
