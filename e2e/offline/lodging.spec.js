// The lodging wizard and common property feedback, in a browser.

const sharp = require("sharp");
const {
  button,
  expect,
  expectAccessible,
  pickPhotos,
  shown,
  signIn,
  test,
} = require("../support/fixtures");
const { chooseRockingTile, lodgeRockingTile, submitWithPhotos } = require("../support/lodging");
const { makePhoto } = require("../support/photos");

const defectsOf = async ({ staff, developmentId }) =>
  (await staff.get("/defects", { developmentId })).defects;

async function servedPhotos(page, site) {
  const [{ id }] = await defectsOf(site);
  const { photos } = (await site.staff.get(`/defects/${id}`)).defect;
  return Promise.all(photos.map(async ({ url }) => (await page.request.get(url)).body()));
}

test("acceptance check 10: no severity on common property", async ({ page, site }) => {
  await signIn(page, site.staff, "/common-feedback");
  await page.getByRole("textbox", { name: "Area" }).fill("Car park");
  await page.getByRole("radio", { name: "Basement" }).click();
  await page.getByRole("textbox", { name: "Level" }).fill("1");
  await page.getByLabel("Description").fill("Light out by lot 42");
  await pickPhotos(page, 1);
  await expect(button(page, "Remove photo 1")).toBeVisible();
  await expect(page.getByText(/severity/i)).toHaveCount(0);
  await expectAccessible(page);
  await button(page, "Submit").click();

  await expect(shown(page, "Lodged as case 1")).toBeVisible();
  await expect(shown(page, "Car park, B1")).toBeVisible();
  expect(await defectsOf(site)).toMatchObject([
    { isCommon: true, commonArea: "Car park", level: -1, severity: null },
  ]);
});

test("common property takes a block, and refuses a level that it lacks", async ({ page, site }) => {
  await signIn(page, site.staff, "/common-feedback");
  await button(page, /^Block/).click();
  await page.getByRole("radio", { name: "Blk 12" }).click();
  await page.getByRole("textbox", { name: "Area" }).fill("Corridor");
  await page.getByRole("textbox", { name: "Level" }).fill("55");
  await page.getByLabel("Description").fill("Light out");
  await pickPhotos(page, 1);
  await expect(button(page, "Remove photo 1")).toBeVisible();
  await button(page, "Submit").click();
  await expect(shown(page, /^Blk 12 has no Level 55/)).toBeVisible();

  await page.getByRole("textbox", { name: "Level" }).fill("5");
  await button(page, "Submit").click();
  await expect(shown(page, "Lodged as case 1")).toBeVisible();
  await expect(shown(page, "Blk 12, Corridor, Level 5")).toBeVisible();
});

test("a draft comes back at its step with its photo, and every step is accessible", async ({
  page,
  site,
}) => {
  await signIn(page, site.owner, "/lodge");
  await expect(button(page, "Kitchen")).toBeVisible();
  await expectAccessible(page);
  await chooseRockingTile(page);
  await page.getByLabel("Location note").fill("By the fridge");
  await expectAccessible(page);
  await button(page, "Next").click();
  await pickPhotos(page, 1);
  await expect(button(page, "Remove photo 1")).toBeVisible();

  await page.reload();
  await expect(button(page, "Open photo 1").locator("img")).toHaveJSProperty("naturalWidth", 640);
  await expectAccessible(page);
  await button(page, "Review").click();
  await expect(page.getByLabel("Location note")).toHaveValue("By the fridge");
  await expectAccessible(page);
  await button(page, "Submit").dblclick();

  await expect(shown(page, "14 days left").last()).toBeVisible();
  await expectAccessible(page);
  expect(await defectsOf(site)).toMatchObject([{ locationNote: "By the fridge" }]);
});

test("a file that is no photo gets a message, and a seventh photo is left out", async ({
  page,
  site,
}) => {
  await signIn(page, site.owner, "/lodge");
  await chooseRockingTile(page);
  await button(page, "Next").click();

  await pickPhotos(page, [Buffer.from("not a picture")]);
  await expect(shown(page, "That file is not a photo that can be used")).toBeVisible();

  await pickPhotos(page, 7);
  await expect(button(page, "Remove photo 6")).toBeVisible();
  await expect(shown(page, "There is room for 6 photos")).toBeVisible();
  await expect(button(page, "Choose photos")).toBeHidden();

  await button(page, "Open photo 2").click();
  await button(page, "Next photo").click();
  await expect(shown(page, "3 of 6")).toBeVisible();
  await expectAccessible(page);
});

test("a large photo is cut to 1600 px before it leaves the browser", async ({ page, site }) => {
  await signIn(page, site.owner, "/lodge");
  await chooseRockingTile(page);
  await button(page, "Next").click();
  await pickPhotos(page, [await makePhoto({ width: 1800, height: 2400 })]);

  const stored = button(page, "Open photo 1").locator("img");
  await expect(stored).toHaveJSProperty("naturalHeight", 1600);
  await expect(stored).toHaveJSProperty("naturalWidth", 1200);
});

// How a camera stores an upright scene under each EXIF orientation: mirrored, and then turned.
const AS_STORED = {
  1: [0, 0],
  2: [1, 0],
  3: [0, 180],
  4: [1, 180],
  5: [1, 270],
  6: [0, 270],
  7: [1, 90],
  8: [0, 90],
};

/** A wide white scene, black at its top left, stored that way and with a GPS position. */
async function taggedPhoto(orientation) {
  const [mirrored, angle] = AS_STORED[orientation];
  const scene = `<svg width="120" height="80"><path d="M0 0H120V80H0Z" fill="white"/><path d="M0 0H40V40H0Z"/></svg>`;
  const flipped = await sharp(Buffer.from(scene)).flop(Boolean(mirrored)).png().toBuffer();
  return sharp(flipped)
    .rotate(angle)
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "1/1 17/1 0/1" } })
    .jpeg()
    .toBuffer();
}

for (const orientations of [
  [1, 2, 3, 4],
  [5, 6, 7, 8],
]) {
  test(`photos of EXIF orientations ${orientations} arrive upright and without GPS`, async ({
    page,
    site,
  }) => {
    await signIn(page, site.owner, "/lodge");
    await chooseRockingTile(page);
    await button(page, "Next").click();
    await submitWithPhotos(page, await Promise.all(orientations.map(taggedPhoto)));
    await expect(shown(page, "Lodged as case 1")).toBeVisible();

    const served = await servedPhotos(page, site);
    expect(served).toHaveLength(4);
    for (const bytes of served) {
      const { width, height, exif } = await sharp(bytes).metadata();
      const pixels = await sharp(bytes).greyscale().raw().toBuffer();
      expect({ width, height, exif }).toEqual({ width: 120, height: 80, exif: undefined });
      expect(pixels[10 * width + 10]).toBeLessThan(50);
    }
  });
}

test.describe("on a phone set to Los Angeles", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("a new defect has the days that it has in Singapore", async ({ page, site }) => {
    await signIn(page, site.owner, "/lodge");
    await lodgeRockingTile(page);
    await expect(shown(page, "Lodged as case 1")).toBeVisible();

    // Half past midnight on the target day in Singapore is still the day before in Los Angeles.
    const [{ id, targetDate }] = await defectsOf(site);
    await page.clock.setFixedTime(new Date(`${targetDate}T00:30:00+08:00`));
    await page.goto(`/cases/${id}`);
    await expect(shown(page, "Due today").first()).toBeVisible();
  });
});
