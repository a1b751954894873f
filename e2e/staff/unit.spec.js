const { addDays, formatDay, todayIn, SINGAPORE } = require("../../rules/dates");
const { calendarDay, openReport } = require("../bookings/steps");
const { test, expect, button, expectAccessible, shown, signIn } = require("../support/fixtures");

const inDays = (days) => addDays(todayIn(SINGAPORE), days);
const HTML_NOTE = "</style><b>gap</b> & wider";

test("staff record an owner's notice and move a target, and the owner prints it all", async ({
  page,
  pageOf,
  site,
}) => {
  const { staff, owner, unit } = site;
  const late = await site.lodge({ by: staff, status: "done", receivedOn: inDays(-45) });
  await site.move(owner, late, "reject", { note: HTML_NOTE });
  await site.move(staff, late, "setTarget", { targetDate: inDays(40), note: "Tiles on order" });
  await site.move(staff, late, "comment", { to: "staff", note: "Among ourselves" });
  await site.move(staff, late, "comment", {
    to: "owner",
    note: "These are the new tiles",
    photoKeys: await site.uploadPhotos(staff, 1),
  });
  await site.lodge({ status: "closed" });

  await signIn(page, staff, `/cases/${late.id}`);
  await expect(shown(page, /^\d+ days past the one month$/)).toBeVisible();
  await expect(shown(page, `The target was first ${formatDay(late.targetDate)}.`)).toBeVisible();
  await button(page, /Record its date and estimated cost/).click();
  await page.getByLabel("Estimated cost (S$)").fill("about 900");
  await button(page, "Record notice").click();
  await expect(shown(page, /^Enter the estimate in dollars/)).toBeVisible();
  await page.getByLabel("Estimated cost (S$)").fill("1,200.50");
  await button(page, "Record notice").click();
  await expect(shown(page, "Owner’s notice recorded")).toBeVisible();

  await button(page, new RegExp(`^Open unit ${unit.ref}`)).click();
  await expect(shown(page, owner.displayName)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Past one month: 1").click();
  await expect(page).toHaveURL(/pastMonth=true/);

  const home = await pageOf(owner, { path: `/cases/${late.id}` });
  await expect(shown(home, "Owner’s notice: 14 days left")).toBeVisible();
  await home.goto("/");
  await button(home, /^Unit history/).click();
  const history = await openReport(home);
  await expect(history.locator(".tile")).toHaveText([
    "2 Cases",
    "1 Closed",
    "1 Open",
    "1 Open after a month",
    "1 Under notice",
  ]);
  const first = history.locator(".case").first();
  await expect(first.locator(".round")).toHaveText(["Round 1", "Round 2"]);
  await expect(first.locator(".quote")).toHaveText([
    HTML_NOTE,
    "Tiles on order",
    "These are the new tiles",
  ]);
  await expect(first.locator(".facts")).toContainText("S$1,200.50");
  await expect(first.getByRole("img")).toHaveCount(3);
});

test("staff paste liability dates, and change one on its unit's page", async ({ page, site }) => {
  const { ref } = site.unit;
  await signIn(page, site.staff, "/setup/units");
  await button(page, "Liability dates").click();
  await page.getByLabel("Units and dates").fill(`${ref}\t02/13/2040`);
  await expect(shown(page, /is not a date when read day first/)).toBeVisible();
  await page.getByRole("radio", { name: "2 January" }).click();
  await expect(shown(page, "Liability ends 13 February 2040")).toBeVisible();
  await button(page, "Set 1 date").click();

  await button(page, new RegExp(`^${ref}.*13 Feb 2040`)).click();
  await button(page, /^Liability ends 13 Feb 2040/).click();
  await button(page, /^Defects liability period ends/).click();
  await (await calendarDay(page, "2040-02-20")).click();
  await button(page, "Save").click();
  await expect(shown(page, "Liability ends 20 Feb 2040")).toBeVisible();
});
