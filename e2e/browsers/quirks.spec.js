// What other browsers, and other addresses, do differently. Chromium is made to do the same.

const sharp = require("sharp");
const { button, expect, openTab, shown, signIn, test } = require("../support/fixtures");
const { chooseRockingTile, lodgeRockingTile } = require("../support/lodging");
const { makePhoto } = require("../support/photos");

async function servedPhoto(page, { staff, developmentId }) {
  const { defects } = await staff.get("/defects", { developmentId });
  return sharp(await (await page.request.get(defects[0].photos[0].url)).body());
}

async function pickInWizard(page, site, file) {
  await signIn(page, site.owner, "/lodge");
  await chooseRockingTile(page);
  await button(page, "Next").click();
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, "Choose photos").click(),
  ]);
  await chooser.setFiles(file);
  await expect(button(page, "Remove photo 1")).toBeVisible();
}

async function submit(page) {
  await button(page, "Review").click();
  await button(page, "Submit").click();
  await expect(shown(page, "Lodged as case 1")).toBeVisible();
}

test("the app works over plain HTTP", async ({ pageOf, server, site }) => {
  const baseURL = `http://handover.test:${new URL(server.url).port}`;
  const page = await pageOf(site.owner, { baseURL, path: "/lodge" });
  expect(await page.evaluate(() => [isSecureContext, "locks" in navigator])).toEqual([
    false,
    false,
  ]);
  await lodgeRockingTile(page);
  await expect(shown(page, "Lodged as case 1")).toBeVisible();
});

test("a transparent PNG arrives black on white", async ({ page, site }) => {
  const drawing = '<svg width="80" height="40"><path d="M0 0H40V40H0Z"/></svg>';
  const buffer = await sharp(Buffer.from(drawing)).png().toBuffer();
  await pickInWizard(page, site, { name: "sketch.png", mimeType: "image/png", buffer });
  await submit(page);
  const pixels = await (await servedPhoto(page, site)).greyscale().raw().toBuffer();
  expect(pixels[10 * 80 + 10]).toBeLessThan(20);
  expect(pixels[10 * 80 + 70]).toBeGreaterThan(235);
});

test("24 megapixels are lodged under the limits of Safari's private mode on an iPhone", async ({
  page,
  site,
}) => {
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function capped(...options) {
      return this.width * this.height > 4096 * 4096 ? null : getContext.apply(this, options);
    };
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function withoutBlobs(value, key) {
      if ([value, ...Object.values(value)].some((part) => part instanceof Blob)) {
        throw new DOMException("Error preparing Blob/File data", "UnknownError");
      }
      return put.call(this, value, key);
    };
  });
  const buffer = await makePhoto({ width: 6000, height: 4000 });
  await pickInWizard(page, site, { name: "large.jpg", mimeType: "image/jpeg", buffer });
  await submit(page);
  const { width, height } = await (await servedPhoto(page, site)).metadata();
  expect([width, height]).toEqual([1600, 1067]);
});

test("a photo that release 1 stored as a Blob is still shown and sent", async ({ page, site }) => {
  await pickInWizard(page, site, {
    name: "a.jpg",
    mimeType: "image/jpeg",
    buffer: await makePhoto(),
  });
  await page.evaluate(async () => {
    const answer = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await answer(indexedDB.open("unsent-photos"));
    const store = database.transaction("files", "readwrite").objectStore("files");
    const [name] = await answer(store.getAllKeys());
    const { bytes, type } = await answer(store.get(name));
    store.clear();
    store.put({ blob: new Blob([bytes], { type }), savedAt: Date.now() }, name);
    await new Promise((resolve) => (store.transaction.oncomplete = resolve));
  });
  await page.reload();
  await expect(button(page, "Open photo 1").locator("img")).toHaveJSProperty("naturalWidth", 640);
  await submit(page);
});

test("a suspended tab does not keep the others from sending", async ({ page, context, site }) => {
  await signIn(page, site.owner, "/lodge");
  await page.route("**/api/v1/media", () => {});
  const uploading = page.waitForRequest("**/api/v1/media");
  await lodgeRockingTile(page);
  await uploading;
  const tab = await context.newCDPSession(page);
  await tab.send("Debugger.enable");
  await tab.send("Debugger.pause");

  const other = await context.newPage();
  await other.goto("/");
  await openTab(other, "Defects");
  const count = async () =>
    (await site.staff.get("/defects/count", { developmentId: site.developmentId })).count;
  await expect.poll(count, { timeout: 30_000 }).toBe(1);
  await expect(shown(other, "Pending upload")).toHaveCount(0);
  await tab.detach();
});

test("the site asks to keep its storage, and can be put on a home screen", async ({
  page,
  site,
}) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await signIn(page, site.owner);
  await page.waitForFunction(() => window.askedToPersist);

  const browser = await page.context().newCDPSession(page);
  const { errors, data } = await browser.send("Page.getAppManifest");
  const { display, icons } = JSON.parse(data);
  expect({ errors, display }).toEqual({ errors: [], display: "standalone" });
  expect(icons.map(({ sizes }) => sizes)).toEqual(expect.arrayContaining(["192x192", "512x512"]));
  for (const { src, sizes } of icons) {
    const { width, height } = await sharp(await (await page.request.get(src)).body()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
});
