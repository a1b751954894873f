// The app believes only its own server, and a sign-out holds with no connection.

const { REPLY_MARK } = require("../../rules/replyMark");
const { test, expect, button, openTab, shown, signIn } = require("../support/fixtures");
const { savedReads } = require("../support/storedFiles");

const CRASHED = "Something went wrong";
const PORTAL = "<html><body>Sign in to the site's Wi-Fi</body></html>";

async function behindPortal(context, status) {
  const answered = [];
  await context.route("**/api/**", (route) => {
    answered.push(route.request().url());
    return route.fulfill({ status, contentType: "text/html", body: PORTAL });
  });
  return answered;
}

test("a Wi-Fi sign-in page is neither shown nor saved, and the app opens behind it", async ({
  page,
  context,
  site,
}) => {
  await site.lodge({ status: "done" });
  await signIn(page, site.owner);
  await expect(button(page, /^1 repair to confirm/)).toBeVisible();
  await expect.poll(() => savedReads(page)).toContain('["defects","list","unit"');

  const answered = await behindPortal(context, 200);
  await openTab(page, "Appointments");
  await expect.poll(() => answered.join()).toContain("/bookings");
  await page.goto("/home");
  await expect(button(page, /^1 repair to confirm/)).toBeVisible();
  await openTab(page, "Appointments");
  await expect(page.getByText(CRASHED)).toHaveCount(0);
  expect(await savedReads(page)).not.toContain("<html>");
});

test("a Wi-Fi sign-in page's 403 neither refuses unsent work nor ends access", async ({
  page,
  context,
  site,
}) => {
  const job = await site.lodge({ status: "assigned" });
  await signIn(page, site.contractor, `/jobs/${job.id}`);
  await expect(button(page, "Start")).toBeVisible();

  const answered = await behindPortal(context, 403);
  await button(page, "Start").click();
  await expect.poll(() => answered.join()).toContain("/transition");
  await expect(shown(page, "Under the sink")).toBeVisible();

  await context.unrouteAll();
  const status = async () => (await site.contractor.get(`/jobs/${job.id}`)).job.status;
  await expect.poll(status, { timeout: 60_000 }).toBe("inProgress");
});

test("a saved read that cannot be drawn is set aside at launch", async ({
  page,
  context,
  site,
}) => {
  await site.lodge({ status: "done" });
  await signIn(page, site.owner);
  // As another release might have saved it.
  const misshapen = { messages: [null], unread: 0, from: "another release" };
  await context.route("**/api/v1/messages", (route) =>
    route.fulfill({ headers: { [REPLY_MARK]: "1" }, json: misshapen }),
  );
  await page.reload();
  await expect.poll(() => savedReads(page)).toContain("another release");

  await context.unrouteAll();
  await page.goto("/messages");
  await expect(button(page, /is marked done/)).toBeVisible();
  await expect(page.getByText(CRASHED)).toHaveCount(0);
});

test("signing out offline holds in every tab, and reaches the server later", async ({
  page,
  context,
  server,
  site,
  playwright,
}) => {
  await signIn(page, site.owner, "/account");
  const other = await context.newPage();
  await other.goto("/defects");
  await expect(other.getByRole("tablist")).toBeVisible();
  const storageState = { cookies: await context.cookies(), origins: [] };

  await context.route("**/api/**", (route) => route.abort());
  await button(page, "Sign out").click();
  await expect(button(page, "Sign in")).toBeVisible();
  await expect(button(other, "Sign in")).toBeVisible();
  await Promise.all([page.close(), other.close()]);
  expect(await context.cookies()).toHaveLength(1);

  await context.unrouteAll();
  const reopened = await context.newPage();
  await reopened.goto("/home");
  await expect(button(reopened, "Sign in")).toBeVisible();
  await expect.poll(() => context.cookies()).toEqual([]);
  const withOldCookie = await playwright.request.newContext({ baseURL: server.url, storageState });
  const renewal = await withOldCookie.post("/api/v1/auth/refresh", { data: { useCookie: true } });
  expect(renewal.status()).toBe(401);
  await withOldCookie.dispose();
});
