import { openTab } from "../browser/steps/controls";
import { createMembers, getCards, sendNudgeAs } from "../browser/steps/discover";
import { captureScreen, drawPictures, expect, goOffline, test } from "../browser/support";

test("Discover to a match", async ({ server, openAs }) => {
  const [maya, sam, ines, noor] = await createMembers(server, ["Maya", "Sam", "Inês", "Noor"]);
  const theo = await server.createMember({
    displayName: "Theo",
    bio: "Bakes too much bread. Looking for someone to get lost with on Sunday walks.",
    position: { lat: 38.75, lng: -9.13 },
    pictures: await drawPictures("Theo", 3),
  });
  for (const sender of [theo, sam]) await sendNudgeAs(server, sender, maya);
  await sendNudgeAs(server, maya, noor);
  await server.callAs(maya, "pass", { profileId: sam.profileId });
  const page = await openAs(maya);

  await expect(getCards(page, "Theo")).toBeVisible();
  await captureScreen(page, "discover");
  await getCards(page, "Theo").click();
  await captureScreen(page, "profile-detail");
  await page.getByRole("button", { name: "Block" }).click();
  await captureScreen(page, "block-sheet");
  await page.getByRole("button", { name: "Cancel" }).click();

  const ownCard = page.waitForResponse("**/previewCard");
  await page.getByRole("button", { name: /^Nudge · / }).click();
  await ownCard;
  await captureScreen(page, "match-moment");
  await page.getByRole("button", { name: "Later" }).click();

  await sendNudgeAs(server, ines, maya);
  await openTab(page, "Nudges");
  await expect(page.getByText("1 person nudged you")).toBeVisible();
  await captureScreen(page, "nudges-received");

  await page.getByRole("button", { name: "Matched" }).click();
  await page
    .getByRole("button", { name: /Theo.*profile/ })
    .first()
    .click();
  await captureScreen(page, "match-profile");
  await page.getByRole("button", { name: "Unmatch" }).click();
  await captureScreen(page, "unmatch-sheet");
  await server.callAs(theo, "block", { profileId: maya.profileId });
  await expect(page.getByText("This profile is no longer available.")).toBeVisible();
  await captureScreen(page, "match-profile-unavailable");
});

test("the longest texts with no Nudges left", async ({ server, openAs }) => {
  const [maya, ...others] = await createMembers(server, ["Maya", ...Array(5).fill("Sam")]);
  for (const other of others) await sendNudgeAs(server, maya, other);
  await server.createMember({
    displayName: "Maximiliana Wolfeschlegelsteinhausenberg",
    bio: "أحب المشي على الشاطئ وقت الغروب 🌅 ".repeat(14),
  });
  const page = await openAs(maya);

  await expect(getCards(page)).toHaveCount(1);
  await captureScreen(page, "discover-long-text");
  await getCards(page).click();
  await captureScreen(page, "profile-detail-no-nudges");
});

test("empty states", async ({ server, openAs }) => {
  const page = await openAs(await server.createMember());
  await expect(page.getByText("No one nearby yet")).toBeVisible();
  await captureScreen(page, "discover-no-one");
  await openTab(page, "Nudges");
  await expect(page.getByText("No new Nudges")).toBeVisible();
  await captureScreen(page, "nudges-empty");

  await server.createMember({ displayName: "Theo" });
  await openTab(page, "Discover");
  await getCards(page, "Theo").click();
  await page.getByRole("button", { name: "Pass" }).click();
  await expect(page.getByText("That's everyone for today.")).toBeVisible();
  await captureScreen(page, "discover-done");
});

test("loading and error states", async ({ server, openAs }) => {
  const routes = [];
  const page = await openAs(await server.createMember(), {
    beforeLoad: (newPage) =>
      newPage.route(/buildBatch|listNudgesReceived/, (route) => routes.push(route)),
  });
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "discover-loading");
  await openTab(page, "Nudges");
  await captureScreen(page, "nudges-loading");
  await openTab(page, "Discover");

  await Promise.all(routes.map((route) => route.abort()));
  await goOffline(page);
  await expect(page.getByRole("heading", { name: "No connection" })).toBeVisible();
  await captureScreen(page, "discover-offline");
});

test("the member's profile and Switch Mode", async ({ server, openAs }) => {
  const page = await openAs(await server.createMember());
  await openTab(page, "Profile");
  await expect(getCards(page, "Maya")).toBeVisible();
  await captureScreen(page, "profile");
  await page.getByRole("button", { name: "Edit profile" }).click();
  await captureScreen(page, "profile-edit");
  await page.getByRole("button", { name: "Back" }).click();

  await page.getByRole("button", { name: "Switch mode" }).click();
  await page.getByLabel("Type SWITCH to confirm").fill("SWITCH");
  await captureScreen(page, "switch-mode");
  await page.getByRole("button", { name: "Switch to Hookups" }).click();
  await expect(page.getByText("This is your Hookups profile.")).toBeVisible();
  await captureScreen(page, "profile-setup-second-mode");
  await page.getByRole("button", { name: "Account" }).click();
  await page.getByRole("button", { name: "Switch mode" }).click();
  await captureScreen(page, "switch-mode-cooldown");
});

test("Discover with no approved photo", async ({ server, openAs }) => {
  const page = await openAs(await server.createMember({ pictures: [] }));
  await expect(page.getByText("You need an approved photo")).toBeVisible();
  await captureScreen(page, "discover-no-photo");
});
