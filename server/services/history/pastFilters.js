// The queue's filters that look back: `asOf` and `closedIn`, as SQL on `defects d`.

const { weekStarting } = require("../../../rules/weeks");
const CaseHistory = require("./CaseHistory");
const { STATES, aged, holdsOn } = require("./figures");

const COLUMNS = {
  waitingOn: "s.waiting_on",
  firmId: "s.firm_id",
  block: "s.block",
  level: "s.level",
  category: "s.category",
  item: "s.item",
};

const FLAGS = { ...STATES, outsideBlocks: { when: "s.block IS NULL" } };

const covers = (day) => `s.since <= ${day} AND s.until > ${day}`;

const stoodOn = (day, clauses) => `EXISTS (SELECT FROM case_days s
  WHERE s.defect_id = d.id AND s.development_id = d.development_id
    AND ${[covers(day), ...clauses].join(" AND ")})`;

// Through an array, or the planner looks for them among the open cases, which the queue lists first.
function closedInWeek(where, sites, weekEnding) {
  const [first, last] = [weekStarting(weekEnding), weekEnding].map((day) => where.value(day));
  const developmentIds = where.value(sites.map(({ developmentId }) => developmentId));
  return `d.id = ANY(ARRAY(SELECT defect_id FROM case_days s
    WHERE s.development_id = ANY(${developmentIds}::uuid[])
      AND s.closed_on BETWEEN ${first} AND ${last} AND ${covers(last)}))`;
}

/** SQL for one filter at the end of `day`, or nothing if the history does not hold what it asks. */
function asItStood(where, day, name, value) {
  if (COLUMNS[name]) return `${COLUMNS[name]} = ${where.value(value)}`;
  if (FLAGS[name]) return `(${holdsOn(day, FLAGS[name])})${value ? "" : " IS NOT TRUE"}`;
  if (name === "age") return holdsOn(day, aged(value));
  return name === "status" && STATES[value]?.when;
}

/** The clauses for what `filters` ask of the past, and the filters that are left for the present. */
function splitPast(where, sites, { asOf, closedIn, ...filters }) {
  const past = [];
  const present = { ...filters };
  if (closedIn) past.push(closedInWeek(where, sites, closedIn));
  if (asOf) {
    const day = `${where.value(asOf)}::date`;
    const clauses = [];
    for (const [name, value] of Object.entries(filters)) {
      const clause = value !== undefined && asItStood(where, day, name, value);
      if (!clause) continue;
      clauses.push(clause);
      delete present[name];
    }
    past.push(stoodOn(day, clauses));
  }
  return { past, present };
}

/** Call before a query with these filters. */
async function readyFor({ asOf, closedIn }) {
  if (asOf || closedIn) await CaseHistory.catchUp();
}

module.exports = { splitPast, readyFor };
