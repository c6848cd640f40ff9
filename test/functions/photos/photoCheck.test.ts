import sharp from "sharp";
import { describe, expect } from "vitest";
import { DaylitError } from "../../../domain/errors";
import { checkPhoto } from "../../../functions/src/photos/checkPhoto";
import { deletePhotoData } from "../../../functions/src/photos/deletePhotoData";
import { computeLookupKeys } from "../../../functions/src/photos/hashKeys";
import { getPhotoHashes, MAX_CANDIDATE_COUNT } from "../../../functions/src/photos/photoHashes";
import { getCopyPath, getOriginalPath } from "../../../functions/src/photos/photoPaths";
import {
  createJpeg,
  listCopyPaths,
  listStoredPaths,
  readPhoto,
  uploadCheckedPhoto,
  uploadPendingPhoto,
} from "../../support/photos";
import { test } from "./fixtures";

const UNREADABLE = { status: "rejected", rejectReason: "unreadable" };

describe.concurrent("checkPhoto", () => {
  test.for([
    [0, "approved"],
    [0.29, "approved"],
    [0.3, "needs_review"],
    [0.7, "needs_review"],
    [0.71, "rejected"],
    [1, "rejected"],
  ])("maps the score %d to %s", async ([score, status], { backend, member }) => {
    await uploadCheckedPhoto(backend, member, { score });
    expect(await backend.readProfile(member)).toMatchObject({
      photos: [{ status }],
      visible: status === "approved",
    });
  });

  test("gives the owner the reason but not the score or findings", async ({ backend, member }) => {
    const findings = [{ code: "editor", severity: "fail", description: "Saved by a beauty app" }];
    const result = { score: 0.9, rejectReason: "retouched", findings };
    const id = await uploadCheckedPhoto(backend, member, result);

    expect((await backend.readProfile(member)).photos).toEqual([
      { id, uploadId: expect.any(String), status: "rejected", rejectReason: "retouched" },
    ]);
  });

  test("replaces the original with upright copies without metadata", async ({
    backend,
    member,
  }) => {
    const bytes = await sharp(await createJpeg())
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "38/1 43/1 0/1" } })
      .toBuffer();
    const photoId = await uploadCheckedPhoto(backend, member, { score: 0.1, bytes });

    expect(listStoredPaths(backend)).toEqual(listCopyPaths(photoId));
    const fullCopy = backend.mediaStore.files.get(getCopyPath(photoId, "full"));
    const { width, height, exif } = await sharp(fullCopy).metadata();
    expect({ width, height, exif }).toEqual({ width: 500, height: 400, exif: undefined });
  });

  test("does not reveal a profile that was banned during the check", async ({
    backend,
    member,
  }) => {
    const photoId = await uploadPendingPhoto(backend, member);
    await backend.collections.users.doc(member.userId).update({ status: "banned" });
    await checkPhoto(backend.dependencies, photoId);

    expect(await backend.readProfile(member)).toMatchObject({
      photos: [{ status: "approved" }],
      visible: false,
    });
  });

  test("rejects a file whose pixels do not decode, whatever its score", async ({
    backend,
    member,
  }) => {
    const photoId = await uploadPendingPhoto(backend, member);
    await backend.mediaStore.put(getOriginalPath(photoId), (await createJpeg()).subarray(0, 300));
    await checkPhoto(backend.dependencies, photoId);

    expect(await readPhoto(backend, photoId)).toMatchObject(UNREADABLE);
    expect(listStoredPaths(backend)).toEqual([]);
  });

  test("rejects a file that the checker cannot decode", async ({ backend, member }) => {
    const photoId = await uploadPendingPhoto(backend, member);
    const photoChecker = { check: () => Promise.reject(new DaylitError("photo_damaged")) };
    await checkPhoto({ ...backend.dependencies, photoChecker }, photoId);

    expect(await readPhoto(backend, photoId)).toMatchObject(UNREADABLE);
  });
});

describe.concurrent("near-duplicates", () => {
  /** Uploads a smaller, re-encoded copy of the default JPEG and returns its document. */
  async function uploadResizedCopy(backend, member, score = 0.1) {
    const bytes = await sharp(await createJpeg())
      .resize(330)
      .jpeg({ quality: 50 })
      .toBuffer();
    return readPhoto(backend, await uploadCheckedPhoto(backend, member, { score, bytes }));
  }

  test("a resized copy of another account's photo goes to review", async ({ backend, member }) => {
    await uploadCheckedPhoto(backend, await backend.createMember(), { score: 0.1 });
    expect(await uploadResizedCopy(backend, member)).toMatchObject({
      status: "needs_review",
      findings: [{ code: "other_account" }],
    });
  });

  test("a duplicate that the checker rejects stays rejected", async ({ backend, member }) => {
    await uploadCheckedPhoto(backend, await backend.createMember(), { score: 0.1 });
    expect(await uploadResizedCopy(backend, member, 0.9)).toMatchObject({ status: "rejected" });
  });

  test("a moderator's rejection outlives removal and re-uploads", async ({
    backend,
    member,
    moderator,
  }) => {
    const photoId = await uploadCheckedPhoto(backend, member, { score: 0.5 });
    await backend.callAs(moderator, "rejectPhoto", { photoId, reason: "retouched" });
    await backend.callAs(member, "removePhoto", { photoId });
    await uploadCheckedPhoto(backend, member, { score: 0.1 });

    expect(await uploadResizedCopy(backend, member)).toMatchObject({
      status: "needs_review",
      findings: [{ code: "rejected_before" }],
    });
  });

  test("a member may reuse their own photo", async ({ backend, member }) => {
    await uploadCheckedPhoto(backend, member, { score: 0.1 });
    expect(await uploadResizedCopy(backend, member)).toMatchObject({ status: "approved" });
  });

  test("an unrelated photo of another account is ignored", async ({ backend, member }) => {
    const bytes = await createJpeg(1);
    await uploadCheckedPhoto(backend, await backend.createMember(), { score: 0.1, bytes });
    expect(await uploadResizedCopy(backend, member)).toMatchObject({ status: "approved" });
  });

  test("only one of two accounts' concurrent copies is approved", async ({ backend, member }) => {
    const photoIds = [
      await uploadPendingPhoto(backend, member),
      await uploadPendingPhoto(backend, await backend.createMember()),
    ];
    await Promise.all(photoIds.map((id) => checkPhoto(backend.dependencies, id)));

    const photos = await Promise.all(photoIds.map((id) => readPhoto(backend, id)));
    expect(photos.map((photo) => photo.status).sort()).toEqual(["approved", "needs_review"]);
  });

  test("a lookup that reaches its limit goes to review", async ({ backend, member }) => {
    const { perceptualHash: hash } = await uploadResizedCopy(backend, member);
    const ownHash = { userId: member.userId, hash, lookupKeys: computeLookupKeys(hash) };
    const batch = backend.firestore.batch();
    for (let index = 0; index < MAX_CANDIDATE_COUNT; index++) {
      batch.create(getPhotoHashes(backend).doc(), ownHash);
    }
    await batch.commit();

    expect(await uploadResizedCopy(backend, member)).toMatchObject({
      status: "needs_review",
      findings: [{ code: "many_similar" }],
    });
  });
});

test("deletePhotoData deletes one account's photos, files and hashes", async ({
  backend,
  member,
}) => {
  const otherMember = await backend.createMember({ pictures: [] });
  const keptId = await uploadCheckedPhoto(backend, otherMember, { score: 0.1 });
  await uploadCheckedPhoto(backend, member, { score: 0.5 });
  await uploadPendingPhoto(backend, member);
  await deletePhotoData(backend.dependencies, await backend.readUser(member));

  expect(listStoredPaths(backend)).toEqual(listCopyPaths(keptId));
  for (const collection of [backend.collections.photos, getPhotoHashes(backend)]) {
    const { docs } = await collection.get();
    expect(docs.map((snapshot) => snapshot.get("userId"))).toEqual([otherMember.userId]);
  }
});
