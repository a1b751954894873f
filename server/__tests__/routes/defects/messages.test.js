// No hand-off is silent, and none floods its reader.

const { randomUUID } = require("node:crypto");
const { addDays, todayIn } = require("../../../../rules/dates");
const db = require("../../../database");
const confirmationReminder = require("../../../services/cron/confirmationReminder");
const contractorDigest = require("../../../services/cron/contractorDigest");
const { common, defectIn, lodge, messagesOf, move, reread } = require("../../support/defects");
const { follow } = require("../../support/changes");
const { useServer } = require("../../support/server");
const { makeSite } = require("../../support/site");

useServer();
let site, owner, staff, contractor;
beforeEach(async () => {
  site = await makeSite();
  ({ owner, staff, contractor } = site);
});

const CASE_1 = "Hollow tile at Blk 12 #05-34 (case 1)";
const readAll = (...people) => Promise.all(people.map((person) => person.post("/messages/read")));
const unreadOf = async (person) => {
  const { messages, unread } = (await person.get("/messages")).body;
  const texts = messages.filter(({ readAt }) => !readAt).map(({ text }) => text);
  expect(unread).toBe(texts.length);
  return texts;
};

test("whoever must act next is told", async () => {
  const defect = await defectIn(site, "done");
  expect(await unreadOf(staff)).toEqual([`New defect: ${CASE_1}.`]);
  expect(await unreadOf(contractor)).toEqual([`New job: ${CASE_1}.`]);
  expect(await unreadOf(owner)).toEqual([
    `${CASE_1} is marked done. Check it, then confirm or reject.`,
  ]);
  expect(await unreadOf(site.otherOwner)).toEqual([]);

  await readAll(staff, contractor);
  await move(owner, defect, "reject", { note: "Still hollow" });
  await move(contractor, defect, "cantDo", { reason: "noAccess" });
  expect(await unreadOf(contractor)).toEqual([`${CASE_1} came back for rework. “Still hollow”`]);
  expect(await unreadOf(staff)).toEqual([`The contractor can't do ${CASE_1}: no access.`]);
});

test("staff are told when common property is done", async () => {
  await defectIn(site, "done", common(site));
  expect(await unreadOf(staff)).toEqual([
    expect.stringMatching(/Lift lobby, Level 2 .* marked done/),
  ]);
});

test("many assignments and chases make one message each, until it is read", async () => {
  const ids = [];
  for (let i = 0; i < 7; i++) ids.push((await lodge(site)).id);
  const bulk = (action, fields) =>
    staff.post("/defects/bulk", { action, requestId: randomUUID(), ids, ...fields }).expect(200);
  await bulk("assign", { contractorId: contractor.id });
  await defectIn(site, "assigned");
  await bulk("chase", { note: "This week please" });
  expect(await unreadOf(contractor)).toEqual([
    "Staff are chasing several of your jobs at Blk 12 #05-34.",
    "8 new jobs at Blk 12 #05-34.",
  ]);
  expect((await contractor.get("/jobs")).body.notes).toHaveLength(7);

  await readAll(contractor);
  await defectIn(site, "assigned");
  expect(await unreadOf(contractor)).toEqual([expect.stringMatching(/^New job/)]);
});

test("a message counts the repairs that still wait, and is read once none does", async () => {
  const repairs = [];
  for (let i = 0; i < 5; i++) repairs.unshift(await defectIn(site, "done"));
  const judge = (defect) => move(staff, defect, "close", { note: "Checked" }).expect(200);
  const ready = async () => (await unreadOf(owner)).filter((text) => !/closed by/.test(text));
  expect(await ready()).toEqual(["5 repairs at Blk 12 #05-34 are ready for you to check."]);

  for (const defect of repairs.splice(0, 3)) await judge(defect);
  expect(await ready()).toEqual(["2 repairs at Blk 12 #05-34 are ready for you to check."]);
  const feed = await follow(owner);
  await move(owner, repairs[0], "reject", { note: "Still hollow" }).expect(200);
  expect(await feed.news()).toContainEqual({ kind: "message" });
  expect(await ready()).toEqual([`${CASE_1} is marked done. Check it, then confirm or reject.`]);

  await move(owner, repairs[1], "confirm").expect(200);
  expect(await ready()).toEqual([]);
  expect(await messagesOf(owner)).toContain(
    "Repairs at Blk 12 #05-34 were marked done, and no longer wait for you.",
  );
});

test("a message opens exactly its cases, and none that has gone to someone else", async () => {
  await defectIn(site, "assigned");
  await readAll(staff, contractor);
  const here = [await defectIn(site, "assigned"), await defectIn(site, "assigned")];
  const there = await defectIn(site, "assigned", {
    by: site.otherOwner,
    unitId: site.otherUnit.id,
  });
  async function opened(person, list, kind) {
    const { messages } = (await person.get("/messages")).body;
    const { id: messageId, text } = messages.find((each) => each.kind === kind);
    const { body } = await person.get(`/${list}`, { messageId }).expect(200);
    return [text, ...body[list].map(({ caseNumber }) => caseNumber).sort()];
  }
  expect(await opened(staff, "defects", "lodged")).toEqual([
    "3 new defects lodged at Tembusu Rise.",
    ...[...here, there].map(({ caseNumber }) => caseNumber),
  ]);

  await move(staff, here[0], "assign", { contractorId: site.otherContractor.id }).expect(200);
  expect(await opened(contractor, "jobs", "assigned")).toEqual([
    "2 new jobs at Tembusu Rise.",
    ...[here[1], there].map(({ caseNumber }) => caseNumber),
  ]);
});

test("chasing a done defect reminds the owner, without the note", async () => {
  const defect = await defectIn(site, "done");
  await readAll(owner, contractor);
  await staff.post(`/defects/${defect.id}/chase`, { note: "Slow owner" }).expect(200);
  expect(await unreadOf(owner)).toEqual([
    `Reminder: ${CASE_1} is waiting for you to confirm or reject.`,
  ]);
  expect(await unreadOf(contractor)).toEqual([]);
});

test("a job's notes follow it, and its earlier contractor keeps nothing of it", async () => {
  const defect = await defectIn(site, "done");
  await move(owner, defect, "reject", { note: "Grout is cracked" });
  await staff.post(`/defects/${defect.id}/chase`, { note: "By Friday" });
  await move(staff, defect, "assign", { contractorId: site.otherContractor.id });

  expect(await messagesOf(contractor)).toEqual([
    "1 job at Tembusu Rise went to another contractor.",
  ]);
  expect((await messagesOf(site.otherContractor)).sort()).toEqual([
    `${CASE_1} came back for rework. “Grout is cracked”`,
    `New job: ${CASE_1}.`,
    `Staff are chasing ${CASE_1}. “By Friday”`,
  ]);
});

test("both sides learn of a visit, in local time", async () => {
  const defect = await defectIn(site, "assigned");
  await readAll(contractor);
  await move(staff, defect, "setVisit", { visitAt: "2031-03-04T01:00:00Z" });
  const told = [`The visit for ${CASE_1} is set for Tue 4 Mar 2031, 9:00 am.`];
  expect([await unreadOf(owner), await unreadOf(contractor)]).toEqual([told, told]);
});

test("a departing contractor's unfinished jobs return to the queue", async () => {
  const [started, done] = [await defectIn(site, "inProgress"), await defectIn(site, "done")];
  await staff.delete(`/memberships/${contractor.membershipId}`).expect(200);
  expect(await reread(site, started)).toMatchObject({ status: "lodged", contractorId: null });
  expect(await reread(site, done)).toMatchObject({ status: "done" });
});

test("after three days the owner is reminded once, and nothing closes", async () => {
  const defect = await defectIn(site, "done");
  const remindedAfter = async (hours) => {
    await readAll(owner);
    await db.rows(
      "UPDATE defects SET waiting_since = now() - make_interval(hours => $hours) WHERE id = $id",
      { hours, id: defect.id },
    );
    await confirmationReminder.run();
    return (await unreadOf(owner)).length;
  };
  expect([await remindedAfter(71), await remindedAfter(73), await remindedAfter(900)]).toEqual([
    0, 1, 0,
  ]);
  expect((await reread(site, defect)).status).toBe("done");
});

test("the daily digest counts what is overdue or due within three days", async () => {
  for (const days of [-1, 0, 3, 4]) {
    const targetDate = addDays(todayIn("Asia/Singapore"), days);
    await move(staff, await lodge(site), "assign", { contractorId: contractor.id, targetDate });
  }
  await readAll(contractor);
  await contractorDigest.run();
  await contractorDigest.run();
  expect(await unreadOf(contractor)).toEqual([
    "Your jobs at Tembusu Rise: 1 overdue, 2 due within 3 days.",
  ]);
  expect(await unreadOf(site.otherContractor)).toEqual([]);
});
