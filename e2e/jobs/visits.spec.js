// A contractor and an owner agree a visit, with staff looking on.

const fs = require("node:fs");
const { DESK, test, expect, button, openTab, shown, signIn } = require("../support/fixtures");

/** Chooses the `nth` day of next month that is no holiday. */
async function chooseDay(page, field, nth) {
  await button(page, `${field}: Choose a date`).click();
  const calendar = page.getByRole("dialog").last();
  if (field === "Day 1") await button(calendar, "Next month").click();
  await calendar
    .getByRole("button", { name: /^\w+day,? \d+ /, disabled: false })
    .nth(nth)
    .click();
}

test("an offer is declined, made again and taken, and each side sees it", async ({
  page,
  pageOf,
  site,
}) => {
  const job = await site.lodge({ status: "assigned" });
  await site.lodge({ status: "assigned", locationNote: "By the door" });
  const owner = await pageOf(site.owner, { viewport: page.viewportSize() });
  await signIn(page, site.contractor, `/jobs/${job.id}`);

  await button(page, "Offer times").click();
  await button(page, "Send to the owner").click();
  await expect(shown(page, "Choose a day.")).toBeVisible();
  await chooseDay(page, "Day 1", 1);
  await button(page, "Add another time").click();
  await chooseDay(page, "Day 2", 2);
  await button(page, "Send to the owner").click();

  await expect(button(owner, /^Take /)).toHaveCount(2);
  await button(owner, "Ask for other times").click();
  await owner.getByRole("checkbox", { name: "Saturdays" }).click();
  await button(owner, "Ask the contractor").click();
  await expect(shown(page, "The owner asks for other times")).toBeVisible();
  await button(page, "Offer times").scrollIntoViewIfNeeded();

  await button(page, "Offer times").click();
  await expect(shown(page, "The owner can be home: Saturdays.")).toBeVisible();
  await chooseDay(page, "Day 1", 4);
  await button(page, "Send to the owner").click();
  const staff = await pageOf(site.staff, { path: `/cases/${job.id}`, viewport: DESK });
  await expect(shown(staff, "Times offered to the owner").first()).toBeVisible();
  await expect(button(staff, "Call Tan Mei Ling")).toBeVisible();
  await expect(shown(staff, /^Last opened the app/)).toBeVisible();

  await owner.context().setOffline(true);
  await button(owner, /^Take /).click();
  await expect(shown(owner, "Next contractor visit")).toBeVisible();
  await expect(button(owner, /^Take /)).toHaveCount(0);
  await owner.context().setOffline(false);
  await expect(shown(owner, /^For 2 defects/)).toBeVisible();
  await expect(shown(page, /^Visit set for/)).toBeVisible();
  const [download] = await Promise.all([
    owner.waitForEvent("download"),
    button(owner, "Add to calendar").click(),
  ]);
  expect(fs.readFileSync(await download.path(), "utf8")).toContain("SUMMARY:Contractor visit");
  await owner.goto(`/cases/${job.id}`);
  await expect(button(owner, "Change time")).toBeVisible();
});

test("a key left at the office shows in the contractor's day", async ({ page, pageOf, site }) => {
  await site.lodge({ status: "assigned" });
  await signIn(page, site.contractor);
  await openTab(page, "Day");
  await expect(shown(page, "No visit set")).toBeVisible();
  await button(page, "Offer times for Blk 12 #05-34").click();
  await chooseDay(page, "Day 1", 1);
  await button(page, "Send to the owner").click();
  await expect(button(page, /^Blk 12 #05-34.*Times offered/)).toBeVisible();

  const owner = await pageOf(site.owner);
  await owner.getByRole("radio", { name: "Key at the office" }).click();
  await expect(shown(page, "Go at any time.")).toBeVisible();
  await button(page, /^Blk 12 #05-34/).click();
  await expect(shown(page, /^Collect the key/)).toBeVisible();
});
