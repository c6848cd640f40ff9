import { randomUUID } from "node:crypto";
import { test as baseTest } from "vitest";
import { createBackend } from "../support/backend";
import { switchMode } from "../support/matchingActions";
import { createMatchedPair } from "../support/messages";
import { createRulesEnvironment } from "../support/rulesEnvironment";

/**
 * Vitest's `test` with these fixtures:
 * - `backend`: one emulator project for the file.
 * - `connectAs(member)`: a client that is subject to the rules, signed out if `member` is null.
 * - `pair`: two new members with an active match.
 */
export const test = baseTest.extend({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructured first parameter.
    async ({}, use) => {
      const backend = createBackend();
      await use(backend);
      await backend.close();
    },
    { scope: "file" },
  ],

  connectAs: [
    async ({ backend: { projectId } }, use) => {
      const { connectAs, close } = await createRulesEnvironment(projectId);
      await use(connectAs);
      await close();
    },
    { scope: "file" },
  ],

  pair: async ({ backend }, use) => use(await createMatchedPair(backend)),
});

/** Changes only the user document, so that the test shows that the rules read the live account. */
function createAccountChange(changes) {
  return async (backend, { maya }) => {
    await backend.collections.users.doc(maya.userId).update(changes);
    return maya;
  };
}

/** The callers who must have no access to a match. `arrangeCaller(backend, pair)` returns one. */
export const OUTSIDERS = [
  { name: "a signed-out visitor", arrangeCaller: async () => null },
  { name: "a token without an account", arrangeCaller: async () => ({ userId: randomUUID() }) },
  { name: "a stranger", arrangeCaller: (backend) => backend.createMember() },
  { name: "a moderator", arrangeCaller: (backend) => backend.createModerator() },
  {
    name: "an ex-match",
    async arrangeCaller(backend, { maya, theo, matchId }) {
      await backend.callAs(theo, "unmatch", { matchId });
      return maya;
    },
  },
  {
    name: "a blocked member",
    async arrangeCaller(backend, { maya, theo }) {
      await backend.callAs(theo, "block", { profileId: maya.profileId });
      return maya;
    },
  },
  {
    name: "a member whose match is paused",
    async arrangeCaller(backend, { maya, theo }) {
      await switchMode(backend, theo, "hookups");
      return maya;
    },
  },
  { name: "a suspended member", arrangeCaller: createAccountChange({ status: "suspended" }) },
  { name: "a banned member", arrangeCaller: createAccountChange({ status: "banned" }) },
  { name: "a member under review", arrangeCaller: createAccountChange({ isUnderReview: true }) },
];
