import { setRole } from "../../functions/src/moderation/setRole";
import { createMatchedPair } from "../support/messages";
import {
  decideCase,
  fileReport,
  insertThread,
  readReports,
  sanctionMember,
} from "../support/moderation";
import { clickButton, openTab } from "./steps/controls";
import { openReportFromChat } from "./steps/safety";
import { expect, goOffline, goOnline, test } from "./support";

test("Acceptance 12: a submitted report is listed as open with its attached messages", async ({
  server,
  openAs,
}) => {
  const { maya, theo, matchId } = await createMatchedPair(server);
  await insertThread(server, matchId, [
    [theo, "Can you lend me €200?"],
    [maya, "No. Please stop asking."],
  ]);
  const page = await openAs(maya);
  await openReportFromChat(page, "Theo");
  await expect(page.getByRole("listitem").filter({ hasText: "lend me €200" })).toBeVisible();
  await page.getByRole("radio", { name: "Scam" }).click();
  await page.getByLabel("Notes (optional)").fill("He keeps asking for money.");
  await clickButton(page, "Send report");
  await expect(page.getByText("A person on our team will review your report.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Block them too" })).toBeVisible();

  const consolePage = await openAs(await server.createModerator());
  await expect(consolePage.getByRole("tab", { name: "Reports · 1" })).toBeVisible();
  await clickButton(consolePage, /Theo.*Scam.*2 messages/);

  await expect(consolePage.getByText("Open", { exact: true })).toBeVisible();
  await expect(consolePage.getByRole("listitem")).toHaveText([
    /Theo.*Can you lend me €200\?/,
    /Reporter.*No\. Please stop asking\./,
  ]);
});

test("a suspension and its lifting take effect at once in an open app", async ({
  server,
  openAs,
}) => {
  const { maya, theo } = await createMatchedPair(server);
  await fileReport(server, maya, theo);
  const page = await openAs(theo);
  const consolePage = await openAs(await server.createModerator());
  await expect(page.getByRole("heading", { name: "Discover" })).toBeVisible();

  await clickButton(consolePage, /Theo/);
  await clickButton(consolePage, "Take action");
  await consolePage.getByRole("radio", { name: "Suspend" }).click();
  await consolePage.getByLabel("Why?").fill("Threats in the chat.");
  await clickButton(consolePage, "Suspend member");
  await expect(page.getByRole("heading", { name: "Your account is suspended" })).toBeVisible();
  await expect(page.getByText("Harassment.", { exact: true })).toBeVisible();

  await clickButton(consolePage, "More");
  await clickButton(consolePage, "Look up an appeal");
  await consolePage.getByLabel("Their e-mail address").fill(theo.email);
  await clickButton(consolePage, "Search");
  await clickButton(consolePage, /Harassment.*Suspended/);
  await expect(consolePage.getByText("Suspended for 7 days")).toBeVisible();
  await clickButton(consolePage, "Lift suspension");
  await consolePage.getByLabel("Why?").fill("Appeal upheld.");
  await clickButton(consolePage, "Lift sanction");
  await expect(page.getByRole("heading", { name: "Discover" })).toBeVisible();
});

test("a warning, a hold and a ban each replace an open app", async ({ server, openAs }) => {
  const { maya, theo } = await createMatchedPair(server);
  const page = await openAs(theo);
  const discoverHeading = page.getByRole("heading", { name: "Discover" });
  await expect(discoverHeading).toBeVisible();

  await sanctionMember(server, theo, { action: "warn" });
  await clickButton(page, "I understand");
  await expect(discoverHeading).toBeVisible();

  const reportId = await fileReport(server, maya, theo, { reason: "underage" });
  await expect(page.getByRole("heading", { name: "Your account is under review" })).toBeVisible();
  await expect(page.getByText(/underage|18/i)).toHaveCount(0);

  await decideCase(server, await server.createModerator(), reportId, { action: "ban" });
  await expect(page.getByRole("heading", { name: "Your account is banned" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Delete account" })).toBeVisible();
});

test("a suspended member's report of a past match keeps its notes through a failure", async ({
  server,
  openAs,
}) => {
  const { maya, matchId } = await createMatchedPair(server);
  await sanctionMember(server, maya, { action: "suspend", dayCount: 3 });
  const page = await openAs(maya);
  await clickButton(page, "Report or block a match");
  await clickButton(page, /Theo/);
  await clickButton(page, "Report");
  await page.getByRole("radio", { name: "Harassment" }).click();
  await page.getByLabel("Notes (optional)").fill("He came to my workplace.");

  await goOffline(page);
  await clickButton(page, "Send report");
  await expect(page.getByText("We can't reach Daylit.")).toBeVisible();
  await goOnline(page);
  await clickButton(page, "Send report");
  await clickButton(page, "Block them too");
  await clickButton(page, "Block");

  await expect(page.getByRole("heading", { name: "Your account is suspended" })).toBeVisible();
  expect((await readReports(server)).map(({ notes }) => notes)).toContain(
    "He came to my workplace.",
  );
  expect(await server.readMatch(matchId)).toMatchObject({ state: "ended" });
});

test("a newly granted role opens the console without a new sign-in", async ({ server, openAs }) => {
  const member = await server.createMember();
  const page = await openAs(member);
  await openTab(page, "Settings");
  await setRole(server, member.email, "moderator");
  await clickButton(page, /Moderat/);

  await expect(page.getByRole("heading", { name: "No open reports" })).toBeVisible();
});
