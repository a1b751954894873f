// Chooses the case that a duplicate repeats: from its own unit, or else from common property.

import { useQuery } from "@tanstack/react-query";
import { STATUS_LABELS } from "handover-rules/defectTerms";
import { placeOf } from "handover-rules/unitRefs";
import { listAllDefects } from "../../services/api/defects";
import { queryKeys } from "../../services/api/queryKeys";
import { joinDetails } from "../../utils/words";
import { titleOf } from "../caseParts/jobWords";
import { Select } from "../shared";

const likeness = (a, b) =>
  ["room", "category", "item", "commonArea", "level"].filter((field) => a[field] === b[field])
    .length;

function hintOf({ isPending, isError }) {
  if (isError) return "The other cases could not be loaded. You can close it without naming one.";
  return isPending ? "Loading the other cases" : "This case will link to the one that you choose.";
}

export default function DuplicateField({ defect, form }) {
  const { id, unitId, developmentId } = defect;
  const filters = unitId ? { unitId } : { developmentId, isCommon: true, status: "open" };
  const query = useQuery({
    queryKey: [...queryKeys.defects, "originals", filters],
    queryFn: ({ signal }) => listAllDefects(filters, signal),
    staleTime: 0,
    meta: { follows: [], persist: false },
  });
  const others = (query.data ?? [])
    .filter((other) => other.id !== id && other.closedHow !== "duplicate")
    .sort((a, b) => likeness(b, defect) - likeness(a, defect));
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
