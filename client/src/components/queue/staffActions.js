// What staff can do to one case or to many: each action's words, its checks and its request.
// A form's `problems` and `request` take the form and `{ timezone, today }`.

import { instantAt } from "handover-rules/dates";
import { noteProblem } from "handover-rules/inputs";
import { mayAct } from "handover-rules/statusFlow";

/** As a contractor: each case goes to its category's usual one. */
export const USUAL = "usual";
/** As a severity: the cases are to have none. */
export const NO_SEVERITY = "none";

const needed = (value, message) => (value ? null : message);
const pastProblem = (day, today) => (day && day < today ? "Choose today or a later day." : null);
const reasonProblem = (note) =>
  needed(note.trim(), "Say why the target moves.") ?? noteProblem(note);
const given = (value) => value || undefined;
const noteOf = ({ note }) => given(note?.trim());

export const STAFF_ACTIONS = {
  assign: {
    title: "Assign",
    icon: "user-plus",
    heading: (cases) => `Assign ${cases}`,
    result: (cases) => `Assigned ${cases}`,
    problems: ({ firmId, targetDate, note }, { today }) => ({
      firmId: needed(firmId, "Choose a contractor."),
      targetDate: pastProblem(targetDate, today),
      note: targetDate ? reasonProblem(note) : null,
    }),
    request: ({ firmId, targetDate, note }) => ({
      ...(firmId === USUAL ? { usual: true } : { firmId }),
      ...(targetDate && { targetDate, note: note.trim(), explainsTarget: true }),
    }),
  },
  setTarget: {
    title: "Set target",
    icon: "flag",
    heading: (cases) => `Set target for ${cases}`,
    result: (cases) => `Set a new target for ${cases}`,
    problems: ({ targetDate, note }, { today }) => ({
      targetDate: needed(targetDate, "Choose the new target.") ?? pastProblem(targetDate, today),
      note: reasonProblem(note),
    }),
    request: (form) => ({ targetDate: form.targetDate, note: noteOf(form) }),
  },
  setVisit: {
    title: "Set visit",
    icon: "calendar",
    heading: (cases) => `Set visit for ${cases}`,
    result: (cases) => `Updated the visit for ${cases}`,
    problems: ({ noVisit, day, time }, { today }) =>
      noVisit
        ? {}
        : {
            day: needed(day, "Choose a day.") ?? pastProblem(day, today),
            time: needed(time, "Choose a time."),
          },
    request: ({ noVisit, day, time }, { timezone }) => ({
      visitAt: noVisit ? null : instantAt(day, time, timezone).toISOString(),
    }),
  },
  chase: {
    title: "Chase",
    icon: "bell",
    heading: (cases) => `Chase ${cases}`,
    result: (cases) => `Chased ${cases}`,
    // Staff confirm common property themselves, so there is nobody to chase.
    withheld: ({ status, isCommon }) => status === "done" && isCommon,
    problems: ({ note }) => ({ note: noteProblem(note) }),
    request: (form) => ({ note: noteOf(form) }),
  },
  correct: {
    title: "Correct",
    icon: "edit-2",
    heading: (cases) => `Correct ${cases}`,
    result: (cases) => `Corrected ${cases}`,
    problems: ({ catalogueItemId, severity }) => ({
      severity: needed(catalogueItemId || severity, "Choose an item, a severity or both."),
    }),
    request: ({ catalogueItemId, severity }) => ({
      catalogueItemId: given(catalogueItemId),
      severity: severity === NO_SEVERITY ? null : given(severity),
    }),
  },
  close: {
    title: "Close",
    icon: "check-circle",
    heading: (cases) => `Close ${cases}`,
    result: (cases) => `Closed ${cases}`,
    problems: ({ note }) => ({ note: noteProblem(note, { required: true }) }),
    request: (form) => ({
      note: noteOf(form),
      reason: given(form.reason),
      duplicateOf: form.reason === "duplicate" ? given(form.duplicateOf) : undefined,
    }),
    shown: ({ reason, duplicateOfNumber }) => reason === "duplicate" && { duplicateOfNumber },
  },
  reopen: {
    title: "Reopen",
    icon: "rotate-ccw",
    heading: (cases) => `Reopen ${cases}`,
    result: (cases) => `Reopened ${cases}`,
    problems: ({ note, targetDate }, { today }) => ({
      note: noteProblem(note, { required: true }),
      targetDate: pastProblem(targetDate, today),
    }),
    request: (form) => ({ note: noteOf(form), targetDate: given(form.targetDate) }),
  },
  uphold: {
    title: "Uphold closure",
    icon: "lock",
    heading: (cases) => `Uphold the closure of ${cases}`,
    result: (cases) => `Upheld the closure of ${cases}`,
    problems: ({ note }) => ({ note: noteProblem(note, { required: true }) }),
    request: (form) => ({ note: noteOf(form) }),
  },
};

/** A lodge that is still on this device can only be corrected. */
export const appliesTo = (action, defect) =>
  (action === "correct" || !defect.unsent) &&
  mayAct(action, "staff", defect) &&
  !STAFF_ACTIONS[action].withheld?.(defect);

/** The actions that apply to at least one of these cases. */
export const actionsFor = (defects) =>
  Object.keys(STAFF_ACTIONS).filter((action) => defects.some((each) => appliesTo(action, each)));

const MASKED = "with names, phone numbers and emails hidden";

/** Who will read an action's note. Without a `defect`, it speaks of many cases. */
export function readersOfNote(action, defect) {
  const owner = defect?.isCommon ? "Only staff read this note." : "The owner reads this note.";
  if (action === "setTarget" || action === "assign")
    return `${owner} The contractor is told only the new date.`;
  if (action === "close" || action === "uphold") return `${owner} The contractor does not see it.`;
  if (defect?.status === "done" && action === "chase") return "Only staff read this note.";
  if (action === "chase")
    return `The contractor reads this note, ${MASKED}. The owner sees it only in What the contractor sees.`;
  return defect?.isCommon
    ? `The contractor reads this note, ${MASKED}.`
    : `${owner} So does the contractor, ${MASKED}.`;
}

/** The filters for all that a case's contractor still has to do in its unit. */
export const sameVisitFilters = ({ developmentId, unitId, firmId, contractorId }) => ({
  developmentId,
  unitId,
  // A read that the first release saved has only the contractor.
  ...(firmId ? { firmId } : { contractorId }),
  status: "underRepair",
});
