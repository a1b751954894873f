// The options of each of the queue's filters that has a list of them.

import { SOMETHING_ELSE } from "handover-rules/defectTerms";
import { useMemo } from "react";
import { categoriesOf, roomsOf } from "../../utils/catalogueChoices";
import { STATUS_OPTIONS, WAITING_OPTIONS } from "./queueFilters";
import useCatalogue from "../../hooks/useCatalogue";
import { useContractorOptions } from "./useContractors";
import useUnits from "../../hooks/useUnits";

const NONE = [];

const plain = (values) => values.map((value) => ({ value, label: value }));

export default function useQueueChoices(developmentId) {
  const units = useUnits(developmentId).data ?? NONE;
  const catalogue = useCatalogue(developmentId).data ?? NONE;
  const contractors = useContractorOptions(developmentId).data ?? NONE;
  return useMemo(
    () => ({
      status: STATUS_OPTIONS,
      waitingOn: WAITING_OPTIONS,
      contractorId: contractors,
      block: [...new Set(units.map(({ block }) => block))].map((value) => ({
        value,
        label: `Blk ${value}`,
      })),
      unitId: units.map(({ id, ref }) => ({ value: id, label: ref })),
      room: plain(roomsOf(catalogue)),
      category: plain([...categoriesOf(catalogue), SOMETHING_ELSE]),
    }),
    [units, catalogue, contractors],
  );
}
