import { MINUTE_MS, SECOND_MS } from "../../../domain/time";

export const CHECKER_TIMEOUT_MS = MINUTE_MS;
export const MEDIA_TIMEOUT_MS = 30 * SECOND_MS;

/** Bounds one check attempt: the checker, a download, rendering, an upload and a transaction. */
export const ATTEMPT_TIMEOUT_MS = 3 * MINUTE_MS;
export const RETRY_JOB_TIMEOUT_MS = 9 * MINUTE_MS;
