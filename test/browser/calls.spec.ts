import { getTimestamp } from "../../functions/src/dependencies";
import { createCallPair } from "../support/calls";
import { connectCall, connectLoopbackCall, openWithWebRtc } from "./steps/calls";
import { buildCameraOptions, getLiveTrackKinds } from "./steps/camera";
import { getThread, openChat } from "./steps/chat";
import { clickButton, getTab } from "./steps/controls";
import { expect, test } from "./support";

/** Returns the primary colour that fills the decoded remote video, if one does. */
function getRemoteColor(page) {
  const remoteVideo = page.getByTestId("remote-video").locator("video");
  return remoteVideo.evaluate((video) => {
    const context = new OffscreenCanvas(1, 1).getContext("2d");
    context.drawImage(video, 0, 0, 1, 1);
    const pixel = context.getImageData(0, 0, 1, 1).data;
    return ["red", "green", "blue"].filter((_, index) => pixel[index] > 200).join();
  });
}

async function openCallee(openAs, pair, options = buildCameraOptions({ color: "blue" })) {
  const page = await openAs(pair.callee, options);
  await expect(getTab(page, "Matches")).toBeVisible();
  return page;
}

test("two members hold a WebRTC call in which each decodes the other's video", async ({
  server,
  openAs,
}) => {
  const pair = await createCallPair(server);
  const [maya, theo] = await Promise.all([
    openWithWebRtc(openAs, pair.caller, buildCameraOptions({ color: "red" })),
    openWithWebRtc(openAs, pair.callee, buildCameraOptions({ color: "blue" })),
  ]);
  await openChat(maya, "Theo");
  await connectCall(maya, theo);
  const [reference] = await pair.readLiveCalls();

  await test.step("each sees the other's camera", async () => {
    await expect.poll(() => getRemoteColor(maya)).toBe("blue");
    await expect.poll(() => getRemoteColor(theo)).toBe("red");
  });

  await test.step("the callee got a generic push", async () => {
    await expect
      .poll(() => server.readPushes(pair.callee).map(({ text }) => text))
      .toContain("Incoming call");
  });

  await test.step("Mute silences the microphone", async () => {
    await clickButton(maya, "Mute");
    expect(await getLiveTrackKinds(maya)).toEqual(["muted audio", "video"]);
  });

  await test.step("End releases both cameras and deletes the signals", async () => {
    await clickButton(theo, "End");
    await expect(maya.getByRole("heading", { name: "Call ended" })).toBeVisible();
    expect(await getLiveTrackKinds(maya)).toEqual([]);
    expect(await getLiveTrackKinds(theo)).toEqual([]);
    expect(await pair.readSignals(reference)).toEqual([]);
  });

  await test.step("the call shows in the thread", async () => {
    await clickButton(maya, "Done");
    await expect(getThread(maya).getByText(/Video call/)).toBeVisible();
  });
});

test("a call is missed at its deadline without the caller's app", async ({ server, openAs }) => {
  const pair = await createCallPair(server);
  const page = await openCallee(openAs, pair);
  const { matchId, callId } = await pair.startCall();
  await expect(page.getByText("Incoming video call")).toBeVisible();

  const deadlineAt = getTimestamp(server.clock);
  await server.collections.getCalls(matchId).doc(callId).update({ deadlineAt });

  await openChat(page, "Maya");
  await expect(getThread(page).getByText(/Missed/)).toBeVisible();
});

test("a denied microphone is explained, and the call can be joined once it is allowed", async ({
  server,
  openAs,
}) => {
  const pair = await createCallPair(server);
  const page = await openCallee(openAs, pair, { permissions: ["camera"] });
  await pair.startCall();
  await clickButton(page, "Accept");
  await expect(page.getByRole("heading", { name: "Allow your microphone" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Open Settings" })).toBeVisible();

  await page.context().grantPermissions(["microphone"]);
  await clickButton(page, "Try again");
  await expect.poll(pair.readCallStates).toEqual(["active"]);
});

test("blocking during a call ends it and releases the camera", async ({ server, openAs }) => {
  const pair = await createCallPair(server);
  const page = await openCallee(openAs, pair);
  await connectLoopbackCall(page, server, pair);

  await clickButton(page, "Block or report");
  await clickButton(page, "Block");
  await clickButton(page.getByRole("dialog", { name: "Block Maya?" }), "Block");

  await expect(getTab(page, "Matches")).toBeVisible();
  expect(await pair.readCallStates()).toEqual(["ended"]);
  expect(await getLiveTrackKinds(page)).toEqual([]);
});

test("someone who unmatches during a call can still be reported", async ({ server, openAs }) => {
  const pair = await createCallPair(server);
  const page = await openCallee(openAs, pair);
  await connectLoopbackCall(page, server, pair);

  await server.callAs(pair.caller, "unmatch", { matchId: pair.matchId });

  await expect(page.getByRole("heading", { name: "Call ended" })).toBeVisible();
  await clickButton(page, "Block or report");
  await clickButton(page, "Report");
  await expect(page.getByRole("button", { name: "Send report" })).toBeVisible();
});
