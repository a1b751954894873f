// The app arrives in parts: what each role fetches, and that all of it opens with no signal.

const { test, expect, button, shown, signIn } = require("../support/fixtures");
const { LATER, watchScripts, weigh } = require("../support/scripts");

const MOST_KILOBYTES = 500;
const NOT_LOADED = "This part of the app did not load";
const A_LATER_PART = new RegExp(`/(${LATER.join("|")})-[0-9a-f]+\\.js$`);

const GESTURES = /\/gestures-[0-9a-f]+\.js$/;

const keptFiles = (page) =>
  page.evaluate(async () => (await (await caches.open("app-files")).keys()).map(({ url }) => url));

const untilKept = (page) => page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));

// Found by its picture: a click is lost if that replaces the placeholder between down and up.
const firstPhoto = (page) =>
  page
    .getByRole("button", { name: /photo 1/i })
    .filter({ visible: true, has: page.locator("img") })
    .first();

const openPhoto = (page) => firstPhoto(page).click();

const expectViewer = (page) => expect(button(page, "Close photos")).toBeVisible();

for (const [role, list] of [
  ["owner", "/defects"],
  ["contractor", "/jobs"],
]) {
  test(`the ${role}'s list opens on ${MOST_KILOBYTES} KB, and staff's part never comes`, async ({
    page,
    site,
  }) => {
    await site.lodge({ status: "assigned" });
    const scripts = watchScripts(page);
    await page.route(A_LATER_PART, (route) => route.abort());
    await signIn(page, site[role], list);
    await expect(shown(page, "Under the sink").first()).toBeVisible();

    await page.unroute(A_LATER_PART);
    await page.reload();
    await untilKept(page);
    expect([...scripts.keys()]).toEqual(expect.arrayContaining([role, "gestures"]));
    expect([...scripts.keys()]).not.toContain("staff");
    expect((await weigh(scripts)).first).toBeLessThanOrEqual(MOST_KILOBYTES);
  });
}

test("a part that cannot be fetched says so, and can be tried again", async ({ page, site }) => {
  const { id } = await site.lodge();
  await page.route(GESTURES, (route) => route.abort());
  await signIn(page, site.owner, `/cases/${id}`);
  await openPhoto(page);
  await expect(shown(page, NOT_LOADED)).toBeVisible();
  await button(page, "Close").click();
  await openPhoto(page);
  await expect(shown(page, NOT_LOADED)).toBeVisible();

  await page.unroute(GESTURES);
  await button(page, "Try again").click();
  await expectViewer(page);
});

test("a page left open over an upgrade reloads for a part that has gone", async ({
  page,
  site,
}) => {
  const { id } = await site.lodge();
  await page.route(GESTURES, (route) => route.fulfill({ status: 404 }));
  await signIn(page, site.owner, `/cases/${id}`);
  await openPhoto(page);
  await expect(shown(page, NOT_LOADED)).toBeVisible();

  await page.route("/", (route) => route.fulfill({ body: "Another release" }), { times: 1 });
  await Promise.all([page.waitForEvent("load"), button(page, "Try again").click()]);
});

test("over plain HTTP, a part that was never opened opens offline", async ({
  browser,
  server,
  site,
}) => {
  const { id } = await site.lodge({ status: "assigned" });
  const baseURL = `http://handover.test:${new URL(server.url).port}`;
  const page = await browser.newPage({ baseURL });
  await signIn(page, site.contractor);
  await page.goto(`/jobs/${id}`);
  await page.waitForFunction(() =>
    performance.getEntriesByType("resource").some(({ name }) => name.includes("/gestures-")),
  );
  await expect(firstPhoto(page)).toBeVisible();
  await page.context().setOffline(true);
  await openPhoto(page);
  await expectViewer(page);
  await page.close();
});

test.describe("with the server stopped", () => {
  test.use({ ownServer: {} });

  test("parts that were never opened open after a restart", async ({ page, server, site }) => {
    await signIn(page, site.staff);
    await untilKept(page);
    await server.halt();
    for (const path of ["/setup", "/lodge", `/lodge/list?unitId=${site.unit.id}`]) {
      await page.goto(path);
      await expect(page.getByRole("heading", { level: 1 }).last()).toBeVisible();
      await page.waitForFunction(() =>
        performance.getEntriesByType("resource").some(({ name }) => name.includes("/gestures-")),
      );
      await expect(shown(page, NOT_LOADED)).toHaveCount(0);
    }
    // It asks for the unit instead if the list of units had not been saved before the stop.
    const field = page.getByRole("textbox").or(page.getByRole("searchbox"));
    await expect(field.filter({ visible: true }).first()).toBeVisible();
    await server.resume();
  });
});

test("the release before is kept until every part of this one is in", async ({
  page,
  context,
  server,
  site,
}) => {
  const earlier = `${server.url}/_expo/static/js/web/gestures-0.js`;
  await page.goto("/sign-in");
  await page.evaluate(
    async (url) => (await caches.open("app-files")).put(url, new Response("")),
    earlier,
  );
  await context.route(A_LATER_PART, (route) => route.abort());
  const refused = page.waitForEvent("requestfailed", (request) => A_LATER_PART.test(request.url()));
  await signIn(page, site.owner);
  await refused;
  expect(await keptFiles(page)).toEqual([earlier]);

  await context.unroute(A_LATER_PART);
  await page.reload();
  await untilKept(page);
  const kept = await keptFiles(page);
  expect(kept).not.toContain(earlier);
  expect(kept.filter((url) => A_LATER_PART.test(url))).toHaveLength(LATER.length);
});
