// The `draft` of a staff action. On many cases it belongs to exactly those cases, so that a note
// meant for some owners is never offered for others.

import { countOf } from "handover-rules/wording";
import { holdsWork } from "../../services/offline/drafts";
import caseDraft from "../caseParts/caseDraft";
import { STAFF_ACTIONS } from "./staffActions";

// Ids are random, so their first digits tell one set from another without storing thousands.
const checksumOf = (ids) => ids.reduce((sum, id) => sum + parseInt(id.slice(0, 8), 16), 0);

export default function actionDraft(action, cases, developmentId) {
  const { defect, ids } = cases;
  const { title } = STAFF_ACTIONS[action];
  if (defect) return caseDraft(action, defect, title);

  return {
    name: `${action}:${developmentId}`,
    subject: `${ids.length}:${checksumOf(ids)}`,
    title,
    detail: countOf(ids.length, "selected case"),
    holdsWork,
  };
}
