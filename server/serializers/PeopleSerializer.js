// Invites and members, as staff see them, and an invite as its holder does.

const { dayOf } = require("../../rules/dates");
const pick = require("./pick");

const PERSON = ["id", "role", "email", "companyName", "unitId", "unitRef"];
const PROGRESS = [
  "state",
  "mailState",
  "mailProblem",
  "needsLink",
  "createdAt",
  "expiresAt",
  "usedAt",
];

class PeopleSerializer {
  static LINK_COLUMNS = ["unit", "name", "email", "role", "link", "expires"];

  /** `code` and `link` are there only in the reply that made them. */
  static invite(invite) {
    return pick(invite, [...PERSON, "developmentId", "name", ...PROGRESS, "code", "link"]);
  }

  static linkRow({ unitRef, name, email, role, link, expiresAt, timezone }) {
    return [unitRef, name, email, role, link, dayOf(expiresAt, timezone)];
  }

  static preview(invite) {
    return pick(invite, ["role", "email", "name", "developmentName", "unitRef", "hasAccount"]);
  }

  static membership(membership) {
    return pick(membership, [
      ...PERSON,
      "userId",
      "firmId",
      "displayName",
      "phone",
      "lastResetLink",
    ]);
  }

  static contractor({ userId, displayName, companyName, firmId }) {
    return { id: userId, displayName, companyName, firmId };
  }
}

module.exports = PeopleSerializer;
