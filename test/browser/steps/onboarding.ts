import { expect } from "../support";
import { choosePhotos } from "./photos";

export async function chooseMode(page, modeName) {
  await page.getByRole("radio", { name: modeName }).click();
  await page.getByRole("button", { name: "Continue" }).click();
}

export async function fillProfile(page, { displayName, bio, gender, interestedIn }) {
  await page.getByLabel("Display name").fill(displayName);
  await page.getByLabel("Bio").fill(bio);
  await page.getByRole("radio", { name: gender, exact: true }).click();
  await page.getByRole("checkbox", { name: interestedIn, exact: true }).click();
}

/** From Mode Choice, completes onboarding. The context needs the geolocation permission. */
export async function completeOnboarding(page, profile, pictures) {
  await chooseMode(page, "Relationship");
  await choosePhotos(page, pictures);
  await fillProfile(page, profile);
  await expect(page.getByText("Approved", { exact: true })).toBeVisible();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("button", { name: "Use my location" }).click();
}

/** Declines the notification prompt and then the passkey offer. */
export async function declinePrompts(page) {
  for (const subject of [/notif/i, /passkey/i]) {
    const sheet = page.getByRole("dialog").filter({ hasText: subject });
    await sheet.getByRole("button", { name: "Not now" }).click();
  }
}
