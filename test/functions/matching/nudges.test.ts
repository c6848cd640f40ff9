import { describe, expect } from "vitest";
import { DAY_MS } from "../../../domain/time";
import { test } from "../../support/backendTest";
import {
  insertEligibleMembers,
  insertMembers,
  switchToVisibleProfile,
} from "../../support/insertMembers";
import {
  callOnProfile,
  insertNudges,
  listCardIds,
  openDiscover,
  switchMode,
} from "../../support/matchingActions";
import { SINTRA } from "../../support/positions";
import { readStoredData } from "../../support/storedData";

const NEXT_MONDAY_MS = Date.parse("2027-01-11T00:00:00Z");

async function spendNudges(backend, nudgeCount) {
  const [member] = await insertEligibleMembers(backend, 8);
  const { cards } = await openDiscover(backend, member);
  for (const card of cards.slice(0, nudgeCount))
    await callOnProfile(backend, member, "nudge", card);
  return { member, cards };
}

async function readAllowance(backend, member) {
  return (await openDiscover(backend, member)).allowance;
}

describe("the weekly limit", () => {
  test("refuses a sixth Nudge and writes nothing", async ({ backend }) => {
    const { member, cards } = await spendNudges(backend, 5);
    const storedBefore = await readStoredData(backend);

    await expect(callOnProfile(backend, member, "nudge", cards[5])).rejects.toThrow(
      "limit_reached",
    );
    expect(await readStoredData(backend)).toEqual(storedBefore);
  });

  test("is checked before the batch", async ({ backend }) => {
    const { member } = await spendNudges(backend, 5);
    const [undrawn] = await insertEligibleMembers(backend, 1);
    await expect(callOnProfile(backend, member, "nudge", undrawn)).rejects.toThrow("limit_reached");
  });

  test("does not apply to a repeated call, which returns the same result", async ({ backend }) => {
    const { member, cards } = await spendNudges(backend, 4);
    const result = await callOnProfile(backend, member, "nudge", cards[4]);

    expect(result.allowance.remainingCount).toBe(0);
    expect(await callOnProfile(backend, member, "nudge", cards[4])).toEqual(result);
  });

  test("spans both modes", async ({ backend }) => {
    const { member } = await spendNudges(backend, 2);
    await switchToVisibleProfile(backend, member, "hookups");
    expect(await readAllowance(backend, member)).toMatchObject({ remainingCount: 3 });
  });

  test("resets on Monday at 00:00 and carries nothing over", async ({ backend }) => {
    const { member } = await spendNudges(backend, 1);
    backend.clock.setTime(NEXT_MONDAY_MS - 1);
    expect(await readAllowance(backend, member)).toMatchObject({ remainingCount: 4 });
    backend.clock.setTime(NEXT_MONDAY_MS);
    expect(await readAllowance(backend, member)).toMatchObject({ remainingCount: 5 });
  });
});

describe("a new time zone", () => {
  test("does not bring the reset forward", async ({ backend }) => {
    const { member } = await spendNudges(backend, 1);
    await backend.callAs(member, "saveTimeZone", { timeZone: "Pacific/Kiritimati" });
    backend.clock.setTime(NEXT_MONDAY_MS - 1);

    expect(await readAllowance(backend, member)).toEqual({
      remainingCount: 4,
      resetsAtMs: NEXT_MONDAY_MS,
    });
  });

  test("gives no second reset when its own Monday begins", async ({ backend }) => {
    const [member] = await insertEligibleMembers(backend, 1);
    await backend.callAs(member, "saveTimeZone", { timeZone: "Pacific/Pago_Pago" });
    backend.clock.setTime(NEXT_MONDAY_MS);

    const { resetsAtMs } = await readAllowance(backend, member);
    expect(resetsAtMs).toBe(Date.parse("2027-01-18T00:00:00-11:00"));
  });

  test("waits for the next reset after weeks without a visit", async ({ backend }) => {
    const [member] = await insertEligibleMembers(backend, 1);
    backend.clock.advanceTime(14 * DAY_MS);
    await backend.callAs(member, "saveTimeZone", { timeZone: "Pacific/Kiritimati" });

    const { resetsAtMs } = await readAllowance(backend, member);
    expect(resetsAtMs).toBe(NEXT_MONDAY_MS + 14 * DAY_MS);
  });
});

describe("nudge", () => {
  test("makes no match by itself", async ({ backend }) => {
    await spendNudges(backend, 1);
    expect((await backend.collections.matches.get()).size).toBe(0);
  });

  test("makes a match, and costs one, when it answers a Nudge", async ({ backend }) => {
    const [maya, ines] = await insertMembers(backend, [
      {},
      { displayName: "Inês", position: SINTRA },
    ]);
    await insertNudges(backend, [ines], maya);
    await openDiscover(backend, maya);
    const { matchId, allowance } = await callOnProfile(backend, maya, "nudge", ines);

    expect(allowance.remainingCount).toBe(4);
    expect(await backend.readMatch(matchId)).toMatchObject({
      state: "active",
      band: "25 km",
      displayNames: { [maya.profileId]: "Maya", [ines.profileId]: "Inês" },
    });
  });

  test("is refused at no cost if the person has left the mode", async ({ backend }) => {
    const [member, other] = await insertEligibleMembers(backend, 2);
    await openDiscover(backend, member);
    await switchMode(backend, other, "hookups");

    await expect(callOnProfile(backend, member, "nudge", other)).rejects.toThrow(
      "profile_unavailable",
    );
    expect(await readAllowance(backend, member)).toMatchObject({ remainingCount: 5 });
  });
});

describe.for([
  ["nudge", "pass"],
  ["pass", "nudge"],
])("the answer %s", ([name, oppositeName]) => {
  test("is refused for someone outside the batch", async ({ backend }) => {
    const { member } = await spendNudges(backend, 0);
    const [undrawn] = await insertEligibleMembers(backend, 1);
    await expect(callOnProfile(backend, member, name, undrawn)).rejects.toThrow(
      "profile_unavailable",
    );
  });

  test("can be repeated but not changed", async ({ backend }) => {
    const { member, cards } = await spendNudges(backend, 0);
    await callOnProfile(backend, member, name, cards[0]);
    await callOnProfile(backend, member, name, cards[0]);

    const change = callOnProfile(backend, member, oppositeName, cards[0]);
    await expect(change).rejects.toThrow("profile_unavailable");
  });

  test("keeps the person out of later batches", async ({ backend }) => {
    const [member, other] = await insertEligibleMembers(backend, 2);
    await openDiscover(backend, member);
    await callOnProfile(backend, member, name, other);
    backend.clock.advanceTime(400 * DAY_MS);

    expect(await listCardIds(backend, member)).toEqual([]);
  });
});
