/** Where a container walk stops: far above any real photo, so a file of empty records is cheap. */
export const MAX_RECORD_COUNT = 65_536;
