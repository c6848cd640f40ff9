import { expect } from "vitest";
import { test as rulesTest } from "../rules/rulesTest";
import { callOnProfile, insertMatchedPair, switchMode } from "../support/matchingActions";
import { insertMessage } from "../support/messages";
import { fileReport, sanctionMember } from "../support/moderation";
import { createObserver } from "./createObserver";

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Ordered so that the callables that change state come last. */
const PROBED_CALLABLES = [
  "buildBatch",
  "listNudgesReceived",
  "listMatchCards",
  "listPastMatches",
  "nudge",
  "pass",
  "acknowledgeMatch",
  "markMessagesRead",
  "startCall",
  "previewReport",
  "report",
  "unmatch",
  "block",
  "listBlocks",
  "unblock",
];

const MATCH_LOSSES = {
  "a pause": (backend, { ines }) => switchMode(backend, ines, "hookups"),
  "a block": (backend, { maya, ines }) => callOnProfile(backend, ines, "block", maya),
  "a suspension": (backend, { ines }) =>
    sanctionMember(backend, ines, { action: "suspend", dayCount: 3 }),
  "a ban": (backend, { ines }) => sanctionMember(backend, ines, { action: "ban" }),
  "a hold": async (backend, { ines }) =>
    fileReport(backend, await backend.createAccount(), ines, { reason: "underage" }),
};

function maskRandomValues(observations) {
  const json = JSON.stringify(observations).replace(UUID_PATTERN, "id");
  return JSON.parse(json, (key, value) => (["drawKey", "changeKey"].includes(key) ? 0 : value));
}

async function clearDatabase({ firestore }) {
  const collections = await firestore.listCollections();
  await Promise.all(collections.map((collection) => firestore.recursiveDelete(collection)));
}

/** Returns every document and response that Maya can read after `loseMatch`. */
async function observeLoss(backend, connectAs, loseMatch) {
  await clearDatabase(backend);
  const pair = await insertMatchedPair(backend);
  const { maya, ines, matchId } = pair;
  const { clientId } = await insertMessage(backend, matchId, ines);
  await loseMatch(backend, pair);

  const observer = createObserver(backend, connectAs(maya), maya);
  const input = { matchId, profileId: ines.profileId, lastClientId: clientId, reason: "other" };
  await observer.readAllowedDocuments();
  for (const name of PROBED_CALLABLES) await observer.callFunction(name, input);
  return maskRandomValues(observer.observations);
}

function endByUnmatch(backend, { ines, matchId }) {
  return backend.callAs(ines, "unmatch", { matchId });
}

const test = rulesTest.extend({
  unmatchObservations: [
    async ({ backend, connectAs }, use) => use(await observeLoss(backend, connectAs, endByUnmatch)),
    { scope: "file" },
  ],
});

test("after an unmatch the member can read only their own documents", ({ unmatchObservations }) => {
  expect(Object.keys(unmatchObservations[0]).sort()).toEqual([
    "locations/id",
    "profiles/id",
    "users/id",
  ]);
});

test.for(Object.keys(MATCH_LOSSES))(
  "%s looks the same as an unmatch to the other person",
  async (cause, { backend, connectAs, unmatchObservations }) => {
    expect(await observeLoss(backend, connectAs, MATCH_LOSSES[cause])).toEqual(unmatchObservations);
  },
);
