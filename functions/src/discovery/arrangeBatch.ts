import { BATCH_SIZE } from "../../../domain/limits";
import type { ServerSettings } from "../interfaces";
import { findEntry, getDailySeed, type BatchDocument, type BatchEntry } from "./batchDocument";
import { getBandBetween, type MatchableProfile } from "./eligibility";
import { getDrawKey } from "./poolEntry";
import { advanceCursor } from "./searchPool";
import { shuffleBySeed } from "./seededRandom";

function buildEntry(viewer: MatchableProfile, candidate: MatchableProfile): BatchEntry {
  return {
    profileId: candidate.id,
    band: getBandBetween(viewer, candidate),
    isAnswered: false,
    isPrioritized: false,
  };
}

/**
 * Puts `candidates`, and drawn cards whose Nudge has just been evaluated, at the front of `batch`.
 * Once it is full, each candidate replaces the last of `shownProfiles` who is not a nudger.
 */
export function prependNudgers(
  settings: ServerSettings,
  viewer: MatchableProfile,
  batch: BatchDocument,
  { candidates, shownProfiles }: Record<"candidates" | "shownProfiles", MatchableProfile[]>,
): BatchDocument {
  const nudgerIds = new Set(batch.nudgers.map((nudger) => nudger.profileId));
  const shownIds = new Set(shownProfiles.map((profile) => profile.id));
  const unprioritizedEntries = batch.entries.filter(
    (entry) => shownIds.has(entry.profileId) && !entry.isPrioritized,
  );
  const promoted = unprioritizedEntries.filter((entry) => nudgerIds.has(entry.profileId));
  const replaceable = unprioritizedEntries
    .filter((entry) => !nudgerIds.has(entry.profileId))
    .reverse();

  const freeSlotCount = BATCH_SIZE - batch.entries.length;
  const added = candidates
    .slice(0, freeSlotCount + replaceable.length)
    .map((candidate) => buildEntry(viewer, candidate));
  const replaced = replaceable.slice(0, Math.max(0, added.length - freeSlotCount));

  const prependedEntries = [...added, ...promoted].map((entry) => ({
    ...entry,
    isPrioritized: true,
  }));
  const retainedEntries = batch.entries.filter(
    (entry) => !promoted.includes(entry) && !replaced.includes(entry),
  );
  return {
    ...batch,
    entries: [
      ...shuffleBySeed(settings, getDailySeed(batch), prependedEntries),
      ...retainedEntries,
    ],
  };
}

/** Fills the free slots of `batch` with the first of `candidates` and moves its cursor past them. */
export function appendCandidates(
  settings: ServerSettings,
  viewer: MatchableProfile,
  batch: BatchDocument,
  candidates: MatchableProfile[],
): BatchDocument {
  const drawn = candidates
    .filter((candidate) => !findEntry(batch, candidate.id))
    .slice(0, BATCH_SIZE - batch.entries.length);
  const lastDrawn = drawn.at(-1);
  if (!lastDrawn) return batch;

  const added = drawn.map((candidate) => buildEntry(viewer, candidate));
  return {
    ...batch,
    entries: [...batch.entries, ...shuffleBySeed(settings, getDailySeed(batch), added)],
    cursor: advanceCursor(batch.cursor, getDrawKey(settings, lastDrawn.id)),
  };
}
