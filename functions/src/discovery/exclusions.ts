import { FieldPath } from "firebase-admin/firestore";
import type { ProfileDocument } from "../../../domain/documents/profile";
import { getSeparationId, getSeparations } from "../blocks/blockDocuments";
import type { Dependencies } from "../dependencies";
import { getAnswerId, getAnswers } from "../nudges/nudgeDocuments";
import { readDocuments } from "../transactions";

const MAX_IN_FILTER_VALUES = 30;

/**
 * Returns the `profiles` that no block separates from `viewer`. Blocks are rare, and a query costs
 * one read for 30 misses where lookups cost 30.
 */
export async function filterUnblockedProfiles<Profile extends ProfileDocument>(
  dependencies: Dependencies,
  viewer: ProfileDocument,
  profiles: Profile[],
): Promise<Profile[]> {
  const getId = (profile: Profile) => getSeparationId(viewer.userId, profile.userId);
  const queries = [];
  for (let start = 0; start < profiles.length; start += MAX_IN_FILTER_VALUES) {
    const ids = profiles.slice(start, start + MAX_IN_FILTER_VALUES).map(getId);
    queries.push(getSeparations(dependencies).where(FieldPath.documentId(), "in", ids).get());
  }
  const separations = (await Promise.all(queries)).flatMap((result) => result.docs);
  const separationIds = new Set(separations.map((separation) => separation.id));
  return profiles.filter((profile) => !separationIds.has(getId(profile)));
}

/** Returns the `profiles` that are unblocked and that `viewer` has neither Nudged nor passed on. */
export async function filterDrawableProfiles<Profile extends ProfileDocument>(
  dependencies: Dependencies,
  viewer: ProfileDocument,
  profiles: Profile[],
): Promise<Profile[]> {
  const answerReferences = profiles.map((profile) =>
    getAnswers(dependencies).doc(getAnswerId(viewer.id, profile.id)),
  );
  const [unblocked, answers] = await Promise.all([
    filterUnblockedProfiles(dependencies, viewer, profiles),
    readDocuments(dependencies.firestore, answerReferences),
  ]);
  const answeredIds = new Set(answers.map((answer) => answer.toProfileId));
  return unblocked.filter((profile) => !answeredIds.has(profile.id));
}
