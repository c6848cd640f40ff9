import { describe, expect } from "vitest";
import { getBatches } from "../../../functions/src/discovery/batchDocument";
import { getNudges } from "../../../functions/src/nudges/nudgeDocuments";
import { test } from "../../support/backendTest";
import { insertEligibleMembers } from "../../support/insertMembers";
import {
  callOnProfile,
  countUnansweredNudges,
  getOutcome,
  insertNudges,
  listCardIds,
  switchMode,
} from "../../support/matchingActions";
import { insertIsolatedPairs, nudgeSimultaneously } from "../../support/nudgeRaces";

/** Puts all `targets` in the batch of `member`, so that only the weekly limit can refuse a Nudge. */
async function overfillBatch(backend, member, targets) {
  await listCardIds(backend, member);
  const entries = targets.map(({ profileId }) => ({
    profileId,
    band: "5 km",
    isAnswered: false,
    isPrioritized: false,
  }));
  await getBatches(backend).doc(member.profileId).update({ entries });
}

// Concurrent, because each test mostly waits for the emulator's lock timeout.
describe.concurrent("concurrent calls", () => {
  test("20 pairs who Nudge each other at once make one match each", async ({ backend }) => {
    const results = await nudgeSimultaneously(backend, await insertIsolatedPairs(backend, 20));

    const matchIds = results.flat().flatMap(({ matchId }) => matchId ?? []);
    const stored = await backend.collections.matches.where("state", "==", "active").get();
    expect(matchIds).toHaveLength(20);
    expect(stored.docs.map(({ id }) => id)).toEqual(matchIds.sort());
  });

  test("20 Nudges from one member spend exactly 5", async ({ backend }) => {
    const [member, ...targets] = await insertEligibleMembers(backend, 21);
    await overfillBatch(backend, member, targets);
    const outcomes = await Promise.all(
      targets.map((target) => getOutcome(callOnProfile(backend, member, "nudge", target))),
    );

    expect(outcomes.sort()).toEqual([...Array(15).fill("limit_reached"), ...Array(5).fill("ok")]);
    expect((await getNudges(backend).get()).size).toBe(5);
  });

  test("a double tap spends one Nudge", async ({ backend }) => {
    const [[member, target]] = await insertIsolatedPairs(backend, 1);
    const sendNudge = () => callOnProfile(backend, member, "nudge", target);
    await Promise.all([sendNudge(), sendNudge()]);

    expect((await backend.readUser(member)).nudgeWeek.spentCount).toBe(1);
  });

  test.for([
    [
      "a block",
      "ended",
      (backend, sender, other) => callOnProfile(backend, sender, "block", other),
    ],
    ["a mode switch", "paused", (backend, sender) => switchMode(backend, sender, "hookups")],
  ])(
    "a Nudge that races %s is refused or its match is %s",
    async ([, state, makeSenderUnavailable], { backend }) => {
      const pairs = await insertIsolatedPairs(backend, 4);
      for (const [first, second] of pairs) await insertNudges(backend, [first], second);
      const outcomes = await Promise.all(
        pairs.map(async ([first, second]) => {
          const outcome = getOutcome(callOnProfile(backend, second, "nudge", first));
          await makeSenderUnavailable(backend, first, second);
          return outcome;
        }),
      );

      const acceptedCount = outcomes.filter((outcome) => outcome !== "profile_unavailable").length;
      const matches = (await backend.collections.matches.get()).docs.map((match) => match.data());
      expect(matches).toMatchObject(Array(acceptedCount).fill({ state, viewerProfileIds: [] }));
    },
  );

  test("8 buildBatch calls give one batch", async ({ backend }) => {
    const [viewer, ...others] = await insertEligibleMembers(backend, 30);
    await insertNudges(backend, others.slice(0, 2), viewer);
    const batches = await Promise.all(
      Array.from({ length: 8 }, () => listCardIds(backend, viewer)),
    );

    expect(batches[0]).toHaveLength(10);
    expect(batches).toEqual(Array(8).fill(await listCardIds(backend, viewer)));
  });

  test("opening Discover and the count at once counts each Nudge once", async ({ backend }) => {
    const [viewer, ...nudgers] = await insertEligibleMembers(backend, 4);
    await insertNudges(backend, nudgers, viewer);
    await Promise.all([listCardIds(backend, viewer), countUnansweredNudges(backend, viewer)]);

    expect(await countUnansweredNudges(backend, viewer)).toBe(3);
  });
});
