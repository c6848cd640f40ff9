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

/** A week or a day. Keys of one unit sort in time order. */
export interface Period {
  key: string;
  endMs: number;
}

/**
 * Returns the week at `timeMs`, or the week after `previousKey` if that is later, which happens
 * after a change to a more western `timeZone`.
 */
export function getNextWeek(previousKey: string, timeMs: number, timeZone: string): Period {
  const earliest = DateTime.fromISO(previousKey, { zone: timeZone }).plus({ weeks: 1 });
  const startMs = Math.max(timeMs, earliest.toMillis());
  return { key: getWeekKey(startMs, timeZone), endMs: getWeekEndMs(startMs, timeZone) };
}

/** As `getNextWeek`, for days. `previousDate` is null for the first day. */
export function getNextDay(previousDate: string | null, timeMs: number, timeZone: string): Period {
  const now = DateTime.fromMillis(timeMs, { zone: timeZone });
  const earliest =
    previousDate === null
      ? now
      : DateTime.fromISO(previousDate, { zone: timeZone }).plus({ days: 1 });
  const start = now > earliest ? now : earliest;
  return {
    key: getLocalDate(start.toMillis(), timeZone),
    endMs: start.endOf("day").toMillis() + 1,
  };
}
