// When contractors come.

const { UNDER_REPAIR } = require("./statusFlow");

/** A contractor may be late, so a visit still counts as coming for this long after its time. */
const LATE_MS = 60 * 60 * 1000;

/** The visits set for some defects or jobs that are under repair, soonest first. */
function visitsOf(defects) {
  const visited = defects.filter(({ status, visitAt }) => visitAt && UNDER_REPAIR.includes(status));
  return [...new Set(visited.map(({ visitAt }) => visitAt))].sort().map((visitAt) => ({
    visitAt,
    defects: visited.filter((defect) => defect.visitAt === visitAt),
  }));
}

const hasPassed = ({ visitAt }, now) => Date.parse(visitAt) + LATE_MS <= now;

module.exports = { visitsOf, hasPassed };
