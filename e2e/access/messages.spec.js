const {
  test,
  expect,
  signIn,
  button,
  openTab,
  shown,
  expectAccessible,
} = require("../support/fixtures");

test("a message raises a badge with no notification permission, refreshes the list and opens its job", async ({
  page,
  site,
}) => {
  await signIn(page, site.contractor);
  await openTab(page, "Messages");
  await expect(shown(page, "No messages yet")).toBeVisible();
  await openTab(page, "Jobs");
  expect(await page.evaluate(() => Notification.permission)).not.toBe("granted");

  const defect = await site.lodge({ status: "assigned" });
  await expect(page.getByRole("tab", { name: "Messages, 1 new" })).toBeVisible();
  await expect(button(page, /Rocking tile/)).toBeVisible();

  await openTab(page, "Messages");
  await expectAccessible(page);
  await button(page, /^New job/).click();
  await expect(page).toHaveURL(`/jobs/${defect.id}`);
  await button(page, "Back").click();
  await expect(page.getByRole("tab", { name: "Messages", exact: true })).toBeVisible();
});

test("a new job joins the list without the list being fetched again", async ({ page, site }) => {
  await site.lodge({ status: "assigned" });
  await signIn(page, site.contractor);
  await expect(page.getByRole("tab", { name: "Messages, 1 new" })).toBeVisible();
  await expect(button(page, /Rocking tile/)).toBeVisible();

  const listReads = [];
  page.on("request", (each) => each.url().includes("status=open") && listReads.push(each.url()));
  await site.lodge({ status: "assigned" });
  await expect(button(page, /Rocking tile/)).toHaveCount(2);
  expect(listReads).toEqual([]);
});

test("a message about several cases opens their list, and all can be marked read", async ({
  page,
  site,
}) => {
  await site.lodge();
  await site.lodge();
  await signIn(page, site.staff, "/messages");
  await button(page, "Mark all as read").click();
  await expect(page.getByRole("tab", { name: "Messages", exact: true })).toBeVisible();

  await button(page, /^2 /).click();
  await expect(page.getByRole("tab", { name: "Cases" })).toHaveAttribute("aria-selected", "true");
});

test("new jobs open alone, whatever was searched for before", async ({ page, site }) => {
  await site.lodge({ status: "assigned", locationNote: "By the door" });
  await site.contractor.post("/messages/read", {});
  await signIn(page, site.contractor);
  await page.getByLabel("Search unit, room or case").fill("door");
  await openTab(page, "Messages");

  for (const locationNote of ["By the hob", "By the window"]) {
    await site.lodge({ status: "assigned", locationNote });
  }
  await button(page, /^2 new jobs at Blk 12 #05-34/).click();
  await expect(button(page, /^Rocking tile/)).toHaveText([/By the (hob|window)/, /By the [hw]/]);
  await expectAccessible(page);
});

test("new defects open in the queue without the others", async ({ page, site }) => {
  await site.lodge();
  await site.staff.post("/messages/read", {});
  await Promise.all([site.lodge(), site.lodge()]);
  await signIn(page, site.staff, "/cases?q=nothing");
  await openTab(page, "Messages");

  await button(page, /^2 new defects lodged at Blk 12 #05-34/).click();
  await expect(shown(page, /^2 cases match/)).toBeVisible();
  await button(page, "Remove filter: From a message").click();
  await expect(shown(page, /^3 open cases/)).toBeVisible();
});

test("an owner of two flats is taken to the one that the message names", async ({ page, site }) => {
  const second = { unitId: site.otherUnit.id };
  await site.addPerson("owner", { ...second, email: site.owner.email });
  await Promise.all([1, 2].map(() => site.lodge({ status: "done", ...second })));
  await signIn(page, site.owner, "/messages");

  await button(page, /^2 repairs at Blk 14 #11-01 are ready/).click();
  await expect(button(page, /^Confirm fixed/)).toHaveCount(2);
});
