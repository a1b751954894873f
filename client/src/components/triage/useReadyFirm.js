// The firm that one key gives a case to: its usual firm, or else the last one chosen for its category.

import { SOMETHING_ELSE, COMMON_PROPERTY } from "handover-rules/defectTerms";
import { useState } from "react";
import { useFirmOptions, useUsualContractors } from "../queue/useContractors";

/** These hold work of every trade, so one choice says nothing of the next. */
const MIXED = [SOMETHING_ELSE, COMMON_PROPERTY];

export default function useReadyFirm(developmentId) {
  const firms = useFirmOptions(developmentId);
  const usual = useUsualContractors(developmentId).data;
  const [lastChosen, setLastChosen] = useState(() => new Map());
  const withId = (id) => firms.data?.find(({ value }) => value === id);

  /** `{ firm, workerId?, why }`, if there is one. */
  function readyFor(defect) {
    const choice = usual?.choiceFor(defect);
    const [firm, last] = [withId(choice?.firmId), withId(lastChosen.get(defect.category))];
    if (firm) {
      const why = `Usual contractor for ${choice.item ?? choice.category}`;
      return { firm, workerId: choice.contractorId, why };
    }
    return last && { firm: last, why: `Your last choice for ${defect.category}` };
  }

  function remember({ category }, firm) {
    if (!MIXED.includes(category)) setLastChosen((all) => new Map(all).set(category, firm.value));
  }

  return { firms, readyFor, remember };
}
