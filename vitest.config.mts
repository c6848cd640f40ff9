import { defineConfig } from "vitest/config";
import { LOOPBACK_ENVIRONMENT } from "./dev/loopbackEnvironment";

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: "unit",
          include: ["**/*.test.ts"],
          exclude: ["test/**", "**/node_modules/**"],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: "emulator",
          include: ["test/**/*.test.ts"],
          env: LOOPBACK_ENVIRONMENT,
          // A collision between transactions costs about 3 s on the emulator.
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
