// A unit type, with its plans' URLs signed for the reader.

const PhotoSerializer = require("./PhotoSerializer");
const pick = require("./pick");

const FIELDS = ["id", "developmentId", "name", "rooms", "unitIds", "mirroredUnitIds"];

class UnitTypeSerializer {
  static unitType(type, caller) {
    const linked = (plan) => plan && { ...plan, ...PhotoSerializer.links(plan.storageKey, caller) };
    const [plan, mirroredPlan] = [type.plan, type.mirroredPlan].map(linked);
    // An owner may open only the way round that their own unit is.
    const shows = (count) => caller.role === "staff" || count > 0;
    const mirrored = type.mirroredUnitIds.length;
    return {
      ...pick(type, FIELDS),
      plan: shows(type.unitIds.length - mirrored) ? plan : null,
      mirroredPlan: shows(mirrored) ? mirroredPlan : null,
    };
  }
}

module.exports = UnitTypeSerializer;
