// The firms that a development's work can go to, and the usual one for each category or item.

import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import useFirms from "../../hooks/useFirms";
import {
  chooseUsualFirm,
  fetchUsualFirms,
  setAssigningAtLodgement,
} from "../../services/api/firms";

const usualKey = (developmentId) => ["usualFirms", developmentId];

const asOptions = (firms) =>
  firms
    .filter(({ workers }) => workers.length > 0)
    .map(({ id, name, named, workers }) => ({
      value: id,
      label: name,
      detail: named ? workers.map(({ displayName }) => displayName).join(", ") : undefined,
      workers: workers.map((worker) => ({ value: worker.id, label: worker.displayName })),
    }));

const withLookup = ({ usualContractors: byCategory, byItem, atLodgement }) => ({
  byCategory,
  byItem,
  atLodgement,
  any: byCategory.length + byItem.length > 0,
  choiceFor: ({ category, item }) =>
    byItem.find((each) => each.category === category && each.item === item) ??
    byCategory.find((each) => each.category === category),
});

/** Its data is the options of a Select, each with the options for its `workers`. */
export const useFirmOptions = (developmentId) => useFirms(developmentId, asOptions);

/** Its data's `choiceFor(defect)` gives the usual `{ firmId, contractorId }`, if there is one. */
export const useUsualContractors = (developmentId) =>
  useQuery({
    queryKey: usualKey(developmentId),
    queryFn: () => fetchUsualFirms(developmentId),
    select: withLookup,
    meta: { follows: ["member"] },
  });

function useUsualChange(developmentId, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: usualKey(developmentId) }),
  });
}

/** Takes `{ category, item?, firmId }`. */
export const useChooseUsualFirm = (developmentId) =>
  useUsualChange(developmentId, (choice) => chooseUsualFirm({ developmentId, ...choice }));

export const useAssigningAtLodgement = (developmentId) =>
  useUsualChange(developmentId, (on) => setAssigningAtLodgement(developmentId, on));
