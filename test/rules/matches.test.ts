import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { expect } from "vitest";
import { getMatchId } from "../../domain/documents/match";
import { switchMode } from "../support/matchingActions";
import { test } from "./rulesTest";

function listMatches(client, profileId, field = "viewerProfileIds") {
  return client.collection("matches").where(field, "array-contains", profileId).get();
}

test("the recipient cannot read an unanswered Nudge", async ({ backend, connectAs }) => {
  const options = { position: { lat: 60, lng: 10 } };
  const [maya, theo] = [await backend.createMember(options), await backend.createMember(options)];
  await backend.callAs(theo, "buildBatch");
  await backend.callAs(theo, "nudge", { profileId: maya.profileId });
  const isReceived = ["toProfileId", "==", maya.profileId];
  const [nudge] = (
    await backend.firestore
      .collection("nudges")
      .where(...isReceived)
      .get()
  ).docs;

  const client = connectAs(maya);
  await assertFails(client.doc(nudge.ref.path).get());
  await assertFails(
    client
      .collection("nudges")
      .where(...isReceived)
      .get(),
  );
});

test("a member lists their own matches", async ({ connectAs, pair: { maya, matchId } }) => {
  const snapshot = await assertSucceeds(listMatches(connectAs(maya), maya.profileId));
  expect(snapshot.docs.map(({ id }) => id)).toEqual([matchId]);
});

test("a member cannot list the matches of their match", async ({ connectAs, pair }) => {
  await assertFails(listMatches(connectAs(pair.maya), pair.theo.profileId));
});

test("a member cannot list their paused and ended matches", async ({ connectAs, pair }) => {
  await assertFails(listMatches(connectAs(pair.maya), pair.maya.profileId, "profileIds"));
});

test("a member cannot list the matches of their other mode", async ({
  backend,
  connectAs,
  pair,
}) => {
  await switchMode(backend, pair.maya, "hookups");
  await assertFails(listMatches(connectAs(pair.maya), pair.maya.profileId));
});

test("a member cannot create a match", async ({ backend, connectAs, pair: { maya } }) => {
  const profileIds = [maya.profileId, (await backend.createMember()).profileId];
  const match = { profileIds, viewerProfileIds: profileIds, state: "active" };
  await assertFails(
    connectAs(maya)
      .doc(`matches/${getMatchId(...profileIds)}`)
      .set(match),
  );
});

test("a participant cannot change or delete the match", async ({ connectAs, pair }) => {
  const reference = connectAs(pair.maya).doc(`matches/${pair.matchId}`);
  await assertFails(reference.update({ unreadCounts: {} }));
  await assertFails(reference.delete());
});

test("a match gives no access to the other person's documents", async ({ connectAs, pair }) => {
  const client = connectAs(pair.maya);
  await assertFails(client.doc(`locations/${pair.theo.userId}`).get());
  await assertFails(client.doc(`profiles/${pair.theo.profileId}`).get());
  await assertFails(client.doc(`users/${pair.theo.userId}`).get());
});
