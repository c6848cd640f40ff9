import type { Timestamp } from "firebase-admin/firestore";
import type { DistanceBand } from "../../../domain/bands";
import type { Mode } from "../../../domain/modes";
import { getCollection } from "../collections";
import type { Dependencies } from "../dependencies";

/** `nudges/{fromProfileId}_{toProfileId}`. No client can read it. */
export interface NudgeDocument {
  fromProfileId: string;
  toProfileId: string;
  mode: Mode;
  weekKey: string;
  /** The recipient's answer. A block makes it `cancelled` permanently. */
  state: "unanswered" | "matched" | "passed" | "cancelled";
  /** The match that this Nudge completed, which a repeated call returns again. */
  completedMatchId: string | null;
  /** The end of the last day on which the Nudge was evaluated, or the epoch if it is new. */
  evaluatedUntil: Timestamp;
  createdAt: Timestamp;
}

/**
 * `answers/{fromProfileId}_{toProfileId}`: a pass, or the sender's record of a Nudge. They share a
 * collection, so that the draw needs one lookup for each candidate. No client can read it.
 */
export interface AnswerDocument {
  kind: "pass" | "nudge";
  fromProfileId: string;
  toProfileId: string;
  /** Nudges Received shows this fixed band, so that the list cannot track a person. */
  band: DistanceBand;
  createdAt: Timestamp;
}

/** Returns the id of a Nudge or an answer, which makes each unique for an ordered pair. */
export function getAnswerId(fromProfileId: string, toProfileId: string): string {
  return `${fromProfileId}_${toProfileId}`;
}

export function getNudges({ firestore }: Dependencies) {
  return getCollection<NudgeDocument>(firestore, "nudges");
}

export function getAnswers({ firestore }: Dependencies) {
  return getCollection<AnswerDocument>(firestore, "answers");
}
