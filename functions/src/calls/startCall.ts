import { randomUUID } from "node:crypto";
import type { Transaction } from "firebase-admin/firestore";
import { CALL_RING_MS, type CallDocument } from "../../../domain/documents/call";
import { getOtherProfileId } from "../../../domain/documents/match";
import type { UserDocument } from "../../../domain/documents/user";
import { DaylitError } from "../../../domain/errors";
import { HOUR_MS } from "../../../domain/time";
import { lockUser, requireActiveProfileId } from "../authorization";
import { getTimestamp, type Dependencies } from "../dependencies";
import { prepareRateLimit, type RateLimit } from "../rateLimits";
import type { Handler } from "../serverModule";
import { requireData } from "../transactions";
import { buildJoinedCall } from "./buildJoinedCall";
import { expireCall } from "./expireCalls";
import { activateCall, assignLiveCall, canAccept, readLiveCall } from "./liveCalls";

export const MAX_CALLS_PER_MATCH_PER_HOUR = 10;

function getCallLimit(matchId: string): RateLimit {
  return {
    name: `calls_${matchId}`,
    maxCount: MAX_CALLS_PER_MATCH_PER_HOUR,
    windowMs: HOUR_MS,
    errorCode: "too_many_calls",
  };
}

/** Reads the other member of an active match. Every other case is `match_unavailable`. */
async function readCallee(
  { collections }: Dependencies,
  transaction: Transaction,
  matchId: string,
  callerProfileId: string,
): Promise<UserDocument> {
  const match = (await transaction.get(collections.matches.doc(matchId))).data();
  if (match?.state !== "active" || !match.profileIds.includes(callerProfileId)) {
    throw new DaylitError("match_unavailable");
  }
  const profileReference = collections.profiles.doc(getOtherProfileId(match, callerProfileId));
  const { userId } = requireData(await transaction.get(profileReference), "match_unavailable");
  return requireData(await transaction.get(collections.users.doc(userId)), "match_unavailable");
}

export const startCall: Handler<"startCall"> = async (dependencies, caller, { matchId }) => {
  const { firestore, collections, clock } = dependencies;
  if (caller.liveCall) await expireCall(dependencies, caller.liveCall);

  return firestore.runTransaction(async (transaction) => {
    const user = await lockUser(dependencies, transaction, caller.id);
    const callerProfileId = requireActiveProfileId(user);
    const callee = await readCallee(dependencies, transaction, matchId, callerProfileId);
    const ownCall = await readLiveCall(dependencies, transaction, user);
    const calleeCall = await readLiveCall(dependencies, transaction, callee);

    // Two members who call each other get one call: the second request accepts the first.
    const isFreeToAccept = !ownCall || ownCall.id === calleeCall?.id;
    if (calleeCall && isFreeToAccept && canAccept(user, calleeCall, clock)) {
      activateCall(dependencies, transaction, calleeCall);
      assignLiveCall(dependencies, transaction, user, calleeCall);
      return buildJoinedCall(dependencies, calleeCall.id);
    }
    if (ownCall) throw new DaylitError("call_in_progress");

    const limit = getCallLimit(matchId);
    const countCall = await prepareRateLimit(dependencies, transaction, limit, user.id);
    const call: CallDocument = {
      id: randomUUID(),
      matchId,
      callerProfileId,
      calleeProfileId: requireActiveProfileId(callee),
      state: "ringing",
      startedAt: getTimestamp(clock),
      acceptedAt: null,
      endedAt: null,
      deadlineAt: getTimestamp(clock, CALL_RING_MS),
    };
    countCall();
    transaction.create(collections.getCalls(matchId).doc(call.id), call);
    assignLiveCall(dependencies, transaction, user, call);
    // A call to a busy member times out unanswered. A refusal would reveal their other call.
    if (!calleeCall) assignLiveCall(dependencies, transaction, callee, call);
    return buildJoinedCall(dependencies, call.id);
  });
};
