import { describe, expect } from "vitest";
import { CALL_LEASE_MS, CALL_RING_MS } from "../../../domain/documents/call";
import { SECOND_MS } from "../../../domain/time";
import { expireCall, sweepCalls } from "../../../functions/src/calls/expireCalls";
import { switchMode } from "../../support/matchingActions";
import { fileReport, sanctionMember } from "../../support/moderation";
import { test } from "./fixtures";

describe("endCall", () => {
  test("frees both members and deletes the signals", async ({ backend, pair }) => {
    const reference = await pair.connectCall();
    await backend.callAs(pair.callee, "endCall", reference);
    expect(await pair.readCallStates()).toEqual(["ended"]);
    expect(await pair.readLiveCalls()).toEqual([null, null]);
    expect(await pair.readSignals(reference)).toEqual([]);
  });

  test("adds one read thread entry when both sides hang up", async ({ backend, pair }) => {
    const reference = await pair.connectCall();
    backend.clock.advanceTime(74 * SECOND_MS);
    await backend.callAs(pair.callee, "endCall", reference);
    await backend.callAs(pair.caller, "endCall", reference);
    expect(await pair.readThread()).toMatchObject([
      {
        senderProfileId: pair.caller.profileId,
        readAt: expect.anything(),
        call: { outcome: "ended", durationSeconds: 74 },
      },
    ]);
  });

  test("leaves an unread missed call when the caller cancels", async ({ backend, pair }) => {
    await backend.callAs(pair.caller, "endCall", await pair.startCall());
    expect(await pair.readThread()).toMatchObject([{ readAt: null, call: { outcome: "missed" } }]);
  });

  test("keeps a message whose id equals the call id", async ({ backend, pair }) => {
    const { matchId, callId } = await pair.connectCall();
    await backend.collections.getMessages(matchId).doc(callId).create({ body: "Hello" });
    await backend.callAs(pair.callee, "endCall", { matchId, callId });
    expect(await pair.readCallStates()).toEqual(["ended"]);
    expect(await pair.readThread()).toContainEqual({ body: "Hello" });
  });

  test("ignores a member outside the call", async ({ backend, pair }) => {
    await backend.callAs(await backend.createMember(), "endCall", await pair.connectCall());
    expect(await pair.readCallStates()).toEqual(["active"]);
  });

  test("ignores a late request for an earlier call", async ({ backend, pair }) => {
    const earlierCall = await pair.startCall();
    await backend.callAs(pair.callee, "declineCall", earlierCall);
    const laterCall = await pair.startCall();
    await backend.callAs(pair.caller, "endCall", earlierCall);
    expect(await pair.readLiveCalls()).toEqual([laterCall, laterCall]);
  });
});

describe("declineCall", () => {
  test("marks a ringing call declined", async ({ backend, pair }) => {
    await backend.callAs(pair.callee, "declineCall", await pair.startCall());
    expect(await pair.readCallStates()).toEqual(["declined"]);
    expect(await pair.readLiveCalls()).toEqual([null, null]);
  });

  test("ignores a call that the callee's other phone accepted", async ({ backend, pair }) => {
    await backend.callAs(pair.callee, "declineCall", await pair.connectCall());
    expect(await pair.readCallStates()).toEqual(["active"]);
  });
});

describe("the ringing deadline", () => {
  test.for([
    [CALL_RING_MS - 1, "ringing"],
    [CALL_RING_MS, "missed"],
  ])("a timeout task after %i ms leaves the call %s", async ([ms, state], { backend, pair }) => {
    const reference = await pair.startCall();
    backend.clock.advanceTime(ms);
    await expireCall(backend.dependencies, reference);
    expect(await pair.readCallStates()).toEqual([state]);
  });

  test("a timeout task leaves an accepted call active", async ({ backend, pair }) => {
    const reference = await pair.connectCall();
    backend.clock.advanceTime(CALL_RING_MS);
    await expireCall(backend.dependencies, reference);
    expect(await pair.readCallStates()).toEqual(["active"]);
  });

  test("the sweep and a late task add one missed call", async ({ backend, pair }) => {
    const reference = await pair.startCall();
    backend.clock.advanceTime(CALL_RING_MS);
    await sweepCalls(backend.dependencies);
    expect(await pair.readLiveCalls()).toEqual([null, null]);
    await expireCall(backend.dependencies, reference);
    expect(await pair.readThread()).toMatchObject([{ call: { outcome: "missed" } }]);
  });

  test("acceptCall refuses an overdue call before any task has run", async ({ backend, pair }) => {
    const reference = await pair.startCall();
    backend.clock.advanceTime(CALL_RING_MS);
    const acceptance = backend.callAs(pair.callee, "acceptCall", reference);
    await expect(acceptance).rejects.toThrow("call_ended");
  });

  test("startCall replaces an overdue call before any task has run", async ({ backend, pair }) => {
    await pair.startCall();
    backend.clock.advanceTime(CALL_RING_MS);
    await pair.startCall(pair.callee);
    expect(await pair.readCallStates()).toEqual(["missed", "ringing"]);
  });
});

describe("the lease", () => {
  async function renewAfterOneMinute(backend, pair) {
    const reference = await pair.connectCall();
    backend.clock.advanceTime(60 * SECOND_MS);
    await backend.callAs(pair.caller, "renewCall", reference);
  }

  test("a renewal by one side keeps the call active", async ({ backend, pair }) => {
    await renewAfterOneMinute(backend, pair);
    backend.clock.advanceTime(CALL_LEASE_MS - 1);
    await sweepCalls(backend.dependencies);
    expect(await pair.readCallStates()).toEqual(["active"]);
  });

  test("the sweep ends an abandoned call at its last renewal", async ({ backend, pair }) => {
    await renewAfterOneMinute(backend, pair);
    backend.clock.advanceTime(CALL_LEASE_MS);
    await sweepCalls(backend.dependencies);
    const call = { outcome: "ended", durationSeconds: 60 };
    expect(await pair.readThread()).toMatchObject([{ call }]);
    expect(await pair.readLiveCalls()).toEqual([null, null]);
  });

  test("renewCall cannot extend ringing", async ({ backend, pair }) => {
    const renewal = backend.callAs(pair.caller, "renewCall", await pair.startCall());
    await expect(renewal).rejects.toThrow("call_ended");
  });
});

const MATCH_LOSSES = {
  "a block": (backend, { caller, callee }) =>
    backend.callAs(callee, "block", { profileId: caller.profileId }),
  "an unmatch": (backend, { callee, matchId }) => backend.callAs(callee, "unmatch", { matchId }),
  "a mode switch": (backend, { callee }) => switchMode(backend, callee, "hookups"),
  "a suspension": (backend, { callee }) =>
    sanctionMember(backend, callee, { action: "suspend", dayCount: 1 }),
  "a ban": (backend, { callee }) => sanctionMember(backend, callee, { action: "ban" }),
  "an underage hold": (backend, { caller, callee }) =>
    fileReport(backend, caller, callee, { reason: "underage" }),
};

describe.for(Object.keys(MATCH_LOSSES))("%s", (cause) => {
  test("ends an active call like a hang-up", async ({ backend, pair }) => {
    const reference = await pair.connectCall();
    await MATCH_LOSSES[cause](backend, pair);
    expect(await pair.readCallStates()).toEqual(["ended"]);
    expect(await pair.readLiveCalls()).toEqual([null, null]);
    expect(await pair.readSignals(reference)).toEqual([]);
  });

  test("stops a ringing call and any redial", async ({ backend, pair }) => {
    await pair.startCall();
    await MATCH_LOSSES[cause](backend, pair);
    expect(await pair.readCallStates()).toEqual(["missed"]);
    await expect(pair.startCall()).rejects.toThrow("match_unavailable");
  });
});

test("a warning leaves the call active", async ({ backend, pair }) => {
  await pair.connectCall();
  await sanctionMember(backend, pair.callee, { action: "warn" });
  expect(await pair.readCallStates()).toEqual(["active"]);
});
