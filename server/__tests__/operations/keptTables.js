// The tables that services/cron/pruning.js does not empty, each with the reason. One table a line,
// in alphabetical order.

/** What a development must be able to show for as long as it exists. */
const PERMANENT_RECORDS = [
  "audit_entries",
  "bookings",
  "case_days",
  "comments",
  "defects",
  "former_names",
  "handover_changes",
  "inspections",
  "issued_resets",
  "job_notes",
  "memberships",
  "owner_names",
  "photos",
  "plans",
  // The id of each request that made one of these records. Its reply is pruned.
  "receipts",
  "word_choices",
];

/** With what bounds each. */
const BOUNDED = {
  case_changes: "historyUpkeep",
  catalogue_items: "what staff list",
  "change_log.entries": "changeLogUpkeep",
  "change_log.horizon": "one row",
  developments: "what staff set up",
  figure_steps: "one row a day for each figure that changed",
  firms: "the companies invited",
  holiday_notices: "one row a booking",
  holidays: "the calendar",
  level_inspections: "one row a level",
  mail_pause: "one row",
  masking_rules: "one row",
  media: "unattachedPhotos, which leaves only the photos of permanent records",
  message_cases: "deleted with its message",
  migrations: "one row a migration",
  passkeys: "each user's devices",
  saved_reasons: "one row a development",
  scheduled_work: "one row a job",
  secrets: "one row a secret",
  slot_templates: "what staff set up",
  triage_desks: "one row for each of a development's staff",
  unit_people: "the people that each unit lists",
  unit_types: "what staff set up",
  units: "what staff set up",
  unread_photos: "one row a photo, until it is read",
  users: "the people invited",
  usual_contractors: "one row a category or item",
};

module.exports = [...PERMANENT_RECORDS, ...Object.keys(BOUNDED)];
