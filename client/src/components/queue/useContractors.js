// The contractors that a development's work can go to, and each category's usual one.

import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import {
  chooseUsualContractor,
  fetchContractors,
  fetchUsualContractors,
} from "../../services/api/contractors";

const meta = { follows: ["member"] };
const usualKey = (developmentId) => ["usualContractors", developmentId];

const asOptions = (contractors) =>
  contractors.map(({ id, displayName, companyName }) => ({
    value: id,
    label: companyName ?? displayName,
    detail: companyName ? displayName : undefined,
  }));

const byCategory = (choices) => new Map(choices.map((each) => [each.category, each.contractorId]));

/** Its data is the options of a Select. */
export const useContractorOptions = (developmentId) =>
  useQuery({
    queryKey: ["contractors", developmentId],
    queryFn: () => fetchContractors(developmentId),
    select: asOptions,
    meta,
  });

/** Its data is a Map from category to contractor id. */
export const useUsualContractors = (developmentId) =>
  useQuery({
    queryKey: usualKey(developmentId),
    queryFn: () => fetchUsualContractors(developmentId),
    select: byCategory,
    meta,
  });

export function useChooseUsualContractor(developmentId, category) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (contractorId) => chooseUsualContractor({ developmentId, category, contractorId }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: usualKey(developmentId) }),
  });
}
