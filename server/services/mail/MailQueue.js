// The one queue of mail, as the rest of the server sees it: adding to it, and reading its state.

const { settings } = require("../../config/settings");
const db = require("../../database");

class MailQueue {
  static get enabled() {
    return Boolean(settings.smtpUrl);
  }

  /**
   * Queues one mail about each of `abouts`, in the caller's transaction. It takes the place of any
   * earlier mail of its kind about the same thing. With no mail server, nothing is queued.
   * @param {string} kind One of those in mailKinds.js.
   * @param {object} [options]
   * @param {string} [options.developmentId] Whose staff can have it tried again.
   * @param {boolean} [options.urgent] Someone is waiting for it, so it goes ahead of the rest.
   */
  static async add(kind, abouts, { developmentId = null, urgent = false } = {}) {
    if (!MailQueue.enabled) return;
    // The new id keeps a sender that is busy with the earlier mail from marking this one sent.
    await db.rows(
      `INSERT INTO mails (kind, about, development_id, urgent)
       SELECT $kind::text, unnest($abouts::text[]), $developmentId::uuid, $urgent::boolean
       ON CONFLICT (kind, about) DO UPDATE SET id = excluded.id, urgent = excluded.urgent,
         state = 'queued', problem = NULL, tries = 0, queued_at = now(), due_at = now(),
         claimed_until = NULL`,
      { kind, abouts, developmentId, urgent },
    );
    if (urgent) await MailQueue.resume();
  }

  /** Cuts a pause short. If its cause remains, the next mail starts it again. */
  static async resume() {
    await db.rows("UPDATE mail_pause SET until = now()");
  }

  /** Tries at once all of a development's mail that failed or is delayed, and gives its count. */
  static async retryFailed(developmentId) {
    if (!MailQueue.enabled) return 0;
    const retried = await db.rows(
      `UPDATE mails SET state = 'queued', problem = NULL, tries = 0, due_at = now()
       WHERE id IN (SELECT id FROM mails
         WHERE development_id = $developmentId AND (state = 'failed'
           OR state = 'queued' AND (problem IS NOT NULL OR EXISTS (TABLE mail_pause)))
         FOR UPDATE SKIP LOCKED)
       RETURNING id`,
      { developmentId },
    );
    await MailQueue.resume();
    return retried.length;
  }

  /**
   * SQL for the mails of one kind, as `about`, `mail_state` and `mail_problem`. A queued mail is
   * "delayed" once it has met a problem, or while the whole queue is paused for one.
   */
  static statesOf(kind) {
    return `(SELECT m.about,
        CASE WHEN m.state = 'queued' AND coalesce(p.problem, m.problem) IS NOT NULL THEN 'delayed'
          ELSE m.state END AS mail_state,
        coalesce(p.problem, m.problem) AS mail_problem
      FROM mails m LEFT JOIN mail_pause p ON m.state = 'queued'
      WHERE m.kind = '${kind}' AND (m.state <> 'queued' OR ${MailQueue.enabled}))`;
  }
}

module.exports = MailQueue;
