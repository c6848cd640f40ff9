import { createEmailAddress } from "../support/members";
import { openTab } from "./steps/controls";
import { nudgeFromDiscover } from "./steps/discover";
import { completeOnboarding, declinePrompts } from "./steps/onboarding";
import { signUp } from "./steps/signIn";
import { drawPictures, expect, test } from "./support";

const MAYA = { displayName: "Maya", bio: "Reads quickly.", gender: "Woman", interestedIn: "Men" };
const THEO = { displayName: "Theo", bio: "Bakes bread.", gender: "Man", interestedIn: "Women" };

test("two people sign up, pass the photo check, Nudge and get one match", async ({
  server,
  openApp,
}) => {
  test.slow();
  async function onboardMember(profile) {
    const page = await openApp({ permissions: ["geolocation"] });
    await signUp(page, server, createEmailAddress());
    await completeOnboarding(page, profile, await drawPictures(profile.displayName));
    await declinePrompts(page);
    return page;
  }
  const mayaPage = await onboardMember(MAYA);
  const theoPage = await onboardMember(THEO);

  await nudgeFromDiscover(theoPage, "Maya");
  await expect(theoPage.getByText("Nudges left this week: 4")).toBeVisible();
  // The session survives a restart.
  await mayaPage.reload();
  await nudgeFromDiscover(mayaPage, "Theo");

  for (const [page, otherName] of [
    [mayaPage, "Theo"],
    [theoPage, "Maya"],
  ]) {
    await expect(page.getByText(`You and ${otherName} can chat and call now.`)).toBeVisible();
    await page.getByRole("button", { name: "Later" }).click();
    await openTab(page, "Matches");
    await expect(page.getByRole("button", { name: new RegExp(`^${otherName}`) })).toHaveCount(1);
  }
  expect((await server.collections.matches.get()).size).toBe(1);
});
