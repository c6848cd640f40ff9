import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { DaylitError } from "../../domain/errors";
import {
  createCallHarness,
  ICE_CONFIGURATION,
  CALL_REFERENCE,
} from "../../test/support/callHarness";
import { CONNECT_TIMEOUT_MS, RING_TIMEOUT_MS } from "./callState";
import { RENEWAL_INTERVAL_MS } from "./connectMedia";

let harness;

beforeEach(() => {
  vi.useFakeTimers();
  harness = createCallHarness();
});

afterEach(() => vi.useRealTimers());

/** Starts a call and advances it until it has `status` and open media. */
async function advanceToStatus(status) {
  harness.startCall();
  await harness.resolveStep("permissions");
  const steps = [
    () => harness.resolveStep("media"),
    () => harness.resolveStep("join"),
    () => harness.emitCall("ringing"),
    () => harness.emitCall("active"),
    () => harness.emitEvent("connected"),
    () => harness.emitEvent("interrupted"),
  ];
  for (const step of steps) {
    await step();
    if (harness.getState().status === status) return harness.openedMedia[0];
  }
  throw new Error(`The call never reached status "${status}"`);
}

async function acceptWithMedia() {
  harness.receiveCall();
  harness.controller.acceptCall();
  await harness.resolveStep("permissions");
  await harness.resolveStep("media");
}

function expectEnding(ending) {
  expect(harness.getState()).toEqual({ status: "ended", matchId: "match", ending });
  expect(harness.countOpenMedia()).toBe(0);
}

describe("an outgoing call", () => {
  test("exchanges nothing before it is accepted", async () => {
    const media = await advanceToStatus("outgoing");
    expect(media.connectPeer).not.toHaveBeenCalled();
    expect(harness.server.watchSignal).not.toHaveBeenCalled();
  });

  test("connects once, as the caller, with the server's ICE configuration", async () => {
    const media = await advanceToStatus("connected");
    harness.emitCall("active");
    expect(media.connectPeer).toHaveBeenCalledExactlyOnceWith(
      expect.objectContaining({ isCaller: true, iceConfiguration: ICE_CONFIGURATION }),
    );
  });

  test("relays signals in both directions", async () => {
    const media = await advanceToStatus("connecting");
    media.connectPeer.mock.lastCall[0].onSignal("offer");
    harness.signals.emitValue({ payload: "answer" });
    expect(harness.server.sendSignal).toHaveBeenCalledWith(CALL_REFERENCE, "self", "offer");
    expect(media.receiveSignal).toHaveBeenCalledWith("answer");
  });

  test("ignores a second tap on the call button", async () => {
    await advanceToStatus("outgoing");
    harness.startCall();
    expect(harness.getState().status).toBe("outgoing");
  });

  test("does not ring the match if a permission is denied", async () => {
    harness.startCall();
    await harness.resolveStep("permissions", ["microphone"]);
    expectEnding({ reason: "permissionDenied", permissions: ["microphone"] });
    expect(harness.server.startCall).not.toHaveBeenCalled();
  });

  test("ends if the camera cannot be opened", async () => {
    harness.startCall();
    await harness.resolveStep("permissions");
    await harness.rejectStep("media", new Error("NotReadableError"));
    expectEnding({ reason: "mediaUnavailable" });
  });

  test("ends with the server's refusal", async () => {
    await advanceToStatus("joining");
    await harness.rejectStep("join", new DaylitError("too_many_calls"));
    expectEnding({ reason: "requestFailed", errorCode: "too_many_calls" });
  });

  test("releases a camera that opens after the hang-up", async () => {
    harness.startCall();
    await harness.resolveStep("permissions");
    harness.controller.closeCall();
    await harness.resolveStep("media");
    expect(harness.openedMedia[0].releaseMedia).toHaveBeenCalledOnce();
  });

  test("ends a call that the server creates after the hang-up", async () => {
    await advanceToStatus("joining");
    harness.controller.closeCall();
    await harness.resolveStep("join");
    expect(harness.server.endCall).toHaveBeenCalledWith(CALL_REFERENCE);
  });

  test("joins as the callee if the match called at the same time", async () => {
    const media = await advanceToStatus("joining");
    harness.receiveCall();
    await harness.resolveStep("join");
    harness.emitCall("active");
    expect(media.connectPeer).toHaveBeenCalledWith(expect.objectContaining({ isCaller: false }));
  });
});

describe("an incoming call", () => {
  test("rings without opening the camera", () => {
    harness.receiveCall();
    expect(harness.getState()).toEqual({ status: "incoming", matchId: "match", selfView: null });
  });

  test("is accepted once on a double tap", async () => {
    await acceptWithMedia();
    harness.controller.acceptCall();
    await harness.resolveStep("permissions");
    await harness.resolveStep("media");
    expect(harness.server.acceptCall).toHaveBeenCalledExactlyOnceWith(CALL_REFERENCE);
  });

  test("stays closed after a decline that has not reached the server", () => {
    harness.receiveCall();
    harness.controller.closeCall();
    harness.emitCall("ringing");
    expect(harness.server.declineCall).toHaveBeenCalledWith(CALL_REFERENCE);
    expect(harness.getState().status).toBe("idle");
  });

  test.for([
    ["the caller cancels", () => harness.emitCall("missed")],
    ["another phone of the account accepts", () => harness.emitCall("active")],

    ["the server is silent", () => vi.advanceTimersByTime(RING_TIMEOUT_MS)],
  ])("stops ringing without a request when %s", ([, stopRinging]) => {
    harness.receiveCall();
    stopRinging();
    expect(harness.getState().status).toBe("idle");
    expect(harness.server.declineCall).not.toHaveBeenCalled();
    expect(harness.server.endCall).not.toHaveBeenCalled();
  });

  test("stops ringing and is ended when its match is lost", () => {
    harness.receiveCall();
    harness.calls.emitError("forbidden");
    expect(harness.getState().status).toBe("idle");
    expect(harness.server.endCall).toHaveBeenCalledWith(CALL_REFERENCE);
  });

  test("is not ended by a phone whose acceptance came second", async () => {
    await acceptWithMedia();
    await harness.rejectStep("join", new DaylitError("call_ended"));
    expectEnding({ reason: "requestFailed", errorCode: "call_ended" });
    expect(harness.server.endCall).not.toHaveBeenCalled();
  });

  test("rings after the refusal of a call that was starting", async () => {
    await advanceToStatus("joining");
    harness.receiveCall();
    await harness.rejectStep("join", new DaylitError("call_in_progress"));
    expect(harness.getState().status).toBe("incoming");
  });

  test("ends when it is no longer the account's live call", async () => {
    await acceptWithMedia();
    harness.clearLiveCall();
    expectEnding({ reason: "completed", durationMs: null });
  });
});

describe("a connected call", () => {
  test("is released and ended on the server by a hang-up", async () => {
    const media = await advanceToStatus("connected");
    harness.controller.closeCall();
    expect(media.releaseMedia).toHaveBeenCalledOnce();
    expect(harness.server.endCall).toHaveBeenCalledExactlyOnceWith(CALL_REFERENCE);
  });

  test.for([
    ["a remote hang-up", () => harness.emitCall("ended")],
    ["a lost match", () => harness.calls.emitError("forbidden")],
  ])("shows only its duration after %s", async ([, endRemotely]) => {
    await advanceToStatus("connected");
    vi.advanceTimersByTime(5000);
    endRemotely();
    expectEnding({ reason: "completed", durationMs: 5000 });
  });

  test("keeps its start time across an interruption", async () => {
    await advanceToStatus("reconnecting");
    const { connectedAtMs } = harness.getState();
    vi.advanceTimersByTime(CONNECT_TIMEOUT_MS - 1);
    harness.emitEvent("connected");
    vi.advanceTimersByTime(CONNECT_TIMEOUT_MS);
    expect(harness.getState()).toMatchObject({ status: "connected", connectedAtMs });
  });

  test("keeps renewing its lease after a failed renewal", async () => {
    await advanceToStatus("connected");
    harness.server.renewCall.mockRejectedValueOnce(new DaylitError("unreachable"));
    await vi.advanceTimersByTimeAsync(2 * RENEWAL_INTERVAL_MS);
    expect(harness.server.renewCall).toHaveBeenCalledTimes(2);
  });

  test("stays muted if it was muted while ringing", async () => {
    const media = await advanceToStatus("outgoing");
    harness.controller.toggleMute();
    harness.emitCall("active");
    expect(media.setMuted).toHaveBeenCalledExactlyOnceWith(true);
    expect(harness.getState().selfView.isMuted).toBe(true);
  });

  test("flips the camera once on a double tap", async () => {
    const media = await advanceToStatus("connected");
    harness.controller.flipCamera();
    harness.controller.flipCamera();
    await vi.advanceTimersByTimeAsync(0);
    expect(media.setCameraFacing).toHaveBeenCalledExactlyOnceWith("environment");
    expect(harness.getState().selfView.facing).toBe("environment");
  });

  test("reports a failed flip and continues", async () => {
    const media = await advanceToStatus("connected");
    media.setCameraFacing.mockRejectedValueOnce(new Error("NotReadableError"));
    harness.controller.flipCamera();
    await vi.advanceTimersByTimeAsync(0);
    expect(harness.onError).toHaveBeenCalledOnce();
    expect(harness.getState()).toMatchObject({ status: "connected", selfView: { facing: "user" } });
  });
});

test.for([
  ["joining", CONNECT_TIMEOUT_MS, "connectionFailed"],
  ["outgoing", RING_TIMEOUT_MS, "unanswered"],
  ["connecting", CONNECT_TIMEOUT_MS, "connectionFailed"],
  ["reconnecting", CONNECT_TIMEOUT_MS, "connectionLost"],
])("%s times out after %i ms as %s", async ([status, timeoutMs, reason]) => {
  await advanceToStatus(status);
  vi.advanceTimersByTime(timeoutMs - 1);
  expect(harness.getState().status).toBe(status);
  vi.advanceTimersByTime(1);
  expectEnding({ reason });
});

test.for([
  ["connecting", "connectionFailed"],
  ["connected", "connectionLost"],
])("a transport failure while %s ends as %s", async ([status, reason]) => {
  await advanceToStatus(status);
  harness.emitEvent("failed");
  expectEnding({ reason });
});
