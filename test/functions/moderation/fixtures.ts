import { test as backendTest } from "../../support/backendTest";

export const test = backendTest.extend({
  reporter: async ({ backend }, use) => use(await backend.createMember({ displayName: "Maya" })),
  reported: async ({ backend }, use) => use(await backend.createMember({ displayName: "Theo" })),
  moderator: async ({ backend }, use) => use(await backend.createModerator()),
  matchId: async ({ backend, reporter, reported }, use) =>
    use(await backend.createMatch(reporter, reported)),
});
