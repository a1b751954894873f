// Whether a unit's key is at the office, or contractors come by appointment.

const db = require("../../database");
const announce = require("../messages/announce");

class UnitAccessService {
  /** The unit, with its `access`, if the caller can reach it. */
  static async find(caller, id) {
    const unit = await db.row(
      "SELECT id AS unit_id, development_id, ref, access FROM units WHERE id = $id",
      { id },
    );
    return caller.inScope(unit, "unit");
  }

  /** It is their home, so the unit's owners hear of a change that someone else makes. */
  static set(caller, id, access) {
    return db.transaction(async () => {
      const unit = await UnitAccessService.find(caller, id);
      const changed = await db.row(
        "UPDATE units SET access = $access WHERE id = $id AND access <> $access RETURNING id",
        { id, access },
      );
      if (!changed) return;
      const notice = { to: "owner", kind: "unitAccess", defect: unit, detail: { access } };
      await announce([notice], { actorId: caller.id });
    });
  }
}

module.exports = UnitAccessService;
