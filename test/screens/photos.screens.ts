import { clickButton } from "../browser/steps/controls";
import {
  choosePhotos,
  getPhotoTile,
  openPhotoEditor,
  openPhotoQueue,
  UPLOAD_URL_PATTERN,
} from "../browser/steps/photos";
import { captureScreen, drawPictures, expect, goOffline, test } from "../browser/support";
import { setPhotoFields } from "../support/photos";

const QUEUE_URL_PATTERN = /\/getPhotoQueue$/;
const REJECTED = { status: "rejected", rejectReason: "retouched" };
const IN_REVIEW = {
  status: "needs_review",
  checkScore: 0.5,
  findings: [
    { code: "face", severity: "pass", description: "One clear face" },
    { code: "labels", severity: "pass", description: "No AI or editor label" },
    { code: "camera", severity: "review", description: "No camera details in the file" },
  ],
};

async function captureSheet(page, buttonName, screenName) {
  await clickButton(page, buttonName);
  await expect(page.getByRole("button", { name: /^(Cancel|Keep it)$/ })).toBeInViewport({
    ratio: 1,
  });
  await captureScreen(page, screenName);
  await page.getByRole("button", { name: /^(Cancel|Keep it)$/ }).click();
}

test("photo editor: statuses and sheets", async ({ server, openAs }) => {
  const member = await server.createMember({ pictures: await drawPictures("Maya", 4) });
  await setPhotoFields(server, member, [{}, IN_REVIEW, REJECTED, { status: "pending" }]);
  const page = await openAs(member);
  await openPhotoEditor(page);
  await expect(getPhotoTile(page, 3, "Rejected").locator("img")).toBeVisible();
  await captureScreen(page, "photos-statuses");

  await captureSheet(page, "Add a photo", "photos-add");
  await captureSheet(page, "Photo 3, Rejected", "photos-move");
  await captureSheet(page, "Remove photo 1", "photos-remove-last");
});

test("photo editor: uploads", async ({ server, openAs }) => {
  const page = await openAs(await server.createMember({ pictures: [] }));
  const pictures = await drawPictures("Maya");
  await openPhotoEditor(page);
  await captureScreen(page, "photos-empty");

  await choosePhotos(page, [Buffer.from("not a photo")]);
  await expect(page.getByRole("alert")).toContainText("That file isn't a photo we can use.");
  await captureScreen(page, "photos-refused");

  // The handler never answers, so the upload stays in progress.
  await page.route(UPLOAD_URL_PATTERN, () => {});
  await choosePhotos(page, pictures);
  await expect(getPhotoTile(page, 1, "Sending").locator("img")).toBeVisible();
  await captureScreen(page, "photos-sending");
  await page.getByRole("button", { name: "Remove photo 1" }).click();
  await page.unroute(UPLOAD_URL_PATTERN);

  await goOffline(page);
  await choosePhotos(page, pictures);
  await expect(getPhotoTile(page, 1, "Retry").locator("img")).toBeVisible();
  await captureScreen(page, "photos-offline");
});

test("photo queue: review", async ({ server, openAs }) => {
  const member = await server.createMember({
    displayName: "Inês",
    pictures: await drawPictures("Inês", 3),
  });
  await setPhotoFields(server, member, [{}, IN_REVIEW, REJECTED]);
  const displayName = "نور الهدى Wolfeschlegelsteinhausenber 🌅";
  const longNamedMember = await server.createMember({
    displayName,
    pictures: await drawPictures("Sam", 6),
  });
  await setPhotoFields(server, longNamedMember, [{ ...IN_REVIEW, findings: [] }]);

  const page = await openPhotoQueue(server, openAs);
  await expect(page.getByText("One clear face")).toBeVisible();
  await captureScreen(page, "photo-queue");
  await captureSheet(page, "Reject", "photo-queue-reject");

  await page.getByRole("button", { name: "Zoom in on the photo" }).click();
  await clickButton(page, "Zoom in");
  await captureScreen(page, "photo-queue-zoom");
  await page.getByRole("button", { name: "Close" }).click();

  await page.getByRole("button", { name: "Skip" }).click();
  await captureScreen(page, "photo-queue-long-name");
  await page.getByRole("button", { name: "Skip" }).click();
  await expect(page.getByText("End of the queue")).toBeVisible();
  await captureScreen(page, "photo-queue-end");
});

test("photo queue: loading, error and empty", async ({ server, openAs }) => {
  const routes = [];
  const beforeLoad = (page) => page.route(QUEUE_URL_PATTERN, (route) => routes.push(route));
  const page = await openPhotoQueue(server, openAs, { beforeLoad });
  await expect.poll(() => routes.length).toBe(1);
  await captureScreen(page, "photo-queue-loading");

  await routes[0].abort();
  await expect(page.getByText("No connection")).toBeVisible();
  await captureScreen(page, "photo-queue-error");

  await page.unroute(QUEUE_URL_PATTERN);
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByText("No photos waiting")).toBeVisible();
  await captureScreen(page, "photo-queue-empty");
});
