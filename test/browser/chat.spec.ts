import { MINUTE_MS } from "../../domain/time";
import { createMatchedPair, insertMessage, readBodies } from "../support/messages";
import {
  expectBubbles,
  getMatchRow,
  getMessageInput,
  getThread,
  openChat,
  sendText,
} from "./steps/chat";
import { clickButton, openTab } from "./steps/controls";
import { expect, test } from "./support";

test("Acceptance 5: a Nudge back makes one match in which both can send a message", async ({
  server,
  openAs,
}) => {
  const maya = await server.createMember({ displayName: "Maya" });
  const theo = await server.createMember({ displayName: "Theo" });
  await server.callAs(maya, "buildBatch");
  await server.callAs(maya, "nudge", { profileId: theo.profileId });
  const [mayaPage, theoPage] = await Promise.all([openAs(maya), openAs(theo)]);
  await openTab(mayaPage, "Matches");

  await theoPage.getByRole("button", { name: /Maya, \d+/ }).click();
  await theoPage.getByRole("button", { name: "Nudge · 5 left" }).click();
  await clickButton(theoPage, "Say hello");
  await sendText(theoPage, "Hello <b>Maya</b> 👋");
  await clickButton(mayaPage, "Say hello");
  await expect(getThread(theoPage).getByText(/\d\d:\d\d · Read/)).toBeVisible();
  await sendText(mayaPage, "Hello Theo");

  for (const [page, otherName] of [
    [mayaPage, "Theo"],
    [theoPage, "Maya"],
  ]) {
    await expectBubbles(page, ["Hello <b>Maya</b> 👋", "Hello Theo"]);
    await page.getByRole("button", { name: "Back" }).click();
    await openTab(page, "Matches");
    await expect(getMatchRow(page, otherName)).toHaveText([/Hello Theo/]);
  }
  expect((await server.collections.matches.get()).size).toBe(1);
});

test("scrolling loads a long thread without gaps while new messages arrive", async ({
  server,
  openAs,
}) => {
  const { maya, theo, matchId } = await createMatchedPair(server);
  const bodies = Array.from({ length: 24 }, (_, index) => `Message ${index}`);
  await Promise.all(
    bodies.map((body, index) =>
      insertMessage(server, matchId, theo, { body, ageMs: MINUTE_MS - index, isRead: true }),
    ),
  );
  const page = await openAs(maya);
  await openChat(page, "Theo");
  await expectBubbles(page, bodies.slice(-18));

  await insertMessage(server, matchId, theo, { body: "Latest" });
  await getThread(page).hover();
  await page.mouse.wheel(0, -5000);

  await expectBubbles(page, [...bodies, "Latest"]);
  await page.getByRole("button", { name: "Go to the latest message" }).click();
  await expect(getThread(page).getByText("Latest")).toBeInViewport();
});

test("an overlong draft survives a restart and sends once it fits", async ({ server, openAs }) => {
  const { maya, matchId } = await createMatchedPair(server);
  const longestBody = "😀".repeat(2000);
  const page = await openAs(maya);
  await openChat(page, "Theo");
  await getMessageInput(page).fill(`${longestBody}!`);

  await page.reload();
  await openChat(page, "Theo");
  await expect(page.getByText("1 character too long · 2,001 / 2,000")).toBeVisible();
  await expect(page.getByRole("button", { name: "Send", exact: true })).toBeDisabled();

  await getMessageInput(page).fill(`  ${longestBody}\n`);
  await getMessageInput(page).press("Enter");
  await expect.poll(() => readBodies(server, matchId)).toEqual([longestBody]);
  await expect(getMessageInput(page)).toHaveValue("");
});
