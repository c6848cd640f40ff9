import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../domain/time";
import {
  getMatchRow,
  getMessageInput,
  NOT_SENT_TEXT,
  openChat,
  sendText,
  UNAVAILABLE_TEXT,
} from "../browser/steps/chat";
import { openTab } from "../browser/steps/controls";
import { captureScreen, expect, goOffline, test } from "../browser/support";
import { createMatchedPair, insertMessage } from "../support/messages";

const LONG_NAME = "Maximiliana Wolfeschlegelsteinhausenberg";

async function addMatch(server, member, displayName, messages = []) {
  const other = await server.createMember({ displayName });
  const matchId = await server.createMatch(member, other);
  for (const { isOwn, ...fields } of messages) {
    await insertMessage(server, matchId, isOwn ? member : other, { isRead: true, ...fields });
  }
  return other;
}

test("Matches and Chat", async ({ server, openAs }) => {
  const maya = await server.createMember();
  await addMatch(server, maya, "Inês");
  await addMatch(server, maya, "Theo", [
    { body: "You spent one of your five on me. I'm honoured.", ageMs: 9 * MINUTE_MS },
    { body: "It was the bread, honestly", isOwn: true, ageMs: 5 * MINUTE_MS },
    { body: "Sourdough or rye?", isOwn: true, ageMs: 4 * MINUTE_MS },
    { body: "Rye. I can make my case on a call tonight", isRead: false, ageMs: MINUTE_MS },
  ]);
  await addMatch(server, maya, LONG_NAME, [
    { body: "مرحبا! كيف كان يومك؟ أتمنى أن نلتقي قريبا لشرب القهوة", ageMs: 3 * DAY_MS },
    { body: `https://example.test/${"long".repeat(14)}`, isOwn: true, ageMs: DAY_MS },
    { call: { outcome: "ended", durationSeconds: 754 }, isOwn: true, ageMs: 2 * HOUR_MS },
    { call: { outcome: "missed", durationSeconds: 0 }, isRead: false, ageMs: HOUR_MS },
  ]);
  const sam = await addMatch(server, maya, "Sam", [
    { body: "Lovely to meet you", ageMs: 9 * DAY_MS },
  ]);
  await server.callAs(sam, "deleteAccount", { isConfirmed: true });
  const page = await openAs(maya);
  const goBack = () => page.getByRole("button", { name: "Back" }).click();

  await openTab(page, "Matches");
  await expect(getMatchRow(page, "Deleted user")).toContainText("Lovely to meet you");
  await captureScreen(page, "matches");

  await openChat(page, "Deleted user");
  await captureScreen(page, "chat-deleted-user");
  await goBack();

  await openChat(page, LONG_NAME);
  await captureScreen(page, "chat-calls");
  await getMessageInput(page).fill("A very long story. ".repeat(106));
  await captureScreen(page, "chat-too-long");
  await goBack();

  await openChat(page, "Theo");
  await page.getByRole("button", { name: "More options" }).click();
  await captureScreen(page, "chat-menu");
  await page.getByRole("button", { name: "Cancel" }).click();
  await goOffline(page);
  await sendText(page, "Deal. Eight o'clock?");
  await expect(page.getByText(NOT_SENT_TEXT)).toBeVisible();
  await captureScreen(page, "chat");
  await page.getByText(NOT_SENT_TEXT).click({ delay: 800 });
  await captureScreen(page, "chat-delete-unsent");
  await page.getByRole("button", { name: "Cancel" }).click();
  await goBack();
  await captureScreen(page, "matches-offline");

  await getMatchRow(page, "Inês").click();
  await expect(page.getByText("No connection")).toBeVisible();
  await captureScreen(page, "chat-offline");
});

test("a new chat that ends", async ({ server, openAs }) => {
  const { maya, theo, matchId } = await createMatchedPair(server);
  const page = await openAs(maya);
  await openChat(page, "Theo");
  await captureScreen(page, "chat-empty");

  await server.callAs(theo, "unmatch", { matchId });
  await expect(page.getByText(UNAVAILABLE_TEXT)).toBeVisible();
  await captureScreen(page, "chat-unavailable");
  await page.getByRole("button", { name: "Back to Matches" }).click();
  await captureScreen(page, "matches-empty");
});

test("Matches loading and failing", async ({ server, openAs }) => {
  const { maya } = await createMatchedPair(server);
  const heldRoutes = [];
  const page = await openAs(maya, {
    beforeLoad: (newPage) => newPage.route(/listMatchCards/, (route) => heldRoutes.push(route)),
  });
  await openTab(page, "Matches");
  await expect.poll(() => heldRoutes).toHaveLength(1);
  await captureScreen(page, "matches-loading");

  await heldRoutes[0].abort();
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureScreen(page, "matches-error");
});

test("notification prompt and toggles", async ({ server, openAs }) => {
  const page = await openAs(await server.createMember(), { showPrompts: true });
  await expect(page.getByText("Know when someone says hello")).toBeVisible();
  await captureScreen(page, "notifications-prompt");

  const settingsPage = await openAs(await server.createMember());
  await openTab(settingsPage, "Settings");
  await settingsPage.getByRole("switch", { name: "Calls" }).click();
  await captureScreen(settingsPage, "notifications-toggles");
});
