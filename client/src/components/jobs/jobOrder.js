// Which of a contractor's jobs belong in each view, and the order in which to work through them.

import { msg } from "handover-rules/language";
import { searchRows } from "handover-rules/search";
import { isRework, UNDER_REPAIR } from "handover-rules/statusFlow";
import { isOverdue } from "handover-rules/targets";
import { blockOfRef, placeOf } from "handover-rules/unitRefs";

export const isToDo = (job) => UNDER_REPAIR.includes(job.status);

/** To do includes rework, so that nobody leaves a unit with a returned job still in it. */
export const VIEWS = {
  toDo: { label: msg("To do"), holds: isToDo },
  rework: { label: msg("Rework"), holds: (job) => isToDo(job) && isRework(job) },
  waiting: { label: msg("Waiting for owner"), holds: (job) => job.status === "done" },
  closed: { label: msg("Closed"), holds: (job) => job.status === "closed" },
};

const blockOf = (job) => job.unitRef && blockOfRef(job.unitRef);

// Two sites may both have a Blk 12 #05-34.
export const stopOf = (job) => `${job.developmentName}\n${placeOf(job)}`;

const naturally = new Intl.Collator("en", { numeric: true }).compare;

const NO_VISIT = "~";
const earlier = (a, b) => (a < b ? -1 : Number(a > b));
const byVisitThenTarget = (a, b) =>
  earlier(a.visitAt ?? NO_VISIT, b.visitAt ?? NO_VISIT) || earlier(a.targetDate, b.targetDate);
const inWorkOrder = (a, b) =>
  byVisitThenTarget(a, b) || earlier(a.room ?? "", b.room ?? "") || a.caseNumber - b.caseNumber;

/** @param {Record<string, string>} [today] The date in each timezone, to tell what is overdue. */
export function filterJobs(jobs, { site, block, firmId, workerId, overdue, search = "" }, today) {
  return searchRows(jobs, search).filter(
    (job) =>
      (!site || job.developmentName === site) &&
      (!firmId || job.firmId === firmId) &&
      (!workerId || job.contractorId === workerId) &&
      (!block || blockOf(job) === block) &&
      (!overdue || isOverdue(job, today[job.timezone])),
  );
}

export const blocksOf = (jobs) => [...new Set(jobs.map(blockOf).filter(Boolean))].sort(naturally);

/** The jobs of each unit or common area, which is one stop on the contractor's way. */
export function stopsOf(jobs) {
  const stops = new Map();
  for (const job of jobs) {
    const id = stopOf(job);
    if (!stops.has(id)) stops.set(id, { id, jobs: [] });
    stops.get(id).jobs.push(job);
  }
  return [...stops.values()];
}

/** Stops by their first visit, then their first target, then up the block. */
export function stopsInWorkOrder(jobs) {
  return stopsOf([...jobs].sort(inWorkOrder)).sort(
    (a, b) => byVisitThenTarget(a.jobs[0], b.jobs[0]) || naturally(a.id, b.id),
  );
}

/** What else its firm has to do at `job`'s stop, starting after it and coming round to those passed over. */
export function othersAtStop(job, jobs) {
  const stop = stopOf(job);
  const others = jobs
    .filter((other) => other.id !== job.id && isToDo(other) && stopOf(other) === stop)
    .filter((other) => other.firmId === job.firmId)
    .sort(inWorkOrder);
  const passed = others.filter((other) => inWorkOrder(other, job) < 0);
  return [...others.slice(passed.length), ...passed];
}
