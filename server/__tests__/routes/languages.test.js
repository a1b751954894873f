// Refusals, messages, searches and mail in the reader's language, and in English by default.

const { LANGUAGE_HEADER } = require("../../../rules/languageHeader");
const { settings } = require("../../config/settings");
const db = require("../../database");
const { defectIn, lodge, move, sendPhoto, upload } = require("../support/defects");
const MailServer = require("../support/mailServer");
const { AN_HOUR_LATER, collectMail, zoneAt } = require("../support/notices");
const { api, useServer } = require("../support/server");
const { makeSite } = require("../support/site");

useServer();

let smtp, site, staff, owner, contractor;

beforeEach(async () => {
  smtp = await new MailServer().start();
  settings.smtpUrl = smtp.url;
  await db.rows("UPDATE users SET mail_notices = false");
  site = await makeSite({ timezone: zoneAt(12) });
  ({ staff, owner, contractor } = site);
});
afterEach(() => smtp.stop());

const said = async (request, language) => (await request.set(LANGUAGE_HEADER, language)).body;

test("a refusal is English unless our own header names a language that we have", async () => {
  const job = await defectIn(site, "assigned");
  await contractor.patch("/me", { language: "bn" }).expect(200);
  const photoKeys = [await upload(contractor)];
  const early = () => move(contractor, job, "markDone", { photoKeys });

  const { body: english } = await early().set("Accept-Language", "zh");
  expect(english.error).toBe("This job is assigned. Start it before marking it done.");
  expect(await said(early(), "zh")).toEqual({
    ...english,
    error: "这个工单已派工。请先开工，再标为完工。",
  });
  for (const unknown of ["fr", "constructor", ""]) {
    expect(await said(early(), unknown)).toEqual(english);
  }
  expect((await said(owner.patch("/me", { phone: "soon" }), "zh")).error).toBe(
    "请输入电话号码，例如 9123 4567。",
  );
  expect((await said(owner.get("/jobs"), "ms")).error).toMatch(/^Akaun anda/);
});

test("requests that wait in one line each keep their own language", async () => {
  const languages = ["zh", "en", "ms", "en", "zh", "ms", "en", "ms", "zh", "en"];
  const errorsOf = (send) =>
    Promise.all(languages.map(async (each, index) => (await said(send(index), each)).error));
  const beginning = (words) => languages.map((each) => expect.stringMatching(words[each]));

  expect(await errorsOf(() => sendPhoto(owner, Buffer.from("not a photo")))).toEqual(
    beginning({ zh: /^这个文件/, en: /^That file/, ms: /^Fail itu/ }),
  );
  const signIn = (index) =>
    api().post("/auth/sign-in", { email: `nobody${index}@example.com`, password: "wrong" });
  expect(await errorsOf(signIn)).toEqual(
    beginning({ zh: /^电邮/, en: /^That email/, ms: /^E-mel/ }),
  );
});

test("a job keeps the catalogue's English, and is found by either language", async () => {
  const { id } = await defectIn(site, "assigned");
  const other = await lodge(site, { catalogueItemId: undefined, room: "Yard" });
  await move(staff, other, "assign", { contractorId: contractor.id }).expect(200);

  const found = async (q) => (await said(contractor.get("/jobs", { q }), "bn")).jobs;
  expect(await found("ফাঁপা")).toMatchObject([{ id, item: "Hollow tile", unlisted: false }]);
  expect(await found("hollow")).toMatchObject([{ id }]);
  expect(await found("অন্য কিছু")).toMatchObject([{ id: other.id, unlisted: true }]);
  const { defects } = await said(owner.get("/defects", { q: "厨房空鼓" }), "zh");
  expect(defects).toMatchObject([{ id }]);
});

test("a message follows its request, and a mail its reader's account", async () => {
  const { body } = await contractor.patch("/me", { language: "ms" }).expect(200);
  expect(body.user.language).toBe("ms");
  const { caseNumber } = await defectIn(site, "assigned");

  const textIn = async (language) =>
    (await said(contractor.get("/messages"), language)).messages[0].text;
  expect(await textIn("en")).toBe(`New job: Hollow tile at Blk 12 #05-34 (case ${caseNumber}).`);
  expect(await textIn("zh")).toBe(`新工单：Blk 12 #05-34 的“瓷砖空鼓”（个案 ${caseNumber}）。`);

  await db.rows(AN_HOUR_LATER);
  await api().post("/auth/forgot-password", { email: contractor.email }).expect(200);
  const mails = (await collectMail(smtp)).filter(({ to }) => to === contractor.email);
  expect(mails.map(({ text }) => text).sort()).toEqual([
    expect.stringContaining("Kerja baharu: Jubin berongga di Blk 12 #05-34"),
    expect.stringContaining("Pautan ini boleh digunakan sekali, dalam masa 1 jam."),
  ]);
  expect(mails[0].html).toContain('<html lang="ms">');
});

test("an invite to a newcomer has a line in each language", async () => {
  const invite = { developmentId: site.developmentId, role: "contractor", email: "a@example.com" };
  await staff.post("/invites", invite).expect(201);
  const { text } = (await collectMail(smtp)).find(({ to }) => to === invite.email);
  expect(text).toMatch(/see your jobs[^]*Ini jemputan anda/);
});

test("an account takes only our languages, and staff's only English", async () => {
  await owner.patch("/me", { language: "fr" }).expect(422);
  await staff.patch("/me", { language: "zh" }).expect(422);
  expect((await staff.get("/me")).body.user.language).toBe("en");
});
