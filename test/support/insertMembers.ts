import { randomUUID } from "node:crypto";
import { buildUser } from "../../functions/src/accounts/buildUser";
import { getTimestamp } from "../../functions/src/dependencies";
import { getAnswerId, getAnswers } from "../../functions/src/nudges/nudgeDocuments";
import { buildEmptyProfile } from "../../functions/src/profiles/buildEmptyProfile";
import { writeProfile } from "../../functions/src/profiles/writeProfile";
import { switchMode } from "./matchingActions";
import { LISBON } from "./positions";

const ITEMS_PER_COMMIT = 250;

/** Any two members with these values are eligible for each other. */
const DEFAULT_MEMBER = {
  mode: "relationship",
  birthDate: "1996-05-14",
  timeZone: "UTC",
  position: LISBON,
  displayName: "Maya",
  bio: "Runs slowly, reads quickly, and knows where to find the best custard tart in town.",
  gender: "woman",
  interestedIn: ["woman"],
  ageMin: 18,
  ageMax: 99,
  maxDistanceKm: 50,
};

async function commitInChunks(backend, items, addWrites) {
  for (let start = 0; start < items.length; start += ITEMS_PER_COMMIT) {
    const writes = backend.firestore.batch();
    for (const item of items.slice(start, start + ITEMS_PER_COMMIT)) addWrites(writes, item);
    await writes.commit();
  }
}

function buildProfile(user, member) {
  const { displayName, bio, gender, interestedIn, ageMin, ageMax, maxDistanceKm } = member;
  return {
    ...buildEmptyProfile(user, member.mode, member.position),
    displayName,
    bio,
    gender,
    interestedIn,
    ageMin,
    ageMax,
    maxDistanceKm,
    id: member.profileId,
    isComplete: true,
    photos: [{ id: randomUUID(), status: "approved", rejectReason: null }],
  };
}

/**
 * Stores a user and a visible profile for each element of `overridesList`. Much faster than
 * `createMember`, because it stores no Auth account, location document or photo file.
 */
export async function insertMembers(backend, overridesList) {
  const members = overridesList.map((overrides) => ({
    userId: randomUUID(),
    profileId: randomUUID(),
    ...DEFAULT_MEMBER,
    ...overrides,
  }));
  await commitInChunks(backend, members, (writes, member) => {
    const user = {
      ...buildUser({ ...member, id: member.userId }, backend.clock.now()),
      activeMode: member.mode,
      activeProfileId: member.profileId,
      profileIds: { [member.mode]: member.profileId },
      hasLocation: true,
    };
    writes.set(backend.collections.users.doc(user.id), user);
    writeProfile(backend.dependencies, writes, user, buildProfile(user, member));
  });
  return members;
}

/** Stores `count` members who are all eligible for each other. */
export function insertEligibleMembers(backend, count, overrides = {}) {
  return insertMembers(backend, Array(count).fill(overrides));
}

/** Stores passes by `member` on `targets`, as if made on earlier days. */
export function insertPasses(backend, member, targets) {
  return commitInChunks(backend, targets, (writes, target) => {
    writes.set(getAnswers(backend).doc(getAnswerId(member.profileId, target.profileId)), {
      kind: "pass",
      fromProfileId: member.profileId,
      toProfileId: target.profileId,
      band: "5 km",
      createdAt: getTimestamp(backend.clock),
    });
  });
}

/** Switches `member` to `mode`, makes that profile visible, and returns the member in that mode. */
export async function switchToVisibleProfile(backend, member, mode, overrides = {}) {
  await switchMode(backend, member, mode);
  const user = await backend.readUser(member);
  const profileId = user.activeProfileId;
  const switched = { ...DEFAULT_MEMBER, ...member, ...overrides, mode, profileId };
  await commitInChunks(backend, [switched], (writes) => {
    writeProfile(backend.dependencies, writes, user, buildProfile(user, switched));
  });
  return switched;
}
