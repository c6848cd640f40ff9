import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { describe } from "vitest";
import { OUTSIDERS, test } from "./rulesTest";

const CHOICES = { matches: true, messages: false, calls: true };
const TOKEN_OWNER = { name: "its owner", arrangeCaller: async (_, { maya }) => maya };
const OWNERS_MATCH = { name: "its owner's match", arrangeCaller: async (_, { theo }) => theo };

describe("notification choices", () => {
  function getReference(client, { userId }) {
    return client.doc(`notificationChoices/${userId}`);
  }

  test("are created and updated by their owner", async ({ connectAs, pair: { maya } }) => {
    const reference = getReference(connectAs(maya), maya);
    await assertSucceeds(reference.set(CHOICES));
    await assertSucceeds(reference.update({ calls: false }));
  });

  test.for([
    ["a missing key", { matches: true, messages: true }],
    ["an extra key", { ...CHOICES, role: "moderator" }],
    ["a value that is not a boolean", { ...CHOICES, calls: "yes" }],
  ])("cannot have %s", async ([, choices], { connectAs, pair: { maya } }) => {
    await assertFails(getReference(connectAs(maya), maya).set(choices));
  });

  test("cannot be written by a match", async ({ connectAs, pair: { maya, theo } }) => {
    await assertFails(getReference(connectAs(theo), maya).set(CHOICES));
  });

  test("cannot be written for a deleted account", async ({
    backend,
    connectAs,
    pair: { maya },
  }) => {
    await backend.collections.users.doc(maya.userId).update({ status: "deleted" });
    await assertFails(getReference(connectAs(maya), maya).set(CHOICES));
  });
});

test.for([TOKEN_OWNER, OWNERS_MATCH, ...OUTSIDERS])(
  "a push token cannot be read or written by $name",
  async ({ arrangeCaller }, { backend, connectAs, pair }) => {
    const pushToken = { userId: pair.maya.userId, token: "token", platform: "ios" };
    const { path } = await backend.collections.pushTokens.add(pushToken);
    const reference = connectAs(await arrangeCaller(backend, pair)).doc(path);

    await assertFails(reference.get());
    await assertFails(reference.set(pushToken));
  },
);
