import type { Mode } from "../modes";
import type { SanctionNotice } from "../reports";
import type { StoredTimestamp } from "../time";

export interface NudgeWeek {
  weekKey: string;
  spentCount: number;
  resetsAt: StoredTimestamp;
}

/** `users/{id}`. Its owner can read it, so it holds nothing about anyone else. */
export interface UserDocument {
  id: string;
  /** The Firebase Auth uid, which equals `id`. */
  authSubject: string;
  birthDate: string;
  role: "member" | "moderator";
  /** The address to which the moderator role was granted. */
  moderatorEmail?: string;
  status: "active" | "suspended" | "banned" | "deleted";
  suspendedUntil: StoredTimestamp | null;
  /** True while an underage report holds the account. The owner can read the field's name. */
  isUnderReview: boolean;
  notice: SanctionNotice | null;
  activeMode: Mode | null;
  activeProfileId: string | null;
  profileIds: Partial<Record<Mode, string>>;
  lastModeSwitchAt: StoredTimestamp | null;
  hasLocation: boolean;
  /** The IANA zone of the current Nudge week and of batch dates. */
  timeZone: string;
  /** The zone that replaces `timeZone` at the next weekly reset. */
  nextTimeZone: string;
  nudgeWeek: NudgeWeek;
  liveCall: { matchId: string; callId: string } | null;
  createdAt: StoredTimestamp;
}
