import { test as backendTest } from "../../support/backendTest";

/** The backend's `test`, with a `member` who has no photos and a `moderator`. */
export const test = backendTest.extend({
  member: async ({ backend }, use) => use(await backend.createMember({ pictures: [] })),
  moderator: async ({ backend }, use) => use(await backend.createModerator()),
});
