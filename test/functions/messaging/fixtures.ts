import { test as backendTest } from "../../support/backendTest";
import { createMatchedPair } from "../../support/messages";

/** `backendTest` with a `pair` fixture: two members with an active match. */
export const test = backendTest.extend({
  pair: async ({ backend }, use) => use(await createMatchedPair(backend)),
});
