// How a job and its notes are named on screen.

import { formatInstant } from "handover-rules/dates";
import { isUnlisted, SOMETHING_ELSE } from "handover-rules/defectTerms";
import { t, term } from "handover-rules/language";
import { joinDetails } from "../../utils/words";

/** Common property and "Something else" have no catalogue item, so their note names them. */
export const isNamedByNote = (job) => !job.unitRef || isUnlisted(job);

export const titleOf = (job) => (isNamedByNote(job) && job.locationNote) || term(job.item);

/** A note that stands as a title may be long, so lists show only its first lines. */
export const titleLinesOf = (job) => (isNamedByNote(job) ? 2 : undefined);

export const categoryOf = ({ category }) => category !== SOMETHING_ELSE && term(category);

/** "Kitchen · Floor". */
export const areaOf = (job) => joinDetails(term(job.room), categoryOf(job));

export const visitOf = ({ visitAt, timezone }) =>
  t("Visit {time}", { time: formatInstant(visitAt, timezone, "ddd D MMM, h:mm a") });

export const whenOf = (note, { timezone }) => formatInstant(note.at, timezone, "D MMM");

/** "Ace Tiling (Ravi Kumar)", or the one name of a firm of one. Only staff are sent these. */
export const holderOf = ({ contractorName, workerName }) =>
  workerName && workerName !== contractorName
    ? `${contractorName} (${workerName})`
    : contractorName;
