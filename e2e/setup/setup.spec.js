const { text: readText } = require("node:stream/consumers");
const {
  test,
  expect,
  button,
  openTab,
  signIn,
  shown,
  expectAccessible,
} = require("../support/fixtures");
const { workbookOf } = require("../../server/__tests__/support/workbooks");
const { apiOf } = require("../support/api");
const { PASSWORD } = require("../support/site");

const field = (scope, name) => scope.getByRole("textbox", { name, exact: true });
const pill = (page, name) => page.getByRole("radio", { name });
const dialog = (page) => page.getByRole("dialog").last();
const codeOf = (link) => link.split("/").at(-1);
const previewOf = (server, link) => apiOf(server).post("/invites/preview", { code: codeOf(link) });

async function chooseFile(page, name, text) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, "Choose a CSV or XLSX file").click(),
  ]);
  await chooser.setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(text) });
}

test.describe("on a new server", () => {
  test.use({ ownServer: { DATABASE_URL: "memory://" } });

  test("the first staff go from nothing to an owner's link", async ({ page, server }) => {
    const email = "new-staff@example.com";
    await apiOf(server).post("/invites/accept", {
      code: server.firstStaffCode,
      email,
      displayName: "Nur Aisyah",
      credential: { password: PASSWORD },
    });
    await signIn(page, { email, password: PASSWORD });

    await expect(shown(page, "Create your development")).toBeVisible();
    await expectAccessible(page);
    await field(page, "Development name").fill("Angsana Court");
    await button(page, "Create development").click();
    await expect(shown(page, "Getting started")).toBeVisible();
    await expect(page.getByRole("tab", { name: "Cases" })).toBeVisible();
    await expectAccessible(page);

    await button(page, "Add units").click();
    await field(page, "Unit list").fill("Block\tUnit\n12\t#05-34\n12\t05-Dec\n12\t#5-34");
    await expect(shown(page, "Line 3")).toBeVisible();
    await expect(shown(page, "Blk 12 #05-34 is already on line 2.")).toBeVisible();
    await expect(button(page, "Add units")).toBeDisabled();
    await expectAccessible(page);
    await field(page, "Unit list").fill("Block\tUnit\n12\t#05-34\n12\t#05-12");
    await button(page, "Add 2 units").click();

    await button(page, "Invite owners").click();
    await button(page, "Create invite").click();
    await expect(shown(page, "Choose the owner's unit.")).toBeVisible();
    await button(page, /^Unit/).click();
    await dialog(page).getByText("Blk 12 #05-12").click();
    await field(page, "Email").fill("Wei@example.com ");
    await button(page, "Create invite").click();
    const { invite } = await previewOf(server, await field(page, "Invite link").inputValue());
    expect(invite).toMatchObject({
      email: "wei@example.com",
      developmentName: "Angsana Court",
      unitRef: "Blk 12 #05-12",
    });
    await expectAccessible(page);

    await page.goto("/setup");
    await expect(page.getByLabel("Open times for key collection: to do")).toBeVisible();
  });
});

test("2,200 units come from a file, and can be searched and given a liability date", async ({
  page,
  site,
}) => {
  const lines = Array.from(
    { length: 2200 },
    (_, n) => `${20 + (n % 10)},${1 + Math.floor(n / 100)},${Math.floor(n / 10) % 10}`,
  );
  await signIn(page, site.staff, "/setup/units");
  await button(page, "Add units").click();
  await chooseFile(page, "units.xlsx", "PK\x03\x04");
  await expect(shown(page, "That workbook is damaged.")).toBeVisible();
  const rows = [
    ["Block", "Level", "Unit"],
    [7, 3, 1],
    [7, 3, 2],
  ];
  await chooseFile(page, "units.xlsx", await workbookOf({ rows }));
  await expect(button(page, "Add 2 units")).toBeVisible();
  await chooseFile(page, "units.csv", `\ufeffBlock,Level,Unit\r\n${lines.join("\r\n")}`);
  await button(page, "Add 2,200 units").click();
  await expect(shown(page, "2,202 units in 12 blocks")).toBeVisible();
  expect(await button(page, /^Blk /).count()).toBeLessThan(60);

  await page.getByLabel("Search units").fill("29 #22-09");
  await button(page, /^Blk 29 #22-09/).click();
  await button(page, /^Liability period/).click();
  await button(page, /^Defects liability period ends/).click();
  await button(dialog(page), /day 15 /).click();
  await button(page, "Save").click();
  await expect(button(page, /^Liability end(s|ed) 15 .*own date/)).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, /^Blk 29 #22-09.*Liability ends 15 /)).toBeVisible();
  await expectAccessible(page);
});

test("offline, a save says Connection needed and what was typed outlives a reload", async ({
  page,
  context,
  site,
}) => {
  await signIn(page, site.staff, "/setup/units/add");
  await field(page, "Unit list").fill("7,7,7");
  await context.setOffline(true);
  await button(page, "Add 1 unit").click();
  await expect(shown(page, "Connection needed")).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await expect(field(page, "Unit list")).toHaveValue("7,7,7");
  await button(page, "Add 1 unit").click();
  await expect(shown(page, "1 unit added")).toBeVisible();
});

test("a unit is added by hand and removed again", async ({ page, site }) => {
  await signIn(page, site.staff, "/setup/units");
  await button(page, "Add units").click();
  await pill(page, "Add by hand").click();
  await field(page, "Block").fill("3a");
  await field(page, "Unit number").fill("1");
  await button(page, "Add unit").click();
  await expect(shown(page, "The level must be a number from 1 to 99.")).toBeVisible();
  await field(page, "Level").fill("2");
  await button(page, "Add unit").click();
  await expect(field(page, "Unit number")).toHaveValue("");
  await expect(field(page, "Block")).toHaveValue("3a");

  await button(page, "Back").click();
  await button(page, /^Blk 3A #02-01/).click();
  await button(page, /^Remove unit/).click();
  await button(page, "Remove").click();
  await expect(shown(page, "2 units in 2 blocks")).toBeVisible();
});

test("settings are checked and saved, and a second development comes into view", async ({
  page,
  site,
}) => {
  await signIn(page, site.staff, "/setup");
  await button(page, /^Settings/).click();
  await field(page, "Default repair days").fill("400");
  await button(page, "Save settings").click();
  await expect(shown(page, "Enter a whole number of days from 0 to 365.")).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await button(page, "Start again").click();
  await expect(field(page, "Default repair days")).toHaveValue("14");
  await field(page, "Default repair days").fill("30");
  await button(page, "Save settings").click();
  await expect(shown(page, "Settings saved")).toBeVisible();
  expect((await site.owner.get("/me")).user.memberships[0].defaultRepairDays).toBe(30);

  await openTab(page, "Setup");
  await button(page, "New development").click();
  await field(page, "Development name").fill("Saga Green");
  await button(page, "Create development").click();
  await expect(button(page, "Switch development: Saga Green")).toBeVisible();
});

test("catalogue edits reach owners", async ({ page, site }) => {
  const ownersStudy = async () => {
    const { catalogueItems } = await site.owner.get("/catalogue", {
      developmentId: site.developmentId,
    });
    return catalogueItems.filter(({ room }) => room === "Study");
  };
  await signIn(page, site.staff, "/setup/catalogue");
  await button(page, "Add a room").click();
  await field(page, "Room").fill("Den");
  await field(page, "Category").fill("floor");
  await field(page, "First item").fill("Parquet lifting");
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(shown(page, "Item saved")).toBeVisible();

  await page.goto("/setup/catalogue/room?room=Den");
  await button(page, "Rename").click();
  await field(page, "New room name").fill("Study");
  await button(dialog(page), "Rename").click();
  await button(page, /^Parquet lifting.*14 days \(default\)/).click();
  await field(page, "Repair days").fill("5");
  await button(page, "Save").click();
  await button(page, /^Parquet lifting.*5 days/).click();
  expect(await ownersStudy()).toMatchObject([{ category: "Floor", repairDays: 5 }]);
  await button(page, "Archive item").click();
  await expect(shown(page, "No items in this room")).toBeVisible();
  expect(await ownersStudy()).toEqual([]);

  await page.goto("/setup/catalogue/archived");
  await button(page, "Restore Parquet lifting").click();
  await expect(shown(page, "Nothing is archived")).toBeVisible();
  expect(await ownersStudy()).toHaveLength(1);
});

test("pasted invites are exported, shared, reissued and revoked", async ({
  page,
  server,
  site,
}) => {
  const list = (email) =>
    `Unit,Name,Email\n#11-01,陈美玲,chen@example.com\n#05-34,Lee Wei,${email}`;
  await signIn(page, site.staff, "/setup/invites");
  await button(page, "Invite").click();
  await pill(page, "Paste a list").click();
  await field(page, "Invite list").fill(list(site.contractor.email));
  await button(page, "Create 2 invites").click();
  await expect(shown(page, "already has an account in another role")).toBeVisible();
  await field(page, "Invite list").fill(list("lee@example.com"));
  await button(page, "Create 2 invites").click();
  await pill(page, "Waiting (2)").click();
  await expectAccessible(page);

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "Export links").click(),
  ]);
  const [, exported] = (await readText(await download.createReadStream())).match(
    /陈美玲.*,(http[^,]+),/,
  );

  await button(page, /^陈美玲/).click();
  await button(page, "Get link").click();
  const shared = await field(page, "Invite link").inputValue();
  for (const link of [exported, shared])
    expect((await previewOf(server, link)).invite.name).toBe("陈美玲");

  await button(page, "Reissue").click();
  await button(dialog(page), "Reissue").click();
  await expect(field(page, "Invite link")).not.toHaveValue(shared);
  await expect(previewOf(server, exported)).rejects.toMatchObject({ status: 410 });

  const reissued = await field(page, "Invite link").inputValue();
  await button(page, "Revoke").click();
  await button(dialog(page), "Revoke").click();
  await expect(shown(page, "Its links no longer work.")).toBeVisible();
  await expect(previewOf(server, reissued)).rejects.toMatchObject({ status: 410 });
});

test("ending a contractor's access returns their job to staff", async ({ page, site }) => {
  const { id } = await site.lodge({ status: "assigned" });
  await signIn(page, site.staff, "/setup/people");
  await page.getByLabel("Search people").fill("ace til");
  await expectAccessible(page);
  await button(page, /^Ravi Kumar/).click();
  await button(page, "End access").click();
  await button(dialog(page), "End access").click();
  await expect(shown(page, "Nothing matches")).toBeVisible();

  expect((await site.staff.get(`/defects/${id}`)).defect).toMatchObject({
    status: "lodged",
    contractorId: null,
  });
  expect((await site.contractor.get("/jobs")).jobs).toEqual([]);
});
