// The `draft` of a form about one case or job. It belongs to the round that it was begun in.

import { term } from "handover-rules/language";
import { placeOf } from "handover-rules/unitRefs";
import { holdsWork } from "../../services/offline/drafts";
import { getSession } from "../../services/session/sessionStore";
import { joinDetails } from "../../utils/words";
import { caseNameOf } from "./caseWords";

const ownScreen = () => (getSession().user?.role === "contractor" ? "Job" : "Case");

export default function caseDraft(kind, defect, title, screen = ownScreen()) {
  const { id, round, caseNumber, room } = defect;
  return {
    name: `${kind}:${id}`,
    subject: round,
    title,
    detail: joinDetails(caseNumber && caseNameOf(defect), placeOf(defect), term(room)),
    route: { name: screen, params: { id } },
    holdsWork,
  };
}
