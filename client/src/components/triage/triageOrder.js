// The order of triage, and which case comes next. An item is `{ brief, defect, toDecide }`.

import { groupOf } from "handover-rules/triage";

/** The server's own order: by unit, then by case number. */
export function inOrder(a, b) {
  if (a.order !== b.order) return a.order < b.order ? -1 : 1;
  return a.defect.caseNumber - b.defect.caseNumber;
}

/**
 * The next item to decide on, going round to the top at the end. It passes over those that were
 * skipped, and units that a colleague is at, except for the one that the user is already in.
 * @param {object|undefined} from the item that is being left
 * @param {Set<string>} passing.skipped ids
 * @param {Map<string, string>} passing.heldBy a colleague's name for each group
 */
export function nextAfter(items, from, { skipped, heldBy }) {
  const at = items.indexOf(from);
  const here = from && groupOf(from.defect);
  const isFree = (group) => group === here || !heldBy.has(group);
  return [...items.slice(at + 1), ...items.slice(0, Math.max(at, 0))].find(
    ({ defect, toDecide }) => toDecide && !skipped.has(defect.id) && isFree(groupOf(defect)),
  );
}

export const sameGroupAs = (item) => (other) => groupOf(other.defect) === groupOf(item.defect);
