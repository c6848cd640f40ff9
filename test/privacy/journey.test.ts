import { geohashForLocation } from "geofire-common";
import { expect } from "vitest";
import { DAY_MS } from "../../domain/time";
import { handleMessageCreated } from "../../functions/src/messages/handleMessageCreated";
import { test as rulesTest } from "../rules/rulesTest";
import { switchToVisibleProfile } from "../support/insertMembers";
import { insertNudges, switchMode } from "../support/matchingActions";
import { insertMessage } from "../support/messages";
import { createObserver } from "./createObserver";

const LIST_CALLABLES = [
  "buildBatch",
  "listNudgesReceived",
  "listMatchCards",
  "listBlocks",
  "listPastMatches",
];

/** Creates a member with two profiles, whose private values differ from the observer's own. */
async function createSubject(backend) {
  const position = { lat: 38.77, lng: -9.19 };
  const theo = await backend.createMember({
    displayName: "Theo",
    birthDate: "1991-08-23",
    position,
    gender: "man",
    interestedIn: ["agender", "woman"],
    ageMin: 23,
    ageMax: 47,
    maxDistanceKm: 137,
  });
  const { pool } = await backend.readProfile(theo);
  const otherProfile = await backend.readProfile(
    await switchToVisibleProfile(backend, theo, "hookups", {
      displayName: "Nightowl",
      bio: "Here for one night.",
    }),
  );
  backend.clock.advanceTime(7 * DAY_MS);
  await switchMode(backend, theo, "relationship");

  const secrets = {
    userId: theo.userId,
    address: theo.email,
    birthDate: theo.birthDate,
    interestedIn: '["agender","woman"]',
    ageMin: '"ageMin":23',
    ageMax: '"ageMax":47',
    maxDistanceKm: '"maxDistanceKm":137',
    lat: String(position.lat),
    lng: String(position.lng),
    geohash: geohashForLocation([position.lat, position.lng], 5),
    drawKey: String(pool.drawKey),
    otherProfileId: otherProfile.id,
    otherName: otherProfile.displayName,
    otherBio: otherProfile.bio,
    otherPhotoId: otherProfile.photos[0].id,
    otherMode: "hookups",
  };
  return { theo, secrets };
}

async function observeState(observer) {
  const responses = {};
  for (const name of LIST_CALLABLES) responses[name] = await observer.callFunction(name);
  return { ...responses, documents: await observer.readAllowedDocuments() };
}

async function chatAndCall(backend, observer, theo, matchId) {
  const message = await insertMessage(backend, matchId, theo);
  await handleMessageCreated(backend.dependencies, message);
  await observer.callFunction("markMessagesRead", { matchId, lastClientId: message.clientId });

  const incoming = await backend.callAs(theo, "startCall", { matchId });
  await observer.callFunction("acceptCall", { matchId, callId: incoming.callId });
  await observeState(observer);
  await observer.callFunction("endCall", { matchId, callId: incoming.callId });
  await observer.callFunction("startCall", { matchId });
}

/** Takes Maya from Discover through a match, chat, calls and a report to a block of Theo. */
async function recordJourney(backend, connectAs) {
  const { theo, secrets } = await createSubject(backend);
  const maya = await backend.createMember();
  await backend.createMember({ displayName: "Sam" });
  const observer = createObserver(backend, connectAs(maya), maya);
  const target = { profileId: theo.profileId };

  const beforeNudge = await observeState(observer);
  await insertNudges(backend, [theo], maya);
  const afterNudge = await observeState(observer);

  const { matchId } = await observer.callFunction("nudge", target);
  await observer.callFunction("acknowledgeMatch", { matchId });
  await chatAndCall(backend, observer, theo, matchId);
  await observer.callFunction("previewReport", { matchId });
  await observer.callFunction("report", { ...target, reason: "harassment" });

  backend.clock.advanceTime(7 * DAY_MS);
  await switchMode(backend, theo, "hookups");
  await observer.callFunction("block", target);
  await observeState(observer);
  await observer.callFunction("unblock", target);

  const transcript = JSON.stringify(observer.observations);
  return { transcript, observations: observer.observations, secrets, beforeNudge, afterNudge };
}

const test = rulesTest.extend({
  journey: [
    async ({ backend, connectAs }, use) => use(await recordJourney(backend, connectAs)),
    { scope: "file" },
  ],
});

test("no call of the journey is refused", ({ journey }) => {
  expect(journey.observations.filter(({ response }) => typeof response === "string")).toEqual([]);
});

test.for(["Theo", '"matches/', "/messages/", "/calls/", "blockedAtMs", "matchedAtMs"])(
  "the transcript covers %s",
  (text, { journey }) => {
    expect(journey.transcript).toContain(text);
  },
);

test("no response or readable document holds a private value of the other person", ({
  journey,
}) => {
  const leaks = Object.entries(journey.secrets).filter(([, value]) =>
    journey.transcript.includes(value),
  );
  expect(leaks).toEqual([]);
});

test("an unanswered Nudge changes only the count and the order of the cards", ({ journey }) => {
  const { buildBatch, listNudgesReceived } = journey.beforeNudge;
  const cards = ["Theo", "Sam"].map((name) =>
    buildBatch.cards.find((card) => card.displayName === name),
  );

  expect(journey.afterNudge).toEqual({
    ...journey.beforeNudge,
    buildBatch: { ...buildBatch, cards },
    listNudgesReceived: { ...listNudgesReceived, unansweredCount: 1 },
  });
});
