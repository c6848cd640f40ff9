import { CALL_RING_SECONDS } from "../limits";
import { SECOND_MS, type StoredTimestamp } from "../time";

export const CALL_RING_MS = CALL_RING_SECONDS * SECOND_MS;
/** An active call that neither side renews for this long is closed as abandoned. */
export const CALL_LEASE_MS = 90 * SECOND_MS;

/** `matches/{matchId}/calls/{id}`. */
export interface CallDocument {
  id: string;
  matchId: string;
  callerProfileId: string;
  calleeProfileId: string;
  state: "ringing" | "active" | "declined" | "missed" | "ended";
  startedAt: StoredTimestamp;
  acceptedAt: StoredTimestamp | null;
  endedAt: StoredTimestamp | null;
  /** When a ringing call is missed or an active call's lease expires. Null once it has finished. */
  deadlineAt: StoredTimestamp | null;
}

/** `matches/{matchId}/calls/{callId}/signals/{profileId}`: all that one side has signalled. */
export interface SignalDocument {
  payload: string;
}
