const { test, expect, button, openTab, shown, DESK } = require("../support/fixtures");
const { submitWithPhotos } = require("../support/lodging");
const { expectTimeline, markDone, reject } = require("../support/repairs");
const { PASSWORD } = require("../support/site");

const TILE = /^Hollow/;

const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const dialog = (page) => page.getByRole("dialog").last();

async function accept(page, link, fields) {
  await page.goto(link);
  for (const [name, value] of Object.entries(fields)) await field(page, name).fill(value);
  await page.getByLabel("Password", { exact: true }).filter({ visible: true }).fill(PASSWORD);
  await button(page, "Accept invite").click();
  await expect(page.getByRole("tablist")).toBeVisible();
}

async function createInvite(page, email) {
  await field(page, "Email").fill(email);
  await button(page, "Create invite").click();
  const link = await field(page, "Invite link").inputValue();
  await button(page, "Done").click();
  return link;
}

/** Until the server has the change, the screen says that it is pending. */
const sent = (page) => expect(shown(page, /pending upload|waiting to be sent/i)).toHaveCount(0);

test.use({ ownServer: {} });

test("from an empty data folder, a defect goes from lodgement to closure and outlives a restart", async ({
  page: owner,
  pageOf,
  server,
}) => {
  test.slow();
  const staff = await pageOf(null, { viewport: DESK });
  const contractor = await pageOf(null);

  async function repair() {
    await contractor.reload();
    await markDone(contractor, TILE);
    await contractor.getByRole("radio", { name: "1 Waiting for owner" }).click();
    await expect(button(contractor, TILE)).toBeVisible();
    await sent(contractor);
    await owner.goto("/home");
    await button(owner, /^1 repair to confirm/).click();
  }

  await test.step("staff set up a development and invite both roles", async () => {
    await accept(staff, `/invite/${server.firstStaffCode}`, {
      Email: "priya@example.com",
      "Your name": "Priya Nair",
    });
    await field(staff, "Development name").fill("Angsana Court");
    await button(staff, "Create development").click();
    await button(staff, "Add units").click();
    await field(staff, "Unit list").fill("12,5,34\n12,5,35");
    await button(staff, "Add 2 units").click();

    await button(staff, "Invite owners").click();
    await button(staff, /^Unit/).click();
    await dialog(staff).getByText("Blk 12 #05-34").click();
    await accept(owner, await createInvite(staff, "mei@example.com"), {
      "Your name": "Tan Mei Ling",
    });
    await staff.getByRole("radio", { name: "Contractor" }).click();
    await field(staff, "Company (optional)").fill("Ace Tiling");
    await accept(contractor, await createInvite(staff, "ravi@example.com"), {
      "Your name": "Ravi Kumar",
    });
  });

  await test.step("the owner lodges with two photos", async () => {
    await expect(owner.getByRole("heading", { name: "Blk 12 #05-34" })).toBeVisible();
    await button(owner, "Lodge a defect").click();
    for (const choice of ["Kitchen", "Floor", TILE]) await button(owner, choice).click();
    await owner.getByLabel("Location note").fill("Under the sink");
    await button(owner, "Next").click();
    await submitWithPhotos(owner, 2);
    await expect(shown(owner, "Lodged as case 1")).toBeVisible();
  });

  await test.step("staff assign it", async () => {
    await staff.goto("/cases");
    await button(staff, /Hollow/).click();
    await button(staff, "Assign").click();
    await button(dialog(staff), /^Contractor/).click();
    await dialog(staff).getByText("Ace Tiling").click();
    await button(dialog(staff), "Assign case 1").click();
    await expect(shown(staff, "Assigned to Ace Tiling")).toBeVisible();
    await sent(staff);
  });

  await test.step("it is marked done and rejected", async () => {
    await repair();
    await reject(owner, "Still hollow at the corner");
    await expect(shown(owner, "Sent back")).toBeVisible();
    await sent(owner);
  });

  await test.step("it is marked done again and confirmed", async () => {
    await repair();
    await button(owner, "Confirm fixed: Case 1").click();
    await expect(shown(owner, /^Confirmed$/)).toBeVisible();
    await sent(owner);
  });

  await test.step("after a restart, a browser with nothing cached finds it all", async () => {
    await server.restart();
    const fresh = await pageOf(
      { email: "priya@example.com", password: PASSWORD },
      { path: staff.url(), viewport: DESK },
    );
    await expectTimeline(fresh, [
      /Defect lodged.*Tan Mei Ling/,
      /Assigned to Ace Tiling.*Priya Nair/,
      /Work started.*Ravi Kumar/,
      /Work marked done.*Ravi Kumar/,
      /Repair rejected.*Tan Mei Ling.*Still hollow at the corner/,
      "Assigned to the contractor again",
      "Work started",
      "Work marked done",
      /Confirmed by the owner.*Tan Mei Ling/,
    ]);
    for (const photo of ["before photo 1", "before photo 2", "after photo 1"]) {
      await expect(button(fresh, `Open ${photo}`).locator("img")).toHaveCount(2);
    }

    await owner.goto("/home");
    await expect(shown(owner, "1 of 1 defect closed")).toBeVisible();
    await openTab(owner, "Defects");
    await expect(button(owner, /^Hollow.*Closed/)).toBeVisible();
  });
});
