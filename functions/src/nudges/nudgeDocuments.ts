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

/** `passes/{fromProfileId}_{toProfileId}`. No client can read it. */
export interface PassDocument {
  fromProfileId: string;
  toProfileId: string;
  /** The band on the card. Nudges Received shows it, so that the list cannot track a person. */
  band: DistanceBand;
  createdAt: Timestamp;
}

/** Returns the id of a Nudge or a pass, which makes each unique for an ordered pair of profiles. */
export function getAnswerId(fromProfileId: string, toProfileId: string): string {
  return `${fromProfileId}_${toProfileId}`;
}

export function getNudges({ firestore }: Dependencies) {
  return getCollection<NudgeDocument>(firestore, "nudges");
}

export function getPasses({ firestore }: Dependencies) {
  return getCollection<PassDocument>(firestore, "passes");
}
