import * as z from "zod";
import type { ProfileCard } from "../cards";
import { defineCallable, noInputSchema } from "./defineCallable";
import { idSchema, timeZoneSchema } from "./fields";

export interface NudgeAllowance {
  remainingCount: number;
  resetsAtMs: number;
}

export interface NudgeResult {
  /** Set if the Nudge completed a match. */
  matchId: string | null;
  allowance: NudgeAllowance;
}

export interface AnsweredNudge {
  card: ProfileCard;
  /** The active match, or null if the member passed. */
  matchId: string | null;
}

export interface NudgesReceived {
  unansweredCount: number;
  /** True if counting stopped at its read limit. Calling again counts the rest. */
  isCounting: boolean;
  /** The most recent answered Nudges, newest first. */
  answered: AnsweredNudge[];
}

const targetSchema = z.object({ profileId: idSchema });

export const nudgesContract = {
  nudge: defineCallable("member", targetSchema).withResult<NudgeResult>(),
  pass: defineCallable("member", targetSchema).withResult<void>(),
  listNudgesReceived: defineCallable("member", noInputSchema).withResult<NudgesReceived>(),
  saveTimeZone: defineCallable("member", z.object({ timeZone: timeZoneSchema })).withResult<void>(),
};
