import { isDeepStrictEqual } from "node:util";
import { GrpcStatus, type DocumentSnapshot } from "firebase-admin/firestore";
import type { UserDocument } from "../../../domain/documents/user";
import { DaylitError } from "../../../domain/errors";
import { requireActiveProfileId } from "../authorization";
import type { Dependencies } from "../dependencies";
import { readDueNudges, type NudgeSnapshot } from "../nudges/evaluateNudges";
import { resolveNudgeWeek } from "../nudges/nudgeWeek";
import { getBatches, resolveBatch, type BatchDocument } from "./batchDocument";
import { isVisible, type MatchableProfile } from "./eligibility";

const MAX_ATTEMPTS = 5;
const CONFLICT_STATUSES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

export interface BatchContext {
  viewer: MatchableProfile;
  batch: BatchDocument;
  /** The first page of the Nudges that have not been evaluated today. */
  dueNudges: NudgeSnapshot[];
}

export interface BatchUpdate {
  batch: BatchDocument;
  evaluatedNudges: NudgeSnapshot[];
}

/** Writes `update` atomically. Returns false if a document has changed since it was read. */
async function commitUpdate(
  { firestore }: Dependencies,
  stored: DocumentSnapshot<BatchDocument>,
  { batch, evaluatedNudges }: BatchUpdate,
): Promise<boolean> {
  const writes = firestore.batch();
  if (stored.exists) writes.update(stored.ref, { ...batch }, { lastUpdateTime: stored.updateTime });
  else writes.create(stored.ref, batch);
  for (const nudge of evaluatedNudges) {
    writes.update(
      nudge.ref,
      { evaluatedUntil: batch.endsAt },
      { lastUpdateTime: nudge.updateTime },
    );
  }
  try {
    await writes.commit();
    return true;
  } catch (error) {
    if (error instanceof Error && "code" in error && CONFLICT_STATUSES.includes(error.code)) {
      return false;
    }
    throw error;
  }
}

/**
 * Applies `computeUpdate` to today's batch of `user` with optimistic concurrency: on a conflict it
 * reads and computes again. A transaction would lock every profile that the draw reads.
 */
export async function updateBatch<Update extends BatchUpdate>(
  dependencies: Dependencies,
  user: UserDocument,
  dueNudgeLimit: number,
  computeUpdate: (dependencies: Dependencies, context: BatchContext) => Promise<Update>,
): Promise<Update> {
  const profileId = requireActiveProfileId(user);
  const { timeZone } = resolveNudgeWeek(user, dependencies.clock.now());

  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const [profile, stored, dueNudges] = await Promise.all([
      dependencies.collections.profiles.doc(profileId).get(),
      getBatches(dependencies).doc(profileId).get(),
      readDueNudges(dependencies, profileId, dueNudgeLimit),
    ]);
    const viewer = profile.data();
    if (!isVisible(viewer)) throw new DaylitError("profile_hidden");

    const batch = resolveBatch(dependencies, profileId, timeZone, stored.data());
    const update = await computeUpdate(dependencies, { viewer, batch, dueNudges });
    const isUnchanged =
      update.evaluatedNudges.length === 0 && isDeepStrictEqual(update.batch, batch);
    if (isUnchanged || (await commitUpdate(dependencies, stored, update))) return update;
  }
  throw new DaylitError("too_many_requests");
}
