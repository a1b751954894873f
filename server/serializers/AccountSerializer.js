// A user's own account. A contractor's memberships name the site and firm, and nothing more.

const { ENGLISH } = require("../../rules/language");
const { settings } = require("../config/settings");
const pick = require("./pick");

const USER = ["id", "role", "displayName", "email", "phone", "companyName", "mayCreateDevelopment"];
const SITE = ["id", "developmentId", "developmentName", "timezone"];
const SITE_AND_UNIT = [
  ...SITE,
  "unitId",
  "unitRef",
  "handoverStatus",
  "liabilityEndsOn",
  "rescheduleCutoffHours",
  "defaultRepairDays",
];

class AccountSerializer {
  static user(user) {
    const fields = user.role === "contractor" ? [...SITE, "firmId", "firmName"] : SITE_AND_UNIT;
    return {
      ...pick(user, USER),
      mailNotices: user.mailNotices,
      language: user.language ?? ENGLISH,
      canBeMailed: Boolean(settings.smtpUrl),
      hasPassword: Boolean(user.passwordHash),
      memberships: user.memberships.map((membership) => pick(membership, fields)),
    };
  }

  static passkey(passkey) {
    return pick(passkey, ["id", "createdAt", "lastUsedAt"]);
  }
}

module.exports = AccountSerializer;
