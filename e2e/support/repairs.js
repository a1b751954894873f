// The contractor's and the owner's halves of a repair, in a browser.

const { expect } = require("@playwright/test");
const { button, pickPhotos } = require("./browser");

/** From the contractor's list. */
async function markDone(page, job) {
  await button(page, job).click();
  await pickPhotos(page, 1, button(page, "Take after photo"));
  await expect(button(page, "Remove photo 1")).toBeVisible();
  await button(page, "Mark done").click();
  await expect(page.getByText("No jobs to do")).toBeVisible();
}

/** From a case, or from a list of one repair to confirm. */
async function reject(page, reason, photos = 0) {
  await button(page, /^Reject(:|$)/).click();
  await page.getByLabel("What is still wrong?").fill(reason);
  if (photos > 0) {
    await pickPhotos(page, photos);
    await expect(button(page, `Remove photo ${photos}`)).toBeVisible();
  }
  await button(page, "Reject repair").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

/** The case's timeline must read as `entries` do, each a text or a pattern that it contains. */
async function expectTimeline(page, entries) {
  const items = page.getByRole("list", { name: "Timeline" }).getByRole("listitem");
  await expect(items).toHaveCount(entries.length);
  await expect(items).toContainText(entries);
}

module.exports = { markDone, reject, expectTimeline };
