import { describe, expect } from "vitest";
import { DAY_MS, HOUR_MS } from "../../../domain/time";
import { getBatches } from "../../../functions/src/discovery/batchDocument";
import { test } from "../../support/backendTest";
import { insertEligibleMembers, insertMembers } from "../../support/insertMembers";
import {
  callOnProfile,
  editProfile,
  listCardIds,
  listProfileIds,
  moveMember,
  openDiscover,
  switchMode,
} from "../../support/matchingActions";
import { LISBON, PORTO, SINTRA } from "../../support/positions";

describe("a full batch", () => {
  test("is the same on a second visit", async ({ backend }) => {
    const [viewer] = await insertEligibleMembers(backend, 15);
    const cardIds = await listCardIds(backend, viewer);

    expect(cardIds).toHaveLength(10);
    expect(await listCardIds(backend, viewer)).toEqual(cardIds);
  });

  test("has the same order when it is drawn again for the same day", async ({ backend }) => {
    const [viewer] = await insertEligibleMembers(backend, 15);
    const cardIds = await listCardIds(backend, viewer);
    await getBatches(backend).doc(viewer.profileId).delete();
    backend.clock.advanceTime(HOUR_MS);

    expect(await listCardIds(backend, viewer)).toEqual(cardIds);
  });

  test.for(["pass", "nudge", "block"])("gets no new card after a %s", async (name, { backend }) => {
    const [viewer] = await insertEligibleMembers(backend, 15);
    const [first, ...rest] = (await openDiscover(backend, viewer)).cards;
    await callOnProfile(backend, viewer, name, first);

    expect(await openDiscover(backend, viewer)).toMatchObject({ cards: rest, drawnCount: 10 });
  });

  test("is not drawn again after an edit of preferences", async ({ backend }) => {
    const [viewer] = await insertEligibleMembers(backend, 11);
    await insertEligibleMembers(backend, 3, { gender: "man" });
    const cardIds = await listCardIds(backend, viewer);
    await editProfile(backend, viewer, { interestedIn: ["man"] });

    expect(await listCardIds(backend, viewer)).toEqual(cardIds);
  });

  test("repeats nobody until everyone has been shown", async ({ backend }) => {
    const [viewer, ...others] = await insertEligibleMembers(backend, 31);
    const shownIds = [];
    for (let day = 0; day < 3; day++) {
      shownIds.push(...(await listCardIds(backend, viewer)));
      backend.clock.advanceTime(DAY_MS);
    }

    expect(shownIds.sort()).toEqual(listProfileIds(others).sort());
  });
});

describe("a short batch is topped up", () => {
  test("with a member who joins later", async ({ backend }) => {
    const [viewer, first] = await insertEligibleMembers(backend, 2);
    await openDiscover(backend, viewer);
    backend.clock.advanceTime(HOUR_MS);
    const [second] = await insertEligibleMembers(backend, 1);
    backend.clock.advanceTime(HOUR_MS);

    expect(await listCardIds(backend, viewer)).toEqual(listProfileIds([first, second]));
  });

  test("to at most ten people, answered ones included", async ({ backend }) => {
    const [viewer, first] = await insertEligibleMembers(backend, 2);
    await openDiscover(backend, viewer);
    await callOnProfile(backend, viewer, "pass", first);
    await insertEligibleMembers(backend, 25);

    expect(await listCardIds(backend, viewer)).toHaveLength(9);
  });

  test("when the viewer widens their distance", async ({ backend }) => {
    const [viewer, distant] = await insertMembers(backend, [
      {},
      { position: PORTO, maxDistanceKm: 300 },
    ]);
    expect(await listCardIds(backend, viewer)).toEqual([]);
    await editProfile(backend, viewer, { maxDistanceKm: 300 });

    expect(await listCardIds(backend, viewer)).toEqual([distant.profileId]);
  });

  test("when a candidate widens their distance", async ({ backend }) => {
    const [viewer, distant] = await insertMembers(backend, [
      { maxDistanceKm: 300 },
      { position: PORTO },
    ]);
    backend.clock.advanceTime(HOUR_MS);
    expect(await listCardIds(backend, viewer)).toEqual([]);
    await editProfile(backend, distant, { maxDistanceKm: 300 });

    expect(await listCardIds(backend, viewer)).toEqual([distant.profileId]);
  });

  test("when a birthday brings a candidate into the age range", async ({ backend }) => {
    const [viewer, candidate] = await insertMembers(backend, [
      { ageMin: 30, timeZone: "America/New_York" },
      { birthDate: "1997-01-07" },
    ]);
    backend.clock.setTime(Date.parse("2027-01-06T23:00:00Z"));
    expect(await listCardIds(backend, viewer)).toEqual([]);
    backend.clock.advanceTime(2 * HOUR_MS);

    expect(await listCardIds(backend, viewer)).toEqual([candidate.profileId]);
  });
});

describe("the day after the pool was exhausted", () => {
  test("the batch holds those left unanswered and those who joined since", async ({ backend }) => {
    const [viewer, passed, unanswered] = await insertEligibleMembers(backend, 3);
    backend.clock.advanceTime(HOUR_MS);
    await openDiscover(backend, viewer);
    await callOnProfile(backend, viewer, "pass", passed);
    const [joined] = await insertEligibleMembers(backend, 1);
    backend.clock.advanceTime(DAY_MS);

    const cardIds = await listCardIds(backend, viewer);
    expect(cardIds.sort()).toEqual(listProfileIds([unanswered, joined]).sort());
  });

  test("an unanswered person who has moved away is left out", async ({ backend }) => {
    const [viewer, other] = await insertEligibleMembers(backend, 2);
    await openDiscover(backend, viewer);
    await moveMember(backend, other, PORTO);
    backend.clock.advanceTime(DAY_MS);

    expect(await listCardIds(backend, viewer)).toEqual([]);
  });

  test("a birthday makes both people eligible for each other", async ({ backend }) => {
    const [older, younger] = await insertMembers(backend, [
      { ageMin: 30 },
      { birthDate: "1997-01-07" },
    ]);
    backend.clock.advanceTime(HOUR_MS);
    expect(await listCardIds(backend, older)).toEqual([]);
    expect(await listCardIds(backend, younger)).toEqual([]);
    backend.clock.advanceTime(DAY_MS);

    expect(await listCardIds(backend, older)).toEqual([younger.profileId]);
    expect(await listCardIds(backend, younger)).toEqual([older.profileId]);
  });
});

describe("a drawn card", () => {
  test("keeps its band when the person moves", async ({ backend }) => {
    const [viewer, other] = await insertMembers(backend, [{}, { position: SINTRA }]);
    await openDiscover(backend, viewer);
    await moveMember(backend, other, LISBON);

    expect((await openDiscover(backend, viewer)).cards).toMatchObject([{ band: "25 km" }]);
  });

  test("stays when the distance limit moves past it", async ({ backend }) => {
    const [viewer, other] = await insertMembers(backend, [{}, { position: SINTRA }]);
    await openDiscover(backend, viewer);
    await editProfile(backend, viewer, { maxDistanceKm: 5 });

    expect(await listCardIds(backend, viewer)).toEqual([other.profileId]);
  });

  test("disappears when the person leaves the mode", async ({ backend }) => {
    const [viewer, other] = await insertEligibleMembers(backend, 2);
    await openDiscover(backend, viewer);
    await switchMode(backend, other, "hookups");

    expect(await listCardIds(backend, viewer)).toEqual([]);
  });
});

test("the next batch is due at the member's local midnight", async ({ backend }) => {
  const [viewer] = await insertMembers(backend, [{ timeZone: "Asia/Tokyo" }]);
  const { nextBatchAtMs } = await openDiscover(backend, viewer);
  expect(nextBatchAtMs).toBe(Date.parse("2027-01-07T00:00:00+09:00"));
});

test("a member whose own profile is hidden cannot browse", async ({ backend }) => {
  const viewer = await backend.createMember({ pictures: [] });
  await expect(openDiscover(backend, viewer)).rejects.toThrow("profile_hidden");
});
