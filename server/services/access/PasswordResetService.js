// One-time links that let someone choose a new password.

const { countOf } = require("../../../rules/wording");
const logger = require("../../config/logger");
const { publicOrigin } = require("../../config/settings");
const db = require("../../database");
const { gone, notFound } = require("../../errors");
const AccountService = require("./AccountService");
const { hashOf, newCode } = require("./codes");
const MailService = require("./MailService");
const PasswordService = require("./PasswordService");
const SignInService = require("./SignInService");
const { COUNTERS, TryLimitService } = require("./TryLimitService");

const MAILED_HOURS = 1;
const PRINTED_HOURS = 24;
const LIVE = "code_hash = $codeHash AND expires_at > now()";

const deadLink = () => gone("resetInvalid", "This link is no longer valid. Ask for a new one.");

/** A new link for the account with this email, or undefined if there is none. */
async function makeLink(email, hours) {
  const code = newCode();
  const made = await db.row(
    `INSERT INTO password_resets SELECT $codeHash, id, now() + $hours * interval '1 hour'
     FROM users WHERE email = $email RETURNING user_id`,
    { codeHash: hashOf(code), hours, email },
  );
  return made && `${publicOrigin()}/reset/${code}`;
}

async function mailLink(email) {
  const link = await makeLink(email, MAILED_HOURS);
  if (!link) return;
  const paragraphs = [
    `Open this link within ${countOf(MAILED_HOURS, "hour")} to choose a new Handover password:`,
    link,
    "If you did not ask for this, ignore it. Your password stays as it is.",
  ];
  await MailService.withConnection((send) =>
    send({ to: email, subject: "Reset your Handover password", paragraphs }),
  );
}

class PasswordResetService {
  /** For the command line: a link that the operator passes on. */
  static async linkFor(email) {
    const link = await makeLink(email.trim().toLowerCase(), PRINTED_HOURS);
    if (!link) throw notFound("account");
    return link;
  }

  /** Mails a link. It returns before looking, so nothing shows whether the account exists. */
  static async request(email, address) {
    if (!MailService.enabled) return { mailEnabled: false };
    await TryLimitService.spend([COUNTERS.resetsFrom(address), COUNTERS.resetsFor(email)]);
    mailLink(email).catch((err) => logger.error({ err }, "reset link not mailed"));
    return { mailEnabled: true };
  }

  /** Sets the password, ends every session, removes every passkey and signs the user in. */
  static async complete({ code, password }, address) {
    const codeHash = hashOf(code);
    const { userId, email } = await TryLimitService.guard(
      [COUNTERS.deadLinksFrom(address)],
      async () => {
        const found = await db.row(
          `SELECT user_id, email FROM password_resets JOIN users ON id = user_id WHERE ${LIVE}`,
          { codeHash },
        );
        if (!found) throw deadLink();
        return found;
      },
    );
    const passwordHash = await PasswordService.hash(password);
    return db.transaction(async () => {
      await db.models.User.findByPk(userId, { lock: "NO KEY UPDATE" });
      const stillLive = await db.row(`SELECT 1 FROM password_resets WHERE ${LIVE}`, { codeHash });
      if (!stillLive) throw deadLink();
      await AccountService.replacePassword(userId, passwordHash);
      await db.models.Passkey.destroy({ where: { userId } });
      await TryLimitService.forgive(COUNTERS.passwordsFor(email));
      return SignInService.admit({ id: userId, passwordHash });
    });
  }
}

module.exports = PasswordResetService;
