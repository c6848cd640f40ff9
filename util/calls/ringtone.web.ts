/** A page has no system ringtone and may not start sound by itself, so it rings silently. */
export function startRingtone(): () => void {
  return () => {};
}
