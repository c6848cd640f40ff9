import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../../domain/time";

function padNumber(value: number): string {
  return String(Math.floor(value)).padStart(2, "0");
}

/** "02:14", or "1:02:14" from one hour. */
export function formatCallDuration(durationMs: number): string {
  const totalMs = Math.max(0, durationMs);
  const hours = Math.floor(totalMs / HOUR_MS);
  const minutes = padNumber((totalMs % HOUR_MS) / MINUTE_MS);
  const seconds = padNumber((totalMs % MINUTE_MS) / SECOND_MS);
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}
