// Chooses the case that a duplicate repeats: from its own unit, or else from common property.

import { STATUS_LABELS } from "handover-rules/defectTerms";
import { placeOf } from "handover-rules/unitRefs";
import { joinDetails } from "../../utils/words";
import { titleOf } from "../caseParts/jobWords";
import { Select } from "../shared";
import useOriginals from "./useOriginals";

function hintOf({ isPending, isError }) {
  if (isError) return "The other cases could not be loaded. You can close it without naming one.";
  return isPending ? "Loading the other cases" : "This case will link to the one that you choose.";
}

export default function DuplicateField({ defect, form }) {
  const { unitId } = defect;
  const { query, others } = useOriginals(defect);
  const options = others.map((other) => ({
    value: other.id,
    label: `Case ${other.caseNumber}: ${titleOf(other)}`,
    detail: joinDetails(
      other.room ?? placeOf(other),
      STATUS_LABELS[other.status],
      unitId && other.locationNote,
    ),
  }));

  function choose(duplicateOf) {
    const original = others.find((other) => other.id === duplicateOf);
    form.edit({ duplicateOf, duplicateOfNumber: original?.caseNumber });
  }

  return (
    <Select
      label="Duplicate of"
      clearLabel="No case named"
      options={options}
      hint={hintOf(query)}
      value={form.values.duplicateOf}
      onChange={choose}
    />
  );
}
