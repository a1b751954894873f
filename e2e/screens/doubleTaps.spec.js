// The second half of a double tap lands on whatever the first put under the finger.

const { test, expect, button, shown, pickPhotos, signIn, PHONE } = require("../support/fixtures");
const { calendarDay } = require("../bookings/steps");
const { openSlots } = require("../support/slots");

test.use({ viewport: PHONE, hasTouch: true });

/** The page's clock stands still between the taps, so a slow machine cannot make them two. */
async function doubleTap(page, target, firstHasActed) {
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 3000);
  await tap();
  await firstHasActed();
  await page.clock.runFor(200);
  await tap();
  await page.clock.resume();
}

const showing = (locator) => () => expect(locator).toBeVisible();

test.beforeEach(({ page }) => page.clock.install());

test("a double tap moves the wizard by one step, and never lodges unchecked", async ({
  page,
  site,
}) => {
  async function stepOnce(name, question) {
    const isAsked = showing(page.getByRole("heading", { name: question }));
    await doubleTap(page, button(page, name), isAsked);
    await isAsked();
  }

  await signIn(page, site.owner, "/lodge");
  await stepOnce("Kitchen", "Which part of it?");
  await stepOnce("Floor", "What is wrong?");
  await stepOnce(/^Rocking tile/, "Where exactly?");
  await stepOnce("Next", "Add photos");
  await expect(shown(page, "Add at least one photo")).toHaveCount(0);
  await pickPhotos(page, 1);
  await expect(button(page, "Remove photo 1")).toBeVisible();
  await stepOnce("Review", "Check and submit");
  await stepOnce("Previous", "Add photos");

  const { defects } = await site.staff.get("/defects", { developmentId: site.developmentId });
  expect(defects).toEqual([]);
});

test("a double tap on Add holiday adds it, and leaves no error", async ({ page, site }) => {
  const [{ date }] = await openSlots(site);
  await signIn(page, site.staff, "/setup/holidays");
  await button(page, /^Date/).click();
  await (await calendarDay(page, date)).click();
  const name = page.getByLabel("Name");
  await name.fill("Polling Day");
  await doubleTap(page, button(page, "Add holiday"), () => expect(name).toHaveValue(""));

  await expect(button(page, "Remove Polling Day")).toBeVisible();
  await expect(shown(page, /Choose the date|Give it a name|already a holiday/)).toHaveCount(0);
});

test("a double tap on a photo's Remove takes off one photo", async ({ page, site }) => {
  await signIn(page, site.owner, "/lodge");
  for (const name of ["Kitchen", "Floor", /^Rocking tile/, "Next"])
    await button(page, name).click();
  await pickPhotos(page, 3);
  await expect(shown(page, "3 of 6 added")).toBeVisible();
  const hasTwo = showing(shown(page, "2 of 6 added"));
  await doubleTap(page, button(page, "Remove photo 1"), hasTwo);
  await hasTwo();
});

test("a double click on a list of invites creates them once, and says how many", async ({
  page,
  site,
}) => {
  const imports = [];
  page.on("request", (call) => call.url().includes("/invites/import") && imports.push(call));
  await signIn(page, site.staff, "/setup/invites/new?role=staff&way=list");
  await page.getByLabel("Invite list").fill("Name,Email\nAn,an@example.com\nBo,bo@example.com");
  await button(page, "Create 2 invites").dblclick();

  await expect(shown(page, "2 invites created")).toBeVisible();
  expect(imports).toHaveLength(1);
});
