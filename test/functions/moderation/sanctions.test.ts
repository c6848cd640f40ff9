import { describe, expect } from "vitest";
import { DAY_MS, MINUTE_MS } from "../../../domain/time";
import { endSuspensions } from "../../../functions/src/moderation/endSuspensions";
import { switchToHookups } from "../../support/matchingActions";
import { decideCase, fileReport, sanctionMember } from "../../support/moderation";
import { test } from "./fixtures";

const UNDERAGE = { reason: "underage" };

function suspendMember(backend, member, dayCount) {
  return sanctionMember(backend, member, { action: "suspend", dayCount });
}

async function holdMember(backend, member) {
  return fileReport(backend, await backend.createAccount(), member, UNDERAGE);
}

function liftSanction(backend, moderator, reportId) {
  return backend.callAs(moderator, "liftSanction", { reportId, note: "Appeal upheld." });
}

function runJobAfter(backend, durationMs) {
  backend.clock.advanceTime(durationMs);
  return endSuspensions(backend.dependencies);
}

describe.for([
  ["a hold", holdMember, "account_under_review"],
  ["a suspension", (backend, member) => suspendMember(backend, member, 3), "account_suspended"],
  [
    "a ban",
    (backend, member) => sanctionMember(backend, member, { action: "ban" }),
    "account_banned",
  ],
])("%s", ([, restrictMember, errorCode]) => {
  test("hides the profile and its matches", async ({ backend, reported, matchId }) => {
    await restrictMember(backend, reported);

    expect(await backend.readProfile(reported)).toMatchObject({ visible: false });
    expect(await backend.readMatch(matchId)).toMatchObject({ viewerProfileIds: [] });
  });

  test("refuses member callables", async ({ backend, reported, matchId }) => {
    await restrictMember(backend, reported);
    await expect(backend.callAs(reported, "acknowledgeMatch", { matchId })).rejects.toThrow(
      errorCode,
    );
  });

  test("ends a live call", async ({ backend, reporter, reported, matchId }) => {
    await backend.callAs(reported, "startCall", { matchId });
    await restrictMember(backend, reported);

    expect(await backend.readUser(reporter)).toMatchObject({ liveCall: null });
    expect(await backend.readUser(reported)).toMatchObject({ liveCall: null });
  });
});

describe("an underage hold", () => {
  test("tells the member only that the account is under review", async ({ backend, reported }) => {
    const previous = await backend.readUser(reported);
    await holdMember(backend, reported);

    expect(await backend.readUser(reported)).toEqual({ ...previous, isUnderReview: true });
  });

  test("applies to the mode that was not reported", async ({ backend, reported }) => {
    const otherMember = await backend.createMember({ mode: "hookups" });
    const matchId = await backend.createMatch(
      await switchToHookups(backend, reported),
      otherMember,
    );
    await holdMember(backend, reported);

    expect(await backend.readMatch(matchId)).toMatchObject({ viewerProfileIds: [] });
  });

  test("lasts until the last underage report is reviewed", async ({
    backend,
    reported,
    moderator,
    matchId,
  }) => {
    const firstId = await holdMember(backend, reported);
    const secondId = await holdMember(backend, reported);

    await decideCase(backend, moderator, firstId, { action: "dismiss" });
    expect(await backend.readProfile(reported)).toMatchObject({ visible: false });

    await decideCase(backend, moderator, secondId, { action: "dismiss" });
    expect(await backend.readProfile(reported)).toMatchObject({ visible: true });
    expect(await backend.readMatch(matchId)).toMatchObject({ state: "active" });
  });

  test.for([
    ["scam", "underage"],
    ["underage", "scam"],
  ])(
    "applies when one case holds %s and then %s",
    async (reasons, { backend, reporter, reported }) => {
      for (const reason of reasons) await fileReport(backend, reporter, reported, { reason });
      expect(await backend.readUser(reported)).toMatchObject({ isUnderReview: true });
    },
  );

  test("is not caused again by a dismissed reporter", async ({
    backend,
    reporter,
    reported,
    moderator,
  }) => {
    const reportId = await fileReport(backend, reporter, reported, UNDERAGE);
    await decideCase(backend, moderator, reportId, { action: "dismiss" });
    await fileReport(backend, reporter, reported, UNDERAGE);

    expect(await backend.readUser(reported)).toMatchObject({ isUnderReview: false });
    expect(await backend.callAs(moderator, "countReports")).toMatchObject({ underageCount: 1 });
  });

  test("is caused by another reporter after a dismissal", async ({
    backend,
    reported,
    moderator,
  }) => {
    await decideCase(backend, moderator, await holdMember(backend, reported), {
      action: "dismiss",
    });
    await holdMember(backend, reported);

    expect(await backend.readUser(reported)).toMatchObject({ isUnderReview: true });
  });
});

describe("a warning", () => {
  test("adds a notice with the moderator's reason and nothing else", async ({
    backend,
    reported,
  }) => {
    const previous = await backend.readUser(reported);
    await sanctionMember(backend, reported, { action: "warn", reason: "scam" });

    const notice = { action: "warn", reason: "scam", issuedAt: expect.anything() };
    expect(await backend.readUser(reported)).toEqual({ ...previous, notice });
  });

  test("is acknowledged one at a time, oldest first", async ({ backend, reported }) => {
    await sanctionMember(backend, reported, { action: "warn", reason: "scam" });
    backend.clock.advanceTime(MINUTE_MS);
    await sanctionMember(backend, reported, { action: "warn", reason: "fake_photos" });

    await backend.callAs(reported, "acknowledgeWarning");
    expect(await backend.readUser(reported)).toMatchObject({ notice: { reason: "fake_photos" } });

    await backend.callAs(reported, "acknowledgeWarning");
    expect(await backend.readUser(reported)).toMatchObject({ notice: null });
  });
});

describe("a suspension", () => {
  test.for([0, 31, 1.5])("cannot last %d days", async (dayCount, { backend, reported }) => {
    await expect(suspendMember(backend, reported, dayCount)).rejects.toThrow("invalid_input");
  });

  test("stays in force until its end time", async ({ backend, reported }) => {
    await suspendMember(backend, reported, 3);
    await runJobAfter(backend, 3 * DAY_MS - 1);

    expect(await backend.readUser(reported)).toMatchObject({ status: "suspended" });
  });

  test("restores the account at its end time", async ({ backend, reported, matchId }) => {
    const expected = await backend.readUser(reported);
    await suspendMember(backend, reported, 3);
    await runJobAfter(backend, 3 * DAY_MS);

    expect(await backend.readUser(reported)).toEqual(expected);
    expect(await backend.readProfile(reported)).toMatchObject({ visible: true });
    expect(await backend.readMatch(matchId)).toMatchObject({ state: "active" });
  });
});

describe("overlapping restrictions", () => {
  test.for(["dismiss", "warn", "suspend"])(
    "a ban survives a later %s",
    async (action, { backend, reported }) => {
      await sanctionMember(backend, reported, { action: "ban" });
      const expected = await backend.readUser(reported);
      await sanctionMember(backend, reported, { action, dayCount: 1 });
      await runJobAfter(backend, DAY_MS);

      expect(await backend.readUser(reported)).toEqual(expected);
    },
  );

  test("a shorter suspension does not shorten a longer one", async ({ backend, reported }) => {
    await suspendMember(backend, reported, 30);
    await suspendMember(backend, reported, 1);

    const { suspendedUntil } = await backend.readUser(reported);
    expect(suspendedUntil.toMillis()).toBe(backend.clock.now() + 30 * DAY_MS);
  });

  test("a hold survives the end of a suspension", async ({ backend, reported }) => {
    await suspendMember(backend, reported, 1);
    await holdMember(backend, reported);
    await runJobAfter(backend, DAY_MS);

    expect(await backend.readUser(reported)).toMatchObject({
      status: "active",
      isUnderReview: true,
    });
    expect(await backend.readProfile(reported)).toMatchObject({ visible: false });
  });

  test("a warning issued during a suspension is shown after it", async ({ backend, reported }) => {
    await suspendMember(backend, reported, 1);
    await sanctionMember(backend, reported, { action: "warn" });
    await runJobAfter(backend, DAY_MS);

    expect(await backend.readUser(reported)).toMatchObject({ notice: { action: "warn" } });
  });
});

describe("liftSanction", () => {
  test("restores a banned account", async ({ backend, reported, moderator, matchId }) => {
    const expected = await backend.readUser(reported);
    await liftSanction(
      backend,
      moderator,
      await sanctionMember(backend, reported, { action: "ban" }),
    );

    expect(await backend.readUser(reported)).toEqual(expected);
    expect(await backend.readMatch(matchId)).toMatchObject({ state: "active" });
  });

  test("keeps the sanction of another case", async ({ backend, reported, moderator }) => {
    await suspendMember(backend, reported, 5);
    await liftSanction(
      backend,
      moderator,
      await sanctionMember(backend, reported, { action: "ban" }),
    );

    expect(await backend.readUser(reported)).toMatchObject({ status: "suspended" });
  });

  test("refuses a sanction that has ended", async ({ backend, reported, moderator }) => {
    const reportId = await suspendMember(backend, reported, 1);
    await runJobAfter(backend, DAY_MS);

    await expect(liftSanction(backend, moderator, reportId)).rejects.toThrow("sanction_ended");
  });
});
