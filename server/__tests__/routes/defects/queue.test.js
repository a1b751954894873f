// The staff queue: filters, search, paging, bulk actions, figures and the export.

const { randomUUID } = require("node:crypto");
const Papa = require("papaparse");
const { addDays, todayIn } = require("../../../../rules/dates");
const db = require("../../../database");
const { common, defectIn, lodge, move, reread } = require("../../support/defects");
const { useServer } = require("../../support/server");
const { makeSite } = require("../../support/site");

useServer();

const inDays = (days) => addDays(todayIn("Asia/Singapore"), days);
const retarget = (site, defect, days) =>
  move(site.staff, defect, "setTarget", { targetDate: inDays(days) }).expect(200);

describe("a queue with one case of each kind", () => {
  let site, cases;
  const get = async (path, query) =>
    (await site.staff.get(path, { developmentId: site.developmentId, ...query }).expect(200)).body;
  const nameOf = ({ id }) => Object.keys(cases).find((name) => cases[name].id === id);
  const names = async (query) => (await get("/defects", query)).defects.map(nameOf);

  beforeAll(async () => {
    await lodge(await makeSite());
    site = await makeSite();
    const elsewhere = { by: site.otherOwner, unitId: site.otherUnit.id };
    cases = {
      closed: await defectIn(site, "closed"),
      lodged: await lodge(site, {
        ...elsewhere,
        catalogueItemId: null,
        room: "Yard",
        locationNote: "100% 漏水",
      }),
      soon: await defectIn(site, "inProgress"),
      late: await defectIn(site, "assigned", { locationNote: '=HYPERLINK(1)\n, "quoted"' }),
      done: await defectIn(site, "done"),
      rework: await defectIn(site, "done"),
      blocked: await defectIn(site, "assigned"),
      lobby: await defectIn(site, "assigned", { ...common(site), level: -2 }),
    };
    await retarget(site, cases.late, -3);
    await retarget(site, cases.soon, 3);
    await move(site.owner, cases.rework, "reject", { note: "No" }).expect(200);
    await move(site.contractor, cases.blocked, "cantDo", { reason: "wrongTrade" }).expect(200);
    const aged = { id: cases.lobby.id, day: inDays(-8) };
    await db.rows("UPDATE defects SET lodged_on = $day WHERE id = $id", aged);
  });

  const EVERY = ["late", "soon", "lodged", "done", "rework", "blocked", "lobby", "closed"];

  test.each([
    [{}, EVERY],
    [{ status: "open" }, EVERY.slice(0, -1)],
    [{ status: "closed" }, ["closed"]],
    [{ status: "inProgress" }, ["soon"]],
    [{ overdue: true }, ["late"]],
    [{ overdue: false }, EVERY.slice(1)],
    [{ dueSoon: true }, ["soon"]],
    [{ rework: true }, ["rework"]],
    [{ cantDo: true }, ["blocked"]],
    [{ block: "14" }, ["lodged"]],
    [{ room: "Yard" }, ["lodged"]],
    [{ category: "Common property" }, ["lobby"]],
    [{ isCommon: true, age: "8-30" }, ["lobby"]],
    [{ isCommon: true, age: "0-7" }, []],
    [{ doneByTarget: true }, ["done", "closed"]],
    [{ fixedFirstTime: true }, ["closed"]],
    [{ q: "3" }, ["soon"]],
    [{ q: "Case 4" }, ["late"]],
    [{ q: "blk 14 #11-01" }, ["lodged"]],
    [{ q: "漏水" }, ["lodged"]],
    [{ q: "%" }, ["lodged"]],
    [{ q: "LOBBY" }, ["lobby"]],
    [{ q: "' OR 1=1 --" }, []],
  ])("%j lists and counts the same cases, most urgent first", async (query, expected) => {
    expect(await names(query)).toEqual(expected);
    expect((await get("/defects/count", query)).count).toBe(expected.length);
    expect((await get("/defects/ids", query)).ids.map((id) => nameOf({ id }))).toEqual(expected);
  });

  test("filtering on who is waited for agrees with what each row says", async () => {
    const { defects } = await get("/defects");
    for (const waitingOn of ["staff", "contractor", "owner"]) {
      const expected = defects.filter((defect) => defect.waitingOn === waitingOn).map(nameOf);
      expect(expected).not.toEqual([]);
      expect(await names({ waitingOn })).toEqual(expected);
    }
  });

  test.each([1, 3, 8])("pages of %i give every case once", async (limit) => {
    const seen = [];
    let cursor;
    do {
      const page = await get("/defects", { limit, cursor });
      seen.push(...page.defects.map(nameOf));
      cursor = page.nextCursor;
    } while (cursor);
    expect(seen).toEqual(EVERY);
  });

  test("a row carries the first before photo and the latest after photo", async () => {
    const [row] = (await get("/defects", { status: "done" })).defects;
    expect(row.photos.map(({ phase }) => phase)).toEqual(["before", "after"]);
  });

  test("acceptance check 9: overdue dashboard", async () => {
    const { dashboard } = await get("/dashboard");
    expect(dashboard).toMatchObject({
      unitsHandedOver: 0,
      unitsTotal: 2,
      openDefects: 7,
      overdue: 1,
    });
    expect(dashboard.bookingsPerDay).toHaveLength(14);
    expect((await get("/defects", { overdue: true })).defects).toMatchObject([
      { daysRemaining: -3 },
    ]);
  });

  test("each contractor's figures", async () => {
    expect((await get("/contractor-figures")).contractorFigures).toMatchObject([
      { contractorName: "Ace Tiling", open: 6, overdue: 1, doneByTarget: 2, fixedFirstTime: 1 },
      { contractorName: "Bright Paint", open: 0, overdue: 0, doneByTarget: 0, fixedFirstTime: 0 },
    ]);
  });

  test("common property is counted by age, and levels can be marked inspected", async () => {
    const mark = (level, inspected) =>
      site.staff.put("/common-property/levels", {
        developmentId: site.developmentId,
        level,
        inspected,
      });
    await Promise.all([mark(-1, true), mark(3, true)]);
    await mark(3, false).expect(200);

    const { levels, ...groups } = (await get("/common-property")).commonProperty;
    const one = { all: 1, "0-7": 0, "8-30": 1, "31+": 0 };
    expect(groups).toEqual({ total: one, outstanding: one, pendingRectification: one });
    expect(levels.map(({ level }) => level)).toEqual([-2, -1, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
    expect(levels.filter(({ inspectedAt }) => inspectedAt)).toMatchObject([{ level: -1 }]);
  });

  test("the export follows the filters, in local time, with formulas kept as text", async () => {
    await move(site.staff, cases.late, "setVisit", { visitAt: "2031-03-04T01:00:00Z" }).expect(200);
    const query = { developmentId: site.developmentId, overdue: true };
    const { text } = await site.staff.get("/exports/defects.csv", query).expect(200);
    expect(text.startsWith(Papa.BYTE_ORDER_MARK)).toBe(true);
    expect(Papa.parse(text, { header: true, skipEmptyLines: true }).data).toMatchObject([
      {
        case: "4",
        note: '\'=HYPERLINK(1)\n, "quoted"',
        visit: "2031-03-04 09:00",
        "days remaining": "-3",
      },
    ]);
  });
});

describe("bulk actions", () => {
  let site;
  beforeEach(async () => {
    site = await makeSite();
  });
  const bulk = (defects, action, fields) =>
    site.staff.post("/defects/bulk", {
      action,
      requestId: randomUUID(),
      ids: defects.map(({ id }) => id),
      ...fields,
    });

  test("rows that can move do, the rest say why, and a repeat gives the same answer", async () => {
    const [open, closed] = [await lodge(site), await defectIn(site, "closed")];
    const foreign = await lodge(await makeSite());
    const request = { requestId: randomUUID(), contractorId: site.contractor.id };

    const { body } = await bulk([open, closed, foreign], "assign", request).expect(200);
    expect(body).toMatchObject({
      moved: 1,
      refused: [
        { id: closed.id, caseNumber: 2, code: "wrongStatus" },
        { id: foreign.id, caseNumber: null, code: "notFound" },
      ],
    });
    await bulk([open, closed, foreign], "assign", request).expect(200, body);
    expect((await reread(site, open)).timeline).toHaveLength(2);
  });

  test("each case goes to its category's usual contractor", async () => {
    const { developmentId, staff, otherContractor, owner } = site;
    const choose = ({ id }) =>
      staff.put("/usual-contractors", { developmentId, category: "Floor", contractorId: id });
    await choose(owner).expect(422);
    await choose(otherContractor).expect(200);
    const [floor, other] = [
      await lodge(site),
      await lodge(site, { catalogueItemId: null, room: "Yard" }),
    ];

    const { body } = await bulk([floor, other], "assign", { usual: true }).expect(200);
    expect(body.refused).toMatchObject([{ id: other.id, code: "noUsualContractor" }]);
    expect((await reread(site, floor)).contractorId).toBe(otherContractor.id);

    await choose({ id: null }).expect(200);
    const { body: left } = await staff.get("/usual-contractors", { developmentId }).expect(200);
    expect(left.usualContractors).toEqual([]);
  });

  test("rows in different states each keep their own fields", async () => {
    const [lodged, closed] = [await lodge(site), await defectIn(site, "closed")];
    await retarget(site, lodged, 5);
    await bulk([lodged, closed], "reopen", { note: "Check again" }).expect(200);
    expect(await reread(site, lodged)).toMatchObject({
      status: "lodged",
      daysRemaining: 5,
      round: 2,
    });
    expect(await reread(site, closed)).toMatchObject({
      status: "assigned",
      closedAt: null,
      round: 2,
    });
  });

  test("closed cases and jobs page on from where they stopped", async () => {
    const defects = [];
    while (defects.length < 3) defects.push(await defectIn(site, "assigned"));
    await bulk(defects, "close", { note: "Done" }).expect(200);
    for (const [person, list] of [
      [site.staff, "defects"],
      [site.contractor, "jobs"],
    ]) {
      const page = async (cursor) =>
        (await person.get(`/${list}`, { status: "closed", limit: 2, cursor })).body;
      const first = await page();
      const rest = await page(first.nextCursor);
      const numbers = [...first[list], ...rest[list]].map(({ caseNumber }) => caseNumber);
      expect([numbers.sort(), rest.nextCursor]).toEqual([[1, 2, 3], null]);
    }
  });

  test("more than 1,000 are refused whole", async () => {
    const many = Array.from({ length: 1001 }, () => ({ id: randomUUID() }));
    expect((await bulk(many, "chase").expect(422)).body.error).toMatch("1,000");
  });
});
