import { getLocalDate } from "../../../domain/calendar";
import { BATCH_SIZE } from "../../../domain/limits";
import type { Dependencies } from "../dependencies";
import { computeKeyedHash } from "../keyedHash";
import type { BatchDocument, DrawCursor, PoolSearch } from "./batchDocument";
import type { MatchableProfile } from "./eligibility";
import { getEpochMinute, type PoolProfile } from "./poolEntry";
import type { KeyRange } from "./poolQuery";
import { scanPool } from "./scanPool";

/** A `changeKey` is computed before its transaction commits, which can take 270 seconds. */
const COMMIT_DELAY_MINUTES = 5;
/** A cursor within this many strides of the last draw key is likely to wrap around. */
const WRAP_STRIDE_COUNT = 3;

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
  const isCycleComplete = search.drawRanges.length === 0;
  const changeRange: KeyRange = { field: "changeKey", after: search.changeKey, until: Infinity };
  const isWrapLikely = batch.cursor.drawKey + WRAP_STRIDE_COUNT * batch.cursor.stride >= 1;
  const committedKey = getCommittedChangeKey(dependencies);
  const { profiles, remainingRanges } = await scanPool(dependencies, viewer, {
    ranges: isCycleComplete ? [changeRange] : search.drawRanges,
    parallelRangeCount: isWrapLikely ? 2 : 1,
    skippedProfileIds: [viewer.id, ...batch.entries.map((entry) => entry.profileId)],
    targetCount,
    readLimit,
  });

  const progress = isCycleComplete
    ? { changeKey: remainingRanges[0]?.after ?? committedKey }
    : { drawRanges: remainingRanges };
  return {
    candidates: profiles,
    search: { ...search, ...progress },
    hasMore: remainingRanges.length > 0,
  };
}

/** Moves `cursor` to `lastDrawn`, where the next day's search starts. */
export function advanceCursor(cursor: DrawCursor, lastDrawn: PoolProfile): DrawCursor {
  const { drawKey } = lastDrawn.pool;
  const distance = drawKey - cursor.drawKey;
  return { drawKey, stride: distance > 0 ? distance : distance + 1 };
}
