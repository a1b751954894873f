// The chip for a case's open questions, as one side sees them.

import { askedBy, askersOf } from "handover-rules/conversation";
import { t } from "handover-rules/language";

export function questionMarksOf(defect, role) {
  if (askersOf(defect, role).length > 0) {
    return [{ label: t("Question to answer"), tone: "accent", icon: "help-circle" }];
  }
  const isAwaited = role === "staff" ? defect.questions : askedBy(defect, role).length > 0;
  return isAwaited ? [{ label: t("Awaiting answer"), tone: "neutral", icon: "help-circle" }] : [];
}
