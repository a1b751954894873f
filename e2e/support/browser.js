// What browser tests do on any screen.

const { expect } = require("@playwright/test");
const axe = require("axe-core");
const { makePhotos } = require("./photos");

const PHONE = { width: 360, height: 740 };
const DESK = { width: 1280, height: 800 };

/** Signs in through the form, and then opens `path` if one is given. */
async function signIn(page, { email, password }, path) {
  await page.goto("/sign-in");
  await page.getByLabel("Email").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page.getByRole("tablist")).toBeVisible();
  if (path) await page.goto(path);
}

const button = (scope, name) =>
  scope.getByRole("button", { name, exact: typeof name === "string" });

const openTab = (page, name) => page.getByRole("tab", { name }).click();

/** Screens under the top one stay in the page, hidden. This finds only text that shows. */
const shown = (scope, text) => scope.getByText(text).filter({ visible: true });

/** Answers the file picker with `photos`: a count of new ones, or their bytes. */
async function pickPhotos(page, photos, trigger = button(page, "Choose photos")) {
  const buffers = Array.isArray(photos) ? photos : await makePhotos(photos);
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), trigger.click()]);
  await chooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: "image/jpeg", buffer })),
  );
}

/** What axe finds serious or critical on the screen. */
async function seriousFaults(page) {
  if (!(await page.evaluate(() => Boolean(window.axe)))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ["violations"] }));
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Looks again on a fault, since a toast that is still fading has no contrast yet. */
const expectAccessible = (page) =>
  expect.poll(() => seriousFaults(page), { timeout: 30_000 }).toEqual([]);

module.exports = {
  PHONE,
  DESK,
  signIn,
  button,
  openTab,
  shown,
  pickPhotos,
  seriousFaults,
  expectAccessible,
};
