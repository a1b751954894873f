// The decisions that triage can make, each as the outbox takes it, and what became of a case.

import { askedBy } from "handover-rules/conversation";
import { CLOSE_REASON_LABELS, STATUS_LABELS } from "handover-rules/defectTerms";
import { READY_COMMENTS } from "handover-rules/readyComments";

/** `firm` is one of `useFirmOptions`. Its only worker is named, as is its usual one. */
export function assigning(firm, workerId) {
  const worker = firm.workers.find(({ value }) => firm.workers.length === 1 || value === workerId);
  return {
    action: "assign",
    fields: { firmId: firm.value, contractorId: worker?.value ?? null },
    shown: { contractorName: firm.label, workerName: worker?.label },
  };
}

export const closing = ({ reason, note }) => ({ action: "close", fields: { reason, note } });

export const repeating = ({ id, caseNumber }) => ({
  action: "close",
  fields: { reason: "duplicate", duplicateOf: id, note: `This is the same as case ${caseNumber}.` },
  shown: { duplicateOfNumber: caseNumber },
});

export const asking = ({ ready, note = READY_COMMENTS[ready].text }) => ({
  action: "comment",
  fields: { to: "owner", question: true, note, ready },
});

/** `{ words, icon, tone }` for an item that no longer waits in triage, or that was refused. */
export function outcomeOf({ defect, toDecide, refused }) {
  const { status, closedHow, duplicateOfNumber, firmName } = defect;
  const outcome = (words, icon, tone = "neutral") => ({ words, icon, tone });
  if (refused) return outcome("Not accepted", "alert-circle", "danger");
  if (toDecide) return null;
  if (status === "lodged") {
    if (askedBy(defect, "staff").length > 0) return outcome("Owner asked", "help-circle", "accent");
    return outcome("Dealt with", "check");
  }
  if (status !== "closed") return outcome(`Assigned to ${firmName}`, "check", "primary");
  if (duplicateOfNumber) return outcome(`Duplicate of case ${duplicateOfNumber}`, "copy");
  const why = CLOSE_REASON_LABELS[closedHow]?.toLowerCase();
  return outcome(why ? `Closed: ${why}` : STATUS_LABELS.closed, "minus-circle");
}
