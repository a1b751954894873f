// The queue's filters as SQL on `defects d`. Lists, counts, exports and the dashboard all use them,
// so a figure always equals the list that it opens.

const { NEAR_MONTH_DAYS } = require("../../../rules/clocks");
const { addDays, todayIn } = require("../../../rules/dates");
const { AGE_BANDS } = require("../../../rules/defectTerms");
const { DUE_SOON_DAYS } = require("../../../rules/targets");
const { weekStarting } = require("../../../rules/weeks");
const Conditions = require("../../database/Conditions");
const { splitPast } = require("../history/pastFilters");
const MessageCases = require("../messages/MessageCases");
const EarlierOwners = require("./EarlierOwners");
const searchClause = require("./searchClause");

// Openness is said through due_on, because that is what the indexes are ordered by.
const IS_OPEN = "d.due_on < 'infinity'";
const UNDER_REPAIR = "d.status IN ('assigned', 'inProgress')";

const STATUS_GROUPS = {
  open: IS_OPEN,
  underRepair: `${IS_OPEN} AND ${UNDER_REPAIR}`,
  closed: "d.due_on = 'infinity'",
};

// Beside a condition on lodged_on, this lets the two defects_…_by_age indexes serve it together.
const OPEN_OR_CLOSED = `${IS_OPEN} OR ${STATUS_GROUPS.closed}`;

const WAITING_ON = {
  staff: "d.status = 'lodged' OR d.blocked_reason IS NOT NULL OR d.status = 'done' AND d.is_common",
  contractor: `${UNDER_REPAIR} AND d.blocked_reason IS NULL`,
  owner: "d.status = 'done' AND NOT d.is_common",
};

// The defects_waiting index holds the first line's expression. The second adds no condition, but
// lets a count read the few cases that each of its parts has an index for. For staff, the
// defects_for_staff index holds the whole.
const waitsOn = (side) => `(${IS_OPEN} OR d.questions IS NOT NULL OR d.disputed_at IS NOT NULL)
  AND (${WAITING_ON[side]} OR d.questions IS NOT NULL OR d.disputed_at IS NOT NULL)
  AND CASE WHEN d.questions IS NOT NULL THEN d.questions -> -1 ->> 'to' = '${side}'
    WHEN d.disputed_at IS NOT NULL THEN ${side === "staff"}
    ELSE ${WAITING_ON[side]} END`;

const COLUMNS = {
  unitId: "d.unit_id",
  block: "d.block",
  level: "d.level",
  category: "d.category",
  item: "d.item",
  firmId: "d.firm_id",
  contractorId: "d.contractor_id",
};

// Each takes `day`, which gives the SQL for today plus a number of days.
const FLAGS = {
  overdue: (day) => `d.due_on < ${day(0)}`,
  dueSoon: (day) => `d.due_on BETWEEN ${day(0)} AND ${day(DUE_SOON_DAYS)}`,
  nearMonth: (day) => `${IS_OPEN} AND d.rectify_by BETWEEN ${day(0)} AND ${day(NEAR_MONTH_DAYS)}`,
  pastMonth: (day) => `${IS_OPEN} AND d.rectify_by < ${day(0)}`,
  underNotice: () => `${IS_OPEN} AND d.notice_on IS NOT NULL`,
  newToday: (day) => `d.lodged_on = ${day(0)} AND (${OPEN_OR_CLOSED})`,
  rework: () => "d.round > 1",
  isCommon: () => "d.is_common",
  cantDo: () => "d.blocked_reason IS NOT NULL",
  unanswered: () => "d.questions IS NOT NULL",
  disputed: () => "d.disputed_at IS NOT NULL",
  afterLiability: () => "d.after_liability",
  // The defects_hidden index holds this same expression.
  hidden: () => `d.photo_hidden OR d.notes_hidden OR strpos(d.masked_note || d.masked_category
    || d.masked_item || coalesce(d.masked_room, d.masked_common_area, '')
    || coalesce(d.masked_sticker, ''), '[hidden]') > 0`,
  outsideBlocks: () => "d.is_common AND d.block IS NULL",
  repaired: () => "d.done_on IS NOT NULL",
  doneByTarget: () => "d.done_by_target",
  fixedFirstTime: () => `${STATUS_GROUPS.closed} AND d.round = 1 AND d.done_on IS NOT NULL`,
};

function dayIn(where, sites) {
  return (offset) => {
    const sql = ({ timezone }) => `${where.value(addDays(todayIn(timezone), offset))}::date`;
    if (sites.length === 0) return "NULL::date";
    if (sites.every(({ timezone }) => timezone === sites[0].timezone)) return sql(sites[0]);
    const cases = sites.map((site) => `WHEN ${where.value(site.developmentId)} THEN ${sql(site)}`);
    return `CASE d.development_id ${cases.join(" ")} END`;
  };
}

/** A room, under its present name or one that it had when the defect was lodged. */
function inRoom(where, sites, name) {
  const earlier = sites.flatMap(({ developmentId, formerRooms = [] }) =>
    formerRooms
      .filter(({ room }) => room === name)
      .map(
        ({ former, until }) =>
          `d.development_id = ${where.value(developmentId)} AND d.room = ${where.value(former)}
             AND d.lodged_at <= ${where.value(until)}`,
      ),
  );
  return [`d.room = ${where.value(name)}`, ...earlier].join(" OR ");
}

/** SQL that is true for the defects that pass `filters`. Its values are bound in `where`. */
function filterClause(where, sites, asked, text = "d.search_text") {
  const { past, present: filters } = splitPast(where, sites, asked);
  const { status, waitingOn, age, q } = filters;
  const day = dayIn(where, sites);
  const clauses = [...past];
  for (const [name, column] of Object.entries(COLUMNS)) {
    if (filters[name]) clauses.push(`${column} = ${where.value(filters[name])}`);
  }
  for (const [name, sql] of Object.entries(FLAGS)) {
    if (name in filters) clauses.push(filters[name] ? sql(day) : `(${sql(day)}) IS NOT TRUE`);
  }
  if (filters.severity) {
    clauses.push(`severity_rank(d.severity) = severity_rank(${where.value(filters.severity)})`);
  }
  if (filters.room) clauses.push(inRoom(where, sites, filters.room));
  if (status) {
    clauses.push(STATUS_GROUPS[status] ?? `${IS_OPEN} AND d.status = ${where.value(status)}`);
  }
  if (waitingOn) clauses.push(waitsOn(waitingOn));
  if (age) {
    const [youngest, oldest] = AGE_BANDS[age];
    clauses.push(`d.lodged_on <= ${day(-youngest)}`);
    if (oldest) clauses.push(`d.lodged_on >= ${day(-oldest)}`);
  }
  if (filters.lodgedIn) {
    const [first, last] = [weekStarting(filters.lodgedIn), filters.lodgedIn];
    clauses.push(
      `d.lodged_on BETWEEN ${where.value(first)} AND ${where.value(last)}`,
      OPEN_OR_CLOSED,
    );
  }
  if (filters.messageId) {
    clauses.push(`d.id IN (${MessageCases.openedBy(where.value(filters.messageId))})`);
  }
  if (q)
    clauses.push(
      searchClause(where, q, { caseNumber: "d.case_number", unitRef: "d.unit_ref", text }),
    );
  return clauses.map((clause) => `(${clause})`).join(" AND ") || "true";
}

/** The conditions for the defects that an owner or staff can reach and that pass `filters`. */
function matching(caller, filters) {
  const sites = filters.developmentId ? [caller.siteOf(filters.developmentId)] : caller.memberships;
  const where = new Conditions();
  where.oneOf("d.development_id", [...new Set(sites.map(({ developmentId }) => developmentId))]);
  if (caller.role !== "staff") where.oneOf("d.unit_id", caller.unitIds);
  if (filters.room) where.add(EarlierOwners.roomIsShown(caller, where));
  const text = filters.q && EarlierOwners.searchedText(caller, where);
  return where.add(filterClause(where, sites, filters, text));
}

module.exports = {
  FLAG_FILTERS: Object.keys(FLAGS),
  STATUS_GROUPS,
  filterClause,
  matching,
};
