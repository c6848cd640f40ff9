import fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { DaylitError } from "../../domain/errors";
import { createCallHarness } from "../../test/support/callHarness";
import { CONNECT_TIMEOUT_MS, isLiveCall } from "./callState";

const STEP_NAMES = ["permissions", "media", "join"];

/** In this order, they take a call from idle to reconnecting. */
const PROGRESS_ACTIONS = {
  startCall: (harness) => harness.startCall(),
  grantPermissions: (harness) => harness.resolveStep("permissions"),
  openMedia: (harness) => harness.resolveStep("media"),
  joinCall: (harness) => harness.resolveStep("join"),
  emitRinging: (harness) => harness.emitCall("ringing"),
  emitActive: (harness) => harness.emitCall("active"),
  emitConnected: (harness) => harness.emitEvent("connected"),
  emitInterrupted: (harness) => harness.emitEvent("interrupted"),
};

const ACTIONS = {
  ...PROGRESS_ACTIONS,
  receiveCall: (harness) => harness.receiveCall(),
  acceptCall: (harness) => harness.controller.acceptCall(),
  closeCall: (harness) => harness.controller.closeCall(),
  flipCamera: (harness) => harness.controller.flipCamera(),
  denyCamera: (harness) => harness.resolveStep("permissions", ["camera"]),
  failMedia: (harness) => harness.rejectStep("media", new Error("NotReadableError")),
  failJoin: (harness) => harness.rejectStep("join", new DaylitError("unreachable")),
  emitEnded: (harness) => harness.emitCall("ended"),
  emitFailed: (harness) => harness.emitEvent("failed"),
  loseMatch: (harness) => harness.calls.emitError("forbidden"),
  clearLiveCall: (harness) => harness.clearLiveCall(),
  advanceTime: () => vi.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS),
};

/** Starts from each phase in turn, which random actions alone would rarely reach. */
const actionNamesArbitrary = fc
  .tuple(
    fc.nat(Object.keys(PROGRESS_ACTIONS).length),
    fc.array(fc.constantFrom(...Object.keys(ACTIONS)), { maxLength: 25, size: "max" }),
  )
  .map(([count, names]) => [...Object.keys(PROGRESS_ACTIONS).slice(0, count), ...names]);

function assertForAllSequences(checkSequence) {
  const property = fc.asyncProperty(actionNamesArbitrary, (actionNames) => {
    vi.clearAllTimers();
    return checkSequence(createCallHarness(), actionNames);
  });
  return fc.assert(property, { seed: 5, numRuns: 500 });
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test("the camera is open only during a live call, in any order of events", () =>
  assertForAllSequences(async (harness, actionNames) => {
    for (const name of actionNames) {
      await ACTIONS[name](harness);
      expect(harness.countOpenMedia()).toBeLessThanOrEqual(isLiveCall(harness.getState()) ? 1 : 0);
    }
  }));

test("closing a call releases its media, listeners and timers, in any order of events", () =>
  assertForAllSequences(async (harness, actionNames) => {
    for (const name of actionNames) await ACTIONS[name](harness);
    harness.clearLiveCall();
    harness.controller.closeCall();
    for (const name of STEP_NAMES) await harness.resolveStep(name);

    for (const media of harness.openedMedia) expect(media.releaseMedia).toHaveBeenCalledOnce();
    expect(harness.calls.observers.size + harness.signals.observers.size).toBe(0);
    expect(vi.getTimerCount()).toBe(0);
  }));
