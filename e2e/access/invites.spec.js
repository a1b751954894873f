const { test, expect, button, openTab, shown, expectAccessible } = require("../support/fixtures");
const { PASSWORD } = require("../support/site");

const NO_LONGER_VALID = "This invite is no longer valid, ask your managing agent.";

async function accept(page, password = PASSWORD) {
  await page.getByLabel("Password", { exact: true }).filter({ visible: true }).fill(password);
  await button(page, "Accept invite").click();
}

const inviteOwner = (site, fields) =>
  site.invite("owner", { unitId: site.otherUnit.id, name: "Lee Wei", ...fields });

async function memberEmails({ staff, developmentId }) {
  const { memberships } = await staff.get("/memberships", { developmentId });
  return memberships.map(({ email }) => email);
}

test("acceptance check 12: used invite", async ({ page, pageOf, site }) => {
  const { code } = await inviteOwner(site);
  await page.goto(`/invite/${code}`);
  await accept(page);
  await expect(page.getByRole("tab", { name: "Account" })).toBeVisible();
  const members = await memberEmails(site);

  const latecomer = await pageOf(null);
  await latecomer.goto(`/invite/${code}`);
  await expect(latecomer.getByText(NO_LONGER_VALID)).toBeVisible();
  await expect(button(latecomer, "Accept invite")).toHaveCount(0);
  await expectAccessible(latecomer);
  expect(await memberEmails(site)).toEqual(members);
});

test("a link opened twice makes one account", async ({ page, pageOf, site }) => {
  const { code, email } = await inviteOwner(site);
  const preview = await pageOf(null);
  for (const each of [preview, page]) {
    await each.goto(`/invite/${code}`);
    await expect(each.getByText(site.otherUnit.ref)).toBeVisible();
  }
  await expectAccessible(page);

  await accept(page);
  await expect(page.getByRole("tab", { name: "Account" })).toBeVisible();
  await accept(preview, "some other password");
  await expect(preview.getByText(NO_LONGER_VALID)).toBeVisible();
  expect((await memberEmails(site)).filter((each) => each === email)).toHaveLength(1);

  await page.reload();
  await openTab(page, "Account");
  await expect(shown(page, "Lee Wei")).toBeVisible();
});

test("a pasted link works in place of a code, and each bad field says why", async ({
  page,
  site,
}) => {
  const { link } = await inviteOwner(site, { name: undefined });
  await page.goto("/");
  await button(page, "I have an invite").click();
  await page.getByLabel("Invite link or code").fill(`Here is your invite: ${link}?utm=chat`);
  await button(page, "Continue").click();

  await page.getByLabel("Password", { exact: true }).filter({ visible: true }).fill("short");
  await button(page, "Accept invite").click();
  await expect(page.getByText("Enter your name.")).toBeVisible();
  await expect(page.getByText("Use a password of at least 10 characters.")).toBeVisible();
});

test("a signed-in owner adds a second unit with their own password, and can switch", async ({
  pageOf,
  site,
}) => {
  const { code } = await inviteOwner(site, { email: site.owner.email });
  const page = await pageOf(site.owner, { path: `/invite/${code}` });
  await expect(page.getByText("You already have an account")).toBeVisible();
  await expect(page.getByLabel("Your name")).toHaveCount(0);
  await accept(page);

  await button(page, /^Switch unit/).click();
  await page.getByRole("radio", { name: site.otherUnit.ref }).click();
  await page.reload();
  await expect(button(page, `Switch unit: ${site.otherUnit.ref}`)).toBeVisible();
});

test.describe("on an empty server", () => {
  test.use({ ownServer: {} });

  test("the first staff link asks for an email", async ({ page, server }) => {
    await page.goto(`/invite/${server.firstStaffCode}`);
    await page.getByLabel("Email").filter({ visible: true }).fill("first@example.com");
    await page.getByLabel("Your name").fill("First Staff");
    await accept(page);

    await button(page, "Account").first().click();
    await expect(shown(page, "first@example.com")).toBeVisible();
  });
});
