import type { StoredTimestamp } from "../time";

/** `matches/{matchId}/calls/{id}`. */
export interface CallDocument {
  id: string;
  matchId: string;
  callerProfileId: string;
  calleeProfileId: string;
  state: "ringing" | "active" | "declined" | "missed" | "ended";
  startedAt: StoredTimestamp;
  endedAt: StoredTimestamp | null;
}

/** `matches/{matchId}/calls/{callId}/signals/{profileId}`: all that one side has signalled. */
export interface SignalDocument {
  payload: string;
}
