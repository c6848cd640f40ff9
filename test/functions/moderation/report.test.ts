import { randomUUID } from "node:crypto";
import { describe, expect, vi } from "vitest";
import { CLEANUP_DELAY_MS, cleanUpPhotoFiles } from "../../../functions/src/photos/fileCleanup";
import { retryEvidencePhotos } from "../../../functions/src/reports/evidencePhotos";
import { deleteAccount } from "../../support/deletion";
import { editProfile, switchToHookups } from "../../support/matchingActions";
import {
  decideCase,
  fileReport,
  insertThread,
  readReport,
  readReports,
  sanctionMember,
} from "../../support/moderation";
import { listStoredPaths } from "../../support/photos";
import { test } from "./fixtures";

async function readSubmission(backend, moderator, reportId, submissionIndex = 0) {
  const input = { reportId, submissionIndex };
  return (await backend.callAs(moderator, "getReportCase", input)).submission;
}

async function removeFirstPhoto(backend, member) {
  const { photos } = await backend.readProfile(member);
  await backend.callAs(member, "removePhoto", { photoId: photos[0].id });
}

describe("report", () => {
  test("opens a case with the reason and notes", async ({ backend, reporter, reported }) => {
    const input = { reason: "scam", notes: " Asked for money\r\ntwice " };
    const reportId = await fileReport(backend, reporter, reported, input);

    expect(await readReport(backend, reportId)).toMatchObject({
      state: "open",
      reason: "scam",
      notes: "Asked for money\ntwice",
      reportedUserId: reported.userId,
    });
  });

  test("changes nothing that the reported member can read", async ({
    backend,
    reporter,
    reported,
    matchId,
  }) => {
    const readDocuments = () =>
      Promise.all([
        backend.readUser(reported),
        backend.readProfile(reported),
        backend.readMatch(matchId),
      ]);
    const expected = await readDocuments();
    await fileReport(backend, reporter, reported);

    expect(await readDocuments()).toEqual(expected);
  });

  test("limits notes to 1,000 code points", async ({ backend, reporter, reported }) => {
    const reportWithNotes = (notes) => fileReport(backend, reporter, reported, { notes });
    await expect(reportWithNotes("😠".repeat(1000))).resolves.toBeTypeOf("string");
    await expect(reportWithNotes("a".repeat(1001))).rejects.toThrow("invalid_input");
  });

  test("refuses the caller's own profile", async ({ backend, reporter }) => {
    await expect(fileReport(backend, reporter, reporter)).rejects.toThrow("invalid_input");
  });

  test("accepts a report of a profile that was just deleted", async ({ backend, reporter }) => {
    const stranger = await backend.createMember();
    await deleteAccount(backend, stranger);
    await fileReport(backend, reporter, stranger, { notes: "Threats in the bio." });
    expect(await readReports(backend)).toMatchObject([{ notes: "Threats in the bio." }]);
  });

  test("refuses the sixth invented profile id in a day", async ({ backend, reporter }) => {
    const reportInventedId = () => fileReport(backend, reporter, { profileId: randomUUID() });
    for (let index = 0; index < 5; index++) await reportInventedId();
    await expect(reportInventedId()).rejects.toThrow("too_many_requests");
  });

  test("accepts a report from a suspended member", async ({ backend, reporter, reported }) => {
    await sanctionMember(backend, reporter, { action: "suspend", dayCount: 3 });
    const reportId = await fileReport(backend, reporter, reported);

    expect(await readReport(backend, reportId)).toMatchObject({ state: "open" });
  });
});

describe("repeat reports", () => {
  test("join the open case with their own notes", async ({
    backend,
    reporter,
    reported,
    moderator,
  }) => {
    const reportId = await fileReport(backend, reporter, reported, { notes: "First" });
    await fileReport(backend, reporter, reported, { notes: "Second" });

    expect(await readReports(backend)).toHaveLength(1);
    expect(await readSubmission(backend, moderator, reportId, 0)).toMatchObject({ notes: "First" });
    expect(await readSubmission(backend, moderator, reportId, 1)).toMatchObject({
      notes: "Second",
    });
  });

  test("make one case when they race", async ({ backend, reporter, reported }) => {
    await Promise.all([1, 2].map(() => fileReport(backend, reporter, reported)));
    expect(await readReports(backend)).toMatchObject([{ submissionCount: 2 }]);
  });

  test("do not reveal that two profiles are one person", async ({
    backend,
    reporter,
    reported,
  }) => {
    const reportProfile = ({ profileId }) =>
      backend.callAs(reporter, "report", { profileId, reason: "scam" });
    const firstResponse = await reportProfile(reported);
    const joinedResponse = await reportProfile(await switchToHookups(backend, reported));

    expect(await readReports(backend)).toMatchObject([{ submissionCount: 2 }]);
    expect([firstResponse, joinedResponse]).toEqual([{ canBlock: true }, { canBlock: true }]);
  });

  test("open a new case after a decision", async ({ backend, reporter, reported, moderator }) => {
    const firstId = await fileReport(backend, reporter, reported);
    await decideCase(backend, moderator, firstId, { action: "dismiss" });

    expect(await fileReport(backend, reporter, reported)).not.toBe(firstId);
  });
});

describe("evidence", () => {
  test("holds the last 50 messages of an ended match", async ({
    backend,
    reporter,
    reported,
    moderator,
    matchId,
  }) => {
    const bodies = Array.from({ length: 52 }, (_, index) => `Message ${index}`);
    await insertThread(
      backend,
      matchId,
      bodies.map((body) => [reported, body]),
    );
    await backend.callAs(reported, "block", { profileId: reporter.profileId });
    const reportId = await fileReport(backend, reporter, reported);

    const { messages } = await readSubmission(backend, moderator, reportId);
    expect(messages.map(({ body }) => body)).toEqual(bodies.slice(2));
  });

  test("survives a profile edit", async ({ backend, reporter, reported, moderator }) => {
    const reportId = await fileReport(backend, reporter, reported);
    await editProfile(backend, reported, { displayName: "Renamed" });

    const { profile } = await readSubmission(backend, moderator, reportId);
    expect(profile.displayName).toBe("Theo");
  });

  test("survives the removal of a photo", async ({ backend, reporter, reported, moderator }) => {
    const reportId = await fileReport(backend, reporter, reported);
    await removeFirstPhoto(backend, reported);

    const [photo] = (await readSubmission(backend, moderator, reportId)).photos;
    expect(photo).toMatchObject({ isApproved: false, url: expect.stringContaining("#evidence/") });
    expect(await (await fetch(photo.url)).text()).toBe("picture");
  });

  test("is completed by a retry after a media outage", async ({
    backend,
    reporter,
    reported,
    moderator,
  }) => {
    vi.spyOn(backend.mediaStore, "put").mockRejectedValueOnce(new Error("Media store unreachable"));
    const reportId = await fileReport(backend, reporter, reported);
    expect((await readSubmission(backend, moderator, reportId)).photos).toHaveLength(0);

    await retryEvidencePhotos(backend.dependencies);
    expect((await readSubmission(backend, moderator, reportId)).photos).toHaveLength(1);
  });

  test("survives the photo's removal before the retry", async ({
    backend,
    reporter,
    reported,
    moderator,
  }) => {
    vi.spyOn(backend.mediaStore, "put").mockRejectedValueOnce(new Error("Media store unreachable"));
    const reportId = await fileReport(backend, reporter, reported);
    await removeFirstPhoto(backend, reported);
    await retryEvidencePhotos(backend.dependencies);

    const [photo] = (await readSubmission(backend, moderator, reportId)).photos;
    expect(await (await fetch(photo.url)).text()).toBe("picture");
  });

  test("lets a removed photo's files be deleted once copied", async ({
    backend,
    reporter,
    reported,
  }) => {
    const [{ id: photoId }] = (await backend.readProfile(reported)).photos;
    vi.spyOn(backend.mediaStore, "put").mockRejectedValueOnce(new Error("Media store unreachable"));
    await fileReport(backend, reporter, reported);
    await removeFirstPhoto(backend, reported);
    await retryEvidencePhotos(backend.dependencies);
    backend.clock.advanceTime(CLEANUP_DELAY_MS);
    await cleanUpPhotoFiles(backend.dependencies);

    expect(listStoredPaths(backend).join()).not.toContain(`photos/${photoId}`);
  });

  test("copies a photo once for any number of reports", async ({ backend, reporter, reported }) => {
    await fileReport(backend, reporter, reported);
    const putSpy = vi.spyOn(backend.mediaStore, "put");
    await fileReport(backend, await backend.createAccount(), reported);

    expect(putSpy).not.toHaveBeenCalled();
  });
});

describe("previewReport", () => {
  test("returns the messages that a report attaches", async ({
    backend,
    reporter,
    reported,
    moderator,
    matchId,
  }) => {
    await insertThread(backend, matchId, [
      [reporter, "Hello"],
      [reported, "Send me €200"],
    ]);
    const preview = await backend.callAs(reporter, "previewReport", { matchId });
    const reportId = await fileReport(backend, reporter, reported);

    expect(preview).toMatchObject([{ isFromReporter: true }, { isFromReporter: false }]);
    expect(preview).toEqual((await readSubmission(backend, moderator, reportId)).messages);
  });

  test("refuses an ended match", async ({ backend, reporter, reported, matchId }) => {
    await backend.callAs(reported, "unmatch", { matchId });
    const preview = backend.callAs(reporter, "previewReport", { matchId });
    await expect(preview).rejects.toThrow("match_unavailable");
  });

  test("refuses a member who is not in the match", async ({ backend, matchId }) => {
    const preview = backend.callAs(await backend.createMember(), "previewReport", { matchId });
    await expect(preview).rejects.toThrow("match_unavailable");
  });
});
