// Whether the list shows only the contractor's own jobs. The device remembers their choice.

import { useState } from "react";
import useDraft from "../../hooks/useDraft";

/** A list that another screen `opened` starts with everyone's jobs, so that it holds what was promised. */
export default function useMineOnly(crew, { opened }) {
  const { draft: remembered, setDraft } = useDraft("myJobsOnly", false);
  const [hasChosen, setHasChosen] = useState(!opened);

  function choose(mine) {
    setHasChosen(true);
    setDraft(mine || undefined);
  }
  return [hasChosen && remembered && !crew.isAlone, choose];
}
