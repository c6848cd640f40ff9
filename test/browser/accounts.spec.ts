import { DateTime } from "luxon";
import { createMatchedPair } from "../support/messages";
import { getIncorrectCode } from "../support/signIn";
import { NOT_SENT_TEXT, openChat, sendText } from "./steps/chat";
import { clickSheetButton } from "./steps/controls";
import { addVirtualAuthenticator } from "./steps/passkeys";
import { openSettingsRow, signOut } from "./steps/settings";
import { requestCode, signUp } from "./steps/signIn";
import { expect, goOffline, goOnline, test } from "./support";

const EMAIL = "new@daylit.test";

const getDiscoverTab = (page) => page.getByRole("tab", { name: "Discover" });
const readStorageKeys = (page) => page.evaluate(() => Object.keys(localStorage));

test("Acceptance 1: someone born 17 years ago is refused and gets no account", async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await signUp(page, server, EMAIL, DateTime.now().minus({ years: 17 }).toISODate());

  await expect(page.getByText("You must be 18 or older.")).toBeVisible();
  expect((await server.collections.users.get()).size).toBe(0);
  expect((await server.auth.listUsers()).users).toEqual([]);
});

test("sign-up stores the typed birth date and the device's time zone", async ({
  server,
  openApp,
}) => {
  const page = await openApp({ timezoneId: "Pacific/Kiritimati" });
  await signUp(page, server, EMAIL, "1994-12-31");

  await expect(page.getByRole("heading", { name: "What are you here for?" })).toBeVisible();
  const [user] = (await server.collections.users.get()).docs;
  expect(user.data()).toMatchObject({ birthDate: "1994-12-31", timeZone: "Pacific/Kiritimati" });
});

test("a member who mistypes the code can retry, and stays signed in after a restart", async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const page = await openApp();
  const code = await requestCode(page, server, member.email);

  await page.getByLabel("Sign-in code").pressSequentially(getIncorrectCode(code));
  await expect(page.getByText("That code isn't right.")).toBeVisible();
  await page.getByLabel("Sign-in code").fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(getDiscoverTab(page)).toBeVisible();

  await page.reload();
  await expect(getDiscoverTab(page)).toBeVisible();
});

test("the offered passkey signs in, with a retry after a cancelled or offline attempt", async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.createMember(), { showPrompts: true });
  const authenticator = await addVirtualAuthenticator(page);
  await clickSheetButton(page, "Turn on notifications");
  await clickSheetButton(page, "Add a passkey");
  await expect(page.getByText("Passkey added.")).toBeVisible();
  await signOut(page);

  await authenticator.setUserVerified(false);
  await page.getByRole("button", { name: "Sign in with a passkey" }).click();
  await expect(page.getByText("The passkey request was cancelled.")).toBeVisible();

  const retryButton = page.getByRole("button", { name: "Try the passkey again" });
  await authenticator.setUserVerified(true);
  await goOffline(page);
  await retryButton.click();
  await expect(page.getByText("We can't reach Daylit.")).toBeVisible();

  await goOnline(page);
  await retryButton.click();
  await expect(getDiscoverTab(page)).toBeVisible();
});

test("a removed passkey is refused on Welcome", async ({ server, openAs }) => {
  const page = await openAs(await server.createMember());
  await addVirtualAuthenticator(page);
  await openSettingsRow(page, "Passkeys");
  await page.getByRole("button", { name: "Add a passkey" }).click();
  await page.getByRole("button", { name: "Remove the Web browser passkey" }).click();
  await clickSheetButton(page, "Remove passkey");
  await expect(page.getByText("No passkeys yet")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await signOut(page);

  await page.getByRole("button", { name: "Sign in with a passkey" }).click();
  await expect(page.getByText("That passkey didn't work.")).toBeVisible();
});

test("unblocking empties the Blocked list", async ({ server, openAs }) => {
  const maya = await server.createMember();
  const { profileId } = await server.createMember({ displayName: "Theo" });
  await server.callAs(maya, "block", { profileId });
  const page = await openAs(maya);

  await openSettingsRow(page, "Blocked people");
  await page.getByRole("button", { name: "Unblock Theo" }).click();
  await clickSheetButton(page, "Unblock");
  await expect(page.getByText("Nobody is blocked")).toBeVisible();
});

test("deleting the account returns to Welcome and clears the device", async ({
  server,
  openAs,
}) => {
  const member = await server.createMember();
  const page = await openAs(member);
  await openSettingsRow(page, "Delete account");
  await page.getByRole("button", { name: "Delete my account" }).click();
  await clickSheetButton(page, "Delete for good");

  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
  await expect(page.getByRole("button", { name: "E-mail me a code" })).toBeVisible();
  await expect.poll(() => readStorageKeys(page)).toEqual([]);
  expect(await server.readUser(member)).toBeUndefined();
});

test("signing out warns of an unsent message and then clears the device", async ({
  server,
  openAs,
}) => {
  const { maya } = await createMatchedPair(server);
  const page = await openAs(maya);
  await openChat(page, "Theo");
  await goOffline(page);
  await sendText(page, "On my way");
  await expect(page.getByText(NOT_SENT_TEXT).last()).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await openSettingsRow(page, "Sign out");
  await expect(page.getByText("Signing out deletes 1 unsent message.")).toBeVisible();
  await clickSheetButton(page, "Sign out anyway");
  await expect.poll(() => readStorageKeys(page)).toEqual([]);
});
