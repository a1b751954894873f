// What a row of the queue says about a case.

import { joinDetails } from "../../utils/words";
import { waitedOf, waitingForOf } from "../caseParts/caseWords";
import { areaOf, isNamedByNote, visitOf } from "../caseParts/jobWords";

/** "Kitchen · Floor · Under the sink". */
export const aboutOf = (defect) =>
  joinDetails(areaOf(defect), !isNamedByNote(defect) && defect.locationNote);

/** A visit matters only until the work is done. */
export const comingVisitOf = (defect) =>
  defect.visitAt && !["done", "closed"].includes(defect.status) ? visitOf(defect) : null;

/** "Waiting for Ace Tiling for 3 days", and any visit. It is empty once the case is closed. */
export function nextMoveOf(defect, today) {
  const { waitingOn, contractorName } = defect;
  const named = waitingOn === "contractor" && contractorName;
  const party = named ? `Waiting for ${contractorName}` : waitingForOf(defect, "staff");
  const waiting = [party, waitedOf(defect, today)].filter(Boolean).join(" ");
  return joinDetails(waiting, comingVisitOf(defect));
}
