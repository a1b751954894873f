// Turns notices about defects into messages for the people who must act next.

const db = require("../../database");
const PushChannel = require("./PushChannel");

/** Past this many notes for one contractor at once, they are left to the job screens. */
const NOTES_AS_MESSAGES = 5;

const distinct = (values) => [...new Set(values)];

/** The current owners of each unit and staff of each development, keyed by its id. */
async function findAudiences(notices) {
  const idsFor = (to, field) =>
    distinct(notices.filter((notice) => notice.to === to).map(({ defect }) => defect[field]));
  const [unitIds, developmentIds] = [idsFor("owner", "unitId"), idsFor("staff", "developmentId")];
  if (unitIds.length + developmentIds.length === 0) return new Map();
  const audiences = await db.rows(
    `SELECT coalesce(m.unit_id, m.development_id) AS id, json_agg(m.user_id) AS user_ids
     FROM memberships m
     WHERE m.ended_at IS NULL AND (m.unit_id = ANY($unitIds::uuid[])
       OR m.development_id = ANY($developmentIds::uuid[]) AND m.unit_id IS NULL
         AND (SELECT role FROM users WHERE id = m.user_id) = 'staff')
     GROUP BY 1`,
    { unitIds, developmentIds },
  );
  return new Map(audiences.map(({ id, userIds }) => [id, userIds]));
}

/**
 * A notice is `{ to: "staff" | "owner" | "contractor", kind, defect, noteId?, detail? }`. Nobody
 * hears of their own act, and common property has no owner to tell.
 */
module.exports = async function announce(notices, { actorId } = {}) {
  const audiences = await findAudiences(notices);
  const notesFor = new Map();
  for (const { noteId, defect } of notices) {
    if (noteId) notesFor.set(defect.contractorId, (notesFor.get(defect.contractorId) ?? 0) + 1);
  }

  const deliveries = notices.flatMap(({ to, kind, defect, noteId, detail }) => {
    const { developmentId, unitId, contractorId } = defect;
    const recipients =
      to === "contractor" ? [contractorId] : audiences.get(to === "owner" ? unitId : developmentId);
    const message = {
      kind,
      developmentId,
      detail,
      defectId: defect.id,
      defectUnitId: defect.id && unitId,
      unitId: to === "owner" ? unitId : null,
      noteId: notesFor.get(contractorId) > NOTES_AS_MESSAGES ? null : noteId,
    };
    return (recipients ?? []).filter((id) => id && id !== actorId).map((id) => [id, message]);
  });
  await PushChannel.sendAll(deliveries);
};
