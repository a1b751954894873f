const {
  test,
  expect,
  button,
  expectAccessible,
  pickPhotos,
  shown,
  signIn,
} = require("../support/fixtures");

const reread = async (site, { id }) => (await site.staff.get(`/defects/${id}`)).defect;
const statusOf = (site, job) => async () => (await reread(site, job)).status;

test("acceptance check 7: mark done needs a photo", async ({ page, site }) => {
  const job = await site.lodge({ status: "inProgress" });
  await signIn(page, site.contractor);
  await expect(button(page, /^Rocking tile/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Rocking tile/).click();

  await button(page, "Mark done").click();
  await expect(page.getByRole("alert")).toHaveText(
    "Add at least one after photo to mark this job done.",
  );
  expect(await statusOf(site, job)()).toBe("inProgress");
  await expectAccessible(page);

  await pickPhotos(page, 1, button(page, "Take after photo"));
  await expect(button(page, "Open before photo 1")).toBeInViewport();
  await expect(button(page, "Remove photo 1")).toBeInViewport();
  await button(page, "Mark done").click();

  await expect.poll(statusOf(site, job)).toBe("done");
  expect((await reread(site, job)).timeline.at(-1)).toMatchObject({
    fromStatus: "inProgress",
    toStatus: "done",
    actorRole: "contractor",
    actorId: site.contractor.id,
  });
});

test("a unit is worked through with no signal: three taps for the first job, two for each after", async ({
  page,
  context,
  site,
}) => {
  const notes = ["By the door", "By the window", "By the hob"];
  const jobs = [];
  for (const locationNote of notes)
    jobs.push(await site.lodge({ status: "assigned", locationNote }));
  const fetchedAhead = (await Promise.all(jobs.map(site.copyKeyOf))).map((key) =>
    page.waitForResponse((reply) => reply.ok() && reply.url().includes(`${key}/full`)),
  );
  await signIn(page, site.contractor);
  for (const reply of await Promise.all(fetchedAhead)) await reply.finished();
  await context.setOffline(true);

  await button(page, /^Rocking tile/)
    .first()
    .click();
  for (const note of notes) {
    await expect(shown(page, note)).toBeVisible();
    await expect(button(page, "Open before photo 1").locator("img")).toBeVisible();
    await pickPhotos(page, 1, button(page, "Take after photo"));
    await expect(button(page, "Remove photo 1")).toBeVisible();
    await button(page, "Mark done").click();
  }
  await expect(shown(page, "No jobs to do")).toBeVisible();
  await page.getByRole("radio", { name: "3 Waiting for owner" }).click();
  await expect(shown(page, "Pending upload")).toHaveCount(3);

  await context.setOffline(false);
  for (const job of jobs) {
    await expect.poll(statusOf(site, job)).toBe("done");
    const actions = (await reread(site, job)).timeline.map(({ action }) => action);
    expect(actions).toEqual(["lodge", "assign", "start", "markDone"]);
  }
  await expect(shown(page, "Pending upload")).toHaveCount(0);
});
