const { countPixels, photoSaying } = require("../../server/__tests__/support/writing");
const { test, expect, button, shown, signIn } = require("../support/fixtures");

/** Opens the first photo's covers, and gives the place on screen of a point on the photo. */
async function openCovers(page) {
  await button(page, "Cover before photo 1").click();
  const photo = page.getByRole("dialog").getByRole("img", { name: "Before photo 1" });
  await expect(photo.locator("img")).toHaveJSProperty("naturalWidth", 640);
  await photo.click({ trial: true });
  const { x, y, width, height } = await photo.boundingBox();
  return (across, down) => [x + across * width, y + down * height];
}

test("an owner drags a cover over a photo, and staff take off the reader's", async ({
  page,
  pageOf,
  site,
}) => {
  const photoKeys = [await site.owner.upload(await photoSaying(["Devi 9123 4567"]))];
  const job = await site.lodge({ status: "assigned", photoKeys });
  const path = `/cases/${job.id}/contractor-view`;
  async function contractorGets() {
    const { url } = (await site.contractor.get(`/jobs/${job.id}`)).job.photos[0];
    const reply = await page.request.get(url);
    if (!reply.ok()) return null;
    const counts = Object.entries(await countPixels(await reply.body()));
    return counts.filter(([, count]) => count > 0).map(([name]) => name);
  }

  await signIn(page, site.owner, path);
  await expect(shown(page, "1 part covered")).toBeVisible({ timeout: 60_000 });
  await expect.poll(contractorGets).toEqual(["crack"]);
  const at = await openCovers(page);
  await page.mouse.move(...at(0.25, 0.99));
  await page.mouse.down();
  await page.mouse.move(...at(-0.05, -0.2), { steps: 30 });
  await page.mouse.up();
  await button(page, "Save covers").click();
  await expect(shown(page, "2 parts covered")).toBeVisible();
  await expect.poll(contractorGets).toEqual([]);

  const desk = await pageOf(site.staff, { path });
  await desk.mouse.click(...(await openCovers(desk))(0.7, 0.5));
  await button(desk, "Choose from a list").click();
  await expect(desk.getByRole("checkbox", { name: /^Uncover 1/ })).toBeChecked();
  await desk.getByRole("checkbox", { name: "Uncover 2, middle left" }).click();
  await button(desk, "Save covers").click();
  await expect.poll(contractorGets).toEqual(["ink", "crack"]);
});

test("a photo that is still being read says so, and then shows", async ({ page, site }) => {
  const job = await site.lodge({ status: "assigned" });
  await page.route(/\/media\/[\w-]+\/(full|thumbnail)/, (route) => route.fulfill({ status: 503 }));
  await page.route(/\/media\/[\w-]+$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), checking: true } });
  });
  await signIn(page, site.contractor, `/jobs/${job.id}`);
  await expect(shown(page, "Checking photo").first()).toBeVisible();

  await page.unrouteAll({ behavior: "ignoreErrors" });
  await expect(shown(page, "Checking photo")).toHaveCount(0, { timeout: 60_000 });
  await expect(button(page, /^Open/).locator("img").first()).toHaveJSProperty("complete", true);
});
