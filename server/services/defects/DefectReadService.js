// Reading defects, for owners and staff.

const { z } = require("zod");
const db = require("../../database");
const { readCursor, pageOf } = require("../../database/cursors");
const CaseHistory = require("../history/CaseHistory");
const { readyFor } = require("../history/pastFilters");
const { filterClause, matching } = require("./defectFilters");
const EarlierOwners = require("./EarlierOwners");
const { readSorted } = require("./queueOrders");

const ORDER = "d.due_on, d.case_number, d.development_id";
const SORT_KEY = z.tuple([
  z.union([z.literal("infinity"), z.iso.date().startsWith("2")]),
  z.int32(),
  z.guid(),
]);

const sortKeyOf = ({ status, targetDate, caseNumber, developmentId }) => [
  status === "closed" ? "infinity" : targetDate,
  caseNumber,
  developmentId,
];

const KEY = "d.id, d.status, d.target_date, d.case_number, d.development_id";

const CLOCKS = `d.first_target_date, d.received_on, d.rectify_by, d.done_on, d.notice_on,
  d.notice_cents`;

const FIELDS = `${KEY}, ${CLOCKS}, d.is_common, d.unit_id, d.unit_ref, d.block, d.common_area, d.level,
  d.catalogue_item_id, d.room, d.category, d.item, d.location_note, d.sticker, d.severity, d.round,
  d.offered_times, d.wanted_times,
  d.firm_id, d.contractor_id, d.visit_at, d.blocked_reason, d.lodged_at, d.waiting_since, d.closed_at,
  d.closed_how, d.chased_at, d.contractor_note, d.after_liability,
  d.questions, d.disputed_at,
  (SELECT json_build_object('id', o.id, 'caseNumber', o.case_number, 'unitId', o.unit_id)
    FROM defects o WHERE o.id = d.duplicate_of) AS original,
  d.pin, d.plan,
  (SELECT name FROM firms WHERE id = d.firm_id) AS firm_name,
  (SELECT display_name FROM users WHERE id = d.contractor_id) AS worker_name`;

const REPAIR_DAYS = `(SELECT assigned_on FROM case_days WHERE defect_id = d.id AND until = 'infinity')`;

const PHOTOS = `(SELECT json_agg(photo) FROM (
  SELECT storage_key AS "storageKey", phase, round, marks, m.withheld, m.covers,
    m.reading = 'failed' AS unreadable
  FROM photos JOIN media m USING (storage_key)
  WHERE defect_id = d.id AND removed_at IS NULL AND comment_id IS NULL
  ORDER BY round, phase DESC, position) photo) AS photos`;

const TIMELINE = `(SELECT json_agg(entry) FROM (
  SELECT id, action, from_status AS "fromStatus", to_status AS "toStatus", round, note, detail, at,
    actor_role AS "actorRole", actor_id AS "actorId",
    name_at(actor_id, at) AS "actorName"
  FROM audit_entries WHERE defect_id = d.id ORDER BY seq) entry) AS timeline`;

async function readPage(fields, caller, query) {
  const { sort = "urgent", limit, cursor, ...filters } = query;
  await readyFor(filters);
  if (sort !== "urgent") return readSorted(fields, () => matching(caller, filters), query);

  const where = matching(caller, filters);
  if (cursor) {
    const key = readCursor(cursor, SORT_KEY);
    const [dueOn, caseNumber, developmentId] = key.map((part) => where.value(part));
    // Among closed cases the index can only seek if it is told that due_on no longer varies.
    where.add(
      key[0] === "infinity"
        ? `d.due_on = ${dueOn} AND (d.case_number, d.development_id) > (${caseNumber}, ${developmentId})`
        : `(${ORDER}) > (${dueOn}, ${caseNumber}, ${developmentId})`,
    );
  }
  const fetched = await db.rows(
    `SELECT ${fields} FROM defects d WHERE ${where} ORDER BY ${ORDER} LIMIT ${limit + 1}`,
    where.bind,
  );
  return pageOf(fetched, limit, sortKeyOf);
}

class DefectReadService {
  /** One page, most urgent first unless there is a `sort`, and closed cases last. */
  static async page(caller, query) {
    const page = await readPage(`${FIELDS}, ${PHOTOS}`, caller, query);
    return { ...page, rows: await EarlierOwners.defectsFor(caller, page.rows) };
  }

  /** The rows of those of these defects that the caller can reach. */
  static async among(caller, ids) {
    if (ids.length === 0) return [];
    const sql = `SELECT ${FIELDS}, ${PHOTOS} FROM defects d WHERE d.id = ANY($ids::uuid[])`;
    const rows = await db.rows(sql, { ids });
    return EarlierOwners.defectsFor(caller, rows.filter(caller.reaches, caller));
  }

  /** The same page with ids alone, for acting on all that match. */
  static pageOfIds(caller, query) {
    return readPage(KEY, caller, query);
  }

  /**
   * Every match, a batch at a time, without photos. The order is by case number, which no move
   * changes, so a case is neither missed nor repeated while others work.
   */
  static async *inBatches(caller, filters, size) {
    await CaseHistory.catchUp();
    for (let last = 0; ;) {
      const where = matching(caller, filters);
      where.add(`d.case_number > ${where.value(last)}`);
      const rows = await db.rows(
        `SELECT ${FIELDS}, ${REPAIR_DAYS} FROM defects d WHERE ${where}
         ORDER BY d.case_number LIMIT ${size}`,
        where.bind,
      );
      yield rows;
      if (rows.length < size) return;
      last = rows.at(-1).caseNumber;
    }
  }

  static async count(caller, filters) {
    await readyFor(filters);
    const where = matching(caller, filters);
    const sql = `SELECT count(*)::int FROM defects d WHERE ${where}`;
    return (await db.row(sql, where.bind)).count;
  }

  /** Within one development's `filters`, counts each of a list of further filters in one pass. */
  static async countEach(caller, filters, further) {
    const where = matching(caller, filters);
    const sites = [caller.siteOf(filters.developmentId)];
    const counts = further.map(
      (each) => `count(*) FILTER (WHERE ${filterClause(where, sites, each)})`,
    );
    const sql = `SELECT json_build_array(${counts}) AS counts FROM defects d WHERE ${where}`;
    return (await db.row(sql, where.bind)).counts;
  }

  /** Those of these defects that the caller reaches, as list rows, in the order of their lodging. */
  static async findAll(caller, ids) {
    const defects = await db.rows(
      `SELECT ${FIELDS}, ${PHOTOS} FROM defects d WHERE d.id = ANY($ids::uuid[]) ORDER BY d.case_number`,
      { ids },
    );
    return EarlierOwners.defectsFor(caller, defects.filter(caller.reaches, caller));
  }

  /** One defect with its photos and timeline, or null if the caller cannot reach it. */
  static async find(caller, id) {
    const defect = await db.row(
      `SELECT ${FIELDS}, ${PHOTOS}, ${TIMELINE},
         EXISTS (SELECT FROM comments WHERE defect_id = d.id) AS has_comments
       FROM defects d WHERE d.id = $id`,
      { id },
    );
    if (!defect || !caller.reaches(defect)) return null;
    return (await EarlierOwners.defectsFor(caller, [defect]))[0];
  }
}

module.exports = DefectReadService;
