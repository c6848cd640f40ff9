import type { Transaction } from "firebase-admin/firestore";
import { CALL_LEASE_MS, type CallDocument } from "../../../domain/documents/call";
import type { UserDocument } from "../../../domain/documents/user";
import type { Collections } from "../collections";
import { getTimestamp, type Dependencies } from "../dependencies";
import type { Clock } from "../interfaces";

export function isOverdue(call: CallDocument, clock: Clock): boolean {
  return call.deadlineAt !== null && call.deadlineAt.toMillis() <= clock.now();
}

/** A call holds no user ids, so its participants are found through their `liveCall`. */
export function queryParticipants({ users }: Collections, call: CallDocument) {
  return users.where("liveCall.callId", "==", call.id);
}

/** Also returns undefined if the call was deleted with the account of a busy callee. */
export async function readLiveCall(
  { collections }: Dependencies,
  transaction: Transaction,
  { liveCall }: UserDocument,
): Promise<CallDocument | undefined> {
  if (liveCall === null) return undefined;
  const reference = collections.getCalls(liveCall.matchId).doc(liveCall.callId);
  return (await transaction.get(reference)).data();
}

/** Makes `call` the live call of `user`. On the callee's side, this rings their phones. */
export function assignLiveCall(
  { collections }: Dependencies,
  transaction: Transaction,
  user: UserDocument,
  call: CallDocument,
): void {
  const liveCall = { matchId: call.matchId, callId: call.id };
  transaction.update(collections.users.doc(user.id), { liveCall });
}

export function canAccept(user: UserDocument, call: CallDocument, clock: Clock): boolean {
  const isCallee = call.calleeProfileId === user.activeProfileId;
  return isCallee && call.state === "ringing" && !isOverdue(call, clock);
}

export function activateCall(
  { collections, clock }: Dependencies,
  transaction: Transaction,
  call: CallDocument,
): void {
  transaction.update(collections.getCalls(call.matchId).doc(call.id), {
    state: "active",
    acceptedAt: getTimestamp(clock),
    deadlineAt: getTimestamp(clock, CALL_LEASE_MS),
  });
}
