// How a case and its next move are put to the owner or to staff.

import { dayOf, daysBetween } from "handover-rules/dates";
import { countOf } from "handover-rules/wording";

export const caseNameOf = ({ caseNumber }) => (caseNumber ? `Case ${caseNumber}` : "New defect");

const PARTIES = {
  owner: { owner: "you", staff: "your managing agent", contractor: "the contractor" },
  staff: { owner: "the owner", staff: "staff", contractor: "the contractor" },
};

/** "Waiting for the contractor", or null once closed. */
export const waitingForOf = ({ waitingOn }, role) =>
  waitingOn && `Waiting for ${PARTIES[role][waitingOn]}`;

/** "since today" or "for 3 days". It is null while a change is unsent, since the server times it. */
export function waitedOf({ waitingOn, waitingSince, timezone, pending }, today) {
  if (!waitingOn || !waitingSince || pending) return null;
  const days = daysBetween(dayOf(waitingSince, timezone), today);
  return days > 0 ? `for ${countOf(days, "day")}` : "since today";
}
