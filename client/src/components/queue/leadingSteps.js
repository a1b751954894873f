// What a case's state calls for from staff. The first step leads, and a second is its alternative.

import { askersOf } from "handover-rules/conversation";
import { waitingOn } from "handover-rules/statusFlow";

/** Not one of STAFF_ACTIONS: it opens the comment form, to the contractor. */
export const REPLY = "reply";

const ANSWERS_TO_CANT_DO = {
  noAccess: ["setVisit", REPLY],
  wrongTrade: ["assign", REPLY],
  waitingForParts: [REPLY, "setTarget"],
  withinTolerance: ["close", REPLY],
  cannotFind: [REPLY],
};

/** Chasing is no use unless the contractor has the move, and is not waiting to be let in. */
const isToChase = (defect) =>
  defect.overdue && waitingOn(defect) === "contractor" && !defect.offeredTimes;

/** There are none where the screen already leads with Answer or Confirm fixed, or nothing is due. */
export function leadingSteps(defect) {
  const { status, disputedAt, blockedReason, isCommon, overdue } = defect;
  if (askersOf(defect, "staff").length > 0) return [];
  if (status === "closed") return disputedAt ? ["reopen", "uphold"] : [];
  if (status === "lodged") return ["assign"];
  if (status === "done") return overdue && !isCommon ? ["chase"] : [];
  if (blockedReason) return ANSWERS_TO_CANT_DO[blockedReason] ?? [REPLY];
  return isToChase(defect) ? ["chase"] : [];
}

/** The action that several cases call for, if they agree on one. */
export function sharedStep(defects) {
  const firsts = new Set(defects.map((defect) => leadingSteps(defect)[0]));
  return firsts.size === 1 ? [...firsts][0] : undefined;
}
