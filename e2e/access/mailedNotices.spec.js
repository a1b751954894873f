// A notice's way from a real SMTP server to its screen.

const MailServer = require("../../server/__tests__/support/mailServer");
const { test: base, expect, button, shown } = require("../support/fixtures");
const { startServer } = require("../support/server");

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  smtp: async ({}, use) => {
    const smtp = await new MailServer().start();
    await use(smtp);
    await smtp.stop();
  },
  server: async ({ smtp }, use) => {
    const server = await startServer({ SMTP_URL: smtp.url });
    await use(server);
    await server.stop();
  },
});

test("a mail's links lead through sign-in to the case, and to turning notices off", async ({
  page,
  site,
  smtp,
}) => {
  const defect = await site.lodge({ status: "assigned" });
  await site.move(site.staff, defect, "setVisit", { visitAt: "2098-03-03T10:00:00+08:00" });
  const notice = () => smtp.inbox.find(({ to, code }) => to === site.owner.email && !code);
  await expect.poll(notice).toBeTruthy();
  const [open, turnOff] = notice().text.match(/http\S+/g);

  await page.goto(open);
  await page.getByLabel("Email").fill(site.owner.email);
  await page.getByLabel("Password", { exact: true }).fill(site.owner.password);
  await button(page, "Sign in").click();
  await expect(page).toHaveURL(new RegExp(`/cases/${defect.id}$`));
  await expect(shown(page, /^Mon 3 Mar 2098, 10:00 am/)).toBeVisible();
  await expect.poll(async () => (await site.owner.get("/messages")).unread).toBe(0);

  await page.goto(turnOff);
  const setting = page.getByRole("checkbox", { name: "Email me notices" });
  await setting.click();
  await expect(setting).not.toBeChecked();
  expect((await site.owner.get("/me")).user.mailNotices).toBe(false);
});
