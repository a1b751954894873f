// A checker's list in the browser, and how many taps lodging takes.

const { checkerWorkbook } = require("../../server/__tests__/support/workbooks");
const {
  button,
  DESK,
  expectAccessible,
  PHONE,
  pickPhotos,
  shown,
  signIn,
} = require("../support/browser");
const { lodgeRockingTile } = require("../support/lodging");
const { makePhoto, makePhotos } = require("../support/photos");
const { expect, test } = require("../support/fixtures");

/** Gives a function for the taps on the page since. A file dialog or a shutter counts as one more. */
async function countTaps(page) {
  let dialogs = 0;
  page.on("filechooser", () => (dialogs += 1));
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener("pointerdown", () => (window.taps += 1), true);
  });
  return async () => dialogs + (await page.evaluate(() => window.taps));
}

async function chooseFiles(page, trigger, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, trigger).click(),
  ]);
  await chooser.setFiles(
    Object.entries(files).map(([name, buffer]) => ({
      name,
      mimeType: "application/octet-stream",
      buffer,
    })),
  );
}

test("150 rows with 150 pictures go from file to lodged in under ten taps", async ({
  page,
  site,
}) => {
  test.slow();
  const workbook = await checkerWorkbook(await makePhotos(150));
  await page.setViewportSize(PHONE);
  await signIn(page, site.owner);
  const taps = await countTaps(page);
  await button(page, "Lodge a defect").click();
  await button(page, "Lodge a checker’s list instead").click();
  await chooseFiles(page, "Choose a file", { "Report.xlsx": workbook });
  await expect(shown(page, "Check 150 rows")).toBeVisible({ timeout: 90_000 });
  await expectAccessible(page);
  await button(page, "Lodge 150 defects").click();
  await expect(shown(page, "150 defects lodged")).toBeVisible({ timeout: 60_000 });
  expect(await taps()).toBe(5);

  const { defects } = await site.owner.get("/defects", { limit: 200 });
  expect(defects.filter(({ photos }) => photos.length === 1)).toHaveLength(150);
  await button(page, "See the defects").click();
  await page
    .getByRole("searchbox")
    .or(page.getByLabel(/^Search/))
    .first()
    .fill("sticker 142");
  await expect(shown(page, "Sticker 142")).toBeVisible();
});

test("staff paste a list, mend it, add photos by name, and a missing one comes later", async ({
  page,
  site,
}) => {
  test.slow();
  const twin = await site.lodge({ sticker: "1", locationNote: "Rocking tile" });
  await page.setViewportSize(DESK);
  await signIn(page, site.staff, `/lodge/list?unitId=${site.unit.id}`);
  await chooseFiles(page, "Choose a file", { "Report.pdf": Buffer.from("%PDF-1.7") });
  await expect(shown(page, "That is a PDF.")).toBeVisible();
  const rows = [
    "Tag\tRoom\tDefect\tStatus",
    "1\tKitchen\tRocking tile\tOpen",
    "2\tToilet\tTap leaking",
    "3\t\tOdd smell",
    "TOOLONG4\tMBR\tWall crack",
  ];
  await page.getByLabel("Copied cells").fill(rows.join("\n"));
  await button(page, "Read the rows").click();
  await expect(shown(page, `Like open case ${twin.caseNumber}`)).toBeVisible();
  await expect(page.getByRole("checkbox", { name: "Lodge Row 2" })).not.toBeChecked();

  await button(page, "Fix 1 row first").click();
  await page.getByLabel("Sticker number").fill("4");
  await button(page, "Save").click();
  await button(page, /Tap leaking/).click();
  await button(page, /^Room/).click();
  await page.getByRole("radio", { name: "Common bathroom" }).click();
  await button(page, /^Item/).click();
  await page.getByLabel("Search", { exact: true }).fill("pipe leaking");
  await page.getByRole("radio", { name: /Tap or pipe leaking/ }).click();
  await button(page, "Save").click();

  const [photo, other] = await makePhotos(2);
  await chooseFiles(page, /^Add a batch of photos/, {
    "02.jpg": photo,
    "4 (1).jpg": other,
    "IMG_0003.jpg": photo,
  });
  await expect(shown(page, "2 of 3 photos matched a row")).toBeVisible();
  await page.reload();
  await expect(shown(page, "This is the list that you were checking earlier.")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Lodge 3 defects").click();
  await expect(shown(page, "3 defects lodged")).toBeVisible();

  const { defects } = await site.staff.get("/defects", { unitId: site.unit.id });
  const bySticker = Object.fromEntries(defects.map((defect) => [defect.sticker, defect]));
  expect(
    [2, 3, 4].map((each) => [
      bySticker[each].room,
      bySticker[each].item,
      bySticker[each].photos.length,
    ]),
  ).toEqual([
    ["Common bathroom", "Tap or pipe leaking", 1],
    ["Common bathroom", "Something else", 0],
    ["Master bedroom", "Hairline crack", 1],
  ]);

  await site.move(site.staff, bySticker[3], "assign", { contractorId: site.contractor.id });
  await page.setViewportSize(PHONE);
  await page.goto(`/cases/${bySticker[3].id}`);
  await expect(shown(page, /^No photo$/)).toBeVisible();
  await pickPhotos(page, [await makePhoto()]);
  await button(page, "Add to the case").click();
  await expect(shown(page, "Added to the case")).toBeVisible();
  const { job } = await site.contractor.get(`/jobs/${bySticker[3].id}`);
  expect([job.sticker, job.photos.length]).toEqual(["3", 1]);
});

test("the next defect in a room takes six taps", async ({ page, site }) => {
  await page.setViewportSize(PHONE);
  await signIn(page, site.owner, "/lodge");
  await lodgeRockingTile(page);
  const taps = await countTaps(page);
  await button(page, "Wall › Hollow tile").click();
  await button(page, "Next").click();
  await pickPhotos(page, 1, button(page, "Take photo"));
  await expect(button(page, "Remove photo 1")).toBeVisible();
  await button(page, "Review").click();
  await button(page, "Submit").click();
  await expect(shown(page, "Lodged as case 2")).toBeVisible();
  expect(await taps()).toBe(6);
});
