// Lays unsent entries over the server's defects and jobs, so that screens show what the user has
// done. A touched row gains `pending`, or `refused` with the reason.

import { readAfterAction } from "handover-rules/caseModel";
import { SINGAPORE } from "handover-rules/dates";
import { photosIn } from "handover-rules/photos";
import { refusalFor } from "handover-rules/statusFlow";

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
  pin: null,
  plan: null,
  isCommon: false,
  overdue: false,
  waitingOn: "staff",
  timeline: [],
};

/** An entry's `shown` stands for what the server will look up. */
const factsOf = ({ id, fields, shown, photos, order }, { timezone = SINGAPORE }, role) => ({
  ...fields,
  ...shown,
  requestId: id,
  photos,
  role,
  now: new Date(order).toISOString(),
  timezone,
});

function afterEntry(row, entry, role) {
  const { action, round, refusal } = entry;
  if (refusal) return { ...row, refused: refusal.message };
  // A move that no longer fits is one that the server has already taken, or is about to refuse.
  const overtaken = entry.fields?.ifNew && row.status !== "lodged";
  const fits = action !== "lodge" && !overtaken && !refusalFor(action, role, row, round);
  return {
    ...(fits ? readAfterAction(row, action, factsOf(entry, row, role)) : row),
    pending: true,
  };
}

const newDefectOf = (lodge) => ({
  ...NEW_DEFECT,
  id: lodge.id,
  ...lodge.fields,
  ...lodge.shown,
  photos: photosIn("before", 1, lodge.photos),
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
