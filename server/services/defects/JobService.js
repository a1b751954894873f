// Everything that a contractor reads about work. It all comes from the contractor_jobs view.

const { z } = require("zod");
const { todayIn } = require("../../../rules/dates");
const { UNDER_REPAIR } = require("../../../rules/statusFlow");
const db = require("../../database");
const Conditions = require("../../database/Conditions");
const { readCursor, pageOf } = require("../../database/cursors");
const MessageCases = require("../messages/MessageCases");
const searchClause = require("./searchClause");

// The jobs_… indexes hold these same expressions.
const BLOCK = "split_part(j.unit_ref, ' ', 2)";
const IS_CLOSED = "(j.status = 'closed')";
const ORDER = [IS_CLOSED, "coalesce(j.visit_at, 'infinity')", "j.target_date", "j.id"];
const TO_DO = "j.status IN ('assigned', 'inProgress')";
const SORT_KEY = z.tuple([
  z.boolean(),
  z.union([z.literal("infinity"), z.iso.datetime().startsWith("2")]),
  z.iso.date().startsWith("2"),
  z.guid(),
]);
const SEARCHED = {
  caseNumber: "j.case_number",
  unitRef: "j.unit_ref",
  text: `searched_text(j.unit_ref, j.block, j.level,
    j.common_area, j.room, j.category, j.item, j.location_note, '[' || j.sticker || ']')`,
};

const sortKeyOf = (job) => [
  job.status === "closed",
  job.visitAt ?? "infinity",
  job.targetDate,
  job.id,
];

const heldBy = (caller) => new Conditions().oneOf("j.firm_id", caller.firmIds);

/** The caller's firms that a list is narrowed to. */
function firmsFor(caller, { developmentId, firmId, own }) {
  const sites = caller.memberships.filter(
    (site) => !developmentId || site.developmentId === developmentId,
  );
  return sites
    .flatMap(({ firmIds }) => firmIds)
    .filter((id) => (!firmId || id === firmId) && (!own || caller.worksFor(id)));
}

/**
 * SQL for the first jobs among those of several firms. An index gives the order within one firm only,
 * so each firm's first are read, and only the winners get their photos.
 */
const firstAmong = (firmIds, where, first) => `
  SELECT * FROM contractor_jobs j WHERE j.id = ANY(ARRAY(
    SELECT j.id FROM unnest(${where.value(firmIds)}::uuid[]) firm (id), LATERAL (
      SELECT j.id, j.status, j.visit_at, j.target_date FROM contractor_jobs j
      WHERE j.firm_id = firm.id AND ${where} ${first}) j ${first})) ${first}`;

/** SQL for today's date where job `j` is. */
function todayOf({ memberships }, where) {
  const days = memberships.map(({ timezone }) => todayIn(timezone));
  if (new Set(days).size === 1) return `${where.value(days[0])}::date`;
  const cases = memberships.map(
    ({ developmentId }, at) =>
      `WHEN ${where.value(developmentId)} THEN ${where.value(days[at])}::date`,
  );
  return `CASE j.development_id ${cases.join(" ")} END`;
}

const findWhere = async (where) =>
  (await db.row(`SELECT * FROM contractor_jobs j WHERE ${where}`, where.bind)) ?? null;

class JobService {
  /**
   * One page of the contractor's jobs: open ones first, by visit and then target. Closed ones, asked
   * for alone, come latest target first.
   */
  static async page(caller, query) {
    const { ids, messageId, status, mine, overdue, block, q, limit, cursor } = query;
    const [beyond, direction] = status === "closed" ? ["<", "DESC"] : [">", "ASC"];
    const firmIds = firmsFor(caller, query);
    if (firmIds.length === 0) return pageOf([], limit, sortKeyOf);
    // A search or a list of ids finds its few rows by another index, once for all firms.
    const byFirm = firmIds.length > 1 && !ids && !messageId && !q;
    const where = new Conditions();
    if (byFirm) where.add("true");
    else where.oneOf("j.firm_id", firmIds);
    if (mine) where.equals("j.contractor_id", caller.id);
    if (overdue)
      where.add(`NOT ${IS_CLOSED} AND ${TO_DO} AND j.target_date < ${todayOf(caller, where)}`);
    if (ids) where.oneOf("j.id", ids);
    if (messageId) where.add(`j.id IN (${MessageCases.openedBy(where.value(messageId))})`);
    if (status) where.equals(IS_CLOSED, status === "closed");
    if (block) where.equals(BLOCK, block);
    if (q) where.add(searchClause(where, q, SEARCHED));
    if (cursor) {
      // The index can only seek if a part of the order that the filter fixes is left out.
      const from = status ? 1 : 0;
      const key = readCursor(cursor, SORT_KEY).slice(from);
      where.add(`(${ORDER.slice(from)}) ${beyond} (${key.map((part) => where.value(part))})`);
    }
    const order = ORDER.map((part) => `${part} ${direction}`);
    const first = `ORDER BY ${order} LIMIT ${limit + 1}`;
    const sql = byFirm
      ? firstAmong(firmIds, where, first)
      : `SELECT * FROM contractor_jobs j WHERE ${where} ${first}`;
    const fetched = await db.rows(sql, where.bind);
    return pageOf(fetched, limit, sortKeyOf);
  }

  /** For each of the caller's firms that has any: its jobs still to do, the overdue, and the caller's. */
  static async workload(caller) {
    if (caller.firmIds.length === 0) return [];
    const where = heldBy(caller).add(TO_DO);
    return db.rows(
      `SELECT j.firm_id, count(*)::int AS open,
         count(*) FILTER (WHERE j.target_date < ${todayOf(caller, where)})::int AS overdue,
         count(*) FILTER (WHERE j.contractor_id = ${where.value(caller.id)})::int AS mine
       FROM contractor_jobs j WHERE ${where} GROUP BY j.firm_id`,
      where.bind,
    );
  }

  /** The job, or null unless one of this contractor's firms has it now. */
  static find(caller, id) {
    return findWhere(heldBy(caller).equals("j.id", id));
  }

  /** What any contractor given this defect would read. The caller must already reach it. */
  static preview(defectId) {
    return findWhere(new Conditions().equals("j.id", defectId));
  }

  /** The same for several. */
  static previews(ids) {
    return db.rows("SELECT * FROM contractor_jobs WHERE id = ANY($ids::uuid[])", { ids });
  }

  /**
   * The masked notes of jobs that came from this service, oldest first. A contractor's own come back
   * as they were typed: masked, they would show which words are the unit's names.
   */
  static notesOf(caller, jobs) {
    return db.rows(
      `SELECT id, defect_id, round, kind, at,
         CASE WHEN kind IN ('cantDo', 'markDone') AND EXISTS (SELECT FROM audit_entries a
           WHERE a.defect_id = n.defect_id AND a.action = n.kind AND a.at = n.at
             AND a.actor_id = $readerId) THEN text ELSE masked_text END AS shown_text
       FROM job_notes n
       WHERE defect_id = ANY($ids::uuid[]) AND NOT left_behind ORDER BY at`,
      { ids: jobs.map(({ id }) => id), readerId: caller.id },
    );
  }

  /** One row for each place and visit among the jobs still to do, and one for a place with no visit. */
  static schedule(caller) {
    const where = heldBy(caller);
    where.add(`NOT ${IS_CLOSED} AND j.status = ANY(${where.value(UNDER_REPAIR)})`);
    return db.rows(
      `SELECT timezone, unit_ref, block, common_area, level, target_date, visit_at
       FROM (SELECT j.timezone, j.unit_ref, j.block, j.common_area, j.level,
           min(j.target_date) AS target_date,
           array_agg(DISTINCT j.visit_at) FILTER (WHERE j.visit_at IS NOT NULL) AS visits
         FROM contractor_jobs j WHERE ${where} GROUP BY j.development_id, 1, 2, 3, 4, 5) place
       LEFT JOIN LATERAL unnest(visits) visit_at ON true`,
      where.bind,
    );
  }
}

module.exports = JobService;
