// A worker's list, job and dialogs stay whole on a phone, in each script, with text at 200%.

const { t } = require("../../rules/language");
const { inLanguage } = require("../../server/language");
const cutOffText = require("../screens/cutOffText");
const { test, expect, button, PHONE } = require("../support/fixtures");
const signInReading = require("./signInReading");

for (const language of ["ta", "bn", "ms", "zh"]) {
  test(`a job and its dialogs are whole with text at 200%: ${language}`, async ({
    pageOf,
    site,
  }) => {
    const said = (sentence) => inLanguage(language, () => t(sentence));
    await site.addPerson("contractor", { displayName: "Rahim Uddin", companyName: "Ace Tiling" });
    const job = await site.lodge({ status: "assigned" });
    const page = await pageOf(null, { locale: language, viewport: PHONE });
    const devtools = await page.context().newCDPSession(page);
    await devtools.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
    await signInReading(language, page, site.contractor);

    await expect(page.getByRole("radio", { name: said("My jobs") })).toBeVisible();
    await expect.poll(() => page.evaluate(cutOffText)).toEqual([]);

    await page.goto(`/jobs/${job.id}`);
    for (const opener of ["Can't do", "Ask or comment", "Offer times"]) {
      await button(page, said(opener)).click();
      await expect(page.getByRole("dialog")).toBeVisible();
      await expect.poll(() => page.evaluate(cutOffText), { message: opener }).toEqual([]);
      await button(page.getByRole("dialog"), said("Cancel")).click();
    }
  });
}
