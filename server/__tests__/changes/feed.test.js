// The changes feed: who hears of what, what a wait costs, and what an old cursor gets.

const db = require("../../database");
const { WATCHED } = require("../../database/changeLog/watchedTables");
const { tableNames } = require("../../database/wholeTables");
const changeLogUpkeep = require("../../services/cron/changeLogUpkeep");
const SessionService = require("../../services/access/SessionService");
const { book, openSlot } = require("../support/bookings");
const { follow, kindsOf } = require("../support/changes");
const { defectIn, lodge, move } = require("../support/defects");
const { useServer } = require("../support/server");
const { makeSite } = require("../support/site");

useServer();

let site;
beforeEach(async () => (site = await makeSite()));

const ROLES = ["staff", "owner", "otherOwner", "contractor", "otherContractor"];

/** What each person of the site hears of `act`, leaving out those who hear nothing. */
async function heardOf(act) {
  const feeds = await Promise.all(ROLES.map((role) => follow(site[role])));
  await act();
  const heard = await Promise.all(feeds.map(async ({ news }, at) => [ROLES[at], await news()]));
  return Object.fromEntries(heard.filter(([, changes]) => changes.length > 0));
}

test("every table says who hears of a write to it, in database/changeLog/watchedTables.js", async () => {
  expect(Object.keys(WATCHED).sort()).toEqual((await tableNames()).sort());
});

test("a lodge reaches the unit's owner and staff, and nobody else", async () => {
  let id;
  const heard = await heardOf(async () => ({ id } = await lodge(site)));
  expect(Object.keys(heard)).toEqual(["staff", "owner"]);
  expect(heard.owner).toEqual([{ kind: "defect", id }]);
  expect(kindsOf(heard.staff)).toEqual(["defect", "message"]);
});

test("a contractor hears of a job that they gain, that changes and that they lose, then no more", async () => {
  const { staff, contractor, otherContractor } = site;
  const defect = await lodge(site);
  const feed = await follow(contractor);
  for (const [action, fields] of [
    ["assign", { contractorId: contractor.id }],
    ["reword", { note: "Under the sink" }],
    ["withholdPhoto", { storageKey: defect.photos[0].storageKey, withheld: true }],
    ["assign", { contractorId: otherContractor.id }],
  ]) {
    await move(staff, defect, action, fields).expect(200);
    expect(await feed.news()).toContainEqual({ kind: "defect", id: defect.id });
  }
  await move(otherContractor, defect, "start").expect(200);
  expect(await feed.news()).toEqual([]);
});

test("a waiting poll is answered by the write itself", async () => {
  const waiting = (await follow(site.owner)).next();
  const { id } = await lodge(site, { by: site.staff });
  expect(await waiting).toContainEqual({ kind: "defect", id });
});

test("a write that is rolled back is told to nobody", async () => {
  const failing = async () => {
    await db.rows("UPDATE units SET handover_status = 'signedOff'");
    throw new Error("Undone");
  };
  expect(await heardOf(() => expect(db.transaction(failing)).rejects.toThrow("Undone"))).toEqual(
    {},
  );
});

test("while nothing changes, polls make no queries", async () => {
  const feed = await follow(site.owner);
  const { cursor } = (await site.owner.get("/changes")).body;
  const idle = () => site.owner.get("/changes", { cursor, wait: 1 }).expect(200);
  await idle();
  const queries = jest.spyOn(db.sequelize, "query");
  expect((await idle()).body.changes).toEqual([]);
  expect(queries.mock.calls.filter(([sql]) => /change_log|sessions/.test(sql))).toEqual([]);
  queries.mockRestore();
  expect(await feed.news()).toEqual([]);
});

test("a booking reaches other owners only while they ask for slots", async () => {
  const slot = await openSlot(site);
  const calendar = await follow(site.otherOwner, { slots: true });
  const heard = await heardOf(() => book(site.owner, slot, site.unit).expect(201));
  expect(Object.keys(heard)).toEqual(["staff", "owner"]);
  expect(await calendar.news()).toEqual([{ kind: "slot" }]);
});

test("someone who is removed hears that, and nothing after it", async () => {
  const { staff, contractor, developmentId } = site;
  const defect = await defectIn(site, "done");
  const feed = await follow(contractor);
  const { memberships } = (await contractor.get("/me")).body.user;
  await staff.delete(`/memberships/${memberships[0].id}`).expect(200);
  await move(site.owner, defect, "confirm").expect(200);
  await staff.patch(`/developments/${developmentId}`, { name: "Renamed" }).expect(200);
  expect(await feed.news()).toEqual([{ kind: "access" }]);
});

test("a poll ends with its session", async () => {
  const { cursor } = (await site.owner.get("/changes")).body;
  const waiting = site.owner.get("/changes", { cursor }).then(({ status }) => status);
  await SessionService.closeAll(site.owner.id);
  expect(await waiting).toBe(401);
});

test("too many changes to list are told as all", async () => {
  const { id } = await lodge(site);
  const feed = await follow(site.staff);
  await db.rows(
    `INSERT INTO change_log.entries (kind, audience, ids)
     SELECT kind, audience, ARRAY[gen_random_uuid()]
     FROM change_log.entries, generate_series(0, 100) WHERE $id = ANY(ids)`,
    { id },
  );
  expect(await feed.news()).toEqual([{ kind: "all" }]);
});

test("the log is cut to its newest entries, and a cursor from before the cut gets all", async () => {
  const away = await follow(site.owner);
  await lodge(site);
  const present = await follow(site.owner);
  await db.rows("UPDATE units SET handover_status = 'signedOff' WHERE id = $id", site.unit);
  await changeLogUpkeep.run({ keep: 2 });

  expect(await db.rows("SELECT kind FROM change_log.entries")).toHaveLength(2);
  expect(await present.news()).toEqual([{ kind: "unit" }]);
  expect(await away.news()).toEqual([{ kind: "all" }]);
  expect(await away.news()).toEqual([]);
});

test("a cursor from another database gets all, and one that is no cursor is refused", async () => {
  const cursor = Buffer.from("99999999999:99999999999:").toString("base64url");
  const { body } = await site.owner.get("/changes", { cursor }).expect(200);
  expect(body.changes).toEqual([{ kind: "all" }]);
  await site.owner.get("/changes", { cursor: "yesterday" }).expect(422);
});
