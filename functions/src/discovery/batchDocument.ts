import { Timestamp } from "firebase-admin/firestore";
import type { DistanceBand } from "../../../domain/bands";
import { getNextDay } from "../../../domain/calendar";
import { BATCH_SIZE } from "../../../domain/limits";
import { DAY_MS } from "../../../domain/time";
import { getCollection } from "../collections";
import type { Dependencies } from "../dependencies";
import type { KeyRange } from "./poolQuery";
import { getSeededFraction } from "./seededRandom";

/** Short enough that a deleted profile's id leaves other members' batches within 30 days. */
const RETENTION_MS = 27 * DAY_MS;

export interface BatchEntry {
  profileId: string;
  /** Fixed when the card is drawn. */
  band: DistanceBand;
  isAnswered: boolean;
  /** True once a Nudge has moved the card to the front. */
  isPrioritized: boolean;
}

/** The sender of an unanswered Nudge that has been evaluated today. */
export interface Nudger {
  profileId: string;
  /** Whether the member could be shown the sender at that evaluation. Fixed for the day. */
  isCounted: boolean;
}

export interface DrawCursor {
  /** The draw key of the last person drawn. */
  drawKey: number;
  /** The fraction of all draw keys that the last draw covered. */
  stride: number;
}

export interface PoolSearch {
  criteriaHash: string;
  /** What remains to be read. Empty once the pool is exhausted. */
  ranges: KeyRange[];
  /** The search covers profile writes up to this `changeKey`. */
  changeKey: number;
  /** The search covers birthdays up to this UTC date. */
  utcDate: string;
  /** People whom the search found on an earlier day and who were left unanswered. */
  carriedOver: { profileId: string }[];
}

/** `batches/{profileId}`: a profile's latest daily batch. It names nudgers, so no client reads it. */
export interface BatchDocument {
  profileId: string;
  date: string;
  endsAt: Timestamp;
  /** In display order. */
  entries: BatchEntry[];
  nudgers: Nudger[];
  cursor: DrawCursor;
  search: PoolSearch | null;
  /** The TTL field. */
  expiresAt: Timestamp;
}

export function getBatches({ firestore }: Dependencies) {
  return getCollection<BatchDocument>(firestore, "batches");
}

export function getDailySeed({ profileId, date }: Pick<BatchDocument, "profileId" | "date">) {
  return `${profileId}/${date}`;
}

/** A short batch holds all that was left of the pool, so its search stays valid the next day. */
function carrySearchOver({ search, entries }: BatchDocument): PoolSearch | null {
  if (search === null || search.ranges.length > 0 || entries.length >= BATCH_SIZE) return null;
  const unanswered = entries
    .filter((entry) => !entry.isAnswered)
    .map(({ profileId }) => ({ profileId }));
  return { ...search, carriedOver: [...search.carriedOver, ...unanswered] };
}

/** Returns `stored` until its day ends, and then an empty batch that continues its draw. */
export function resolveBatch(
  { clock, settings }: Dependencies,
  profileId: string,
  timeZone: string,
  stored: BatchDocument | undefined,
): BatchDocument {
  if (stored && clock.now() < stored.endsAt.toMillis()) return stored;
  const { key: date, endMs } = getNextDay(stored?.date ?? null, clock.now(), timeZone);
  const drawKey = getSeededFraction(settings, getDailySeed({ profileId, date }));
  return {
    profileId,
    date,
    endsAt: Timestamp.fromMillis(endMs),
    entries: [],
    nudgers: [],
    cursor: stored?.cursor ?? { drawKey, stride: 1 },
    search: stored ? carrySearchOver(stored) : null,
    expiresAt: Timestamp.fromMillis(endMs + RETENTION_MS),
  };
}

export function findEntry(batch: BatchDocument | undefined, profileId: string) {
  return batch?.entries.find((entry) => entry.profileId === profileId);
}

export function hasUnansweredEntry(batch: BatchDocument | undefined, profileId: string): boolean {
  return findEntry(batch, profileId)?.isAnswered === false;
}

/** Removes `profileId` from the nudgers of `batch`, and moves its card behind theirs. */
export function removeNudger(batch: BatchDocument, profileId: string): BatchDocument {
  const entry = findEntry(batch, profileId);
  const otherEntries = batch.entries.filter((other) => other !== entry);
  return {
    ...batch,
    entries: entry ? [...otherEntries, { ...entry, isPrioritized: false }] : otherEntries,
    nudgers: batch.nudgers.filter((nudger) => nudger.profileId !== profileId),
  };
}

export function markEntryAnswered(batch: BatchDocument, profileId: string): BatchDocument {
  const entries = batch.entries.map((entry) =>
    entry.profileId === profileId ? { ...entry, isAnswered: true } : entry,
  );
  return { ...removeNudger(batch, profileId), entries };
}
