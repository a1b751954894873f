// Opens every screen of every role on the demo's data, on a phone and at a desk. Each must pass
// axe, and show all its text when the browser's font size is doubled.

const {
  test: base,
  expect,
  signIn,
  button,
  seriousFaults,
  PHONE,
  DESK,
} = require("../support/fixtures");
const tamil = require("../../rules/languages/ta.json");
const signInReading = require("../languages/signInReading");
const { startServer } = require("../support/server");
const { PASSWORD } = require("../support/site");
const { accountOf, visitsOf } = require("./addresses");
const cutOffText = require("./cutOffText");

const test = base.extend({
  sharedServer: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const settings = { DATABASE_URL: "memory://", DEMO_PASSWORD: PASSWORD };
      const server = await startServer(settings, ["demo", "--units", "40"]);
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],
});

const FAILED = /^(Something went wrong|This did not load|Not found)/;

test.describe.configure({ timeout: 600_000 });

/** Waits until nothing loads and the page has stood still for a few frames. */
async function settle(page, loading = "Loading") {
  await expect(page.getByRole("heading").first()).toBeVisible();
  await expect(page.getByLabel(loading).filter({ visible: true })).toHaveCount(0);
  await page.evaluate(async () => {
    let still = 0;
    const watcher = new MutationObserver(() => (still = 0));
    watcher.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (still++ < 5) await new Promise(requestAnimationFrame);
    watcher.disconnect();
  });
}

/** What is wrong with the screen as it stands, at both widths and both text sizes. */
async function faultsOn(page, devtools) {
  const faults = [];
  for (const [standard, find] of [
    [16, seriousFaults],
    [32, () => page.evaluate(cutOffText)],
  ]) {
    await devtools.send("Page.setFontSizes", { fontSizes: { standard } });
    for (const viewport of [DESK, PHONE]) {
      await page.setViewportSize(viewport);
      await settle(page);
      faults.push(...(await find(page)).map((fault) => `${viewport.width} px: ${fault}`));
    }
  }
  return faults;
}

const devtoolsOf = (page) => page.context().newCDPSession(page);

for (const role of [undefined, "owner", "contractor", "staff"]) {
  test(`every screen is accessible, and whole with text at 200%: ${role ?? "signed out"}`, async ({
    page,
    server,
  }) => {
    const visits = await visitsOf(server, role);
    const devtools = await devtoolsOf(page);
    if (role) await signIn(page, accountOf(role));

    const faults = [];
    for (const { name, address } of visits) {
      await page.goto(address);
      faults.push(...(await faultsOn(page, devtools)).map((fault) => `${name}, ${fault}`));
      expect(new URL(page.url()).pathname, name).toBe(address.split("?")[0]);
      await expect(page.getByRole("heading", { name: FAILED }), name).toHaveCount(0);
    }
    await expect(page.getByRole("heading").first()).toHaveCSS("font-size", /^(36|48)px$/);
    expect(faults).toEqual([]);
  });
}

// Tamil has the longest words and the tallest lines.
for (const role of ["owner", "contractor"]) {
  test(`every screen is whole in Tamil with text at 200%: ${role}`, async ({ pageOf, server }) => {
    const visits = await visitsOf(server, role);
    const page = await pageOf(null, { locale: "ta-SG", viewport: PHONE });
    await signInReading("ta", page, accountOf(role));
    await (await devtoolsOf(page)).send("Page.setFontSizes", { fontSizes: { standard: 32 } });

    const faults = [];
    for (const { name, address } of visits) {
      await page.goto(address);
      await settle(page, tamil.Loading);
      faults.push(...(await page.evaluate(cutOffText)).map((fault) => `${name}: ${fault}`));
    }
    expect(faults).toEqual([]);
  });
}

test("a dialog over a dialog is accessible, and whole with text at 200%", async ({
  page,
  server,
}) => {
  const { address } = (await visitsOf(server, "staff")).find(({ name }) => name === "Case");
  await signIn(page, accountOf("staff"), address);
  await button(page, "More").click();
  await button(page, "Set target").click();
  await button(page.getByRole("dialog"), /^(New )?target/i).click();
  await expect(button(page, "Next month")).toBeVisible();
  expect(await faultsOn(page, await devtoolsOf(page))).toEqual([]);
});
