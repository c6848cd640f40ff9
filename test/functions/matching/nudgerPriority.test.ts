import { describe, expect } from "vitest";
import { DAY_MS } from "../../../domain/time";
import { test } from "../../support/backendTest";
import { insertEligibleMembers, insertMembers } from "../../support/insertMembers";
import {
  callOnProfile,
  countUnansweredNudges,
  editProfile,
  insertNudges,
  listCardIds,
  listProfileIds,
  openDiscover,
} from "../../support/matchingActions";

/** Returns a viewer with a full batch, its cards, and an eligible member who is not in it. */
async function drawFullBatch(backend) {
  const [viewer] = await insertEligibleMembers(backend, 11);
  const { cards } = await openDiscover(backend, viewer);
  const [undrawn] = await insertEligibleMembers(backend, 1);
  return { viewer, cards, undrawn };
}

test("nudgers rank first", async ({ backend }) => {
  const [viewer, ...others] = await insertEligibleMembers(backend, 30);
  const nudgers = others.slice(0, 3);
  await insertNudges(backend, nudgers, viewer);

  const cardIds = await listCardIds(backend, viewer);
  expect(new Set(cardIds).size).toBe(10);
  expect(cardIds.slice(0, 3).sort()).toEqual(listProfileIds(nudgers).sort());
});

test("a nudger ranks first if the count was opened before Discover", async ({ backend }) => {
  const [viewer, nudger] = await insertEligibleMembers(backend, 30);
  await insertNudges(backend, [nudger], viewer);
  await countUnansweredNudges(backend, viewer);

  expect((await listCardIds(backend, viewer))[0]).toBe(nudger.profileId);
});

test("a nudger outside the viewer's preferences is not drawn", async ({ backend }) => {
  const [viewer, nudger] = await insertMembers(backend, [{}, { gender: "man" }]);
  await insertNudges(backend, [nudger], viewer);

  expect(await listCardIds(backend, viewer)).toEqual([]);
});

test("an eligible nudger is found among many ineligible ones", async ({ backend }) => {
  const [viewer] = await insertEligibleMembers(backend, 30);
  const ineligible = await insertEligibleMembers(backend, 15, { gender: "man" });
  const lastProfileId = "ffffffff-ffff-4fff-8fff-ffffffffffff";
  const [nudger] = await insertMembers(backend, [{ profileId: lastProfileId }]);
  await insertNudges(backend, [...ineligible, nudger], viewer);

  expect((await listCardIds(backend, viewer))[0]).toBe(nudger.profileId);
});

test("a nudger ranks first in the top-up after preferences widen", async ({ backend }) => {
  const [viewer] = await insertEligibleMembers(backend, 1);
  const [nudger] = await insertEligibleMembers(backend, 30, { gender: "man" });
  await insertNudges(backend, [nudger], viewer);
  await openDiscover(backend, viewer);
  await editProfile(backend, viewer, { interestedIn: ["man"] });

  expect((await listCardIds(backend, viewer))[0]).toBe(nudger.profileId);
});

describe("a Nudge that arrives after the batch is full", () => {
  test("replaces the last unanswered card and goes to the front", async ({ backend }) => {
    const { viewer, cards, undrawn } = await drawFullBatch(backend);
    await callOnProfile(backend, viewer, "pass", cards[9]);
    await insertNudges(backend, [undrawn], viewer);

    expect(await listCardIds(backend, viewer)).toEqual(
      listProfileIds([undrawn, ...cards.slice(0, 8)]),
    );
  });

  test("moves the sender's card to the front if it was drawn", async ({ backend }) => {
    const { viewer, cards } = await drawFullBatch(backend);
    await insertNudges(backend, [cards[9]], viewer);

    expect((await openDiscover(backend, viewer)).cards).toEqual([cards[9], ...cards.slice(0, 9)]);
  });

  test("waits for tomorrow if the only unanswered card is a nudger's", async ({ backend }) => {
    const { viewer, cards, undrawn } = await drawFullBatch(backend);
    const [nudgerCard, ...otherCards] = cards;
    for (const card of otherCards) await callOnProfile(backend, viewer, "pass", card);
    await insertNudges(backend, [nudgerCard, undrawn], viewer);

    expect(await listCardIds(backend, viewer)).toEqual([nudgerCard.profileId]);
    backend.clock.advanceTime(DAY_MS);
    expect(await listCardIds(backend, viewer)).toContain(undrawn.profileId);
  });
});
