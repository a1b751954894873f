const sharp = require("sharp");
const { test, expect, button, expectAccessible, shown, signIn } = require("../support/fixtures");
const { makePhoto } = require("../support/photos");
const addRepaired = require("./addRepaired");
const { openReport } = require("./steps");

const HTML_NOTE = `<img src=x onerror="document.title='ran'"> </p><b>gap</b> < 5 mm & wider`;

test("the report lists only defects past lodged, by room, and a note's HTML prints as text", async ({
  page,
  site,
}) => {
  await site.lodge({ locationNote: "Only lodged" });
  await site.lodge({ status: "closed", locationNote: HTML_NOTE });
  const sideways = await sharp(await makePhoto())
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await site.lodge({
    status: "assigned",
    room: "Balcony",
    photoKeys: [await site.owner.upload(sideways)],
  });
  await signIn(page, site.staff, "/report");
  await button(page, /^Report on/).click();
  await page.getByRole("radio", { name: site.unit.ref }).click();
  await expectAccessible(page);
  const report = await openReport(page);

  await expect(report.locator("h2")).toHaveText(["Balcony", "Kitchen"]);
  await expect(report.locator(".tile")).toHaveText(["3 Defects", "1 Closed", "2 Open"]);
  await expect(
    report.getByText("The rows leave out 1 open defect not yet assigned."),
  ).toBeVisible();
  await expect(report.locator(".row")).toHaveText([
    /No photo\s*$/,
    /Confirmed by the owner\s*\d+ \w+ \d{4}/,
  ]);
  await expect(report.getByText(HTML_NOTE)).toBeVisible();
  await expect(report).toHaveTitle(`Sign-off report, ${site.unit.ref}`);
  const shapes = await report
    .locator("img")
    .evaluateAll((images) => images.map((image) => `${image.naturalWidth}x${image.naturalHeight}`));
  expect(shapes).toEqual(["240x320", "320x240", "320x240"]);

  // Android Chrome says this before it has read the page.
  await report.locator("body").evaluate(() => window.dispatchEvent(new Event("afterprint")));
  await expect(report.locator("h2")).toHaveCount(2);
});

test("common property's report is grouped by area, and says when there is nothing in it", async ({
  page,
  site,
}) => {
  await site.lodge({ status: "done" });
  await signIn(page, site.staff, "/report");
  await button(page, "Print or save as PDF").click();
  await expect(shown(page, "Nothing to report yet")).toBeVisible();

  await site.lodge({ isCommon: true, status: "closed", level: 3 });
  await site.lodge({ isCommon: true, status: "assigned", commonArea: "Car park", level: -1 });
  await site.lodge({ isCommon: true, status: "done", commonArea: "lift lobby", level: 7 });
  const report = await openReport(page);
  await expect(report.locator("h2")).toHaveText(["Car park", "Lift lobby"]);
  await expect(report.locator(".row b")).toHaveText(["B1", "Level 3", "Level 7"]);
});

test("a photo that does not arrive stops the report instead of going missing from it", async ({
  page,
  site,
}) => {
  await site.lodge({ status: "done" });
  await signIn(page, site.staff, `/report?unitId=${site.unit.id}`);
  await page.route("**/thumbnail?*", (route) => route.abort(), { times: 1 });
  await button(page, "Print or save as PDF").click();
  await expect(page.getByRole("alert")).toContainText("Connection needed");
  await expect(page.locator("iframe")).toHaveCount(0);
  await expect((await openReport(page)).locator("img")).toHaveCount(2);
});

// On a server of its own, so that later tests do not wait behind the reading of its photos.
const alone = test.extend({ ownServer: {} });

alone(
  "500 defects print with every photo and no row cut by a page, in under 25 MB",
  async ({ page, site }) => {
    test.setTimeout(600_000);
    await addRepaired(site, 500);
    await signIn(page, site.staff, `/report?unitId=${site.unit.id}`);
    const [report] = await Promise.all([
      openReport(page, { timeout: 120_000 }),
      expect(shown(page, /^Loading photos: \d+ of 1000$/)).toBeVisible(),
    ]);

    await expect(report.locator(".row", { hasText: "陈美玲" })).toHaveCount(500);
    await expect(report.getByText("Before", { exact: true })).toHaveCount(
      await report.locator("h2").count(),
    );
    const pdf = await report.pdf({ preferCSSPageSize: true });
    expect(pdf.toString("latin1").match(/\/Subtype \/Image/g)).toHaveLength(1000);
    expect(pdf.length).toBeLessThan(25_000_000);

    // Columns the size of a page break by the same rules as pages, and can be measured.
    await report.addStyleTag({
      content: "body { width: 182mm; height: 269mm; columns: 182mm; column-fill: auto }",
    });
    const pieces = await report
      .locator(".row")
      .evaluateAll((rows) => rows.map((row) => row.getClientRects().length));
    expect(new Set(pieces)).toEqual(new Set([1]));
  },
);
