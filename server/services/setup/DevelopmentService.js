// Developments and their settings.

const { randomUUID } = require("node:crypto");
const db = require("../../database");
const withNamedLock = require("../../database/withNamedLock");
const { conflict } = require("../../errors");
const { STARTER_CATALOGUE } = require("../../config/starterCatalogue");

class DevelopmentService {
  /** The developments that the caller is a member of. */
  static list(caller) {
    return db.models.Development.findAll({ where: { id: caller.developmentIds }, order: ["name"] });
  }

  /** Makes a development with the starter catalogue. Repeating its `id` makes no second one. */
  static create(caller, { id = randomUUID(), ...fields }) {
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
