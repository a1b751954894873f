// Signs in through the form of a browser that is in another language.

const { expect } = require("@playwright/test");
const { t } = require("../../rules/language");
const { inLanguage } = require("../../server/language");
const { button } = require("../support/browser");

module.exports = async function signInReading(language, page, { email, password }, path) {
  const said = (sentence) => inLanguage(language, () => t(sentence));
  await page.goto("/sign-in");
  await page.getByLabel(said("Email")).fill(email);
  await page.getByLabel(said("Password"), { exact: true }).fill(password);
  await button(page, said("Sign in")).click();
  await expect(page.getByRole("tablist")).toBeVisible();
  if (path) await page.goto(path);
};
