// What a contractor reads, and how staff and owners check and adjust it.

const db = require("../../../database");
const OwnerNameService = require("../../../services/defects/OwnerNameService");
const { common, defectIn, messagesOf, move, reread } = require("../../support/defects");
const { useServer, request } = require("../../support/server");
const { makeSite } = require("../../support/site");

useServer();
let site, owner, staff, contractor;
beforeEach(async () => {
  site = await makeSite();
  ({ owner, staff, contractor } = site);
});

const jobOf = async ({ id }) => (await contractor.get(`/jobs/${id}`).expect(200)).body;
const search = async (query) =>
  (await contractor.get("/jobs", query)).body.jobs.map(({ id }) => id);

test("the view and the job hold exactly the agreed fields, and no table of people", async () => {
  const { job } = await jobOf(await defectIn(site, "assigned"));
  const fields = [
    "id",
    "caseNumber",
    "developmentName",
    "timezone",
    "unitRef",
    "block",
    "commonArea",
    "level",
    "room",
    "locationNote",
    "sticker",
    "unlisted",
    "category",
    "item",
    "status",
    "round",
    "targetDate",
    "visitAt",
    "pin",
    "plan",
    "photos",
  ];
  expect(Object.keys(job).sort()).toEqual([...fields, "planUrl"].sort());
  expect(Object.keys(job.photos[0])).toEqual([
    "storageKey",
    "phase",
    "round",
    "url",
    "thumbnailUrl",
  ]);
  expect(Object.keys(await db.row("SELECT * FROM contractor_jobs")).sort()).toEqual(
    [
      ...fields,
      "firmId",
      "contractorId",
      "developmentId",
      "blockedReason",
      "chasedAt",
      "access",
      "offeredTimes",
      "wantedTimes",
      "closedHow",
      "questions",
    ].sort(),
  );
  const { tables } = await db.row(
    `SELECT json_agg(table_name ORDER BY table_name) AS tables
     FROM information_schema.view_table_usage WHERE view_name = 'contractor_jobs'`,
  );
  expect(tables).toEqual(["defects", "developments", "media", "photos", "units"]);
});

test("a name learnt later is masked in all that was written before, and cannot be searched", async () => {
  const wording = {
    catalogueItemId: null,
    room: "lemon's study",
    locationNote: "Gap, see lemon",
  };
  const defect = await defectIn(site, "done", wording);
  await move(owner, defect, "reject", { note: "lemon says it still leaks" }).expect(200);
  expect(await search({ q: "lemon" })).toEqual([defect.id]);

  await OwnerNameService.remember([site.unit.id], "Lemon Yusof");
  const reply = await jobOf(defect);
  expect(JSON.stringify([reply, await messagesOf(contractor)])).not.toMatch(/lemon/i);
  expect(reply.notes).toMatchObject([{ kind: "reject", text: "[hidden] says it still leaks" }]);
  expect([await search({ q: "lemon" }), await search({ q: "GAP" })]).toEqual([[], [defect.id]]);
  expect(await reread(site, defect)).toMatchObject({ locationNote: "Gap, see lemon" });
});

test("a defect lodged while its owner's name changes is masked too", async () => {
  for (const name of ["apple", "tiger", "happy", "winter"]) {
    const [defect] = await Promise.all([
      defectIn(site, "assigned", { locationNote: `Key is with ${name}` }),
      OwnerNameService.remember([site.unit.id], name),
    ]);
    expect((await jobOf(defect)).job.locationNote).toBe("Key is with [hidden]");
  }
});

test("staff can reword the note and withhold a photo, on the record", async () => {
  const defect = await defectIn(site, "assigned", { locationNote: "My helper Nita is home" });
  const [photo] = (await jobOf(defect)).job.photos;
  const { storageKey } = defect.photos[0];
  await request().get(photo.url).expect(200);

  await move(owner, defect, "reword", { note: "x" }).expect(403);
  await move(staff, defect, "reword", { note: "Someone is home, 91234567" }).expect(200);
  await move(staff, defect, "withholdPhoto", { storageKey, withheld: true }).expect(200);
  const seen = await jobOf(defect);
  expect(seen.job).toMatchObject({ locationNote: "Someone is home, [hidden]", photos: [] });
  await owner.get(`/defects/${defect.id}/contractor-view`).expect(200, seen);
  await request().get(photo.url).expect(404);
  await request().get(photo.thumbnailUrl).expect(404);
  await contractor.get(`/media/${photo.storageKey}`).expect(404);

  const original = await reread(site, defect);
  expect(original).toMatchObject({
    locationNote: "My helper Nita is home",
    photos: [{ withheld: true }],
  });
  expect(original.timeline.slice(-2).map(({ action }) => action)).toEqual([
    "reword",
    "withholdPhoto",
  ]);

  await move(staff, defect, "reword", { note: "" }).expect(200);
  await move(staff, defect, "withholdPhoto", { storageKey, withheld: false }).expect(200);
  expect((await jobOf(defect)).job).toMatchObject({
    locationNote: "My helper [hidden] is home",
    photos: [{}],
  });
});

test("a job and its photos go out of reach with a reassignment or the membership", async () => {
  const [moved, kept] = [await defectIn(site, "assigned"), await defectIn(site, "assigned")];
  const urlOf = async (defect) => (await jobOf(defect)).job.photos[0].url;
  const [movedUrl, keptUrl] = [await urlOf(moved), await urlOf(kept)];

  await move(staff, moved, "assign", { contractorId: site.otherContractor.id });
  await request().get(movedUrl).expect(404);
  expect(await search()).toEqual([kept.id]);

  await db.models.Membership.update({ endedAt: new Date() }, { where: { userId: contractor.id } });
  await request().get(keptUrl).expect(404);
  expect([await search(), await messagesOf(contractor)]).toEqual([[], []]);
});

test("jobs page by visit and then target, and the export has one row a unit and visit", async () => {
  const jobWith = async (change, options) => {
    const defect = await defectIn(site, "assigned", options);
    await staff.patch(`/defects/${defect.id}`, change).expect(200);
    return defect.id;
  };
  const closed = (await defectIn(site, "closed")).id;
  const lobby = await jobWith({ targetDate: "2031-03-02" }, { ...common(site), level: -1 });
  const early = await jobWith({ targetDate: "2031-03-01" });
  const second = await jobWith({ visitAt: "2031-03-04T16:30:00Z", targetDate: "2031-04-02" });
  const first = await jobWith({ visitAt: "2031-03-04T16:30:00Z", targetDate: "2031-04-01" });

  const seen = [];
  let cursor;
  do {
    const { body } = await contractor.get("/jobs", { limit: 1, cursor }).expect(200);
    seen.push(body.jobs[0].id);
    cursor = body.nextCursor;
  } while (cursor);
  expect(seen).toEqual([first, second, early, lobby, closed]);
  expect(await search({ status: "closed" })).toEqual([closed]);
  expect(await search({ status: "open", block: "12" })).toEqual([first, second, early]);

  const { text } = await contractor.get("/exports/schedule.csv").expect(200);
  expect(text.trim().split("\r\n")).toEqual([
    "unit,date,time",
    '"Lift lobby, B1",2031-03-02,no visit set',
    "Blk 12 #05-34,2031-03-05,00:30",
  ]);

  for (const id of [early, first]) await move(staff, { id }, "close", { note: "Seen" }).expect(200);
  expect(await search({ status: "closed" })).toEqual([first, early, closed]);
});
