const {
  test,
  expect,
  button,
  expectAccessible,
  openTab,
  shown,
  signIn,
} = require("../support/fixtures");
const { book, openSlots } = require("../support/slots");
const { calendarDay, chooseSlot } = require("./steps");

const bookingsOf = async ({ staff }, { id }) =>
  (await staff.get("/bookings", { unitId: id })).bookings;

test("acceptance check 1: public holiday blocked", async ({ page, site }) => {
  const { staff, developmentId } = site;
  const [first, monday] = await openSlots(site);
  await staff.post("/holidays", { developmentId, date: monday.date, name: "Polling Day" });
  await signIn(page, site.owner, "/appointments");
  await button(page, "Book key collection").click();

  await expect(await calendarDay(page, first.date)).toBeEnabled();
  const holiday = await calendarDay(page, monday.date);
  await expect(holiday).toHaveAccessibleName(/Polling Day$/);
  await expect(shown(page, /^Polling Day$/)).toBeVisible();
  await expect(holiday).toHaveCSS("background-color", "rgb(226, 232, 240)");
  await expect(holiday).toBeDisabled();
  await holiday.click({ force: true });
  await expect(page.getByRole("radio")).toHaveCount(0);
  await expectAccessible(page);
});

test("acceptance check 2: last slot taken", async ({ page, site }) => {
  const [slot] = await openSlots(site);
  await signIn(page, site.owner, "/book");
  await chooseSlot(page, slot);
  await page.route("**/api/v1/bookings", async (route) => {
    await book(site.staff, slot, site.otherUnit);
    await route.continue();
  });
  const answer = page.waitForResponse("**/api/v1/bookings");
  await button(page, "Confirm booking").click();

  expect((await answer).status()).toBe(409);
  await expect(page.getByRole("alert")).toContainText("Slot just filled");
  await expect(page.getByRole("radio", { name: /Full/ })).toBeDisabled();
  await expect(button(page, "Confirm booking")).toBeDisabled();
  await expectAccessible(page);
  expect(await bookingsOf(site, site.unit)).toEqual([]);
});

test("a slot that fills after it was chosen says so at once", async ({ page, site }) => {
  const [slot] = await openSlots(site);
  await signIn(page, site.owner, "/book");
  await chooseSlot(page, slot);
  await book(site.staff, slot, site.otherUnit);

  await expect(page.getByRole("alert")).toContainText("Slot just filled");
  await expect(button(page, "Confirm booking")).toBeDisabled();
});

test("acceptance check 3: reschedule cutoff", async ({ page, site }) => {
  const [slot] = await openSlots(site);
  await book(site.owner, slot, site.unit);
  await page.clock.setSystemTime(Date.parse(slot.startsAt) - 10 * 3_600_000);
  await signIn(page, site.owner);
  await button(page, "Manage appointment").click();

  await expect(button(page, "Reschedule")).toBeDisabled();
  await expect(button(page, "Cancel booking")).toBeDisabled();
  await expect(
    shown(page, /until 24 hours before they start. Ask your managing agent/),
  ).toBeVisible();
  await expectAccessible(page);
});

test("an owner abroad reschedules and cancels, in the development's time", async ({
  pageOf,
  site,
}) => {
  const [slot, next] = await openSlots(site);
  await book(site.owner, slot, site.unit);
  const page = await pageOf(site.owner, {
    path: "/appointments",
    timezoneId: "America/Los_Angeles",
  });
  await button(page, "Reschedule").click();
  await chooseSlot(page, next);
  await button(page, "Confirm new time").click();
  await expect(shown(page, "Rescheduled")).toBeVisible();
  await expect(shown(page, /^Monday \d+/)).toBeVisible();
  await expect(shown(page, /^9:00 am to 10:00 am$/)).toBeVisible();

  await button(page, "Cancel booking").click();
  await button(page, "Yes, cancel it").click();
  await expect(button(page, "Book key collection")).toBeVisible();
  expect(await bookingsOf(site, site.unit)).toMatchObject([
    { slotId: slot.id, status: "rescheduled" },
    { slotId: next.id, status: "cancelled" },
  ]);
});

test("booking offline says Connection needed, and keeps the choice through a restart", async ({
  page,
  context,
  site,
}) => {
  const [slot] = await openSlots(site);
  await signIn(page, site.owner, "/book");
  await chooseSlot(page, slot);
  await context.setOffline(true);
  await expect(shown(page, "Connection needed")).toBeVisible();
  await expect(button(page, "Confirm booking")).toBeDisabled();

  await context.setOffline(false);
  await page.reload();
  await button(page, "Confirm booking").click();
  await expect(button(page, "Manage appointment")).toBeVisible();
  await openTab(page, "Appointments");
  await expect(button(page, "Reschedule")).toBeEnabled();
});
