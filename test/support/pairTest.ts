import { test as backendTest } from "./backendTest";
import { createMatchedPair } from "./messages";

/** `backendTest` with a `pair` fixture: two members with an active match. */
export const test = backendTest.extend({
  pair: async ({ backend }, use) => use(await createMatchedPair(backend)),
});
