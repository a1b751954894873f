const {
  test,
  expect,
  signIn,
  button,
  openTab,
  shown,
  expectAccessible,
} = require("../support/fixtures");

const passwordField = (page) =>
  page.getByLabel("Password", { exact: true }).filter({ visible: true });

test("sign-in has no sign-up, and a wrong password is refused in words", async ({ page, site }) => {
  await page.goto("/");
  await page.getByLabel("Email").fill(site.owner.email);
  await expect(page.getByText(/sign up|register|create.*account/i)).toHaveCount(0);

  await passwordField(page).fill("not the password");
  await passwordField(page).press("Enter");
  await expect(page.getByRole("alert")).toContainText(/email or password/i);
  await expect(page.getByLabel("Email")).toHaveValue(site.owner.email);
  await expectAccessible(page);
});

test("a session survives a reload on a cookie that scripts cannot read", async ({ page, site }) => {
  await signIn(page, site.owner);
  await openTab(page, "Account");
  await page.reload();
  await expect(shown(page, site.owner.email)).toBeVisible();
  await expect(button(page, "Add a passkey")).toBeVisible();

  const [cookie] = await page.context().cookies();
  expect(cookie.httpOnly).toBe(true);
  const readable = await page.evaluate(() =>
    JSON.stringify([document.cookie, { ...localStorage }]),
  );
  expect(readable).not.toContain(cookie.value);
  expect(readable).not.toMatch(/accessToken|refreshToken/);

  await button(page, "Sign out").click();
  await expect(button(page, "Sign in")).toBeVisible();
  await expect.poll(() => page.context().cookies()).toEqual([]);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify({ ...localStorage })))
    .not.toContain(site.unit.ref);
});

test("the browser's address, Back and reload follow the screens", async ({ page, site }) => {
  const defect = await site.lodge();
  await signIn(page, site.owner);
  await openTab(page, "Defects");
  await button(page, /Rocking tile/).click();
  await expect(page).toHaveURL(`/cases/${defect.id}`);
  await page.goBack();
  await expect(page).toHaveURL(/\/defects/);

  await page.goto(`/cases/${defect.id}`);
  await expect(shown(page, "Under the sink")).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByRole("tab", { name: "Home" })).toHaveAttribute("aria-selected", "true");
});

test("a link to a case is followed after signing in", async ({ page, site }) => {
  const defect = await site.lodge();
  await page.goto(`/cases/${defect.id}`);
  await page.getByLabel("Email").fill(site.staff.email);
  await passwordField(page).fill(site.staff.password);
  await button(page, "Sign in").click();
  await expect(page).toHaveURL(`/cases/${defect.id}`);
  await expect(shown(page, "Under the sink")).toBeVisible();
});

test("a session ended elsewhere leads back to sign-in", async ({ page, site }) => {
  await signIn(page, site.owner);
  const { password } = site.owner;
  await site.owner.post("/me/password", { currentPassword: password, password: `new ${password}` });
  await page.reload();

  await expect(page.getByText("Your session has ended")).toBeVisible();
  await expect(page.getByLabel("Email")).toHaveValue(site.owner.email);
});

test("a slow call is tried once more, and then offers Retry", async ({ page, site }) => {
  await signIn(page, site.contractor);
  let calls = 0;
  await page.route("**/me/passkeys", (route) => {
    calls += 1;
    return calls > 2 ? route.continue() : undefined;
  });
  await openTab(page, "Account");

  await expect(shown(page, "taking too long")).toBeVisible({ timeout: 60_000 });
  expect(calls).toBe(2);
  await button(page, "Retry").click();
  await expect(shown(page, "taking too long")).toHaveCount(0);
  await expect.poll(() => calls).toBe(3);
});

test("a 403 is a plain refusal, with no Retry and no sign-out", async ({ page, server, site }) => {
  await signIn(page, site.contractor);
  const staffOnly = `${server.url}/api/v1/dashboard?developmentId=${site.developmentId}`;
  await page.route("**/me/passkeys", (route) => route.continue({ url: staffOnly }));
  await openTab(page, "Account");

  await expect(page.getByRole("heading", { name: "Not allowed" })).toBeVisible();
  await expect(button(page, "Retry")).toHaveCount(0);
  await expect(shown(page, site.contractor.email)).toBeVisible();
});

test("name, phone and password can be changed", async ({ page, site }) => {
  await signIn(page, site.owner, "/account");
  await button(page, /^Name and phone/).click();
  await page.getByLabel("Your name").fill("Tan Mei");
  await page.getByLabel("Phone (optional)").fill("8765 4321");
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Tan Mei", exact: true })).toBeVisible();
  await expect(shown(page, "8765 4321")).toBeVisible();

  await button(page, "Change password").click();
  await page.getByLabel("Current password").fill("not the password");
  await page.getByLabel("New password").fill("a brand new password");
  await button(page, "Save password").click();
  await expect(page.getByRole("dialog").getByRole("alert")).toBeVisible();
  await page.getByLabel("Current password").fill(site.owner.password);
  await button(page, "Save password").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await button(page, "Sign out").click();
  await expect(button(page, "Sign in")).toBeVisible();
  await signIn(page, { ...site.owner, password: "a brand new password" });
});

test.describe("with no mail server", () => {
  test.use({ ownServer: {} });

  test("a forgotten password is reset by the operator's link, once", async ({
    page,
    server,
    site,
  }) => {
    await page.goto("/forgot-password");
    await page.getByLabel("Email").filter({ visible: true }).fill(site.owner.email);
    await button(page, "Send reset link").click();
    await expect(page.getByText("Ask your managing agent")).toBeVisible();

    const [link] = (await server.command("reset-password", site.owner.email)).match(/\/reset\/\S+/);
    await page.goto(link);
    await page.getByLabel("New password").fill("a brand new password");
    await button(page, "Save password").click();
    await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
    await expect(site.owner.get("/me")).rejects.toMatchObject({ status: 401 });

    await page.goto(link);
    await expect(page.getByRole("alert")).toContainText("no longer valid");
    await expectAccessible(page);
  });
});

test("tabs and choices answer to the space bar", async ({ page, site }) => {
  await site.lodge();
  await signIn(page, site.owner);
  await page.getByRole("tab", { name: "Defects" }).press("Space");
  const closed = page.getByRole("radio", { name: /^Closed/ });
  await closed.press("Space");
  await expect(closed).toBeChecked();
});
