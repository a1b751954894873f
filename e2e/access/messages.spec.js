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
