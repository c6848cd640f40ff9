import type { Transaction } from "firebase-admin/firestore";
import type { MatchDocument } from "../../../domain/documents/match";
import type { UserDocument } from "../../../domain/documents/user";
import { isAvailableInMode } from "../../../domain/visibility";
import { prepareLiveCallEnd } from "../calls/prepareLiveCallEnd";
import type { Dependencies } from "../dependencies";
import { readProfiles } from "../profiles/readProfiles";
import { writeProfile } from "../profiles/writeProfile";
import { readDocuments, type ApplyWrites } from "../transactions";
import { readOpenMatches } from "./readOpenMatches";

/** Returns those of `matches` in which both `user` and the other person are available. */
async function filterAvailableMatches(
  { collections }: Dependencies,
  transaction: Transaction,
  user: UserDocument,
  matches: MatchDocument[],
): Promise<MatchDocument[]> {
  const candidates = matches.filter((match) => isAvailableInMode(user, match.mode));
  const otherProfiles = await readDocuments(
    transaction,
    candidates
      .flatMap((match) => match.profileIds)
      .filter((id) => id !== user.activeProfileId)
      .map((id) => collections.profiles.doc(id)),
  );
  const otherUsers = await readDocuments(
    transaction,
    otherProfiles.map((profile) => collections.users.doc(profile.userId)),
  );
  return candidates.filter((match) =>
    otherUsers.some(
      (other) =>
        isAvailableInMode(other, match.mode) &&
        match.profileIds.some((id) => id === other.activeProfileId),
    ),
  );
}

/** The other person keeps an active match as a read-only thread; a paused match stays hidden. */
function buildDeletionUpdate(
  match: MatchDocument,
  deletedUser: UserDocument,
): Partial<MatchDocument> {
  const isOtherProfile = (profileId: string) => profileId !== deletedUser.profileIds[match.mode];
  const names = Object.entries(match.displayNames).filter(([profileId]) =>
    isOtherProfile(profileId),
  );
  return {
    state: "ended",
    viewerProfileIds: match.viewerProfileIds.filter(isOtherProfile),
    displayNames: Object.fromEntries(names),
    unseenProfileIds: [],
  };
}

/**
 * Applies `changes` (mode, status or hold) to `user` with all that follows from them: profile
 * visibility, the state of each match, and ending a live call whose match is lost.
 */
export async function prepareAvailabilityChange(
  dependencies: Dependencies,
  transaction: Transaction,
  user: UserDocument,
  changes: Partial<UserDocument>,
): Promise<ApplyWrites> {
  const { collections } = dependencies;
  const updatedUser = { ...user, ...changes };
  const profiles = await readProfiles(dependencies, transaction, user);
  const matches = await readOpenMatches(dependencies, transaction, user);
  const available = await filterAvailableMatches(dependencies, transaction, updatedUser, matches);
  const keepsCall = available.some((match) => match.id === user.liveCall?.matchId);
  const endCall = keepsCall ? null : await prepareLiveCallEnd(dependencies, transaction, user);

  return () => {
    transaction.update(collections.users.doc(user.id), changes);
    for (const profile of profiles) writeProfile(dependencies, transaction, updatedUser, profile);
    for (const match of matches) {
      const reference = collections.matches.doc(match.id);
      if (updatedUser.status === "deleted") {
        transaction.update(reference, buildDeletionUpdate(match, user));
        continue;
      }
      const state = available.includes(match) ? "active" : "paused";
      if (state === match.state) continue;
      const viewerProfileIds = state === "active" ? match.profileIds : [];
      transaction.update(reference, { state, viewerProfileIds });
    }
    endCall?.();
  };
}
