import { DaylitError } from "../../../domain/errors";
import { lockUser } from "../authorization";
import type { Handler } from "../serverModule";
import { buildJoinedCall } from "./buildJoinedCall";
import { activateCall, canAccept, readLiveCall } from "./liveCalls";

/** Succeeds once per call, so that only one of an account's phones joins. */
export const acceptCall: Handler<"acceptCall"> = (dependencies, caller, { callId }) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    const user = await lockUser(dependencies, transaction, caller.id);
    const call = await readLiveCall(dependencies, transaction, user);
    if (call?.id !== callId || !canAccept(user, call, dependencies.clock)) {
      throw new DaylitError("call_ended");
    }
    activateCall(dependencies, transaction, call);
    return buildJoinedCall(dependencies, callId);
  });
