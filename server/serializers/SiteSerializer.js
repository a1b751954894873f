// Developments, units and catalogue items as the API sends them.

const pick = require("./pick");

const SITE = ["id", "name", "timezone"];
const SETTINGS = ["rescheduleCutoffHours", "defaultRepairDays", "liabilityEndsOn"];

class SiteSerializer {
  /** A contractor learns only the site's name and timezone. */
  static development(development, caller) {
    return pick(development, caller.role === "contractor" ? SITE : [...SITE, ...SETTINGS]);
  }

  /** `liabilityEndsOn` is the unit's own date, or null where it follows the development's. */
  static unit(unit) {
    return pick(unit, [
      "id",
      "developmentId",
      "ref",
      "block",
      "level",
      "unitNo",
      "handoverStatus",
      "unitTypeId",
      "mirrored",
      "liabilityEndsOn",
    ]);
  }

  static catalogueItem(item) {
    return pick(item, ["id", "developmentId", "room", "category", "item", "repairDays"]);
  }
}

module.exports = SiteSerializer;
