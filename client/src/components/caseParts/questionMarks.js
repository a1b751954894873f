// The chip for a case's open questions, as one side sees them.

import { askedBy, askersOf } from "handover-rules/conversation";

export function questionMarksOf(defect, role) {
  if (askersOf(defect, role).length > 0) {
    return [{ label: "Question to answer", tone: "accent", icon: "help-circle" }];
  }
  const isAwaited = role === "staff" ? defect.questions : askedBy(defect, role).length > 0;
  return isAwaited ? [{ label: "Awaiting answer", tone: "neutral", icon: "help-circle" }] : [];
}
