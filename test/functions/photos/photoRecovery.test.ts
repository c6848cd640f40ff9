import { describe, expect, vi } from "vitest";
import { MINUTE_MS, SECOND_MS } from "../../../domain/time";
import {
  checkPhoto,
  MAX_CRASH_COUNT,
  retryPhotoChecks,
} from "../../../functions/src/photos/checkPhoto";
import { removePhoto } from "../../../functions/src/photos/editPhotos";
import { CLEANUP_DELAY_MS, cleanUpPhotoFiles } from "../../../functions/src/photos/fileCleanup";
import { getOriginalPath } from "../../../functions/src/photos/photoPaths";
import { ATTEMPT_TIMEOUT_MS } from "../../../functions/src/photos/timeouts";
import {
  listCopyPaths,
  listStoredPaths,
  readPhoto,
  uploadCheckedPhoto,
  uploadPendingPhoto,
} from "../../support/photos";
import { test } from "./fixtures";

// Every test here causes a failure that the pipeline logs.
vi.mock("firebase-functions/logger", () => ({ warn: vi.fn(), error: vi.fn() }));

const rejectAsUnreachable = () => Promise.reject(new Error("unreachable"));

function replaceChecker(backend, check) {
  return { ...backend.dependencies, photoChecker: { check } };
}

function replaceStoreMethods(backend, methods) {
  return { ...backend.dependencies, mediaStore: { ...backend.mediaStore, ...methods } };
}

/** Simulates a process that dies after `stepCount` steps: no later step has any effect. */
function createCrashingDependencies({ dependencies }, stepCount) {
  const { firestore, mediaStore, photoChecker } = dependencies;
  let remainingCount = stepCount;
  const wrapStep =
    (runStep) =>
    (...stepArguments) =>
      remainingCount-- > 0 ? runStep(...stepArguments) : Promise.reject(new Error("crashed"));
  return {
    ...dependencies,
    photoChecker: { check: wrapStep(photoChecker.check) },
    mediaStore: {
      ...mediaStore,
      put: wrapStep(mediaStore.put),
      delete: wrapStep(mediaStore.delete),
    },
    firestore: {
      collection: (path) => firestore.collection(path),
      runTransaction: wrapStep((update) => firestore.runTransaction(update)),
    },
  };
}

async function runRecoveryJobs(backend) {
  backend.clock.advanceTime(CLEANUP_DELAY_MS);
  await cleanUpPhotoFiles(backend.dependencies);
  await retryPhotoChecks(backend.dependencies);
}

async function expectPublishedPhoto(backend, photoId) {
  expect(await readPhoto(backend, photoId)).toMatchObject({ status: "approved" });
  expect(listStoredPaths(backend)).toEqual(listCopyPaths(photoId));
}

describe.concurrent("an unavailable checker", () => {
  test.for([
    ["rejects", rejectAsUnreachable],
    ["hangs", () => new Promise(() => {})],
    ["returns no score", async () => ({})],
    ["returns NaN", async () => ({ score: NaN })],
    ["returns a negative score", async () => ({ score: -0.1 })],
    ["returns a score above 1", async () => ({ score: 1.1 })],
  ])("that %s leaves the photo pending until a retry", async ([, check], { backend, member }) => {
    const photoId = await uploadPendingPhoto(backend, member);
    const checkerTimeoutMs = 10;
    await checkPhoto(replaceChecker(backend, check), photoId, checkerTimeoutMs);
    expect(await readPhoto(backend, photoId)).toMatchObject({ status: "pending" });
    expect(listStoredPaths(backend)).toEqual([getOriginalPath(photoId)]);

    await runRecoveryJobs(backend);
    await expectPublishedPhoto(backend, photoId);
  });

  test("is retried with a backoff that doubles up to 15 minutes", async ({ backend, member }) => {
    const photoId = await uploadPendingPhoto(backend, member);
    const backoffSeconds = [];
    while (backoffSeconds.length < 10) {
      await retryPhotoChecks(replaceChecker(backend, rejectAsUnreachable));
      const nextCheckMs = (await readPhoto(backend, photoId)).nextCheckAt.toMillis();
      backoffSeconds.push((nextCheckMs - backend.clock.now()) / SECOND_MS);
      backend.clock.setTime(nextCheckMs);
    }
    expect(backoffSeconds).toEqual([5, 10, 20, 40, 80, 160, 320, 640, 900, 900]);
  });

  test("is not called again during the backoff", async ({ backend, member }) => {
    const check = vi.fn(rejectAsUnreachable);
    const photoId = await uploadPendingPhoto(backend, member);
    await checkPhoto(replaceChecker(backend, check), photoId);
    backend.clock.advanceTime(4 * SECOND_MS);
    await retryPhotoChecks(replaceChecker(backend, check));

    expect(check).toHaveBeenCalledOnce();
  });

  test("stops the retry job from starting an attempt that it cannot finish", async ({
    backend,
    member,
  }) => {
    const check = vi.fn(() => {
      backend.clock.advanceTime(7 * MINUTE_MS);
      return rejectAsUnreachable();
    });
    await uploadPendingPhoto(backend, member);
    await uploadPendingPhoto(backend, member);
    await retryPhotoChecks(replaceChecker(backend, check));

    expect(check).toHaveBeenCalledOnce();
  });
});

describe.concurrent("a repeated trigger", () => {
  test("starts no second check while the first is running", async ({ backend, member }) => {
    const photoId = await uploadPendingPhoto(backend, member);
    const secondCheck = vi.fn();
    const dependencies = replaceChecker(backend, async () => {
      await checkPhoto(replaceChecker(backend, secondCheck), photoId);
      return { score: 0.1 };
    });
    await checkPhoto(dependencies, photoId);

    expect(secondCheck).not.toHaveBeenCalled();
    await expectPublishedPhoto(backend, photoId);
  });

  test("does not overwrite a moderator's decision", async ({ backend, member, moderator }) => {
    const photoId = await uploadCheckedPhoto(backend, member, { score: 0.5 });
    await backend.callAs(moderator, "rejectPhoto", { photoId, reason: "no_person" });
    await checkPhoto(backend.dependencies, photoId);

    expect(await readPhoto(backend, photoId)).toMatchObject({ status: "rejected" });
  });

  test("wins over an attempt whose lease has expired", async ({ backend, member }) => {
    const photoId = await uploadPendingPhoto(backend, member);
    const dependencies = replaceChecker(backend, async () => {
      backend.clock.advanceTime(ATTEMPT_TIMEOUT_MS);
      await checkPhoto(backend.dependencies, photoId);
      return { score: 0.9 };
    });
    await checkPhoto(dependencies, photoId);

    await expectPublishedPhoto(backend, photoId);
  });
});

describe.concurrent("a crash", () => {
  // The steps are the dry run, storing the original and the insert.
  test.for([0, 1, 2])(
    "after %d upload steps leaves nothing",
    async (stepCount, { backend, member }) => {
      const dependencies = createCrashingDependencies(backend, stepCount);
      const upload = uploadPendingPhoto({ ...backend, dependencies }, member);
      await expect(upload).rejects.toThrow("crashed");
      await runRecoveryJobs(backend);

      expect((await backend.readProfile(member)).photos).toEqual([]);
      expect(listStoredPaths(backend)).toEqual([]);
    },
  );

  // The steps are the lease, the checker, three copies, the status and deleting the original.
  test.for([0, 1, 2, 3, 4, 5])(
    "after %d check steps shows nothing until the retry",
    async (stepCount, { backend, member }) => {
      const photoId = await uploadPendingPhoto(backend, member);
      const attempt = checkPhoto(createCrashingDependencies(backend, stepCount), photoId);
      await expect(attempt).rejects.toThrow("crashed");
      expect(await backend.readProfile(member)).toMatchObject({ visible: false });

      await runRecoveryJobs(backend);
      await expectPublishedPhoto(backend, photoId);
    },
  );

  test("after the status is set only delays deleting the original", async ({ backend, member }) => {
    const photoId = await uploadPendingPhoto(backend, member);
    await checkPhoto(createCrashingDependencies(backend, 6), photoId);
    expect(listStoredPaths(backend)).toContain(getOriginalPath(photoId));

    await runRecoveryJobs(backend);
    await expectPublishedPhoto(backend, photoId);
  });

  test("on every attempt rejects the file as unreadable", async ({ backend, member }) => {
    const photoId = await uploadPendingPhoto(backend, member);
    for (let crashCount = 0; crashCount < MAX_CRASH_COUNT; crashCount++) {
      const attempt = checkPhoto(createCrashingDependencies(backend, 1), photoId);
      await expect(attempt).rejects.toThrow("crashed");
      backend.clock.advanceTime(ATTEMPT_TIMEOUT_MS);
    }
    await retryPhotoChecks(backend.dependencies);

    expect(await readPhoto(backend, photoId)).toMatchObject({ rejectReason: "unreadable" });
    expect(listStoredPaths(backend)).toEqual([]);
  });
});

describe.concurrent("removing a photo", () => {
  test("during its check leaves no photo and no file", async ({ backend, member }) => {
    const photoId = await uploadPendingPhoto(backend, member);
    let removal;
    async function removeThenPut(path, bytes) {
      await (removal ??= backend.callAs(member, "removePhoto", { photoId }));
      await backend.mediaStore.put(path, bytes);
    }
    await checkPhoto(replaceStoreMethods(backend, { put: removeThenPut }), photoId);

    expect(await backend.readProfile(member)).toMatchObject({ photos: [], visible: false });
    expect(listStoredPaths(backend)).toEqual([]);
  });

  test("during a media store outage deletes its files afterwards", async ({ backend, member }) => {
    const photoId = await uploadCheckedPhoto(backend, member, { score: 0.1 });
    await runRecoveryJobs(backend);
    const dependencies = replaceStoreMethods(backend, { delete: rejectAsUnreachable });
    await removePhoto(dependencies, await backend.readUser(member), { photoId });
    await runRecoveryJobs({ ...backend, dependencies });
    expect(listStoredPaths(backend)).toEqual(listCopyPaths(photoId));

    await runRecoveryJobs(backend);
    expect(listStoredPaths(backend)).toEqual([]);
    expect((await backend.firestore.collection("photoCleanups").get()).size).toBe(0);
  });
});
