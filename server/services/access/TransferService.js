// Hands a unit to new owners.

const db = require("../../database");
const withNamedLock = require("../../database/withNamedLock");
const InviteService = require("./InviteService");

class TransferService {
  /**
   * Makes `owners`, as `{ email, name }`, the unit's only ones. One who owns it already stays, all
   * other access and invites end, and the rest are invited.
   * @returns {Promise<object[]>} their invites, with links
   */
  static async transfer(caller, unitId, owners) {
    const { developmentId } = caller.inScope(await db.models.Unit.findByPk(unitId), "unit");
    const bind = { unitId, emails: owners.map(({ email }) => email), now: new Date() };

    return withNamedLock(`people:${developmentId}`, async () => {
      await db.rows(
        `UPDATE memberships SET ended_at = $now WHERE unit_id = $unitId AND ended_at IS NULL
           AND user_id NOT IN (SELECT id FROM users WHERE email = ANY($emails))`,
        bind,
      );
      await db.rows(
        `UPDATE invites SET revoked_at = $now WHERE unit_id = $unitId AND email <> ALL($emails)
           AND used_at IS NULL AND revoked_at IS NULL`,
        bind,
      );
      const staying = await db.rows(
        `SELECT email FROM memberships JOIN users u ON u.id = user_id
         WHERE unit_id = $unitId AND ended_at IS NULL`,
        bind,
      );
      // A seller who never joined has no membership to tell when their time ended. Nor does a
      // seller's leave to use the key bind the buyer.
      if (staying.length === 0) {
        await db.rows(
          "UPDATE units SET transferred_at = $now, access = DEFAULT WHERE id = $unitId",
          bind,
        );
      }
      const invites = [];
      for (const owner of owners.filter((one) => !staying.some((it) => it.email === one.email))) {
        const details = { ...owner, developmentId, unitId, role: "owner" };
        invites.push(await InviteService.create(caller, details));
      }
      return invites;
    });
  }
}

module.exports = TransferService;
