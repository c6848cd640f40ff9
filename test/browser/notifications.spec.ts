import { createMatchedPair, insertMessage } from "../support/messages";
import { expectBubbles, getMatchRow, openChat, setVisibility } from "./steps/chat";
import { getTab, openTab } from "./steps/controls";
import { signOut } from "./steps/settings";
import { expect, test } from "./support";

async function countTokens(server, { userId }) {
  return (await server.collections.pushTokens.where("userId", "==", userId).get()).size;
}

test("Acceptance 9: a message received in the background pushes no name and no mode", async ({
  server,
  openAs,
}) => {
  const { maya, theo, matchId } = await createMatchedPair(server, { mode: "hookups" });
  const readUnreadCount = async () =>
    (await server.readMatch(matchId)).unreadCounts[maya.profileId];
  const page = await openAs(maya);
  await openChat(page, "Theo");

  await setVisibility(page, "hidden");
  await insertMessage(server, matchId, theo, { body: "It's Theo from Hookups" });

  await expect.poll(() => server.readPushes(maya)).toHaveLength(1);
  const [push] = server.readPushes(maya);
  expect(push.text).toBe("New message");
  expect(JSON.stringify(push)).not.toMatch(/theo|maya|hookups/i);
  expect(await readUnreadCount()).toBe(1);

  await setVisibility(page, "visible");
  await expectBubbles(page, ["It's Theo from Hookups"]);
  await expect.poll(readUnreadCount).toBe(0);
});

test("a tapped push opens Matches, whose badges clear once the chat is read", async ({
  server,
  openAs,
}) => {
  const { maya, theo, matchId } = await createMatchedPair(server);
  await insertMessage(server, matchId, theo, { body: "Rye" });
  const page = await openAs(maya);
  await expect(getTab(page, "Matches")).toHaveAccessibleName("Matches, 1 new");

  await page.evaluate(() => globalThis.simulatePush({ text: "New message", wasOpened: true }));
  await getMatchRow(page, "Theo, 1 unread, Rye").click();
  await expectBubbles(page, ["Rye"]);
  await page.getByRole("button", { name: "Back" }).click();

  await expect(getMatchRow(page, "Theo, Rye")).toBeVisible();
  await expect(getTab(page, "Matches")).toHaveAccessibleName("Matches");
});

test("a device is registered from the permission prompt until sign-out", async ({
  server,
  openAs,
}) => {
  const maya = await server.createMember();
  const page = await openAs(maya, { showPrompts: true });
  await page.getByRole("button", { name: "Turn on notifications" }).click();
  await expect.poll(() => countTokens(server, maya)).toBe(1);
  await page.getByRole("button", { name: "Not now" }).click();

  await signOut(page);
  expect(await countTokens(server, maya)).toBe(0);
});

test("toggles changed in quick succession are all saved", async ({ server, openAs }) => {
  const maya = await server.createMember();
  const page = await openAs(maya);
  await openTab(page, "Settings");
  await page.getByRole("switch", { name: "Messages" }).click();
  await page.getByText("Calls", { exact: true }).click();

  const reference = server.collections.notificationChoices.doc(maya.userId);
  await expect
    .poll(async () => (await reference.get()).data())
    .toEqual({ matches: true, messages: false, calls: false });
  await expect(page.getByRole("switch", { checked: true })).toHaveAccessibleName("New matches");
});
