// Invites and members, as staff see them, and an invite as its holder does.

const { dayOf } = require("../../rules/dates");

class PeopleSerializer {
  static LINK_COLUMNS = ["unit", "name", "email", "role", "link", "expires"];

  /** `code` and `link` are there only in the reply that made them. */
  static invite(invite) {
    const { id, developmentId, role, email, name, companyName, unitId, unitRef } = invite;
    const { state, mailState, createdAt, expiresAt, usedAt, code, link } = invite;
    return {
      id,
      developmentId,
      role,
      email,
      name,
      companyName,
      unitId,
      unitRef,
      state,
      mailState,
      createdAt,
      expiresAt,
      usedAt,
      code,
      link,
    };
  }

  static linkRow({ unitRef, name, email, role, link, expiresAt, timezone }) {
    return [unitRef, name, email, role, link, dayOf(expiresAt, timezone)];
  }

  static preview({ role, email, name, developmentName, unitRef, hasAccount }) {
    return { role, email, name, developmentName, unitRef, hasAccount };
  }

  static membership({ id, userId, role, displayName, email, phone, companyName, unitId, unitRef }) {
    return { id, userId, role, displayName, email, phone, companyName, unitId, unitRef };
  }

  static contractor({ userId, displayName, companyName }) {
    return { id: userId, displayName, companyName };
  }
}

module.exports = PeopleSerializer;
