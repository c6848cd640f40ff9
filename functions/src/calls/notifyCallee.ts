import type { CallDocument } from "../../../domain/documents/call";
import type { Dependencies } from "../dependencies";
import { sendPushOnce } from "../notifications/sendPushOnce";
import { queryParticipants } from "./liveCalls";

/** Sends no push if the callee is busy, or if the call has finished by now. */
export async function notifyCallee(dependencies: Dependencies, call: CallDocument): Promise<void> {
  const participants = await queryParticipants(dependencies.collections, call).get();
  const callee = participants.docs.find(
    (snapshot) => snapshot.data().activeProfileId === call.calleeProfileId,
  );
  if (!callee) return;
  await sendPushOnce(dependencies, { userId: callee.id, kind: "calls", eventId: call.id });
}
