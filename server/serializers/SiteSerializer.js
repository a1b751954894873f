// Developments, units and catalogue items as the API sends them.

class SiteSerializer {
  /** A contractor learns only the site's name and timezone. */
  static development(development, caller) {
    const { id, name, timezone, rescheduleCutoffHours, defaultRepairDays, liabilityEndsOn } =
      development;
    if (caller.role === "contractor") return { id, name, timezone };
    return { id, name, timezone, rescheduleCutoffHours, defaultRepairDays, liabilityEndsOn };
  }

  /** `liabilityEndsOn` is the unit's own date, or null where it follows the development's. */
  static unit({ id, ref, block, level, unitNo, handoverStatus, liabilityEndsOn }) {
    return { id, ref, block, level, unitNo, handoverStatus, liabilityEndsOn };
  }

  static catalogueItem({ id, developmentId, room, category, item, repairDays }) {
    return { id, developmentId, room, category, item, repairDays };
  }
}

module.exports = SiteSerializer;
