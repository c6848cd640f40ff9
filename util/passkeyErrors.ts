import { DaylitError, type ErrorCode } from "../domain/errors";

/** Browsers identify a failure by `name`. The iOS and Android modules identify it by `message`. */
const ERROR_PATTERNS: { pattern: RegExp; errorCode: ErrorCode }[] = [
  { pattern: /InvalidState/, errorCode: "passkey_exists" },
  { pattern: /NotAllowed|Abort|Cancel/i, errorCode: "passkey_cancelled" },
  { pattern: /Not ?Supported|Biometric/i, errorCode: "passkey_unsupported" },
];

/** Converts an error of react-native-passkeys. */
export function toPasskeyError(error: unknown): DaylitError {
  const match = ERROR_PATTERNS.find(({ pattern }) => pattern.test(String(error)));
  return new DaylitError(match?.errorCode ?? "passkey_refused", { cause: error });
}
