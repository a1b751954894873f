// For each table, what kind of change a write to it is and who hears of it. Triggers are made from
// this, so no service has to remember. `r` is each written row, both as it was and as it is.

const READERS = require("../commentReaders");
const to = require("./audiences");

const tell = (kind, ...audiences) => ({ kind, audiences: audiences.join(" || ") });

/** Audiences that are named by rows of another table. */
const through = (rows, ...audiences) =>
  `ARRAY(SELECT unnest(${audiences.join(" || ")}) FROM ${rows})`;

const staff = to.staff("r.development_id");
const allOwners = to.allOwners("r.development_id");
const unitsPeople = through(
  "units u WHERE u.id = r.unit_id",
  to.staff("u.development_id"),
  to.unitOwners("u.id"),
);

const mainContractors = through(
  "memberships m WHERE m.firm_id = r.parent_id AND m.ended_at IS NULL",
  to.user("m.user_id"),
);

const ownersAndStaff = (d) => [to.staff(`${d}.development_id`), to.unitOwners(`${d}.unit_id`)];
const allSides = (d) => [...ownersAndStaff(d), to.jobHolders(d)];

/** For a table with a `defect_id`. */
const partOfCase = (sides) => ({
  ...tell("defect", through("defects d WHERE d.id = r.defect_id", ...sides("d"))),
  id: "r.defect_id",
});

const ifItReads = (role, audience) =>
  `CASE WHEN ${READERS[role]("r", "ARRAY[r.firm_id]")} THEN ${audience} END`;
const commentReaders = (d) => [
  to.staff(`${d}.development_id`),
  ifItReads("owner", to.unitOwners(`${d}.unit_id`)),
  ifItReads("contractor", to.jobHolders(d)),
];

const PHOTO_ROW =
  "photos p JOIN defects d ON d.id = p.defect_id WHERE p.storage_key = r.storage_key";
const ofPhoto = {
  ...tell("defect", through(PHOTO_ROW, ...allSides("d"))),
  id: `(SELECT d.id FROM ${PHOTO_ROW})`,
  only: "UPDATE",
};

/** A job shows its unit's access. */
const ofJobsInUnit = {
  ...tell("defect", to.jobHolders("d")),
  join: "JOIN defects d ON d.unit_id = r.id AND d.status <> 'closed'",
  id: "d.id",
  only: "UPDATE",
};

const WATCHED = {
  // One table a line, in alphabetical order. An empty list says that no screen shows the table.
  audit_entries: [partOfCase(ownersAndStaff)],
  bookings: [tell("booking", unitsPeople)],
  case_changes: [],
  case_days: [],
  catalogue_items: [tell("catalogue", staff, allOwners)],
  comments: [partOfCase(commentReaders)],
  clock_warnings: [],
  defects: [{ ...tell("defect", ...allSides("r")), id: "r.id" }],
  developments: [
    tell("development", to.staff("r.id"), to.allOwners("r.id"), to.allContractors("r.id")),
  ],
  figure_steps: [],
  firms: [
    tell("member", staff, to.firm("r.id")),
    tell("access", mainContractors),
    // Every case of the firm shows its name.
    { ...tell("all", staff), only: "UPDATE" },
  ],
  former_names: [],
  handover_changes: [tell("booking", unitsPeople)],
  holiday_notices: [],
  holidays: [tell("holiday", staff, allOwners)],
  inspections: [tell("inspection", unitsPeople)],
  invite_codes: [],
  invites: [tell("invite", staff)],
  issued_resets: [tell("member", staff)],
  job_notes: [partOfCase(allSides)],
  level_inspections: [tell("inspection", staff)],
  liability_reminders: [],
  mail_pause: [tell("invite", through("developments d", to.staff("d.id")))],
  mails: [tell("invite", staff)],
  masking_rules: [],
  media: [ofPhoto],
  memberships: [
    tell("access", to.user("r.user_id")),
    tell("member", staff, to.firm("r.firm_id")),
    // Its owners' time begins with that of the longest-standing one.
    tell("unit", to.unitOwners("r.unit_id")),
  ],
  message_cases: [
    tell("message", through("messages m WHERE m.id = r.message_id", to.user("m.user_id"))),
  ],
  messages: [tell("message", to.user("r.user_id"))],
  migrations: [],
  owner_names: [],
  passkey_challenges: [],
  passkeys: [tell("account", to.user("r.user_id"))],
  password_resets: [],
  photos: [partOfCase(allSides)],
  plans: [],
  receipts: [],
  saved_reasons: [tell("savedReason", staff)],
  scheduled_work: [],
  secrets: [],
  sessions: [{ ...tell("access", to.session("r.id")), only: "DELETE" }],
  slot_templates: [tell("slot", staff)],
  slots: [tell("slot", staff, to.slotWatchers("r.development_id"))],
  triage_desks: [tell("triageDesk", staff)],
  try_counts: [],
  unit_people: [tell("unitPeople", unitsPeople)],
  unit_types: [tell("unitType", staff, allOwners)],
  units: [tell("unit", staff, to.unitOwners("r.id")), ofJobsInUnit],
  unread_photos: [],
  users: [
    tell("account", to.user("r.id")),
    tell(
      "member",
      through(
        "memberships m WHERE m.user_id = r.id AND m.ended_at IS NULL",
        to.staff("m.development_id"),
        to.firm("m.firm_id"),
      ),
    ),
  ],
  usual_contractors: [tell("member", staff)],
  word_choices: [partOfCase(ownersAndStaff)],
};

/** Columns that no screen shows. An update to these alone is no change. */
const BOOKKEEPING = {
  mail_pause: ["tries", "until"],
  mails: ["tries", "due_at", "claimed_until"],
  developments: ["last_case_number", "owner_names_version"],
  media: ["attached", "reading"],
  messages: ["unmailed_since"],
  users: ["last_seen_at"],
};

module.exports = { WATCHED, BOOKKEEPING };
