// What a row of the queue says about a case.

import { waitedOf, waitingForOf } from "../defects/caseWords";
import { areaOf, isNamedByNote, visitOf } from "../jobs/jobWords";

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

/** "Kitchen · Floor · Under the sink". */
export const aboutOf = (defect) =>
  joined([areaOf(defect), !isNamedByNote(defect) && defect.locationNote], " · ");

/** A visit matters only until the work is done. */
export const comingVisitOf = (defect) =>
  defect.visitAt && !["done", "closed"].includes(defect.status) ? visitOf(defect) : null;

/** "Waiting for Ace Tiling for 3 days", and any visit. It is empty once the case is closed. */
export function nextMoveOf(defect, today) {
  const { waitingOn, contractorName } = defect;
  const named = waitingOn === "contractor" && contractorName;
  const party = named ? `Waiting for ${contractorName}` : waitingForOf(defect, "staff");
  return joined([joined([party, waitedOf(defect, today)], " "), comingVisitOf(defect)], " · ");
}
