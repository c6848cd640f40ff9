import { describe, expect } from "vitest";
import { MAX_QUEUE_COUNT } from "../../../domain/reports";
import { MINUTE_MS } from "../../../domain/time";
import { DECISION_PAGE_SIZE } from "../../../functions/src/moderation/decisionLog";
import { recordDecision } from "../../../functions/src/moderation/recordDecision";
import { QUEUE_PAGE_SIZE } from "../../../functions/src/moderation/reportQueue";
import { attachMeter } from "../../support/firestoreMeter";
import {
  decideCase,
  fileReport,
  insertOpenReports,
  openReportQueue,
  readReport,
  sanctionMember,
} from "../../support/moderation";
import { test } from "./fixtures";

async function listIdsOfAllPages(backend, moderator, name, cursor = null) {
  const { items, nextCursor } = await backend.callAs(moderator, name, { cursor });
  const laterIds = nextCursor ? await listIdsOfAllPages(backend, moderator, name, nextCursor) : [];
  return [...items.map(({ id }) => id), ...laterIds];
}

describe("the report queue", () => {
  test("lists underage reports first, then the oldest", async ({
    backend,
    reported,
    moderator,
  }) => {
    const reportIds = {};
    for (const reason of ["scam", "other", "underage"]) {
      reportIds[reason] = await fileReport(backend, await backend.createAccount(), reported, {
        reason,
      });
      backend.clock.advanceTime(MINUTE_MS);
    }

    const expected = [reportIds.underage, reportIds.scam, reportIds.other];
    expect(await listIdsOfAllPages(backend, moderator, "listReports")).toEqual(expected);
  });

  test("counts open cases only", async ({ backend, reporter, reported, moderator }) => {
    await insertOpenReports(backend, 2);
    await sanctionMember(backend, reported, { action: "warn" });
    await fileReport(backend, reporter, reported, { reason: "underage" });

    expect(await backend.callAs(moderator, "countReports")).toEqual({
      openCount: 3,
      underageCount: 1,
    });
  });

  test("opens with the same reads at any length", async ({ backend }) => {
    const measureUsage = attachMeter(backend.firestore);
    const moderator = await backend.createModerator();
    await insertOpenReports(backend, 50);
    const shortQueue = await measureUsage(() => openReportQueue(backend, moderator));
    await insertOpenReports(backend, MAX_QUEUE_COUNT);
    const longQueue = await measureUsage(() => openReportQueue(backend, moderator));

    expect(shortQueue.docsRead).toBeGreaterThan(QUEUE_PAGE_SIZE);
    expect(longQueue.docsRead).toBe(shortQueue.docsRead);
  });

  test("skips no case when one is decided between pages", async ({ backend, moderator }) => {
    const reportIds = (await insertOpenReports(backend, QUEUE_PAGE_SIZE + 5)).toSorted();
    const { items, nextCursor } = await backend.callAs(moderator, "listReports");
    await decideCase(backend, moderator, items[0].id, { action: "dismiss" });

    const laterIds = await listIdsOfAllPages(backend, moderator, "listReports", nextCursor);
    expect(laterIds).toEqual(reportIds.slice(QUEUE_PAGE_SIZE));
  });
});

describe("a case", () => {
  test("shows the reported member's earlier sanctions", async ({
    backend,
    reporter,
    reported,
    moderator,
  }) => {
    const earlierId = await sanctionMember(backend, reported, { action: "suspend", dayCount: 2 });
    const reportId = await fileReport(backend, reporter, reported);

    const { reportedRecord } = await backend.callAs(moderator, "getReportCase", { reportId });
    expect(reportedRecord).toMatchObject({
      status: "suspended",
      received: { totalCount: 1, latest: [{ id: earlierId, action: "suspend" }] },
    });
  });

  test("shows the reporter's dismissed reports", async ({
    backend,
    reporter,
    reported,
    moderator,
  }) => {
    const earlierId = await fileReport(backend, reporter, await backend.createMember(), {
      reason: "underage",
    });
    await decideCase(backend, moderator, earlierId, { action: "dismiss" });
    const reportId = await fileReport(backend, reporter, reported);

    const { reporterRecord } = await backend.callAs(moderator, "getReportCase", { reportId });
    expect(reporterRecord.filed.latest).toMatchObject([{ reason: "underage", action: "none" }]);
  });
});

describe("decideReport", () => {
  test("logs who decided, when and why", async ({ backend, reporter, reported, moderator }) => {
    const reportId = await fileReport(backend, reporter, reported);
    const details = { action: "suspend", dayCount: 4, reason: "scam", note: "Asked for money." };
    await decideCase(backend, moderator, reportId, details);

    expect((await backend.callAs(moderator, "listDecisions")).items).toMatchObject([
      {
        moderatorEmail: moderator.email,
        decidedAtMs: backend.clock.now(),
        subjectName: "Theo",
        details,
      },
    ]);
  });

  test("requires a note", async ({ backend, reported }) => {
    const decision = sanctionMember(backend, reported, { action: "ban", note: " \n" });
    await expect(decision).rejects.toThrow("invalid_input");
  });

  test("applies only the first of two racing decisions", async ({
    backend,
    reporter,
    reported,
    moderator,
  }) => {
    const reportId = await fileReport(backend, reporter, reported);
    const otherModerator = await backend.createModerator();
    const results = await Promise.allSettled([
      decideCase(backend, moderator, reportId, { action: "ban" }),
      decideCase(backend, otherModerator, reportId, { action: "warn" }),
    ]);

    const refusals = results.filter(({ status }) => status === "rejected");
    const { notice } = await backend.readUser(reported);
    const { items } = await backend.callAs(moderator, "listDecisions");
    expect(refusals).toMatchObject([{ reason: { code: "already_decided" } }]);
    expect(items).toMatchObject([{ details: { action: notice.action } }]);
  });

  test("refuses to close a submission that the moderator has not seen", async ({
    backend,
    reporter,
    reported,
    moderator,
  }) => {
    const reportId = await fileReport(backend, reporter, reported);
    await fileReport(backend, reporter, reported, { reason: "underage" });

    const decision = decideCase(backend, moderator, reportId, {
      action: "dismiss",
      submissionCount: 1,
    });
    await expect(decision).rejects.toThrow("case_changed");
    expect(await readReport(backend, reportId)).toMatchObject({ state: "open" });
  });

  test("never dismisses an unseen underage report", async ({
    backend,
    reporter,
    reported,
    moderator,
  }) => {
    for (let index = 0; index < 5; index++) await fileReport(backend, reporter, reported);
    const reportId = await fileReport(backend, reporter, reported, { reason: "underage" });

    const decision = decideCase(backend, moderator, reportId, {
      action: "dismiss",
      submissionCount: 5,
    });
    await expect(decision).rejects.toThrow("case_changed");
  });

  test("cannot be postponed indefinitely by repeat reports", async ({
    backend,
    reporter,
    reported,
    moderator,
  }) => {
    for (let index = 0; index < 5; index++) await fileReport(backend, reporter, reported);
    const reportId = await fileReport(backend, reporter, reported);
    await decideCase(backend, moderator, reportId, { action: "dismiss", submissionCount: 5 });

    expect(await readReport(backend, reportId)).toMatchObject({ state: "dismissed" });
  });
});

describe.for(["reporter", "reported member"])("a moderator who is the %s", (party) => {
  async function createOwnCase(backend) {
    const moderator = await backend.createMember({ role: "moderator" });
    const member = await backend.createMember();
    const parties = party === "reporter" ? [moderator, member] : [member, moderator];
    return { moderator, member, reportId: await fileReport(backend, ...parties) };
  }

  test("cannot open, decide or lift the case", async ({ backend }) => {
    const { moderator, reportId } = await createOwnCase(backend);
    const input = { reportId, action: "dismiss", submissionCount: 1, note: "Unfounded." };
    for (const name of ["getReportCase", "decideReport", "liftSanction"]) {
      await expect(backend.callAs(moderator, name, input)).rejects.toThrow("own_case");
    }
  });

  test("does not see the case in the queue or its count", async ({ backend }) => {
    const { moderator } = await createOwnCase(backend);

    expect(await listIdsOfAllPages(backend, moderator, "listReports")).toEqual([]);
    expect(await backend.callAs(moderator, "countReports")).toMatchObject({ openCount: 0 });
  });

  test("cannot find the case through the page cursor", async ({ backend }) => {
    await insertOpenReports(backend, QUEUE_PAGE_SIZE);
    backend.clock.advanceTime(MINUTE_MS);
    const { moderator } = await createOwnCase(backend);

    expect((await backend.callAs(moderator, "listReports")).nextCursor).toBeNull();
  });

  test("does not see the case in the other party's record", async ({ backend, reporter }) => {
    const { moderator, member } = await createOwnCase(backend);
    const reportId = await fileReport(backend, reporter, member);

    const { reportedRecord } = await backend.callAs(moderator, "getReportCase", { reportId });
    const emptyHistory = { totalCount: 0, latest: [] };
    expect(reportedRecord).toMatchObject({ filed: emptyHistory, received: emptyHistory });
  });
});

describe("listDecisions", () => {
  test("pages through decisions that share a timestamp", async ({
    backend,
    reported,
    moderator,
  }) => {
    const decisionCount = DECISION_PAGE_SIZE + 3;
    await backend.firestore.runTransaction(async (transaction) => {
      for (let index = 0; index < decisionCount; index++) {
        recordDecision(backend.dependencies, transaction, {
          moderatorId: moderator.userId,
          subjectUserId: reported.userId,
          subjectProfileId: reported.profileId,
          details: { action: "approve_photo", photoId: String(index) },
        });
      }
    });

    const decisionIds = await listIdsOfAllPages(backend, moderator, "listDecisions");
    expect(decisionIds).toHaveLength(decisionCount);
    expect(new Set(decisionIds).size).toBe(decisionCount);
  });

  test("omits decisions about the caller", async ({ backend }) => {
    const moderator = await backend.createMember({ role: "moderator" });
    await sanctionMember(backend, moderator, { action: "warn" });

    expect(await listIdsOfAllPages(backend, moderator, "listDecisions")).toEqual([]);
  });
});

describe("findSanctions", () => {
  test("finds a ban by an address as it was typed", async ({ backend, reported, moderator }) => {
    const reportId = await sanctionMember(backend, reported, { action: "ban" });
    const email = ` ${reported.email.toUpperCase()} `;

    expect(await backend.callAs(moderator, "findSanctions", { email })).toMatchObject([
      { id: reportId },
    ]);
  });

  test("does not distinguish a member from an unknown address", async ({
    backend,
    reported,
    moderator,
  }) => {
    for (const email of [reported.email, "unknown@daylit.test"]) {
      expect(await backend.callAs(moderator, "findSanctions", { email })).toEqual([]);
    }
  });
});
