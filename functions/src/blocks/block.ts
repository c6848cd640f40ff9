import type { Transaction } from "firebase-admin/firestore";
import type { MatchDocument } from "../../../domain/documents/match";
import type { ProfileDocument } from "../../../domain/documents/profile";
import { DaylitError } from "../../../domain/errors";
import { lockUser } from "../authorization";
import { getTimestamp, type Dependencies } from "../dependencies";
import {
  findEntry,
  getBatches,
  removeNudger,
  type BatchDocument,
} from "../discovery/batchDocument";
import { prepareMatchesEnd } from "../matches/prepareMatchesEnd";
import { getAnswerId, getNudges, type NudgeDocument } from "../nudges/nudgeDocuments";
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

const HIDDEN_PROFILE_NAME = "Unavailable profile";

/** Reads the profile `profileId` and its owner. A hidden profile can be blocked like any other. */
async function lockTarget(
  { collections }: Dependencies,
  transaction: Transaction,
  profileId: string,
) {
  const profileSnapshot = await transaction.get(collections.profiles.doc(profileId));
  const profile = requireData(profileSnapshot, "profile_unavailable");
  const ownerSnapshot = await transaction.get(collections.users.doc(profile.userId));
  const owner = requireData(ownerSnapshot, "profile_unavailable");
  if (owner.status === "deleted") throw new DaylitError("profile_unavailable");
  return { profile, owner };
}

/** Returns the name for the Blocked list: the current one only if the blocker could see it today. */
function selectDisplayName(
  { clock }: Dependencies,
  profile: ProfileDocument,
  { matches, batches }: { matches: MatchDocument[]; batches: BatchDocument[] },
  isBlockedByOwner: boolean,
): string {
  const match = matches.find(({ profileIds }) => profileIds.includes(profile.id));
  if (match?.state === "active") return profile.displayName;
  if (match) return match.displayNames[profile.id] ?? HIDDEN_PROFILE_NAME;

  const wasDrawnToday = batches.some(
    (batch) => clock.now() < batch.endsAt.toMillis() && findEntry(batch, profile.id),
  );
  return wasDrawnToday || (profile.visible && !isBlockedByOwner)
    ? profile.displayName
    : HIDDEN_PROFILE_NAME;
}

function cancelNudge(
  dependencies: Dependencies,
  transaction: Transaction,
  { fromProfileId, toProfileId }: NudgeDocument,
  batches: BatchDocument[],
): void {
  const reference = getNudges(dependencies).doc(getAnswerId(fromProfileId, toProfileId));
  transaction.update(reference, { state: "cancelled" });
  const batch = batches.find(({ profileId }) => profileId === toProfileId);
  if (batch) {
    transaction.set(getBatches(dependencies).doc(toProfileId), removeNudger(batch, fromProfileId));
  }
}

export const block: Handler<"block"> = (dependencies, caller, { profileId }) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    const user = await lockUser(dependencies, transaction, caller.id, "unbanned");
    const reference = getBlocks(dependencies).doc(getBlockId(user.id, profileId));
    if ((await transaction.get(reference)).exists) return;

    const { profile, owner } = await lockTarget(dependencies, transaction, profileId);
    if (owner.id === user.id) throw new DaylitError("invalid_input");
    const pair = await readPairDocuments(dependencies, transaction, user, owner);
    // The caller's own blocks must not affect the name, or it would link the owner's two profiles.
    const reverseBlocks = await readDocuments(
      transaction,
      listPossibleBlockIds(owner, user).map((id) => getBlocks(dependencies).doc(id)),
    );
    const endMatches = await prepareMatchesEnd(dependencies, transaction, user, pair.matches);

    transaction.create(reference, {
      blockerUserId: user.id,
      blockedUserId: owner.id,
      blockedProfileId: profileId,
      displayName: selectDisplayName(dependencies, profile, pair, reverseBlocks.length > 0),
      createdAt: getTimestamp(dependencies.clock),
    });
    transaction.set(getSeparations(dependencies).doc(getSeparationId(user.id, owner.id)), {
      userIds: [user.id, owner.id],
    });
    endMatches();
    for (const nudge of pair.nudges) cancelNudge(dependencies, transaction, nudge, pair.batches);
  });
