const { planPdf } = require("../../server/__tests__/support/plans");
const { test, expect, button, expectAccessible, shown, signIn } = require("../support/fixtures");
const { addPlan, drawn, placeOn } = require("./steps");

test("staff add a type with its rooms, its stacks and a page of a PDF", async ({ page, site }) => {
  const tick = (name) => page.getByRole("checkbox", { name, exact: true }).click();
  await signIn(page, site.staff, "/setup");
  await button(page, /^Unit types/).click();
  await button(page, "Add a unit type").click();
  await page.getByRole("textbox", { name: "Name" }).fill("B2");
  await button(page, "Add").click();

  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, "Choose a plan").click(),
  ]);
  const buffer = planPdf([600, 300], [400, 300]);
  await chooser.setFiles({ name: "brochure.pdf", mimeType: "application/pdf", buffer });
  await page.getByLabel("Page with the plan").fill("3");
  await button(page, "Use this page").click();
  await expect(shown(page, "That PDF has only 2 pages.")).toBeVisible();
  await page.getByLabel("Page with the plan").fill("2");
  await button(page, "Use this page").click();
  await expect(page.getByRole("img", { name: "Floor plan of B2" })).toBeVisible();

  await tick("Bedroom 3");
  await tick("Blk 12, stack 34");
  await tick("Blk 14, stack 01");
  await tick("Blk 14, stack 01 is mirrored");
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(shown(page, "2 units · 1 mirrored · 11 rooms")).toBeVisible();
  const { unitTypes } = await site.staff.get("/unit-types", { developmentId: site.developmentId });
  expect(unitTypes).toMatchObject([
    { plan: { width: 3000, height: 2250 }, mirroredUnitIds: [site.otherUnit.id] },
  ]);
  expect(unitTypes[0].rooms).not.toContain("Bedroom 3");

  await page.goto(`/units/${site.otherUnit.id}`);
  await button(page, /^Unit type/).click();
  await tick("Mirrored");
  await button(page, "Save").click();
  await expect(button(page, "Unit type B2")).toBeVisible();
  await button(page, /^Floor plan/).click();
  await expect(shown(page, "No pins yet")).toBeVisible();
});

test("in a joint inspection, pins on one spot offer a choice that leads to the card", async ({
  page,
  site,
}) => {
  await addPlan(site);
  await site.staff.post("/walk-ins", { unitId: site.unit.id });
  const pin = { x: 0.3, y: 0.8 };
  for (const locationNote of ["First", "Second", "Third"]) await site.lodge({ pin, locationNote });
  await signIn(page, site.staff, `/units/${site.unit.id}/inspection`);

  await expect(drawn(page, "pin-3")).toBeVisible();
  await page.mouse.click(...(await placeOn(drawn(page, "plan-sheet"), pin)));
  await page.getByRole("radio", { name: /Case 3/ }).click();
  await expect(shown(page, "Third")).toBeInViewport();
});
