// Tests of the rules and the server. The app has its own configuration in client/.

module.exports = {
  roots: ["rules", "server"],
  testMatch: ["**/__tests__/**/*.test.js"],
  transform: {},
  testTimeout: 120_000,
  // Jest would leave one of two cores idle.
  maxWorkers: Math.max(2, require("node:os").availableParallelism() - 1),
  workerIdleMemoryLimit: "1GB",
  setupFiles: ["./server/__tests__/support/quickStart.js"],
  globalSetup: "./server/__tests__/support/makeSnapshot.js",
  globalTeardown: "./server/__tests__/support/removeSnapshot.js",
};
