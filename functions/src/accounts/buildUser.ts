import { Timestamp } from "firebase-admin/firestore";
import { getWeekEndMs, getWeekKey } from "../../../domain/calendar";
import type { UserDocument } from "../../../domain/documents/user";

/** Builds the document of a member who signs up at `nowMs`. */
export function buildUser(
  { id, birthDate, timeZone }: Pick<UserDocument, "id" | "birthDate" | "timeZone">,
  nowMs: number,
): UserDocument {
  return {
    id,
    authSubject: id,
    birthDate,
    role: "member",
    status: "active",
    suspendedUntil: null,
    isUnderReview: false,
    notice: null,
    activeMode: null,
    activeProfileId: null,
    profileIds: {},
    lastModeSwitchAt: null,
    hasLocation: false,
    timeZone,
    nextTimeZone: timeZone,
    nudgeWeek: {
      weekKey: getWeekKey(nowMs, timeZone),
      spentCount: 0,
      resetsAt: Timestamp.fromMillis(getWeekEndMs(nowMs, timeZone)),
    },
    liveCall: null,
    createdAt: Timestamp.fromMillis(nowMs),
  };
}
