// Where agreeing a visit stands, for each firm at work in a unit.

import { formatInstant } from "handover-rules/dates";
import { t } from "handover-rules/language";
import { UNDER_REPAIR } from "handover-rules/statusFlow";
import { openTimesOf, WANTED_TIME_LABELS } from "handover-rules/visitOffers";
import { hasPassed } from "handover-rules/visits";

export const timeOf = (time, { timezone }) => formatInstant(time, timezone, "ddd D MMM, h:mm a");

export const wantedOf = (wanted) => wanted.map((each) => t(WANTED_TIME_LABELS[each])).join(", ");

const proposes = ({ offeredTimes, wantedTimes }) => offeredTimes || wantedTimes;

/**
 * @param {object[]} jobs One firm's, in one unit. One that joined them later has no times of its own.
 * @returns `lead` is the one to act on. `times` are on offer, and `lapsed` says that all that were
 *   have passed. `wanted` is set while the owner waits for others.
 */
export function arrangementOf(jobs, now) {
  const unsent = jobs.find(({ speaksForUnit }) => speaksForUnit);
  const isComing = (job) => job.visitAt && !hasPassed(job, now);
  const visited = unsent ? [unsent].find(isComing) : jobs.find(isComing);
  const lead = unsent ?? jobs.find(proposes) ?? visited ?? jobs[0];
  const times = openTimesOf(lead, now);
  return {
    jobs,
    lead,
    times,
    lapsed: Boolean(lead.offeredTimes) && times.length === 0,
    wanted: lead.wantedTimes,
    visitAt: visited?.visitAt ?? null,
    unsent: Boolean(unsent),
  };
}

/** One for each firm that has work to do among a unit's defects. */
export function arrangementsOf(defects, now) {
  const jobs = defects.filter(({ status }) => UNDER_REPAIR.includes(status));
  return [...new Set(jobs.map(({ firmId }) => firmId))].map((id) =>
    arrangementOf(
      jobs.filter(({ firmId }) => firmId === id),
      now,
    ),
  );
}
