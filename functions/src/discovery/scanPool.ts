import type { Dependencies } from "../dependencies";
import { meetsMutualPreferences, type MatchableProfile } from "./eligibility";
import { filterDrawable } from "./exclusions";
import type { PoolProfile } from "./poolEntry";
import { buildPoolQuery, type KeyRange } from "./poolQuery";

export const FIRST_PAGE_SIZE = 18;
/** The profile, a Nudge or pass, and a separation. */
const MAX_READS_PER_PROFILE = 3;

interface ScanRequest {
  ranges: KeyRange[];
  /** How many of `ranges` the first round trip queries in parallel. */
  parallelRangeCount: number;
  skippedProfileIds: string[];
  targetCount: number;
  readLimit: number;
}

interface ScanResult {
  /** In key order. */
  profiles: PoolProfile[];
  remainingRanges: KeyRange[];
}

/** Joins `pages`, one for each of the first `ranges`, up to the first page that is full. */
function joinPages(ranges: KeyRange[], pages: PoolProfile[][], pageSize: number): ScanResult {
  for (const [index, range] of ranges.entries()) {
    const lastProfile = pages[index]?.[pageSize - 1];
    if (!lastProfile) continue;
    return {
      profiles: pages.slice(0, index + 1).flat(),
      remainingRanges: [
        { ...range, after: lastProfile.pool[range.field] },
        ...ranges.slice(index + 1),
      ],
    };
  }
  return { profiles: pages.flat(), remainingRanges: ranges.slice(pages.length) };
}

async function readNextPage(
  dependencies: Dependencies,
  viewer: MatchableProfile,
  ranges: KeyRange[],
  { rangeCount, pageSize }: { rangeCount: number; pageSize: number },
): Promise<ScanResult> {
  const pages = await Promise.all(
    ranges.slice(0, rangeCount).map(async (range) => {
      const result = await buildPoolQuery(dependencies, viewer, range).limit(pageSize).get();
      return result.docs.map((snapshot) => snapshot.data());
    }),
  );
  return joinPages(ranges, pages, pageSize);
}

/**
 * Reads `ranges` in pages of doubling size and returns the profiles that `viewer` can be shown.
 * Stops after the page that reaches `targetCount`, or before it can exceed `readLimit`.
 */
export async function scanPool(
  dependencies: Dependencies,
  viewer: MatchableProfile,
  { ranges, parallelRangeCount, skippedProfileIds, targetCount, readLimit }: ScanRequest,
): Promise<ScanResult> {
  const nowMs = dependencies.clock.now();
  const profiles: PoolProfile[] = [];
  // A profile that is written during the scan gets a later `changeKey` and can be read twice.
  const seenIds = new Set(skippedProfileIds);
  let remainingRanges = ranges;
  let remainingProfileCount = Math.floor(readLimit / MAX_READS_PER_PROFILE);
  let rangeCount = parallelRangeCount;
  let pageSize = FIRST_PAGE_SIZE;

  while (profiles.length < targetCount && remainingRanges.length > 0 && pageSize > 0) {
    const page = await readNextPage(dependencies, viewer, remainingRanges, {
      rangeCount,
      pageSize,
    });
    const eligible = page.profiles.filter(
      (profile) => !seenIds.has(profile.id) && meetsMutualPreferences(viewer, profile, nowMs),
    );
    for (const profile of eligible) seenIds.add(profile.id);
    profiles.push(...(await filterDrawable(dependencies, viewer, eligible)));

    remainingRanges = page.remainingRanges;
    remainingProfileCount -= rangeCount * pageSize;
    rangeCount = 1;
    pageSize = Math.min(2 * pageSize, remainingProfileCount);
  }
  return { profiles, remainingRanges };
}
