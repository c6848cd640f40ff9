import { getLocalDate } from "../../../domain/calendar";
import { BATCH_SIZE } from "../../../domain/limits";
import type { Dependencies } from "../dependencies";
import { computeKeyedHash } from "../keyedHash";
import type { BatchDocument, DrawCursor, PoolSearch } from "./batchDocument";
import type { MatchableProfile } from "./eligibility";
import { getEpochMinute, type PoolProfile } from "./poolEntry";
import { scanPool, type ScanRequest } from "./scanPool";

/** A `changeKey` is computed before its transaction commits, which can take 270 seconds. */
const COMMIT_DELAY_MINUTES = 5;
/** A safety factor: a page is assumed to cover this many times the previous draw's stride. */
const STRIDES_PER_PAGE = 3;

export interface PoolResult {
  /** In draw order. There can be more than the batch has room for. */
  candidates: PoolProfile[];
  search: PoolSearch | null;
  hasMore: boolean;
}

/** Hashes everything on the viewer's side that decides who is eligible. Ages follow the UTC date. */
function hashCriteria({ settings, clock }: Dependencies, viewer: MatchableProfile): string {
  const { gender, interestedIn, ageMin, ageMax, maxDistanceKm, position } = viewer;
  const today = getLocalDate(clock.now(), "UTC");
  const criteria = [
    gender,
    interestedIn,
    ageMin,
    ageMax,
    maxDistanceKm,
    position.lat,
    position.lng,
  ];
  return computeKeyedHash(settings, "criteria", JSON.stringify([today, criteria]));
}

/** Returns a `changeKey` below that of every profile write that has yet to commit. */
function getCommittedChangeKey({ clock }: Dependencies): number {
  return getEpochMinute(clock.now()) - COMMIT_DELAY_MINUTES;
}

/** Returns the search of `batch`, or a new one if there is none for the viewer's criteria. */
function resolveSearch(
  dependencies: Dependencies,
  viewer: MatchableProfile,
  { search, cursor }: BatchDocument,
): PoolSearch {
  const criteriaHash = hashCriteria(dependencies, viewer);
  if (search?.criteriaHash === criteriaHash) return search;
  return {
    criteriaHash,
    drawRanges: [
      { field: "drawKey", after: cursor.drawKey, until: Infinity },
      { field: "drawKey", after: -Infinity, until: cursor.drawKey },
    ],
    changeKey: getCommittedChangeKey(dependencies),
  };
}

/** Estimates the fraction of the first page that lies beyond the wrap from draw key 1 to 0. */
function estimateWrappedFraction({ drawKey, stride }: DrawCursor): number {
  const pageSpan = Math.min(1, STRIDES_PER_PAGE * stride);
  return Math.max(0, drawKey + pageSpan - 1) / pageSpan;
}

async function searchChanges(
  dependencies: Dependencies,
  request: ScanRequest,
  search: PoolSearch,
): Promise<PoolResult> {
  const committedKey = getCommittedChangeKey(dependencies);
  const { candidates, remainingRanges, scannedCount } = await scanPool(dependencies, request, [
    { field: "changeKey", after: search.changeKey, until: Infinity },
  ]);
  // Leaving the search as it is saves a write.
  if (scannedCount === 0) return { candidates, search, hasMore: false };

  const changeKey = remainingRanges[0]?.after ?? committedKey;
  return { candidates, search: { ...search, changeKey }, hasMore: remainingRanges.length > 0 };
}

/**
 * Finds candidates for the free slots of `batch`. The search makes one cycle through the draw
 * keys from the cursor. If the batch is still short, later visits read only changed profiles.
 */
export async function searchPool(
  dependencies: Dependencies,
  viewer: MatchableProfile,
  batch: BatchDocument,
  readLimit: number,
): Promise<PoolResult> {
  const targetCount = BATCH_SIZE - batch.entries.length;
  if (targetCount <= 0) return { candidates: [], search: batch.search, hasMore: false };

  const search = resolveSearch(dependencies, viewer, batch);
  const skippedProfileIds = [viewer.id, ...batch.entries.map((entry) => entry.profileId)];
  const request = { viewer, skippedProfileIds, targetCount, readLimit };
  if (search.drawRanges.length === 0) return searchChanges(dependencies, request, search);

  const wrappedFraction = estimateWrappedFraction(batch.cursor);
  const scan = await scanPool(dependencies, request, search.drawRanges, wrappedFraction);
  return {
    candidates: scan.candidates,
    search: { ...search, drawRanges: scan.remainingRanges },
    hasMore: scan.remainingRanges.length > 0,
  };
}

/** Moves `cursor` to `lastDrawn`, where the next day's search starts. */
export function advanceCursor(cursor: DrawCursor, lastDrawn: PoolProfile): DrawCursor {
  const { drawKey } = lastDrawn.pool;
  const distance = drawKey - cursor.drawKey;
  return { drawKey, stride: distance > 0 ? distance : distance + 1 };
}
