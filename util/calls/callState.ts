import { CALL_RING_MS } from "../../domain/documents/call";
import type { ErrorCode } from "../../domain/errors";
import { SECOND_MS } from "../../domain/time";
import type { CallPermission } from "../../types/calls";
import type { CameraFacing } from "../../types/callTransport";

/** A local fallback for the server's deadline, in case the phone is offline. */
export const RING_TIMEOUT_MS = CALL_RING_MS + 5 * SECOND_MS;
export const CONNECT_TIMEOUT_MS = 20 * SECOND_MS;

export interface SelfView {
  stream: MediaStream;
  facing: CameraFacing;
  isMuted: boolean;
}

export type CallEnding =
  | { reason: "completed"; durationMs: number | null }
  | { reason: "unanswered" | "mediaUnavailable" | "connectionFailed" | "connectionLost" }
  | { reason: "permissionDenied"; permissions: CallPermission[] }
  | { reason: "requestFailed"; errorCode: ErrorCode };

export type CallPhase =
  | { status: "incoming" }
  /** The system's permission dialogs may be open. */
  | { status: "authorizing" }
  /** Opening the camera, then waiting for `startCall` or `acceptCall`. */
  | { status: "joining" }
  | { status: "outgoing" }
  | { status: "connecting" }
  | { status: "connected" | "reconnecting"; remoteStream: MediaStream; connectedAtMs: number };

export type LiveCallState = CallPhase & { matchId: string; selfView: SelfView | null };
export type EndedCallState = { status: "ended"; matchId: string; ending: CallEnding };
export type CallState = { status: "idle" } | LiveCallState | EndedCallState;

export const IDLE_STATE: CallState = { status: "idle" };

export function isLiveCall(state: CallState): state is LiveCallState {
  return state.status !== "idle" && state.status !== "ended";
}

interface PhaseTimeout {
  durationMs: number;
  /** Null closes the call screen without a message. */
  ending: CallEnding | null;
}

export const PHASE_TIMEOUTS: Partial<Record<CallPhase["status"], PhaseTimeout>> = {
  incoming: { durationMs: RING_TIMEOUT_MS, ending: null },
  joining: { durationMs: CONNECT_TIMEOUT_MS, ending: { reason: "connectionFailed" } },
  outgoing: { durationMs: RING_TIMEOUT_MS, ending: { reason: "unanswered" } },
  connecting: { durationMs: CONNECT_TIMEOUT_MS, ending: { reason: "connectionFailed" } },
  reconnecting: { durationMs: CONNECT_TIMEOUT_MS, ending: { reason: "connectionLost" } },
};

/**
 * Returns the ending of a call that the server finished during `phase`. It depends on nothing else,
 * so a hang-up, a block, a mode switch and a sanction are indistinguishable.
 */
export function getRemoteEnding(phase: CallPhase): CallEnding | null {
  switch (phase.status) {
    case "incoming":
      return null;
    case "outgoing":
      return { reason: "unanswered" };
    case "authorizing":
    case "joining":
      return { reason: "completed", durationMs: null };
    case "connected":
      return { reason: "completed", durationMs: Date.now() - phase.connectedAtMs };
    case "connecting":
    case "reconnecting":
      return getFailureEnding(phase);
  }
}

export function getFailureEnding(phase: CallPhase): CallEnding {
  return { reason: "connectedAtMs" in phase ? "connectionLost" : "connectionFailed" };
}
