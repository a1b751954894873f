const {
  test,
  expect,
  signIn,
  button,
  shown,
  expectAccessible,
  DESK,
} = require("../support/fixtures");
const { inDays } = require("./steps");

const heading = (page, { caseNumber }) =>
  page.getByRole("heading", { name: new RegExp(`^Case ${caseNumber}: `) });

const reread = async ({ staff }, { id }) => (await staff.get(`/defects/${id}`)).defect;

const reaches = (site, defect, fields) =>
  expect.poll(() => reread(site, defect), { timeout: 120_000 }).toMatchObject(fields);

async function press(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

/** Ace Tiling usually takes floors, and Bright Paint is the other firm. */
async function withFirms(site) {
  const { developmentId, staff, contractor } = site;
  await staff.put("/usual-contractors", {
    developmentId,
    category: "Floor",
    contractorId: contractor.id,
  });
  await site.addPerson("contractor", { companyName: "Bright Paint" });
}

async function lodgeEach(site, each) {
  const defects = [];
  for (const fields of each) defects.push(await site.lodge(fields));
  return defects;
}

const elsewhere = (site) => ({ by: site.staff, unitId: site.otherUnit.id });

test("100 cases are triaged by keyboard in about 100 presses", async ({ pageOf, site }) => {
  test.setTimeout(300_000);
  await withFirms(site);
  const places = [...Array(50).fill({}), ...Array(50).fill(elsewhere(site))];
  const defects = await lodgeEach(site, places);
  const page = await pageOf(site.staff, { path: "/cases", viewport: DESK });
  await button(page, "Triage 100 new").click();

  const exceptions = { 10: ["c", "1"], 20: ["d", "1"], 30: ["q", "1"], 60: ["f", "2"] };
  let presses = 0;
  for (const defect of defects) {
    await expect(heading(page, defect)).toBeVisible();
    if (defect.caseNumber === 60) await expect(button(page, /Case 60/)).toBeInViewport();
    const keys = exceptions[defect.caseNumber] ?? ["a"];
    await press(page, ...keys);
    presses += keys.length;
  }
  await expect(shown(page, "100 cases triaged")).toBeVisible();
  expect(presses).toBe(104);

  await reaches(site, defects.at(-1), { firmName: "Ace Tiling" });
  const { developmentId } = site;
  const listed = (await site.staff.get("/defects", { developmentId, limit: 200, sort: "oldest" }))
    .defects;
  expect(listed.filter(({ firmName }) => firmName !== "Ace Tiling")).toMatchObject([
    { caseNumber: 30, status: "lodged", waitingOn: "owner" },
    { caseNumber: 60, firmName: "Bright Paint" },
    { caseNumber: 10, closedHow: "notADefect" },
    { caseNumber: 20, closedHow: "duplicate", duplicateOfNumber: 1 },
  ]);
});

test("a slip is put right before and after it is sent, and typing fires no key", async ({
  pageOf,
  site,
}) => {
  await withFirms(site);
  const [first, second, third] = await lodgeEach(site, [
    { locationNote: "Under the sink, call 9123 4567", photos: 2 },
    {},
    elsewhere(site),
  ]);
  const page = await pageOf(site.staff, { path: "/cases/triage", viewport: DESK });
  await expect(shown(page, "Under the sink, call [hidden]")).toBeVisible();
  await expect(page.getByRole("tab", { name: "Cases" })).toHaveAttribute("aria-selected", "true");
  await expectAccessible(page);

  await press(page, "a", "u");
  await expect(heading(page, first)).toBeVisible();
  await expect(button(page, "Assign to Ace Tiling")).toBeVisible();
  await press(page, "a");
  await reaches(site, first, { firmName: "Ace Tiling", timeline: [{}, { action: "assign" }] });
  await expect(shown(page, /^Case 1: Assigned to Ace Tiling\.$/)).toBeVisible();
  await press(page, "u");
  await reaches(site, first, { status: "lodged", round: 1 });
  await press(page, "f", "2");
  await reaches(site, first, { firmName: "Bright Paint" });

  await expect(heading(page, second)).toBeVisible();
  await press(page, "c", "a", "j");
  await page.getByLabel("Or another reason").pressSequentially("A joint 1 mm wide");
  await page.getByRole("checkbox", { name: "Save this reason for next time" }).click();
  await expectAccessible(page);
  await button(page, "Close case 2").click();
  await expect(heading(page, third)).toBeVisible();
  await press(page, "j");
  await expect(shown(page, "1 case skipped")).toBeVisible();
  await press(page, "k", "c", "6");
  for (const defect of [second, third]) {
    await reaches(site, defect, { timeline: [{}, { note: "A joint 1 mm wide" }] });
  }
});

test("two staff start on different units, and neither overrules the other", async ({
  pageOf,
  site,
}) => {
  await withFirms(site);
  const [first, second, far] = await lodgeEach(site, [{}, {}, elsewhere(site)]);
  const colleague = await site.addPerson("staff", { displayName: "Daniel Goh" });
  const open = (person) => pageOf(person, { path: "/cases/triage", viewport: DESK });
  const page = await open(site.staff);
  await expect(heading(page, first)).toBeVisible();
  const other = await open(colleague);
  await expect(heading(other, far)).toBeVisible();
  await expect(shown(other, "With Priya Nair")).toBeVisible();

  await site.move(colleague, first, "close", { note: "Seen on site", reason: "fixed" });
  await expect(shown(page, "By Daniel Goh.")).toBeVisible();
  await press(page, "a");
  await expect(heading(page, second)).toBeVisible();

  await page.context().setOffline(true);
  await press(page, "f", "2");
  await expect(shown(page, /^Case 2: Assigned to Bright Paint\. Saved, waiting/)).toBeVisible();
  await site.move(colleague, second, "assign", { contractorId: site.contractor.id });
  await page.context().setOffline(false);
  await expect(shown(page, "Case 2: Not accepted.")).toBeVisible({ timeout: 30_000 });
  await button(page, /Case 2/).click();
  await expect(shown(page, /^Daniel Goh had already assigned this case/)).toBeVisible();
  expect(await reread(site, second)).toMatchObject({ firmName: "Ace Tiling" });
  expect(await reread(site, first)).toMatchObject({ closedHow: "fixed" });
});

test("a phone has the same flow with buttons, and an answer brings a case back", async ({
  page,
  site,
}) => {
  await withFirms(site);
  const [first, second] = await lodgeEach(site, [{}, {}]);
  await signIn(page, site.staff, "/cases");
  await button(page, "Triage 2 new").click();
  await expect(heading(page, first)).toBeVisible();
  await expectAccessible(page);

  await button(page, "Ask owner").click();
  await button(page, "Where exactly is it?").click();
  await button(page, "Assign to Ace Tiling").click();
  await expect(shown(page, "2 cases triaged")).toBeVisible();
  await reaches(site, second, { status: "assigned" });

  await site.move(site.owner, first, "comment", { to: "staff", note: "Left of the hob" });
  await expect(heading(page, first)).toBeVisible();
  await expect(shown(page, "Left of the hob")).toBeVisible();
});

test("at a desk the sorted list stays beside a case, which leads with what it needs", async ({
  pageOf,
  site,
}) => {
  const late = { status: "assigned", targetDate: inDays(-2) };
  const [overdue, lockedOut, fresh] = await lodgeEach(site, [late, late, {}]);
  await site.move(site.contractor, lockedOut, "cantDo", { reason: "noAccess" });
  const page = await pageOf(site.staff, { path: "/cases", viewport: DESK });
  await button(page, /^Sort: /).click();
  await page.getByRole("radio", { name: "Newest first" }).click();
  await button(page, /Case 3/).click();
  await expect(page).toHaveURL(`/cases/${fresh.id}?sort=newest`);
  await expect(button(page, "Assign")).toBeVisible();

  await press(page, "j");
  await expect(button(page, "Set visit")).toBeVisible();
  await expect(button(page, "Chase")).toHaveCount(0);
  await button(page, "More").click();
  await expect(button(page, "Chase")).toBeVisible();
  await expectAccessible(page);

  await button(page, /Case 1/).click();
  await expect(page).toHaveURL(`/cases/${overdue.id}?sort=newest`);
  await expect(button(page, "Chase")).toBeVisible();
  await page.getByRole("tab", { name: "Cases" }).click();
  await expect(page).toHaveURL("/cases?sort=newest");
  await page.getByRole("tab", { name: "Setup" }).click();
  await expectAccessible(page);
});
