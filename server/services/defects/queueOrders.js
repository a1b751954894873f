// The queue's orders other than "most urgent first". Each is a range of one index, so every page
// costs the same. Open cases come first, and closed ones follow in the same order.

const { z } = require("zod");
const db = require("../../database");
const { readCursor, pageOf } = require("../../database/cursors");
const { STATUS_GROUPS } = require("./defectFilters");

const day = z.iso.date().startsWith("2");
const BY_AGE = { columns: ["d.lodged_on"], shapes: [day] };

// The defects_open_by_… and defects_closed_by_… indexes hold these same expressions.
const ORDERS = {
  newest: { ...BY_AGE, descending: true },
  oldest: BY_AGE,
  unit: {
    columns: [`place_order(d.block, d.level, d.unit_ref, d.common_area) COLLATE "C"`],
    shapes: [z.string().refine((text) => !text.includes("\0") && text.isWellFormed())],
  },
  severity: {
    columns: ["severity_rank(d.severity)", "d.due_on"],
    shapes: [z.int32(), z.union([z.literal("infinity"), day])],
  },
};

function partsFor(status) {
  if (!status) return ["open", "closed"];
  return [status === "closed" ? "closed" : "open"];
}

/**
 * One page, whose rows each have their `sortKey`.
 * @param {() => Conditions} matching gives the filters' conditions, afresh each time
 */
async function readSorted(fields, matching, { sort, status, limit, cursor }) {
  const { columns, shapes, descending } = ORDERS[sort];
  const key = [...columns, "d.case_number", "d.development_id"];
  const order = key.map((column) => `${column} ${descending ? "DESC" : "ASC"}`);
  const shape = z.tuple([z.enum(["open", "closed"]), ...shapes, z.int32(), z.guid()]);
  const [lastPart, ...last] = cursor ? readCursor(cursor, shape) : [];

  const fetched = [];
  for (const part of partsFor(status)) {
    if (fetched.length > limit || (part === "open" && lastPart === "closed")) continue;
    const where = matching().add(STATUS_GROUPS[part]);
    if (part === lastPart) {
      where.add(`(${key}) ${descending ? "<" : ">"} (${last.map((each) => where.value(each))})`);
    }
    const rows = await db.rows(
      `SELECT ${fields}, json_build_array('${part}', ${key}) AS sort_key FROM defects d
       WHERE ${where} ORDER BY ${order} LIMIT ${limit + 1}`,
      where.bind,
    );
    fetched.push(...rows);
  }
  return pageOf(fetched, limit, ({ sortKey }) => sortKey);
}

module.exports = { SORTS: Object.keys(ORDERS), readSorted };
