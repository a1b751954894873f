// Weekly reports, and the lists that their figures open.

const { SINGAPORE, todayIn } = require("../../../rules/dates");
const { figuresOf } = require("../../../rules/reportFigures");

async function reportOf({ staff, developmentId }, weekEnding) {
  return (await staff.get("/weekly-report", { developmentId, weekEnding }).expect(200)).body.report;
}

const allIn = (part) =>
  typeof part === "object"
    ? [...(part.filters ? [part] : []), ...Object.values(part).flatMap(allIn)]
    : [];

/** Opens every figure of a report as the app does, checks its count, and gives each list's ids. */
async function listsOf({ staff, developmentId }, report) {
  const lists = [];
  for (const { count, filters } of allIn(figuresOf(report, todayIn(SINGAPORE)))) {
    const status = filters.status === "all" ? undefined : filters.status;
    const query = { developmentId, ...filters, status };
    const { ids } = (await staff.get("/defects/ids", query).expect(200)).body;
    expect({ filters, count: ids.length }).toEqual({ filters, count });
    lists.push(ids.sort());
  }
  return lists;
}

module.exports = { reportOf, listsOf };
