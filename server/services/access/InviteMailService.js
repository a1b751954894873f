// Emails queued invites in the background. The queue is the invites table, so it outlives a
// restart and any process can work on it.

const { formatInstant } = require("../../../rules/dates");
const logger = require("../../config/logger");
const db = require("../../database");
const { WAITING, findInvites, withNewLinks } = require("./inviteRows");
const MailService = require("./MailService");

const MOST_TRIES = 5;

const PURPOSES = {
  owner: "book your key collection, lodge defects and follow their repair",
  contractor: "see your jobs and mark them done",
  staff: "manage its handover",
};

let running = null;
let wanted = false;

const messageFor = ({
  email,
  name,
  role,
  unitRef,
  developmentName,
  timezone,
  expiresAt,
  link,
}) => ({
  to: email,
  subject: `Your invite to ${developmentName}`,
  paragraphs: [
    name ? `Hello ${name},` : "Hello,",
    `You are invited to ${[developmentName, unitRef].filter(Boolean).join(", ")} on Handover, ` +
      `where you can ${PURPOSES[role]}. Open this link to start:`,
    link,
    `The link is for you alone, and works until ${formatInstant(expiresAt, timezone)}.`,
  ],
});

/** Takes the next invite that is due. Should this try fail, it comes due again a little later. */
async function claimNext() {
  const claimed = await db.row(
    `UPDATE invites SET mail_tries = mail_tries + 1,
       mail_due_at = now() + interval '5 minutes' * 2 ^ mail_tries
     WHERE id = (SELECT id FROM invites i
       WHERE mail_state = 'queued' AND mail_due_at <= now() AND ${WAITING}
       ORDER BY mail_due_at LIMIT 1 FOR UPDATE SKIP LOCKED)
     RETURNING id`,
  );
  return claimed && (await withNewLinks(await findInvites("i.id = $id", claimed)))[0];
}

/** An invite that was reissued meanwhile has no tries, and stays queued for its new link. */
const record = ({ id }, state) =>
  db.rows("UPDATE invites SET mail_state = $state WHERE id = $id AND mail_tries > 0", {
    id,
    state,
  });

async function sendQueued(send) {
  for (let invite = await claimNext(); invite; invite = await claimNext()) {
    const failure = await send(messageFor(invite)).then(
      () => null,
      (error) => error,
    );
    if (!failure) {
      await record(invite, "sent");
      continue;
    }
    const aboutRecipient = failure.command === "RCPT TO";
    const refusedForGood = aboutRecipient && failure.responseCode >= 500;
    if (refusedForGood || invite.mailTries >= MOST_TRIES) await record(invite, "failed");
    // Any other fault would meet the next invite too.
    if (!aboutRecipient) throw failure;
  }
}

async function runWhileWanted() {
  while (wanted) {
    wanted = false;
    await MailService.withConnection(sendQueued).catch((err) =>
      logger.warn({ err }, "invites not mailed; they stay queued"),
    );
  }
  running = null;
}

class InviteMailService {
  /** Sends all that is due. Callers need not wait, and the promise never rejects. */
  static async start() {
    if (!MailService.enabled) return;
    wanted = true;
    await (running ??= runWhileWanted());
  }
}

module.exports = InviteMailService;
