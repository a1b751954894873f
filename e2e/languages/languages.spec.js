// Two people with no language in common, and what a browser downloads for each.

const { LANGUAGES, t, term } = require("../../rules/language");
const { inLanguage } = require("../../server/language");
const { test, expect, button, shown, openTab, pickPhotos } = require("../support/fixtures");
const signInReading = require("./signInReading");

const reading = (language) => (sentence, values) => inLanguage(language, () => t(sentence, values));
const [zh, ms, ta, bn] = ["zh", "ms", "ta", "bn"].map(reading);

/** The languages whose words have come in any script. It grows as the page loads more. */
function watchDownloads(page) {
  const seen = new Set();
  page.on("response", async (response) => {
    if (!response.url().endsWith(".js")) return;
    const script = await response.text().catch(() => "");
    const plain = script.replace(/\\u(\w{4})/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
    for (const language of ["zh", "ms", "ta", "bn"]) {
      if (plain.includes(inLanguage(language, () => term("Hollow tile")))) seen.add(language);
    }
  });
  return () => [...seen];
}

async function switchTo(page, language, from) {
  await button(page, new RegExp(`^${from("Language")}`)).click();
  await page.getByRole("radio", { name: LANGUAGES[language] }).click();
}

test("an owner picks an item in Chinese, and the worker reads it in Bengali", async ({
  pageOf,
  site,
}) => {
  const owner = await pageOf(null, { locale: "zh-SG" });
  await signInReading("zh", owner, site.owner, "/lodge");
  await expect(owner.locator("html")).toHaveAttribute("lang", "zh");
  await button(owner, /^厨房/).click();
  await button(owner, /^地面(?! ›)/).click();
  await button(owner, /^瓷砖空鼓/).click();
  await owner.getByLabel(zh("Location note (optional)")).fill("水槽下面");
  await button(owner, zh("Next")).click();
  await pickPhotos(owner, 1, button(owner, zh("Choose photos")));
  await expect(button(owner, zh("Remove photo {number}", { number: 1 }))).toBeVisible();
  await button(owner, zh("Review")).click();
  await button(owner, zh("Submit")).click();

  const lodged = async () => (await site.owner.get("/defects")).defects;
  await expect.poll(lodged).toMatchObject([{ room: "Kitchen", item: "Hollow tile" }]);
  const [defect] = await lodged();
  await site.move(site.staff, defect, "assign", { contractorId: site.contractor.id });
  await site.move(site.owner, defect, "comment", { to: "contractor", ready: "markedWithTape" });

  const worker = await pageOf(null, { locale: "bn-BD" });
  await signInReading("bn", worker, site.contractor, `/jobs/${defect.id}`);
  const read = ["ফাঁপা টাইলস", "Hollow tile", "水槽下面"];
  for (const text of [...read, "টেপ দিয়ে চিহ্ন দেওয়া আছে।", "It is marked with tape."]) {
    await expect(shown(worker, text).first()).toBeVisible();
  }
  await worker.goto("/messages");
  await expect(shown(worker, /নতুন কাজ: .*ফাঁপা টাইলস/)).toBeVisible();
  expect((await site.contractor.get("/me")).user.language).toBe("bn");

  await openTab(worker, bn("Account"));
  await switchTo(worker, "ms", bn);
  await openTab(worker, ms("Messages"));
  await expect(shown(worker, /Kerja baharu: Jubin berongga/)).toBeVisible();
});

test("only the language in use is downloaded, and it opens offline", async ({
  page,
  context,
  site,
}) => {
  const downloaded = watchDownloads(page);
  await page.goto("/sign-in");
  await page.getByLabel("Email").fill(site.contractor.email);
  expect(downloaded()).toEqual([]);

  await context.setOffline(true);
  await switchTo(page, "ta", reading("en"));
  await expect(shown(page, /could not be downloaded/)).toBeVisible();
  await context.setOffline(false);
  await switchTo(page, "ta", reading("en"));
  await expect(page.getByLabel(ta("Email"))).toHaveValue(site.contractor.email);

  await signInReading("ta", page, site.contractor);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await page.reload();
  await expect(page.getByRole("tab", { name: ta("Jobs") })).toBeVisible();
  expect(downloaded()).toEqual(["ta"]);
});

test("staff have English once signed in", async ({ pageOf, site }) => {
  const page = await pageOf(null, { locale: "ms-SG" });
  await signInReading("ms", page, site.staff);
  await expect(page.getByRole("tab", { name: "Dashboard" })).toBeVisible();

  const downloaded = watchDownloads(page);
  await page.goto("/account");
  await expect(button(page, /^Name and phone/)).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "en");
  expect(downloaded()).toEqual([]);
});
