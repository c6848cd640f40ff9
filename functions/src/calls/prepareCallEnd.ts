import { randomUUID } from "node:crypto";
import type { Transaction } from "firebase-admin/firestore";
import { CALL_LEASE_MS, type CallDocument } from "../../../domain/documents/call";
import type { CallSummary } from "../../../domain/documents/message";
import { SECOND_MS } from "../../../domain/time";
import { getTimestamp, type Dependencies } from "../dependencies";
import type { Clock } from "../interfaces";
import type { ApplyWrites } from "../transactions";
import { isOverdue, queryParticipants } from "./liveCalls";

function getDurationSeconds(call: CallDocument, clock: Clock): number {
  if (!call.acceptedAt || !call.deadlineAt) return 0;
  // An abandoned call is counted up to its last renewal.
  const endMs = isOverdue(call, clock) ? call.deadlineAt.toMillis() - CALL_LEASE_MS : clock.now();
  return Math.round((endMs - call.acceptedAt.toMillis()) / SECOND_MS);
}

/**
 * Finishes the ringing or active `call`: frees its participants, deletes its signals and adds its
 * entry to the thread. No document records the cause.
 */
export async function prepareCallEnd(
  { collections, clock }: Dependencies,
  transaction: Transaction,
  call: CallDocument,
  unansweredOutcome: "missed" | "declined" = "missed",
): Promise<ApplyWrites> {
  const { id, matchId, callerProfileId, calleeProfileId } = call;
  const participants = await transaction.get(queryParticipants(collections, call));
  const outcome: CallSummary["outcome"] = call.state === "active" ? "ended" : unansweredOutcome;
  const endedAt = getTimestamp(clock);
  // Members choose their message ids, so a predictable id could be taken to fail this transaction.
  const clientId = randomUUID();

  return () => {
    const reference = collections.getCalls(matchId).doc(id);
    transaction.update(reference, { state: outcome, endedAt, deadlineAt: null });
    for (const participant of participants.docs) {
      transaction.update(participant.ref, { liveCall: null });
    }
    for (const profileId of [callerProfileId, calleeProfileId]) {
      transaction.delete(collections.getSignals(matchId, id).doc(profileId));
    }
    transaction.create(collections.getMessages(matchId).doc(clientId), {
      clientId,
      matchId,
      senderProfileId: callerProfileId,
      body: "",
      sentAt: endedAt,
      readAt: outcome === "missed" ? null : endedAt,
      call: { outcome, durationSeconds: getDurationSeconds(call, clock) },
    });
  };
}
