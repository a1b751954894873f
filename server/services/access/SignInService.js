// Proves who someone is, by password or passkey, and starts their session.

const { t } = require("../../../rules/language");
const db = require("../../database");
const { unauthorised } = require("../../errors");
const SessionService = require("./SessionService");
const PasskeyService = require("./PasskeyService");
const PasswordService = require("./PasswordService");
const { COUNTERS, TryLimitService } = require("./TryLimitService");

const wrongPassword = () =>
  unauthorised("wrongCredential", t("That email or password is not right."));

class SignInService {
  /** The user that `{ email, password }` or `{ passkey }` belongs to. Failures are counted. */
  static async prove({ email, password, passkey }, address) {
    const fromAddress = COUNTERS.signInsFrom(address);
    if (passkey) {
      return TryLimitService.countFailures([fromAddress], () => PasskeyService.holderOf(passkey));
    }

    const forAccount = COUNTERS.passwordsFor(email);
    const user = await TryLimitService.guard([fromAddress, forAccount], async () => {
      const found = await db.models.User.findOne({ where: { email } });
      if (!(await PasswordService.matches(password, found?.passwordHash))) throw wrongPassword();
      return found;
    });
    await TryLimitService.forgive(forAccount);
    return user;
  }

  /**
   * Starts a session for a proved user, unless their password was reset while it was being checked.
   * @returns {Promise<{ userId, accessToken, refreshToken }>}
   */
  static admit({ id, passwordHash = null }) {
    return db.transaction(async () => {
      const unchanged = await db.row(
        `SELECT id FROM users
         WHERE id = $id AND password_hash IS NOT DISTINCT FROM $passwordHash FOR SHARE`,
        { id, passwordHash },
      );
      if (!unchanged) throw wrongPassword();
      return { userId: id, ...(await SessionService.open(id)) };
    });
  }

  static async signIn(credential, address) {
    return SignInService.admit(await SignInService.prove(credential, address));
  }

  /** Passkey options for someone who is not signed in. Each is a stored row, so each is counted. */
  static async passkeyOptions(address) {
    await TryLimitService.spend([COUNTERS.challengesFrom(address)]);
    return PasskeyService.signInOptions();
  }
}

module.exports = SignInService;
