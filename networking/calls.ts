import { doc, setDoc } from "firebase/firestore";
import type { CallReference } from "../domain/contract/calls";
import type { SignalDocument } from "../domain/documents/call";
import type { CallServer } from "../types/calls";
import type { Backend } from "./backend";
import { callFunction } from "./callFunction";
import { toDaylitError } from "./errors";
import { watchDocument } from "./listeners";

function getCallPath({ matchId, callId }: CallReference): string {
  return `matches/${matchId}/calls/${callId}`;
}

function getSignalPath(reference: CallReference, profileId: string): string {
  return `${getCallPath(reference)}/signals/${profileId}`;
}

export function createCallServer(backend: Backend): CallServer {
  return {
    startCall: (matchId) => callFunction(backend, "startCall", { matchId }),
    acceptCall: (reference) => callFunction(backend, "acceptCall", reference),
    declineCall: (reference) => callFunction(backend, "declineCall", reference),
    renewCall: (reference) => callFunction(backend, "renewCall", reference),
    endCall: (reference) => callFunction(backend, "endCall", reference),
    watchCall: (reference) => watchDocument(backend, getCallPath(reference)),
    watchSignal: (reference, profileId) =>
      watchDocument(backend, getSignalPath(reference, profileId)),
    async sendSignal(reference, profileId, payload) {
      const signal: SignalDocument = { payload };
      try {
        await setDoc(doc(backend.firestore, getSignalPath(reference, profileId)), signal);
      } catch (error) {
        throw toDaylitError(error);
      }
    },
  };
}
