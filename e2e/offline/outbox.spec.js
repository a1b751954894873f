// The outbox and the caches in a browser: offline, across reloads and across tabs.

const {
  button,
  expect,
  expectAccessible,
  openTab,
  shown,
  signIn,
  test,
} = require("../support/fixtures");
const { lodgeRockingTile } = require("../support/lodging");
const { makePhoto } = require("../support/photos");
const { namesIn, savedReads } = require("../support/storedFiles");

const countOf = async ({ staff, developmentId }) =>
  (await staff.get("/defects/count", { developmentId })).count;

async function openWizard(page, site) {
  await signIn(page, site.owner, "/lodge");
  await expect(button(page, "Kitchen")).toBeVisible();
}

/** A key waits neither for a screen to stand still nor for the guard against double taps. */
async function lodgeSameAgainByKeyboard(page) {
  const control = (name) => page.locator(`button[aria-label="${name}"]:enabled:visible`);
  await control("Same again").press("Enter");
  const [chooser, buffer] = await Promise.all([
    page.waitForEvent("filechooser"),
    makePhoto({ width: 160, height: 120 }),
    control("Choose photos").press("Enter"),
  ]);
  await chooser.setFiles({ name: "tile.jpg", mimeType: "image/jpeg", buffer });
  await control("Remove photo 1").waitFor();
  await control("Review").press("Enter");
  await control("Submit").press("Enter");
}

test("acceptance check 11: offline lodging", async ({ page, context, site }) => {
  await openWizard(page, site);
  await context.setOffline(true);
  await lodgeRockingTile(page, { photos: 2 });
  await button(page, "Finish").click();
  await openTab(page, "Defects");
  await expect(shown(page, "Pending upload").last()).toBeVisible();
  await expect(shown(page, "Offline. 1 change waiting")).toBeVisible();
  expect(await countOf(site)).toBe(0);

  await context.setOffline(false);
  await expect(shown(page, "14 days left").last()).toBeVisible();
  await expect(shown(page, "Pending upload")).toHaveCount(0);
  const { defects } = await site.owner.get("/defects");
  expect(defects).toHaveLength(1);
  expect((await site.owner.get(`/defects/${defects[0].id}`)).defect.photos).toHaveLength(2);
  await expect.poll(() => namesIn(page, "unsent-photos")).toEqual([]);
});

test.describe("with the server stopped", () => {
  test.use({ ownServer: {} });

  test("the app reopens on its last copy, its photos and its outbox", async ({
    page,
    server,
    site,
  }) => {
    await site.lodge({ locationNote: "Lodged yesterday" });
    await openWizard(page, site);
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
    await expect.poll(() => savedReads(page)).toContain("Lodged yesterday");
    await expect.poll(() => savedReads(page)).toContain("Hairline crack");
    await expect.poll(() => namesIn(page, "cached-photos")).toHaveLength(1);

    await server.halt();
    await page.reload();
    await lodgeRockingTile(page, { note: "Lodged today" });
    await page.goto("/defects");
    await expect(shown(page, "Lodged yesterday")).toBeVisible();
    await expect(shown(page, "Lodged today")).toBeVisible();
    await expect(shown(page, /^Last updated .* ago$/)).toBeVisible();
    await expect(page.locator("img[src^='blob:']").filter({ visible: true })).toHaveCount(2);

    await server.resume();
    await expect.poll(() => countOf(site), { timeout: 30_000 }).toBe(2);
  });
});

test("two tabs follow one outbox, and send each photo once", async ({ page, context, site }) => {
  await openWizard(page, site);
  const other = await context.newPage();
  await other.goto("/unsent");
  await expect(shown(other, "Everything has been sent")).toBeVisible();
  const uploads = [];
  context.on(
    "request",
    (request) => request.url().endsWith("/api/v1/media") && uploads.push(request),
  );

  await context.setOffline(true);
  await lodgeRockingTile(page, { photos: 3 });
  await expect(shown(other, "1 change to send")).toBeVisible();
  await expectAccessible(other);
  await context.setOffline(false);

  await expect(shown(other, "Everything has been sent")).toBeVisible();
  await expect(shown(page, "Lodged as case 1")).toBeVisible();
  expect(uploads).toHaveLength(3);
});

test("150 defects lodged offline all arrive, and the list is not refetched for each", async ({
  page,
  context,
  site,
}) => {
  test.setTimeout(600_000);
  await openWizard(page, site);
  await context.setOffline(true);
  await lodgeRockingTile(page);
  for (let lodged = 1; lodged < 150; lodged += 1) {
    await lodgeSameAgainByKeyboard(page);
  }
  await expect(shown(page, "Offline. 150 changes waiting")).toBeVisible();
  await button(page, "Finish").click();
  await openTab(page, "Defects");

  const listReads = [];
  page.on("request", (request) => request.url().includes("/defects?") && listReads.push(request));
  await context.setOffline(false);
  await expect.poll(() => countOf(site), { timeout: 300_000 }).toBe(150);
  await expect(shown(page, /Pending upload|Sending/)).toHaveCount(0);
  expect(listReads.length).toBeLessThan(5);
  await expect.poll(() => namesIn(page, "unsent-photos")).toEqual([]);
});
