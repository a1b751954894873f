// Lays unsent entries over the server's defects and jobs, so that screens show what the user has
// done. A touched row gains `pending`, or `refused` with the reason.

import { isAsLodged } from "handover-rules/photos";
import { mayAct, outcomeOf, waitingOn } from "handover-rules/statusFlow";

const NEW_DEFECT = {
  unsent: true,
  status: "lodged",
  round: 1,
  caseNumber: null,
  targetDate: null,
  lodgedAt: null,
  visitAt: null,
  closedAt: null,
  contractorId: null,
  unitId: null,
  unitRef: null,
  room: null,
  severity: null,
  isCommon: false,
  overdue: false,
  waitingOn: "staff",
  timeline: [],
};

const photosOf = ({ photos = [] }, phase, round) =>
  photos.map((photo) => ({ ...photo, phase, round }));

const closed = (closedHow, { order }) => ({ closedHow, closedAt: new Date(order).toISOString() });

const NEW_ROUND = { visitAt: null, blockedReason: null, closedAt: null, closedHow: null };

/** What each move changes, besides status and round. */
const EFFECTS = {
  assign: (row, { fields: { contractorId = row.contractorId, targetDate } }) => ({
    contractorId,
    targetDate: targetDate ?? row.targetDate,
    visitAt: contractorId === row.contractorId ? row.visitAt : null,
    blockedReason: null,
  }),
  start: () => ({ blockedReason: null }),
  markDone: (row, entry) => ({
    blockedReason: null,
    photos: [...row.photos, ...photosOf(entry, "after", row.round)],
  }),
  cantDo: (row, { fields }) => ({ blockedReason: fields.reason }),
  confirm: (row, entry) => closed(row.isCommon ? "confirmedByStaff" : "confirmed", entry),
  reject: (row, entry) => ({
    ...NEW_ROUND,
    photos: [...row.photos, ...photosOf(entry, "before", row.round + 1)],
  }),
  withdraw: (row, entry) => closed("withdrawn", entry),
  close: (row, entry) => closed(entry.fields.reason ?? "staff", entry),
  reopen: (row, { fields }) => ({ ...NEW_ROUND, targetDate: fields.targetDate ?? row.targetDate }),
  setTarget: (row, { fields }) => ({ targetDate: fields.targetDate }),
  setVisit: (row, { fields }) => ({ visitAt: fields.visitAt }),
  correct: (row, entry) => ({
    ...entry.fields,
    photos: entry.photos
      ? [...photosOf(entry, "before", 1), ...row.photos.filter((photo) => !isAsLodged(photo))]
      : row.photos,
  }),
  reword: (row, { fields }) => ({ contractorNote: fields.note || null }),
  withholdPhoto: (row, { fields: { storageKey, withheld } }) => ({
    photos: row.photos.map((each) =>
      each.storageKey === storageKey ? { ...each, withheld } : each,
    ),
  }),
};

function afterEntry(row, entry, role) {
  if (entry.refusal) return { ...row, refused: entry.refusal.message };
  // A move that no longer fits is one that the server has already taken, or is about to refuse.
  const fits =
    entry.action !== "lodge" && entry.round === row.round && mayAct(entry.action, role, row);
  if (!fits) return { ...row, pending: true };

  const moved = {
    ...row,
    ...EFFECTS[entry.action]?.(row, entry),
    ...outcomeOf(entry.action, row, { hasContractor: Boolean(row.contractorId) }),
    ...entry.shown,
  };
  const overdue = Boolean(moved.overdue) && moved.status !== "closed";
  return { ...moved, overdue, waitingOn: waitingOn(moved), pending: true };
}

const newDefectOf = (lodge) => ({
  ...NEW_DEFECT,
  id: lodge.id,
  ...lodge.fields,
  ...lodge.shown,
  photos: photosOf(lodge, "before", 1),
});

/** The last result for each queue, so that a row keeps its identity until something changes. */
const results = new WeakMap();

/** `row` is undefined when the server's copy is not at hand. So is the result, unless it is a lodge. */
export function overlayOne(row, queue, role) {
  if (!queue || (!row && queue[0].action !== "lodge")) return row;
  if (!results.has(queue) || results.get(queue).row !== row) {
    const apply = (current, entry) => afterEntry(current, entry, role);
    results.set(queue, { row, result: queue.reduce(apply, row ?? newDefectOf(queue[0])) });
  }
  return results.get(queue).result;
}

/** With a unit or a development, its unsent lodges come first, newest first. */
export function overlayAll(rows, queues, role, { unitId, developmentId }) {
  if (queues.size === 0) return rows;
  const overlaid = rows.map((row) => overlayOne(row, queues.get(row.id), role));
  if (!unitId && !developmentId) return overlaid;

  const listed = new Set(rows.map((row) => row.id));
  const lodges = [...queues.values()]
    .filter(([first]) => first.action === "lodge" && !listed.has(first.id))
    .map((queue) => overlayOne(undefined, queue, role))
    .filter((row) => (unitId ? row.unitId === unitId : row.developmentId === developmentId));
  return [...lodges.reverse(), ...overlaid];
}
