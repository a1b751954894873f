// How a case and its next move are put to the owner or to staff.

import { dayOf, daysBetween } from "handover-rules/dates";
import { msg, plural, t } from "handover-rules/language";

export const caseNameOf = ({ caseNumber }) =>
  caseNumber ? t("Case {number}", { number: caseNumber }) : t("New defect");

const WAITING_FOR = {
  owner: {
    owner: msg("Waiting for you"),
    staff: msg("Waiting for your managing agent"),
    contractor: msg("Waiting for the contractor"),
  },
  staff: {
    owner: msg("Waiting for the owner"),
    staff: msg("Waiting for staff"),
    contractor: msg("Waiting for the contractor"),
  },
};

/** "Waiting for the contractor", or null once closed. */
export const waitingForOf = ({ waitingOn }, role) => waitingOn && t(WAITING_FOR[role][waitingOn]);

/** "since today" or "for 3 days". It is null while a change is unsent, since the server times it. */
export function waitedOf({ waitingOn, waitingSince, timezone, pending }, today) {
  if (!waitingOn || !waitingSince || pending) return null;
  const days = daysBetween(dayOf(waitingSince, timezone), today);
  return days > 0 ? plural(days, "for {count} day", "for {count} days") : t("since today");
}
