import { DAY_MS } from "../../../domain/time";
import { lockUser } from "../authorization";
import { getBatches } from "../discovery/batchDocument";
import { prepareRateLimit, type RateLimit } from "../rateLimits";
import type { Handler } from "../serverModule";
import { readDocuments, requireData } from "../transactions";
import {
  getBlockId,
  getBlocks,
  getSeparationId,
  getSeparations,
  listPossibleBlockIds,
} from "./blockDocuments";
import { readPairDocuments } from "./readPairDocuments";

/** Limits how often a member can block and unblock to test whether two profiles are one person. */
const UNBLOCK_LIMIT: RateLimit = {
  name: "unblocks",
  maxCount: 5,
  windowMs: DAY_MS,
  errorCode: "too_many_requests",
};

export const unblock: Handler<"unblock"> = (dependencies, caller, { profileId }) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    const blocks = getBlocks(dependencies);
    const user = await lockUser(dependencies, transaction, caller.id);
    const reference = blocks.doc(getBlockId(user.id, profileId));
    const block = (await transaction.get(reference)).data();
    if (!block) return;

    const ownerReference = dependencies.collections.users.doc(block.blockedUserId);
    const owner = requireData(await transaction.get(ownerReference), "profile_unavailable");
    const blockIds = [...listPossibleBlockIds(user, owner), ...listPossibleBlockIds(owner, user)];
    const blockReferences = blockIds.map((id) => blocks.doc(id));
    const [pairBlocks, { matches, batches }] = await Promise.all([
      readDocuments(transaction, blockReferences),
      readPairDocuments(dependencies, transaction, user, owner),
    ]);
    const countUnblock = await prepareRateLimit(dependencies, transaction, UNBLOCK_LIMIT, user.id);

    countUnblock();
    transaction.delete(reference);
    const staysSeparated = pairBlocks.length > 1 || matches.length > 0;
    if (staysSeparated) return;

    transaction.delete(getSeparations(dependencies).doc(getSeparationId(user.id, owner.id)));
    // Earlier searches skipped the other person, so a short batch has to search again.
    for (const batch of batches) {
      transaction.update(getBatches(dependencies).doc(batch.profileId), { search: null });
    }
  });
