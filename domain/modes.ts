import { MODE_SWITCH_COOLDOWN_DAYS } from "./limits";
import { DAY_MS, type StoredTimestamp } from "./time";

export const MODES = ["relationship", "hookups"] as const;
export type Mode = (typeof MODES)[number];

export const SWITCH_CONFIRMATION = "SWITCH";

export function getOtherMode(mode: Mode): Mode {
  return mode === "relationship" ? "hookups" : "relationship";
}

/** Returns the epoch milliseconds at which the cooldown of a switch made at `switchedAt` ends. */
export function getCooldownEndMs(switchedAt: StoredTimestamp): number {
  return switchedAt.toMillis() + MODE_SWITCH_COOLDOWN_DAYS * DAY_MS;
}
