import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { assertFails } from "@firebase/rules-unit-testing";
import { expect } from "vitest";
import { test as rulesTest } from "./rulesTest";

const OWNER_OPERATIONS = {
  users: ["get"],
  profiles: ["get", "list"],
  locations: ["get"],
  notificationChoices: ["get"],
};

/** Finds the top-level collections in the server's source, so that a new one is tested too. */
function findCollectionNames() {
  const names = readdirSync("functions/src", { recursive: true })
    .filter((path) => path.endsWith(".ts"))
    .map((path) => readFileSync(`functions/src/${path}`, "utf8"))
    .flatMap((source) => [...source.matchAll(/getCollection<.*>\(\s*[\w.]+,\s*"(\w+)"/g)])
    .map(([, name]) => name);
  return [...new Set(names)].sort();
}

const COLLECTION_NAMES = findCollectionNames();

const test = rulesTest.extend({
  callers: [
    async ({ backend, connectAs }, use) => {
      const owner = await backend.createMember();
      const clients = {
        owner: connectAs(owner),
        stranger: connectAs(await backend.createMember()),
        visitor: connectAs(null),
        moderator: connectAs(await backend.createModerator()),
      };
      await use({ owner, clients });
    },
    { scope: "file" },
  ],
});

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === "permission-denied") return false;
    throw error;
  }
}

async function listAllowedOperations(reference, ownership) {
  const requests = Object.entries({
    get: reference.get({ source: "server" }),
    list: reference.parent.where("userId", "==", ownership.userId).get(),
    create: reference.parent.doc(randomUUID()).set(ownership),
    update: reference.update(ownership),
    delete: reference.delete(),
  });
  const results = await Promise.all(requests.map(([, request]) => isAllowed(request)));
  return requests.filter((_, index) => results[index]).map(([operation]) => operation);
}

test("the source scan finds shared and domain collections", () => {
  expect(COLLECTION_NAMES).toEqual(
    expect.arrayContaining([
      ...Object.keys(OWNER_OPERATIONS),
      "blocks",
      "nudges",
      "pushTokens",
      "reports",
    ]),
  );
});

test.for(COLLECTION_NAMES)(
  "%s as its owner, a stranger, a signed-out visitor and a moderator",
  async (name, { backend, callers: { owner, clients } }) => {
    const ownership = { userId: owner.userId, profileId: owner.profileId };
    const path = `${name}/${name === "profiles" ? owner.profileId : owner.userId}`;
    await backend.firestore.doc(path).set(ownership, { merge: true });

    const allowed = await Promise.all(
      Object.entries(clients).map(async ([role, client]) => [
        role,
        await listAllowedOperations(client.doc(path), ownership),
      ]),
    );

    expect(Object.fromEntries(allowed)).toEqual({
      owner: OWNER_OPERATIONS[name] ?? [],
      stranger: [],
      visitor: [],
      moderator: [],
    });
  },
);

test.for([
  { role: "moderator" },
  { status: "active" },
  { isUnderReview: false },
  { activeMode: "hookups" },
  { "nudgeWeek.spentCount": 0 },
])("a member cannot set %j on their account", async (changes, { callers: { owner, clients } }) => {
  await assertFails(clients.owner.doc(`users/${owner.userId}`).update(changes));
});

test("a member cannot set their profile's visibility", async ({ callers: { owner, clients } }) => {
  await assertFails(clients.owner.doc(`profiles/${owner.profileId}`).update({ visible: true }));
});

test.for(["owner", "moderator"])(
  "the %s can neither set a photo's status nor read its score",
  async (role, { backend, callers: { owner, clients } }) => {
    const [photo] = (await backend.readProfile(owner)).photos;
    const reference = clients[role].doc(`photos/${photo.id}`);
    await assertFails(reference.update({ status: "approved" }));
    await assertFails(reference.get());
  },
);
