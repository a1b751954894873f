// Who has access to a development, and taking it away.

const db = require("../../database");
const withNamedLock = require("../../database/withNamedLock");
const { conflict } = require("../../errors");
const leaveFirm = require("./leaveFirm");
const { endLinks, findInvites } = require("./inviteRows");

const currentMembers = (developmentId, role = null) =>
  db.rows(
    `SELECT m.id, m.user_id, m.unit_id, m.created_at, unit.ref AS unit_ref, u.role, u.display_name,
       u.email, u.phone, m.firm_id,
       CASE WHEN firm.name_key IS NOT NULL THEN firm.name END AS company_name,
       (SELECT json_build_object('at', r.at, 'by', issuer.display_name)
         FROM issued_resets r JOIN users issuer ON issuer.id = r.issued_by
         WHERE r.user_id = u.id AND r.development_id = m.development_id
         ORDER BY r.at DESC LIMIT 1) AS last_reset_link
     FROM memberships m JOIN users u ON u.id = m.user_id LEFT JOIN units unit ON unit.id = m.unit_id
       LEFT JOIN firms firm ON firm.id = m.firm_id
     WHERE m.development_id = $developmentId AND m.ended_at IS NULL
       AND u.role = coalesce($role, u.role)
     ORDER BY u.role = 'owner', u.role DESC, unit.ref, lower(firm.name), lower(u.display_name)`,
    { developmentId, role },
  );

/**
 * Someone who has left must not get back in through a link that they kept.
 * @returns {Promise<object[]>} The invites that this leaves in need of a new link.
 */
async function endLinksShownTo({ userId, developmentId }) {
  const ids = await endLinks("c.shown_to = $userId AND i.development_id = $developmentId", {
    userId,
    developmentId,
  });
  await db.rows("UPDATE invites SET lost_link = true WHERE id = ANY($ids)", { ids });
  return (await findInvites("i.id = ANY($ids)", { ids })).filter(({ needsLink }) => needsLink);
}

/** The last owner's leave to use the key does not bind whoever comes next. */
const endLeaveToEnter = ({ unitId }) =>
  db.rows(
    `UPDATE units SET access = DEFAULT WHERE id = $unitId
       AND NOT EXISTS (SELECT FROM memberships WHERE unit_id = $unitId AND ended_at IS NULL)`,
    { unitId },
  );

class MembershipService {
  /** A development's current members, of one role or all: staff, contractors, then owners. */
  static list(caller, developmentId, role) {
    caller.siteOf(developmentId);
    return currentMembers(developmentId, role);
  }

  /**
   * Ends a membership at once and keeps its row.
   * @returns {Promise<object[]>} The invites that now need a new link.
   */
  static async end(caller, id) {
    const membership = await db.models.Membership.findByPk(id, { include: "user" });
    caller.inScope(membership, "person");
    const { developmentId, user } = membership;

    return withNamedLock(`people:${developmentId}`, async () => {
      if (user.role === "contractor") {
        await leaveFirm(caller, membership);
        return [];
      }
      const [ended] = await db.models.Membership.update(
        { endedAt: new Date() },
        { where: { id, endedAt: null } },
      );
      if (ended && membership.unitId) await endLeaveToEnter(membership);
      if (!ended || user.role !== "staff") return [];
      if ((await currentMembers(developmentId, "staff")).length === 0) {
        throw conflict("lastStaff", "A development needs one staff member. Invite another first.");
      }
      return endLinksShownTo(membership);
    });
  }
}

module.exports = MembershipService;
