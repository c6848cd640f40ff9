import type { Dependencies } from "../dependencies";
import { isEligible, type MatchableProfile } from "./eligibility";
import { filterDrawableProfiles } from "./exclusions";
import type { PoolProfile } from "./poolEntry";
import { buildPoolQuery, type KeyRange } from "./poolQuery";

/** Above `BATCH_SIZE`, because the exact distance check and the exclusions remove some results. */
export const FIRST_PAGE_SIZE = 18;
/** The profile, an answer and a separation. */
export const MAX_READS_PER_PROFILE = 3;

interface ScanRequest {
  ranges: KeyRange[];
  /** The fraction of a page that the first round trip also reads from the second range. */
  prefetchFraction: number;
  skippedProfileIds: string[];
  targetCount: number;
  readLimit: number;
}

interface Page {
  profiles: PoolProfile[];
  remainingRanges: KeyRange[];
}

/**
 * Queries one of `ranges` for each of `limits` in parallel, and joins the results up to the first
 * range that has more, so that the page has no gap.
 */
async function readPage(
  dependencies: Dependencies,
  viewer: MatchableProfile,
  ranges: KeyRange[],
  limits: number[],
): Promise<Page> {
  const results = await Promise.all(
    ranges.map(async (range, index) => {
      const limit = limits[index];
      if (!limit) return { profiles: [], remainder: range };
      const result = await buildPoolQuery(dependencies, viewer, range).limit(limit).get();
      const profiles = result.docs.map((snapshot) => snapshot.data());
      const profileAtLimit = profiles[limit - 1];
      const remainder = profileAtLimit && { ...range, after: profileAtLimit.pool[range.field] };
      return { profiles, remainder };
    }),
  );

  const profiles: PoolProfile[] = [];
  for (const [index, result] of results.entries()) {
    profiles.push(...result.profiles);
    if (result.remainder) {
      return { profiles, remainingRanges: [result.remainder, ...ranges.slice(index + 1)] };
    }
  }
  return { profiles, remainingRanges: [] };
}

/**
 * Reads `ranges` in pages of doubling size and returns, in key order, the candidates that `viewer`
 * can be shown. Stops after the page that reaches `targetCount`, or before it can exceed
 * `readLimit`.
 */
export async function scanPool(
  dependencies: Dependencies,
  viewer: MatchableProfile,
  { ranges, prefetchFraction, skippedProfileIds, targetCount, readLimit }: ScanRequest,
) {
  const nowMs = dependencies.clock.now();
  const candidates: PoolProfile[] = [];
  // A profile that is written during the scan gets a later `changeKey` and can be read twice.
  const seenIds = new Set(skippedProfileIds);
  let remainingRanges = ranges;
  let scannedCount = 0;
  let pageSize = FIRST_PAGE_SIZE;
  let prefetchSize = Math.ceil(prefetchFraction * pageSize);
  let profileBudget = Math.floor(readLimit / MAX_READS_PER_PROFILE) - prefetchSize;

  while (candidates.length < targetCount && remainingRanges.length > 0 && pageSize > 0) {
    const page = await readPage(dependencies, viewer, remainingRanges, [pageSize, prefetchSize]);
    const eligible = page.profiles.filter(
      (profile) => !seenIds.has(profile.id) && isEligible(viewer, profile, nowMs),
    );
    for (const profile of eligible) seenIds.add(profile.id);
    candidates.push(...(await filterDrawableProfiles(dependencies, viewer, eligible)));

    remainingRanges = page.remainingRanges;
    scannedCount += page.profiles.length;
    profileBudget -= pageSize;
    pageSize = Math.min(2 * pageSize, profileBudget);
    prefetchSize = 0;
  }
  return { candidates, remainingRanges, scannedCount };
}
