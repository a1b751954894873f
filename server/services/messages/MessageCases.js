// The cases that each message is about. A message that asks for something stops counting a case
// once that is done. These rows are written only under their defect's lock, or with the defect.

const { NOTICE_DAYS } = require("../../../rules/clocks");
const db = require("../../database");
const amongIds = require("../../database/amongIds");

/** For message `m`, defect `d` and the row `c` that joins them. */
const IS_SETTLED = `CASE
  WHEN m.kind = 'targetNear' THEN d.status = 'done' OR d.due_on <> (c.detail ->> 'endsOn')::date
  WHEN m.kind = 'monthNear' THEN d.status = 'closed'
  WHEN m.kind = 'noticeNear' THEN d.status = 'closed'
    OR d.notice_on + ${NOTICE_DAYS} IS DISTINCT FROM (c.detail ->> 'endsOn')::date
  WHEN m.kind = 'visitOffered' THEN d.offered_times IS NULL
  WHEN m.kind = 'visitOnHoliday'
    THEN d.status = 'done' OR d.visit_at IS DISTINCT FROM (c.detail ->> 'visitAt')::timestamptz
  WHEN m.kind = 'otherTimes' THEN d.wanted_times IS NULL
  WHEN m.kind IN ('done', 'reminder') THEN d.status <> 'done'
  WHEN m.kind = 'unassigned' THEN d.status <> 'lodged'
  WHEN m.kind = 'dispute' THEN d.disputed_at IS NULL
  WHEN m.kind = 'question' THEN (d.questions @> jsonb_build_array(m.detail - 'from')) IS NOT TRUE
  ELSE m.kind = 'cantDo' AND d.blocked_reason IS NULL END`;

class MessageCases {
  /** SQL that is true of a message `m` that is unread and has not been overtaken. */
  static IS_NEWS = `m.read_at IS NULL AND (NOT m.has_cases
    OR EXISTS (SELECT FROM message_cases c WHERE c.message_id = m.id AND NOT c.settled))`;

  /** SQL for the ids of the cases that a message opens: those that wait, or all if none does. */
  static openedBy = (messageId) => `
    SELECT defect_id FROM message_cases WHERE message_id = ${messageId}
      AND settled = (SELECT bool_and(settled) FROM message_cases WHERE message_id = ${messageId})`;

  /** @param {{ messageId, defectId, detail }[]} cases with no pair twice */
  static async add(cases) {
    if (cases.length === 0) return;
    await db.rows(
      `INSERT INTO message_cases (message_id, defect_id, detail, settled)
       SELECT m.id, d.id, c.detail, ${IS_SETTLED}
       FROM json_to_recordset($cases) AS c ("messageId" uuid, "defectId" uuid, detail jsonb)
         JOIN messages m ON m.id = c."messageId" JOIN defects d ON d.id = c."defectId"
       ON CONFLICT (message_id, defect_id)
       DO UPDATE SET detail = excluded.detail, settled = excluded.settled`,
      { cases: JSON.stringify(cases) },
    );
  }

  /** Call once these defects' changes are written. */
  static async settle(ids) {
    if (ids.length === 0) return;
    await db.rows(
      `UPDATE message_cases c SET settled = true FROM messages m, defects d
       WHERE c.defect_id ${amongIds(ids)} AND NOT c.settled
         AND m.id = c.message_id AND d.id = c.defect_id AND ${IS_SETTLED}`,
      { ids },
    );
  }

  /** Takes jobs that have changed hands out of every contractor's earlier messages. */
  static async takeFromContractors(ids) {
    if (ids.length === 0) return;
    await db.rows(
      `DELETE FROM message_cases c USING messages m, users u
       WHERE c.defect_id = ANY($ids::uuid[])
         AND m.id = c.message_id AND u.id = m.user_id AND u.role = 'contractor'`,
      { ids },
    );
  }
}

module.exports = MessageCases;
