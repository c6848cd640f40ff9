import { describe, expect } from "vitest";
import { MINUTE_MS } from "../../../domain/time";
import { getDecisions } from "../../../functions/src/moderation/recordDecision";
import { QUEUE_PAGE_SIZE } from "../../../functions/src/photos/photoQueue";
import { switchToHookups } from "../../support/matchingActions";
import { readPhoto, uploadCheckedPhoto, uploadPendingPhoto } from "../../support/photos";
import { test } from "./fixtures";

async function queuePhotos(backend, member, photoCount, intervalMs = MINUTE_MS) {
  const photoIds = [];
  while (photoIds.length < photoCount) {
    photoIds.push(await uploadCheckedPhoto(backend, member, { score: 0.5 }));
    backend.clock.advanceTime(intervalMs);
  }
  return photoIds;
}

async function readDecisions(backend) {
  return (await getDecisions(backend).get()).docs.map((snapshot) => snapshot.data());
}

const getIds = (photos) => photos.map((photo) => photo.id);

describe.concurrent("the photo queue", () => {
  test("lists the oldest photo first", async ({ backend, member, moderator }) => {
    const photoIds = await queuePhotos(backend, member, 4);
    expect(getIds(await backend.callAs(moderator, "getPhotoQueue"))).toEqual(photoIds);
  });

  test("pages through photos with equal timestamps", async ({ backend, member, moderator }) => {
    const photoIds = await queuePhotos(backend, member, QUEUE_PAGE_SIZE + 1, 0);
    const firstPage = await backend.callAs(moderator, "getPhotoQueue");
    const secondPage = await backend.callAs(moderator, "getPhotoQueue", {
      after: firstPage.at(-1),
    });

    expect(firstPage).toHaveLength(QUEUE_PAGE_SIZE);
    expect(getIds([...firstPage, ...secondPage])).toEqual(photoIds.sort());
  });

  test("gives the score, findings and stripped copy", async ({ backend, member, moderator }) => {
    const findings = [{ code: "no_camera", severity: "review", description: "No camera details" }];
    await uploadCheckedPhoto(backend, member, { score: 0.5, findings });

    expect(await backend.callAs(moderator, "getPhotoQueue")).toMatchObject([
      { score: 0.5, findings, fullUrl: expect.stringContaining("full.webp") },
    ]);
  });

  test("shows only the checked photos of the same mode", async ({ backend, moderator }) => {
    const member = await switchToHookups(backend, await backend.createMember());
    const approvedId = await uploadCheckedPhoto(backend, member, { score: 0.1 });
    await uploadPendingPhoto(backend, member);
    await queuePhotos(backend, member, 1);

    const [queuedPhoto] = await backend.callAs(moderator, "getPhotoQueue");
    expect(getIds(queuedPhoto.otherPhotos)).toEqual([approvedId]);
  });

  test("omits the moderator's own photos", async ({ backend, member }) => {
    const moderator = await backend.createMember({ role: "moderator" });
    await queuePhotos(backend, moderator, QUEUE_PAGE_SIZE);
    const photoIds = await queuePhotos(backend, member, 1);

    expect(getIds(await backend.callAs(moderator, "getPhotoQueue"))).toEqual(photoIds);
    expect(await backend.callAs(moderator, "countPhotoQueue")).toBe(1);
  });

  test.for(["getPhotoQueue", "countPhotoQueue", "approvePhoto", "rejectPhoto", "takeDownPhoto"])(
    "refuses %s to a member",
    async (name, { backend, member }) => {
      await expect(backend.callAs(member, name)).rejects.toThrow("forbidden");
    },
  );
});

describe.concurrent("a decision", () => {
  test("to approve makes the profile visible", async ({ backend, member, moderator }) => {
    const [photoId] = await queuePhotos(backend, member, 1);
    await backend.callAs(moderator, "approvePhoto", { photoId });

    expect(await backend.readProfile(member)).toMatchObject({
      visible: true,
      photos: [{ status: "approved" }],
    });
  });

  test("is logged with who, when and why", async ({ backend, member, moderator }) => {
    const [photoId] = await queuePhotos(backend, member, 1);
    await backend.callAs(moderator, "rejectPhoto", { photoId, reason: "someone_else" });

    const [decision] = await readDecisions(backend);
    expect(decision.decidedAt.toMillis()).toBe(backend.clock.now());
    expect(decision).toMatchObject({
      moderatorId: moderator.userId,
      subjectUserId: member.userId,
      details: { action: "reject_photo", photoId, reason: "someone_else" },
    });
  });

  test("by the first of two concurrent moderators wins", async ({ backend, member, moderator }) => {
    const otherModerator = await backend.createModerator();
    const [photoId] = await queuePhotos(backend, member, 1);
    const [approval, rejection] = await Promise.allSettled([
      backend.callAs(moderator, "approvePhoto", { photoId }),
      backend.callAs(otherModerator, "rejectPhoto", { photoId, reason: "retouched" }),
    ]);

    const isApproved = approval.status === "fulfilled";
    expect((isApproved ? rejection : approval).reason.code).toBe("already_decided");
    expect((await readPhoto(backend, photoId)).status).toBe(isApproved ? "approved" : "rejected");
    expect(await readDecisions(backend)).toHaveLength(1);
  });

  test("on the moderator's own photo is refused", async ({ backend }) => {
    const moderator = await backend.createMember({ role: "moderator" });
    const [photoId] = await queuePhotos(backend, moderator, 1);
    const approval = backend.callAs(moderator, "approvePhoto", { photoId });
    await expect(approval).rejects.toThrow("own_case");
  });

  test("cannot approve an unchecked photo", async ({ backend, member, moderator }) => {
    const photoId = await uploadPendingPhoto(backend, member);
    const approval = backend.callAs(moderator, "approvePhoto", { photoId });
    await expect(approval).rejects.toThrow("already_decided");
  });

  test("on a removed photo is refused", async ({ backend, member, moderator }) => {
    const [photoId] = await queuePhotos(backend, member, 1);
    await backend.callAs(member, "removePhoto", { photoId });
    const approval = backend.callAs(moderator, "approvePhoto", { photoId });
    await expect(approval).rejects.toThrow("not_found");
  });

  test("to take down the only approved photo hides the profile", async ({
    backend,
    member,
    moderator,
  }) => {
    const photoId = await uploadCheckedPhoto(backend, member, { score: 0.1 });
    await backend.callAs(moderator, "takeDownPhoto", { photoId, reason: "inappropriate" });

    expect(await backend.readProfile(member)).toMatchObject({
      visible: false,
      photos: [{ status: "rejected", rejectReason: "inappropriate" }],
    });
  });
});
