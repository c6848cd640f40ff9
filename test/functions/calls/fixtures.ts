import { test as backendTest } from "../../support/backendTest";
import { createCallPair } from "../../support/calls";

/** Adds a `pair` fixture: two matched members with no call yet. */
export const test = backendTest.extend({
  pair: async ({ backend }, use) => use(await createCallPair(backend)),
});
