// What staff can do to one case. Each action goes through the outbox, so it works offline.
// Correcting is left to the Case screen, which offers it to owners too.

import { actionsFor, likeliestAction } from "./staffActions";
import ActionButtons from "./ActionButtons";
import useCaseActions from "./useCaseActions";

export default function StaffActions({ defect }) {
  const { developmentId, timezone } = defect;
  const { begin, dialogs, notice } = useCaseActions({ developmentId, timezone });
  return (
    <>
      {notice}
      <ActionButtons
        actions={actionsFor([defect]).filter((action) => action !== "correct")}
        leading={likeliestAction([defect])}
        quiet={["done", "closed"].includes(defect.status) ? undefined : "reopen"}
        onPress={(action) => begin(action, { defect })}
      />
      {dialogs}
    </>
  );
}
