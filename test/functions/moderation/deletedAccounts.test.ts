import { describe, expect } from "vitest";
import { DAY_MS } from "../../../domain/time";
import { getAddressHashes } from "../../../functions/src/moderation/addressHashes";
import { endSuspensions } from "../../../functions/src/moderation/endSuspensions";
import { deleteAccount } from "../../support/deletion";
import {
  decideCase,
  fileReport,
  insertThread,
  readReports,
  sanctionMember,
} from "../../support/moderation";
import { signUp } from "../../support/signIn";
import { test } from "./fixtures";

async function replaceAccount(backend, member) {
  await deleteAccount(backend, member);
  return signUp(backend, member.email);
}

async function countAddressHashes(backend) {
  return (await getAddressHashes(backend).get()).size;
}

describe("deleting and rejoining", () => {
  test("keeps a ban, also the second time", async ({ backend, reported }) => {
    await sanctionMember(backend, reported, { action: "ban" });
    const secondAccount = await replaceAccount(backend, reported);
    backend.clock.advanceTime(DAY_MS);
    const thirdAccount = await replaceAccount(backend, secondAccount);

    expect(await backend.readUser(thirdAccount)).toMatchObject({
      status: "banned",
      notice: { action: "ban" },
    });
  });

  test("keeps a suspension's end time", async ({ backend, reported }) => {
    await sanctionMember(backend, reported, { action: "suspend", dayCount: 5 });
    const { suspendedUntil } = await backend.readUser(reported);
    backend.clock.advanceTime(DAY_MS);
    const rejoined = await replaceAccount(backend, reported);

    expect(await backend.readUser(rejoined)).toMatchObject({ status: "suspended", suspendedUntil });
  });

  test("keeps a hold", async ({ backend, reporter, reported }) => {
    await fileReport(backend, reporter, reported, { reason: "underage" });
    const rejoined = await replaceAccount(backend, reported);

    expect(await backend.readUser(rejoined)).toMatchObject({ isUnderReview: true });
  });

  test("applies a decision made in between", async ({ backend, reporter, reported, moderator }) => {
    const reportId = await fileReport(backend, reporter, reported);
    await deleteAccount(backend, reported);
    await decideCase(backend, moderator, reportId, { action: "ban" });
    const rejoined = await signUp(backend, reported.email);

    expect(await backend.readUser(rejoined)).toMatchObject({ status: "banned" });
  });

  test("applies a decision made afterwards", async ({ backend, reporter, reported, moderator }) => {
    const reportId = await fileReport(backend, reporter, reported);
    const rejoined = await replaceAccount(backend, reported);
    await decideCase(backend, moderator, reportId, { action: "ban" });

    expect(await backend.readUser(rejoined)).toMatchObject({ status: "banned" });
  });
});

describe("the address hash of a deleted account", () => {
  test("is not kept for a warning", async ({ backend, reported }) => {
    await sanctionMember(backend, reported, { action: "warn" });
    await deleteAccount(backend, reported);

    expect(await countAddressHashes(backend)).toBe(0);
  });

  test("is removed with the last open report", async ({
    backend,
    reporter,
    reported,
    moderator,
  }) => {
    const firstId = await fileReport(backend, reporter, reported);
    const secondId = await fileReport(backend, await backend.createAccount(), reported);
    await deleteAccount(backend, reported);

    await decideCase(backend, moderator, firstId, { action: "dismiss" });
    expect(await countAddressHashes(backend)).toBe(1);

    await decideCase(backend, moderator, secondId, { action: "dismiss" });
    expect(await countAddressHashes(backend)).toBe(0);
  });

  test("is removed when a suspension ends", async ({ backend, reported }) => {
    await sanctionMember(backend, reported, { action: "suspend", dayCount: 1 });
    await deleteAccount(backend, reported);
    backend.clock.advanceTime(DAY_MS);
    await endSuspensions(backend.dependencies);

    expect(await countAddressHashes(backend)).toBe(0);
  });

  test("is removed when a ban is lifted on appeal", async ({ backend, reported, moderator }) => {
    await sanctionMember(backend, reported, { action: "ban" });
    await deleteAccount(backend, reported);
    const [{ id }] = await backend.callAs(moderator, "findSanctions", { email: reported.email });
    await backend.callAs(moderator, "liftSanction", { reportId: id, note: "Appeal upheld." });

    expect(await countAddressHashes(backend)).toBe(0);
  });
});

describe("a case about a deleted account", () => {
  test("keeps its profile and photos", async ({ backend, reporter, reported, moderator }) => {
    const reportId = await fileReport(backend, reporter, reported);
    await deleteAccount(backend, reported);

    const { submission } = await backend.callAs(moderator, "getReportCase", { reportId });
    expect(submission.profile).toMatchObject({ displayName: "Theo" });
    expect(await (await fetch(submission.photos[0].url)).text()).toBe("picture");
  });

  test("can be opened from a kept thread", async ({
    backend,
    reporter,
    reported,
    moderator,
    matchId,
  }) => {
    await insertThread(backend, matchId, [[reported, "I know where you live"]]);
    await deleteAccount(backend, reported);
    const reportId = await fileReport(backend, reporter, reported);

    expect(await backend.callAs(moderator, "getReportCase", { reportId })).toMatchObject({
      reportedRecord: null,
      submission: { profile: null, messages: [{ body: "I know where you live" }] },
    });
  });

  test("is joined by a repeat report from a kept thread", async ({
    backend,
    reporter,
    reported,
  }) => {
    await backend.createMatch(reporter, reported);
    const reportId = await fileReport(backend, reporter, reported);
    await deleteAccount(backend, reported);

    expect(await fileReport(backend, reporter, reported)).toBe(reportId);
    expect(await readReports(backend)).toMatchObject([{ submissionCount: 2 }]);
  });
});
