const { test, expect, button, openTab, shown, signIn } = require("../support/fixtures");

const JOBS = 1000;

test("a long list draws only what shows, also under an open job, and keeps its place", async ({
  page,
  site,
}) => {
  await site.lodge({ status: "assigned" });
  await page.route(/\/jobs\?status=open/, async (route) => {
    const {
      jobs: [job],
    } = await (await route.fetch()).json();
    const jobs = Array.from({ length: JOBS }, (_, index) => ({
      ...job,
      id: `copy-${index}`,
      caseNumber: index + 1,
    }));
    await route.fulfill({
      headers: { "handover-api": "1" },
      json: { jobs, notes: [], nextCursor: null },
    });
  });
  await page.route(/\/api\/v1\/\w+\/copy-/, (route) => route.abort());
  await signIn(page, site.contractor);
  const drawn = page.getByText(/#05-34 · Case \d+/);
  await drawn.first().hover();
  await page.mouse.wheel(0, 3000);

  const card = button(page, /Case 22 /);
  await card.click();
  await expect(shown(page, `${JOBS - 1} more jobs here`)).toBeVisible();
  await button(page, "Start").click();
  await expect(shown(page, "In progress")).toBeVisible();
  expect(await drawn.count()).toBeLessThan(40);

  await button(page, "Back").click();
  await expect(card).toBeInViewport();
  await expect(card).toContainText("In progress");

  await openTab(page, "Account");
  await expect(card).toBeHidden();
  await openTab(page, "Jobs");
  await expect(card).toBeInViewport();
  expect(await drawn.count()).toBeLessThan(40);
  await card.hover();
  await page.mouse.wheel(0, 6000);
  await expect(shown(page, /Case [56]\d$/).first()).toBeVisible();
});
