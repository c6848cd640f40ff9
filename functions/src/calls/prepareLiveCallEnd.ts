import type { Transaction } from "firebase-admin/firestore";
import type { UserDocument } from "../../../domain/documents/user";
import { getTimestamp, type Dependencies } from "../dependencies";
import type { ApplyWrites } from "../transactions";

/** Ends the live call of `user`, if there is one, for both participants. */
export async function prepareLiveCallEnd(
  { collections, clock }: Dependencies,
  transaction: Transaction,
  user: UserDocument,
): Promise<ApplyWrites> {
  if (user.liveCall === null) return () => {};
  const { matchId, callId } = user.liveCall;
  const participants = await transaction.get(
    collections.users.where("liveCall.callId", "==", callId),
  );
  return () => {
    const reference = collections.getCalls(matchId).doc(callId);
    transaction.update(reference, { state: "ended", endedAt: getTimestamp(clock) });
    for (const participant of participants.docs) {
      transaction.update(participant.ref, { liveCall: null });
    }
  };
}
