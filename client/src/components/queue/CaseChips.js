// A case's status and marks, with the one that only staff act on.

import DefectChips from "../caseParts/DefectChips";
import { Chip } from "../shared";

export default function CaseChips({ defect, children }) {
  return (
    <DefectChips defect={defect}>
      {defect.afterLiability && <Chip tone="warning" label="After liability" />}
      {children}
    </DefectChips>
  );
}
