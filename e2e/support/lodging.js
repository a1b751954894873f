// Going through the lodging wizard in a browser.

const { expect } = require("@playwright/test");
const { button, pickPhotos } = require("./browser");

/** From the first step to the note, with the test site's own item. */
async function chooseRockingTile(page) {
  await button(page, "Kitchen").click();
  await button(page, "Floor").click();
  await button(page, /^Rocking tile/).click();
}

/** From the photo step to the end. `photos` is a count or their bytes. */
async function submitWithPhotos(page, photos) {
  await pickPhotos(page, photos);
  await expect(button(page, `Remove photo ${photos.length ?? photos}`)).toBeVisible();
  await button(page, "Review").click();
  await button(page, "Submit").click();
  await expect(button(page, "Same again")).toBeVisible();
}

async function lodgeRockingTile(page, { note = "Under the sink", photos = 1 } = {}) {
  await chooseRockingTile(page);
  await page.getByLabel("Location note").fill(note);
  await button(page, "Next").click();
  await submitWithPhotos(page, photos);
}

module.exports = { chooseRockingTile, submitWithPhotos, lodgeRockingTile };
