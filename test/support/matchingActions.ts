import { insertNudge } from "../../dev/samples/insertNudge";
import { getErrorCode } from "../../domain/errors";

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

/** Stores two members and matches them through their Nudges. */
export async function insertMatchedPair(backend) {
  const [maya, ines] = await Promise.all(
    ["Maya", "Inês"].map((displayName) => backend.createMember({ displayName })),
  );
  await insertNudge(backend.dependencies, maya.profileId, ines.profileId);
  const matchId = await insertNudge(backend.dependencies, ines.profileId, maya.profileId);
  return { maya, ines, matchId };
}

/** Resolves to "ok" or to the error code of `call`. */
export function getOutcome(call) {
  return call.then(() => "ok", getErrorCode);
}

export function moveMember(backend, member, position) {
  return backend.callAs(member, "saveLocation", { ...position, source: "gps" });
}

export async function editProfile(backend, member, changes) {
  const details = { ...(await backend.readProfile(member)), ...changes };
  return backend.callAs(member, "saveProfile", { profileId: member.profileId, details });
}

export function switchMode(backend, member, mode) {
  return backend.callAs(member, "switchMode", { mode, confirmation: "SWITCH" });
}

/** Switches `member` to Hookups and returns the member with that mode's profile id. */
export async function switchToHookups(backend, member) {
  await switchMode(backend, member, "hookups");
  const { activeProfileId } = await backend.readUser(member);
  return { ...member, mode: "hookups", profileId: activeProfileId };
}

export async function countUnansweredNudges(backend, member) {
  return (await backend.callAs(member, "listNudgesReceived")).unansweredCount;
}
