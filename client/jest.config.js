// Screens are tested as on iOS. The tests in __tests__/device run as on both kinds of phone.

// Far from Singapore, so that a date worked out in the phone's own timezone fails a test.
process.env.TZ = "America/Los_Angeles";

function project(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { watchPlugins, ...config } = preset;
  return {
    ...config,
    testMatch,
    setupFiles: [
      "<rootDir>/__tests__/support/keepNodeGlobals.js",
      ...preset.setupFiles,
      "react-native-gesture-handler/jestSetup",
    ],
    setupFilesAfterEnv: ["<rootDir>/__tests__/support/fakeDevice.js"],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Its Node build has an adapter that really sends.
      "^axios$": require.resolve("axios"),
    },
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns.map((pattern) => pattern.replace(".pnpm", "@shopify")),
      "/e2e/support/",
      "/server/__tests__/support/",
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Jest would leave one of two cores idle.
  maxWorkers: Math.max(2, require("node:os").availableParallelism() - 1),
  workerIdleMemoryLimit: "1GB",
  projects: [
    project("ios", ["<rootDir>/__tests__/**/*.test.js"]),
    project("android", ["<rootDir>/__tests__/device/**/*.test.js"]),
  ],
};
