const sharp = require("sharp");
const { test, expect, button, expectAccessible, shown, signIn } = require("../support/fixtures");
const { openSlots } = require("../support/slots");
const {
  chooseSlot,
  drawSignature,
  mark,
  markGroup,
  openReport,
  signAs,
  signaturePad,
} = require("./steps");

async function startInspection(page, { staff, unit }) {
  await staff.post("/walk-ins", { unitId: unit.id });
  await signIn(page, staff, `/units/${unit.id}/inspection`);
}

const recordsOf = async ({ staff, unit }) =>
  (await staff.get("/inspections", { unitId: unit.id })).inspections;

const signedBy = (page, name) =>
  page.getByRole("img", { name: `Signature of ${name}`, exact: true });

test("accepting the closed defects leaves a disputed one to be asked", async ({ page, site }) => {
  const settled = await site.lodge({ status: "closed" });
  const disputed = await site.lodge({ status: "closed", room: "Balcony", locationNote: "Railing" });
  await site.move(site.owner, disputed, "dispute", { note: "It rocks again" });
  await startInspection(page, site);

  await button(page, "Accept the 1 already closed").click();
  await expect(markGroup(page, settled).getByRole("radio", { name: "Accepted" })).toBeChecked();
  await expect(shown(page, "The owner disputes this closure.")).toBeVisible();
  await expect(shown(page, "Something else")).toHaveCount(0);
  await expect(button(page, "Continue to signature")).toBeDisabled();
});

test("from booking the keys to a signed inspection and its report", async ({ pageOf, site }) => {
  const [keys] = await openSlots(site);
  const [visit] = await openSlots(site, { kind: "jointInspection", weekday: 4 });
  const owner = await pageOf(site.owner);
  await button(owner, "Book key collection").click();
  await chooseSlot(owner, keys);
  await button(owner, "Confirm booking").click();
  await expect(owner.getByLabel("Book key collection: done")).toBeVisible();

  const staff = await pageOf(site.staff, { path: `/bookings?date=${keys.date}` });
  await button(staff, /Key collection/).click();
  await button(staff, "Attended").click();
  await button(staff, "Mark attended").click();
  await expect(button(staff, /Attended.*Key collection/)).toBeVisible();

  const fixed = await site.lodge({ status: "done" });
  const unfixed = await site.lodge({ status: "done", room: "Balcony", locationNote: "Railing" });
  await owner.reload();
  await button(owner, "Book joint inspection").click();
  await chooseSlot(owner, visit);
  await button(owner, "Confirm booking").click();
  await expect(owner.getByLabel("Book a joint inspection: done")).toBeVisible();

  await staff.goto(`/bookings?date=${visit.date}`);
  await button(staff, /Joint inspection/).click();
  await button(staff, "Run joint inspection").click();
  await mark(staff, fixed, "Accepted");
  await expect(button(staff, "Continue to signature")).toBeDisabled();
  await mark(staff, unfixed, "Still outstanding");
  await staff.getByLabel("What is still to do").fill("The railing still rocks");
  await expectAccessible(staff);
  await signAs(staff, "陈美玲");
  await expectAccessible(staff);
  await button(staff, "Submit sign-off").click();
  await expect(signedBy(staff, "陈美玲")).toBeVisible();
  const { jobs } = await site.contractor.get("/jobs", { status: "open" });
  expect(jobs).toMatchObject([{ id: unfixed.id, round: 2 }]);

  await owner.goto("/appointments");
  await expect(shown(owner, "Attended")).toHaveCount(2);
  await button(owner, /Work outstanding, signed by 陈美玲/).click();
  await expect(shown(owner, "The railing still rocks")).toBeVisible();
  await expectAccessible(owner);
  await button(owner, "Sign-off report").click();
  const report = await openReport(owner);
  await expect(report.locator(".row")).toHaveText([/Assigned.*Railing/s, /Accepted at inspection/]);
  await expect(report.getByText(/^Signed by 陈美玲/)).toBeVisible();
  await expect(report.getByRole("img")).toHaveCount(5);
  await expect(report.getByText("Still to do: The railing still rocks")).toBeVisible();
});

test("marks survive a restart, and a list that changes under the owner is signed again", async ({
  page,
  context,
  site,
}) => {
  const [steady, moving] = [
    await site.lodge({ status: "done" }),
    await site.lodge({ status: "assigned" }),
  ];
  await startInspection(page, site);
  await expect(markGroup(page, steady)).toBeVisible();
  await context.setOffline(true);
  await mark(page, steady, "Accepted");
  await mark(page, moving, "Still outstanding");

  await context.setOffline(false);
  await page.reload();
  await signAs(page, "Tan Mei Ling");
  let arrived;
  await page.route(
    "**/api/v1/inspections",
    async (route) => {
      await site.move(site.contractor, moving, "start");
      arrived = await site.lodge();
      await route.continue();
    },
    { times: 1 },
  );
  await button(page, "Submit sign-off").click();

  await expect(shown(page, "The list has changed")).toBeVisible();
  await expect(page.getByRole("radiogroup")).toHaveCount(2);
  await mark(page, moving, "Still outstanding");
  await mark(page, arrived, "Still outstanding");
  await button(page, "Continue to signature").click();
  await expect(shown(page, "1 defect accepted, 2 still outstanding")).toBeVisible();
  await button(page, "Submit sign-off").click();
  await expect(shown(page, "Ask the owner to sign in the box.")).toBeVisible();
  await drawSignature(page);
  await button(page, "Submit sign-off").click();
  await expect(signedBy(page, "Tan Mei Ling")).toBeVisible();
  expect(await recordsOf(site)).toHaveLength(1);
});

test("a sign-off whose reply is lost opens its record instead of asking again", async ({
  page,
  site,
}) => {
  const defect = await site.lodge({ status: "done" });
  await startInspection(page, site);
  await mark(page, defect, "Accepted");
  await signAs(page, "Tan Mei Ling");
  await page.route("**/api/v1/inspections", (route) => route.fetch().then(() => route.abort()));
  await button(page, "Submit sign-off").click();

  await expect(signedBy(page, "Tan Mei Ling")).toBeVisible();
  expect(await recordsOf(site)).toMatchObject([{ outcome: "allAccepted" }]);
});

test("reversing a mark after the owner has signed needs a new signature", async ({
  page,
  site,
}) => {
  const defect = await site.lodge({ status: "done" });
  await startInspection(page, site);
  await mark(page, defect, "Still outstanding");
  await signAs(page, "Tan Mei Ling");
  await button(page, "Back to the list").click();
  await button(page, "Discard signature").click();
  await mark(page, defect, "Accepted");
  await button(page, "Continue to signature").click();
  await button(page, "Submit sign-off").click();

  await expect(page.getByRole("alert")).toHaveText("Ask the owner to sign in the box.");
  expect(await recordsOf(site)).toEqual([]);
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true, isMobile: true });

  test("a vertical stroke under a long list scrolls nothing, and is kept after a rotation", async ({
    page,
    context,
    site,
  }) => {
    const defects = [];
    for (let count = 0; count < 15; count++) defects.push(await site.lodge());
    await startInspection(page, site);
    for (const defect of defects.slice(1)) await mark(page, defect, "Still outstanding");
    await button(page, "Next unmarked").click();
    await expect(markGroup(page, defects[0])).toBeInViewport();
    await mark(page, defects[0], "Still outstanding");
    await button(page, "Continue to signature").click();
    await page.getByLabel("Owner's name").fill("Tan Mei Ling");
    await shown(page, /^0 defects accepted/).scrollIntoViewIfNeeded();
    const cases = defects.map(({ caseNumber }) => new RegExp(`Case ${caseNumber},`));
    await expect(shown(page, /^Outstanding: /)).toHaveText(cases);
    await button(page, "Submit sign-off").click();
    await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
    await signaturePad(page).scrollIntoViewIfNeeded();

    const before = await signaturePad(page).boundingBox();
    const finger = await context.newCDPSession(page);
    const touch = (type, down) =>
      finger.send("Input.dispatchTouchEvent", {
        type,
        touchPoints: down ? [{ x: before.x + 300, y: before.y + down }] : [],
      });
    await touch("touchStart", 20);
    for (let down = 30; down <= 160; down += 10) await touch("touchMove", down);
    await touch("touchEnd");
    expect(await signaturePad(page).boundingBox()).toEqual(before);

    const drawing = () => signaturePad(page).evaluate((canvas) => canvas.toDataURL());
    const drawn = await drawing();
    await page.setViewportSize({ width: 740, height: 360 });
    expect(await drawing()).toBe(drawn);
    await button(page, "Submit sign-off").click();
    await expect(signedBy(page, "Tan Mei Ling")).toBeVisible();

    const [{ signature }] = await recordsOf(site);
    const stored = await (await page.request.get(signature.url)).body();
    const { info: ink } = await sharp(stored)
      .trim({ background: "white", threshold: 60 })
      .toBuffer({ resolveWithObject: true });
    expect(ink.height).toBeGreaterThan(200);
    expect(ink.width).toBeLessThan(30);
  });
});
