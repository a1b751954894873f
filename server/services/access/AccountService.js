// A signed-in user's own account: details, password and new passkeys.

const { ENGLISH, t } = require("../../../rules/language");
const db = require("../../database");
const { invalid } = require("../../errors");
const OwnerNameService = require("../defects/OwnerNameService");
const { renameFirmsOfOne } = require("../firms/firmRows");
const DevelopmentService = require("../setup/DevelopmentService");
const SessionService = require("./SessionService");
const PasskeyService = require("./PasskeyService");
const PasswordService = require("./PasswordService");
const { endResetLinks } = require("./resetLinks");
const { COUNTERS, TryLimitService } = require("./TryLimitService");

class AccountService {
  /** A user with their current memberships, oldest first. */
  static async profile(userId) {
    const user = await db.row("SELECT * FROM users WHERE id = $userId", { userId });
    const memberships = await db.rows(
      `SELECT m.id, m.development_id, site.name AS development_name, site.timezone, m.unit_id,
         unit.ref AS unit_ref, unit.handover_status, site.reschedule_cutoff_hours,
         site.default_repair_days, m.firm_id,
         (SELECT name FROM firms WHERE id = m.firm_id) AS firm_name,
         coalesce(unit.liability_ends_on, site.liability_ends_on) AS liability_ends_on
       FROM memberships m JOIN developments site ON site.id = m.development_id
         LEFT JOIN units unit ON unit.id = m.unit_id
       WHERE m.user_id = $userId AND m.ended_at IS NULL ORDER BY m.created_at, m.id`,
      { userId },
    );
    const profile = { ...user, memberships };
    return { ...profile, mayCreateDevelopment: await DevelopmentService.mayCreate(profile) };
  }

  /** Changes the name or phone. An owner's new one is hidden from contractors from now on. */
  static update(caller, changes) {
    if (caller.role === "staff" && (changes.language ?? ENGLISH) !== ENGLISH) {
      throw invalid("Staff accounts are in English.", { field: "language" });
    }
    return db.transaction(async () => {
      await db.models.User.update(changes, { where: { id: caller.id } });
      if (changes.displayName && caller.role === "contractor") {
        const ownFirms = caller.memberships.map(({ firmId }) => firmId);
        await renameFirmsOfOne(ownFirms, changes.displayName);
      }
      if (caller.unitIds.length > 0) {
        await OwnerNameService.remember(caller.unitIds, changes.displayName, changes.phone);
      }
    });
  }

  /** Sets a password and signs out every other device. A passkey-only account has none to give. */
  static async changePassword(caller, { currentPassword = "", password }) {
    const user = await db.models.User.findByPk(caller.id);
    await TryLimitService.guard([COUNTERS.passwordsFor(user.email)], async () => {
      if (
        user.passwordHash &&
        !(await PasswordService.matches(currentPassword, user.passwordHash))
      ) {
        throw invalid(t("Your current password is not right."), {
          code: "wrongPassword",
          field: "currentPassword",
        });
      }
    });
    const passwordHash = await PasswordService.hash(password);
    await db.transaction(() =>
      AccountService.replacePassword(user.id, passwordHash, caller.sessionId),
    );
  }

  /** Stores a hash, and ends the reset links and sessions from before it, except `keepSession`. */
  static async replacePassword(userId, passwordHash, keepSession) {
    await db.models.User.update({ passwordHash }, { where: { id: userId } });
    await endResetLinks(userId);
    await SessionService.closeAll(userId, keepSession);
  }

  static async passkeyOptions(caller) {
    return PasskeyService.creationOptions(caller.id, await db.models.User.findByPk(caller.id));
  }

  static async addPasskey(caller, response) {
    return PasskeyService.save(caller.id, await PasskeyService.verifyNew(caller.id, response));
  }
}

module.exports = AccountService;
