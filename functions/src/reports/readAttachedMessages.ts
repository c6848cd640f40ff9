import { REPORT_MESSAGE_COUNT } from "../../../domain/limits";
import type { AttachedMessage } from "../../../domain/reports";
import type { Dependencies } from "../dependencies";

/** Reads the last `REPORT_MESSAGE_COUNT` messages of `matchId`, oldest first, in any match state. */
export async function readAttachedMessages(
  { collections }: Dependencies,
  matchId: string,
  reporterProfileId: string,
): Promise<AttachedMessage[]> {
  const result = await collections
    .getMessages(matchId)
    .orderBy("sentAt", "desc")
    .limit(REPORT_MESSAGE_COUNT)
    .get();
  return result.docs.toReversed().map((snapshot) => {
    const { senderProfileId, body, call, sentAt } = snapshot.data();
    return {
      id: snapshot.id,
      isFromReporter: senderProfileId === reporterProfileId,
      body,
      call: call ?? null,
      sentAtMs: sentAt.toMillis(),
    };
  });
}
