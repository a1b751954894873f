// Each firm's load and record, from the running totals.

const db = require("../../database");

/** Each count in a firm's row, with the figure that it is the total of. */
const COUNTS = {
  open: "firmOpen",
  overdue: "firmOverdue",
  repaired: "firmRepairDays",
  doneByTarget: "firmDoneByTarget",
  repairsClosed: "firmRepairsClosed",
  fixedFirstTime: "firmFixedFirstTime",
};

const sumOf = (totals) => totals.reduce((sum, { count }) => sum + count, 0);

/** The median of `[{ part: days, count }]`, or null if there are none. */
function medianOf(totals) {
  const sorted = totals.toSorted((a, b) => a.part - b.part);
  const size = sumOf(totals);
  function daysAt(place) {
    let passed = 0;
    return Number(sorted.find(({ count }) => (passed += count) > place).part);
  }
  return size === 0
    ? null
    : (daysAt(Math.floor((size - 1) / 2)) + daysAt(Math.floor(size / 2))) / 2;
}

/** A row for each firm that has cases to its name, and each that has workers, by name. */
async function firmsIn(developmentId, totals) {
  const firms = await db.rows(
    `SELECT id, name, EXISTS (SELECT FROM memberships WHERE firm_id = f.id AND ended_at IS NULL) AS works
     FROM firms f WHERE development_id = $developmentId ORDER BY lower(name), id`,
    { developmentId },
  );
  const byFirm = new Map(firms.map(({ id }) => [id, {}]));
  for (const [name, figure] of Object.entries(COUNTS)) {
    for (const total of totals[figure]) {
      const own = byFirm.get(total.subject);
      if (own) (own[name] ??= []).push(total);
    }
  }
  return firms
    .filter(({ id, works }) => works || Object.keys(byFirm.get(id)).length > 0)
    .map(({ id, name }) => {
      const own = byFirm.get(id);
      const counts = Object.keys(COUNTS).map((count) => [count, sumOf(own[count] ?? [])]);
      const medianDays = medianOf(own.repaired ?? []);
      return { firmId: id, name, ...Object.fromEntries(counts), medianDays };
    });
}

module.exports = { COUNTS, sumOf, firmsIn };
