// Tells staff, once, of each open case whose target, month or owner's notice is about to run out.

const { NEAR_MONTH_DAYS, NEAR_NOTICE_DAYS, NOTICE_DAYS } = require("../../../rules/clocks");
const { todayIn } = require("../../../rules/dates");
const { DUE_SOON_DAYS } = require("../../../rules/targets");
const db = require("../../database");
const announce = require("../messages/announce");

const CASES_AT_ONCE = 500;

/** By kind of message. A repair that is marked done has met its target. */
const CLOCKS = {
  targetNear: { endsOn: "d.due_on", days: DUE_SOON_DAYS, only: "d.status <> 'done'" },
  monthNear: { endsOn: "d.rectify_by", days: NEAR_MONTH_DAYS },
  noticeNear: { endsOn: `d.notice_on + ${NOTICE_DAYS}`, days: NEAR_NOTICE_DAYS },
};

/** Says whether there may be more. A case that someone is moving is left for the next run. */
async function warnOfSome(kind, developmentId, today) {
  const { endsOn, days, only = "true" } = CLOCKS[kind];
  const due = await db.rows(
    `WITH due AS (
       SELECT d.id, d.development_id, d.unit_id, ${endsOn} AS ends_on FROM defects d
       WHERE d.development_id = $developmentId AND d.due_on < 'infinity' AND ${only}
         AND ${endsOn} BETWEEN $today::date AND $today::date + ${days}
         AND NOT EXISTS (SELECT FROM clock_warnings w
           WHERE w.defect_id = d.id AND w.kind = $kind AND w.ends_on = ${endsOn})
       LIMIT ${CASES_AT_ONCE} FOR NO KEY UPDATE SKIP LOCKED
     ), noted AS (INSERT INTO clock_warnings SELECT id, $kind, ends_on FROM due)
     SELECT * FROM due`,
    { kind, developmentId, today },
  );
  await announce(
    due.map((defect) => ({ to: "staff", kind, defect, detail: { endsOn: defect.endsOn } })),
  );
  return due.length === CASES_AT_ONCE;
}

async function run(now = new Date()) {
  for (const { id, timezone } of await db.models.Development.findAll()) {
    for (const kind of Object.keys(CLOCKS)) {
      let more = true;
      while (more) more = await db.transaction(() => warnOfSome(kind, id, todayIn(timezone, now)));
    }
  }
}

// Hourly through the working day, since a list or a notice can be recorded with little time left.
module.exports = { name: "clockWarnings", schedule: "10 7-19 * * *", run };
