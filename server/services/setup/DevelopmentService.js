// Developments and their settings.

const { randomUUID } = require("node:crypto");
const db = require("../../database");
const withNamedLock = require("../../database/withNamedLock");
const { accessEnded, conflict } = require("../../errors");
const { STARTER_CATALOGUE } = require("../../config/starterCatalogue");

class DevelopmentService {
  /** The developments that the caller is a member of. */
  static list(caller) {
    return db.models.Development.findAll({ where: { id: caller.developmentIds }, order: ["name"] });
  }

  /** Staff may, unless all their access has ended and the operator has not invited them since. */
  static async mayCreate({ id, role, memberships }) {
    if (role !== "staff") return false;
    if (memberships.length > 0) return true;
    return !(await db.row(
      `SELECT FROM memberships m JOIN users u ON u.id = m.user_id
       WHERE u.id = $id AND NOT EXISTS (SELECT FROM invites
         WHERE development_id IS NULL AND email = u.email AND used_at > m.ended_at)`,
      { id },
    ));
  }

  /** Makes a development with the starter catalogue. Repeating its `id` makes no second one. */
  static async create(caller, { id = randomUUID(), ...fields }) {
    if (!(await DevelopmentService.mayCreate(caller))) throw accessEnded();
    const { CatalogueItem, Development, Membership } = db.models;
    const membership = { userId: caller.id, developmentId: id };
    return withNamedLock(`development:${id}`, async () => {
      const made = await Development.findByPk(id);
      if (made) {
        if (await Membership.count({ where: { ...membership, endedAt: null } })) return made;
        throw conflict("idTaken", "That id is already in use.");
      }
      const development = await Development.create({ id, ...fields });
      await Membership.create(membership);
      await CatalogueItem.bulkCreate(
        STARTER_CATALOGUE.map((item) => ({ ...item, developmentId: id })),
        { returning: false },
      );
      return development;
    });
  }

  /** Defects that are already lodged keep their targets. */
  static async update(caller, id, changes) {
    caller.siteOf(id);
    return (await db.models.Development.findByPk(id)).update(changes);
  }
}

module.exports = DevelopmentService;
