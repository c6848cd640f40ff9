import { formatDuration, formatTime, formatWeekday } from "./formatting";

/** "Resets Monday 00:00, in 3 days", in the phone's time zone. */
export function formatNudgeReset(resetsAtMs: number, nowMs: number): string {
  const time = `${formatWeekday(resetsAtMs)} ${formatTime(resetsAtMs)}`;
  // No-break spaces make a narrow screen wrap at the comma.
  const delay = `in ${formatDuration(resetsAtMs - nowMs)}`.replaceAll(" ", "\u00a0");
  return `Resets ${time}, ${delay}`;
}
