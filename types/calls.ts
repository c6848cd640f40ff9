import type { CallReference, JoinedCall } from "../domain/contract/calls";
import type { CallDocument, SignalDocument } from "../domain/documents/call";
import type { CallTransport } from "./callTransport";
import type { Subscribe } from "./subscription";

export type CallPermission = "camera" | "microphone";

/** What a call needs from the server. Every failure is a `DaylitError`. */
export interface CallServer {
  startCall: (matchId: string) => Promise<JoinedCall>;
  acceptCall: (reference: CallReference) => Promise<JoinedCall>;
  declineCall: (reference: CallReference) => Promise<void>;
  renewCall: (reference: CallReference) => Promise<void>;
  endCall: (reference: CallReference) => Promise<void>;
  watchCall: (reference: CallReference) => Subscribe<CallDocument | null>;
  watchSignal: (reference: CallReference, profileId: string) => Subscribe<SignalDocument | null>;
  sendSignal: (reference: CallReference, profileId: string, payload: string) => Promise<void>;
}

export interface CallDependencies {
  server: CallServer;
  transport: CallTransport;
  /** Resolves with the permissions that were denied. */
  requestPermissions: () => Promise<CallPermission[]>;
  /** Reports a failure that does not change the state of the call. */
  onError: (error: unknown) => void;
}
