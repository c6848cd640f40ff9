import { createHmac } from "node:crypto";
import { describe, expect } from "vitest";
import { HOUR_MS, SECOND_MS } from "../../../domain/time";
import { notifyCallee } from "../../../functions/src/calls/notifyCallee";
import { MAX_CALLS_PER_MATCH_PER_HOUR } from "../../../functions/src/calls/startCall";
import { createCallPair } from "../../support/calls";
import { test } from "./fixtures";

async function deliverCreatedEvent(backend, { matchId, callId }) {
  const snapshot = await backend.collections.getCalls(matchId).doc(callId).get();
  await notifyCallee(backend.dependencies, snapshot.data());
}

describe("startCall", () => {
  test("makes the ringing call the live call of both members", async ({ pair }) => {
    const reference = await pair.startCall();
    expect(await pair.readCallStates()).toEqual(["ringing"]);
    expect(await pair.readLiveCalls()).toEqual([reference, reference]);
  });

  test("stores no user id in the call", async ({ backend, pair }) => {
    const { matchId, callId } = await pair.startCall();
    const snapshot = await backend.collections.getCalls(matchId).doc(callId).get();
    const userIdPattern = new RegExp(`${pair.caller.userId}|${pair.callee.userId}`);
    expect(JSON.stringify(snapshot.data())).not.toMatch(userIdPattern);
  });

  test("refuses a member outside the match", async ({ backend, pair }) => {
    const stranger = await backend.createMember();
    await expect(pair.startCall(stranger)).rejects.toThrow("match_unavailable");
  });

  test("refuses a caller who already has a live call", async ({ backend, pair }) => {
    const otherPair = await createCallPair(backend, { caller: pair.caller });
    await pair.startCall();
    await expect(otherPair.startCall()).rejects.toThrow("call_in_progress");
  });

  test("gives two members who call each other at once one active call", async ({ pair }) => {
    const references = await Promise.all([
      pair.startCall(pair.caller),
      pair.startCall(pair.callee),
    ]);
    expect(await pair.readCallStates()).toEqual(["active"]);
    expect(await pair.readLiveCalls()).toEqual(references);
  });
});

describe("a call to a busy member", () => {
  test("looks to the caller like any ringing call", async ({ backend, pair }) => {
    const otherCall = await (await createCallPair(backend, { callee: pair.callee })).connectCall();
    const reference = await pair.startCall();
    expect(await pair.readCallStates()).toEqual(["ringing"]);
    expect(await pair.readLiveCalls()).toEqual([reference, otherCall]);
  });

  test("cannot be accepted", async ({ backend, pair }) => {
    await (await createCallPair(backend, { callee: pair.callee })).startCall();
    const acceptance = backend.callAs(pair.callee, "acceptCall", await pair.startCall());
    await expect(acceptance).rejects.toThrow("call_ended");
  });

  test("ends as missed and leaves the other call live", async ({ backend, pair }) => {
    const otherCall = await (await createCallPair(backend, { callee: pair.callee })).connectCall();
    await backend.callAs(pair.caller, "endCall", await pair.startCall());
    expect(await pair.readCallStates()).toEqual(["missed"]);
    expect(await pair.readLiveCalls()).toEqual([null, otherCall]);
  });

  test("connects if the member hangs up and calls back in time", async ({ backend, pair }) => {
    const otherCall = await (await createCallPair(backend, { callee: pair.callee })).connectCall();
    const reference = await pair.startCall();
    await backend.callAs(pair.callee, "endCall", otherCall);
    await pair.startCall(pair.callee);
    expect(await pair.readCallStates()).toEqual(["active"]);
    expect(await pair.readLiveCalls()).toEqual([reference, reference]);
  });
});

describe("a member whose live call's document was deleted", () => {
  async function startDeletedCall(backend, pair) {
    const reference = await pair.startCall();
    await backend.collections.getCalls(pair.matchId).doc(reference.callId).delete();
    return reference;
  }

  test.for(["caller", "callee"])("can be the %s of a new call", async (role, { backend, pair }) => {
    await startDeletedCall(backend, pair);
    const otherPair = await createCallPair(backend, { [role]: pair.caller });
    const reference = await otherPair.startCall();
    expect(await otherPair.readLiveCalls()).toEqual([reference, reference]);
  });

  test("is freed by endCall", async ({ backend, pair }) => {
    await backend.callAs(pair.caller, "endCall", await startDeletedCall(backend, pair));
    expect(await backend.readUser(pair.caller)).toMatchObject({ liveCall: null });
  });
});

describe("the call limit", () => {
  async function exhaustLimit(backend, pair) {
    for (let count = 0; count < MAX_CALLS_PER_MATCH_PER_HOUR; count += 1) {
      await backend.callAs(pair.caller, "endCall", await pair.startCall());
    }
  }

  test("refuses further calls to the match for an hour", async ({ backend, pair }) => {
    await exhaustLimit(backend, pair);
    await expect(pair.startCall()).rejects.toThrow("too_many_calls");
    backend.clock.advanceTime(HOUR_MS);
    await expect(pair.startCall()).resolves.toHaveProperty("callId");
  });

  test("does not stop the other member from calling back", async ({ backend, pair }) => {
    await exhaustLimit(backend, pair);
    await expect(pair.startCall(pair.callee)).resolves.toHaveProperty("callId");
  });
});

describe("acceptCall", () => {
  test("activates the call", async ({ backend, pair }) => {
    await backend.callAs(pair.callee, "acceptCall", await pair.startCall());
    expect(await pair.readCallStates()).toEqual(["active"]);
  });

  test("refuses the caller", async ({ backend, pair }) => {
    const acceptance = backend.callAs(pair.caller, "acceptCall", await pair.startCall());
    await expect(acceptance).rejects.toThrow("call_ended");
  });

  test("refuses the second phone of the callee", async ({ backend, pair }) => {
    const acceptance = backend.callAs(pair.callee, "acceptCall", await pair.connectCall());
    await expect(acceptance).rejects.toThrow("call_ended");
  });
});

describe("the ICE configuration", () => {
  const relay = { urls: ["turns:relay.daylit.test:443"], secret: "relay-secret" };

  test("has no servers when no relay is set", async ({ backend, pair: { caller, matchId } }) => {
    const { iceConfiguration } = await backend.callAs(caller, "startCall", { matchId });
    expect(iceConfiguration).toEqual({ iceServers: [], iceTransportPolicy: "all" });
  });

  test("is relay-only for both sides when a relay is set", async ({ backend, pair }) => {
    backend.settings.relay = relay;
    const { caller, callee, matchId } = pair;
    const started = await backend.callAs(caller, "startCall", { matchId });
    const accepted = await backend.callAs(callee, "acceptCall", { ...started, matchId });
    const expected = { iceTransportPolicy: "relay", iceServers: [{ urls: relay.urls }] };
    expect(started.iceConfiguration).toMatchObject(expected);
    expect(accepted.iceConfiguration).toMatchObject(expected);
  });

  test("has an anonymous TURN credential that lasts five minutes", async ({ backend, pair }) => {
    backend.settings.relay = relay;
    const { caller, matchId } = pair;
    const { callId, iceConfiguration } = await backend.callAs(caller, "startCall", { matchId });
    const [{ username, credential }] = iceConfiguration.iceServers;
    const [expirySeconds, name] = username.split(":");
    expect(Number(expirySeconds)).toBe(backend.clock.now() / SECOND_MS + 300);
    expect([caller.userId, caller.profileId, callId]).not.toContain(name);
    expect(credential).toBe(createHmac("sha1", relay.secret).update(username).digest("base64"));
  });
});

describe("notifyCallee", () => {
  test("sends one generic push when the event is redelivered", async ({ backend, pair }) => {
    const reference = await pair.startCall();
    await deliverCreatedEvent(backend, reference);
    await deliverCreatedEvent(backend, reference);
    expect(backend.sentPushes).toEqual([{ userId: pair.callee.userId, text: "Incoming call" }]);
  });

  test("sends no push for a call that has finished", async ({ backend, pair }) => {
    const reference = await pair.startCall();
    await backend.callAs(pair.caller, "endCall", reference);
    await deliverCreatedEvent(backend, reference);
    expect(backend.sentPushes).toEqual([]);
  });

  test("sends no push to a busy member", async ({ backend, pair }) => {
    await (await createCallPair(backend, { callee: pair.callee })).connectCall();
    await deliverCreatedEvent(backend, await pair.startCall());
    expect(backend.sentPushes).toEqual([]);
  });
});
