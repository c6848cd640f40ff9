// Runs the component tests once for each phone platform, so that phone-only code is executed.
module.exports = {
  // The first test of a file transforms React Native, which is slow on a cold cache.
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    modulePathIgnorePatterns: ["<rootDir>/artifacts/"],
  })),
};
