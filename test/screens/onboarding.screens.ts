import { fillProfile } from "../browser/steps/onboarding";
import { choosePhotos } from "../browser/steps/photos";
import { captureScreen, drawPictures, expect, test } from "../browser/support";

test("onboarding", async ({ server, openAs }) => {
  const page = await openAs(await server.createAccount(), { permissions: [] });
  await page.getByRole("radio", { name: "Relationship" }).click();
  await captureScreen(page, "mode-choice");
  await page.getByRole("button", { name: "Account" }).click();
  await captureScreen(page, "onboarding-account-menu");
  await page.keyboard.press("Escape");

  server.setChecker(0.5);
  await page.getByRole("button", { name: "Continue" }).click();
  await choosePhotos(page, await drawPictures("Maya"));
  await expect(page.getByText("Checking", { exact: true })).toBeVisible();
  await captureScreen(page, "profile-setup");
  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByText("Add the name people should call you.")).toBeVisible();
  await captureScreen(page, "profile-setup-errors");

  await fillProfile(page, {
    displayName: "Maya",
    bio: "Runs slowly, reads quickly.",
    gender: "Woman",
    interestedIn: "Men",
  });
  await page.reload();
  await page.getByRole("slider", { name: "Distance" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "profile-setup-preferences");

  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByText("Roughly where are you?")).toBeVisible();
  await captureScreen(page, "location-prompt");
  await page.getByRole("button", { name: "Use my location" }).click();
  await page.getByRole("textbox", { name: "City" }).fill("Atlantis");
  await captureScreen(page, "city-search-empty");
  await page.getByRole("textbox", { name: "City" }).fill("port");
  await captureScreen(page, "city-search");

  await page.getByRole("button", { name: "Porto Portugal" }).click();
  await expect(page.getByText("We're checking your photo")).toBeVisible();
  await captureScreen(page, "discover-photo-checking");
});

test("opening the app without a connection", async ({ server, openAs }) => {
  const page = await openAs(await server.createMember(), {
    beforeLoad: (newPage) => newPage.route("**/Listen/**", () => {}),
  });
  await expect(page.getByRole("progressbar", { name: "Opening Daylit" })).toBeVisible();
  await captureScreen(page, "launch");
  await expect(page.getByText("No connection")).toBeVisible();
  await captureScreen(page, "launch-error");
});
