import { MAX_QUEUE_COUNT } from "../domain/reports";

/** Formats a count that stops at `MAX_QUEUE_COUNT`: "12", or "999+". */
export function formatQueueCount(count: number): string {
  return count < MAX_QUEUE_COUNT ? String(count) : `${MAX_QUEUE_COUNT - 1}+`;
}
