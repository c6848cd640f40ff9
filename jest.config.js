// At UTC+14, code that confuses a local date with a UTC date is a day off.
process.env.TZ = "Pacific/Kiritimati";

// Runs the component tests once for each phone platform, so that phone-only code is executed.
module.exports = {
  // The first test of a file transforms React Native, which is slow on a cold cache.
  testTimeout: 120_000,
  // On two cores the default is one worker, which would run the platforms in sequence.
  maxWorkers: 2,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    modulePathIgnorePatterns: ["<rootDir>/artifacts/"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [
      "<rootDir>/test/native/setup/mockLibraries.ts",
      "<rootDir>/test/native/setup/mockNetworking.ts",
      "<rootDir>/test/native/setup/failOnConsoleError.ts",
    ],
    fakeTimers: { enableGlobally: true },
    clearMocks: true,
  })),
};
