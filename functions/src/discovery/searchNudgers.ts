import { BATCH_SIZE } from "../../../domain/limits";
import type { Dependencies } from "../dependencies";
import {
  evaluateNudges,
  MAX_NUDGERS_PER_DAY,
  readDueNudges,
  type NudgeSnapshot,
} from "../nudges/evaluateNudges";
import { findEntry, getDailySeed, type BatchDocument, type Nudger } from "./batchDocument";
import { isEligible, type MatchableProfile } from "./eligibility";
import { readMatchableProfiles } from "./readMatchableProfiles";
import { shuffleBySeed } from "./seededRandom";
import type { BatchContext } from "./updateBatch";

export const FIRST_NUDGE_PAGE_SIZE = BATCH_SIZE;
const NUDGE_PAGE_SIZE = 40;
const MAX_EVALUATIONS_PER_CALL = FIRST_NUDGE_PAGE_SIZE + 2 * NUDGE_PAGE_SIZE;
/** The Nudge and its sender's profile. */
const READS_PER_EVALUATION = 2;

export interface NudgerResult {
  /** Eligible nudgers who are not in the batch. There can be more than it has room for. */
  candidates: MatchableProfile[];
  nudgers: Nudger[];
  evaluatedNudges: NudgeSnapshot[];
  hasMore: boolean;
}

/** An uncounted nudger can only become eligible by an edit, which must not change a full batch. */
function listUndrawnNudgers(batch: BatchDocument): Nudger[] {
  const isShort = batch.entries.length < BATCH_SIZE;
  return batch.nudgers.filter(
    ({ profileId, isCounted }) => (isCounted || isShort) && !findEntry(batch, profileId),
  );
}

function filterCandidates(
  { clock }: Dependencies,
  { viewer, batch }: BatchContext,
  senders: MatchableProfile[],
): MatchableProfile[] {
  return senders.filter(
    (sender) => !findEntry(batch, sender.id) && isEligible(viewer, sender, clock.now()),
  );
}

/** Searches the nudgers that an earlier call evaluated today. */
async function searchEvaluatedNudgers(
  dependencies: Dependencies,
  context: BatchContext,
  targetCount: number,
): Promise<MatchableProfile[]> {
  const { batch } = context;
  const queue = shuffleBySeed(
    dependencies.settings,
    getDailySeed(batch),
    listUndrawnNudgers(batch),
  );
  const candidates: MatchableProfile[] = [];
  let pageSize = FIRST_NUDGE_PAGE_SIZE;
  while (queue.length > 0 && candidates.length < targetCount) {
    const senders = await readMatchableProfiles(dependencies, queue.splice(0, pageSize));
    candidates.push(...filterCandidates(dependencies, context, senders));
    pageSize = NUDGE_PAGE_SIZE;
  }
  return candidates;
}

/** Evaluates due Nudges until `targetCount` of their senders are candidates. */
async function searchDueNudges(
  dependencies: Dependencies,
  context: BatchContext,
  targetCount: number,
): Promise<NudgerResult> {
  const { viewer } = context;
  const candidates: MatchableProfile[] = [];
  const evaluatedNudges: NudgeSnapshot[] = [];
  let { batch } = context;
  let hasMore = targetCount > 0;

  while (hasMore && evaluatedNudges.length < MAX_EVALUATIONS_PER_CALL) {
    const lastNudge = evaluatedNudges.at(-1);
    const pageSize = lastNudge ? NUDGE_PAGE_SIZE : FIRST_NUDGE_PAGE_SIZE;
    const page = lastNudge
      ? await readDueNudges(dependencies, viewer.id, pageSize, lastNudge)
      : context.dueNudges;
    const evaluation = await evaluateNudges(dependencies, viewer, batch, page);
    batch = evaluation.batch;
    evaluatedNudges.push(...evaluation.evaluatedNudges);
    candidates.push(...filterCandidates(dependencies, context, evaluation.senders));
    hasMore =
      page.length === pageSize &&
      candidates.length < targetCount &&
      batch.nudgers.length < MAX_NUDGERS_PER_DAY;
  }
  return { candidates, nudgers: batch.nudgers, evaluatedNudges, hasMore };
}

/** Returns an upper bound of the documents that `searchNudgers` reads, `dueNudges` included. */
export function getMaxNudgerReads({ batch, dueNudges }: BatchContext): number {
  const evaluationCount =
    dueNudges.length < FIRST_NUDGE_PAGE_SIZE ? dueNudges.length : MAX_EVALUATIONS_PER_CALL;
  return listUndrawnNudgers(batch).length + READS_PER_EVALUATION * evaluationCount;
}

/**
 * Finds nudgers for the slots that are free or hold an unanswered card of a non-nudger. It needs
 * no exclusion lookups, because an answer or a block takes a Nudge out of the unanswered state.
 */
export async function searchNudgers(
  dependencies: Dependencies,
  context: BatchContext,
): Promise<NudgerResult> {
  const fixedEntries = context.batch.entries.filter(
    (entry) => entry.isAnswered || entry.isPrioritized,
  );
  const targetCount = BATCH_SIZE - fixedEntries.length;
  const evaluatedCandidates = await searchEvaluatedNudgers(dependencies, context, targetCount);
  const evaluationResult = await searchDueNudges(
    dependencies,
    context,
    targetCount - evaluatedCandidates.length,
  );
  return {
    ...evaluationResult,
    candidates: [...evaluatedCandidates, ...evaluationResult.candidates],
  };
}
