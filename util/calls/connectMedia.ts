import type { IceConfiguration } from "../../domain/contract/calls";
import { CALL_LEASE_MS, type CallDocument } from "../../domain/documents/call";
import type { CallServer } from "../../types/calls";
import type { CallMedia, ConnectionEvent } from "../../types/callTransport";

/** The lease outlasts a failed renewal. */
export const RENEWAL_INTERVAL_MS = CALL_LEASE_MS / 3;

interface ConnectMediaOptions {
  server: CallServer;
  media: CallMedia;
  call: CallDocument;
  profileId: string;
  iceConfiguration: IceConfiguration;
  onEvent: (event: ConnectionEvent) => void;
  onError: (error: unknown) => void;
}

/** Relays the signals of the accepted `call` and renews its lease. Returns the stop function. */
export function connectMedia(options: ConnectMediaOptions): () => void {
  const { server, media, call, profileId, iceConfiguration, onEvent, onError } = options;
  const reference = { matchId: call.matchId, callId: call.id };
  const isCaller = call.callerProfileId === profileId;
  const otherProfileId = isCaller ? call.calleeProfileId : call.callerProfileId;

  const connection = media.connectPeer({
    isCaller,
    iceConfiguration,
    onEvent,
    onSignal: (payload) => void server.sendSignal(reference, profileId, payload).catch(onError),
  });
  const subscribeToSignal = server.watchSignal(reference, otherProfileId);
  const unsubscribe = subscribeToSignal({
    onValue: (signal) => signal && connection.receiveSignal(signal.payload),
    onError,
  });
  const renewLease = () => void server.renewCall(reference).catch(onError);
  const renewalTimer = setInterval(renewLease, RENEWAL_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(renewalTimer);
  };
}
