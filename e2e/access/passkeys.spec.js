const {
  test,
  expect,
  signIn,
  button,
  openTab,
  shown,
  expectAccessible,
} = require("../support/fixtures");

test.beforeEach(async ({ page }) => {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("WebAuthn.enable");
  await devtools.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
});

async function signOutAndUsePasskey(page) {
  await button(page, "Sign out").click();
  await button(page, "Use a passkey").click();
}

test("an invite is accepted with a passkey, which signs in and accepts the next invite", async ({
  page,
  site,
}) => {
  const { code, email } = await site.invite("owner", { unitId: site.unit.id, name: "Lee Wei" });
  await page.goto(`/invite/${code}`);
  await button(page, "Use a passkey instead").click();
  await openTab(page, "Account");
  await expect(button(page, "Set a password")).toBeVisible();

  await signOutAndUsePasskey(page);
  await openTab(page, "Account");
  await expect(shown(page, email)).toBeVisible();
  await expect(shown(page, /^Last used/)).toBeVisible();

  const second = await site.invite("owner", { unitId: site.otherUnit.id, email });
  await page.goto(`/invite/${second.code}`);
  await button(page, "Use a passkey instead").click();
  await expect(button(page, /^Switch unit/)).toBeVisible();
});

test("a passkey is added once, and stops working when removed", async ({ page, site }) => {
  await signIn(page, site.contractor, "/account");
  await button(page, "Add a passkey").click();
  await expect(shown(page, "Not used yet")).toBeVisible();
  await button(page, "Add a passkey").click();
  await expect(page.getByRole("alert")).toContainText("already has a passkey");
  await expectAccessible(page);

  await button(page, /^Remove the passkey/).click();
  await button(page, "Remove").click();
  await expect(shown(page, "Not used yet")).toHaveCount(0);
  await signOutAndUsePasskey(page);
  await expect(page.getByRole("alert")).toContainText("passkey");
  await expect(page.getByRole("tablist")).toHaveCount(0);
});
