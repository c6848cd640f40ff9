import { getFunctions } from "firebase-admin/functions";
import { onDocumentCreated } from "firebase-functions/firestore";
import { onTaskDispatched } from "firebase-functions/tasks";
import type { CallReference, callsContract } from "../../../domain/contract/calls";
import type { CallDocument } from "../../../domain/documents/call";
import { CALL_RING_SECONDS } from "../../../domain/limits";
import type { ServerModule } from "../serverModule";
import { acceptCall } from "./acceptCall";
import { declineCall } from "./declineCall";
import { endCall } from "./endCall";
import { expireCall, sweepCalls } from "./expireCalls";
import { notifyCallee } from "./notifyCallee";
import { renewCall } from "./renewCall";
import { startCall } from "./startCall";

function enqueueCallTimeout(reference: CallReference): Promise<void> {
  const queue = getFunctions().taskQueue<CallReference>("callTimeout");
  return queue.enqueue(reference, { scheduleDelaySeconds: CALL_RING_SECONDS });
}

export const callsModule: ServerModule<typeof callsContract> = {
  handlers: { startCall, acceptCall, declineCall, renewCall, endCall },
  jobs: { sweepCalls: { options: { schedule: "every 1 minutes" }, run: sweepCalls } },
  createTriggers: (getDependencies) => ({
    onCallCreated: onDocumentCreated("matches/{matchId}/calls/{callId}", ({ params, data }) =>
      Promise.all([
        enqueueCallTimeout(params),
        data && notifyCallee(getDependencies(), data.data() as CallDocument),
      ]),
    ),
    callTimeout: onTaskDispatched<CallReference>(({ data }) => expireCall(getDependencies(), data)),
  }),
};
