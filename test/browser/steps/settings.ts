import { expect } from "@playwright/test";
import { openTab } from "./controls";

/** From any tab, opens Settings and presses the row `label`. */
export async function openSettingsRow(page, label) {
  await openTab(page, "Settings");
  await page.getByRole("button", { name: label }).click();
}

/** From any tab, signs out and waits for Welcome. */
export async function signOut(page) {
  await openSettingsRow(page, "Sign out");
  await page.getByLabel("Sign out?").getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByLabel("Your e-mail address")).toBeVisible();
}
