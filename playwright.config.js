// The browser tests: the web build in the installed Chromium, at a small phone's size.

const { defineConfig } = require("@playwright/test");
const { PHONE } = require("./e2e/support/browser");
const findChromium = require("./e2e/support/findChromium");

module.exports = defineConfig({
  testDir: "e2e",
  testMatch: "**/*.spec.js",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    viewport: PHONE,
    locale: "en-SG",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      // Nothing but the test server has an address, so the browser can call nobody else.
      args: [
        "--disable-background-networking",
        "--no-proxy-server",
        "--host-resolver-rules=MAP handover.test 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
      ],
    },
  },
});
