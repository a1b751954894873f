// Whatever happens to the cases, a past day's report and lists stay what the live queue gave that day.

const { SINGAPORE, addDays, instantAt } = require("../../../rules/dates");
const { mayAct } = require("../../../rules/statusFlow");
const { Chance } = require("../../seeders/Chance");
const { setClock } = require("../support/clock");
const { common, lodge, move, reread, upload } = require("../support/defects");
const { listsOf, reportOf } = require("../support/reports");
const { useServer } = require("../support/server");
const { makeSite } = require("../support/site");

useServer();
afterAll(() => jest.useRealTimers());

const STEPS = 150;
const note = "Hollow tile";

/** Each `[who, action, fields]` that might be tried on a defect. */
function movesOn(site, defect, day, chance) {
  const { staff, owner } = site;
  const workers = [site.contractor, site.otherContractor];
  const worker = workers.find(({ firmId }) => firmId === defect.firmId) ?? workers[0];
  const targetDate = addDays(day, Math.round(chance.between(-3, 5)));
  const moves = [
    [staff, "assign", { firmId: chance.pick(workers).firmId }],
    [staff, "setTarget", { targetDate, note }],
    [staff, "recordNotice", { noticeOn: day, noticeCents: 100 }],
    [staff, "comment", { to: chance.pick(["owner", "contractor"]), question: true, note }],
    [staff, chance.pick(["close", "reopen"]), { note }],
    [worker, "cantDo", { reason: "noAccess" }],
    [owner, "reject", { note }],
    [owner, "dispute", { note }],
    ...Array(4).fill([worker, "start"]),
    ...Array(6).fill([worker, "markDone"]),
    ...Array(3).fill([defect.isCommon ? staff : owner, "confirm"]),
  ];
  return moves.filter(
    ([{ role }, action, fields]) =>
      mayAct(action, role, defect) && !(defect.isCommon && [role, fields?.to].includes("owner")),
  );
}

test("random moves over two months", async () => {
  const site = await makeSite();
  const chance = new Chance("history");
  const [defects, seen] = [[], []];
  let day = "2026-01-20";

  for (let step = 1; step <= STEPS; step++) {
    setClock(instantAt(day, ["00:00", "12:00", "23:59"][(step - 1) % 3], SINGAPORE));
    if (step % 12 === 1) {
      defects.push(await lodge(site, defects.length % 4 === 3 ? common(site) : {}));
    } else {
      const defect = await reread(site, chance.pick(defects));
      const [person, action, fields] = chance.pick(movesOn(site, defect, day, chance));
      const photoKeys = action === "markDone" ? [await upload(person)] : undefined;
      await move(person, defect, action, { ...fields, photoKeys }).expect(200);
    }
    if (step % 7 === 0) await reportOf(site);
    if (step % 75 === 0) {
      const report = await reportOf(site);
      seen.push({ report, lists: await listsOf(site, report) });
    }
    if (step % 3 === 0) day = addDays(day, 1);
  }

  setClock(instantAt(day, "12:00", SINGAPORE));
  await Promise.all(
    defects.flatMap((defect) => [move(site.staff, defect, "reopen", { note }), reportOf(site)]),
  );
  await listsOf(site, await reportOf(site));
  expect(seen.at(-1).report.firms.some(({ repaired }) => repaired > 0)).toBe(true);
  for (const { report, lists } of seen) {
    expect(await reportOf(site, report.weekEnding)).toEqual(report);
    expect(await listsOf(site, report)).toEqual(lists);
  }
}, 120_000);
