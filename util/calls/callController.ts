import type { CallReference } from "../../domain/contract/calls";
import type { CallDocument } from "../../domain/documents/call";
import { getErrorCode } from "../../domain/errors";
import type { CallDependencies } from "../../types/calls";
import { CallSession } from "./CallSession";
import { IDLE_STATE, isLiveCall, type CallState } from "./callState";

export type CallController = ReturnType<typeof createCallController>;

/** Runs at most one `CallSession` at a time and publishes its state as an external store. */
export function createCallController(dependencies: CallDependencies) {
  const listeners = new Set<() => void>();
  let state = IDLE_STATE;
  let session: CallSession | null = null;
  let ringingCall: CallDocument | null = null;
  /** Keeps a call from ringing again while the server has yet to end it. */
  let previousCallId: string | null = null;

  function setState(nextState: CallState) {
    state = nextState;
    if (!isLiveCall(state)) {
      previousCallId = session?.callId ?? previousCallId;
      session = null;
      receiveRingingCall();
    }
    for (const listener of listeners) listener();
  }

  function openSession(matchId: string, profileId: string): CallSession {
    session = new CallSession({ ...dependencies, matchId, profileId, onState: setState });
    return session;
  }

  function receiveRingingCall() {
    if (session || !ringingCall || ringingCall.id === previousCallId) return;
    openSession(ringingCall.matchId, ringingCall.calleeProfileId).receiveCall(ringingCall.id);
  }

  function setRingingCall(call: CallDocument | null) {
    ringingCall = call;
    // This also stops the ringing when another phone of the same account accepts.
    if (call === null && state.status === "incoming") session?.handleRemoteEnd();
    receiveRingingCall();
  }

  /** Follows the account's `liveCall`. Call the returned function once it is no longer live. */
  function watchLiveCall(reference: CallReference, profileId: string): () => void {
    const { server, onError } = dependencies;
    const unsubscribe = server.watchCall(reference)({
      onValue(call) {
        const isRinging = call?.state === "ringing" && call.calleeProfileId === profileId;
        setRingingCall(isRinging ? call : null);
      },
      onError(error) {
        setRingingCall(null);
        // A call to a busy member can outlive its match, and would stay the account's `liveCall`.
        if (getErrorCode(error) === "forbidden") server.endCall(reference).catch(onError);
      },
    });
    return () => {
      unsubscribe();
      ringingCall = null;
      if (session?.callId === reference.callId) session.handleRemoteEnd();
    };
  }

  return {
    getState: () => state,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    watchLiveCall,
    startCall: (matchId: string, profileId: string) => {
      if (!session) openSession(matchId, profileId).startCall();
    },
    acceptCall: () => session?.acceptCall(),
    /** Cancels, declines or hangs up a live call, or dismisses an ended one. */
    closeCall: () => (session ? session.leaveCall() : setState(IDLE_STATE)),
    toggleMute: () => session?.controls?.toggleMute(),
    flipCamera: () => void session?.controls?.flipCamera().catch(dependencies.onError),
  };
}
