export const ERROR_CODES = [
  // Any request
  "unreachable",
  "internal",
  "invalid_input",
  "signed_out",
  "forbidden",
  "not_found",
  "too_many_requests",
  "account_suspended",
  "account_under_review",
  "account_banned",
  // Sign-in
  "too_many_codes",
  "mail_undeliverable",
  "code_incorrect",
  "code_expired",
  "code_attempts_exceeded",
  "ticket_expired",
  "underage",
  "passkey_cancelled",
  "passkey_refused",
  "passkey_unsupported",
  "passkey_exists",
  "too_many_passkeys",
  // Profiles
  "mode_already_chosen",
  "profile_missing",
  "profile_hidden",
  "too_many_moves",
  // Photos
  "photo_empty",
  "photo_unsupported",
  "photo_damaged",
  "photo_animated",
  "photo_too_large",
  "photo_too_many_pixels",
  "photo_too_small",
  "too_many_photos",
  "too_many_uploads",
  // Nudges, modes and matches
  "limit_reached",
  "profile_unavailable",
  "switch_cooldown",
  "match_unavailable",
  // Calls
  "call_in_progress",
  "call_ended",
  "too_many_calls",
  // Moderation
  "already_decided",
  "own_case",
  "case_changed",
  "sanction_ended",
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** An expected refusal. The app turns `code` into text in `constants/errorMessages.ts`. */
export class DaylitError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, options?: ErrorOptions) {
    super(code, options);
    this.name = "DaylitError";
    this.code = code;
  }
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return ERROR_CODES.some((code) => code === value);
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof DaylitError ? error.code : "internal";
}
