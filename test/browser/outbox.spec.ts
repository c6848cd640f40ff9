import { createMatchedPair, readBodies } from "../support/messages";
import {
  expectBubbles,
  getMessageInput,
  getThread,
  NOT_SENT_TEXT,
  openChat,
  sendText,
  UNAVAILABLE_TEXT,
} from "./steps/chat";
import { clickButton, openTab } from "./steps/controls";
import { signOut } from "./steps/settings";
import { signInWithCode } from "./steps/signIn";
import { expect, goOffline, goOnline, test } from "./support";

const COMMIT_URL = /documents:commit/;
const DENIED_COMMIT_ERROR = /status of 403 .*documents:commit/;

function waitForDeniedCommit(page) {
  return page.waitForResponse(
    (response) => COMMIT_URL.test(response.url()) && response.status() === 403,
  );
}

test("Acceptance 10: a block ends the match, fails waiting messages and hides both people", async ({
  server,
  openAs,
  consoleErrors,
}) => {
  consoleErrors.allowPattern(DENIED_COMMIT_ERROR);
  const { maya, theo, matchId } = await createMatchedPair(server);
  const [mayaPage, theoPage] = await Promise.all([openAs(maya), openAs(theo)]);
  await Promise.all([openChat(mayaPage, "Theo"), openChat(theoPage, "Maya")]);
  await theoPage.route(COMMIT_URL, (route) => route.abort());
  await sendText(theoPage, "Are you there?");

  await mayaPage.getByRole("button", { name: "More options" }).click();
  await mayaPage.getByRole("button", { name: "Block" }).click();
  await mayaPage.getByLabel("Block Theo?").getByRole("button", { name: "Block" }).click();
  await expect(mayaPage.getByText("No matches yet")).toBeVisible();
  await expect(theoPage.getByText(UNAVAILABLE_TEXT)).toBeVisible();

  await Promise.all([waitForDeniedCommit(theoPage), theoPage.unroute(COMMIT_URL)]);
  expect(await readBodies(server, matchId)).toEqual([]);
  expect((await server.readMatch(matchId)).state).toBe("ended");
  await theoPage.getByRole("button", { name: "Back to Matches" }).click();
  await expect(theoPage.getByText("No matches yet")).toBeVisible();
  for (const page of [mayaPage, theoPage]) {
    await openTab(page, "Discover");
    await expect(page.getByText(/No one nearby yet|That's everyone for today/)).toBeVisible();
    await expect(page.getByRole("button", { name: /Maya|Theo/ })).toHaveCount(0);
  }
});

test("Acceptance 11: a message sent offline is marked, and sends once after reconnecting", async ({
  server,
  openAs,
}) => {
  const { maya, matchId } = await createMatchedPair(server);
  const page = await openAs(maya);
  await openChat(page, "Theo");

  await goOffline(page);
  await sendText(page, "Eight o'clock?");
  await page.getByText(NOT_SENT_TEXT).dblclick();
  await expect(page.getByText(NOT_SENT_TEXT)).toBeVisible();
  expect(await readBodies(server, matchId)).toEqual([]);

  await goOnline(page);
  await expect(getThread(page).getByText(/· Sent/)).toBeVisible();
  await expectBubbles(page, ["Eight o'clock?"]);
  expect(await readBodies(server, matchId)).toEqual(["Eight o'clock?"]);
});

test("queued messages survive a restart and lost acknowledgements", async ({ server, openAs }) => {
  const { maya, matchId } = await createMatchedPair(server);
  const bodies = ["One", "Two"];
  const page = await openAs(maya);
  await openChat(page, "Theo");
  await page.route(COMMIT_URL, (route) => route.abort());
  for (const body of bodies) await sendText(page, body);

  await page.reload();
  await openChat(page, "Theo");
  await expect(page.getByText(NOT_SENT_TEXT)).toHaveCount(bodies.length);
  await page.route(COMMIT_URL, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await goOffline(page);
  await goOnline(page);

  await expect(page.getByText(NOT_SENT_TEXT)).toHaveCount(0);
  await expect.poll(() => readBodies(server, matchId)).toEqual(bodies);
  await expectBubbles(page, bodies);
});

test("another account on the same phone neither sees nor sends queued messages", async ({
  server,
  openAs,
}) => {
  const { maya, theo, matchId } = await createMatchedPair(server);
  const page = await openAs(maya);
  await openChat(page, "Theo");
  await page.route(COMMIT_URL, (route) => route.abort());
  await sendText(page, "Queued by Maya");
  await page.getByRole("button", { name: "Back" }).click();
  await signOut(page);
  await page.unroute(COMMIT_URL);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain("Queued by Maya");

  await page.evaluate(() => localStorage.setItem("promptStep", '"done"'));
  await signInWithCode(page, server, theo.email);
  await openChat(page, "Maya");
  await sendText(page, "Sent by Theo");

  await expectBubbles(page, ["Sent by Theo"]);
  await expect.poll(() => readBodies(server, matchId)).toEqual(["Sent by Theo"]);
});

test("a message queued for a deleted account offers no retry and is removed with the thread", async ({
  server,
  openAs,
}) => {
  const { maya, theo } = await createMatchedPair(server);
  const page = await openAs(maya);
  await openChat(page, "Theo");
  await page.route(COMMIT_URL, (route) => route.abort());
  await sendText(page, "Unsent message");
  await getMessageInput(page).fill("Unsent draft");

  await server.callAs(theo, "deleteAccount", { isConfirmed: true });
  await expect(getThread(page).getByText(UNAVAILABLE_TEXT)).toBeVisible();
  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Remove conversation" }).click();
  await clickButton(page, "Remove");

  await expect(page.getByText("No matches yet")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Unsent");
});
