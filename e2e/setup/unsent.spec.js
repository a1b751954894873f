// Invites that have not reached their people, and a reset link that staff pass on.

const MailServer = require("../../server/__tests__/support/mailServer");
const {
  test: base,
  expect,
  button,
  shown,
  signIn,
  expectAccessible,
} = require("../support/fixtures");

const smtp = new MailServer();

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  async ownServer({}, use) {
    await use({ SMTP_URL: (await smtp.start()).url });
    await smtp.stop();
  },
});

test("with the mail server away, staff are told so, and pass on a reset link", async ({
  page,
  pageOf,
  site,
}) => {
  await smtp.stop();
  await signIn(page, site.staff, "/setup/invites/new?role=owner&way=list");
  await page
    .getByLabel("Invite list")
    .fill(
      `Unit,Name,Email\n#11-01,Lee Wei & Ong Hui,lee@example.com; ong@example.com\n#05-34,Tan,${site.owner.email}`,
    );
  await expect(shown(page, "Has access")).toBeVisible();
  await button(page, "Create 2 invites").dblclick();
  await expect(shown(page, /^2 invites created/)).toBeVisible();
  await expect(shown(page, "2 invite emails not sent")).toBeVisible();
  await expect(shown(page, /mail server cannot be reached/)).toBeVisible();
  await expectAccessible(page);

  await page.goto("/setup/people");
  await button(page, /^Tan Mei Ling/).click();
  await button(page, "Reset password").click();
  await button(page, "Make link").click();
  const link = await page.getByLabel("Reset link", { exact: true }).inputValue();
  await expectAccessible(page);
  const owners = await pageOf(null);
  await owners.goto(link);
  await expect(shown(owners, site.owner.email)).toBeVisible();

  await page.goto("/setup");
  await expect(shown(page, "2 invite emails not sent")).toBeVisible();
  await smtp.start();
  await button(page, "Retry all now").click();
  await expect.poll(() => smtp.inbox.map(({ to }) => to)).toContain("ong@example.com");
  await expect(shown(page, /not sent/)).toHaveCount(0);
});
