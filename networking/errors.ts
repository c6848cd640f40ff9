import { FirebaseError } from "firebase/app";
import { DaylitError, isErrorCode, type ErrorCode } from "../domain/errors";

const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  "auth/network-request-failed": "unreachable",
  "auth/too-many-requests": "too_many_requests",
  "functions/deadline-exceeded": "unreachable",
  // The SDK reports a failed request as `internal`. The server's own faults carry `details`.
  "functions/internal": "unreachable",
  "functions/unauthenticated": "signed_out",
  "functions/unavailable": "unreachable",
  "permission-denied": "forbidden",
  unavailable: "unreachable",
};

function findErrorCode(error: unknown): ErrorCode {
  if (!(error instanceof FirebaseError)) return "internal";
  const { details } = error as { details?: { code?: unknown } };
  if (isErrorCode(details?.code)) return details.code;
  return ERROR_CODE_BY_FIREBASE_CODE[error.code] ?? "internal";
}

/** Converts an error of the Firebase SDK, so that no other layer needs to know its codes. */
export function toDaylitError(error: unknown): DaylitError {
  if (error instanceof DaylitError) return error;
  return new DaylitError(findErrorCode(error), { cause: error });
}
