import type { StoredTimestamp } from "../time";

export interface CallSummary {
  outcome: "missed" | "declined" | "ended";
  durationSeconds: number;
}

/** `matches/{matchId}/messages/{clientId}`. */
export interface MessageDocument {
  clientId: string;
  matchId: string;
  senderProfileId: string;
  body: string;
  sentAt: StoredTimestamp;
  readAt: StoredTimestamp | null;
  /** Set by the server on the thread entry of a call. Its sender is the caller and `body` is "". */
  call?: CallSummary;
}

export type MessagePreview = Pick<MessageDocument, "senderProfileId" | "body" | "sentAt" | "call">;

/** The fields of a message that its sender chooses. */
export type OutgoingMessage = Pick<
  MessageDocument,
  "clientId" | "matchId" | "senderProfileId" | "body"
>;
