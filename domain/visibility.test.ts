import { expect, test } from "vitest";
import { isProfileVisible } from "./visibility";

const USER = { activeMode: "hookups", status: "active", isUnderReview: false };
const PROFILE = {
  mode: "hookups",
  isComplete: true,
  position: { lat: 0, lng: 0 },
  photos: [{ status: "rejected" }, { status: "approved" }],
};

test("one approved photo makes a complete profile visible", () => {
  expect(isProfileVisible(USER, PROFILE)).toBe(true);
});

test.each([
  { activeMode: "relationship" },
  { status: "suspended" },
  { status: "banned" },
  { status: "deleted" },
  { isUnderReview: true },
])("a user with %o is hidden", (changes) => {
  expect(isProfileVisible({ ...USER, ...changes }, PROFILE)).toBe(false);
});

test.each([
  { isComplete: false },
  { position: null },
  { photos: [] },
  { photos: [{ status: "pending" }, { status: "needs_review" }, { status: "rejected" }] },
])("a profile with %j is hidden", (changes) => {
  expect(isProfileVisible(USER, { ...PROFILE, ...changes })).toBe(false);
});
