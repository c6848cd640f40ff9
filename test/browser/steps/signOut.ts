import { expect } from "../support";

/** From any tab, signs out and waits for Welcome. */
export async function signOut(page) {
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByLabel("Sign out?").getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByLabel("Your e-mail address")).toBeVisible();
}
