import type { Handler } from "../serverModule";

/** Lists both modes: a member must not have to switch back in order to report someone. */
export const listPastMatches: Handler<"listPastMatches"> = async ({ collections }, caller) => {
  const ownProfileIds = Object.values(caller.profileIds);
  if (ownProfileIds.length === 0) return [];
  const result = await collections.matches
    .where("profileIds", "array-contains-any", ownProfileIds)
    .where("state", "in", ["paused", "ended"])
    .get();

  return result.docs
    .map((snapshot) => {
      const { profileAId, profileBId, displayNames, createdAt } = snapshot.data();
      const profileId = ownProfileIds.includes(profileAId) ? profileBId : profileAId;
      const displayName = displayNames[profileId] ?? null;
      return { profileId, displayName, matchedAtMs: createdAt.toMillis() };
    })
    .sort((first, second) => second.matchedAtMs - first.matchedAtMs);
};
