const {
  test,
  expect,
  button,
  expectAccessible,
  pickPhotos,
  shown,
  DESK,
  PHONE,
} = require("../support/fixtures");
const { savedReads } = require("../support/storedFiles");
const { inDays } = require("../staff/steps");

const reread = async (site, { id }) => (await site.staff.get(`/defects/${id}`)).defect;
const firmOf = (person) => person.memberships[0].firmId;
const addWorker = (site, displayName, companyName) =>
  site.addPerson("contractor", { displayName, companyName });

async function choose(page, field, option) {
  await button(page, field).last().click();
  await page.getByRole("radio", { name: option }).last().click();
}

test("staff merge a misspelt firm, put it under a main contractor and assign to it", async ({
  site,
  pageOf,
}) => {
  const workmate = await addWorker(site, "Rahim Uddin", "Ace Tilng");
  const main = await addWorker(site, "Bernard Loh", "Keystone Builders");
  const defect = await site.lodge();
  const page = await pageOf(site.staff, { path: "/setup/firms", viewport: PHONE });

  await button(page, /^Ace Tilng/).click();
  await button(page, "Merge").click();
  await choose(page, /^Into/, "Ace Tiling");
  await button(page, "Merge firms").click();
  await button(page, /^Ace Tiling.*Rahim Uddin, Ravi Kumar/).click();
  await choose(page, /^Works under/, "Keystone Builders");
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(shown(page, "Main contractor of 1 firm")).toBeVisible();

  await page.goto(`/cases/${defect.id}`);
  await button(page, "Assign").click();
  await choose(page, /^Contractor/, /^Ace Tiling/);
  await choose(page, /^Worker/, "Rahim Uddin");
  await button(page, "Assign case 1").click();
  await expect.poll(async () => (await reread(site, defect)).contractorId).toBe(workmate.id);

  await page.setViewportSize(DESK);
  await page.goto("/setup/usual-contractors");
  await button(page, "Add item").click();
  await choose(page, /^Item/, /^Rocking tile/);
  await choose(page, /^Contractor/, /^Keystone Builders/);
  await button(page, "Save").click();
  await expect(button(page, /^Rocking tile.*Keystone Builders/)).toBeVisible();
  await page.getByRole("checkbox", { name: "Assign each defect as it is lodged" }).click();
  await expect(shown(page, "recorded as assigned by Priya Nair")).toBeVisible();
  expect(await site.lodge({ status: "assigned" })).toMatchObject({ firmId: firmOf(main) });

  await page.goto("/cases");
  await expect(shown(page, "Ace Tiling").first()).toBeVisible();
  await page.goto(`/cases?firmId=${firmOf(main)}`);
  await expect(shown(page, "1 case matches")).toBeVisible();
});

test("a worker takes a job and gives one away, and finishes one that a workmate also did", async ({
  site,
  pageOf,
}) => {
  const workmate = await addWorker(site, "Rahim Uddin", "ace tiling");
  const ravis = await site.lodge({ status: "assigned", locationNote: "By the hob" });
  const anyones = await site.lodge({ locationNote: "By the door" });
  await site.move(site.staff, anyones, "assign", { firmId: firmOf(workmate) });
  const page = await pageOf(workmate, { viewport: PHONE });

  await expect(button(page, /By the hob.*Ravi Kumar/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /By the door.*No worker/).click();
  await expect(button(page, "Take it")).toBeVisible();
  await button(page, "Take it").click();
  await expect(shown(page, "This job is yours")).toBeVisible();
  await button(page, "Back").click();
  await page.getByRole("radio", { name: "My jobs" }).click();
  await page.reload();
  await expect(button(page, /^Rocking tile/)).toHaveCount(1);

  await button(page, /By the door.*Yours/).click();
  await button(page, "Give to a workmate").click();
  await choose(page, /^Worker/, "Ravi Kumar");
  await button(page, "Give").click();
  await expect(shown(page, "Gave 1 job to Ravi Kumar")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Show the firm's jobs").click();

  await button(page, /By the hob/).click();
  await page.context().setOffline(true);
  await pickPhotos(page, 1, button(page, "Take after photo"));
  await expect(button(page, "Remove photo 1")).toBeVisible();
  await button(page, "Mark done").click();
  await site.move(site.contractor, ravis, "start");
  const photoKeys = await site.uploadPhotos(site.contractor, 1);
  await site.move(site.contractor, ravis, "markDone", { photoKeys });
  await page.context().setOffline(false);
  await expect.poll(async () => (await reread(site, ravis)).photos.length).toBe(3);
});

test("a main contractor sees each firm's overdue work and passes it all on", async ({
  site,
  pageOf,
}) => {
  const main = await addWorker(site, "Bernard Loh", "Keystone Builders");
  const joiner = await addWorker(site, "Alvin Quek", "Meranti Joinery");
  for (const person of [site.contractor, joiner]) {
    await site.staff.patch(`/firms/${firmOf(person)}`, { parentId: firmOf(main) });
  }
  await site.lodge({ status: "assigned", locationNote: "By the hob" });
  for (let count = 0; count < 21; count += 1) {
    await site.lodge({ status: "assigned", targetDate: inDays(-2) });
  }
  const page = await pageOf(main, { viewport: PHONE });

  await expect(button(page, /^Your firms.*22 to do, 21 overdue/)).toBeVisible();
  await expect(shown(page, "No jobs to do")).toBeVisible();
  await button(page, /^Your firms/).click();
  await expectAccessible(page);
  await button(page, "Ace Tiling: 21 Overdue").click();
  await page.getByRole("checkbox", { name: "Select", exact: true }).click();
  await page
    .getByRole("checkbox", { name: /^Rocking tile/ })
    .first()
    .click();
  await expect(shown(page, "1 job selected")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Select all 21").click();
  await button(page, "Pass on").click();
  await choose(page, /^Firm(?!:)|^Firm: Choose/, "Meranti Joinery");
  await button(page.getByRole("dialog"), "Pass on").click();
  await expect(shown(page, "Passed 21 jobs to Meranti Joinery")).toBeVisible();
  expect((await joiner.get("/jobs")).jobs).toHaveLength(21);

  await button(page, "Clear filters").click();
  await page.getByRole("searchbox").fill("hob");
  await button(page, /By the hob.*Ace Tiling/).click();
  await expect(button(page, "Pass on")).toBeVisible();
  await expect(button(page, "Mark done")).toHaveCount(0);

  await button(page, "Pass on").click();
  await choose(page, /^Firm(?!:)|^Firm: Choose/, /Keystone Builders/);
  await button(page.getByRole("dialog"), "Pass on").click();
  await button(page, "Back").click();
  await page.getByRole("searchbox").fill("");
  await expect(page.getByRole("radio", { name: "1 To do" })).toBeVisible();
  await expect.poll(() => savedReads(page)).toContain("By the hob");
  expect(await savedReads(page)).not.toContain("Under the sink");
});
