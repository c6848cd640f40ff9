/* eslint-disable no-empty-pattern -- Playwright requires a destructured first parameter. */
import { test as baseTest, expect } from "@playwright/test";
import { APP_URL } from "../../../dev/addresses";
import { createConsoleErrorLog } from "./consoleErrors";
import { goOnline } from "./network";
import { connectToServer } from "./server";
import { createAuthStorageEntry } from "./session";

export const test = baseTest.extend({
  server: async ({}, use) => {
    const server = await connectToServer();
    await use(server);
    await server.close();
  },

  consoleErrors: async ({}, use) => {
    const consoleErrors = createConsoleErrorLog();
    await use(consoleErrors);
    expect(consoleErrors.getUnexpectedErrors(), "unexpected console errors").toEqual([]);
  },

  /**
   * Opens the app, signed out, in a new browser context. `beforeLoad(page)` runs before the
   * navigation; the other options go to `browser.newContext`.
   */
  openApp: async ({ browser, server, consoleErrors }, use) => {
    const contexts = [];
    await use(async ({ beforeLoad, ...contextOptions } = {}) => {
      const geolocation = { latitude: server.position.lat, longitude: server.position.lng };
      const context = await browser.newContext({ geolocation, ...contextOptions });
      contexts.push(context);
      consoleErrors.watchContext(context);
      const page = await context.newPage();
      await goOnline(page);
      await beforeLoad?.(page);
      await page.goto("/");
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** Like `openApp`, signed in as `member`. `showPrompts` keeps the first-run sheets. */
  openAs: async ({ server, openApp }, use) => {
    await use(async (member, { showPrompts = false, ...options } = {}) => {
      const localStorage = [await createAuthStorageEntry(server.auth, member)];
      if (!showPrompts) localStorage.push({ name: "promptStep", value: JSON.stringify("done") });
      const storageState = { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
      return openApp({ ...options, storageState });
    });
  },
});
