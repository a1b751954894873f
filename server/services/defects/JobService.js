// Everything that a contractor reads about work. It all comes from the contractor_jobs view.

const { z } = require("zod");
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
const SORT_KEY = z.tuple([
  z.boolean(),
  z.union([z.literal("infinity"), z.iso.datetime().startsWith("2")]),
  z.iso.date().startsWith("2"),
  z.guid(),
]);
const SEARCHED = {
  caseNumber: "j.case_number",
  text: `searched_text(j.unit_ref, j.block, j.level,
    j.common_area, j.room, j.category, j.item, j.location_note)`,
};

const sortKeyOf = (job) => [
  job.status === "closed",
  job.visitAt ?? "infinity",
  job.targetDate,
  job.id,
];

const heldBy = (caller) =>
  new Conditions()
    .equals("j.contractor_id", caller.id)
    .oneOf("j.development_id", caller.developmentIds);

const findWhere = async (where) =>
  (await db.row(`SELECT * FROM contractor_jobs j WHERE ${where}`, where.bind)) ?? null;

class JobService {
  /**
   * One page of the contractor's jobs: open ones first, by visit and then target. Closed ones, asked
   * for alone, come latest target first.
   */
  static async page(caller, { ids, messageId, status, developmentId, block, q, limit, cursor }) {
    const [beyond, direction] = status === "closed" ? ["<", "DESC"] : [">", "ASC"];
    const where = heldBy(caller);
    if (ids) where.oneOf("j.id", ids);
    if (messageId) where.add(`j.id IN (${MessageCases.openedBy(where.value(messageId))})`);
    if (status) where.equals(IS_CLOSED, status === "closed");
    if (developmentId) where.equals("j.development_id", developmentId);
    if (block) where.equals(BLOCK, block);
    if (q) where.add(searchClause(where, q, SEARCHED));
    if (cursor) {
      // The index can only seek if a part of the order that the filter fixes is left out.
      const from = status ? 1 : 0;
      const key = readCursor(cursor, SORT_KEY).slice(from);
      where.add(`(${ORDER.slice(from)}) ${beyond} (${key.map((part) => where.value(part))})`);
    }
    const order = ORDER.map((part) => `${part} ${direction}`);
    const fetched = await db.rows(
      `SELECT * FROM contractor_jobs j WHERE ${where} ORDER BY ${order} LIMIT ${limit + 1}`,
      where.bind,
    );
    return pageOf(fetched, limit, sortKeyOf);
  }

  /** The job, or null unless it is assigned to this contractor now. */
  static find(caller, id) {
    return findWhere(heldBy(caller).equals("j.id", id));
  }

  /** What any contractor given this defect would read. The caller must already reach it. */
  static preview(defectId) {
    return findWhere(new Conditions().equals("j.id", defectId));
  }

  /** The masked notes of jobs that came from this service, oldest first. */
  static notesOf(jobs) {
    return db.rows(
      `SELECT id, defect_id, round, kind, masked_text, at FROM job_notes
       WHERE defect_id = ANY($ids::uuid[]) AND NOT left_behind ORDER BY at`,
      { ids: jobs.map(({ id }) => id) },
    );
  }

  /** One row for each place and visit among the jobs still to do; without a visit, each target. */
  static schedule(caller) {
    const where = heldBy(caller);
    where.add(`NOT ${IS_CLOSED} AND j.status = ANY(${where.value(UNDER_REPAIR)})`);
    return db.rows(
      `SELECT DISTINCT j.development_id, j.timezone, j.unit_ref, j.block, j.common_area, j.level,
         j.visit_at, CASE WHEN j.visit_at IS NULL THEN j.target_date END AS target_date
       FROM contractor_jobs j WHERE ${where}`,
      where.bind,
    );
  }
}

module.exports = JobService;
