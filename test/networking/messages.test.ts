import { describe, expect, vi } from "vitest";
import { fetchPageBefore, sendMessage, watchLatestPage } from "../../networking/messages";
import { test } from "../rules/rulesTest";
import { sendOverFlappingConnection } from "../support/flappingConnection";
import { switchMode } from "../support/matchingActions";
import { buildOutgoingMessage, insertMessage, readBodies } from "../support/messages";

describe("sendMessage", () => {
  test("counts an existing own message as sent", async ({ backend, connectAs, pair }) => {
    const appBackend = { firestore: connectAs(pair.maya) };
    const message = buildOutgoingMessage(pair.matchId, pair.maya);
    await sendMessage(appBackend, message);
    await sendMessage(appBackend, message);
    expect(await readBodies(backend, pair.matchId)).toEqual([message.body]);
  });

  test("does not count the other person's message as sent", async ({
    backend,
    connectAs,
    pair,
  }) => {
    const { clientId } = await insertMessage(backend, pair.matchId, pair.theo);
    const message = { ...buildOutgoingMessage(pair.matchId, pair.maya), clientId };
    await expect(sendMessage({ firestore: connectAs(pair.maya) }, message)).rejects.toThrow(
      "match_unavailable",
    );
  });

  test("is refused for a message queued before a mode switch", async ({
    backend,
    connectAs,
    pair,
  }) => {
    const message = buildOutgoingMessage(pair.matchId, pair.maya);
    await switchMode(backend, pair.maya, "hookups");
    await expect(sendMessage({ firestore: connectAs(pair.maya) }, message)).rejects.toThrow(
      "match_unavailable",
    );
  });
});

test("20 messages over a flapping connection arrive once and in order", async ({
  backend,
  connectAs,
  pair,
}) => {
  const appBackend = { firestore: connectAs(pair.maya) };
  const bodies = Array.from({ length: 20 }, (_, index) => `Message ${index}`);
  await sendOverFlappingConnection(
    (message) => sendMessage(appBackend, message),
    bodies.map((body) => buildOutgoingMessage(pair.matchId, pair.maya, body)),
  );
  expect(await readBodies(backend, pair.matchId)).toEqual(bodies);
});

test("paging skips no message when timestamps are equal", async ({ backend, connectAs, pair }) => {
  const stored = await Promise.all(
    Array.from({ length: 35 }, () => insertMessage(backend, pair.matchId, pair.theo)),
  );
  const appBackend = { firestore: connectAs(pair.maya) };
  const onValue = vi.fn();
  const unsubscribe = watchLatestPage(appBackend, pair.matchId)({ onValue, onError: vi.fn() });
  const [latestPage] = await vi.waitUntil(() => onValue.mock.lastCall, { timeout: 30_000 });
  unsubscribe();
  const olderPage = await fetchPageBefore(appBackend, latestPage.messages.at(-1));

  const getIds = (messages) => messages.map(({ clientId }) => clientId).sort();
  expect(getIds([...latestPage.messages, ...olderPage.messages])).toEqual(getIds(stored));
  expect([latestPage.hasOlder, olderPage.hasOlder]).toEqual([true, false]);
});
