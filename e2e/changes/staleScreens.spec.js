// A screen that is left open follows what other people do, with no reload and no timer.

const { test, expect, button, openTab, shown, signIn } = require("../support/fixtures");
const { PASSWORD } = require("../support/site");
const { apiOf } = require("../support/api");
const { namesIn, savedReads } = require("../support/storedFiles");

const TILE = /^Rocking tile/;

test("a contractor loses a withheld photo and reworded words, from screen and device", async ({
  page,
  site,
}) => {
  const job = await site.lodge({ status: "assigned", photos: 2, locationNote: "Behind the altar" });
  await signIn(page, site.contractor);
  await button(page, TILE).click();
  const photos = button(page, /^Open before photo/);
  await expect(photos).toHaveCount(2);
  const { storageKey } = (await site.contractor.get(`/jobs/${job.id}`)).job.photos[0];
  const stored = async () => (await namesIn(page, "cached-photos")).join();
  await expect.poll(stored).toContain(storageKey);
  await expect.poll(() => savedReads(page)).toContain("altar");

  const withheld = { storageKey: job.photos[0].storageKey, withheld: true };
  await site.move(site.staff, job, "withholdPhoto", withheld);
  await expect(photos).toHaveCount(1);
  await expect.poll(stored).not.toContain(storageKey);

  await site.move(site.staff, job, "correct", { locationNote: "Left of the altar" });
  await expect(shown(page, "Left of the altar")).toBeVisible();
  await site.move(site.staff, job, "reword", { note: "By the window" });
  await expect(shown(page, "By the window")).toBeVisible();
  await expect(page.getByText("altar")).toHaveCount(0);
  await expect.poll(() => savedReads(page)).not.toContain("altar");
});

for (const [role, path, place] of [
  ["contractor", "/jobs", "Tembusu Rise"],
  ["staff", "/cases", "Tembusu Rise"],
  ["owner", "/defects", "Blk 12 #05-34 at Tembusu Rise"],
]) {
  test(`a removed ${role} is told so, and keeps nothing`, async ({ page, site }) => {
    await site.lodge({ status: "assigned" });
    const remover = await site.addPerson("staff");
    await signIn(page, site[role], path);
    await expect(shown(page, "Rocking tile")).toBeVisible();
    await expect.poll(() => savedReads(page)).toContain("Under the sink");

    await remover.delete(`/memberships/${site[role].memberships[0].id}`);
    await expect(shown(page, `You no longer have access to ${place}.`)).toBeVisible();
    await button(page, "OK").click();
    await expect(page.getByText(/Rocking tile|No defects lodged yet/)).toHaveCount(0);
    await expect(page.getByRole("tab", { name: "Cases" })).toHaveCount(0);
    await expect.poll(() => savedReads(page)).not.toContain("Under the sink");
    expect(await namesIn(page, "cached-photos")).toEqual([]);
  });
}

test("an open job that goes to another contractor says so", async ({ page, site }) => {
  const job = await site.lodge({ status: "assigned" });
  const other = await site.addPerson("contractor", { companyName: "Bright Paint" });
  await signIn(page, site.contractor, `/jobs/${job.id}`);
  await expect(button(page, "Start")).toBeVisible();

  await site.move(site.staff, job, "assign", { contractorId: other.id });
  await expect(shown(page, "This job is not yours now")).toBeVisible();
  await expect.poll(() => savedReads(page)).not.toContain("Under the sink");
});

test("To confirm stops offering a repair that a co-owner has judged", async ({ page, site }) => {
  const coOwner = await site.addPerson("owner", { unitId: site.unit.id });
  const defect = await site.lodge({ status: "done" });
  await signIn(page, site.owner, "/to-confirm");
  await expect(button(page, "Confirm fixed: Case 1")).toBeVisible();

  await site.move(coOwner, defect, "reject", { note: "It still rocks" });
  await expect(shown(page, "Sent back")).toBeVisible();
  await expect(button(page, /^Confirm fixed/)).toHaveCount(0);
});

test("Units handed over opens as many units as it counts", async ({ page, site }) => {
  const handOver = ({ id }) => site.staff.post("/walk-ins", { unitId: id });
  await handOver(site.unit);
  await signIn(page, site.staff);
  await button(page, /^Units handed over: 1/).click();
  await expect(shown(page, site.unit.ref)).toBeVisible();
  await button(page, "Back").click();

  await handOver(site.otherUnit);
  await button(page, /^Units handed over: 2/).click();
  await expect(shown(page, site.otherUnit.ref)).toBeVisible();
});

test("an invite stops waiting when it is accepted", async ({ page, server, site }) => {
  const { code, email } = await site.invite("owner", { unitId: site.otherUnit.id });
  await signIn(page, site.staff, "/setup/invites");
  await expect(button(page, new RegExp(email))).toContainText("Waiting");

  const joining = { code, displayName: "Lee Kai", credential: { password: PASSWORD } };
  await apiOf(server).post("/invites/accept", joining);
  await expect(button(page, new RegExp(email))).toContainText("Accepted");
});

test("one change to a case refetches that case alone", async ({ page, site }) => {
  const defect = await site.lodge();
  await site.lodge();
  await signIn(page, site.owner);
  await openTab(page, "Defects");
  await expect(button(page, TILE)).toHaveCount(2);
  await expect.poll(() => savedReads(page)).toContain(site.item.id);

  const reads = [];
  page.on("request", (each) => reads.push(new URL(each.url()).pathname));
  await site.move(site.staff, defect, "assign", { contractorId: site.contractor.id });
  await expect(button(page, /Case 1/)).toContainText("Assigned");
  expect(reads.filter((path) => /\/(defects|messages)/.test(path))).toEqual([
    `/api/v1/defects/${defect.id}`,
  ]);
});
