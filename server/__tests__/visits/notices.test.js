// Mailed notices and reminders, against a real SMTP server.

const { randomUUID } = require("node:crypto");
const { addDays, instantAt, todayIn } = require("../../../rules/dates");
const { settings } = require("../../config/settings");
const db = require("../../database");
const { quietUntil } = require("../../services/notices/mailHours");
const { book, openSlot } = require("../support/bookings");
const { defectIn, lodge, move } = require("../support/defects");
const MailServer = require("../support/mailServer");
const { AN_HOUR_LATER, collectMail, setHour, zoneAt } = require("../support/notices");
const { useServer } = require("../support/server");
const { addPerson, makeSite } = require("../support/site");

useServer();

const COMING = "2098-03-03T10:00:00+08:00";
let smtp, site, staff, owner, contractor;

beforeEach(async () => {
  smtp = await new MailServer().start();
  settings.smtpUrl = smtp.url;
  await db.rows("UPDATE users SET mail_notices = false");
  await db.rows("TRUNCATE mails, mail_pause, holidays");
  site = await makeSite({ timezone: zoneAt(12) });
  ({ staff, owner, contractor } = site);
  await staff.patch("/me", { mailNotices: false }).expect(200);
});
afterEach(() => smtp.stop());

const mail = () => collectMail(smtp);
const recipients = async () => (await mail()).map(({ to }) => to).sort();
const anHourLater = () => db.rows(AN_HOUR_LATER);
const aDayLater = () => db.rows("UPDATE mails SET due_at = due_at - interval '1 day'");

async function letRetriesFallDue() {
  await db.rows("UPDATE mails SET due_at = now() WHERE state = 'queued'");
  await db.rows("UPDATE mail_pause SET until = now()");
}

test("mail that can wait goes between 08:00 and 21:00", () => {
  const next = (time) => quietUntil("Asia/Singapore", new Date(`2027-01-11T${time}+08:00`));
  expect([next("08:00"), next("20:59")]).toEqual([null, null]);
  expect(next("07:59")).toEqual(new Date("2027-01-11T08:00+08:00"));
  expect(next("21:00")).toEqual(new Date("2027-01-12T08:00+08:00"));
});

test("unread messages are mailed after an hour, joined, each with its link, and only once", async () => {
  const defect = await defectIn(site, "assigned");
  expect(await mail()).toEqual([]);
  await anHourLater();
  await move(staff, defect, "chase", { note: "Gap <b>here</b>" }).expect(200);

  const [{ to, text, html, headers }, ...others] = await mail();
  expect([to, others]).toEqual([contractor.email, []]);
  expect(headers).toContain("You have 2 unread messages");
  for (const message of (await contractor.get("/messages")).body.messages) {
    expect(text).toContain(message.text);
    expect(html).toContain(`/messages?open=${message.id}"`);
  }
  expect(html).not.toContain("<b>");
  expect(text).toContain("/account");

  await Promise.all([anHourLater(), aDayLater()]);
  expect(await mail()).toEqual([]);
});

test("a second mail waits for the next day", async () => {
  await defectIn(site, "assigned");
  await anHourLater();
  expect(await mail()).toHaveLength(1);
  await defectIn(site, "assigned");
  await anHourLater();
  expect(await mail()).toEqual([]);
  await aDayLater();
  expect((await mail()).map(({ text }) => text)).toEqual([expect.stringContaining("2 new jobs")]);
});

test("news that keeps coming does not put the mail off", async () => {
  await defectIn(site, "assigned");
  await anHourLater();
  await defectIn(site, "assigned");
  expect(await recipients()).toEqual([contractor.email]);
});

test("nothing is mailed that was read or overtaken, or to someone who opted out or left", async () => {
  await defectIn(site, "closed");
  await contractor.post("/messages/read").expect(200);
  const { otherContractor } = site;
  await move(staff, await lodge(site), "assign", { contractorId: otherContractor.id }).expect(200);
  await staff.delete(`/memberships/${otherContractor.membershipId}`).expect(200);
  await anHourLater();
  expect(await mail()).toEqual([]);

  const { body } = await staff.patch("/me", { mailNotices: true }).expect(200);
  expect(body.user).toMatchObject({ mailNotices: true, canBeMailed: true });
  expect(await recipients()).toEqual([staff.email]);
});

test("news that joins an overtaken message still waits its hour", async () => {
  await contractor.patch("/me", { mailNotices: false }).expect(200);
  await defectIn(site, "closed");
  await anHourLater();
  expect(await mail()).toEqual([]);
  await defectIn(site, "done");
  expect(await mail()).toEqual([]);
  await anHourLater();
  expect(await recipients()).toEqual([owner.email]);
});

test("a mail waits for the morning, even one that an outage held into the night", async () => {
  await defectIn(site, "assigned");
  await anHourLater();
  await setHour(site, 22);
  expect(await mail()).toEqual([]);

  await setHour(site, 19);
  await smtp.stop();
  expect(await mail()).toEqual([]);
  await smtp.start();
  await setHour(site, 22);
  await letRetriesFallDue();
  expect(await mail()).toEqual([]);

  await setHour(site, 8);
  await letRetriesFallDue();
  expect(await recipients()).toEqual([contractor.email]);
});

test("a refused address holds up no other, and staff are shown it", async () => {
  await defectIn(site, "done");
  await anHourLater();
  smtp.replies.to = (address) => address === owner.email && "550 5.1.1 No such user";
  expect(await recipients()).toEqual([contractor.email]);
  const { body } = await staff.get(`/units/${site.unit.id}/owners`).expect(200);
  expect(body.owners).toMatchObject([{ mailing: "failed" }]);
});

test("a change to a visit is mailed at once, at night too, and not again", async () => {
  const ids = [(await defectIn(site, "assigned")).id, (await defectIn(site, "assigned")).id];
  await contractor.post("/messages/read").expect(200);
  await setHour(site, 2);
  const request = { action: "setVisit", requestId: randomUUID(), ids, visitAt: COMING };
  await staff.post("/defects/bulk", request).expect(200);
  expect(await recipients()).toEqual([owner.email, contractor.email].sort());

  await move(owner, { id: ids[0] }, "askOtherTimes", { callOff: true }).expect(200);
  expect(await mail()).toMatchObject([
    { to: contractor.email, text: expect.stringContaining("cancelled") },
  ]);

  await Promise.all([setHour(site, 12), anHourLater()]);
  expect(await recipients()).toEqual([contractor.email]);
});

test("a booking that staff make is mailed at once, and recalled the day before", async () => {
  await db.rows("UPDATE developments SET timezone = 'Asia/Singapore'");
  const slot = await openSlot(site);
  await book(staff, slot, site.unit).expect(201);
  expect(await mail()).toMatchObject([
    { to: owner.email, text: expect.stringContaining("staff booked") },
  ]);

  await setHour(site, 12);
  await db.rows("UPDATE slots SET starts_at = now() + interval '1 day' WHERE id = $id", {
    id: slot.id,
  });
  const [{ to, text }] = await mail();
  expect(to).toBe(owner.email);
  expect(text).toMatch(/Key collection for Blk 12 #05-34.*\/appointments/s);
  expect(await mail()).toEqual([]);
});

test("tomorrow's visits are recalled once, to the unit's owners and to whoever does the job", async () => {
  const { developmentId, unit } = site;
  const coOwner = await addPerson("owner", { developmentId, unitId: unit.id });
  await addPerson("contractor", { developmentId, companyName: "Ace Tiling" });
  const zone = zoneAt(12);
  const visitIn = async (days, time) => {
    const visitAt = instantAt(addDays(todayIn(zone), days), time, zone);
    await move(staff, await defectIn(site, "assigned"), "setVisit", { visitAt }).expect(200);
  };
  await visitIn(1, "09:30");
  await visitIn(1, "09:30");
  await visitIn(2, "11:00");
  await db.rows("TRUNCATE mails");

  const mails = await mail();
  expect(mails.map(({ to }) => to).sort()).toEqual(
    [owner, coOwner, contractor].map(({ email }) => email).sort(),
  );
  for (const { text } of mails) expect(text.match(/\d+:\d\d [ap]m/g)).toEqual(["9:30 am"]);
  expect(mails.find(({ to }) => to === contractor.email).text).toContain("/day?date=");
  expect(await mail()).toEqual([]);
});
