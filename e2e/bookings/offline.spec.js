// A joint inspection from start to finish with no signal.

const { SINGAPORE, instantAt } = require("../../rules/dates");
const { test, expect, button, openTab, shown, signIn } = require("../support/fixtures");
const { lodgeRockingTile } = require("../support/lodging");
const { book, openSlots } = require("../support/slots");
const { mark, signAs } = require("./steps");

test("today's inspection opens, takes a new defect and is signed, all offline", async ({
  page,
  context,
  site,
}) => {
  const { staff, owner, unit } = site;
  await staff.post("/walk-ins", { unitId: unit.id });
  const [slot] = await openSlots(site, { kind: "jointInspection" });
  await book(owner, slot, unit);
  const repaired = await site.lodge({ status: "done" });
  await page.clock.setFixedTime(instantAt(slot.date, "08:00", SINGAPORE));

  let photosFetched = 0;
  page.on("requestfinished", (request) => (photosFetched += request.url().includes("/media/")));
  await signIn(page, staff);
  await expect.poll(() => photosFetched).toBeGreaterThanOrEqual(4);
  await context.setOffline(true);

  await openTab(page, "Bookings");
  await button(page, /Joint inspection/).click();
  await button(page, "Run joint inspection").click();
  for (const name of [/^Open before photo/i, /^Open after photo/i]) {
    await expect(button(page, name).locator("img")).toHaveJSProperty("naturalWidth", 320);
  }
  await mark(page, repaired, "Accepted");
  await button(page, "Lodge a defect").click();
  await lodgeRockingTile(page);
  await button(page, "Finish").click();
  await page.getByRole("radiogroup", { name: "New defect" }).getByText("Still outstanding").click();
  await page.getByLabel("What is still to do").fill("Relay the tile");
  await signAs(page, "Tan Mei Ling");
  await expect(shown(page, "1 defect accepted, 1 still outstanding")).toBeVisible();
  await button(page, "Submit sign-off").click();
  await expect(shown(page, "Saved, waiting to send")).toBeVisible();
  await page.goBack();

  await context.setOffline(false);
  const records = async () => (await staff.get("/inspections", { unitId: unit.id })).inspections;
  await expect.poll(records).toMatchObject([{ outcome: "outstanding", unapplied: [] }]);
  const [{ id }] = await records();
  expect((await owner.get(`/inspections/${id}`)).inspection.items).toMatchObject([
    { caseNumber: 1, accepted: true },
    { caseNumber: 2, accepted: false, note: "Relay the tile" },
  ]);
});
