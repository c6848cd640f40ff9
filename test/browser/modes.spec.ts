import { openTab } from "./steps/controls";
import { getCards } from "./steps/discover";
import { fillProfile } from "./steps/onboarding";
import { choosePhotos } from "./steps/photos";
import { drawPictures, expect, test } from "./support";

test("Acceptance 7: Hookups never sees the Relationship profile, and a second switch is refused", async ({
  server,
  openAs,
}) => {
  const maya = await server.createMember({ displayName: "Maya" });
  await server.createMember({ displayName: "Theo", gender: "man" });
  const sam = await server.createMember({ displayName: "Sam", gender: "man", mode: "hookups" });
  const page = await openAs(maya);

  await openTab(page, "Profile");
  await page.getByRole("button", { name: "Switch mode" }).click();
  await expect(page.getByRole("button", { name: "Switch to Hookups" })).toBeDisabled();
  await page.getByLabel("Type SWITCH to confirm").fill("SWITCH");
  await page.getByRole("button", { name: "Switch to Hookups" }).click();

  await choosePhotos(page, await drawPictures("Inês"));
  await fillProfile(page, { displayName: "Em", bio: "", gender: "Woman", interestedIn: "Men" });
  await expect(page.getByText("Approved", { exact: true })).toBeVisible();
  await page.getByRole("button", { name: "Continue" }).click();
  await expect(getCards(page)).toHaveText([/^Sam/]);

  const batch = await server.callAs(sam, "buildBatch");
  expect(batch.cards.map((card) => card.displayName)).toEqual(["Em"]);
  expect(JSON.stringify(batch)).not.toContain(maya.profileId);

  await openTab(page, "Profile");
  await page.getByRole("button", { name: "Switch mode" }).click();
  await expect(page.getByText(/You can switch again on \d+ \w+ \d{4}/)).toBeVisible();
  await expect(page.getByRole("button", { name: "Switch to Relationship" })).toBeDisabled();
  const secondSwitch = server.callAs(maya, "switchMode", {
    mode: "relationship",
    confirmation: "SWITCH",
  });
  await expect(secondSwitch).rejects.toThrow("switch_cooldown");
});
