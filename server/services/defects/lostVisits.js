// Visits that are off because their jobs were closed, sent back or given to another firm. One visit
// serves all of a firm's jobs in a unit, so it stands while any of them still has it.

const { UNDER_REPAIR } = require("../../../rules/statusFlow");
const { isAhead } = require("../../../rules/visitOffers");
const { startsAfresh } = require("../../../rules/caseModel");
const db = require("../../database");

const visitOf = ({ id, unitId, firmId, visitAt }) =>
  [unitId ?? id, firmId, +new Date(visitAt)].join();

/** Whether a change takes a job out of a visit that is still to come. */
const leavesVisit = (before, after, now) =>
  UNDER_REPAIR.includes(before.status) &&
  Boolean(before.visitAt) &&
  isAhead(before.visitAt, now) &&
  (after.status === "closed" || startsAfresh(before, after));

/** The notices for `[{ before, after }]` of which `leavesVisit` is true. Call once they are written. */
async function lostVisitNotices(changes) {
  if (changes.length === 0) return [];
  const standing = await db.rows(
    `SELECT DISTINCT unit_id, firm_id, visit_at FROM defects
     WHERE unit_id = ANY($unitIds::uuid[]) AND status = ANY($statuses) AND visit_at IS NOT NULL`,
    { unitIds: changes.flatMap(({ before }) => before.unitId ?? []), statuses: UNDER_REPAIR },
  );
  const kept = new Set(standing.map(visitOf));
  const lost = changes.filter(({ before }) => !kept.has(visitOf(before)));
  const byWorker = new Map(
    lost.map(({ before }) => [visitOf(before) + before.contractorId, before]),
  );
  return [
    // The job may no longer be the firm's to read, so this names no defect.
    ...[...byWorker.values()].map((before) => ({
      to: "contractor",
      kind: "visitOff",
      defect: { ...before, id: null },
      detail: { visitAt: before.visitAt, unitRef: before.unitRef },
    })),
    // Owners hear of a job that starts afresh whether or not the visit stands for others.
    ...lost
      .filter(({ after }) => after.status === "closed")
      .map(({ after }) => ({
        to: "owner",
        kind: "visit",
        defect: after,
        detail: { visitAt: null },
      })),
  ];
}

module.exports = { leavesVisit, lostVisitNotices };
