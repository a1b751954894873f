// One row of the audit trail.

module.exports = (caller, defect, at, { action, fromStatus, toStatus, round, note, detail }) => ({
  defectId: defect.id,
  action,
  fromStatus,
  toStatus: toStatus ?? defect.status,
  round: round ?? defect.round,
  actorId: caller.id,
  actorRole: caller.role,
  note: note || null,
  detail,
  at,
});
