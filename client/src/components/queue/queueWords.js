// What a row of the queue says about a case's next move.

import { waitedOf, waitingForOf } from "../defects/caseWords";
import { visitOf } from "../jobs/jobWords";

export const AFTER_LIABILITY = "After liability";

/** "Waiting for Ace Tiling for 3 days", or "" once closed. */
export function waitOf(defect, today) {
  const { waitingOn, contractorName } = defect;
  const party =
    waitingOn === "contractor" && contractorName
      ? `Waiting for ${contractorName}`
      : waitingForOf(defect, "staff");
  return [party, waitedOf(defect, today)].filter(Boolean).join(" ");
}

/** A visit matters only until the work is done. */
export const comingVisitOf = (defect) =>
  defect.visitAt && !["done", "closed"].includes(defect.status) ? visitOf(defect) : null;

/** The wait, and what else staff triage by. */
export const triageLineOf = (defect, today) =>
  [
    waitOf(defect, today),
    defect.waitingOn !== "contractor" && defect.contractorName,
    comingVisitOf(defect),
    defect.afterLiability && AFTER_LIABILITY,
  ]
    .filter(Boolean)
    .join(" · ");
