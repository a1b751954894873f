// The `test` that browser tests use, with a server, a site and more browsers on request.

const { test: base, expect } = require("@playwright/test");
const helpers = require("./browser");
const { startServer } = require("./server");
const { makeSite } = require("./site");

async function lendServer(use, settings) {
  const server = await startServer(settings);
  await use(server);
  await server.stop();
}

const test = base.extend({
  /** Settings that give each test a server of its own, on an empty data folder. */
  ownServer: [null, { option: true }],

  sharedServer: [
    // Playwright reads a fixture's needs from this pattern, even when it has none.
    // eslint-disable-next-line no-empty-pattern
    ({}, use) => lendServer(use, {}),
    { scope: "worker", timeout: 120_000 },
  ],

  server: ({ ownServer, sharedServer }, use) =>
    ownServer ? lendServer(use, ownServer) : use(sharedServer),

  baseURL: ({ server }, use) => use(server.url),

  site: async ({ server }, use) => use(await makeSite(server)),

  /** An error that the app does not catch, in any of a test's pages, fails the test. */
  watchForCrashes: async ({ server }, use) => {
    const crashes = [];
    await use((context) => context.on("weberror", (event) => crashes.push(event.error().stack)));
    expect(crashes, `Uncaught errors at ${server.url}`).toEqual([]);
  },

  context: ({ context, watchForCrashes }, use) => use(watchForCrashes(context)),

  /** `await pageOf(person, { path, viewport })` is another browser, signed in as them. */
  pageOf: async ({ browser, watchForCrashes }, use) => {
    const contexts = [];
    await use(async (person, { path, ...options } = {}) => {
      const context = watchForCrashes(await browser.newContext(options));
      contexts.push(context);
      const page = await context.newPage();
      if (person) await helpers.signIn(page, person, path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

module.exports = { test, expect, ...helpers };
