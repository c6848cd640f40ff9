import { ADDRESS_BURST_LIMIT } from "../../functions/src/auth/sendSignInCode";
import { openChat, sendText } from "../browser/steps/chat";
import { clickSheetButton, openTab } from "../browser/steps/controls";
import { addVirtualAuthenticator } from "../browser/steps/passkeys";
import { openSettingsRow } from "../browser/steps/settings";
import { requestCode, submitAgeAndTerms } from "../browser/steps/signIn";
import {
  captureScreen,
  captureWithText,
  expect,
  goOffline,
  goOnline,
  test,
} from "../browser/support";
import { createMatchedPair } from "../support/messages";
import { getIncorrectCode } from "../support/signIn";

const pressButton = (page, name) => page.getByRole("button", { name }).click();

test("sign-in", async ({ server, openApp }) => {
  const page = await openApp();
  await addVirtualAuthenticator(page);
  await captureWithText(page, "Real photos.", "welcome");

  await page.getByLabel("Your e-mail address").fill("maya@daylit");
  await pressButton(page, "E-mail me a code");
  await pressButton(page, "Sign in with a passkey");
  await captureWithText(page, "was cancelled", "welcome-errors");

  const code = await requestCode(page, server, "maya.ferreira@daylit.test");
  const codeField = page.getByLabel("Sign-in code");
  await codeField.fill("042");
  await captureScreen(page, "code-entry");
  await codeField.fill(getIncorrectCode(code));
  await captureWithText(page, "That code isn't right.", "code-entry-incorrect");

  await codeField.fill(code);
  await captureWithText(page, "When were you born?", "age-terms");
  await pressButton(page, "Create my account");
  await captureWithText(page, "Enter your date of birth.", "age-terms-incomplete");
  await submitAgeAndTerms(page, `${new Date().getFullYear() - 17}-01-01`);
  await captureWithText(page, "You must be 18 or older.", "age-terms-underage");
});

test("settings", async ({ server, openAs }) => {
  const page = await openAs(await server.createMember());
  await openTab(page, "Settings");
  await captureWithText(page, "New matches", "settings");

  for (const [row, heading, name] of [
    ["Safety advice", "Look after yourself", "safety-advice"],
    ["Community rules", "Be real, be kind", "community-rules"],
    ["Privacy notice", "What we keep", "privacy-notice"],
  ]) {
    await pressButton(page, row);
    await captureWithText(page, heading, name);
    await pressButton(page, "Back");
  }

  await pressButton(page, "Sign out");
  await captureWithText(page, "Sign out?", "sign-out");
  await clickSheetButton(page, "Cancel");

  await pressButton(page, "Delete account");
  await captureWithText(page, "Before you go", "delete-account");
  await pressButton(page, "Delete my account");
  await goOffline(page);
  await clickSheetButton(page, "Delete for good");
  await captureWithText(page, "We can't reach Daylit.", "delete-account-offline");
});

test("blocked people", async ({ server, openAs }) => {
  const member = await server.createMember();
  const page = await openAs(member);
  await openTab(page, "Settings");
  await goOffline(page);
  await pressButton(page, "Blocked people");
  await captureWithText(page, "No connection", "blocked-offline");
  await goOnline(page);
  const pendingRoutes = [];
  await page.route("**/listBlocks", (route) => pendingRoutes.push(route), { times: 1 });
  await pressButton(page, "Try again");
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await captureScreen(page, "blocked-loading");
  await pendingRoutes[0].continue();
  await captureWithText(page, "Nobody is blocked", "blocked-empty");
  await pressButton(page, "Back");

  for (const displayName of ["Theo", "نور 🌙", "Maximiliana Wolfeschlegelsteinhausenberg"]) {
    const { profileId } = await server.createMember({ displayName });
    await server.callAs(member, "block", { profileId });
  }
  await pressButton(page, "Blocked people");
  await captureWithText(page, "Theo", "blocked");
  await pressButton(page, "Unblock Theo");
  await captureWithText(page, "Unblock Theo?", "blocked-unblock");
});

test("passkeys", async ({ server, openAs }) => {
  const member = await server.createMember();
  const page = await openAs(member);
  await addVirtualAuthenticator(page);
  await openSettingsRow(page, "Passkeys");
  await captureWithText(page, "No passkeys yet", "passkeys-empty");

  await pressButton(page, "Add a passkey");
  await expect(page.getByText("Passkey added.")).toBeVisible();
  await expect(page.getByText("Passkey added.")).not.toBeInViewport();
  await captureWithText(page, "Web browser", "passkeys");
  await pressButton(page, "Add a passkey");
  await captureWithText(page, "already has a passkey", "passkeys-duplicate");
  await pressButton(page, "Remove the Web browser passkey");
  await captureWithText(page, "Remove this passkey?", "passkeys-remove");
});

test("sign-up at the code limit, with an expired ticket", async ({ server, openApp }) => {
  const email = "maya@daylit.test";
  for (let count = 0; count < ADDRESS_BURST_LIMIT.maxCount; count++) {
    await server.callAs(null, "sendSignInCode", { email });
  }
  const page = await openApp();
  await page.getByLabel("Your e-mail address").fill(email);
  await pressButton(page, "E-mail me a code");
  await captureWithText(page, "We've sent a few codes already.", "code-entry-limit");

  await page.getByLabel("Sign-in code").fill(await server.waitForSignInCode(email));
  await expect(page.getByText("When were you born?")).toBeVisible();
  await server.firestore.recursiveDelete(server.firestore.collection("signUpTickets"));
  await submitAgeAndTerms(page, "1996-05-14");
  await expect(page.getByText("We've sent a few codes already.")).not.toBeInViewport();
  await captureWithText(page, "Get a new code", "age-terms-expired");
});

test("the passkey offer and the sign-out warnings", async ({ server, openAs }) => {
  const { maya } = await createMatchedPair(server);
  const page = await openAs(maya, { showPrompts: true });
  await clickSheetButton(page, "Turn on notifications");
  await captureWithText(page, "Skip the code next time", "passkey-offer");
  await clickSheetButton(page, "Not now");

  await openChat(page, "Theo");
  await goOffline(page);
  await sendText(page, "On my way");
  await pressButton(page, "Back");
  await openSettingsRow(page, "Sign out");
  await captureWithText(page, "1 unsent message", "sign-out-unsent");
});
