import * as z from "zod";
import type { Connection, ConnectOptions } from "../../../types/callTransport";

const signalSchema = z.object({
  sdp: z.string(),
  candidates: z.array(z.object({ candidate: z.string(), sdpMid: z.string().nullable() })),
});

type Signal = z.output<typeof signalSchema>;

/** Runs one offer/answer exchange with trickle ICE on `peer`. The caller makes the offer. */
export function startNegotiation(
  peer: RTCPeerConnection,
  { isCaller, onSignal }: Pick<ConnectOptions, "isCaller" | "onSignal">,
  onError: () => void,
): Connection {
  const localCandidates: Signal["candidates"] = [];
  let localSdp: string | undefined;
  let remoteCandidateCount = 0;
  let queue = Promise.resolve();

  function enqueueStep(step: () => Promise<void>) {
    queue = queue.then(step).catch(onError);
  }

  function sendSignal() {
    if (localSdp === undefined) return;
    onSignal(JSON.stringify({ sdp: localSdp, candidates: localCandidates } satisfies Signal));
  }

  async function sendDescription() {
    const description = await (isCaller ? peer.createOffer() : peer.createAnswer());
    await peer.setLocalDescription(description);
    localSdp = description.sdp;
    sendSignal();
  }

  async function applySignal(payload: string) {
    const { sdp, candidates } = signalSchema.parse(JSON.parse(payload));
    if (!peer.remoteDescription) {
      await peer.setRemoteDescription({ type: isCaller ? "answer" : "offer", sdp });
      if (!isCaller) await sendDescription();
    }
    for (const candidate of candidates.slice(remoteCandidateCount)) {
      remoteCandidateCount += 1;
      await peer.addIceCandidate(candidate);
    }
  }

  peer.addEventListener("icecandidate", ({ candidate }) => {
    if (!candidate) return;
    localCandidates.push({ candidate: candidate.candidate, sdpMid: candidate.sdpMid });
    sendSignal();
  });
  if (isCaller) enqueueStep(sendDescription);

  return { receiveSignal: (payload) => enqueueStep(() => applySignal(payload)) };
}
