import { randomUUID } from "node:crypto";
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { describe } from "vitest";
import { OUTSIDERS, test } from "./rulesTest";

const SIGNAL = { payload: "offer" };

/** Stores a call in which Theo has signalled, and returns the paths of the call and its signals. */
async function insertCall({ firestore }, { matchId, maya, theo }, state = "active") {
  const call = `matches/${matchId}/calls/${randomUUID()}`;
  const [mayaSignal, theoSignal] = [maya, theo].map(
    ({ profileId }) => `${call}/signals/${profileId}`,
  );
  await Promise.all([firestore.doc(call).set({ state }), firestore.doc(theoSignal).set(SIGNAL)]);
  return { call, mayaSignal, theoSignal };
}

describe("a participant", () => {
  test("reads the call and the other side's signal", async ({ backend, connectAs, pair }) => {
    const paths = await insertCall(backend, pair);
    const client = connectAs(pair.maya);
    await assertSucceeds(client.doc(paths.call).get());
    await assertSucceeds(client.doc(paths.theoSignal).get());
  });

  test("cannot create, change or delete a call", async ({ backend, connectAs, pair }) => {
    const reference = connectAs(pair.maya).doc((await insertCall(backend, pair, "ringing")).call);
    await assertFails(reference.parent.doc(randomUUID()).set({ state: "ringing" }));
    await assertFails(reference.update({ state: "active" }));
    await assertFails(reference.delete());
  });

  test("creates and replaces their own signal", async ({ backend, connectAs, pair }) => {
    const reference = connectAs(pair.maya).doc((await insertCall(backend, pair)).mayaSignal);
    await assertSucceeds(reference.set(SIGNAL));
    await assertSucceeds(reference.set({ payload: "offer and candidates" }));
  });

  test("cannot change or delete the other side's signal", async ({ backend, connectAs, pair }) => {
    const reference = connectAs(pair.maya).doc((await insertCall(backend, pair)).theoSignal);
    await assertFails(reference.set(SIGNAL));
    await assertFails(reference.delete());
  });

  test.for(["ringing", "declined", "missed", "ended"])(
    "cannot signal in a call that is %s",
    async (state, { backend, connectAs, pair }) => {
      const paths = await insertCall(backend, pair, state);
      await assertFails(connectAs(pair.maya).doc(paths.mayaSignal).set(SIGNAL));
    },
  );

  test.for([
    ["an extra key", { ...SIGNAL, extra: true }],
    ["a payload that is not a string", { payload: ["offer"] }],
    ["an oversized payload", { payload: "a".repeat(65_537) }],
  ])("cannot write a signal with %s", async ([, signal], { backend, connectAs, pair }) => {
    const paths = await insertCall(backend, pair);
    await assertFails(connectAs(pair.maya).doc(paths.mayaSignal).set(signal));
  });
});

test.for(OUTSIDERS)(
  "$name has no access to a call or its signals",
  async ({ arrangeCaller }, { backend, connectAs, pair }) => {
    const caller = await arrangeCaller(backend, pair);
    const paths = await insertCall(backend, pair);
    const client = connectAs(caller);
    const { profileId } = caller?.profileId ? caller : pair.maya;

    await assertFails(client.doc(paths.call).get());
    await assertFails(client.doc(paths.theoSignal).get());
    await assertFails(client.doc(`${paths.call}/signals/${profileId}`).set(SIGNAL));
  },
);
