// A user's messages. They are worded when read, from what that user may see now.

const db = require("../../database");
const Conditions = require("../../database/Conditions");

const SHOWN = 100;

function sourceFor(caller) {
  const where = new Conditions().equals("m.user_id", caller.id);
  where.oneOf("m.development_id", caller.developmentIds);
  if (caller.role === "owner") where.oneOf("m.unit_id", caller.unitIds);
  // A message about a job goes out of sight with the job.
  if (caller.role === "contractor") where.add("m.defect_id IS NULL OR d.contractor_id = m.user_id");
  const defects = caller.role === "contractor" ? "contractor_jobs" : "defects";
  return { from: `messages m LEFT JOIN ${defects} d ON d.id = m.defect_id`, where };
}

class MessageService {
  /** The newest messages, and how many of all are unread. */
  static async list(caller) {
    const { from, where } = sourceFor(caller);
    const messages = await db.rows(
      `SELECT m.id, m.kind, m.count, m.defect_id, m.development_id, m.detail, m.at, m.read_at,
         d.case_number, d.common_area, d.level, d.item,
         coalesce(d.unit_ref, (SELECT ref FROM units WHERE id = m.unit_id)) AS unit_ref,
         (SELECT name FROM developments WHERE id = m.development_id) AS development_name,
         (SELECT masked_text FROM job_notes WHERE id = m.note_id) AS note
       FROM ${from} WHERE ${where} ORDER BY m.at DESC, m.id LIMIT ${SHOWN}`,
      where.bind,
    );
    const { unread } = await db.row(
      `SELECT count(*)::int AS unread FROM ${from} WHERE ${where} AND m.read_at IS NULL`,
      where.bind,
    );
    return { messages, unread };
  }

  /** Marks these messages read, or all of the caller's. */
  static async markRead(caller, ids) {
    const where = new Conditions().equals("user_id", caller.id).add("read_at IS NULL");
    if (ids) where.oneOf("id", ids);
    // A locked message is gaining news that the caller has not seen, so it stays unread.
    await db.rows(
      `UPDATE messages SET read_at = now()
       WHERE id IN (SELECT id FROM messages WHERE ${where} FOR NO KEY UPDATE SKIP LOCKED)`,
      where.bind,
    );
  }
}

module.exports = MessageService;
