// A user's own account. A contractor's memberships name the site and nothing more.

const site = ({ id, developmentId, developmentName, timezone }) => ({
  id,
  developmentId,
  developmentName,
  timezone,
});

const siteAndUnit = (membership) => ({
  ...site(membership),
  unitId: membership.unitId,
  unitRef: membership.unitRef,
  handoverStatus: membership.handoverStatus,
  liabilityEndsOn: membership.liabilityEndsOn,
  rescheduleCutoffHours: membership.rescheduleCutoffHours,
  defaultRepairDays: membership.defaultRepairDays,
});

class AccountSerializer {
  static user({ id, role, displayName, email, phone, companyName, passwordHash, memberships }) {
    return {
      id,
      role,
      displayName,
      email,
      phone,
      companyName,
      hasPassword: Boolean(passwordHash),
      memberships: memberships.map(role === "contractor" ? site : siteAndUnit),
    };
  }

  static passkey({ id, createdAt, lastUsedAt }) {
    return { id, createdAt, lastUsedAt };
  }
}

module.exports = AccountSerializer;
