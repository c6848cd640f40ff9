import { DAY_MS, HOUR_MS, MINUTE_MS } from "../domain/time";

const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF]/;

/** Formats `count` with its noun: "1 photo", "3 photos". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString("en")} ${count === 1 ? singular : plural}`;
}

/** Formats `durationMs` in its largest whole unit, from "1 minute" to "3 days". */
export function formatDuration(durationMs: number): string {
  if (durationMs >= DAY_MS) return formatCount(Math.round(durationMs / DAY_MS), "day");
  if (durationMs >= HOUR_MS) return formatCount(Math.floor(durationMs / HOUR_MS), "hour");
  return formatCount(Math.max(1, Math.floor(durationMs / MINUTE_MS)), "minute");
}

function formatInstant(timeMs: number, options: Intl.DateTimeFormatOptions): string {
  return new Date(timeMs).toLocaleString("en-GB", options);
}

/** "18:42" */
export function formatTime(timeMs: number): string {
  return formatInstant(timeMs, { hour: "2-digit", minute: "2-digit", hourCycle: "h23" });
}

/** "Tuesday" */
export function formatWeekday(timeMs: number): string {
  return formatInstant(timeMs, { weekday: "long" });
}

/** "5 January 2027" */
export function formatDate(timeMs: number): string {
  return formatInstant(timeMs, { day: "numeric", month: "long", year: "numeric" });
}

/** "5 January 2027 at 18:42" */
export function formatDateTime(timeMs: number): string {
  return `${formatDate(timeMs)} at ${formatTime(timeMs)}`;
}

export function formatNameAndAge({ displayName, age }: { displayName: string; age: number }) {
  // Without isolation, the age is reordered into a right-to-left name.
  const name = RIGHT_TO_LEFT_CHARACTER.test(displayName)
    ? `\u2068${displayName}\u2069`
    : displayName;
  return `${name}, ${age}`;
}
