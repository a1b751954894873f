// One-time links that let someone choose a new password.

const { t } = require("../../../rules/language");
const db = require("../../database");
const { conflict, gone, notFound } = require("../../errors");
const MailQueue = require("../mail/MailQueue");
const PushChannel = require("../messages/PushChannel");
const AccountService = require("./AccountService");
const PasswordService = require("./PasswordService");
const { findResetLink, makeResetLink, managesAllOf } = require("./resetLinks");
const SignInService = require("./SignInService");
const { COUNTERS, TryLimitService } = require("./TryLimitService");

/** How long a link lasts when a person has to pass it on. */
const PASSED_ON_HOURS = 24;

const deadLink = () => gone("resetInvalid", t("This link is no longer valid. Ask for a new one."));

async function liveLink(code, address) {
  const link = await findResetLink(code);
  if (!link) await TryLimitService.spend([COUNTERS.unknownLinksFrom(address)]);
  if (!link?.isLive) throw deadLink();
  return link;
}

/** Whoever holds a reset link has the whole account, so it must open nothing that is new to them. */
async function requireWithinReach(caller, { id, role }) {
  const refuse = (reason) =>
    conflict("resetElsewhere", `${reason}, so ask whoever runs this server for the link.`);
  if (role === "staff") throw refuse("This is a staff account");
  const isManaged = await db.row(`SELECT WHERE ${managesAllOf("$callerId", "$id")}`, {
    callerId: caller.id,
    id,
  });
  if (!isManaged) throw refuse("This account is also in a development that you do not manage");
}

class PasswordResetService {
  /** For the command line: a link that the operator passes on. */
  static async linkFor(email) {
    const link = await makeResetLink(email.trim().toLowerCase(), PASSED_ON_HOURS);
    if (!link) throw notFound("account");
    return link;
  }

  /** A link that staff pass on to an owner or contractor. It is recorded, and they are told. */
  static issue(caller, membershipId) {
    return db.transaction(async () => {
      const membership = await db.models.Membership.findOne({
        where: { id: membershipId, endedAt: null },
        include: "user",
      });
      const { developmentId, unitId, user } = caller.inScope(membership, "person");
      await requireWithinReach(caller, user);
      const { id } = await db.row(
        `INSERT INTO issued_resets (user_id, development_id, issued_by)
         VALUES ($userId, $developmentId, $callerId) RETURNING id`,
        { userId: user.id, developmentId, callerId: caller.id },
      );
      await PushChannel.send(user.id, { kind: "resetLink", developmentId, unitId });
      await MailQueue.add("issuedReset", [id], { urgent: true });
      const link = await makeResetLink(user.email, PASSED_ON_HOURS, caller.id);
      return { link, hours: PASSED_ON_HOURS };
    });
  }

  /** Queues a mail. The account is looked for later, so nothing shows whether it exists. */
  static async request(email, address) {
    if (!MailQueue.enabled) return { mailEnabled: false };
    await TryLimitService.spend([COUNTERS.resetsFrom(address), COUNTERS.resetsFor(email)]);
    await MailQueue.add("reset", [email], { urgent: true });
    return { mailEnabled: true };
  }

  /** Whose password a link would set. Looking never uses it up. */
  static async preview(code, address) {
    const { email } = await liveLink(code, address);
    return { email };
  }

  /** Sets the password, ends every session, removes every passkey and signs the user in. */
  static async complete({ code, password }, address) {
    const { userId, email } = await liveLink(code, address);
    const passwordHash = await PasswordService.hash(password);
    return db.transaction(async () => {
      await db.models.User.findByPk(userId, { lock: "NO KEY UPDATE" });
      if (!(await findResetLink(code)).isLive) throw deadLink();
      await AccountService.replacePassword(userId, passwordHash);
      await db.models.Passkey.destroy({ where: { userId } });
      await TryLimitService.forgive(COUNTERS.passwordsFor(email));
      return SignInService.admit({ id: userId, passwordHash });
    });
  }
}

module.exports = PasswordResetService;
