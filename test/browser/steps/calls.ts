import { expect } from "../support";
import { clickButton, getTab } from "./controls";

/** Opens the app as `member` with the WebRTC adapter in place of the loopback stand-in. */
export function openWithWebRtc(openAs, member, options) {
  async function beforeLoad(page) {
    await options.beforeLoad(page);
    await page.addInitScript(() => history.replaceState(null, "", "?transport=webrtc"));
  }
  return openAs(member, { ...options, beforeLoad });
}

/** Calls from the open chat on `callerPage`, and waits until both sides are connected. */
export async function connectCall(callerPage, calleePage) {
  await clickButton(callerPage, "Video call");
  await clickButton(calleePage, "Accept");
  await expect(callerPage.getByRole("timer")).toBeVisible();
  await expect(calleePage.getByRole("timer")).toBeVisible();
}

/** Connects the callee's `page` over the loopback stand-in, with the test as the caller. */
export async function connectLoopbackCall(page, server, pair) {
  await expect(getTab(page, "Matches")).toBeVisible();
  const reference = await pair.startCall();
  await clickButton(page, "Accept");
  const signals = server.collections.getSignals(reference.matchId, reference.callId);
  await expect.poll(() => pair.readSignals(reference)).toHaveLength(1);
  const [signal] = await pair.readSignals(reference);
  await signals.doc(pair.caller.profileId).set(signal);
  await expect(page.getByRole("timer")).toBeVisible();
  return reference;
}
