import { defineConfig } from "@playwright/test";
import { APP_URL } from "./dev/addresses";
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from "./test/browser/support/browserOptions";

export default defineConfig({
  outputDir: "artifacts/playwright",
  reporter: "list",
  forbidOnly: Boolean(process.env.CI),
  // The tests share one emulator project, which is emptied before each test.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: APP_URL,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: "browser", testDir: "test/browser", testMatch: "*.spec.ts" },
    {
      name: "screens",
      testDir: "test/screens",
      testMatch: "*.screens.ts",
      timeout: 300_000,
      use: { contextOptions: { reducedMotion: "reduce" } },
    },
  ],
});
