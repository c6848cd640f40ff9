import type { CallSummary } from "../../domain/documents/message";
import { DAY_MS, SECOND_MS } from "../../domain/time";
import { formatCount, formatDate, formatDuration, formatTime, formatWeekday } from "../formatting";

const DAYS_PER_WEEK = 7;
const SECONDS_PER_MINUTE = 60;

/** Counts the local midnights from `startMs` to `endMs`. Rounding absorbs daylight saving. */
export function countDaysBetween(startMs: number, endMs: number): number {
  const getMidnightMs = (timeMs: number) => new Date(timeMs).setHours(0, 0, 0, 0);
  return Math.round((getMidnightMs(endMs) - getMidnightMs(startMs)) / DAY_MS);
}

/** "Today", "Yesterday", "Tuesday" or "5 January 2027" */
export function formatDay(timeMs: number, nowMs: number): string {
  const dayCount = countDaysBetween(timeMs, nowMs);
  if (dayCount <= 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  return dayCount < DAYS_PER_WEEK ? formatWeekday(timeMs) : formatDate(timeMs);
}

/** "18:42", "Yesterday", "Tuesday" or "05/01/2027" */
export function formatActivityTime(timeMs: number, nowMs: number): string {
  const dayCount = countDaysBetween(timeMs, nowMs);
  if (dayCount <= 0) return formatTime(timeMs);
  return dayCount < DAYS_PER_WEEK
    ? formatDay(timeMs, nowMs)
    : new Date(timeMs).toLocaleDateString();
}

/** "today", "yesterday", "on Tuesday" or "on 5 January 2027" */
export function formatDayPhrase(timeMs: number, nowMs: number): string {
  const day = formatDay(timeMs, nowMs);
  return countDaysBetween(timeMs, nowMs) <= 1 ? day.toLowerCase() : `on ${day}`;
}

export function formatCallSummary({ outcome, durationSeconds }: CallSummary, isCaller: boolean) {
  if (outcome === "missed") return isCaller ? "Video call · No answer" : "Missed video call";
  if (outcome === "declined") return "Video call · Declined";
  return durationSeconds < SECONDS_PER_MINUTE
    ? `Video call · ${formatCount(durationSeconds, "second")}`
    : `Video call · ${formatDuration(durationSeconds * SECOND_MS)}`;
}
