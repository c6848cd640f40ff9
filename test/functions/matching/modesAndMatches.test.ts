import { describe, expect } from "vitest";
import { DAY_MS } from "../../../domain/time";
import { test } from "../../support/backendTest";
import { deleteAccount } from "../../support/deletion";
import {
  insertEligibleMembers,
  insertMembers,
  switchToVisibleProfile,
} from "../../support/insertMembers";
import {
  editProfile,
  insertMatchedPair,
  listCardIds,
  moveMember,
  switchMode,
} from "../../support/matchingActions";
import { createMatchedPair } from "../../support/messages";
import { PORTO } from "../../support/positions";

const COOLDOWN_MS = 7 * DAY_MS;

describe("switchMode", () => {
  test("starts an empty, hidden profile at the member's position", async ({ backend }) => {
    const [member] = await insertEligibleMembers(backend, 1);
    await switchMode(backend, member, "hookups");

    const { activeProfileId } = await backend.readUser(member);
    expect(await backend.readProfile({ profileId: activeProfileId })).toMatchObject({
      mode: "hookups",
      displayName: "",
      photos: [],
      visible: false,
      position: member.position,
    });
  });

  test("moves the member from one pool to the other", async ({ backend }) => {
    const [member, oldPeer, newPeer] = await insertMembers(backend, [{}, {}, { mode: "hookups" }]);
    const switched = await switchToVisibleProfile(backend, member, "hookups");

    expect(await listCardIds(backend, oldPeer)).toEqual([]);
    expect(await listCardIds(backend, newPeer)).toEqual([switched.profileId]);
    expect(await listCardIds(backend, member)).toEqual([newPeer.profileId]);
  });

  test("is refused until 7 days have passed", async ({ backend }) => {
    const [member] = await insertEligibleMembers(backend, 1);
    await switchMode(backend, member, "hookups");
    backend.clock.advanceTime(COOLDOWN_MS - 1);
    await expect(switchMode(backend, member, "relationship")).rejects.toThrow("switch_cooldown");

    backend.clock.advanceTime(1);
    await switchMode(backend, member, "relationship");
    expect(await backend.readProfile(member)).toMatchObject({ visible: true });
  });

  test("changes nothing when it is repeated", async ({ backend }) => {
    const [member] = await insertEligibleMembers(backend, 1);
    await switchMode(backend, member, "hookups");
    const user = await backend.readUser(member);
    backend.clock.advanceTime(DAY_MS);
    await switchMode(backend, member, "hookups");

    expect(await backend.readUser(member)).toEqual(user);
  });

  test("requires the typed confirmation", async ({ backend }) => {
    const [member] = await insertEligibleMembers(backend, 1);
    const call = backend.callAs(member, "switchMode", { mode: "hookups", confirmation: "yes" });
    await expect(call).rejects.toThrow("invalid_input");
  });
});

describe("a paused match", () => {
  test("resumes unchanged, and only when both people are back", async ({ backend }) => {
    const { maya, ines, matchId } = await insertMatchedPair(backend);
    const activeMatch = await backend.readMatch(matchId);
    await switchMode(backend, maya, "hookups");
    await switchMode(backend, ines, "hookups");
    backend.clock.advanceTime(COOLDOWN_MS);

    await switchMode(backend, maya, "relationship");
    expect(await backend.readMatch(matchId)).toMatchObject({
      state: "paused",
      viewerProfileIds: [],
    });
    await switchMode(backend, ines, "relationship");
    expect(await backend.readMatch(matchId)).toEqual(activeMatch);
  });

  test("never resumes after an unmatch", async ({ backend }) => {
    const { maya, ines, matchId } = await insertMatchedPair(backend);
    await switchMode(backend, maya, "hookups");
    await backend.callAs(ines, "unmatch", { matchId });
    backend.clock.advanceTime(COOLDOWN_MS);
    await switchMode(backend, maya, "relationship");

    expect(await backend.readMatch(matchId)).toMatchObject({
      state: "ended",
      viewerProfileIds: [],
    });
  });

  test("stays hidden when one person deletes their account", async ({ backend }) => {
    const { maya, matchId } = await createMatchedPair(backend);
    await switchMode(backend, maya, "hookups");
    await deleteAccount(backend, maya);

    expect(await backend.readMatch(matchId)).toBeUndefined();
  });
});

test("a match's card has the current profile and the band from when it was made", async ({
  backend,
}) => {
  const { maya, ines, matchId } = await insertMatchedPair(backend);
  await moveMember(backend, ines, PORTO);
  await editProfile(backend, ines, { bio: "New in town." });

  expect(await backend.callAs(maya, "listMatchCards")).toMatchObject({
    [matchId]: { profileId: ines.profileId, bio: "New in town.", band: "under 2 km" },
  });
});

test("acknowledgeMatch clears the match moment for the caller only", async ({ backend }) => {
  const { maya, ines, matchId } = await insertMatchedPair(backend);
  await backend.callAs(maya, "acknowledgeMatch", { matchId });
  expect(await backend.readMatch(matchId)).toMatchObject({ unseenProfileIds: [ines.profileId] });
});

test.for(["acknowledgeMatch", "unmatch"])("%s refuses a stranger", async (name, { backend }) => {
  const { matchId } = await insertMatchedPair(backend);
  const [stranger] = await insertEligibleMembers(backend, 1);
  await expect(backend.callAs(stranger, name, { matchId })).rejects.toThrow("match_unavailable");
});

test("unmatch removes the thread that a deleted account left", async ({ backend }) => {
  const { maya, theo, matchId } = await createMatchedPair(backend);
  await deleteAccount(backend, theo);
  expect(await backend.readMatch(matchId)).toMatchObject({ viewerProfileIds: [maya.profileId] });

  await backend.callAs(maya, "unmatch", { matchId });
  expect(await backend.readMatch(matchId)).toMatchObject({ viewerProfileIds: [] });
});
