import { randomUUID } from "node:crypto";
import { describe, expect, vi } from "vitest";
import { MAX_UPLOADS_PER_DAY } from "../../../domain/limits";
import { DAY_MS } from "../../../domain/time";
import { getOriginalPath } from "../../../functions/src/photos/photoPaths";
import { switchToHookups } from "../../support/matchingActions";
import {
  createJpeg,
  listCopyPaths,
  listStoredPaths,
  readPhoto,
  uploadCheckedPhoto,
  uploadPendingPhoto,
} from "../../support/photos";
import { test } from "./fixtures";

async function readPhotoIds(backend, member) {
  return (await backend.readProfile(member)).photos.map((photo) => photo.id);
}

async function readPositions(backend, photoIds) {
  return Promise.all(photoIds.map(async (id) => (await readPhoto(backend, id)).position));
}

async function createMemberWithPhotos(backend, photoCount) {
  const member = await backend.createMember({ pictures: Array(photoCount).fill(Buffer.from("x")) });
  return { member, photoIds: await readPhotoIds(backend, member) };
}

describe.concurrent("uploadPhoto", () => {
  test("stores the original unchanged and keeps the profile hidden", async ({
    backend,
    member,
  }) => {
    const bytes = await createJpeg();
    const photoId = await uploadPendingPhoto(backend, member, { bytes });

    expect([...backend.mediaStore.files]).toEqual([[getOriginalPath(photoId), bytes]]);
    expect(await backend.readProfile(member)).toMatchObject({
      visible: false,
      photos: [{ id: photoId, status: "pending" }],
    });
  });

  test.for([
    ["photo_empty", () => Buffer.alloc(0)],
    ["photo_unsupported", () => Buffer.from("<svg xmlns='http://www.w3.org/2000/svg'/>")],
    ["photo_damaged", async () => (await createJpeg()).subarray(0, 2000)],
  ])("refuses with %s and stores nothing", async ([code, createBytes], { backend, member }) => {
    const upload = uploadPendingPhoto(backend, member, { bytes: await createBytes() });

    await expect(upload).rejects.toThrow(code);
    expect(listStoredPaths(backend)).toEqual([]);
    expect(await readPhotoIds(backend, member)).toEqual([]);
  });

  test("never replaces the bytes of a repeated uploadId", async ({ backend, member }) => {
    const uploadId = randomUUID();
    const bytes = await createJpeg(1);
    const photoId = await uploadPendingPhoto(backend, member, { uploadId, bytes });
    const repeat = uploadPendingPhoto(backend, member, { uploadId, bytes: await createJpeg(2) });

    expect(await repeat).toBe(photoId);
    expect([...backend.mediaStore.files]).toEqual([[getOriginalPath(photoId), bytes]]);
  });

  test("creates one photo when a retry races the first request", async ({ backend, member }) => {
    const options = { uploadId: randomUUID(), bytes: await createJpeg() };
    const [photoId, retriedId] = await Promise.all([
      uploadPendingPhoto(backend, member, options),
      uploadPendingPhoto(backend, member, options),
    ]);

    expect(retriedId).toBe(photoId);
    expect(listStoredPaths(backend)).toEqual([getOriginalPath(photoId)]);
  });

  test("accepts exactly six of seven concurrent uploads", async ({ backend, member }) => {
    const results = await Promise.allSettled(
      Array.from({ length: 7 }, () => uploadPendingPhoto(backend, member)),
    );

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(["too_many_photos"]);
    const photoIds = await readPhotoIds(backend, member);
    expect(await readPositions(backend, photoIds)).toEqual([0, 1, 2, 3, 4, 5]);
    expect(listStoredPaths(backend)).toEqual(photoIds.map(getOriginalPath).sort());
  });

  test("refuses a seventh photo before it reaches the media store", async ({ backend }) => {
    const { member } = await createMemberWithPhotos(backend, 6);
    const putSpy = vi.spyOn(backend.mediaStore, "put");

    await expect(uploadPendingPhoto(backend, member)).rejects.toThrow("too_many_photos");
    expect(putSpy).not.toHaveBeenCalled();
  });

  test("allows 30 uploads in a day, removed photos included", async ({ backend, member }) => {
    await uploadPendingPhoto(backend, member);
    const usage = backend.collections.rateLimits.doc(`uploads_${member.userId}`);
    await usage.update({ count: MAX_UPLOADS_PER_DAY - 1 });
    const photoId = await uploadPendingPhoto(backend, member);
    await backend.callAs(member, "removePhoto", { photoId });

    await expect(uploadPendingPhoto(backend, member)).rejects.toThrow("too_many_uploads");
    backend.clock.advanceTime(DAY_MS);
    await uploadPendingPhoto(backend, member);
    expect(await readPhotoIds(backend, member)).toHaveLength(2);
  });

  test("refuses another member's profile", async ({ backend, member }) => {
    const { profileId } = await backend.createMember();
    const upload = uploadPendingPhoto(backend, { ...member, profileId });
    await expect(upload).rejects.toThrow("profile_missing");
  });

  test("keeps its profile across a mode switch", async ({ backend, member }) => {
    const memberInHookups = await switchToHookups(backend, member);
    const photoId = await uploadPendingPhoto(backend, member);

    expect(await readPhotoIds(backend, member)).toEqual([photoId]);
    expect(await readPhotoIds(backend, memberInHookups)).toEqual([]);
  });

  test("gives one file with one uploadId a different id in each mode", async ({
    backend,
    member,
  }) => {
    const options = { uploadId: randomUUID(), bytes: await createJpeg() };
    const photoId = await uploadPendingPhoto(backend, member, options);
    const memberInHookups = await switchToHookups(backend, member);

    expect(await uploadPendingPhoto(backend, memberInHookups, options)).not.toBe(photoId);
    expect(listStoredPaths(backend).join()).not.toMatch(
      new RegExp(`${member.userId}|${options.uploadId}`),
    );
  });
});

describe.concurrent("movePhoto", () => {
  test("reorders the profile and the stored positions", async ({ backend }) => {
    const { member, photoIds } = await createMemberWithPhotos(backend, 3);
    await backend.callAs(member, "movePhoto", { photoId: photoIds[2], position: 0 });

    expect(await readPhotoIds(backend, member)).toEqual([photoIds[2], photoIds[0], photoIds[1]]);
    expect(await readPositions(backend, photoIds)).toEqual([1, 2, 0]);
  });

  test("refuses another member's photo", async ({ backend, member }) => {
    const { photoIds } = await createMemberWithPhotos(backend, 2);
    const move = backend.callAs(member, "movePhoto", { photoId: photoIds[1], position: 0 });
    await expect(move).rejects.toThrow("not_found");
  });
});

describe.concurrent("removePhoto", () => {
  test("deletes the photo with its files and renumbers the rest", async ({ backend }) => {
    const { member, photoIds } = await createMemberWithPhotos(backend, 2);
    await backend.callAs(member, "removePhoto", { photoId: photoIds[0] });

    expect(await readPhoto(backend, photoIds[0])).toBeUndefined();
    expect(await readPhoto(backend, photoIds[1])).toMatchObject({ position: 0 });
    expect(listStoredPaths(backend)).toEqual(listCopyPaths(photoIds[1]));
  });

  test("hides the profile when no approved photo is left", async ({ backend }) => {
    const { member, photoIds } = await createMemberWithPhotos(backend, 1);
    await uploadPendingPhoto(backend, member);
    await backend.callAs(member, "removePhoto", { photoId: photoIds[0] });

    expect(await backend.readProfile(member)).toMatchObject({ visible: false });
  });

  test("has no effect on another member's photo", async ({ backend, member }) => {
    const { photoIds } = await createMemberWithPhotos(backend, 1);
    await backend.callAs(member, "removePhoto", { photoId: photoIds[0] });

    expect(await readPhoto(backend, photoIds[0])).toMatchObject({ status: "approved" });
    expect(listStoredPaths(backend)).toEqual(listCopyPaths(photoIds[0]));
  });
});

describe.concurrent("getOwnPhotos", () => {
  test("returns copies of a rejected photo and nothing of a pending one", async ({
    backend,
    member,
  }) => {
    const rejectedId = await uploadCheckedPhoto(backend, member, { score: 0.9 });
    const photoIds = [rejectedId, await uploadPendingPhoto(backend, member)];

    expect(await backend.callAs(member, "getOwnPhotos", { photoIds })).toMatchObject([
      { id: rejectedId, cardUrl: expect.stringContaining("card.webp") },
    ]);
  });

  test("returns nothing for another member's photo", async ({ backend, member }) => {
    const { photoIds } = await createMemberWithPhotos(backend, 1);
    expect(await backend.callAs(member, "getOwnPhotos", { photoIds })).toEqual([]);
  });
});
