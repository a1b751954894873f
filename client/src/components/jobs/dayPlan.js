// A contractor's day: the visits that are set, then the units that they can enter at any time, then
// those for which they have yet to agree a time.

import { dayOf } from "handover-rules/dates";
import { hasKeyAtOffice } from "handover-rules/unitAccess";
import { isToDo, stopsInWorkOrder } from "./jobOrder";

const visitDayOf = ({ visitAt, timezone }) => visitAt && dayOf(visitAt, timezone);

const byTarget = (a, b) => a.dueOn.localeCompare(b.dueOn);

/**
 * @param {string} [workerId] Leaves out the units in which this worker has no job.
 * @returns `visits` by day. The `withKey` and `toArrange` units have no visit from today on, and the
 *   soonest target comes first. A stop is `{ id, jobs, dueOn, visitAt? }`.
 */
export default function dayPlan(jobs, today, workerId) {
  const [visits, withKey, toArrange] = [new Map(), [], []];
  for (const { id, jobs: all } of stopsInWorkOrder(jobs.filter(isToDo))) {
    if (workerId && !all.some(({ contractorId }) => contractorId === workerId)) continue;
    const stop = { id, jobs: all, dueOn: all.map(({ targetDate }) => targetDate).sort()[0] };
    const visited = all.filter((job) => job.visitAt && visitDayOf(job) >= today);
    for (const [visitAt, job] of new Map(visited.map((each) => [each.visitAt, each]))) {
      const day = visitDayOf(job);
      if (!visits.has(day)) visits.set(day, []);
      visits.get(day).push({ ...stop, id: `${id} ${visitAt}`, visitAt });
    }
    if (visited.length > 0 || !all[0].unitRef) continue;
    (hasKeyAtOffice(all[0]) ? withKey : toArrange).push(stop);
  }
  for (const stops of visits.values()) stops.sort((a, b) => a.visitAt.localeCompare(b.visitAt));
  return { visits, withKey: withKey.sort(byTarget), toArrange: toArrange.sort(byTarget) };
}
