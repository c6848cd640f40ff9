import { expect, test } from "vitest";
import { getInitialRouteNames } from "./stages";

const USER = { role: "member", status: "active", isUnderReview: false, hasLocation: true };
const COMPLETE = { isComplete: true };
const INCOMPLETE = { isComplete: false };
const WARNING = { action: "warn" };

test.each([
  ["a new account", { hasLocation: false }, null, "ModeChoice"],
  ["a member with an unsaved profile", { hasLocation: false }, INCOMPLETE, "ProfileSetup"],
  ["a member without a location", { hasLocation: false }, COMPLETE, "LocationPrompt"],
  ["a member who switched to a new mode", {}, INCOMPLETE, "ProfileSetup"],
  ["a returning member", {}, COMPLETE, "Tabs"],
  ["a moderator without a profile", { role: "moderator" }, null, "ModeratorConsole"],
  ["a banned account without a profile", { status: "banned" }, null, "AccountNotice"],
  ["a warned member", { notice: WARNING }, COMPLETE, "AccountNotice"],
  ["a warned member in a call", { notice: WARNING, liveCall: {} }, COMPLETE, "Tabs"],
])("opens the expected screen for %s", (_description, changes, profile, expectedName) => {
  const routeNames = getInitialRouteNames({ user: { ...USER, ...changes }, profile });
  expect(routeNames.at(-1)).toBe(expectedName);
});
