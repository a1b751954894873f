// Pinned defects and jobs. Each has its `pin`, and the `plan` that it was pinned on.

const newestFirst = (a, b) => (b.caseNumber ?? Infinity) - (a.caseNumber ?? Infinity) || 0;

export const isOnPlan = (plan) => (row) => row.plan?.storageKey === plan.storageKey;

/** The plans that these rows are pinned on, starting with that of the newest. */
export function plansOf(rows) {
  const pinned = rows.filter(({ plan }) => plan).sort(newestFirst);
  return [...new Map(pinned.map(({ plan }) => [plan.storageKey, plan])).values()];
}

/** Those pinned in a room, newest first. Unsent ones have no number yet, and come first. */
export const pinnedInRoom = (defects, plan, room) =>
  defects.filter((defect) => defect.room === room && isOnPlan(plan)(defect)).sort(newestFirst);

/** How the server is told of a pin. */
export const pinFields = ({ pin, plan }) => (pin ? { pin, planKey: plan.storageKey } : {});
