import { describe, expect } from "vitest";
import { HOUR_MS } from "../../../domain/time";
import { test } from "../../support/backendTest";
import { insertEligibleMembers, switchToVisibleProfile } from "../../support/insertMembers";
import {
  callOnProfile,
  countUnansweredNudges,
  editProfile,
  insertMatchedPair,
  insertNudges,
  listCardIds,
  switchMode,
} from "../../support/matchingActions";
import { sanctionMember } from "../../support/moderation";

async function listBothBatches(backend, member, otherMember) {
  return [...(await listCardIds(backend, member)), ...(await listCardIds(backend, otherMember))];
}

/** Has Maya block both profiles of one person, an hour apart. Both end up in Hookups mode. */
async function blockBothProfiles(backend) {
  const [maya, firstProfile] = await insertEligibleMembers(backend, 2, { displayName: "Inês" });
  await callOnProfile(backend, maya, "block", firstProfile);
  backend.clock.advanceTime(HOUR_MS);
  await switchToVisibleProfile(backend, maya, "hookups");
  const secondProfile = await switchToVisibleProfile(backend, firstProfile, "hookups", {
    displayName: "Nes",
  });
  await callOnProfile(backend, maya, "block", secondProfile);
  return { maya, firstProfile, secondProfile };
}

describe("block", () => {
  test("ends and hides the match", async ({ backend }) => {
    const { maya, ines, matchId } = await insertMatchedPair(backend);
    await callOnProfile(backend, maya, "block", ines);
    expect(await backend.readMatch(matchId)).toMatchObject({
      state: "ended",
      viewerProfileIds: [],
    });
  });

  test("ends a paused match in the other mode", async ({ backend }) => {
    const { maya, ines, matchId } = await insertMatchedPair(backend);
    await switchMode(backend, maya, "hookups");
    const otherProfile = await switchToVisibleProfile(backend, ines, "hookups");
    await callOnProfile(backend, maya, "block", otherProfile);

    expect(await backend.readMatch(matchId)).toMatchObject({ state: "ended" });
  });

  test("hides both people in a mode that they join later", async ({ backend }) => {
    const [maya, ines] = await insertEligibleMembers(backend, 2);
    await callOnProfile(backend, maya, "block", ines);
    await switchToVisibleProfile(backend, maya, "hookups");
    await switchToVisibleProfile(backend, ines, "hookups");

    expect(await listBothBatches(backend, maya, ines)).toEqual([]);
  });

  test("works for a suspended member", async ({ backend }) => {
    const { maya, ines, matchId } = await insertMatchedPair(backend);
    await sanctionMember(backend, maya, { action: "suspend", dayCount: 3 });
    await callOnProfile(backend, maya, "block", ines);

    expect(await backend.readMatch(matchId)).toMatchObject({ state: "ended" });
  });

  test("refuses the caller's own profile", async ({ backend }) => {
    const [maya] = await insertEligibleMembers(backend, 1);
    await expect(callOnProfile(backend, maya, "block", maya)).rejects.toThrow("invalid_input");
  });
});

describe("the Blocked list", () => {
  test("keeps the name from the time of the first block", async ({ backend }) => {
    const [maya, ines] = await insertEligibleMembers(backend, 2, { displayName: "Inês" });
    await callOnProfile(backend, maya, "block", ines);
    await editProfile(backend, ines, { displayName: "Someone else" });
    await callOnProfile(backend, maya, "block", ines);

    expect(await backend.callAs(maya, "listBlocks")).toMatchObject([{ displayName: "Inês" }]);
  });

  test("does not reveal the new name of a lost match", async ({ backend }) => {
    const { maya, ines, matchId } = await insertMatchedPair(backend);
    await backend.callAs(ines, "unmatch", { matchId });
    await editProfile(backend, ines, { displayName: "New name" });
    await callOnProfile(backend, maya, "block", ines);

    expect(await backend.callAs(maya, "listBlocks")).toMatchObject([{ displayName: "Inês" }]);
  });

  test("does not reveal the name of someone who blocked the caller first", async ({ backend }) => {
    const [maya, ines] = await insertEligibleMembers(backend, 2);
    await callOnProfile(backend, ines, "block", maya);
    await callOnProfile(backend, maya, "block", ines);

    expect(await backend.callAs(maya, "listBlocks")).toMatchObject([
      { displayName: "Unavailable profile" },
    ]);
  });

  test("shows two profiles of one person as two people, newest first", async ({ backend }) => {
    const { maya, firstProfile, secondProfile } = await blockBothProfiles(backend);
    const nowMs = backend.clock.now();

    expect(await backend.callAs(maya, "listBlocks")).toEqual([
      { profileId: secondProfile.profileId, displayName: "Nes", blockedAtMs: nowMs },
      { profileId: firstProfile.profileId, displayName: "Inês", blockedAtMs: nowMs - HOUR_MS },
    ]);
  });
});

describe("unblock", () => {
  test("lets two people who never matched be drawn on the same day", async ({ backend }) => {
    const [maya, ines] = await insertEligibleMembers(backend, 2);
    backend.clock.advanceTime(HOUR_MS);
    await callOnProfile(backend, maya, "block", ines);
    expect(await listBothBatches(backend, maya, ines)).toEqual([]);

    await callOnProfile(backend, maya, "unblock", ines);
    expect(await listBothBatches(backend, maya, ines)).toEqual([ines.profileId, maya.profileId]);
  });

  test("leaves the block of the person's other profile in force", async ({ backend }) => {
    const { maya, firstProfile, secondProfile } = await blockBothProfiles(backend);
    await callOnProfile(backend, maya, "unblock", secondProfile);

    expect(await backend.callAs(maya, "listBlocks")).toMatchObject([
      { profileId: firstProfile.profileId },
    ]);
    expect(await listBothBatches(backend, maya, secondProfile)).toEqual([]);
  });

  test("leaves the other person's block in force", async ({ backend }) => {
    const [maya, ines] = await insertEligibleMembers(backend, 2);
    await callOnProfile(backend, maya, "block", ines);
    await callOnProfile(backend, ines, "block", maya);
    await callOnProfile(backend, maya, "unblock", ines);

    expect(await listBothBatches(backend, maya, ines)).toEqual([]);
  });

  test("is refused the sixth time in a day", async ({ backend }) => {
    const [maya, ...others] = await insertEligibleMembers(backend, 7);
    for (const other of others) await callOnProfile(backend, maya, "block", other);
    for (const other of others.slice(1)) await callOnProfile(backend, maya, "unblock", other);

    await expect(callOnProfile(backend, maya, "unblock", others[0])).rejects.toThrow(
      "too_many_requests",
    );
  });

  test("restores no Nudge", async ({ backend }) => {
    const [maya, ines] = await insertEligibleMembers(backend, 2);
    await insertNudges(backend, [ines], maya);
    await callOnProfile(backend, ines, "block", maya);
    await callOnProfile(backend, ines, "unblock", maya);
    await listCardIds(backend, maya);

    expect(await countUnansweredNudges(backend, maya)).toBe(0);
    expect(await callOnProfile(backend, maya, "nudge", ines)).toMatchObject({ matchId: null });
  });

  test("restores no match", async ({ backend }) => {
    const { maya, ines, matchId } = await insertMatchedPair(backend);
    await callOnProfile(backend, maya, "block", ines);
    await callOnProfile(backend, maya, "unblock", ines);

    expect(await backend.readMatch(matchId)).toMatchObject({ state: "ended" });
  });

  test("never lets a former match be drawn in the other mode", async ({ backend }) => {
    const { maya, ines } = await insertMatchedPair(backend);
    await callOnProfile(backend, maya, "block", ines);
    await callOnProfile(backend, maya, "unblock", ines);
    await switchToVisibleProfile(backend, maya, "hookups");
    await switchToVisibleProfile(backend, ines, "hookups");

    expect(await listBothBatches(backend, maya, ines)).toEqual([]);
  });
});
