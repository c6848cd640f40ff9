import { getLatestBirthDate } from "../../../domain/ages";
import { getLocalDate } from "../../../domain/calendar";
import { BATCH_SIZE } from "../../../domain/limits";
import type { Dependencies } from "../dependencies";
import { computeKeyedHash } from "../keyedHash";
import type { BatchDocument, DrawCursor, PoolSearch } from "./batchDocument";
import { getMatchingAge, isEligible, type MatchableProfile } from "./eligibility";
import { filterDrawableProfiles } from "./exclusions";
import { getEpochMinute } from "./poolEntry";
import type { KeyRange } from "./poolQuery";
import { readMatchableProfiles } from "./readMatchableProfiles";
import { MAX_READS_PER_PROFILE, scanPool } from "./scanPool";

/** A `changeKey` is computed before its transaction commits, which can take 270 seconds. */
const COMMIT_DELAY_MINUTES = 5;
/** A safety factor: a page is assumed to cover this many times the previous draw's stride. */
const STRIDES_PER_PAGE = 3;

export interface PoolResult {
  /** In draw order. There can be more than the batch has room for. */
  candidates: MatchableProfile[];
  search: PoolSearch | null;
  hasMore: boolean;
}

/** Hashes everything on the viewer's side that decides who is eligible. */
function hashCriteria({ settings, clock }: Dependencies, viewer: MatchableProfile): string {
  const { gender, interestedIn, ageMin, ageMax, maxDistanceKm, position } = viewer;
  const attributes = [gender, getMatchingAge(viewer, clock.now()), position.lat, position.lng];
  const preferences = [interestedIn, ageMin, ageMax, maxDistanceKm];
  return computeKeyedHash(settings, "criteria", JSON.stringify([attributes, preferences]));
}

/** One cycle through all draw keys, starting at `cursor`. */
function listCycleRanges(cursor: DrawCursor): KeyRange[] {
  return [
    { field: "drawKey", after: cursor.drawKey, until: Infinity },
    { field: "drawKey", after: -Infinity, until: cursor.drawKey },
  ];
}

/** Those who can have become eligible since `search`: by a write, or by reaching `ageMin`. */
function listUpdateRanges(search: PoolSearch, ageMin: number, utcDate: string): KeyRange[] {
  const changeRange: KeyRange = { field: "changeKey", after: search.changeKey, until: Infinity };
  if (search.utcDate === utcDate) return [changeRange];
  const bornAfter = getLatestBirthDate(ageMin, search.utcDate);
  return [changeRange, { field: "drawKey", after: -Infinity, until: Infinity, bornAfter }];
}

/** Returns the next step: a new cycle, the rest of a search, or the updates since it ended. */
function planSearch(
  dependencies: Dependencies,
  viewer: MatchableProfile,
  { search, cursor }: BatchDocument,
): PoolSearch {
  const nowMs = dependencies.clock.now();
  const criteriaHash = hashCriteria(dependencies, viewer);
  const changeKey = getEpochMinute(nowMs) - COMMIT_DELAY_MINUTES;
  const utcDate = getLocalDate(nowMs, "UTC");
  if (search?.criteriaHash !== criteriaHash) {
    return { criteriaHash, changeKey, utcDate, ranges: listCycleRanges(cursor), carriedOver: [] };
  }
  if (search.ranges.length > 0) return search;
  return {
    ...search,
    changeKey,
    utcDate,
    ranges: listUpdateRanges(search, viewer.ageMin, utcDate),
  };
}

/** Estimates the fraction of the first page that lies beyond the wrap from draw key 1 to 0. */
function estimateWrappedFraction({ drawKey, stride }: DrawCursor): number {
  const pageSpan = Math.min(1, STRIDES_PER_PAGE * stride);
  return Math.max(0, drawKey + pageSpan - 1) / pageSpan;
}

async function readCarriedOverProfiles(
  dependencies: Dependencies,
  viewer: MatchableProfile,
  search: PoolSearch,
): Promise<MatchableProfile[]> {
  const profiles = await readMatchableProfiles(dependencies, search.carriedOver);
  const eligible = profiles.filter((profile) =>
    isEligible(viewer, profile, dependencies.clock.now()),
  );
  return filterDrawableProfiles(dependencies, viewer, eligible);
}

/**
 * Finds candidates for the free slots of `batch`. The search makes one cycle through the draw
 * keys from the cursor. If that exhausts the pool, later visits read only what has changed.
 */
export async function searchPool(
  dependencies: Dependencies,
  viewer: MatchableProfile,
  batch: BatchDocument,
  readLimit: number,
): Promise<PoolResult> {
  const targetCount = BATCH_SIZE - batch.entries.length;
  if (targetCount <= 0) return { candidates: [], search: batch.search, hasMore: false };

  const search = planSearch(dependencies, viewer, batch);
  const isUpdate = search.ranges[0]?.field === "changeKey";
  const skippedEntries = [...batch.entries, ...search.carriedOver];
  const [carriedOver, { candidates, remainingRanges, scannedCount }] = await Promise.all([
    readCarriedOverProfiles(dependencies, viewer, search),
    scanPool(dependencies, viewer, {
      ranges: search.ranges,
      prefetchFraction: isUpdate ? 1 : estimateWrappedFraction(batch.cursor),
      skippedProfileIds: [viewer.id, ...skippedEntries.map(({ profileId }) => profileId)],
      targetCount,
      readLimit: readLimit - MAX_READS_PER_PROFILE * search.carriedOver.length,
    }),
  ]);

  // If no profile has changed, keeping the stored key saves a write.
  const { changeKey } = isUpdate && scannedCount === 0 ? (batch.search ?? search) : search;
  return {
    candidates: [...carriedOver, ...candidates],
    search: { ...search, changeKey, ranges: remainingRanges, carriedOver: [] },
    hasMore: remainingRanges.length > 0,
  };
}

/** Moves `cursor` to the `drawKey` of the last person drawn, where the next cycle starts. */
export function advanceCursor(cursor: DrawCursor, drawKey: number): DrawCursor {
  const distance = drawKey - cursor.drawKey;
  return { drawKey, stride: distance > 0 ? distance : distance + 1 };
}
