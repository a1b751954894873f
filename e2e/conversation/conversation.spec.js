const {
  test,
  expect,
  button,
  shown,
  signIn,
  pickPhotos,
  expectAccessible,
  PHONE,
  DESK,
} = require("../support/fixtures");

const choice = (page, name) => page.getByRole("radio", { name, exact: true });

async function send(page, title = "Send") {
  await button(page, title).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

test("a worker asks without typing, and the owner answers offline with a photo", async ({
  pageOf,
  site,
}) => {
  const job = await site.lodge({ status: "assigned" });
  const worker = await pageOf(site.contractor, { path: `/jobs/${job.id}`, viewport: PHONE });
  const owner = await pageOf(site.owner, { viewport: PHONE });

  await button(worker, "Ask or comment").click();
  await expect(shown(worker, /The owner sees it under your firm's name/)).toBeVisible();
  await choice(worker, "Where exactly is it?").click();
  await expectAccessible(worker);
  await send(worker);
  await expect(shown(worker, "Awaiting answer")).toBeVisible();

  await expect(button(owner, /1 question to answer/)).toBeVisible();
  await button(owner, /1 question to answer/).click();
  await expect(shown(owner, "Ace Tiling to the owner")).toBeVisible();
  await expect(shown(owner, "Waiting for you")).toBeVisible();

  await owner.context().setOffline(true);
  await button(owner, "Answer").click();
  await owner.getByLabel("Your words").fill("Behind the fridge. Call Mei Ling on 9123 4567");
  await pickPhotos(owner, 1);
  await expect(button(owner, "Remove photo 1")).toBeVisible();
  await send(owner);
  await expect(shown(owner, "You · waiting to be sent")).toBeVisible();
  await expect(shown(owner, "Waiting for the contractor")).toBeVisible();
  await owner.context().setOffline(false);

  await expect(shown(worker, "Behind the fridge. Call [hidden] on [hidden]")).toHaveCount(2);
  await expect(shown(worker, "Awaiting answer")).toHaveCount(0);
  await expect(button(worker, "Open comment photo 1").locator("img")).toBeVisible();
  await expectAccessible(worker);

  await owner.goto(`/cases/${job.id}/contractor-view`);
  await button(owner, "Withhold comment photo 1").click();
  await button(owner.getByRole("dialog"), "Withhold").click();
  await expect(button(worker, "Open comment photo 1")).toHaveCount(0);
});

test("staff answer Can't do with a question, which shows on Jobs", async ({ pageOf, site }) => {
  const job = await site.lodge({ status: "assigned" });
  await site.move(site.contractor, job, "cantDo", { reason: "cannotFind" });
  await site.move(site.staff, job, "comment", { to: "staff", note: "Third time this month" });
  const staff = await pageOf(site.staff, { path: `/cases/${job.id}`, viewport: DESK });
  const worker = await pageOf(site.contractor, { viewport: PHONE });

  await button(staff, "Write").click();
  await expect(shown(staff, /the job goes back to them/)).toBeVisible();
  await staff.getByLabel("Your words").fill("It is behind the door. Can you come on Friday?");
  await expect(staff.getByRole("checkbox", { name: "I need an answer" })).toBeChecked();
  await send(staff);

  await expect(button(worker, /Staff ask/)).toBeVisible();
  await button(worker, /Staff ask/).click();
  await expect(shown(worker, /^Held up/)).toHaveCount(0);
  await button(worker, "Answer").click();
  await choice(worker, "Yes.").click();
  await send(worker);
  await expect(shown(staff, "Ace Tiling to staff")).toBeVisible();
  await expect(shown(worker, "Third time this month")).toHaveCount(0);
});

test("an owner reads why it is not a defect without scrolling, and disputes it", async ({
  pageOf,
  site,
}) => {
  const defect = await site.lodge({ status: "assigned" });
  await site.move(site.staff, defect, "close", { reason: "notADefect", note: "Within tolerance" });
  const owner = await pageOf(site.owner, { path: `/cases/${defect.id}`, viewport: PHONE });
  await expect(shown(owner, "Within tolerance").first()).toBeInViewport();
  await button(owner, "Dispute this").click();
  await owner.getByLabel("Why should it be reopened?").fill("It rocks when I step on it");
  await send(owner, "Send dispute");
  await expect(shown(owner, "Waiting for your managing agent")).toBeVisible();
  await expectAccessible(owner);

  const staff = await pageOf(site.staff, { viewport: DESK });
  await button(staff, /^Disputed/).click();
  await expect(shown(staff, /^1 case/)).toBeVisible();
  await staff.goto(`/cases/${defect.id}`);
  await expect(button(staff, "Uphold closure")).toBeVisible();
  await button(staff, "Uphold closure").click();
  await staff.getByLabel("Why it stays closed").fill("We checked it again, and it is firm");
  await send(staff, `Uphold the closure of case ${defect.caseNumber}`);
  await expect(shown(owner, "We checked it again, and it is firm").first()).toBeVisible();
  await expect(shown(owner, /^Waiting for/)).toHaveCount(0);
});

test("a duplicate links to the case that it repeats", async ({ page, site }) => {
  const [original, copy] = [await site.lodge(), await site.lodge()];
  await signIn(page, site.staff, `/cases/${copy.id}`);
  await button(page, "More").click();
  await button(page, "Close").click();
  await choice(page, "Duplicate").click();
  await button(page, /^Duplicate of/).click();
  await shown(page, `Case ${original.caseNumber}: Rocking tile`).click();
  await page.getByLabel("Note", { exact: true }).fill("Lodged twice");
  await send(page, `Close case ${copy.caseNumber}`);
  await button(page, `Open case ${original.caseNumber}`).click();
  await expect(page).toHaveURL(new RegExp(original.id));
});
