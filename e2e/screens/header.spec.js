const { test, expect, signIn, PHONE } = require("../support/fixtures");
const { makeSite } = require("../support/site");

const LONG_NAME =
  "The Residences at Upper Bukit Timah Nature Reserve Executive Condominium Phase 2";

test.use({ viewport: PHONE });

test("a long development name takes two lines of a phone's header", async ({ page, server }) => {
  const site = await makeSite(server, { name: LONG_NAME });
  await signIn(page, site.staff);
  const header = page.getByRole("heading", { level: 1 }).locator("..");
  await expect(header).toContainText(LONG_NAME);
  expect((await header.boundingBox()).height).toBe(60);
});
