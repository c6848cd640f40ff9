import { MINUTE_MS } from "./time";

export const MIN_AGE = 18;
export const MAX_AGE = 99;
export const MAX_DISTANCE_KM = 300;

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_BIO_LENGTH = 500;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_REPORT_NOTES_LENGTH = 1000;

export const BATCH_SIZE = 10;
export const NUDGES_PER_WEEK = 5;
export const MODE_SWITCH_COOLDOWN_DAYS = 7;
export const MAX_MOVES_PER_DAY = 10;

export const MAX_PHOTOS_PER_PROFILE = 6;
export const MAX_UPLOADS_PER_DAY = 30;
export const MAX_PHOTO_MEGABYTES = 30;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 110;
export const MIN_PHOTO_SIDE_PIXELS = 320;
export const MEDIA_URL_TTL_MINUTES = 15;
/** How often the app requests photo URLs again, so that none expires on screen. */
export const MEDIA_REFRESH_MS = (MEDIA_URL_TTL_MINUTES / 2) * MINUTE_MS;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
export const MAX_SIGN_IN_CODE_ATTEMPTS = 5;

export const CALL_RING_SECONDS = 30;
export const MAX_SUSPENSION_DAYS = 30;
export const REPORT_MESSAGE_COUNT = 50;
