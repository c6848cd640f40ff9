import { randomUUID } from "node:crypto";
import { FUNCTIONS_URL } from "../../dev/addresses";
import { UPLOAD_FUNCTION_NAME } from "../../domain/contract/photos";
import { MAX_PHOTO_BYTES } from "../../domain/limits";
import { getOriginalPath } from "../../functions/src/photos/photoPaths";
import { readMedia } from "../../functions/src/photos/readMedia";
import { setPhotoFields } from "../support/photos";
import { clickButton } from "./steps/controls";
import {
  choosePhotos,
  getPhotoTile,
  openPhotoEditor,
  openPhotoQueue,
  UPLOAD_URL_PATTERN,
} from "./steps/photos";
import { drawPictures, expect, goOffline, goOnline, test } from "./support";

const IN_REVIEW = { status: "needs_review", checkScore: 0.5 };

async function openEditorAsTheo(server, openAs, pictureCount = 0) {
  const pictures = await drawPictures("Theo", pictureCount);
  const member = await server.createMember({ displayName: "Theo", pictures });
  const page = await openAs(member);
  await openPhotoEditor(page);
  return { member, page };
}

test("Acceptance 2: a photo scored 0.9 is rejected and its profile stays out of Discover", async ({
  server,
  openAs,
}) => {
  server.setChecker(0.9);
  const { page } = await openEditorAsTheo(server, openAs);
  await choosePhotos(page, await drawPictures("Theo"));
  await expect(getPhotoTile(page, 1, "Rejected")).toBeVisible();
  await expect(page.getByRole("alert")).toContainText("Try the original from your camera");

  await server.createMember({ displayName: "Sam" });
  const viewerPage = await openAs(await server.createMember());
  await expect(viewerPage.getByText(/^Sam, \d+/)).toBeVisible();
  await expect(viewerPage.getByText(/Theo/)).toHaveCount(0);
});

test("Acceptance 3: a moderator approves a photo scored 0.5 and its profile becomes visible", async ({
  server,
  openAs,
}) => {
  server.setChecker(0.5);
  const { page } = await openEditorAsTheo(server, openAs);
  await choosePhotos(page, await drawPictures("Theo"));
  await expect(page.getByText("A person is taking a look at photo 1.")).toBeVisible();
  await expect(getPhotoTile(page, 1, "Checking")).toBeVisible();

  const moderatorPage = await openPhotoQueue(server, openAs);
  await clickButton(moderatorPage, "Approve");
  await expect(moderatorPage.getByText("No photos waiting")).toBeVisible();

  await expect(getPhotoTile(page, 1, "Approved")).toBeVisible();
  const viewerPage = await openAs(await server.createMember());
  await expect(viewerPage.getByText(/^Theo, \d+/)).toBeVisible();
});

test("the picked bytes wait unchanged until an unreachable checker answers", async ({
  server,
  openAs,
}) => {
  server.setChecker("unreachable");
  const { member, page } = await openEditorAsTheo(server, openAs);
  const [picture] = await drawPictures("Theo");
  await choosePhotos(page, [picture]);
  await expect(getPhotoTile(page, 1, "Checking")).toBeVisible();
  const [photo] = (await server.readProfile(member)).photos;
  expect(picture.equals(await readMedia(server.mediaStore, getOriginalPath(photo.id)))).toBe(true);

  server.setChecker(0.1);
  await expect(getPhotoTile(page, 1, "Approved")).toBeVisible({ timeout: 30_000 });
});

test("a dropped upload is sent again on tap", async ({ server, openAs }) => {
  const { page } = await openEditorAsTheo(server, openAs);
  await page.route(UPLOAD_URL_PATTERN, (route) => route.abort(), { times: 1 });
  await choosePhotos(page, await drawPictures("Theo"));
  await getPhotoTile(page, 1, "Retry").click();

  await expect(getPhotoTile(page, 1, "Approved")).toBeVisible();
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("a photo picked offline is sent on reconnect, after the editor has closed", async ({
  server,
  openAs,
}) => {
  const { member, page } = await openEditorAsTheo(server, openAs);
  await goOffline(page);
  await choosePhotos(page, await drawPictures("Theo"));
  await expect(getPhotoTile(page, 1, "Retry")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await goOnline(page);

  await expect.poll(() => server.readProfile(member)).toMatchObject({ visible: true });
});

test("a member moves a photo to the front", async ({ server, openAs }) => {
  const { member, page } = await openEditorAsTheo(server, openAs, 2);
  const { photos } = await server.readProfile(member);
  await getPhotoTile(page, 2, "Approved").click();
  await page.getByRole("button", { name: "Move to first" }).click();

  const firstImage = getPhotoTile(page, 1, "Approved").locator("img");
  await expect(firstImage).toHaveAttribute("src", new RegExp(photos[1].id));
});

test("removing the last approved photo warns that the profile will be hidden", async ({
  server,
  openAs,
}) => {
  const { member, page } = await openEditorAsTheo(server, openAs, 1);
  await page.getByRole("button", { name: "Remove photo 1" }).click();
  await expect(page.getByText("Your profile will be hidden")).toBeVisible();
  await clickButton(page, "Remove");

  await expect.poll(() => server.readProfile(member)).toMatchObject({ photos: [], visible: false });
});

test("a moderator rejects a photo with a reason", async ({ server, openAs }) => {
  const member = await server.createMember();
  await setPhotoFields(server, member, [IN_REVIEW]);
  const moderatorPage = await openPhotoQueue(server, openAs);
  await clickButton(moderatorPage, "Reject");
  await moderatorPage.getByRole("radio", { name: "Filtered or retouched" }).click();
  await moderatorPage.getByRole("button", { name: "Reject photo" }).click();

  const photos = [{ status: "rejected", rejectReason: "retouched" }];
  await expect.poll(() => server.readProfile(member)).toMatchObject({ photos });
});

test("a moderator skips past a page and returns to the oldest photo", async ({
  server,
  openAs,
}) => {
  const member = await server.createMember({ pictures: await drawPictures("Maya", 6) });
  await setPhotoFields(server, member, Array(6).fill(IN_REVIEW));
  const page = await openPhotoQueue(server, openAs);
  for (let skipCount = 0; skipCount < 6; skipCount++) {
    await page.getByRole("button", { name: "Skip" }).click();
  }
  await page.getByRole("button", { name: "Back to the oldest" }).click();
  await clickButton(page, "Approve");

  await expect(page.getByRole("tab", { name: /^Photos\D+5/ })).toBeVisible();
});

test.describe("the upload endpoint refuses", () => {
  const cases = [
    { code: "signed_out", status: 401, idToken: "not-a-token" },
    { code: "invalid_input", status: 400, uploadId: "not-an-id" },
    { code: "photo_empty", status: 400, byteCount: 0 },
    { code: "photo_too_large", status: 400, byteCount: MAX_PHOTO_BYTES + 1 },
  ];
  for (const { code, status, idToken, uploadId = randomUUID(), byteCount = 1 } of cases) {
    test(`with ${code}`, async ({ server }) => {
      const member = await server.createMember({ pictures: [] });
      const query = new URLSearchParams({ profileId: member.profileId, uploadId });
      const response = await fetch(`${FUNCTIONS_URL}/${UPLOAD_FUNCTION_NAME}?${query}`, {
        method: "POST",
        headers: {
          Authorization: `Bearer ${idToken ?? (await server.createIdToken(member))}`,
          "Content-Type": "application/octet-stream",
        },
        body: Buffer.alloc(byteCount),
      });

      expect(response.status).toBe(status);
      expect(await response.json()).toMatchObject({ error: { details: { code } } });
    });
  }
});
