import { lockUser } from "../authorization";
import type { Handler } from "../serverModule";
import { prepareLiveCallEnd } from "./prepareLiveCallEnd";

/** Cancels or hangs up. Does nothing unless `callId` is the member's live call. */
export const endCall: Handler<"endCall"> = (dependencies, caller, { callId }) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    const user = await lockUser(dependencies, transaction, caller.id, "account");
    if (user.liveCall?.callId !== callId) return;
    const finishCall = await prepareLiveCallEnd(dependencies, transaction, user);
    finishCall();
  });
