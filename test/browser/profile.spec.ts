import { openTab } from "./steps/controls";
import { chooseMode, fillProfile } from "./steps/onboarding";
import { expect, test } from "./support";

async function requestLocation(page) {
  await openTab(page, "Settings");
  await page.getByRole("button", { name: "Location" }).click();
  await page.getByRole("button", { name: "Use my location" }).click();
}

test("onboarding resumes at Profile Setup with the draft after a restart", async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.createAccount());
  await chooseMode(page, "Hookups");
  await fillProfile(page, {
    displayName: "Maya",
    bio: "Half a sen",
    gender: "Woman",
    interestedIn: "Men",
  });

  await page.reload();

  await expect(page.getByLabel("Bio")).toHaveValue("Half a sen");
  await expect(page.getByRole("checkbox", { name: "Men", exact: true })).toBeChecked();
});

test("leaving the editor asks before it discards changes", async ({ server, openAs }) => {
  const maya = await server.createMember();
  const page = await openAs(maya);
  await openTab(page, "Profile");
  await page.getByRole("button", { name: "Edit profile" }).click();
  await page.getByLabel("Bio").fill("Unsaved");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Discard" }).click();

  await page.getByRole("button", { name: "Edit profile" }).click();
  await expect(page.getByLabel("Bio")).toHaveValue(maya.details.bio);
});

test("a denied location leads to city entry, which stores the city's centre", async ({
  server,
  openAs,
}) => {
  const maya = await server.createMember();
  const page = await openAs(maya, { permissions: [] });
  await requestLocation(page);
  await expect(page.getByText("Location is off for Daylit.")).toBeVisible();

  await page.getByRole("textbox", { name: "City" }).fill("  sao  PAULO");
  await page.getByRole("button", { name: "São Paulo Brazil" }).click();

  await expect(page.getByText("Location updated")).toBeVisible();
  expect((await server.readProfile(maya)).position).toEqual({ lat: -23.55, lng: -46.64 });
});

test("a location request that hangs times out into city entry", async ({ server, openAs }) => {
  const page = await openAs(await server.createMember(), {
    permissions: ["geolocation"],
    beforeLoad: (newPage) => newPage.clock.install(),
  });
  await page.evaluate(() => void (navigator.geolocation.getCurrentPosition = () => {}));
  await requestLocation(page);
  await expect(page.getByRole("button", { name: "Use my location" })).toBeDisabled();

  await page.clock.fastForward(20_000);

  await expect(page.getByText("We couldn't find your location.")).toBeVisible();
});

test("the position is rounded before it leaves the phone", async ({ server, openAs }) => {
  const page = await openAs(await server.createMember(), {
    permissions: ["geolocation"],
    geolocation: { latitude: 51.50735, longitude: -0.12776 },
  });
  const request = page.waitForRequest("**/saveLocation");
  await requestLocation(page);

  expect((await request).postDataJSON().data).toEqual({ lat: 51.51, lng: -0.13, source: "gps" });
});
