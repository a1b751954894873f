// A visit that was agreed, and then upset by a closure, another firm or a new holiday.

const { settings } = require("../../config/settings");
const db = require("../../database");
const SlotService = require("../../services/bookings/SlotService");
const { defectIn, move } = require("../support/defects");
const MailServer = require("../support/mailServer");
const { useServer } = require("../support/server");
const { makeSite } = require("../support/site");

useServer();

// The 3rd in Singapore, and still the 2nd in UTC.
const VISIT = "2098-03-02T23:30:00.000Z";
let smtp, site, staff, owner, contractor, jobs;

beforeAll(async () => {
  smtp = await new MailServer().start();
  settings.smtpUrl = smtp.url;
});
afterAll(() => smtp.stop());

beforeEach(async () => {
  site = await makeSite();
  ({ staff, owner, contractor } = site);
  jobs = [await defectIn(site, "assigned"), await defectIn(site, "assigned")];
  for (const job of jobs) await move(staff, job, "setVisit", { visitAt: VISIT }).expect(200);
  for (const person of [staff, owner, contractor]) await person.post("/messages/read").expect(200);
  await db.rows("DELETE FROM mails");
});

async function unread(person, kind) {
  const { messages } = (await person.get("/messages").expect(200)).body;
  return messages.filter((each) => each.kind === kind && !each.readAt).map(({ text }) => text);
}
const isMailedAtOnce = async ({ id }) =>
  Boolean(await db.row("SELECT id FROM mails WHERE kind = 'change' AND about = $id", { id }));

describe("a job that leaves its visit", () => {
  test.each([
    ["closed", "close", () => ({ note: "Not a defect" })],
    ["reassigned", "assign", () => ({ firmId: site.otherContractor.firmId })],
    ["taken back", "takeBack", () => ({})],
    ["reopened", "reopen", () => ({ note: "Start again" })],
  ])("its firm is told at once when the visit's last job is %s", async (_how, action, fields) => {
    await move(staff, jobs[0], action, fields()).expect(200);
    expect(await unread(contractor, "visitOff")).toEqual([]);
    expect(await isMailedAtOnce(contractor)).toBe(false);

    await move(staff, jobs[1], action, fields()).expect(200);
    expect(await unread(contractor, "visitOff")).toEqual([
      expect.stringMatching(/^Your visit to Blk 12 #05-34 on .*3 Mar.*7:30 am is off\.$/),
    ]);
    expect(await isMailedAtOnce(contractor)).toBe(true);
    expect(await unread(owner, "visit")).toEqual([expect.stringContaining("cancelled")]);
    expect(await unread(site.otherContractor, "visitOff")).toEqual([]);
  });

  test("closing all of a visit's jobs together is one visit off", async () => {
    const ids = jobs.map(({ id }) => id);
    const request = { action: "close", requestId: ids[0], note: "Not defects", ids };
    await staff.post("/defects/bulk", request).expect(200);
    expect(await unread(contractor, "visitOff")).toEqual([expect.stringMatching(/^Your visit/)]);
  });
});

describe("a holiday that is added later", () => {
  const addHoliday = async (date) => {
    const holiday = { developmentId: site.developmentId, date, name: "Polling Day" };
    return (await staff.post("/holidays", holiday).expect(201)).body.holiday;
  };
  const flagsOf = (person) => unread(person, "visitOnHoliday");

  test("flags the visit to each side until it is moved", async () => {
    await addHoliday("2098-03-02");
    expect(await flagsOf(staff)).toEqual([]);

    await addHoliday("2098-03-03");
    for (const person of [staff, owner, contractor]) {
      expect(await flagsOf(person)).toEqual([expect.stringContaining("now fall on a holiday")]);
      expect(await isMailedAtOnce(person)).toBe(true);
    }
    const visitAt = "2098-03-05T02:00:00.000Z";
    await move(staff, jobs[0], "setVisit", { visitAt }).expect(200);
    expect(await flagsOf(owner)).toEqual([expect.stringMatching(/case 2.*holiday, Polling Day/)]);
    await move(staff, jobs[1], "setVisit", { visitAt }).expect(200);
    expect(await flagsOf(owner)).toEqual([]);
  });

  test("says so once, and takes it back when the holiday is removed", async () => {
    const { id } = await addHoliday("2098-03-03");
    await owner.post("/messages/read").expect(200);
    await SlotService.refreshAll();
    expect(await flagsOf(owner)).toEqual([]);

    await staff.delete(`/holidays/${id}`).expect(200);
    expect(await flagsOf(contractor)).toEqual([]);
    const { messages } = (await contractor.get("/messages").expect(200)).body;
    expect(messages[0].text).toMatch("no longer does");
  });
});
