const fs = require("node:fs/promises");
const Papa = require("papaparse");
const {
  test,
  expect,
  signIn,
  button,
  shown,
  expectAccessible,
  DESK,
} = require("../support/fixtures");
const { inDays, caseRows, caseRow } = require("./steps");

test("a bulk action moves what it can, and gives a reason for each row that it could not", async ({
  pageOf,
  site,
}) => {
  const assigned = await site.lodge({ status: "assigned" });
  const lodged = await site.lodge();
  const closedMeanwhile = await site.lodge({ status: "inProgress" });
  const unselected = await site.lodge({ status: "assigned" });
  const page = await pageOf(site.staff, { path: "/cases", viewport: DESK });

  await caseRow(page, assigned).click();
  await caseRow(page, closedMeanwhile).click({ modifiers: ["Shift"] });
  await expect(shown(page, "3 cases selected")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Chase").click();
  await expect(shown(page, "This does not apply to 1 selected case")).toBeVisible();
  await page.getByLabel("Note (optional)").fill("Due this week");
  await site.move(site.staff, closedMeanwhile, "close", { note: "Lodged twice" });
  await button(page, "Chase 3 cases").click();

  const result = page.getByRole("dialog");
  await expect(result.getByText("Chased 1 case")).toBeVisible();
  await expect(result.getByText("2 cases could not move")).toBeVisible();
  await expect(result).toContainText(/This case is lodged\.[^\d]*Case 2/);
  await expect(result).toContainText(/This case is closed\.[^\d]*Case 3/);
  await expectAccessible(page);
  const notesOn = async ({ id }) => (await site.contractor.get(`/jobs/${id}`)).notes;
  expect(await notesOn(assigned)).toMatchObject([{ text: "Due this week" }]);
  expect(await notesOn(unselected)).toEqual([]);

  await button(result, /^Case 2/).click();
  await expect(page).toHaveURL(`/cases/${lodged.id}`);
  await button(page, "Back").click();
  await button(result, "Done").click();
  await expect(caseRows(page)).toHaveCount(3);
});

test("the export holds the cases that the filters and the search let through", async ({
  page,
  site,
}) => {
  await site.lodge({ targetDate: inDays(-2), locationNote: "=1+1 by the hob" });
  await site.lodge({ targetDate: inDays(-2), locationNote: "By the door" });
  await site.lodge({ locationNote: "Left of the hob" });
  await signIn(page, site.staff, "/cases");
  await page.getByRole("checkbox", { name: "Overdue" }).click();
  await page.getByRole("searchbox").pressSequentially("hob");
  await expect(shown(page, "1 case matches")).toBeVisible();

  await page.reload();
  await expect(page.getByRole("searchbox")).toHaveValue("hob");
  await button(page, "Lodge, export and more").click();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "Export CSV").click(),
  ]);

  expect(download.suggestedFilename()).toBe("defects.csv");
  const csv = await fs.readFile(await download.path(), "utf8");
  expect(Papa.parse(csv, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { case: "1", unit: site.unit.ref, note: "'=1+1 by the hob", target: inDays(-2) },
  ]);
});

test("every dialog is accessible, and each door leads to its screen", async ({ page, site }) => {
  await site.lodge({ status: "assigned" });
  await site.lodge({ status: "assigned" });
  await signIn(page, site.staff, "/cases");
  await page.getByRole("checkbox", { name: "Select all that match" }).click();

  const dialogs = [
    "Filters",
    "Assign",
    "Set target",
    "Set visit",
    "Chase",
    "Correct",
    "Close",
    "Reopen",
  ];
  for (const name of dialogs) {
    await button(page, name).click();
    await expect(page.getByRole("dialog").getByRole("heading", { name })).toBeVisible();
    await expectAccessible(page);
    await button(page, "Dismiss").click();
  }

  const doors = {
    "Lodge for a unit": "/lodge",
    "Common property feedback": "/common-feedback",
    "Usual contractors": "/setup/usual-contractors",
  };
  for (const [name, path] of Object.entries(doors)) {
    await button(page, "Lodge, export and more").click();
    await button(page, name).click();
    await expect(page).toHaveURL(path);
    await expectAccessible(page);
    await button(page, "Back").click();
  }
});
