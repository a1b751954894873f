// Who may hear of a change. A write names its audiences in SQL, and a caller belongs to some.

const audience = (name, ...columns) => `ARRAY['${name}:' || ${columns.join(" || ':' || ")}]`;

const session = (id) => audience("session", id);
const user = (id) => audience("user", id);
const staff = (developmentId) => audience("staff", developmentId);
const unitOwners = (unitId) => audience("unit", unitId);
const allOwners = (developmentId) => audience("owners", developmentId);
const allContractors = (developmentId) => audience("contractors", developmentId);
/** Owners who have the calendar open. Otherwise each booking would wake every owner's app. */
const slotWatchers = (developmentId) => audience("slots", developmentId);
/** A firm's workers, and those of its main contractor. */
const firm = (firmId) => audience("firm", firmId);
/** The contractors who can read `defect`, a row of that table, as a job. */
const jobHolders = (defect) => firm(`${defect}.firm_id`);

const OF_MEMBERSHIP = {
  staff: ({ developmentId }) => [`staff:${developmentId}`],
  owner: ({ developmentId, unitId }, caller, { slots }) => [
    `unit:${unitId}`,
    `owners:${developmentId}`,
    ...(slots ? [`slots:${developmentId}`] : []),
  ],
  contractor: ({ developmentId, firmIds }) => [
    `contractors:${developmentId}`,
    ...firmIds.map((id) => `firm:${id}`),
  ],
};

/** Whatever alters this list must record an `access` change for one of its members. */
const audiencesOf = (caller, wishes) => [
  `session:${caller.sessionId}`,
  `user:${caller.id}`,
  ...caller.memberships.flatMap((each) => OF_MEMBERSHIP[caller.role](each, caller, wishes)),
];

/** Whatever alters a `Caller` must record one of these kinds of change for one of its audiences. */
const ABOUT_CALLERS = ["access", "development", "unit"];

module.exports = {
  ABOUT_CALLERS,
  audiencesOf,
  session,
  user,
  staff,
  unitOwners,
  allOwners,
  allContractors,
  slotWatchers,
  firm,
  jobHolders,
};
