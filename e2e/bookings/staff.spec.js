const fs = require("node:fs");
const { test, expect, button, expectAccessible, shown, signIn } = require("../support/fixtures");
const { book, openSlots } = require("../support/slots");
const { calendarDay, chooseSlot } = require("./steps");

const bookingRow = (page, unit) => button(page, new RegExp(`^${unit.ref}`));

test("staff open days × times, then edit and remove a weekly slot", async ({ page, site }) => {
  const templates = async () =>
    (
      await site.staff.get("/slot-templates", { developmentId: site.developmentId })
    ).slotTemplates.map(({ weekday, start, capacity }) => `${weekday} ${start} ${capacity}`);
  await signIn(page, site.staff, "/setup/slots");
  await button(page, "Add weekly slots").click();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("Choose at least one day.");
  for (const name of ["Monday", "Saturday"]) await page.getByRole("checkbox", { name }).click();
  await button(page, "Add another time").click();
  await page.getByLabel("Places in each slot").fill("3");
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect.poll(templates).toEqual(["1 09:00 3", "1 10:00 3", "6 09:00 3", "6 10:00 3"]);

  await button(page, /^9:00 am/)
    .first()
    .click();
  await page.getByLabel("Places in each slot").fill("5");
  await button(page, "Save").click();
  await button(page, /^10:00 am/)
    .last()
    .click();
  await button(page, "Remove").click();
  await button(page, "Remove slot").click();
  await expect.poll(templates).toEqual(["1 09:00 5", "1 10:00 3", "6 09:00 3"]);
  await expectAccessible(page);
});

test("a holiday added later flags its booking until staff move it", async ({ page, site }) => {
  const [slot, next] = await openSlots(site);
  await book(site.owner, slot, site.unit);
  await signIn(page, site.staff, "/setup/holidays");
  await button(page, /^Date/).click();
  await (await calendarDay(page, slot.date)).click();
  await page.getByLabel("Name").fill("Polling Day");
  await button(page, "Add holiday").click();
  await expect(button(page, "Remove Polling Day")).toBeVisible();
  await expectAccessible(page);

  await page.goto("/bookings");
  await expect(shown(page, "Move 1 booking off a holiday.")).toBeVisible();
  await button(page, "Show flagged bookings").click();
  await bookingRow(page, site.unit).click();
  await expect(shown(page, "This day is now a holiday: Polling Day")).toBeVisible();
  await button(page, "Move").click();
  await chooseSlot(page, next);
  await button(page, "Confirm new time").click();
  await expect(shown(page, "No bookings are flagged")).toBeVisible();
});

test("staff book for a unit, mark a no-show and record its walk-in", async ({ page, site }) => {
  const [slot] = await openSlots(site);
  await signIn(page, site.staff, "/bookings");
  await button(page, "Book or walk-in").click();
  await page.getByRole("radio", { name: site.otherUnit.ref }).click();
  await button(page, "Book key collection").click();
  await chooseSlot(page, slot);
  await button(page, "Confirm booking").click();

  await button(page, "No-show").click();
  await button(page, "Mark no-show").click();
  await expect(shown(page, /^No-show: key collection/)).toBeVisible();
  await button(page, "Record a walk-in").click();
  await button(page, "Keys collected").click();
  await expect(button(page, "Run joint inspection")).toBeVisible();
  await expect(shown(page, /^Priya Nair \(staff\)/)).toHaveCount(3);
  await expectAccessible(page);
});

test("the day's list and its export give a 09:00 booking as 09:00", async ({ pageOf, site }) => {
  const [slot] = await openSlots(site);
  await book(site.owner, slot, site.unit);
  const page = await pageOf(site.staff, { path: "/bookings", timezoneId: "America/Los_Angeles" });
  await button(page, /choose a day$/).click();
  const day = await calendarDay(page, slot.date);
  await expect(day).toHaveAccessibleName(/1 booked$/);
  await day.click();
  await expect(bookingRow(page, site.unit)).toContainText("9:00 am to 10:00 am");
  await expectAccessible(page);

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "Export CSV").click(),
  ]);
  expect(fs.readFileSync(await download.path(), "utf8")).toContain(
    `${site.unit.ref},${slot.date},09:00,10:00,Key collection,Booked`,
  );
});

test("staff are warned when slots reach a year whose holidays are incomplete", async ({
  page,
  site,
}) => {
  await page.route("**/api/v1/holidays?*", (route) =>
    route.fulfill({
      headers: { "handover-api": "1" },
      json: { holidays: [], incompleteYear: 2028 },
    }),
  );
  await signIn(page, site.staff, "/bookings");
  await expect(shown(page, "Some holidays for 2028 are missing")).toBeVisible();
  await button(page, "Check holidays").click();
  await expect(button(page, "Add holiday")).toBeVisible();
});
