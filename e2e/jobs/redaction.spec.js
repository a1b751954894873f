const fs = require("node:fs");
const sharp = require("sharp");
const { addDays, instantAt, SINGAPORE, todayIn } = require("../../rules/dates");
const { test, expect, button, openTab, pickPhotos, shown, signIn } = require("../support/fixtures");
const { makePhoto } = require("../support/photos");

const OWNER = {
  displayName: "Zhivago Quillfeather",
  email: "zq.marker@example.org",
  phone: "9876 1543",
};
const TEXT = `Gap of 3.5 mm. Ask ${OWNER.displayName} on ${OWNER.phone} or ${OWNER.email}`;
const IDENTITY = /zhivago|quillfeather|zq\.marker|9876 ?1543/i;

/** Everything that the page has stored, as text. Photos are read byte for byte. */
async function storedBy(page) {
  const stored = await page.evaluate(async () => {
    const settled = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const parts = [JSON.stringify(localStorage), JSON.stringify(sessionStorage)];
    for (const { name } of await indexedDB.databases()) {
      const database = await settled(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        const read = (method) => settled(database.transaction(store).objectStore(store)[method]());
        parts.push(...(await read("getAllKeys")));
        for (const value of await read("getAll")) {
          parts.push(JSON.stringify(value), await new Blob([value.bytes]).text());
        }
      }
      database.close();
    }
    for (const name of await caches.keys()) {
      const cache = await caches.open(name);
      for (const reply of await cache.matchAll()) parts.push(await reply.text());
    }
    return parts.join("\n");
  });
  return stored + JSON.stringify(await page.context().cookies());
}

function recordReplies(page) {
  const replies = [];
  page.on("requestfinished", (request) => {
    const read = async () => {
      const reply = await request.response();
      const headers = await reply.allHeaders();
      // Chromium does not keep a body that the page read as a blob, so images are fetched again.
      const source =
        headers["content-type"] === "image/jpeg" ? await page.request.get(reply.url()) : reply;
      return {
        url: reply.url(),
        text: JSON.stringify(headers) + (await source.body().catch(() => "")),
      };
    };
    if (request.url().startsWith("http")) replies.push(read());
  });
  return () => Promise.all(replies);
}

/** The first of these days that is not a public holiday. */
async function workingDay({ staff, developmentId }) {
  const { holidays } = await staff.get("/holidays", { developmentId });
  const days = [2, 3, 4, 5, 6].map((ahead) => addDays(todayIn(SINGAPORE), ahead));
  return days.find((day) => !holidays.some(({ date }) => date === day));
}

test("acceptance check 6: contractor redaction", async ({ page, site }) => {
  const owner = await site.addPerson("owner", { unitId: site.unit.id, ...OWNER });
  const tagged = sharp(await makePhoto()).withExif({ IFD0: { Artist: OWNER.displayName } });
  const photoKeys = [await owner.upload(await tagged.toBuffer())];
  const job = await site.lodge({ by: owner, status: "done", locationNote: TEXT, photoKeys });
  await site.move(owner, job, "reject", { note: `Still loose. ${TEXT}` });
  await site.move(site.staff, job, "chase", { note: `Hurry. ${TEXT}` });
  const day = await workingDay(site);
  await site.move(site.staff, job, "setVisit", { visitAt: instantAt(day, "09:00", SINGAPORE) });

  const replies = recordReplies(page);
  await signIn(page, site.contractor);
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "Export schedule").click(),
  ]);
  const csv = fs.readFileSync(await download.path(), "utf8");
  expect(csv.trim().split("\r\n")).toEqual(["unit,date,time", `Blk 12 #05-34,${day},09:00`]);

  await openTab(page, /Messages/);
  await expect(shown(page, /Hurry\. Gap of 3\.5 mm\. Ask \[hidden\]/)).toBeVisible();
  await openTab(page, "Jobs");
  await button(page, /^Rocking tile/).click();
  const masked = "Gap of 3.5 mm. Ask [hidden] on [hidden] or [hidden]";
  await expect(shown(page, `Still loose. ${masked}`).first()).toBeVisible();
  expect(await page.content()).not.toMatch(IDENTITY);
  await pickPhotos(page, 1);
  await expect(button(page, "Remove photo 1")).toBeVisible();
  await Promise.all([
    page.waitForResponse((reply) => reply.request().postData()?.includes("markDone")),
    button(page, "Mark done").click(),
  ]);

  await expect.poll(() => storedBy(page)).toContain(masked);
  const copyKey = await site.copyKeyOf(job);
  await expect.poll(() => storedBy(page)).toContain(`thumbnail-${copyKey}`);
  expect(await storedBy(page)).not.toContain(photoKeys[0]);
  expect(await storedBy(page)).not.toMatch(IDENTITY);
  const received = await replies();
  expect(received.some(({ url, text }) => url.includes(copyKey) && text.length > 2000)).toBe(true);
  expect(received.some(({ text }) => text.includes(masked))).toBe(true);
  expect(received.filter(({ text }) => IDENTITY.test(text)).map(({ url }) => url)).toEqual([]);
});

test("a job that goes to another contractor leaves nothing in the browser", async ({
  page,
  site,
}) => {
  const gone = await site.lodge({ status: "assigned", locationNote: "Behind the fridge" });
  const kept = await site.lodge({ status: "assigned", locationNote: "Beside the hob" });
  const [goneKey, keptKey] = await Promise.all([gone, kept].map(site.copyKeyOf));
  await signIn(page, site.contractor, `/jobs/${gone.id}`);
  await expect(shown(page, "Behind the fridge")).toBeVisible();
  await expect.poll(() => storedBy(page)).toContain("Behind the fridge");
  await expect.poll(() => storedBy(page)).toContain(`full-${goneKey}`);

  const other = await site.addPerson("contractor", { companyName: "Bright Paint" });
  await site.move(site.staff, gone, "assign", { contractorId: other.id });
  await page.goto("/jobs");

  const traces = new RegExp(`Behind the fridge|${goneKey}`);
  await expect.poll(async () => traces.test(await storedBy(page))).toBe(false);
  await expect.poll(() => storedBy(page)).toContain(`thumbnail-${keptKey}`);
});
