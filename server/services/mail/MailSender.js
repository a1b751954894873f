// Works through the queue of mail. Each mail is claimed in the database, so any number of
// processes can send at once, and a mail whose process dies is taken up again.

const { setTimeout: sleep } = require("node:timers/promises");
const logger = require("../../config/logger");
const db = require("../../database");
const MailQueue = require("./MailQueue");
const { meetsEveryMail, problemOf } = require("./problems");
const { connect } = require("./smtp");

const LOOK_EVERY_MS = 1000;
const AFTER_FAULT_MS = 15_000;
/** How long a mail under way may take to finish, once the server is told to stop. */
const GRACE_MS = 5000;

/** SQL for a wait that doubles with each try. */
const backOff = (first, tries, most) =>
  `now() + least(interval '${first}' * 2 ^ least(${tries}, 20), interval '${most}')`;

const claimNext = () =>
  db.row(
    `UPDATE mails SET claimed_until = now() + interval '10 minutes'
     WHERE id = (SELECT id FROM mails
       WHERE state = 'queued' AND due_at <= now() AND (claimed_until > now()) IS NOT TRUE
         AND NOT EXISTS (SELECT FROM mail_pause WHERE until > now())
       ORDER BY urgent DESC, due_at LIMIT 1 FOR UPDATE SKIP LOCKED)
     RETURNING id, kind, about, queued_at`,
  );

const settle = ({ id }, state, problem = null, dueAt = "now()") =>
  db.rows(
    `UPDATE mails SET state = $state, problem = $problem, due_at = ${dueAt}, tries = tries + 1,
       claimed_until = NULL
     WHERE id = $id`,
    { id, state, problem },
  );

const postpone = ({ id }, until) =>
  db.rows("UPDATE mails SET due_at = $until, claimed_until = NULL WHERE id = $id", { id, until });

const pause = (problem) =>
  db.rows(
    `INSERT INTO mail_pause AS old (problem, until) VALUES ($problem, now() + interval '10 seconds')
     ON CONFLICT (id) DO UPDATE SET problem = $problem, tries = old.tries + 1,
       until = ${backOff("10 seconds", "old.tries", "5 minutes")}`,
    { problem },
  );

async function record(mail, problem) {
  if (meetsEveryMail(problem)) {
    await pause(problem);
    // It waits longer than the queue, so that it holds up no other if it was the cause after all.
    return settle(mail, "queued", problem, backOff("20 seconds", "tries", "15 minutes"));
  }
  await db.rows("DELETE FROM mail_pause");
  if (!problem) return settle(mail, "sent");
  if (problem === "address") return settle(mail, "failed", problem);
  return settle(mail, "queued", problem, backOff("1 minute", "tries", "6 hours"));
}

async function deliver(mail, write, send) {
  const letter = await write(mail);
  if (!letter) return db.rows("DELETE FROM mails WHERE id = $id", { id: mail.id });
  if (letter instanceof Date) return postpone(mail, letter);
  try {
    await send(letter);
  } catch (error) {
    const problem = problemOf(error);
    // The mail server's own words are left out, since they may hold the address.
    const { code, command, responseCode } = error;
    logger.warn({ kind: mail.kind, problem, code, command, responseCode }, "mail not sent");
    return record(mail, problem);
  }
  return record(mail);
}

class MailSender {
  /**
   * Sends all that is due, over one connection.
   * @param {Object<string, Function>} kinds For each kind of mail, a function from its `about` and
   *   `queuedAt` to a letter (see layOut.js), to nothing if it is no longer wanted, or to the Date
   *   until which it must wait.
   */
  static async sendDue(kinds, { stopping, abandoned } = {}) {
    let connection;
    try {
      while (!stopping?.aborted) {
        const mail = await claimNext();
        if (!mail) break;
        connection ??= connect(abandoned);
        await deliver(mail, kinds[mail.kind], connection.send).catch((err) =>
          logger.error({ err, kind: mail.kind }, "mail left until its claim lapses"),
        );
      }
    } finally {
      connection?.close();
    }
  }

  /** Keeps sending. Returns a function that stops, once the mail under way is done. */
  static start(kinds) {
    if (!MailQueue.enabled) return async () => {};
    const [stop, abandon] = [new AbortController(), new AbortController()];

    async function keepSending() {
      // A restart may have brought the settings that end a pause.
      await MailQueue.resume().catch(() => {});
      while (!stop.signal.aborted) {
        let rest = LOOK_EVERY_MS;
        try {
          await MailSender.sendDue(kinds, { stopping: stop.signal, abandoned: abandon.signal });
        } catch (err) {
          logger.error({ err }, "queue of mail not read");
          rest = AFTER_FAULT_MS;
        }
        await sleep(rest, null, { signal: stop.signal }).catch(() => {});
      }
    }

    const stopped = keepSending();
    return async () => {
      stop.abort();
      const deadline = setTimeout(() => abandon.abort(), GRACE_MS);
      await stopped;
      clearTimeout(deadline);
    };
  }
}

module.exports = MailSender;
