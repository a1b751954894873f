const { execFileSync } = require("node:child_process");
const { formatDay } = require("../../rules/dates");
const { openReport } = require("../bookings/steps");
const { test, expect, signIn, button, shown, expectAccessible } = require("../support/fixtures");
const { inDays } = require("./steps");

const pagesOf = async (report) => {
  const input = await report.pdf({ preferCSSPageSize: true });
  return Number(/Pages:\s+(\d+)/.exec(execFileSync("pdfinfo", ["-"], { input }))[1]);
};

test("this week follows each change, and an earlier one is as it stood", async ({ page, site }) => {
  await site.lodge({ status: "closed" });
  await signIn(page, site.staff);
  await button(page, "Weekly report").click();
  await expect(shown(page, /\d \w+: 1 lodged, 1 closed, leaving 0 defects open/)).toBeVisible();
  await site.lodge({ targetDate: inDays(-1) });
  await expect(shown(page, "Open defects rose by 1")).toBeVisible();
  await expect(shown(page, "This server has no mail set up. Ask whoever runs it.")).toBeVisible();
  await expectAccessible(page);

  await button(page, "The week before").click();
  await expect(page).toHaveURL(`/weekly-report?weekEnding=${inDays(-7)}`);
  await expect(shown(page, /0 lodged, 0 closed, leaving 0 defects open/)).toBeVisible();
  await button(page, "With staff: 0").click();
  const asOf = `Remove filter: Matched on ${formatDay(inDays(-7))}, shown as now`;
  await expect(shown(page, "No cases match")).toBeVisible();
  await button(page, asOf).click();
  await expect(shown(page, "1 case matches")).toBeVisible();
});

test("a mail's link opens its own development", async ({ page, site }) => {
  await site.lodge();
  const { development } = await site.staff.post("/developments", { name: "Wisteria Court" });
  await signIn(page, site.staff, `/weekly-report?developmentId=${development.id}`);
  await expect(shown(page, "Open defects held steady")).toBeVisible();
  await page.goto(`/weekly-report?developmentId=${site.developmentId}&weekEnding=nonsense`);
  await expect(shown(page, "Open defects rose by 1")).toBeVisible();
});

test("it prints on two pages however large the site, with names as text", async ({
  page,
  site,
}) => {
  await site.lodge({ status: "closed" });
  await site.lodge({ status: "assigned", targetDate: inDays(-1) });
  await page.route("**/api/v1/weekly-report?*", async (route) => {
    const response = await route.fetch();
    const { report } = await response.json();
    const many = (length, make) => Array.from({ length }, (_, index) => make(index + 1));
    const levels = many(40, (level) => ({ level, open: level * 3 }));
    report.blocks = many(24, (block) => ({ block: String(block), open: 2460, levels }));
    const name = "<b>A firm with a very long name</b> & Sons Private Limited";
    report.firms = many(30, (firmId) => ({ ...report.firms[0], firmId, name }));
    report.items = many(8, (count) => ({ category: name, item: `Item ${count}`, count }));
    await route.fulfill({ response, json: { report } });
  });
  await signIn(page, site.staff, "/weekly-report");
  await expect(shown(page, "Open defects rose by 1")).toBeVisible();
  const report = await openReport(page);

  await expect(report.locator(".tile b")).toHaveText(["2", "1", "1", "1"]);
  await expect(report.locator(".firms td").first()).toContainText("<b>A firm");
  await expect(report.getByText("Not shown: 10 firms with the least open work.")).toBeVisible();
  expect(await pagesOf(report)).toBe(2);
});
