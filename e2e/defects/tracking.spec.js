const { addDays, formatDay, instantAt, SINGAPORE, todayIn } = require("../../rules/dates");
const {
  test,
  expect,
  button,
  expectAccessible,
  openTab,
  shown,
  signIn,
  DESK,
} = require("../support/fixtures");
const { lodgeRockingTile } = require("../support/lodging");

const today = () => todayIn(SINGAPORE);

for (const timezoneId of [SINGAPORE, "America/Los_Angeles"]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("acceptance check 4: days remaining", async ({ page, site }) => {
      // Half past midnight in Singapore is still yesterday in Los Angeles.
      await page.clock.install({ time: instantAt(today(), "00:30", SINGAPORE) });
      await signIn(page, site.owner);
      await openTab(page, "Defects");
      await expect(shown(page, "No defects lodged yet")).toBeVisible();
      await expectAccessible(page);
      await button(page, "Lodge a defect").click();
      await lodgeRockingTile(page);
      await expect(shown(page, "Lodged as case 1")).toBeVisible();

      await page.goto("/defects");
      const target = `Target ${formatDay(addDays(today(), 14))}`;
      await expect(button(page, /^Rocking tile/)).toContainText(target);
      await expect(button(page, /^Rocking tile/)).toContainText("14 days left");
      await button(page, /^Rocking tile/).click();
      await expect(page.getByRole("heading", { name: "Case 1" })).toBeVisible();
      await expect(shown(page, target)).toBeVisible();
      await expect(shown(page, "14 days left")).toBeVisible();

      await page.context().setOffline(true);
      await page.clock.fastForward("23:30:00");
      await expect(shown(page, "13 days left")).toBeVisible();
    });
  });
}

test("a case never opened before opens offline from its row, with its photo", async ({
  page,
  context,
  site,
}) => {
  const { photos } = await site.lodge({ status: "assigned", targetDate: addDays(today(), -3) });
  const fetchedAhead = page.waitForResponse(new RegExp(photos[0].storageKey));
  await signIn(page, site.owner);
  await (await fetchedAhead).finished();
  await context.setOffline(true);

  await button(page, /^1 defect overdue/).click();
  await button(page, /^Rocking tile.*3 days overdue/).click();
  await expect(shown(page, "Waiting for the contractor")).toBeVisible();
  await expect(button(page, "Open before photo 1").locator("img")).toBeVisible();
  await expect(shown(page, "load when you are online")).toBeVisible();

  await context.setOffline(false);
  await expect(shown(page, "Assigned to a contractor")).toBeVisible();
});

test("axe finds nothing serious on the owner's screens, or on a case for staff", async ({
  page,
  pageOf,
  site,
}) => {
  const late = await site.lodge({ status: "assigned", targetDate: addDays(today(), -1) });
  const { id } = await site.lodge({ status: "done", severity: "high" });
  await site.move(site.staff, late, "setTarget", { targetDate: addDays(today(), 2) });
  await signIn(page, site.owner);
  const desk = await pageOf(site.staff, { viewport: DESK });

  for (const [reader, path, text] of [
    [page, "/home", "1 repair to confirm"],
    [page, "/defects", "2 days left"],
    [page, "/to-confirm", "1 repair to confirm"],
    [page, `/cases/${id}`, "Work marked done"],
    [page, `/cases/${id}/contractor-view`, "Under the sink"],
    [desk, `/cases/${id}`, "Work marked done"],
    [desk, `/cases/${id}/contractor-view`, "Tembusu Rise"],
  ]) {
    await reader.goto(path);
    await expect(shown(reader, text).first()).toBeVisible();
    await expectAccessible(reader);
  }
});
