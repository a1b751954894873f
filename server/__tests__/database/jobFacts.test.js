// The first release stored neither a chase nor whose a note was. Its history tells both.

const db = require("../../database");
const migration = require("../../migrations/20270107040500-job-facts");
const { defectIn, move } = require("../support/defects");
const { useServer } = require("../support/server");
const { makeSite } = require("../support/site");

useServer();

test("the migration works out from history what the server now stores", async () => {
  const site = await makeSite();
  const { staff, contractor, otherContractor } = site;
  const chase = [staff, "chase"];
  const cantDo = [contractor, "cantDo", { reason: "noAccess" }];
  const handOn = [staff, "assign", { contractorId: otherContractor.id }];
  const close = [staff, "close", { note: "Seen on site" }];
  for (const history of [
    [chase],
    [cantDo, chase],
    [chase, cantDo],
    [cantDo, chase, handOn],
    [chase, close],
  ]) {
    const defect = await defectIn(site, "assigned");
    for (const [person, ...request] of history) await move(person, defect, ...request).expect(200);
  }
  const facts = () =>
    db.rows(`SELECT d.chased_at, n.left_behind FROM defects d
      LEFT JOIN job_notes n ON n.defect_id = d.id ORDER BY d.case_number`);
  const stored = await facts();
  expect(stored.map(({ chasedAt }) => Boolean(chasedAt))).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
  expect(stored.map(({ leftBehind }) => leftBehind)).toEqual([null, false, false, true, null]);

  const run = (sql) => db.sequelize.query(sql, { raw: true });
  await run(
    "ALTER TABLE defects DROP chased_at CASCADE; ALTER TABLE job_notes DROP left_behind CASCADE",
  );
  await migration.up(run);
  expect(await facts()).toEqual(stored);
});
