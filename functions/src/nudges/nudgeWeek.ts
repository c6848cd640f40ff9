import { Timestamp } from "firebase-admin/firestore";
import { getNextWeek } from "../../../domain/calendar";
import type { NudgeAllowance } from "../../../domain/contract/nudges";
import type { NudgeWeek, UserDocument } from "../../../domain/documents/user";
import { NUDGES_PER_WEEK } from "../../../domain/limits";

/** Returns the week and zone of `user` at `nowMs`. Resets are derived on use; no job applies them. */
export function resolveNudgeWeek(
  { nudgeWeek, timeZone, nextTimeZone }: UserDocument,
  nowMs: number,
): Pick<UserDocument, "nudgeWeek" | "timeZone"> {
  if (nowMs < nudgeWeek.resetsAt.toMillis()) return { nudgeWeek, timeZone };
  const { key, endMs } = getNextWeek(nudgeWeek.weekKey, nowMs, nextTimeZone);
  return {
    nudgeWeek: { weekKey: key, spentCount: 0, resetsAt: Timestamp.fromMillis(endMs) },
    timeZone: nextTimeZone,
  };
}

export function getAllowance({ spentCount, resetsAt }: NudgeWeek): NudgeAllowance {
  return { remainingCount: NUDGES_PER_WEEK - spentCount, resetsAtMs: resetsAt.toMillis() };
}
