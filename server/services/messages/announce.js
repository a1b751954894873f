// Turns notices about defects into messages for the people who must act next.

const db = require("../../database");
const PushChannel = require("./PushChannel");

/** Past this many notes for one contractor at once, they are left to the job screens. */
const NOTES_AS_MESSAGES = 5;

const distinct = (values) => [...new Set(values)];

const holderOf = ({ contractorId, firmId }) => contractorId ?? firmId;

/** The field of a defect that holds the id of each audience. */
const AUDIENCE_IN = { owner: "unitId", staff: "developmentId", firm: "firmId" };

/** A job's named worker hears for the firm. While it has none, they all hear. */
const addressed = (notice) =>
  notice.to === "contractor" && !notice.defect.contractorId ? { ...notice, to: "firm" } : notice;

/** The current owners of each unit, staff of each development and workers of each firm, by its id. */
async function findAudiences(notices) {
  const idsFor = (to) =>
    distinct(notices.flatMap((each) => (each.to === to && each.defect[AUDIENCE_IN[to]]) || []));
  const [unitIds, developmentIds, firmIds] = ["owner", "staff", "firm"].map(idsFor);
  if (unitIds.length + developmentIds.length + firmIds.length === 0) return new Map();
  const audiences = await db.rows(
    `SELECT coalesce(m.unit_id, m.firm_id, m.development_id) AS id, json_agg(m.user_id) AS user_ids
     FROM memberships m
     WHERE m.ended_at IS NULL AND (m.unit_id = ANY($unitIds::uuid[])
       OR m.firm_id = ANY($firmIds::uuid[])
       OR m.development_id = ANY($developmentIds::uuid[]) AND m.unit_id IS NULL
         AND (SELECT role FROM users WHERE id = m.user_id) = 'staff')
     GROUP BY 1`,
    { unitIds, developmentIds, firmIds },
  );
  return new Map(audiences.map(({ id, userIds }) => [id, userIds]));
}

/**
 * A notice is `{ to: "staff" | "owner" | "contractor" | "firm", kind, defect, noteId?, detail? }`.
 * Nobody hears of their own act, and common property has no owner to tell.
 */
module.exports = async function announce(given, { actorId } = {}) {
  const notices = given.map(addressed);
  const audiences = await findAudiences(notices);
  const notesFor = new Map();
  for (const { noteId, defect } of notices) {
    if (noteId) notesFor.set(holderOf(defect), (notesFor.get(holderOf(defect)) ?? 0) + 1);
  }

  const deliveries = notices.flatMap(({ to, kind, defect, noteId, detail }) => {
    const { developmentId, unitId, contractorId } = defect;
    const recipients =
      to === "contractor" ? [contractorId] : audiences.get(defect[AUDIENCE_IN[to]]);
    const message = {
      kind,
      developmentId,
      detail,
      defectId: defect.id,
      defectUnitId: defect.id && unitId,
      unitId: to === "owner" ? unitId : null,
      noteId: notesFor.get(holderOf(defect)) > NOTES_AS_MESSAGES ? null : noteId,
    };
    return (recipients ?? []).filter((id) => id && id !== actorId).map((id) => [id, message]);
  });
  await PushChannel.sendAll(deliveries);
};
