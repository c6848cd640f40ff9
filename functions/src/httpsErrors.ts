import { HttpsError, type FunctionsErrorCode } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";
import * as z from "zod";
import { DaylitError, type ErrorCode } from "../../domain/errors";

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  invalid_input: "invalid-argument",
  signed_out: "unauthenticated",
  forbidden: "permission-denied",
  account_suspended: "permission-denied",
  account_under_review: "permission-denied",
  account_banned: "permission-denied",
  not_found: "not-found",
  limit_reached: "resource-exhausted",
};

/** Converts `error` for the wire. `details.code` is the `ErrorCode`; unexpected errors are logged. */
export function toHttpsError(error: unknown): HttpsError {
  if (!(error instanceof DaylitError)) {
    logger.error("Unhandled error in a request handler", error);
    return new HttpsError("internal", "internal", { code: "internal" });
  }
  const status = STATUS_BY_ERROR_CODE[error.code] ?? "failed-precondition";
  const issues = error.cause instanceof z.ZodError ? z.prettifyError(error.cause) : undefined;
  return new HttpsError(status, error.code, { code: error.code, issues });
}
