const { test, expect, button, shown, signIn } = require("../support/fixtures");

const NOTE = "Tap drips at night, tiger has the key. Serial 4500123456, ask Farouk. 水龙头漏水";
const word = (page, name) => page.getByRole("checkbox", { name, exact: true }).first();

test("an owner lists people when joining, and taps a word hidden", async ({ page, site }) => {
  const job = await site.lodge({ status: "assigned", locationNote: NOTE });
  const { developmentId, unit, staff, contractor } = site;
  const invited = { developmentId, role: "owner", unitId: unit.id, email: "joiner@example.org" };
  const { invite } = await staff.post("/invites", { ...invited, name: "Goh Kok Leong" });
  const noteOf = async () => (await contractor.get(`/jobs/${job.id}`)).job.locationNote;

  await page.goto(`/invite/${invite.code}`);
  await page.getByLabel("Others at your unit").fill("Tiger, 8123 4567");
  await page.getByLabel("Password", { exact: true }).last().fill("tembusu leaves 12");
  await button(page, "Accept invite").click();
  await expect(button(page, /Lodge a defect/)).toBeVisible();
  expect(await noteOf()).toContain("[hidden] has the key");

  await page.goto(`/cases/${job.id}/contractor-view`);
  await word(page, "Hide night").click();
  await button(page, "Hide 1 word").click();
  await expect(shown(page, /^Tap drips at \[hidden\]/)).toBeVisible();
  expect(await noteOf()).not.toContain("night");

  await button(page, /People at my unit/).click();
  await expect(button(page, "Remove Tiger")).toBeVisible();
});

test("staff find the cases with something hidden, and uncover a number", async ({ page, site }) => {
  const job = await site.lodge({ status: "done", locationNote: NOTE });
  await site.move(site.owner, job, "reject", { note: "Still drips, my wife Aisha saw it" });
  await site.lodge({ locationNote: "Beside the hob" });

  await signIn(page, site.staff, "/cases?hidden=true");
  await expect(shown(page, /^1 (open )?case/)).toBeVisible();
  await page.goto(`/cases/${job.id}/contractor-view`);
  await word(page, "Uncover 4500123456").click();
  await button(page, "Uncover 1 part").click();
  await expect(shown(page, /Serial 4500123456, ask \[hidden\]/)).toBeVisible();
});
