import { getErrorCode, type ErrorCode } from "../domain/errors";
import {
  MAX_MOVES_PER_DAY,
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
  MAX_PHOTOS_PER_PROFILE,
  MAX_UPLOADS_PER_DAY,
  MIN_AGE,
  MIN_PHOTO_SIDE_PIXELS,
  MODE_SWITCH_COOLDOWN_DAYS,
} from "../domain/limits";

export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  unreachable: "We can't reach Daylit. Check your connection and try again.",
  internal: "Something went wrong on our side. Please try again.",
  invalid_input: "Something there doesn't look right. Check it and try again.",
  signed_out: "You've been signed out. Please sign in again.",
  forbidden: "Your account can't do that.",
  not_found: "That's no longer here.",
  too_many_requests: "That's a lot of tries. Wait a little and try again.",
  account_suspended: "You can't do that while your account is suspended.",
  account_under_review: "You can't do that while your account is under review.",
  account_banned: "This account has been banned.",

  too_many_codes: "We've sent a few codes already. Use the latest one, or try again later.",
  mail_undeliverable: "We couldn't send the e-mail. Check the address and try again.",
  code_incorrect: "That code isn't right. Check it and try again.",
  code_expired: "That code has expired. Ask for a new one.",
  code_attempts_exceeded: "Too many wrong tries. Ask for a new code.",
  ticket_expired: "That took a little too long. Ask for a new code to carry on.",
  underage: `You must be ${MIN_AGE} or older.`,
  passkey_cancelled: "The passkey request was cancelled.",
  passkey_refused: "That passkey didn't work. Try again, or use your e-mail address.",
  passkey_unsupported: "This device can't use passkeys.",
  passkey_exists: "This device already has a passkey for your account.",
  too_many_passkeys: "You have as many passkeys as we can keep. Remove one first.",

  mode_already_chosen: "You've already chosen a mode. You can switch from your profile.",
  profile_missing: "That isn't your current profile. Open your profile and try again.",
  profile_hidden: "Your profile needs an approved photo first.",
  too_many_moves: `You can change your location ${MAX_MOVES_PER_DAY} times a day. Try again tomorrow.`,

  photo_empty: "That file is empty. Choose the photo again.",
  photo_unsupported: "That file isn't a photo we can use. Choose a JPEG, HEIC, PNG, WebP or AVIF.",
  photo_damaged: "That photo is incomplete or damaged. Try the original from your camera.",
  photo_animated: "That picture is animated. Choose a still photo.",
  photo_too_large: `That photo is over ${MAX_PHOTO_MEGABYTES} MB. Choose a smaller one.`,
  photo_too_many_pixels: `That photo is over ${MAX_PHOTO_MEGAPIXELS} megapixels. Take one at your camera's standard size.`,
  photo_too_small: `That photo is too small. It needs at least ${MIN_PHOTO_SIDE_PIXELS} pixels on its short side.`,
  too_many_photos: `A profile holds ${MAX_PHOTOS_PER_PROFILE} photos. Remove one to add another.`,
  too_many_uploads: `You can upload ${MAX_UPLOADS_PER_DAY} photos a day. Try again tomorrow.`,

  limit_reached: "You've used this week's Nudges. You get more on Monday.",
  profile_unavailable: "This profile is no longer available.",
  switch_cooldown: `You can switch modes once every ${MODE_SWITCH_COOLDOWN_DAYS} days.`,
  match_unavailable: "This conversation is no longer available",

  call_in_progress: "You're already in a call.",
  call_ended: "That call has ended.",
  too_many_calls: "That's a lot of calls in a short time. Send a message, or try again later.",

  already_decided: "Another moderator has already decided this.",
  case_changed: "A new report has just joined this case. Read it before you decide.",
  sanction_ended: "That suspension or ban has already ended.",
  own_case: "You're part of this case, so another moderator has to decide it.",
};

export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[getErrorCode(error)];
}
