// A firm, for staff and for contractors. A contractor is told the names of workmates only.

const pick = require("./pick");

class FirmSerializer {
  static firm(firm, caller) {
    const fields = pick(firm, ["id", "developmentId", "name", "parentId"]);
    if (caller.role === "staff")
      return { ...fields, named: Boolean(firm.nameKey), workers: firm.workers };
    const own = caller.worksFor(firm.id);
    return { ...fields, own, workers: own ? firm.workers : [] };
  }
}

module.exports = FirmSerializer;
