import { FieldPath, type CollectionReference } from "firebase-admin/firestore";
import type { ProfileDocument } from "../../../domain/documents/profile";
import { getSeparationId, getSeparations } from "../blocks/blockDocuments";
import type { Dependencies } from "../dependencies";
import { getAnswerId, getNudges, getPasses } from "../nudges/nudgeDocuments";

const MAX_IN_FILTER_VALUES = 30;

/** Returns those of `ids` that exist. A query costs one read for 30 misses; lookups cost 30. */
async function findExistingIds(collection: CollectionReference, ids: string[]) {
  const queries = [];
  for (let start = 0; start < ids.length; start += MAX_IN_FILTER_VALUES) {
    const chunk = ids.slice(start, start + MAX_IN_FILTER_VALUES);
    queries.push(collection.where(FieldPath.documentId(), "in", chunk).select().get());
  }
  const results = await Promise.all(queries);
  return new Set(results.flatMap((result) => result.docs.map((snapshot) => snapshot.id)));
}

/** Returns the `profiles` that no block separates from `viewer`. */
export async function filterUnblocked<Profile extends ProfileDocument>(
  dependencies: Dependencies,
  viewer: ProfileDocument,
  profiles: Profile[],
): Promise<Profile[]> {
  const getId = (profile: Profile) => getSeparationId(viewer.userId, profile.userId);
  const separationIds = await findExistingIds(getSeparations(dependencies), profiles.map(getId));
  return profiles.filter((profile) => !separationIds.has(getId(profile)));
}

/** Returns the `profiles` that are unblocked and that `viewer` has neither Nudged nor passed on. */
export async function filterDrawable<Profile extends ProfileDocument>(
  dependencies: Dependencies,
  viewer: ProfileDocument,
  profiles: Profile[],
): Promise<Profile[]> {
  const getId = (profile: Profile) => getAnswerId(viewer.id, profile.id);
  const [unblocked, nudgeIds, passIds] = await Promise.all([
    filterUnblocked(dependencies, viewer, profiles),
    findExistingIds(getNudges(dependencies), profiles.map(getId)),
    findExistingIds(getPasses(dependencies), profiles.map(getId)),
  ]);
  return unblocked.filter(
    (profile) => !nudgeIds.has(getId(profile)) && !passIds.has(getId(profile)),
  );
}
