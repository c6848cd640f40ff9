import { getOtherProfileId } from "../../../domain/documents/match";
import { requireActiveProfileId } from "../authorization";
import { buildCard } from "../profiles/buildCard";
import type { Handler } from "../serverModule";
import { readDocuments } from "../transactions";

export const listMatchCards: Handler<"listMatchCards"> = async (dependencies, user) => {
  const { firestore, collections } = dependencies;
  const profileId = requireActiveProfileId(user);
  const result = await collections.matches
    .where("profileIds", "array-contains", profileId)
    .where("state", "==", "active")
    .get();
  const matches = result.docs.map((snapshot) => snapshot.data());
  const references = matches.map((match) =>
    collections.profiles.doc(getOtherProfileId(match, profileId)),
  );
  const profiles = await readDocuments(firestore, references);

  const entries = matches.map(async (match) => {
    const profile = profiles.find(({ id }) => match.profileIds.includes(id));
    return profile && ([match.id, await buildCard(dependencies, profile, match.band)] as const);
  });
  return Object.fromEntries((await Promise.all(entries)).filter((entry) => entry !== undefined));
};
