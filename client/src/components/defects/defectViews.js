// Sorts and sifts a unit's defects on the device. `today` is the day in the unit's timezone.

import { askersOf } from "handover-rules/conversation";
import { msg } from "handover-rules/language";
import { isRework, mayAct } from "handover-rules/statusFlow";
import { isOverdue } from "handover-rules/targets";
import { groupByArea } from "../../utils/groupByArea";

const isOpen = ({ status }) => status !== "closed";

export const isToConfirm = (defect) => mayAct("confirm", "owner", defect);

export const isToAnswer = (defect) => askersOf(defect, "owner").length > 0;

/** A view that is not `always` offered shows only while it holds something. */
export const VIEWS = {
  all: { label: msg("All"), always: true, holds: () => true },
  open: { label: msg("Open::status"), always: true, holds: isOpen },
  overdue: {
    label: msg("Overdue"),
    holds: (defect, today) => !defect.unsent && isOverdue(defect, today),
  },
  toConfirm: { label: msg("To confirm"), holds: isToConfirm },
  toAnswer: { label: msg("To answer"), holds: isToAnswer },
  rework: { label: msg("Rework"), holds: (defect) => isOpen(defect) && isRework(defect) },
  unsent: { label: msg("Unsent"), holds: ({ pending, refused }) => Boolean(pending || refused) },
  closed: { label: msg("Closed"), always: true, holds: (defect) => !isOpen(defect) },
};

export const inView = (defects, view, today) =>
  defects.filter((defect) => VIEWS[view].holds(defect, today));

export const countsOf = (defects, today) =>
  Object.fromEntries(Object.keys(VIEWS).map((view) => [view, inView(defects, view, today).length]));

const RANKS = [({ unsent }) => unsent, isToAnswer, isToConfirm, isOpen, () => true];
const rankOf = (defect) => RANKS.findIndex((holds) => holds(defect));
const dueOf = ({ targetDate }) => Date.parse(targetDate) || 0;

const isFinished = (room) => room.defects.every(({ status }) => status === "closed");

/**
 * A heading `{ id, area, defects }` for each room, and then its defects, most pressing first.
 * Rooms with nothing open come last.
 */
export const rowsByRoom = (defects) =>
  groupByArea(defects)
    .sort((a, b) => isFinished(a) - isFinished(b))
    .flatMap((room) => [
      { id: `room:${room.area}`, ...room },
      ...room.defects.sort((a, b) => rankOf(a) - rankOf(b) || dueOf(a) - dueOf(b)),
    ]);
