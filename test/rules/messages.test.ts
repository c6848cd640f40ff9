import { randomUUID } from "node:crypto";
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { serverTimestamp } from "firebase/firestore";
import { describe } from "vitest";
import { MAX_MESSAGE_LENGTH } from "../../domain/limits";
import { deleteAccount } from "../support/deletion";
import { buildOutgoingMessage, insertMessage } from "../support/messages";
import { OUTSIDERS, test } from "./rulesTest";

function getReference(client, { matchId, clientId }) {
  return client.doc(`matches/${matchId}/messages/${clientId}`);
}

function createMessage(client, message, overrides = {}) {
  const fields = { ...message, sentAt: serverTimestamp(), readAt: null, ...overrides };
  return getReference(client, message).set(fields);
}

describe("a participant", () => {
  test("reads the thread", async ({ backend, connectAs, pair: { maya, theo, matchId } }) => {
    await insertMessage(backend, matchId, theo);
    await assertSucceeds(connectAs(maya).collection(`matches/${matchId}/messages`).get());
  });

  test.for(["a", "é", "😀", "a\n"])(
    "sends up to the length limit in characters of %j",
    async (text, { connectAs, pair: { maya, matchId } }) => {
      const client = connectAs(maya);
      const body = text.repeat(MAX_MESSAGE_LENGTH / [...text].length);
      await assertSucceeds(createMessage(client, buildOutgoingMessage(matchId, maya, body)));
      await assertFails(createMessage(client, buildOutgoingMessage(matchId, maya, `${body}a`)));
    },
  );

  test.for([
    ["an empty body", { body: "" }],
    ["a blank body", { body: " \n\t" }],
    ["a body that is not a string", { body: ["Hello"] }],
    ["a client's time", { sentAt: new Date() }],
    ["a read time", { readAt: serverTimestamp() }],
    ["a clientId that is not the document id", { clientId: randomUUID() }],
    ["another matchId", { matchId: "another" }],
    ["a call summary", { call: { outcome: "missed", durationSeconds: 0 } }],
  ])("cannot send %s", async ([, overrides], { connectAs, pair: { maya, matchId } }) => {
    await assertFails(
      createMessage(connectAs(maya), buildOutgoingMessage(matchId, maya), overrides),
    );
  });

  test("cannot use an id that is not a UUID", async ({ connectAs, pair: { maya, matchId } }) => {
    const message = { ...buildOutgoingMessage(matchId, maya), clientId: "-".repeat(36) };
    await assertFails(createMessage(connectAs(maya), message));
  });

  test("cannot send as the other person", async ({ connectAs, pair: { maya, theo, matchId } }) => {
    await assertFails(createMessage(connectAs(maya), buildOutgoingMessage(matchId, theo)));
  });

  test("cannot change or delete a sent message", async ({ backend, connectAs, pair }) => {
    const message = await insertMessage(backend, pair.matchId, pair.maya);
    const client = connectAs(pair.maya);
    await assertFails(createMessage(client, message, { body: "Edited" }));
    await assertFails(getReference(client, message).delete());
  });

  test("cannot set readAt on a received message", async ({ backend, connectAs, pair }) => {
    const message = await insertMessage(backend, pair.matchId, pair.theo);
    await assertFails(
      getReference(connectAs(pair.maya), message).update({ readAt: serverTimestamp() }),
    );
  });

  test("cannot query messages across matches", async ({ connectAs, pair: { maya, matchId } }) => {
    await assertFails(
      connectAs(maya).collectionGroup("messages").where("matchId", "==", matchId).get(),
    );
  });

  test("has a read-only thread after the other account is deleted", async ({
    backend,
    connectAs,
    pair: { maya, theo, matchId },
  }) => {
    await insertMessage(backend, matchId, theo);
    await deleteAccount(backend, theo);
    const client = connectAs(maya);
    await assertSucceeds(client.collection(`matches/${matchId}/messages`).get());
    await assertFails(createMessage(client, buildOutgoingMessage(matchId, maya)));
  });
});

test.for(OUTSIDERS)(
  "$name can neither read nor send messages",
  async ({ arrangeCaller }, { backend, connectAs, pair }) => {
    const message = await insertMessage(backend, pair.matchId, pair.maya);
    const caller = await arrangeCaller(backend, pair);
    const client = connectAs(caller);
    const sender = caller?.profileId ? caller : pair.maya;

    await assertFails(client.doc(`matches/${pair.matchId}`).get());
    await assertFails(getReference(client, message).get());
    await assertFails(getReference(client, message).parent.get());
    await assertFails(createMessage(client, buildOutgoingMessage(pair.matchId, sender)));
  },
);
