// The queue's filters. They live in the route's params, as strings, so that any screen can link
// to a list and a browser can bookmark one.

import { AGE_LABELS, SEVERITY_LABELS, STATUS_LABELS } from "handover-rules/defectTerms";
import { OPEN, STATUSES, UNDER_REPAIR } from "handover-rules/statusFlow";
import { optionsOf } from "../../utils/options";
import { FIGURE_FILTERS } from "./figureFilters";

export const ANY_STATUS = "all";

const STATUS_GROUPS = { open: OPEN, underRepair: UNDER_REPAIR, [ANY_STATUS]: STATUSES };

export const STATUS_OPTIONS = [
  { value: "open", label: "Open", detail: "Everything that is not closed" },
  ...[...OPEN, "closed"].map((value) => ({ value, label: STATUS_LABELS[value] })),
  { value: "underRepair", label: "Pending rectification", detail: "Assigned or in progress" },
  { value: ANY_STATUS, label: "Open and closed" },
];

export const WAITING_OPTIONS = optionsOf({
  staff: "Waiting for staff",
  contractor: "Waiting for the contractor",
  owner: "Waiting for the owner",
});

export const SEVERITY_OPTIONS = optionsOf(SEVERITY_LABELS)
  .map(({ value, label }) => ({ value, label: `${label} severity` }))
  .reverse();

export const SORT_OPTIONS = [
  { value: "urgent", label: "Most urgent first", detail: "By target date" },
  { value: "newest", label: "Newest first" },
  { value: "oldest", label: "Oldest first" },
  { value: "severity", label: "Most severe first" },
  { value: "unit", label: "By unit", detail: "Block, level and unit, then common property" },
];

/** The filters that the queue offers as switches, under their headings. */
export const SWITCH_GROUPS = {
  Dates: {
    newToday: "New today",
    overdue: "Overdue",
    dueSoon: "Due soon",
    nearMonth: "Near one month",
    pastMonth: "Past one month",
    underNotice: "Owner’s notice",
  },
  "Waiting for an answer": {
    cantDo: "Can't do",
    unanswered: "Open questions",
    disputed: "Disputed",
  },
  "Kind of case": {
    rework: "Rework",
    afterLiability: "After liability",
    isCommon: "Common property",
    hidden: "Something hidden",
  },
};

export const SWITCHES = Object.assign({}, ...Object.values(SWITCH_GROUPS));

/** Those that only a figure links to. */
const FIGURE_FLAGS = {
  outsideBlocks: "Outside the blocks",
  repaired: "Marked done",
  doneByTarget: "Done by target",
  fixedFirstTime: "Fixed first time",
};

const FLAGS = { ...SWITCHES, ...FIGURE_FLAGS };

/** The filters whose values mean nothing in another development. */
export const LOCAL_FILTERS = [
  "firmId",
  "contractorId",
  "unitId",
  "block",
  "level",
  "room",
  "category",
  "item",
];

const listed = (options) => (value) => options.some((option) => option.value === value);

const ACCEPTS = {
  status: listed(STATUS_OPTIONS),
  waitingOn: listed(WAITING_OPTIONS),
  severity: listed(SEVERITY_OPTIONS),
  ...Object.fromEntries(Object.keys(FLAGS).map((name) => [name, (value) => value === "true"])),
  ...Object.fromEntries(LOCAL_FILTERS.map((name) => [name, Boolean])),
  ...Object.fromEntries(
    Object.entries(FIGURE_FILTERS).map(([name, { accepts }]) => [name, accepts]),
  ),
  age: listed(optionsOf(AGE_LABELS)),
  messageId: Boolean,
  q: Boolean,
};

/** The filters among a route's params. Whatever else an address holds is ignored. */
export const chosenIn = (params) =>
  Object.fromEntries(
    Object.entries(ACCEPTS)
      .map(([name]) => [name, String(params?.[name] ?? "").trim()])
      .filter(([name, value]) => ACCEPTS[name](value)),
  );

/** The order among a route's params, if it has one. */
export const sortIn = (params) => (listed(SORT_OPTIONS)(params?.sort) ? params.sort : undefined);

/** These find closed cases too, as a closed case can wait on someone. */
const IN_ANY_STATUS = ["q", "messageId", "waitingOn", "unanswered", "disputed"];

/** Unless a status is chosen the queue holds open cases. */
export const statusOf = (chosen) =>
  chosen.status ?? (IN_ANY_STATUS.some((name) => chosen[name]) ? ANY_STATUS : "open");

/** The chosen filters as the server takes them. */
export function serverFilters(developmentId, chosen) {
  const status = statusOf(chosen);
  return { developmentId, ...chosen, status: status === ANY_STATUS ? undefined : status };
}

/** One stand-in case for each status that the filters let through. */
export const kindsMatching = (chosen) =>
  (STATUS_GROUPS[chosen.asOf ? ANY_STATUS : statusOf(chosen)] ?? [chosen.status]).map((status) => ({
    status,
    isCommon: Boolean(chosen.isCommon),
    overdue: Boolean(chosen.overdue),
    disputedAt: chosen.disputed,
    blockedReason: chosen.cantDo,
  }));

/**
 * The words for one chosen filter.
 * @param {object} choices the options of each filter that has a list of them
 */
export function labelOfFilter(name, value, choices) {
  if (FLAGS[name]) return FLAGS[name];
  if (FIGURE_FILTERS[name]) return FIGURE_FILTERS[name].label(value);
  if (name === "messageId") return "From a message";
  if (name === "age") return `Age: ${AGE_LABELS[value].toLowerCase()}`;
  const unnamed = {
    firmId: "One contractor",
    contractorId: "One worker",
    unitId: "One unit",
    block: `Blk ${value}`,
  };
  return choices[name].find((option) => option.value === value)?.label ?? unnamed[name] ?? value;
}
