// A unit's whole record, a page of cases at a time, to print and hand over.

const { z } = require("zod");
const db = require("../../database");
const { pageOf, readCursor } = require("../../database/cursors");
const Caller = require("../Caller");

/** Staff read a history as an owner would who had always owned the unit. */
const readerOf = (caller, { unitId, developmentId }) =>
  caller.role === "owner"
    ? caller
    : new Caller({
        id: caller.id,
        role: "owner",
        memberships: [{ ...caller.siteOf(developmentId), unitId }],
      });

class UnitHistoryService {
  /** The unit, the ids of one page of its cases in number order, and the `reader` to read them as. */
  static async page(caller, id, { limit, cursor }) {
    const unit = await db.row(
      `SELECT u.id AS unit_id, u.development_id, u.ref, u.handover_status,
         coalesce(u.liability_ends_on, site.liability_ends_on) AS liability_ends_on,
         EXISTS (SELECT FROM defects WHERE unit_id = u.id AND lodged_at < owned_from(u.id))
           AS has_earlier_owner
       FROM units u JOIN developments site ON site.id = u.development_id WHERE u.id = $id`,
      { id },
    );
    caller.inScope(unit, "unit");
    const [after] = cursor ? readCursor(cursor, z.tuple([z.int32()])) : [0];
    const fetched = await db.rows(
      `SELECT id, case_number FROM defects WHERE unit_id = $id AND case_number > $after
       ORDER BY case_number LIMIT ${limit + 1}`,
      { id, after },
    );
    const { rows, nextCursor } = pageOf(fetched, limit, ({ caseNumber }) => [caseNumber]);
    return { unit, ids: rows.map((row) => row.id), nextCursor, reader: readerOf(caller, unit) };
  }
}

module.exports = UnitHistoryService;
