import { formatDuration, formatTime, formatWeekday } from "./formatting";

/** "Resets Monday 00:00, in 3 days", in the phone's time zone. */
export function formatNudgeReset(resetsAtMs: number, nowMs: number): string {
  const time = `${formatWeekday(resetsAtMs)} ${formatTime(resetsAtMs)}`;
  return `Resets ${time}, in ${formatDuration(resetsAtMs - nowMs)}`;
}
