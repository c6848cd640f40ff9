import { BATCH_SIZE } from "../../../domain/limits";
import type { Dependencies } from "../dependencies";
import { getAllowance, resolveNudgeWeek } from "../nudges/nudgeWeek";
import { buildCard } from "../profiles/buildCard";
import type { Handler } from "../serverModule";
import { appendCandidates, prependNudgers } from "./arrangeBatch";
import { isVisible } from "./eligibility";
import { filterUnblockedProfiles } from "./exclusions";
import { readMatchableProfiles } from "./readMatchableProfiles";
import { FIRST_NUDGE_PAGE_SIZE, getMaxNudgerReads, searchNudgers } from "./searchNudgers";
import { searchPool } from "./searchPool";
import { updateBatch, type BatchContext } from "./updateBatch";

const MAX_READS_PER_CALL = 1000;
/** The user, profile, batch and an empty Nudge query, and a profile and separation per card. */
const MAX_FIXED_READS = 4 + 2 * BATCH_SIZE;

/**
 * Reads the unanswered cards that can still be shown. Preferences are not checked again: a card
 * that disappeared as the distance limit moved would reveal the distance.
 */
async function readShownProfiles(dependencies: Dependencies, { viewer, batch }: BatchContext) {
  const unanswered = batch.entries.filter((entry) => !entry.isAnswered);
  const profiles = await readMatchableProfiles(dependencies, unanswered);
  return filterUnblockedProfiles(dependencies, viewer, profiles.filter(isVisible));
}

async function drawBatch(dependencies: Dependencies, context: BatchContext) {
  const { settings } = dependencies;
  const { viewer } = context;
  const poolReadLimit = MAX_READS_PER_CALL - MAX_FIXED_READS - getMaxNudgerReads(context);
  const [shownProfiles, nudgerResult, poolResult] = await Promise.all([
    readShownProfiles(dependencies, context),
    searchNudgers(dependencies, context),
    searchPool(dependencies, viewer, context.batch, poolReadLimit),
  ]);

  const { candidates, nudgers, evaluatedNudges } = nudgerResult;
  const searched = { ...context.batch, nudgers, search: poolResult.search };
  const prioritized = prependNudgers(settings, viewer, searched, { candidates, shownProfiles });
  const batch = appendCandidates(settings, viewer, prioritized, poolResult.candidates);
  return {
    batch,
    evaluatedNudges,
    profiles: [...shownProfiles, ...candidates, ...poolResult.candidates],
    isSearching: nudgerResult.hasMore || (poolResult.hasMore && batch.entries.length < BATCH_SIZE),
  };
}

export const buildBatch: Handler<"buildBatch"> = async (dependencies, user) => {
  const { batch, profiles, isSearching } = await updateBatch(
    dependencies,
    user,
    FIRST_NUDGE_PAGE_SIZE,
    drawBatch,
  );
  const cards = batch.entries.flatMap(({ profileId, band }) => {
    const profile = profiles.find(({ id }) => id === profileId);
    return profile ? [buildCard(dependencies, profile, band)] : [];
  });
  return {
    cards: await Promise.all(cards),
    drawnCount: batch.entries.length,
    isSearching,
    nextBatchAtMs: batch.endsAt.toMillis(),
    allowance: getAllowance(resolveNudgeWeek(user, dependencies.clock.now()).nudgeWeek),
  };
};
