// The options of each of the queue's filters that has a list of them.

import { useQuery } from "@tanstack/react-query";
import { SOMETHING_ELSE } from "handover-rules/defectTerms";
import { useMemo } from "react";
import { fetchWordingInUse } from "../../services/api/queue";
import { categoriesOf, roomsOf } from "../../utils/catalogueChoices";
import { SEVERITY_OPTIONS, STATUS_OPTIONS, WAITING_OPTIONS } from "./queueFilters";
import useCatalogue from "../../hooks/useCatalogue";
import { useFirmOptions } from "./useContractors";
import useUnits from "../../hooks/useUnits";

const NONE = [];

const plain = (values, more = NONE) =>
  [...new Set([...values, ...more])].map((value) => ({ value, label: value }));

export default function useQueueChoices(developmentId) {
  const units = useUnits(developmentId).data ?? NONE;
  const catalogue = useCatalogue(developmentId).data ?? NONE;
  const firms = useFirmOptions(developmentId).data ?? NONE;
  // Cases keep their wording when the catalogue's is changed or archived.
  const inUse = useQuery({
    queryKey: ["wordingInUse", developmentId],
    queryFn: () => fetchWordingInUse(developmentId),
    meta: { follows: ["catalogue"] },
  }).data;
  return useMemo(
    () => ({
      status: STATUS_OPTIONS,
      waitingOn: WAITING_OPTIONS,
      severity: SEVERITY_OPTIONS,
      firmId: firms,
      contractorId: firms.flatMap(({ workers }) => workers),
      block: [...new Set(units.map(({ block }) => block))].map((value) => ({
        value,
        label: `Blk ${value}`,
      })),
      unitId: units.map(({ id, ref }) => ({ value: id, label: ref })),
      room: plain(roomsOf(catalogue), inUse?.rooms),
      category: plain([...categoriesOf(catalogue), SOMETHING_ELSE], inUse?.categories),
    }),
    [units, catalogue, firms, inUse],
  );
}
