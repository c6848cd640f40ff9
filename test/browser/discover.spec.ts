import { FUNCTIONS_URL } from "../../dev/addresses";
import { openTab } from "./steps/controls";
import { createMembers, getCards, sendNudgeAs } from "./steps/discover";
import { expect, goOffline, goOnline, test } from "./support";

test("Acceptance 4: a sixth Nudge is disabled in the app and refused by the server", async ({
  server,
  openAs,
}) => {
  const [maya, theo, ...others] = await createMembers(server, [
    "Maya",
    "Theo",
    ...Array(5).fill("Sam"),
  ]);
  for (const other of others) await sendNudgeAs(server, maya, other);
  const page = await openAs(maya);

  await expect(page.getByText("Nudges left this week: 0")).toBeVisible();
  await getCards(page, "Theo").click();
  await expect(page.getByRole("button", { name: "Nudge · 0 left" })).toBeDisabled();
  await expect(page.getByText(/No Nudges left\. Resets Monday 00:00/)).toBeVisible();

  const response = await page.request.post(`${FUNCTIONS_URL}/nudge`, {
    headers: { authorization: `Bearer ${await server.createIdToken(maya)}` },
    data: { data: { profileId: theo.profileId } },
  });
  expect((await response.json()).error.message).toBe("limit_reached");
});

test("Acceptance 6: an unanswered Nudge shows as a count, and its sender ranks first", async ({
  server,
  openAs,
}) => {
  const [maya, theo] = await createMembers(server, ["Maya", "Theo", ...Array(5).fill("Sam")]);
  await sendNudgeAs(server, theo, maya);
  const page = await openAs(maya);

  await expect(getCards(page)).toHaveCount(6);
  await expect(getCards(page).first()).toContainText("Theo");

  await expect(page.getByRole("tab", { name: "Nudges, 1 new" })).toBeVisible();
  const response = page.waitForResponse("**/listNudgesReceived");
  await openTab(page, "Nudges");
  await expect(page.getByRole("heading", { name: "1 person nudged you" })).toBeVisible();
  expect(await page.locator("body").ariaSnapshot()).not.toContain("Theo");
  expect(await (await response).text()).not.toContain(theo.profileId);
});

test("Acceptance 8: a person 3.4 km away shows as 5 km, with no coordinates", async ({
  server,
  openAs,
}) => {
  const maya = await server.createMember({ position: { lat: 38.72, lng: -9.14 } });
  await server.createMember({ displayName: "Theo", position: { lat: 38.75, lng: -9.13 } });
  let response;
  const page = await openAs(maya, {
    beforeLoad: (newPage) => void (response = newPage.waitForResponse("**/buildBatch")),
  });

  await getCards(page, "Theo").click();
  await expect(page.getByText("5 km", { exact: true }).filter({ visible: true })).toBeVisible();
  expect(await (await response).text()).not.toMatch(/38\.7|9\.1|"(lat|lng|position|geohash)/);
});

test("passing on a nudger lists them as answered and ends the day's batch", async ({
  server,
  openAs,
}) => {
  const [maya, theo] = await createMembers(server, ["Maya", "Theo"]);
  await sendNudgeAs(server, theo, maya);
  const page = await openAs(maya);

  await getCards(page, "Theo").click();
  await page.getByRole("button", { name: "Pass" }).click();

  await expect(page.getByText("That's everyone for today.")).toBeVisible();
  await openTab(page, "Nudges");
  await expect(page.getByText("You passed")).toBeVisible();
});

test("widening the distance fills an empty batch at once", async ({ server, openAs }) => {
  const maya = await server.createMember({ maxDistanceKm: 5 });
  await server.createMember({ displayName: "Theo", position: { lat: 38.92, lng: -9.14 } });
  const page = await openAs(maya);
  await expect(page.getByText("No one nearby yet — widen your distance.")).toBeVisible();

  await page.getByRole("button", { name: "Change preferences" }).click();
  await page.getByRole("slider", { name: "Distance" }).dragTo(page.getByText("Up to 5 km"));
  await page.getByRole("button", { name: "Save" }).click();

  await expect(getCards(page, "Theo")).toContainText("25 km");
});

test("a Nudge that fails offline keeps the card and can be sent again", async ({
  server,
  openAs,
}) => {
  const [maya] = await createMembers(server, ["Maya", "Theo"]);
  const page = await openAs(maya);
  await getCards(page, "Theo").click();
  const nudgeButton = page.getByRole("button", { name: "Nudge · 5 left" });

  await goOffline(page);
  await nudgeButton.click();
  await expect(page.getByText("We can't reach Daylit.")).toBeVisible();
  await goOnline(page);
  await nudgeButton.click();

  await expect(page.getByText("Nudges left this week: 4")).toBeVisible();
});

test("blocking from Profile Detail removes each from the other's batch", async ({
  server,
  openAs,
}) => {
  const [maya, theo] = await createMembers(server, ["Maya", "Theo"]);
  await server.callAs(theo, "buildBatch");
  const page = await openAs(maya);

  await getCards(page, "Theo").click();
  await page.getByRole("button", { name: "Block" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Block" }).click();

  await expect(page.getByText(/No one nearby yet|That's everyone for today/)).toBeVisible();
  expect((await server.callAs(theo, "buildBatch")).cards).toEqual([]);
});

test("the browser's back button closes a profile, and the address never names it", async ({
  server,
  openAs,
}) => {
  const [maya] = await createMembers(server, ["Maya", "Theo"]);
  const page = await openAs(maya);
  await getCards(page, "Theo").click();
  await expect(page.getByRole("button", { name: "Pass" })).toBeVisible();
  await expect(page).toHaveURL("/");

  await page.goBack();

  await expect(getCards(page, "Theo")).toBeVisible();
});

test("an exception in a render shows an error with a retry", async ({
  server,
  openAs,
  consoleErrors,
}) => {
  consoleErrors.allowPattern(/TypeError: Cannot read properties of undefined/);
  const [maya] = await createMembers(server, ["Maya", "Theo"]);
  const page = await openAs(maya, {
    beforeLoad: (newPage) =>
      newPage.route("**/buildBatch", (route) => route.fulfill({ json: { result: {} } })),
  });
  await expect(page.getByText("Something went wrong on our side.")).toBeVisible();

  await page.unroute("**/buildBatch");
  await page.getByRole("button", { name: "Try again" }).click();

  await expect(getCards(page, "Theo")).toBeVisible();
});
