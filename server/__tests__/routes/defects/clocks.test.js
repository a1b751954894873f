// A case's clocks: what is fixed at lodgement, the queue's filters, and who is warned.

const { SINGAPORE, addDays, addMonths, formatDay, todayIn } = require("../../../../rules/dates");
const db = require("../../../database");
const migration = require("../../../migrations/20270110051000-clocks");
const clockWarnings = require("../../../services/cron/clockWarnings");
const liabilityReminder = require("../../../services/cron/liabilityReminder");
const helpers = require("../../support/defects");
const { useServer } = require("../../support/server");
const { addPerson, makeSite } = require("../../support/site");

const { common, defectIn, lodge, lodgement, messagesOf, move, repair, reread } = helpers;

useServer();

const inDays = (days) => addDays(todayIn(SINGAPORE), days);
const set = ({ id }, column, day) =>
  db.rows(`UPDATE defects SET ${column} = $day WHERE id = $id`, { id, day });

async function casesWith({ staff, developmentId }, filter) {
  const { body } = await staff.get("/defects", { developmentId, [filter]: true }).expect(200);
  return body.defects.map(({ caseNumber }) => caseNumber).sort();
}

const ofKind = async (person, kind) =>
  (await person.get("/messages").expect(200)).body.messages.filter((each) => each.kind === kind);

test("moving the target moves neither the first target nor the month", async () => {
  const site = await makeSite();
  const defect = await lodge(site);
  await move(site.staff, defect, "setTarget", { targetDate: inDays(90) }).expect(200);
  const { body } = await site.owner.get(`/defects/${defect.id}`).expect(200);
  expect(body.defect).toMatchObject({
    targetDate: inDays(90),
    firstTargetDate: inDays(14),
    receivedOn: inDays(0),
    rectifyBy: addMonths(inDays(0), 1),
    noticeOn: null,
  });
});

test("the owner reads an assignment's note only if it explains a new target", async () => {
  const site = await makeSite();
  const defect = await lodge(site);
  const assign = (fields) =>
    move(site.staff, defect, "assign", { contractorId: site.contractor.id, ...fields }).expect(200);
  await assign({ targetDate: inDays(20), note: "Between us" });
  await assign({ targetDate: inDays(25), note: "Tiles on order", explainsTarget: true });
  const { body } = await site.owner.get(`/defects/${defect.id}`).expect(200);
  expect(body.defect.timeline.map(({ note }) => note)).toEqual([null, null, "Tiles on order"]);
});

test("staff alone may give an earlier day of receipt, within the last year", async () => {
  const site = await makeSite();
  const { staff, owner } = site;
  expect(await lodge(site, { by: staff, receivedOn: inDays(-9) })).toMatchObject({
    receivedOn: inDays(-9),
    rectifyBy: addMonths(inDays(-9), 1),
    targetDate: inDays(14),
  });
  for (const [person, days, status] of [
    [owner, -9, 403],
    [staff, 1, 422],
    [staff, -366, 422],
  ]) {
    const body = await lodgement(site, person, { receivedOn: inDays(days) });
    await person.post("/defects", body).expect(status);
  }
});

test("an open case is near its month for its last eight days, and past it the day after", async () => {
  const site = await makeSite();
  for (const days of [-1, 0, 7, 8]) await set(await lodge(site), "rectify_by", inDays(days));
  await set(await defectIn(site, "closed"), "rectify_by", inDays(-1));
  expect(await casesWith(site, "pastMonth")).toEqual([1]);
  expect(await casesWith(site, "nearMonth")).toEqual([2, 3]);
});

test("staff record an owner's notice, which the owner sees and the contractor does not", async () => {
  const site = await makeSite();
  const { staff, owner, contractor } = site;
  const defect = await defectIn(site, "assigned", { by: staff, receivedOn: inDays(-40) });
  const notice = { noticeOn: inDays(-2), noticeCents: 123_456 };
  const record = (person, fields) => move(person, defect, "recordNotice", { ...notice, ...fields });
  await record(owner).expect(403);
  await record(staff, { noticeOn: inDays(1) }).expect(422);
  await record(staff, { noticeOn: inDays(-41) }).expect(422);
  await move(staff, await lodge(site, common(site)), "recordNotice", notice).expect(403);
  await record(staff).expect(200);
  await record(staff).expect(200);

  const seen = (await owner.get(`/defects/${defect.id}`).expect(200)).body.defect;
  expect(seen).toMatchObject(notice);
  expect(seen.timeline.filter(({ action }) => action === "recordNotice")).toMatchObject([
    { detail: notice },
  ]);
  expect((await messagesOf(owner))[0]).toContain(`14 days end on ${formatDay(inDays(12))}`);
  expect((await contractor.get(`/jobs/${defect.id}`).expect(200)).text).not.toMatch(/notice/i);
  expect(await casesWith(site, "underNotice")).toEqual([1]);

  await move(staff, defect, "removeNotice", { note: "Wrong case" }).expect(200);
  expect(await casesWith(site, "underNotice")).toEqual([]);
});

test("whether a job met its target is settled when it is marked done", async () => {
  const site = await makeSite();
  const { staff, owner, contractor } = site;
  const [late, onTime] = [await defectIn(site, "assigned"), await defectIn(site, "assigned")];
  await move(staff, late, "setTarget", { targetDate: inDays(-1) }).expect(200);
  await move(staff, onTime, "setTarget", { targetDate: inDays(0) }).expect(200);
  for (const defect of [late, onTime]) await repair(contractor, defect);
  await move(staff, late, "setTarget", { targetDate: inDays(30) }).expect(200);
  await move(staff, onTime, "setTarget", { targetDate: inDays(-5) }).expect(200);
  expect(await casesWith(site, "doneByTarget")).toEqual([onTime.caseNumber]);

  await move(owner, onTime, "reject", { note: "Still loose" }).expect(200);
  expect(await casesWith(site, "doneByTarget")).toEqual([]);
});

test("a timeline keeps the name that its actor had then", async () => {
  const site = await makeSite();
  const defect = await defectIn(site, "assigned");
  for (const displayName of ["Second Name", "Third Name"]) {
    await db.models.User.update({ displayName }, { where: { id: site.staff.id } });
    await move(site.staff, defect, "chase").expect(200);
  }
  const { timeline } = await reread(site, defect);
  expect(timeline.slice(1).map(({ actorName }) => actorName)).toEqual([
    "Test staff",
    "Second Name",
    "Third Name",
  ]);
});

test("staff are warned once of each clock, by Singapore's day, until it is dealt with", async () => {
  const site = await makeSite();
  const { staff } = site;
  const defect = await defectIn(site, "assigned");
  await set(defect, "target_date", "2031-03-01");
  await set(defect, "rectify_by", "2031-03-05");
  await set(defect, "notice_cents = 100, notice_on", "2031-02-15");
  const kinds = ["targetNear", "monthNear", "noticeNear"];
  const warnings = async () => (await Promise.all(kinds.map((kind) => ofKind(staff, kind)))).flat();

  await clockWarnings.run(new Date("2031-02-25T15:59:59Z"));
  expect(await warnings()).toEqual([]);
  await clockWarnings.run(new Date("2031-02-25T16:00:00Z"));
  expect((await warnings()).map(({ text }) => text)).toEqual([
    expect.stringContaining("its target is 1 Mar 2031"),
    expect.stringContaining("ends on 5 Mar 2031"),
    expect.stringContaining("ends on 1 Mar 2031"),
  ]);

  await db.rows("UPDATE messages SET read_at = now() WHERE user_id = $id", { id: staff.id });
  await clockWarnings.run(new Date("2031-02-27T00:00:00Z"));
  await move(staff, defect, "setTarget", { targetDate: "2031-04-01" }).expect(200);
  expect((await warnings()).map(({ settled }) => settled)).toEqual([true, false, false]);

  await clockWarnings.run(new Date("2031-03-30T00:00:00Z"));
  await move(staff, defect, "close", { note: "Seen on site" }).expect(200);
  expect((await warnings()).map(({ settled }) => settled)).toEqual([true, true, true, true]);
});

test("owners are reminded 60 and 30 days before their own liability period ends", async () => {
  const site = await makeSite({ liabilityEndsOn: "2032-03-31" });
  const { staff, owner, otherOwner, otherUnit, developmentId } = site;
  await staff.patch(`/units/${otherUnit.id}`, { liabilityEndsOn: "2032-06-30" }).expect(200);
  async function remindedBy(instant, person = owner) {
    await liabilityReminder.run(new Date(instant));
    await db.rows("UPDATE messages SET read_at = now()");
    return (await ofKind(person, "liability")).length;
  }

  expect(await remindedBy("2032-01-30T15:59:59Z")).toBe(0);
  expect(await remindedBy("2032-01-30T16:00:00Z")).toBe(1);
  expect(await remindedBy("2032-02-29T15:59:59Z")).toBe(1);
  expect(await remindedBy("2032-02-29T16:00:00Z")).toBe(2);
  const latecomer = await addPerson("owner", { developmentId, unitId: site.unit.id });
  expect(await remindedBy("2032-03-20T01:00:00Z", latecomer)).toBe(1);
  expect(await remindedBy("2032-04-01T01:00:00Z")).toBe(2);
  expect(await messagesOf(latecomer)).toEqual([
    "The defects liability period for Blk 12 #05-34 ends on 31 Mar 2032. Lodge any defects by then.",
  ]);
  expect(await ofKind(otherOwner, "liability")).toEqual([]);
});

test("the migration works out from history what the server now stores", async () => {
  const site = await makeSite();
  const { staff, contractor, developmentId } = site;
  const target = (days) => (defect) =>
    move(staff, defect, "setTarget", { targetDate: inDays(days) }).expect(200);
  const done = (defect) => repair(contractor, defect);
  const reopen = (defect) =>
    move(staff, defect, "reopen", { note: "Back", targetDate: inDays(-2) }).expect(200);
  for (const history of [
    [],
    [done],
    [target(-1), done, target(30)],
    [target(3), done, target(-1)],
    [done, reopen],
    [done, reopen, done, target(9)],
  ]) {
    const defect = await defectIn(site, "assigned");
    for (const step of history) await step(defect);
  }
  const monthEnd = await lodge(site);
  await set(monthEnd, "rectify_by = '2027-02-28', received_on = $day, lodged_on", "2027-01-31");
  const facts = () =>
    db.rows(
      `SELECT first_target_date, received_on, rectify_by, done_by_target FROM defects
       WHERE development_id = $developmentId ORDER BY case_number`,
      { developmentId },
    );
  const stored = await facts();
  const met = stored.map(({ doneByTarget }) => doneByTarget);
  expect(met).toEqual([null, true, false, true, null, false, null]);

  const run = (sql) => db.sequelize.query(sql, { raw: true });
  const columns = "first_target_date received_on rectify_by done_by_target notice_on notice_cents";
  await run(`
    ALTER TABLE defects ${columns.split(" ").map((column) => `DROP ${column} CASCADE`)};
    DROP TABLE clock_warnings, liability_reminders, former_names;
    DROP FUNCTION name_at, keep_former_name CASCADE;
    CREATE INDEX defects_done_by_target ON defects (id)`);
  await migration.up(run);
  expect(await facts()).toEqual(stored);
});
