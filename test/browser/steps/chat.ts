import { expect } from "../support";
import { clickButton, openTab } from "./controls";

export const NOT_SENT_TEXT = "Not sent – tap to retry";
export const UNAVAILABLE_TEXT = "This conversation is no longer available";

export function getMatchRow(page, displayName) {
  return page.getByRole("button", { name: new RegExp(`^${displayName}, `) });
}

export function getMessageInput(page) {
  return page.getByRole("textbox", { name: "Message" });
}

export function getThread(page) {
  return page.getByRole("log", { name: "Messages" });
}

export async function openChat(page, displayName) {
  await openTab(page, "Matches");
  await getMatchRow(page, displayName).click();
  await expect(getThread(page)).toBeVisible();
  await expect(
    getThread(page).getByRole("progressbar", { name: "Loading", exact: true }),
  ).toBeHidden();
}

export async function sendText(page, text) {
  await getMessageInput(page).fill(text);
  await clickButton(page, "Send");
}

/** `expectedBodies` is oldest first. The list is inverted, so its document order is the reverse. */
export function expectBubbles(page, expectedBodies) {
  return expect(page.getByTestId("message-body")).toHaveText(expectedBodies.toReversed());
}

/** A headless page is always visible, so this overrides what `AppState` reads on the web. */
export function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}
