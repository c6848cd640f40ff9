import { Timestamp } from "firebase-admin/firestore";
import { HOUR_MS } from "../../domain/time";
import { getReports } from "../../functions/src/reports/reportDocuments";
import { clickButton, openTab } from "../browser/steps/controls";
import { openReportFromChat } from "../browser/steps/safety";
import {
  captureScreen,
  captureWithText,
  drawPictures,
  expect,
  goOffline,
  goOnline,
  test,
} from "../browser/support";
import { createMatchedPair } from "../support/messages";
import { decideCase, fileReport, insertThread, sanctionMember } from "../support/moderation";

const MODERATOR = { role: "moderator", email: "rui@daylit.test" };
const LONG_NAME = "Maximiliana Wolfeschlegelsteinhausen 🌻🌻";

async function createConversation(server) {
  const maya = await server.createMember({ displayName: "Maya" });
  const theo = await server.createMember({
    displayName: "Theo",
    bio: "Baker by day, investor by night. Ask me about sourdough.",
    pictures: await drawPictures("Theo", 3),
  });
  await insertThread(server, await server.createMatch(maya, theo), [
    [maya, "Sourdough or rye?"],
    [theo, "Rye. Listen, my card is blocked and rent is due. Could you send me €200?"],
    [maya, "We matched yesterday. No."],
    [theo, "€100 then? I'll pay back double 🙏"],
  ]);
  return { maya, theo };
}

async function createQueue(server, moderator) {
  const { maya, theo } = await createConversation(server);
  const sam = await server.createMember({ displayName: "Sam" });
  const longNamed = await server.createMember({ displayName: LONG_NAME });
  await decideCase(server, moderator, await fileReport(server, sam, theo, { reason: "scam" }), {
    action: "warn",
    note: "Sent a link to a trading site. First offence.",
  });
  await decideCase(server, moderator, await fileReport(server, maya, sam), {
    action: "dismiss",
    note: "Blunt, but within the rules.",
  });
  const notes = "He asked for money a day after we matched, and kept asking.";
  const reportId = await fileReport(server, maya, theo, { reason: "scam", notes });
  const createdAt = Timestamp.fromMillis(Date.now() - 5.5 * HOUR_MS);
  await getReports(server).doc(reportId).update({ createdAt });
  await fileReport(server, theo, sam, { reason: "underage", notes: "Mentioned school exams." });
  await fileReport(server, sam, longNamed, { notes: "هذه الصور ليست لها، رأيتها في مكان آخر" });
  await fileReport(server, sam, longNamed, { reason: "fake_photos" });
}

test("report form", async ({ server, openAs }) => {
  const page = await openAs((await createConversation(server)).maya);
  await openReportFromChat(page, "Theo");
  await captureWithText(page, "What happened?", "safety-report");
  await clickButton(page, "Send report");
  await captureWithText(page, "Choose the reason", "safety-report-invalid");
  await page.getByRole("radio", { name: "Scam" }).click();
  await page.getByLabel("Notes (optional)").fill("He asked for money a day after we matched.");
  await page.getByRole("listitem").last().scrollIntoViewIfNeeded();
  await captureWithText(page, "Messages we'll attach", "safety-report-preview");
  await clickButton(page, "Send report");
  await captureWithText(page, "Thank you", "safety-report-sent");
  await clickButton(page, "Block them too");
  await captureWithText(page, "Block Theo?", "safety-report-block");
});

test("past matches", async ({ server, openAs }) => {
  const { maya, theo, matchId } = await createMatchedPair(server);
  const page = await openAs(maya);
  await openTab(page, "Settings");
  await goOffline(page);
  await clickButton(page, "Report a past match");
  await captureWithText(page, "No connection", "safety-past-offline");
  await goOnline(page);
  await clickButton(page, "Try again");
  await captureWithText(page, "No past matches", "safety-past-empty");

  await clickButton(page, "Back");
  const longNamed = await server.createMember({ displayName: LONG_NAME });
  await server.callAs(theo, "unmatch", { matchId });
  await server.callAs(longNamed, "unmatch", { matchId: await server.createMatch(maya, longNamed) });
  await clickButton(page, "Report a past match");
  await captureWithText(page, "Matched on", "safety-past");
});

test("notices", async ({ server, openAs }) => {
  const { maya, theo } = await createMatchedPair(server);
  await sanctionMember(server, theo, { action: "warn", reason: "scam" });
  const page = await openAs(theo);
  await captureWithText(page, "received a warning", "safety-notice-warning");
  await fileReport(server, maya, theo, { reason: "underage" });
  await captureWithText(page, "under review", "safety-notice-hold");
  await sanctionMember(server, theo, { action: "suspend", dayCount: 7 });
  await captureWithText(page, "is suspended", "safety-notice-suspension");
  await sanctionMember(server, theo, { action: "ban", reason: "fake_photos" });
  await captureWithText(page, "is banned", "safety-notice-ban");
});

test("console queue", async ({ server, openAs }) => {
  const moderator = await server.createAccount(MODERATOR);
  const pendingRoutes = [];
  const page = await openAs(moderator, {
    beforeLoad: (newPage) =>
      newPage.route("**/listReports", (route) => pendingRoutes.push(route), { times: 1 }),
  });
  await captureWithText(page, "Reports · 0", "safety-queue-loading");
  await pendingRoutes[0].abort();
  await captureWithText(page, "No connection", "safety-queue-error");
  await clickButton(page, "Try again");
  await captureWithText(page, "No open reports", "safety-queue-empty");

  await clickButton(page, "More");
  await clickButton(page, "Recent decisions");
  await captureWithText(page, "No decisions yet", "safety-decisions-empty");

  await createQueue(server, moderator);
  await clickButton(page, "Back");
  await captureWithText(page, "Waiting 5 hours", "safety-queue");
  await clickButton(page, "More");
  await captureWithText(page, "Set up a dating profile", "safety-console-menu");
  await clickButton(page, "Recent decisions");
  await captureWithText(page, "Report dismissed", "safety-decisions");
});

test("console case", async ({ server, openAs }) => {
  const moderator = await server.createAccount(MODERATOR);
  await createQueue(server, moderator);
  const page = await openAs(moderator);
  await clickButton(page, /Maximiliana/);
  await captureWithText(page, "Report 1 of 2", "safety-case-repeated");
  await clickButton(page, "Read the next report");
  await clickButton(page, "Dismiss");
  await clickButton(page, "Dismiss report");
  await captureWithText(page, "Say why", "safety-case-dismiss");
  await clickButton(page, "Cancel");
  await clickButton(page, "Back");

  await clickButton(page, /Theo/);
  await captureWithText(page, "Attached messages", "safety-case");
  await page.getByRole("link", { name: "Take down" }).first().click();
  await page.getByRole("radio", { name: "Someone else's photo" }).click();
  await captureScreen(page, "safety-case-take-down");
  await clickButton(page, /^Take down/);
  await expect(page.getByText("Removed", { exact: true })).toBeVisible();
  await page.getByRole("button", { name: /Dismissed/ }).scrollIntoViewIfNeeded();
  await captureWithText(page, "Their record", "safety-case-records");
  await clickButton(page, "Take action");
  await page.getByRole("radio", { name: "Suspend" }).click();
  await captureWithText(page, "7 days", "safety-case-suspend");
});

test("console appeal", async ({ server, openAs }) => {
  const member = await server.createMember({ displayName: "Sam", email: "sam@daylit.test" });
  await sanctionMember(server, member, { action: "ban" });
  const page = await openAs(await server.createModerator());
  await clickButton(page, "More");
  await clickButton(page, "Look up an appeal");
  await page.getByLabel("Their e-mail address").fill(member.email);
  await clickButton(page, "Search");
  await captureWithText(page, "Banned", "safety-appeal");
  await clickButton(page, /Banned/);
  await captureWithText(page, "Lift ban", "safety-case-decided");
});
