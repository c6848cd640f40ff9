import { insertNudge } from "../../dev/samples/insertNudge";

export function listProfileIds(items) {
  return items.map((item) => item.profileId);
}

/** Calls `buildBatch` as the app does: again for as long as the search continues. */
export async function openDiscover(backend, member) {
  let batch;
  do {
    batch = await backend.callAs(member, "buildBatch");
  } while (batch.isSearching);
  return batch;
}

/** Opens Discover and returns the profile ids of its cards, in order. */
export async function listCardIds(backend, member) {
  return listProfileIds((await openDiscover(backend, member)).cards);
}

/** Calls `name`, such as "nudge" or "block", as `member` on the profile of `target`. */
export function callOnProfile(backend, member, name, target) {
  return backend.callAs(member, name, { profileId: target.profileId });
}

/** Stores a Nudge from each of `senders` to `recipient`. */
export async function insertNudges(backend, senders, recipient) {
  await Promise.all(
    senders.map((sender) =>
      insertNudge(backend.dependencies, sender.profileId, recipient.profileId),
    ),
  );
}

/** Matches two members through their Nudges and returns the match id. */
export async function matchMembers(backend, member, otherMember) {
  await insertNudge(backend.dependencies, member.profileId, otherMember.profileId);
  return insertNudge(backend.dependencies, otherMember.profileId, member.profileId);
}

/** Saves the profile of a member from `insertMembers` with `changes`. */
export function editProfile(backend, member, changes) {
  const details = { ...member, ...changes };
  return backend.callAs(member, "saveProfile", { profileId: member.profileId, details });
}

export function switchMode(backend, member, mode) {
  return backend.callAs(member, "switchMode", { mode, confirmation: "SWITCH" });
}

export async function countUnansweredNudges(backend, member) {
  return (await backend.callAs(member, "listNudgesReceived")).unansweredCount;
}
