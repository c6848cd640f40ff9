import { act, render, screen } from "@testing-library/react-native";
import App from "../../App";
import { DaylitError } from "../../domain/errors";
import { flushUpdates, getNavigations, getRouteName, renderApp } from "./support/app";
import { createFakeServices } from "./support/createFakeServices";
import { ACCOUNTS, MATCH } from "./support/documents";

const { signedOut, withoutMode, withoutProfile, callee, moderator, banned } = ACCOUNTS;
const matchId = MATCH.id;

/** One row for each route and tab. Where a screen loads data, `text` comes from that data. */
const SCREENS = [
  { route: "Welcome", account: signedOut, text: "E-mail me a code" },
  { route: "CodeEntry", account: signedOut, params: { email: "m@a.test" }, text: "m@a.test" },
  { route: "AgeTerms", account: signedOut, params: { ticket: "ticket" }, text: "Choose a date" },

  { route: "ModeChoice", account: withoutMode, text: "What are you here for?" },
  { route: "ProfileSetup", account: withoutProfile, text: "Up to 25 km" },
  { route: "LocationPrompt", text: "Roughly where are you?" },
  { route: "CitySearch", params: { cause: "denied" }, text: /^Location is off for Daylit/ },

  { route: "Discover", text: "Sam, 30" },
  { route: "Nudges", text: /Jonas/ },
  { route: "Matches", text: "Coffee on Friday?" },
  { route: "Profile", text: "Maya, 30" },
  { route: "Settings", text: "Notifications are off on this phone." },

  { route: "ProfileDetail", params: { profileId: "sam" }, text: "Weekend baker" },
  { route: "MatchMoment", params: { matchId }, text: "You and Theo can chat and call now." },
  { route: "MatchProfile", params: { matchId }, text: "Record collector" },
  { route: "ProfileEdit", text: "25–35" },
  { route: "SwitchMode", text: "From Relationship to Hookups" },
  { route: "Chat", params: { matchId }, text: "Coffee on Friday?" },
  { route: "VideoCall", account: callee, text: "Theo" },

  {
    route: "Report",
    params: { profileId: "theo", displayName: "Theo", matchId },
    text: "Coffee on Friday?",
  },
  { route: "PastMatches", text: "Nuno" },
  { route: "AccountNotice", account: banned, text: "Your account is banned" },

  { route: "BlockedList", text: "Rui" },
  { route: "Passkeys", text: "iPhone or iPad" },
  { route: "DeleteAccount", text: "Before you go" },
  { route: "CommunityRules", text: "Be real, be kind" },
  { route: "PrivacyNotice", text: "Your data, plainly" },
  { route: "SafetyAdvice", text: "Look after yourself" },

  { route: "ModeratorConsole", account: moderator, text: "He asked me for money" },
  { route: "ReportCase", account: moderator, params: { reportId: "report-1" }, text: /for money/ },
  { route: "RecentDecisions", account: moderator, text: "Photo approved" },
];

test.each(SCREENS)("$route shows $text", async ({ text, ...options }) => {
  await renderApp(options);

  expect(getRouteName(await screen.findByText(text))).toBe(options.route);
});

test.each(Object.keys(ACCOUNTS))("every route of the %s account has a row", async (accountName) => {
  await renderApp({ account: ACCOUNTS[accountName] });

  const registeredRoutes = getNavigations().flatMap(({ getState }) => getState().routeNames);
  // "Tabs" has no content of its own.
  const coveredRoutes = ["Tabs", ...SCREENS.map(({ route }) => route)];
  expect(registeredRoutes).not.toEqual([]);
  expect(registeredRoutes.filter((route) => !coveredRoutes.includes(route))).toEqual([]);
});

test("shows the launch screen until the session is restored", async () => {
  const services = createFakeServices();
  services.backend.watchValue = () => () => jest.fn();
  render(<App services={services} />);
  await flushUpdates();

  expect(screen.getByRole("progressbar", { name: "Opening Daylit" })).toBeOnTheScreen();
});

test("offers a retry when the account listener fails", async () => {
  const { backend } = await renderApp();
  act(() => backend.observers.account.onError(new DaylitError("forbidden")));

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});
