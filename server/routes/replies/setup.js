// The success bodies of the routes that set a development up: its units, types and catalogue.

const { HANDOVER_LABELS } = require("../../../rules/bookings");
const { access, planFields } = require("./caseShapes");
const { NOTHING, day, flag, id, int, links, list, text } = require("./terms");
const { named, oneOf, onlyFor, orNull } = require("./terms");

const development = named("Development", "A development and its settings", {
  id,
  name: text,
  timezone: text,
  ...onlyFor(["owner", "staff"], {
    rescheduleCutoffHours: int,
    defaultRepairDays: int,
    ...orNull({ liabilityEndsOn: day }),
  }),
});

const unit = named("Unit", "`liabilityEndsOn` is null where it follows the development's", {
  id,
  developmentId: id,
  ref: text,
  block: text,
  level: int,
  unitNo: text,
  handoverStatus: oneOf(HANDOVER_LABELS),
  mirrored: flag,
  ...orNull({ unitTypeId: id, liabilityEndsOn: day }),
});
const units = list(unit);

const plan = named("Plan", "A floor plan", { ...planFields, ...links });
const unitType = named("UnitType", "An owner's lists only their own units", {
  id,
  developmentId: id,
  name: text,
  rooms: list(text),
  unitIds: list(id),
  mirroredUnitIds: list(id),
  ...orNull({ plan, mirroredPlan: plan }),
});

const catalogueItem = named("CatalogueItem", "A defect that owners can pick", {
  id,
  developmentId: id,
  room: text,
  category: text,
  item: text,
  ...orNull({ repairDays: int }),
});

module.exports = {
  "get /developments": { developments: list(development) },
  "post /developments": { development },
  "patch /developments/:id": { development },

  "get /units": { units },
  "post /units": { unit },
  "post /units/import": { units },
  "post /units/liability": { units },
  "patch /units/:id": { unit },
  "delete /units/:id": NOTHING,
  "get /units/:id/access": { access },
  "put /units/:id/access": { access },
  "post /lists/read": { text },

  "get /unit-types": { unitTypes: list(unitType) },
  "post /unit-types": { unitType },
  "patch /unit-types/:id": { unitType },
  "post /unit-types/:id/plan": { unitType },
  "delete /unit-types/:id": NOTHING,

  "get /catalogue": { catalogueItems: list(catalogueItem) },
  "post /catalogue": { catalogueItem },
  "patch /catalogue/:id": { catalogueItem },
  "post /catalogue/copy-room": NOTHING,
  "post /catalogue/rename-room": NOTHING,
  "post /catalogue/archive-room": NOTHING,
};
