// The weekly report against one worked example, which crosses Singapore's midnight and two month ends.

const Papa = require("papaparse");
const { settings } = require("../../config/settings");
const db = require("../../database");
const weeklyReportMail = require("../../services/cron/weeklyReportMail");
const CaseHistory = require("../../services/history/CaseHistory");
const MailSender = require("../../services/mail/MailSender");
const mailKinds = require("../../services/mailKinds");
const { setClock } = require("../support/clock");
const { common, lodge, move, repair } = require("../support/defects");
const MailServer = require("../support/mailServer");
const { listsOf, reportOf } = require("../support/reports");
const { useServer } = require("../support/server");
const { addPerson, makeSite } = require("../support/site");

useServer();

const at = (day, time = "12:00:00") => setClock(`2026-${day}T${time}+08:00`);
const on = (day) => reportOf(site, `2026-${day}`);

let site, here;

beforeAll(async () => {
  site = await makeSite();
  here = { developmentId: site.developmentId };
  const { staff, owner, contractor: ace, otherContractor: bright } = site;
  const act = (...request) => move(...request).expect(200);
  const assign = (defect, { id }) => act(staff, defect, "assign", { contractorId: id });

  at("01-31", "23:59:59");
  await lodge(site);
  at("02-01", "00:00:00");
  const [reopened, reworked, slow] = [await lodge(site), await lodge(site), await lodge(site)];
  const late = await lodge(site, { by: site.otherOwner, unitId: site.otherUnit.id });
  at("02-02");
  for (const defect of [reopened, late, slow]) await assign(defect, ace);
  at("02-03");
  for (const defect of [reworked, slow]) await assign(defect, bright);
  at("02-04");
  await repair(bright, reworked);
  at("02-05");
  await act(owner, reworked, "reject", { note: "Still hollow" });
  at("02-06");
  await repair(ace, reopened);
  at("02-07", "23:59:59");
  await repair(bright, reworked);
  await act(owner, reopened, "confirm");
  at("02-08", "00:00:00");
  await act(owner, reworked, "confirm");
  at("02-10");
  const heldUp = await lodge(site, common(site));
  await assign(heldUp, ace);
  at("02-11");
  await act(ace, heldUp, "cantDo", { reason: "waitingForParts" });
  at("02-16", "00:00:00");
  await repair(ace, late);
  at("03-01", "00:00:00");
  await act(staff, slow, "setTarget", { targetDate: "2026-03-31", note: "Tiles on order" });
  at("03-02");
  await act(staff, reopened, "reopen", { note: "It failed again" });
  at("03-03");
  await act(staff, slow, "recordNotice", { noticeOn: "2026-03-02", noticeCents: 50_000 });
}, 60_000);

beforeEach(() => at("03-03"));
afterAll(() => jest.useRealTimers());

const holders = (staff, contractor, owner) => ({ staff, contractor, owner });

test.each([
  ["01-30", { lodged: 0, closed: 0, open: 0, items: [] }],
  ["01-31", { lodged: 1, closed: 0, open: 1 }],
  ["02-07", { weekStarting: "2026-02-01", lodged: 4, closed: 1, open: 4 }],
  ["02-08", { lodged: 0, closed: 2, open: 3, ages: { "0-7": 2, "8-30": 1, "31+": 0 } }],
  ["02-14", { lodged: 1, closed: 1, open: 4, overdue: 0 }],
  ["02-15", { closed: 0, overdueWith: holders(1, 0, 0) }],
  ["02-20", { clocks: { nearMonth: 0 } }],
  ["02-21", { clocks: { nearMonth: 1 } }],
  ["02-28", { overdueWith: holders(2, 1, 1), clocks: { nearMonth: 3, pastMonth: 0 } }],
  ["03-01", { overdueWith: holders(2, 0, 1), clocks: { nearMonth: 2, pastMonth: 1 } }],
  ["03-02", { open: 5, ages: { "31+": 0 }, clocks: { pastMonth: 4, underNotice: 0 } }],
  ["03-03", { overdue: 4, ages: { "31+": 1 }, clocks: { nearMonth: 1, underNotice: 1 } }],
])("the week ending %s", async (day, expected) => {
  expect(await on(day)).toMatchObject(expected);
});

test("a week's charts are as they stood, though a case has since been reopened", async () => {
  const { weeks, blocks, outsideBlocks, items, firms } = await on("02-28");
  expect(weeks.slice(-6).map(Object.values)).toEqual([
    // Lodged, closed, open and overdue.
    ["2026-01-24", 0, 0, 0, 0],
    ["2026-01-31", 1, 0, 1, 0],
    ["2026-02-07", 4, 1, 4, 0],
    ["2026-02-14", 1, 1, 4, 0],
    ["2026-02-21", 0, 0, 4, 3],
    ["2026-02-28", 0, 0, 4, 4],
  ]);
  expect(blocks.map(({ block, open, levels }) => [block, open, levels.at(-1)])).toEqual([
    ["12", 2, { level: 5, open: 2 }],
    ["14", 1, { level: 11, open: 1 }],
  ]);
  expect(outsideBlocks).toBe(1);
  expect(items).toEqual([{ category: "Floor", item: "Hollow tile", count: 5 }]);
  expect(firms).toMatchObject([
    { name: "Ace Tiling", open: 2, overdue: 2, repaired: 2, doneByTarget: 1, medianDays: 9 },
    { name: "Bright Paint", open: 1, overdue: 1, repaired: 1, doneByTarget: 1, medianDays: 4 },
  ]);
  expect(firms).toMatchObject([
    { repairsClosed: 1, fixedFirstTime: 1 },
    { repairsClosed: 1, fixedFirstTime: 0 },
  ]);
});

test.each(["02-07", "03-01", "03-03"])("each figure of %s equals its list", async (day) => {
  expect((await listsOf(site, await on(day))).length).toBeGreaterThan(80);
});

test("today turns at Singapore's midnight, agrees with the tiles, and is the latest week", async () => {
  at("03-03", "23:59:59");
  await site.staff.get("/weekly-report", { ...here, weekEnding: "2026-03-04" }).expect(422);
  at("03-04", "00:00:00");
  const { dashboard } = (await site.staff.get("/dashboard", here)).body;
  expect(await reportOf(site)).toMatchObject({
    weekEnding: "2026-03-04",
    open: dashboard.openDefects,
    overdue: dashboard.overdue,
    ages: { "31+": 4 },
  });
});

test("the export ends with the firm and the case's dates", async () => {
  const { text } = await site.staff.get("/exports/defects.csv", here).expect(200);
  const rows = Papa.parse(text, { skipEmptyLines: true }).data.map((row) => row.slice(18, 23));
  expect(rows).toEqual([
    ["firm", "assigned", "done", "first target", "one month"],
    ["", "", "", "2026-02-14", "2026-02-28"],
    ["Ace Tiling", "2026-02-02", "", "2026-02-15", "2026-03-01"],
    ["Bright Paint", "2026-02-03", "2026-02-07", "2026-02-15", "2026-03-01"],
    ["Bright Paint", "2026-02-03", "", "2026-02-15", "2026-03-01"],
    ["Ace Tiling", "2026-02-02", "2026-02-16", "2026-02-15", "2026-03-01"],
    ["Ace Tiling", "2026-02-10", "", "2026-02-24", "2026-03-10"],
  ]);
});

test("Monday's summary goes once to those who still want it", async () => {
  const smtp = await new MailServer().start();
  const choose = (person, wanted) => person.put("/weekly-report/mail", { ...here, wanted });
  const choice = async () => (await site.staff.get("/weekly-report/mail", here)).body.mail;
  try {
    expect(await choice()).toEqual({ wanted: false, available: false });
    settings.smtpUrl = smtp.url;
    const [changedMind, leaver] = [await addPerson("staff", here), await addPerson("staff", here)];
    await addPerson("staff", here);
    for (const person of [site.staff, changedMind, leaver]) await choose(person, true).expect(200);
    expect(await choice()).toEqual({ wanted: true, available: true });

    at("03-02", "08:00:00");
    await weeklyReportMail.run();
    await weeklyReportMail.run();
    await choose(changedMind, false).expect(200);
    await db.rows("UPDATE memberships SET ended_at = now() WHERE user_id = $id", { id: leaver.id });
    jest.useRealTimers();
    await MailSender.sendDue(mailKinds);

    expect(smtp.inbox.map(({ to }) => to)).toEqual([site.staff.email]);
    const [{ text }] = smtp.inbox;
    expect(text).toContain("held steady: 0 lodged, 0 closed, leaving 4 defects open.");
    expect(text).toContain("Overdue: 3. With staff: 2. With the contractor: 0. With the owner: 1.");
    expect(text).toContain(`developmentId=${site.developmentId}&weekEnding=2026-03-01`);
  } finally {
    settings.smtpUrl = undefined;
    await smtp.stop();
  }
});

test("the audit trail alone gives the same weeks, as an upgrade needs", async () => {
  const days = ["02-01", "02-02", "02-04", "02-05", "02-07", "02-11", "02-16", "02-28", "03-01"];
  const reports = () => Promise.all(days.map(on));
  const recorded = await reports();
  await CaseHistory.replay();
  expect(await reports()).toEqual(recorded);
});

test("a merged firm's past goes with it", async () => {
  const [ace, bright] = (await on("02-28")).firms;
  await site.staff.post(`/firms/${bright.firmId}/merge`, { intoId: ace.firmId }).expect(200);
  const report = await on("02-28");
  expect(report.firms).toMatchObject([{ name: "Ace Tiling", open: 3, repaired: 3, medianDays: 4 }]);
  await listsOf(site, report);
  expect((await on("03-03")).firms).toMatchObject([{ open: 4, repaired: 2, medianDays: 9 }]);
});
