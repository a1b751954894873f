// The `draft` of a staff action. On many cases it belongs to exactly those cases, so that a note
// meant for some owners is never offered for others.

import { countOf } from "handover-rules/wording";
import { holdsWork } from "../../services/offline/drafts";
import caseDraft from "../caseParts/caseDraft";
import { STAFF_ACTIONS } from "./staffActions";

export default function actionDraft(action, cases, developmentId) {
  const { defect, rows, filters, except, count } = cases;
  const { title } = STAFF_ACTIONS[action];
  if (defect) return caseDraft(action, defect, title);

  const ids = rows ? rows.map(({ id }) => id) : [...except];
  return {
    name: `${action}:${developmentId}`,
    subject: JSON.stringify([filters, count, ids.sort()]),
    title,
    detail: countOf(count, "selected case"),
    holdsWork,
  };
}
