import { describe, expect } from "vitest";
import { DAY_MS } from "../../../domain/time";
import { test } from "../../support/backendTest";
import { insertEligibleMembers, insertMembers } from "../../support/insertMembers";
import {
  callOnProfile,
  countUnansweredNudges,
  editProfile,
  insertNudges,
  moveMember,
  openDiscover,
  switchMode,
} from "../../support/matchingActions";
import { LISBON, PORTO, SINTRA } from "../../support/positions";

async function receiveNudge(backend) {
  const [member, sender] = await insertMembers(backend, [{}, { position: SINTRA }]);
  await insertNudges(backend, [sender], member);
  return { member, sender };
}

async function answerNudge(backend, name) {
  const { member, sender } = await receiveNudge(backend);
  await openDiscover(backend, member);
  const result = await callOnProfile(backend, member, name, sender);
  return { member, sender, matchId: result?.matchId ?? null };
}

async function listAnsweredNudges(backend, member) {
  return (await backend.callAs(member, "listNudgesReceived")).answered;
}

describe("the count", () => {
  test("is all that an unanswered Nudge shows", async ({ backend }) => {
    const { member } = await receiveNudge(backend);
    const received = await backend.callAs(member, "listNudgesReceived");
    expect(received).toEqual({ unansweredCount: 1, isCounting: false, answered: [] });
  });

  test("includes a Nudge that arrives later in the day", async ({ backend }) => {
    const { member } = await receiveNudge(backend);
    await countUnansweredNudges(backend, member);
    await insertNudges(backend, await insertEligibleMembers(backend, 1), member);

    expect(await countUnansweredNudges(backend, member)).toBe(2);
  });

  test.for([
    [
      "the member's edit",
      (backend, { member }) => editProfile(backend, member, { maxDistanceKm: 5 }),
    ],
    ["the member's move", (backend, { member }) => moveMember(backend, member, PORTO)],
    ["the sender's move", (backend, { sender }) => moveMember(backend, sender, PORTO)],
  ])("follows %s only on the next day", async ([, applyChange], { backend }) => {
    const pair = await receiveNudge(backend);
    await countUnansweredNudges(backend, pair.member);
    await applyChange(backend, pair);

    expect(await countUnansweredNudges(backend, pair.member)).toBe(1);
    backend.clock.advanceTime(DAY_MS);
    expect(await countUnansweredNudges(backend, pair.member)).toBe(0);
  });

  test.for([
    ["leaves the mode", (backend, { sender }) => switchMode(backend, sender, "hookups")],
    ["blocks", (backend, { member, sender }) => callOnProfile(backend, sender, "block", member)],
    [
      "is blocked",
      (backend, { member, sender }) => callOnProfile(backend, member, "block", sender),
    ],
  ])("drops at once a sender who %s", async ([, applyChange], { backend }) => {
    const pair = await receiveNudge(backend);
    await countUnansweredNudges(backend, pair.member);
    await applyChange(backend, pair);

    expect(await countUnansweredNudges(backend, pair.member)).toBe(0);
  });

  test("leaves out a sender whom the member had already passed on", async ({ backend }) => {
    const [member, sender] = await insertEligibleMembers(backend, 2);
    await openDiscover(backend, member);
    await callOnProfile(backend, member, "pass", sender);
    await insertNudges(backend, [sender], member);

    expect(await countUnansweredNudges(backend, member)).toBe(0);
  });
});

describe("the answered list", () => {
  test.for(["nudge", "pass"])(
    "takes a sender over from the count after a %s",
    async (name, { backend }) => {
      const { member, sender, matchId } = await answerNudge(backend, name);

      expect(await backend.callAs(member, "listNudgesReceived")).toMatchObject({
        unansweredCount: 0,
        answered: [{ card: { profileId: sender.profileId }, matchId }],
      });
    },
  );

  test("keeps the band when a passed sender moves", async ({ backend }) => {
    const { member, sender } = await answerNudge(backend, "pass");
    await moveMember(backend, sender, LISBON);
    expect(await listAnsweredNudges(backend, member)).toMatchObject([{ card: { band: "25 km" } }]);
  });

  test("drops a passed sender who leaves the mode", async ({ backend }) => {
    const { member, sender } = await answerNudge(backend, "pass");
    await switchMode(backend, sender, "hookups");
    expect(await listAnsweredNudges(backend, member)).toEqual([]);
  });

  test("drops a passed sender who blocks the member", async ({ backend }) => {
    const { member, sender } = await answerNudge(backend, "pass");
    await callOnProfile(backend, sender, "block", member);
    expect(await listAnsweredNudges(backend, member)).toEqual([]);
  });

  test("drops a sender whose match has ended", async ({ backend }) => {
    const { member, sender, matchId } = await answerNudge(backend, "nudge");
    await backend.callAs(sender, "unmatch", { matchId });
    expect(await listAnsweredNudges(backend, member)).toEqual([]);
  });
});
