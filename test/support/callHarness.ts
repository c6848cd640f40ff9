import { vi } from "vitest";
import { DaylitError } from "../../domain/errors";
import { createCallController } from "../../util/calls/callController";

export const CALL_REFERENCE = { matchId: "match", callId: "call" };
export const ICE_CONFIGURATION = { iceServers: [], iceTransportPolicy: "relay" };

function createListenerSet() {
  const observers = new Set();
  return {
    observers,
    subscribe(observer) {
      observers.add(observer);
      return () => observers.delete(observer);
    },
    emitValue: (value) => observers.forEach((observer) => observer.onValue(value)),
    emitError: (code) => observers.forEach((observer) => observer.onError(new DaylitError(code))),
  };
}

function createFakeMedia() {
  const receiveSignal = vi.fn();
  return {
    localStream: "local stream",
    receiveSignal,
    connectPeer: vi.fn(() => ({ receiveSignal })),
    setMuted: vi.fn(),
    setCameraFacing: vi.fn(async () => {}),
    releaseMedia: vi.fn(),
  };
}

/**
 * Creates a call controller for the profile "self" on fakes. The steps "permissions", "media" and
 * "join" stay pending until the test settles them. It requires fake timers.
 */
export function createCallHarness() {
  const pendingSteps = { permissions: [], media: [], join: [] };
  const deferStep = (name) =>
    vi.fn(() => new Promise((resolve, reject) => pendingSteps[name].push({ resolve, reject })));
  const calls = createListenerSet();
  const signals = createListenerSet();
  const openedMedia = [];
  const server = {
    startCall: deferStep("join"),
    acceptCall: deferStep("join"),
    declineCall: vi.fn(async () => {}),
    renewCall: vi.fn(async () => {}),
    endCall: vi.fn(async () => {}),
    sendSignal: vi.fn(async () => {}),
    watchCall: () => calls.subscribe,
    watchSignal: vi.fn(() => signals.subscribe),
  };
  const onError = vi.fn();
  const controller = createCallController({
    server,
    transport: { openMedia: deferStep("media") },
    requestPermissions: deferStep("permissions"),
    onError,
  });
  const defaultResults = {
    permissions: () => [],
    media() {
      openedMedia.push(createFakeMedia());
      return openedMedia.at(-1);
    },
    join: () => ({ callId: CALL_REFERENCE.callId, iceConfiguration: ICE_CONFIGURATION }),
  };
  let isCaller = true;
  let stopLiveCall;

  async function resolveStep(name, result) {
    pendingSteps[name].shift()?.resolve(result ?? defaultResults[name]());
    await vi.advanceTimersByTimeAsync(0);
  }

  function emitCall(state) {
    calls.emitValue({
      id: CALL_REFERENCE.callId,
      matchId: CALL_REFERENCE.matchId,
      callerProfileId: isCaller ? "self" : "other",
      calleeProfileId: isCaller ? "other" : "self",
      state,
      endedAt: state === "ringing" || state === "active" ? null : {},
    });
  }

  function clearLiveCall() {
    stopLiveCall?.();
    stopLiveCall = undefined;
  }

  return {
    controller,
    server,
    calls,
    signals,
    openedMedia,
    onError,
    resolveStep,
    emitCall,
    clearLiveCall,
    getState: controller.getState,
    countOpenMedia: () =>
      openedMedia.filter(({ releaseMedia }) => releaseMedia.mock.calls.length === 0).length,
    async rejectStep(name, error) {
      pendingSteps[name].shift()?.reject(error);
      await vi.advanceTimersByTimeAsync(0);
    },
    startCall() {
      isCaller = true;
      controller.startCall(CALL_REFERENCE.matchId, "self");
    },
    receiveCall() {
      isCaller = false;
      clearLiveCall();
      stopLiveCall = controller.watchLiveCall(CALL_REFERENCE, "self");
      emitCall("ringing");
    },
    emitEvent: (type) =>
      openedMedia.at(-1)?.connectPeer.mock.lastCall?.[0].onEvent({ type, remoteStream: "remote" }),
  };
}
