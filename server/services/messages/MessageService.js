// A user's messages. They are worded when read, from what that user may see now.

const db = require("../../database");
const Conditions = require("../../database/Conditions");
const MessageCases = require("./MessageCases");

const SHOWN = 100;

// A message that has cases is about those that still wait. If that is one, it names it.
const newest = (from, where) => `
  SELECT m.id, m.kind, m.development_id, m.unit_id, m.only_unit_id, m.note_id, m.at, m.has_cases,
    m.has_cases AND cases.waiting = 0 AS settled,
    CASE WHEN m.has_cases THEN cases.waiting ELSE m.count END AS count,
    CASE WHEN ${MessageCases.IS_NEWS} THEN NULL ELSE coalesce(m.read_at, m.at) END AS read_at,
    coalesce(one.defect_id, m.defect_id) AS defect_id, coalesce(one.detail, m.detail) AS detail
  FROM (SELECT m.* FROM ${from} WHERE ${where} ORDER BY m.at DESC, m.id LIMIT ${SHOWN}) m
    CROSS JOIN LATERAL (SELECT count(*)::int AS waiting FROM message_cases c
      WHERE c.message_id = m.id AND NOT c.settled) cases
    LEFT JOIN LATERAL (SELECT c.defect_id, c.detail FROM message_cases c
      WHERE cases.waiting = 1 AND c.message_id = m.id AND NOT c.settled LIMIT 1) one ON true`;

function sourceFor(caller) {
  const where = new Conditions().equals("m.user_id", caller.id);
  where.oneOf("m.development_id", caller.developmentIds);
  if (caller.role === "owner") where.oneOf("m.unit_id", caller.unitIds);
  // A message about a job goes out of sight with the job.
  if (caller.role === "contractor") {
    where.add(`m.defect_id IS NULL OR d.firm_id = ANY(${where.value(caller.firmIds)}::uuid[])`);
    where.add("NOT m.has_cases OR EXISTS (SELECT FROM message_cases WHERE message_id = m.id)");
  }
  const defects = caller.role === "contractor" ? "contractor_jobs" : "defects";
  return { from: `messages m LEFT JOIN ${defects} d ON d.id = m.defect_id`, where, defects };
}

class MessageService {
  /** The newest messages, and how many of all are unread. */
  static async list(caller) {
    const { from, where, defects } = sourceFor(caller);
    const messages = await db.rows(
      `SELECT m.*, d.case_number, d.common_area, d.block, d.level, d.item,
         coalesce(d.unit_ref,
           (SELECT ref FROM units WHERE id = coalesce(m.unit_id, m.only_unit_id))) AS unit_ref,
         (SELECT name FROM developments WHERE id = m.development_id) AS development_name,
         (SELECT masked_text FROM job_notes WHERE id = m.note_id) AS note
       FROM (${newest(from, where)}) m LEFT JOIN ${defects} d ON d.id = m.defect_id
       ORDER BY m.at DESC, m.id`,
      where.bind,
    );
    // Unless the list is full, it holds them all.
    if (messages.length < SHOWN) {
      return { messages, unread: messages.filter(({ readAt }) => !readAt).length };
    }
    const { unread } = await db.row(
      `SELECT count(*)::int AS unread FROM ${from} WHERE ${where} AND ${MessageCases.IS_NEWS}`,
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
