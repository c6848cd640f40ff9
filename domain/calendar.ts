import { DateTime } from "luxon";

/** Returns the `YYYY-MM-DD` date at `timeMs` in the IANA zone `timeZone`. */
export function getLocalDate(timeMs: number, timeZone: string): string {
  return DateTime.fromMillis(timeMs, { zone: timeZone }).toFormat("yyyy-MM-dd");
}

/** Returns the ISO week at `timeMs` in `timeZone`, such as `2026-W53`. */
export function getWeekKey(timeMs: number, timeZone: string): string {
  return DateTime.fromMillis(timeMs, { zone: timeZone }).toFormat("kkkk-'W'WW");
}

/** Returns the first Monday 00:00 in `timeZone` after `timeMs`, in epoch milliseconds. */
export function getWeekEndMs(timeMs: number, timeZone: string): number {
  return DateTime.fromMillis(timeMs, { zone: timeZone }).endOf("week").toMillis() + 1;
}
