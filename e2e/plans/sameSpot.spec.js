// A pin and a mark are on the same spot wherever they are drawn.

const { photoSaying } = require("../../server/__tests__/support/writing");
const { openReport } = require("../bookings/steps");
const {
  DESK,
  test,
  expect,
  button,
  expectAccessible,
  pickPhotos,
  shown,
  signIn,
} = require("../support/fixtures");
const { chooseRockingTile } = require("../support/lodging");
const { makePhoto } = require("../support/photos");
const { addPlan, drawn, expectAt, moveFingers, near, placeOn } = require("./steps");

test.use({ hasTouch: true });

const SPOT = { x: 0.62, y: 0.58 };
const RING = { kind: "ring", x: 0.3, y: 0.7 };
const ARROW = { kind: "arrow", from: { x: 0.9, y: 0.1 }, x: 0.6, y: 0.4 };
const SHAFT = { x: 0.75, y: 0.25 };

const sheetOf = (page) => drawn(page, "plan-sheet");
const widthOf = async (locator) => (await locator.boundingBox()).width;

async function expectMarks(scope) {
  const photo = drawn(scope, "marked-photo");
  await expectAt(photo, photo.getByTestId("ring"), RING);
  await expectAt(photo, photo.getByTestId("arrow"), SHAFT);
  const { width, height } = await photo.boundingBox();
  expect(width / height).toBeCloseTo(4 / 3, 1);
}

test("an owner pins and marks offline in a mirrored unit, zoomed in, and the next opens there", async ({
  page,
  context,
  site,
}) => {
  const type = await addPlan(site, { mirrored: true });
  const fetched = page.waitForEvent("requestfinished", (request) =>
    request.url().includes(`${type.mirroredPlan.storageKey}/full`),
  );
  await signIn(page, site.owner, "/lodge");
  await fetched;
  await expect(button(page, "Master bedroom")).toBeVisible();
  await expect(button(page, "Bedroom 3")).toHaveCount(0);
  await chooseRockingTile(page);
  await expect(sheetOf(page)).toBeVisible();
  await context.setOffline(true);

  const sheet = sheetOf(page);
  const whole = await widthOf(sheet);
  await button(page, "Place it with buttons").scrollIntoViewIfNeeded();
  const [x, y] = await placeOn(sheet, SPOT);
  await moveFingers(
    page,
    [
      [x - 20, y],
      [x - 70, y],
    ],
    [
      [x + 20, y],
      [x + 70, y],
    ],
  );
  await expect.poll(() => widthOf(sheet)).toBeGreaterThan(1.5 * whole);
  const [pinchedX, pinchedY] = await placeOn(sheet, SPOT);
  expect(Math.hypot(pinchedX - x, pinchedY - y)).toBeLessThan(15);
  await expect(button(page, "Zoom out")).toBeEnabled();
  await moveFingers(page, [
    [x, y],
    [x - 40, y - 40],
  ]);
  await expect.poll(async () => (await placeOn(sheet, SPOT))[1]).toBeLessThan(pinchedY - 15);
  await expect(page.getByTestId("pin")).toHaveCount(0);
  await page.touchscreen.tap(...(await placeOn(sheet, SPOT)));
  await expectAt(sheet, drawn(page, "pin"), SPOT);
  await expectAccessible(page);
  await button(page, "Next").click();

  await pickPhotos(page, 1);
  await button(page, "Mark photo 1").click();
  const photo = drawn(page.getByRole("dialog"), "marked-photo");
  await page.getByRole("dialog").getByRole("img").first().click({ trial: true });
  await page.mouse.click(...(await placeOn(photo, RING)));
  await page.mouse.move(...(await placeOn(photo, ARROW.from)));
  await page.mouse.down();
  await page.mouse.move(...(await placeOn(photo, ARROW)), { steps: 10 });
  await page.mouse.up();
  await page.mouse.click(...(await placeOn(photo, { x: 0.1, y: 0.1 })));
  await expect(photo.getByTestId("ring")).toHaveCount(2);
  await button(page, "Undo").click();
  await expect(photo.getByTestId("ring")).toHaveCount(1);
  await expectAccessible(page);
  await button(page, "Done").click();
  await expectMarks(page);
  await button(page, "Review").click();
  await expectAt(sheetOf(page), drawn(page, "pin"), SPOT);
  await button(page, "Submit").click();

  await button(page, "Lodge another in this room").click();
  await button(page, "Floor").click();
  await button(page, /^Rocking tile/).click();
  await expectAt(sheetOf(page), drawn(page, "pin-New"), SPOT);
  const frame = page.getByRole("img", { name: "Floor plan", exact: true });
  await expectAt(frame, drawn(page, "pin-New"), { x: 0.5, y: 0.5 });

  await context.setOffline(false);
  const lodged = async () => (await site.staff.get("/defects", { unitId: site.unit.id })).defects;
  await expect.poll(lodged, { timeout: 60_000 }).toMatchObject([
    {
      pin: near(SPOT),
      plan: { storageKey: type.mirroredPlan.storageKey },
      photos: [{ marks: [near(RING), { from: near(ARROW.from), ...near(ARROW) }] }],
    },
  ]);
});

test("staff at a desk, the contractor on a covered copy, and the printed report agree", async ({
  page,
  pageOf,
  site,
}) => {
  await addPlan(site);
  const key = await site.owner.upload(await photoSaying(["Devi 9123 4567"]));
  const marked = { photoKeys: [key], photoMarks: { [key]: [RING, ARROW] } };
  const job = await site.lodge({ status: "assigned", pin: SPOT, ...marked });
  const others = await site.lodge({ pin: { x: 0.2, y: 0.3 } });
  const second = await site.lodge({ status: "inProgress", pin: { x: 0.8, y: 0.3 } });

  const desk = await pageOf(site.staff, { path: `/cases/${job.id}`, viewport: DESK });
  await expectAt(sheetOf(desk), drawn(desk, "pin"), SPOT);
  await expectMarks(desk);
  await button(desk, "Open the plan").click();
  await button(desk, "Show the whole plan").click();
  await expect(button(desk, "Zoom out")).toBeDisabled();
  await expectAt(sheetOf(desk), drawn(desk, "pin-1"), SPOT);
  const whole = await widthOf(sheetOf(desk));
  await desk.mouse.move(...(await placeOn(sheetOf(desk), others.pin)));
  await desk.mouse.wheel(0, -400);
  await expect.poll(() => widthOf(sheetOf(desk))).toBeGreaterThan(2 * whole);
  await expectAt(sheetOf(desk), drawn(desk, "pin-2"), others.pin);
  await expectAccessible(desk);
  await desk.mouse.click(...(await placeOn(sheetOf(desk), others.pin)));
  await expect(desk).toHaveURL(new RegExp(`/cases/${others.id}`));

  await desk.goto(`/report?unitId=${site.unit.id}`);
  const paper = await openReport(desk);
  await paper.setViewportSize({ width: 690, height: 1000 });
  await paper.emulateMedia({ media: "print" });
  await expect(paper.locator(".pin")).toHaveText(["1", "3"]);
  await expectAt(paper.locator(".plan img"), paper.locator(".pin").first(), SPOT);
  const printed = paper.locator(".photo:has(svg)");
  await expectAt(printed.locator("img"), printed.locator("circle").last(), RING);
  await expectAt(printed.locator("img"), printed.locator("line").first(), SHAFT);

  await signIn(page, site.contractor, `/jobs/${job.id}`);
  await expect(drawn(page, "marked-photo")).toBeVisible({ timeout: 60_000 });
  expect((await site.staff.get(`/defects/${job.id}`)).defect.photos[0].covers).toHaveLength(1);
  await expectMarks(page);
  await expectAt(sheetOf(page), drawn(page, "pin"), SPOT);
  await button(page, /^Open before/).click();
  await expectMarks(page.getByRole("dialog"));
  await button(page, "Close photos").click();
  await page.context().setOffline(true);
  await button(page, "Open the plan").click();
  await button(page, "Show the whole plan").click();
  await expect(button(page, "Zoom out")).toBeDisabled();
  await expectAt(sheetOf(page), drawn(page, "pin-1"), SPOT);
  await expect(page.getByTestId("pin-2")).toHaveCount(0);
  await page.touchscreen.tap(...(await placeOn(sheetOf(page), second.pin)));
  await expect(page).toHaveURL(new RegExp(`/jobs/${second.id}$`));
});

test("a correction pins and marks with buttons alone, and a rejection's photo is marked", async ({
  page,
  site,
}) => {
  await addPlan(site);
  const defect = await site.lodge();
  const read = async ({ id }) => (await site.staff.get(`/defects/${id}`)).defect;
  async function ringByName(part) {
    await button(page, "Mark photo 1").click();
    await button(page, "Choose from a list").click();
    await page.getByRole("checkbox", { name: `Ring ${part}` }).click();
    await button(page, "Done").click();
  }

  await signIn(page, site.owner, `/cases/${defect.id}/correct`);
  await ringByName("top right");
  await button(page, "Place it with buttons").click();
  await button(page, /^Part of the plan/).click();
  await page.getByRole("radio", { name: "centre" }).click();
  await button(page, "Move the pin left").press("Enter");
  await expect(shown(page, "48% from the left, 50% from the top")).toBeVisible();
  await button(page, "Save correction").click();
  await expect
    .poll(() => read(defect))
    .toMatchObject({
      pin: { x: 0.48, y: 0.5 },
      photos: [{ marks: [{ kind: "ring", x: 0.833, y: 0.167 }] }],
    });

  const done = await site.lodge({ status: "done" });
  await page.goto(`/cases/${done.id}`);
  await button(page, /^Reject/).click();
  await page.getByRole("dialog").getByRole("textbox").fill("It still rocks");
  await pickPhotos(page, [await makePhoto({ width: 480, height: 640 })]);
  await ringByName("centre");
  await page.getByRole("dialog").getByRole("button").last().click();
  await expect
    .poll(async () => (await read(done)).photos.at(-1))
    .toMatchObject({ round: 2, marks: [{ kind: "ring", x: 0.5, y: 0.5 }] });
});
