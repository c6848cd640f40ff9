import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    setupFiles: "test/support/applyLoopbackEnvironment.ts",
    // A collision between transactions costs about 3 s on the emulator.
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // The default is one worker on two cores, which idles while the emulator holds a lock.
    maxWorkers: 4,
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["**/*.test.ts"],
          exclude: ["test/**", "artifacts/**", "**/node_modules/**"],
        },
      },
      {
        extends: true,
        test: { name: "emulator", include: ["test/**/*.test.ts"], exclude: ["test/release/**"] },
      },
      {
        extends: true,
        test: { name: "release", include: ["test/release/*.test.ts"], hookTimeout: 600_000 },
      },
    ],
  },
});
