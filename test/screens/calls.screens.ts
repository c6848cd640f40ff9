import { connectCall, connectLoopbackCall, openWithWebRtc } from "../browser/steps/calls";
import { buildCameraOptions } from "../browser/steps/camera";
import { openChat } from "../browser/steps/chat";
import { clickButton } from "../browser/steps/controls";
import { captureScreen, drawPictures, expect, goOffline, test } from "../browser/support";
import { createCallPair } from "../support/calls";

const LONG_NAME = "Maria Inês de Albuquerque نور الهدى 🌻";

async function buildPortraitCameraOptions(name) {
  const [picture] = await drawPictures(name);
  return buildCameraOptions({ imageUrl: `data:image/webp;base64,${picture.toString("base64")}` });
}

async function captureWhenVisible(page, text, name, options = {}) {
  await expect(page.getByText(text, { exact: true })).toBeVisible({ timeout: 40_000 });
  await captureScreen(page, name, options);
}

test("a call from ringing to its end", async ({ server, openAs }) => {
  const { caller, callee } = await createCallPair(server);
  const maya = await openWithWebRtc(openAs, caller, await buildPortraitCameraOptions("Maya"));
  const theo = await openWithWebRtc(openAs, callee, await buildPortraitCameraOptions("Theo"));
  await openChat(maya, "Theo");

  await clickButton(maya, "Video call");
  await captureWhenVisible(maya, "Calling…", "call-outgoing");
  await captureWhenVisible(theo, "Incoming video call", "call-incoming");
  await clickButton(theo, "Decline");
  await captureWhenVisible(maya, "No answer", "call-unanswered");
  await clickButton(maya, "Done");

  await connectCall(maya, theo);
  await expect(maya.getByRole("timer")).not.toHaveText(/00:0[01]/);
  await captureScreen(maya, "call-connected");
  await clickButton(theo, "Mute");
  await captureWhenVisible(theo, "Unmute", "call-muted");
  await clickButton(theo, "Block or report");
  await captureWhenVisible(theo, "Report", "call-safety-menu");
  await clickButton(theo, "Report");
  await captureWhenVisible(maya, "Call ended", "call-ended");
  await clickButton(maya, "Done");

  await connectCall(maya, theo);
  await theo.close();
  await captureWhenVisible(maya, "Reconnecting…", "call-reconnecting");
  await captureWhenVisible(maya, "The call dropped", "call-dropped");
});

test("calls that cannot start", async ({ server, openAs }) => {
  const pair = await createCallPair(server);
  const cameraOptions = await buildPortraitCameraOptions("Maya");
  const page = await openAs(pair.caller, { ...cameraOptions, permissions: [] });
  await openChat(page, "Theo");
  await clickButton(page, "Video call");
  await captureWhenVisible(page, "Open Settings", "call-permission-denied");

  await page.context().grantPermissions(cameraOptions.permissions);
  await pair.connectCall();
  await clickButton(page, "Try again");
  await captureWhenVisible(page, "End it and call", "call-on-another-phone");

  await clickButton(page, "End it and call");
  await expect(page.getByText("Calling…")).toBeVisible();
  await pair.startCall(pair.callee);
  await captureWhenVisible(page, "Connecting…", "call-connecting");
  await captureWhenVisible(page, "The call didn't connect", "call-not-connected");

  await goOffline(page);
  await clickButton(page, "Try again");
  await captureWhenVisible(page, "The call didn't start", "call-offline");

  await page.evaluate(() => {
    const error = new DOMException("Device in use", "NotReadableError");
    navigator.mediaDevices.getUserMedia = () => Promise.reject(error);
  });
  await clickButton(page, "Try again");
  await captureWhenVisible(page, "Your camera didn't start", "call-camera-unavailable");
});

test("a caller with a long name", async ({ server, openAs }) => {
  const caller = await server.createMember({ displayName: LONG_NAME });
  const pair = await createCallPair(server, { caller });
  const page = await openAs(pair.callee, await buildPortraitCameraOptions("Theo"));
  const reference = await pair.startCall();
  await captureWhenVisible(page, "Block or report", "call-incoming-long-name");
  await server.callAs(caller, "endCall", reference);

  await connectLoopbackCall(page, server, pair);
  await captureScreen(page, "call-connected-long-name");
});
