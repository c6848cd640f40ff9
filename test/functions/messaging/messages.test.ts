import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { handleMessageCreated } from "../../../functions/src/messages/handleMessageCreated";
import { switchMode } from "../../support/matchingActions";
import { insertMessage, readMessages } from "../../support/messages";
import { test } from "./fixtures";

const MISSED_CALL = { body: "", call: { outcome: "missed", durationSeconds: 0 } };

async function readUnreadCount(backend, matchId, { profileId }) {
  return (await backend.readMatch(matchId)).unreadCounts[profileId];
}

function markMessagesRead(backend, reader, { matchId, clientId }) {
  return backend.callAs(reader, "markMessagesRead", { matchId, lastClientId: clientId });
}

describe("handleMessageCreated", () => {
  test("summarizes the thread on the match", async ({ backend, pair: { maya, theo, matchId } }) => {
    const message = await insertMessage(backend, matchId, theo, { body: "Rye" });
    await handleMessageCreated(backend, message);

    expect(await backend.readMatch(matchId)).toMatchObject({
      lastMessage: { body: "Rye", senderProfileId: theo.profileId, sentAt: message.sentAt },
      unreadCounts: { [maya.profileId]: 1, [theo.profileId]: 0 },
    });
  });

  test("shortens the preview between code points", async ({ backend, pair: { theo, matchId } }) => {
    const body = `a${"😀".repeat(500)}`;
    await handleMessageCreated(backend, await insertMessage(backend, matchId, theo, { body }));
    expect((await backend.readMatch(matchId)).lastMessage.body).toBe(`a${"😀".repeat(119)}`);
  });

  test("counts and pushes once for a redelivered event", async ({ backend, pair }) => {
    const message = await insertMessage(backend, pair.matchId, pair.theo);
    await handleMessageCreated(backend, message);
    await handleMessageCreated(backend, message);

    expect(await readUnreadCount(backend, pair.matchId, pair.maya)).toBe(1);
    expect(backend.sentPushes).toEqual([{ userId: pair.maya.userId, text: "New message" }]);
  });

  test("keeps the newest message when events arrive out of order", async ({ backend, pair }) => {
    const older = await insertMessage(backend, pair.matchId, pair.theo, {
      body: "Older",
      ageMs: 1,
    });
    const newer = await insertMessage(backend, pair.matchId, pair.theo, { body: "Newer" });
    await handleMessageCreated(backend, newer);
    await handleMessageCreated(backend, older);

    expect((await backend.readMatch(pair.matchId)).lastMessage.body).toBe("Newer");
  });

  test("neither counts nor pushes a message that was read first", async ({ backend, pair }) => {
    const message = await insertMessage(backend, pair.matchId, pair.theo);
    await markMessagesRead(backend, pair.maya, message);
    await handleMessageCreated(backend, message);

    expect(await readUnreadCount(backend, pair.matchId, pair.maya)).toBe(0);
    expect(backend.sentPushes).toEqual([]);
  });

  test("leaves no unread count when it races a read", async ({ backend, pair }) => {
    const message = await insertMessage(backend, pair.matchId, pair.theo);
    await Promise.all([
      handleMessageCreated(backend, message),
      markMessagesRead(backend, pair.maya, message),
    ]);
    expect(await readUnreadCount(backend, pair.matchId, pair.maya)).toBe(0);
  });

  test("sends no push once the recipient has blocked the sender", async ({ backend, pair }) => {
    const message = await insertMessage(backend, pair.matchId, pair.theo);
    await backend.callAs(pair.maya, "block", { profileId: pair.theo.profileId });
    await handleMessageCreated(backend, message);
    expect(backend.sentPushes).toEqual([]);
  });

  test("counts a missed call as unread without a push", async ({ backend, pair }) => {
    await handleMessageCreated(
      backend,
      await insertMessage(backend, pair.matchId, pair.theo, MISSED_CALL),
    );

    expect(await backend.readMatch(pair.matchId)).toMatchObject({
      lastMessage: MISSED_CALL,
      unreadCounts: { [pair.maya.profileId]: 1 },
    });
    expect(backend.sentPushes).toEqual([]);
  });

  test("does not recreate a deleted match", async ({ backend, pair: { theo, matchId } }) => {
    const message = await insertMessage(backend, matchId, theo);
    await backend.collections.matches.doc(matchId).delete();
    await handleMessageCreated(backend, message);
    expect(await backend.readMatch(matchId)).toBeUndefined();
  });
});

describe("markMessagesRead", () => {
  test("marks only received messages up to the last one shown", async ({ backend, pair }) => {
    const { maya, theo, matchId } = pair;
    await insertMessage(backend, matchId, theo, { body: "Received", ageMs: 3 });
    await insertMessage(backend, matchId, maya, { body: "Own", ageMs: 2 });
    const lastShown = await insertMessage(backend, matchId, theo, { body: "Last shown", ageMs: 1 });
    await insertMessage(backend, matchId, theo, { body: "Not shown" });
    await markMessagesRead(backend, maya, lastShown);

    const marked = (await readMessages(backend, matchId)).filter(({ readAt }) => readAt);
    expect(marked.map(({ body }) => body)).toEqual(["Received", "Last shown"]);
    expect(await readUnreadCount(backend, matchId, maya)).toBe(1);
  });

  test("keeps the time of the first read", async ({ backend, pair: { maya, theo, matchId } }) => {
    const message = await insertMessage(backend, matchId, theo);
    const firstReadMs = backend.clock.now();
    await markMessagesRead(backend, maya, message);
    backend.clock.advanceTime(1000);
    await markMessagesRead(backend, maya, message);

    expect((await readMessages(backend, matchId))[0].readAt.toMillis()).toBe(firstReadMs);
  });

  test("refuses a stranger", async ({ backend, pair: { theo, matchId } }) => {
    const message = await insertMessage(backend, matchId, theo);
    const stranger = await backend.createMember();
    await expect(markMessagesRead(backend, stranger, message)).rejects.toThrow("match_unavailable");
  });

  test("refuses a paused match as it does a missing one", async ({ backend, pair }) => {
    const message = await insertMessage(backend, pair.matchId, pair.theo);
    await switchMode(backend, pair.theo, "hookups");
    const missing = { ...message, matchId: `${randomUUID()}_${randomUUID()}` };

    await expect(markMessagesRead(backend, pair.maya, message)).rejects.toThrow(
      "match_unavailable",
    );
    await expect(markMessagesRead(backend, pair.maya, missing)).rejects.toThrow(
      "match_unavailable",
    );
  });
});
