// The invited person's side of an invite: looking at it, and accepting it.

const { UniqueConstraintError } = require("sequelize");
const { passwordProblem } = require("../../../rules/inputs");
const { t } = require("../../../rules/language");
const db = require("../../database");
const withNamedLock = require("../../database/withNamedLock");
const { conflict, gone, invalid, unauthorised } = require("../../errors");
const Caller = require("../Caller");
const OwnerNameService = require("../defects/OwnerNameService");
const UnitPeopleService = require("../defects/UnitPeopleService");
const { joinFirm } = require("../firms/firmRows");
const { hashOf } = require("./codes");
const { WAITING, findInvites, otherRole } = require("./inviteRows");
const PasskeyService = require("./PasskeyService");
const PasswordService = require("./PasswordService");
const SignInService = require("./SignInService");
const { COUNTERS, TryLimitService } = require("./TryLimitService");

const deadLink = () =>
  gone("inviteInvalid", t("This invite is no longer valid, ask your managing agent."));

/** The link with no email, printed at start, dies as soon as any staff account exists. */
async function liveInvite(code) {
  const [invite] = await findInvites(
    `i.id = (SELECT invite_id FROM invite_codes WHERE code_hash = $codeHash AND ended_at IS NULL)
     AND ${WAITING} AND (i.email IS NOT NULL OR NOT EXISTS (SELECT FROM users WHERE role = 'staff'))`,
    { codeHash: hashOf(code) },
  );
  return invite;
}

/** A link that once worked is no guess, however often its holder opens it again. */
async function refuseLink(code, address) {
  const wasOurs = await db.row("SELECT FROM invite_codes WHERE code_hash = $codeHash", {
    codeHash: hashOf(code),
  });
  if (!wasOurs) await TryLimitService.spend([COUNTERS.unknownLinksFrom(address)]);
  throw deadLink();
}

/** The invite behind a code, the email it is for, and the account that has that email already. */
async function lookUp({ code, email: typedEmail }, address) {
  const invite = (await liveInvite(code)) ?? (await refuseLink(code, address));
  const email = invite.email ?? typedEmail;
  const account = email && (await db.models.User.findOne({ where: { email } }));
  if (account && account.role !== invite.role) throw otherRole(email);
  return { invite, email, account };
}

function required(value, field, message) {
  if (!value) throw invalid(message, { field });
  return value;
}

const requiredEmail = (email) => required(email, "email", t("Enter your email address."));

async function checkNewCredential(invite, { password, passkey }) {
  if (passkey) return { passkey: await PasskeyService.verifyNew(invite.id, passkey) };
  const problem = passwordProblem(password);
  if (problem) throw invalid(problem, { field: "password" });
  return { passwordHash: await PasswordService.hash(password) };
}

async function createAccount(details, { passwordHash, passkey }) {
  const fields = { ...details, passwordHash, authSubject: passkey?.authSubject };
  const user = await db.models.User.create(fields).catch((error) => {
    if (!(error instanceof UniqueConstraintError)) throw error;
    throw conflict(
      "accountExists",
      t("This email has just been given an account. Open the link again."),
    );
  });
  if (passkey) await PasskeyService.save(user.id, passkey);
  return user;
}

async function addMembership(user, { developmentId, unitId, companyName }, people) {
  const added = await db.row(
    `INSERT INTO memberships (user_id, development_id, unit_id)
     VALUES ($userId, $developmentId, $unitId) ON CONFLICT DO NOTHING RETURNING id`,
    { userId: user.id, developmentId, unitId },
  );
  if (added && user.role === "contractor") {
    await joinFirm({ id: added.id, developmentId }, user, companyName);
  }
  if (unitId) {
    await OwnerNameService.remember([unitId], user.displayName, user.email, user.phone);
    if (people) await UnitPeopleService.add(await Caller.ofUser(user.id), unitId, people);
  }
  return added?.id;
}

/** Uses up the invite, and admits the user that `userOf` gives, all in one transaction. */
function join({ code, people }, { id, developmentId }, userOf) {
  return withNamedLock(`people:${developmentId}`, async () => {
    const invite = await liveInvite(code);
    if (!invite) throw deadLink();
    await db.rows("UPDATE invites SET used_at = now() WHERE id = $id", { id });
    const user = await userOf();
    const membershipId = developmentId && (await addMembership(user, invite, people));
    return { ...(await SignInService.admit(user)), membershipId };
  });
}

class JoinService {
  /** What an invite is for. Looking never uses it up. */
  static async preview(code, address) {
    const { invite, account } = await lookUp({ code }, address);
    return { ...invite, hasAccount: Boolean(account) };
  }

  /** Options for making the new account's passkey, or for signing in to the existing account. */
  static async passkeyOptions(request, address) {
    const { invite, email, account } = await lookUp(request, address);
    await TryLimitService.spend([COUNTERS.challengesFrom(address)]);
    if (account) return PasskeyService.signInOptions();
    const person = { email: requiredEmail(email), displayName: invite.name };
    return PasskeyService.creationOptions(invite.id, person);
  }

  /**
   * Makes the account, or proves the existing one, and adds the membership.
   * @returns {Promise<{ userId, accessToken, refreshToken, membershipId }>}
   */
  static async accept(request, address) {
    const { credential, displayName, phone } = request;
    const { invite, email, account } = await lookUp(request, address);
    if (account) {
      const user = await SignInService.prove({ email, ...credential }, address);
      if (user.id !== account.id) {
        throw unauthorised(
          "wrongCredential",
          t("That passkey is not the one for {email}.", { email }),
        );
      }
      return join(request, invite, () => user);
    }
    const details = {
      role: invite.role,
      email: requiredEmail(email),
      displayName: required(displayName, "displayName", t("Enter your name.")),
      phone,
      companyName: invite.companyName,
    };
    const checked = await checkNewCredential(invite, credential);
    return join(request, invite, () => createAccount(details, checked));
  }
}

module.exports = JoinService;
