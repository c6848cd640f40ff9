import { beforeAll, describe, expect, test, vi } from "vitest";
import { DAY_MS, HOUR_MS } from "../../../domain/time";
import { jobs } from "../../../functions/src/modules";
import { createBackend } from "../../support/backend";
import { deleteAccount, interruptDeletion } from "../../support/deletion";
import { findPathsContaining, readStoredData } from "../../support/storedData";
import { createMemberHistory, MESSAGE_BODY } from "./memberHistory";

vi.mock("firebase-functions/logger");

const SAFETY_RECORD_PATH = /^(reports|decisions|evidencePhotos|media\/evidence)\//;

const isNotSafetyRecord = (path) => !SAFETY_RECORD_PATH.test(path);
const listRootNames = (paths) => [...new Set(paths.map((path) => path.split("/")[0]))].toSorted();

/** Fails the first run at its first step, and the second run in the media store and in a match. */
async function deleteWithInterruptions(backend, member) {
  const outage = new Error("Service unavailable");
  vi.spyOn(backend.mediaStore, "delete").mockRejectedValue(outage);
  vi.spyOn(backend.firestore, "recursiveDelete").mockRejectedValueOnce(outage);

  await interruptDeletion(backend, member);
  await jobs.sweepDeletions.run(backend);
  expect(await backend.readUser(member)).toMatchObject({ status: "deleted" });

  backend.mediaStore.delete.mockRestore();
  await jobs.sweepDeletions.run(backend);
}

describe.for([
  ["an uninterrupted deletion", deleteAccount],
  ["an interrupted deletion and its sweep", deleteWithInterruptions],
])("after %s", ([, runDeletion]) => {
  let history;
  let initialData;
  let remainingData;
  let deadlineMs;

  beforeAll(async () => {
    const backend = createBackend();
    history = await createMemberHistory(backend);
    initialData = await readStoredData(backend);
    deadlineMs = backend.clock.now() + 30 * DAY_MS;

    await runDeletion(backend, history.member);
    backend.clock.advanceTime(HOUR_MS);
    await jobs.cleanUpPhotoFiles.run(backend);
    remainingData = await readStoredData(backend);
    await backend.close();
  });

  const isOutsideKeptThread = (path) => !path.startsWith(`matches/${history.activeMatchId}`);

  function findInitialMemberPaths() {
    const { privateValues, reportableValues, profileIds } = history;
    return findPathsContaining(initialData, [...privateValues, ...reportableValues, ...profileIds]);
  }

  test("the search covers every store that held the member's data", () => {
    const paths = findInitialMemberPaths();
    expect(listRootNames(paths)).toEqual([
      "addresses",
      "answers",
      "auth",
      "batches",
      "blocks",
      "decisions",
      "evidencePhotos",
      "locations",
      "matches",
      "media",
      "notificationChoices",
      "nudges",
      "passkeyChallenges",
      "passkeys",
      "photoCleanups",
      "photoHashes",
      "photos",
      "profiles",
      "pushTokens",
      "rateLimits",
      "reports",
      "separations",
      "signInCodes",
      "users",
    ]);
  });

  test("no address, address hash, birth date, position or push token remains", () => {
    expect(findPathsContaining(remainingData, history.privateValues)).toEqual([]);
  });

  test("the user id, name, bio and photos remain only in safety records", () => {
    const paths = findPathsContaining(remainingData, history.reportableValues);
    expect(paths.filter(isNotSafetyRecord)).toEqual([]);
  });

  test("messages remain only in safety records and the active match", () => {
    const paths = findPathsContaining(remainingData, [MESSAGE_BODY]);
    expect(paths.filter(isNotSafetyRecord).filter(isOutsideKeptThread)).toEqual([]);
  });

  test("any other document with a profile id expires within 30 days", () => {
    const outlastsDeadline = (path) =>
      (remainingData[path].expiresAt?.toMillis() ?? Infinity) > deadlineMs;
    const paths = findPathsContaining(remainingData, history.profileIds);
    expect(
      paths.filter(isNotSafetyRecord).filter(isOutsideKeptThread).filter(outlastsDeadline),
    ).toEqual([]);
  });

  test("the other person keeps the active match as a read-only thread", () => {
    const matchPath = `matches/${history.activeMatchId}`;
    expect(remainingData[matchPath]).toMatchObject({
      state: "ended",
      viewerProfileIds: [history.remainingMember.profileId],
    });
    expect(findPathsContaining(remainingData, [MESSAGE_BODY])).toContainEqual(
      expect.stringContaining(`${matchPath}/messages/`),
    );
  });

  test("no call signal remains", () => {
    expect(findPathsContaining(initialData, ["/signals/"])).toHaveLength(1);
    expect(findPathsContaining(remainingData, ["/signals/"])).toEqual([]);
  });

  test("safety records and other members' accounts remain", () => {
    const memberPaths = findInitialMemberPaths();
    const deletedPaths = Object.keys(initialData).filter((path) => !(path in remainingData));
    expect(memberPaths.filter(isNotSafetyRecord)).toEqual(expect.arrayContaining(deletedPaths));
  });
});
