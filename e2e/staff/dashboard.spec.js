const { formatDay } = require("../../rules/dates");
const {
  test,
  expect,
  signIn,
  button,
  openTab,
  shown,
  expectAccessible,
  DESK,
} = require("../support/fixtures");
const { inDays, caseRows, caseRow } = require("./steps");

/** Opens a figure's list, checks that it holds as many cases, and comes back. */
async function expectFigureOpens(page, name, count) {
  await button(page, name).click();
  await expect(page).toHaveURL(/\/cases/);
  const counted = count > 0 ? new RegExp(`^${count} (open cases?|cases? match)`) : "No cases match";
  await expect(shown(page, counted)).toBeVisible();
  await expect(caseRows(page)).toHaveCount(count);
  await page.goBack();
  await expect(page).toHaveURL(/\/dashboard/);
}

test("acceptance check 9: overdue dashboard", async ({ page, site }) => {
  await site.lodge({ status: "assigned" });
  await site.lodge({ status: "closed", targetDate: inDays(-3) });
  const late = await site.lodge({ status: "assigned", targetDate: inDays(-3) });
  await signIn(page, site.staff);

  await expect(button(page, "Overdue: 1")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Overdue: 1").click();

  await expect(button(page, "Remove filter: Overdue")).toBeVisible();
  await expect(caseRows(page)).toHaveCount(1);
  await expect(caseRow(page, late)).toBeVisible();
  await expect(shown(page, "3 days overdue")).toBeVisible();
  await expectAccessible(page);
});

test("each figure equals the list that it opens", async ({ pageOf, site }) => {
  await site.lodge();
  await site.lodge({ targetDate: inDays(-1) });
  await site.lodge({ status: "closed" });
  await site.lodge({ status: "done", targetDate: inDays(-2) });
  const stuck = await site.lodge({ status: "assigned" });
  await site.move(site.contractor, stuck, "cantDo", { reason: "noAccess" });
  for (const status of ["assigned", "done", "closed"]) await site.lodge({ isCommon: true, status });
  const page = await pageOf(site.staff, { viewport: DESK });

  const overview = { "Open defects": 6, Overdue: 2, "Waiting for staff": 4 };
  const charts = {
    "With staff: 1": 1,
    "With the contractor: 0": 0,
    "With the owner: 1": 1,
    "0–7 days: 6": 6,
    "Past the one month: 0": 0,
    "Blk 12, Level 5: 4 open": 4,
    "Outside the blocks: 2 open": 2,
    "Ace Tiling, Open: 4": 4,
    "Ace Tiling, Overdue: 1": 1,
    "Ace Tiling, On time: 75%, 3 of 4": 3,
    "Ace Tiling, Fixed first time: 100%, 2 of 2": 2,
    "Ace Tiling, Median days: 0, of 4 repairs": 4,
  };
  const tasks = { "To assign": 2, "Can't do": 1, "To confirm": 1 };
  for (const [name, count] of Object.entries(overview)) {
    await expectFigureOpens(page, `${name}: ${count}`, count);
  }
  for (const [name, count] of Object.entries(charts)) await expectFigureOpens(page, name, count);
  await expectFigureOpens(page, /, Lodged: 8$/, 8);
  await expectFigureOpens(page, /, Closed: 2$/, 2);
  await expectFigureOpens(page, /^Rocking tile .*: 5$/, 5);
  for (const [name, count] of Object.entries(tasks)) {
    await expectFigureOpens(page, new RegExp(`^${name} .* ${count}$`), count);
  }
  await expectAccessible(page);

  await page.getByRole("radio", { name: "Common property" }).click();
  const common = { Total: 3, Outstanding: 2, "Pending rectification": 1 };
  for (const [name, count] of Object.entries(common)) {
    await expectFigureOpens(page, new RegExp(`^${name}: ${count},`), count);
    await expectFigureOpens(page, `${name}, 0–7 days: ${count}`, count);
    await expectFigureOpens(page, `${name}, 8–30 days: 0`, 0);
    await expectFigureOpens(page, `${name}, Over 30 days: 0`, 0);
  }
  await expectAccessible(page);
});

test("the units tile and a booking bar open what they count", async ({ page, site }) => {
  await site.staff.post("/walk-ins", { unitId: site.unit.id });
  await signIn(page, site.staff);

  await button(page, "Units handed over: 1, of 2 units").click();
  await expect(shown(page, "1 unit in 1 block")).toBeVisible();
  await expect(shown(page, site.unit.ref)).toBeVisible();
  await button(page, "Back").click();

  await button(page, new RegExp(`^${formatDay(inDays(3), "ddd D")}: 0 bookings`)).click();
  await expect(shown(page, `No bookings on ${formatDay(inDays(3), "D MMMM")}`)).toBeVisible();
});

test("the figures refresh by themselves", async ({ page, site }) => {
  const defect = await site.lodge();
  await signIn(page, site.staff);
  await expect(button(page, "Overdue: 0")).toBeVisible();

  await site.move(site.staff, defect, "setTarget", { targetDate: inDays(-1) });
  await expect(button(page, "Overdue: 1")).toBeVisible();
});

test("the switcher changes the figures, and drops the other site's filters", async ({
  page,
  site,
}) => {
  await site.lodge({ status: "assigned" });
  await site.staff.post("/developments", { name: "Wisteria Court" });
  await signIn(page, site.staff);
  await button(page, "Ace Tiling, Open: 1").click();
  await expect(button(page, "Remove filter: Ace Tiling")).toBeVisible();

  await button(page, /Tembusu Rise/).click();
  await page.getByRole("radio", { name: "Wisteria Court" }).click();
  await expect(shown(page, "No open cases")).toBeVisible();
  await openTab(page, "Dashboard");
  await expect(button(page, "Open defects: 0")).toBeVisible();
  await expect(shown(page, "This development has no units yet")).toBeVisible();
});

test("a figure replaces a search that was left in the queue", async ({ page, site }) => {
  const late = await site.lodge({ targetDate: inDays(-1) });
  await signIn(page, site.staff, "/cases");
  await page.getByRole("searchbox").fill("ceiling");
  await expect(shown(page, "No cases match")).toBeVisible();

  await openTab(page, "Dashboard");
  await button(page, "Overdue: 1").click();
  await expect(caseRow(page, late)).toBeVisible();
  await expect(page.getByRole("searchbox")).toHaveValue("");
  await expect(page).toHaveURL("/cases?overdue=true");
});
