import { describe, expect, vi } from "vitest";
import { DEFAULT_NOTIFICATION_CHOICES, PUSH_TEXTS } from "../../../domain/notifications";
import { deleteNotificationData } from "../../../functions/src/notifications/deleteNotificationData";
import { handleMatchCreated } from "../../../functions/src/notifications/handleMatchCreated";
import { sendPushOnce } from "../../../functions/src/notifications/sendPushOnce";
import { test } from "./fixtures";

const KINDS = Object.keys(PUSH_TEXTS);
const EVENT = { userId: "user", kind: "messages", eventId: "event" };

function registerToken(backend, member, token = "device/token") {
  return backend.callAs(member, "registerPushToken", { token, platform: "ios" });
}

async function readTokens({ collections }, { userId }) {
  const snapshot = await collections.pushTokens.where("userId", "==", userId).get();
  return snapshot.docs.map((pushToken) => pushToken.get("token")).sort();
}

describe("sendPushOnce", () => {
  test.for(KINDS)("omits only %s when that toggle is off", async (disabledKind, { backend }) => {
    const choices = { ...DEFAULT_NOTIFICATION_CHOICES, [disabledKind]: false };
    await backend.collections.notificationChoices.doc(EVENT.userId).set(choices);
    for (const kind of KINDS) await sendPushOnce(backend, { ...EVENT, kind });

    const expected = KINDS.filter((kind) => kind !== disabledKind).map((kind) => PUSH_TEXTS[kind]);
    expect(backend.sentPushes.map(({ text }) => text)).toEqual(expected);
  });

  test("sends one push for concurrent deliveries of an event", async ({ backend }) => {
    await Promise.all([sendPushOnce(backend, EVENT), sendPushOnce(backend, EVENT)]);
    expect(backend.sentPushes).toHaveLength(1);
  });

  test("does not resend after a gateway failure", async ({ backend }) => {
    const pushService = { send: vi.fn().mockRejectedValue("Gateway timeout") };
    await sendPushOnce({ ...backend, pushService }, EVENT);
    await sendPushOnce({ ...backend, pushService }, EVENT);
    expect(pushService.send).toHaveBeenCalledOnce();
  });
});

describe("handleMatchCreated", () => {
  function setUnseenBy(backend, matchId, members) {
    const unseenProfileIds = members.map(({ profileId }) => profileId);
    return backend.collections.matches.doc(matchId).update({ unseenProfileIds });
  }

  test("pushes once to whoever has not seen the match", async ({ backend, pair }) => {
    await setUnseenBy(backend, pair.matchId, [pair.maya]);
    await handleMatchCreated(backend, pair.matchId);
    await handleMatchCreated(backend, pair.matchId);
    expect(backend.sentPushes).toEqual([
      { userId: pair.maya.userId, text: "You have a new match" },
    ]);
  });

  test("sends nothing for a match that has already ended", async ({ backend, pair }) => {
    await setUnseenBy(backend, pair.matchId, [pair.maya, pair.theo]);
    await backend.callAs(pair.theo, "unmatch", { matchId: pair.matchId });
    await handleMatchCreated(backend, pair.matchId);
    expect(backend.sentPushes).toEqual([]);
  });
});

describe("push tokens", () => {
  test("registering takes a token from its earlier owner", async ({ backend, pair }) => {
    await registerToken(backend, pair.maya);
    await registerToken(backend, pair.theo);

    expect(await readTokens(backend, pair.maya)).toEqual([]);
    expect(await readTokens(backend, pair.theo)).toEqual(["device/token"]);
  });

  test("an eleventh token replaces the oldest", async ({ backend, pair: { maya } }) => {
    const tokens = [..."abcdefghijk"];
    for (const token of tokens) await registerToken(backend, maya, token);
    expect(await readTokens(backend, maya)).toEqual(tokens.slice(1));
  });

  test("removing a token keeps the member's other devices", async ({ backend, pair: { maya } }) => {
    await registerToken(backend, maya, "phone");
    await registerToken(backend, maya, "tablet");
    await backend.callAs(maya, "removePushToken", { token: "phone" });
    expect(await readTokens(backend, maya)).toEqual(["tablet"]);
  });

  test("only its owner removes a token", async ({ backend, pair: { maya, theo } }) => {
    await registerToken(backend, maya, "phone");
    await backend.callAs(theo, "removePushToken", { token: "phone" });
    expect(await readTokens(backend, maya)).toEqual(["phone"]);
  });
});

test("deleteNotificationData deletes one member's tokens and choices", async ({
  backend,
  pair,
}) => {
  const choicesReference = backend.collections.notificationChoices.doc(pair.maya.userId);
  await choicesReference.set(DEFAULT_NOTIFICATION_CHOICES);
  await registerToken(backend, pair.maya, "maya");
  await registerToken(backend, pair.theo, "theo");
  await deleteNotificationData(backend, await backend.readUser(pair.maya));

  expect((await choicesReference.get()).exists).toBe(false);
  expect(await readTokens(backend, pair.maya)).toEqual([]);
  expect(await readTokens(backend, pair.theo)).toEqual(["theo"]);
});
