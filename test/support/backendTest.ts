import { test as baseTest } from "vitest";
import { createBackend } from "./backend";

/** Vitest's `test` with a `backend` fixture that is empty for each test. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructured first parameter.
  backend: async ({}, use) => {
    const backend = createBackend();
    await use(backend);
    await backend.close();
  },
});
