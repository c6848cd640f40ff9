import { CALL_LEASE_MS } from "../../../domain/documents/call";
import { DaylitError } from "../../../domain/errors";
import { getTimestamp } from "../dependencies";
import type { Handler } from "../serverModule";
import { readLiveCall } from "./liveCalls";

/** Extends an active call's lease. It needs no `lockUser`, because a sanction writes the call. */
export const renewCall: Handler<"renewCall"> = (dependencies, user, { callId }) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    const { collections, clock } = dependencies;
    const call = await readLiveCall(dependencies, transaction, user);
    if (call?.id !== callId || call.state !== "active") throw new DaylitError("call_ended");
    const deadlineAt = getTimestamp(clock, CALL_LEASE_MS);
    transaction.update(collections.getCalls(call.matchId).doc(callId), { deadlineAt });
  });
