// The dashboard's figures. They follow every change while it is in view.

import { useQuery, useQueryClient } from "@tanstack/react-query";
import {
  fetchCommonProperty,
  fetchContractorFigures,
  fetchDashboard,
} from "../../services/api/dashboard";
import { countCases } from "../../services/api/queue";
import useWhileInView from "../../hooks/useWhileInView";

const DASHBOARD = "dashboard";

/** The kinds of case that wait for staff, as the queue's filters. A case can be in two. */
export const STAFF_TASKS = {
  toAssign: { status: "lodged" },
  cantDo: { status: "open", cantDo: "true" },
  toConfirm: { status: "done", isCommon: "true" },
  toAnswer: { waitingOn: "staff", unanswered: "true" },
  disputed: { disputed: "true" },
};

async function fetchOverview(developmentId) {
  const [dashboard, ...tasks] = await Promise.all([
    fetchDashboard(developmentId),
    ...Object.entries({ ...STAFF_TASKS, all: { waitingOn: "staff" } }).map(
      async ([name, filters]) => [name, await countCases({ developmentId, ...filters })],
    ),
  ]);
  return { ...dashboard, tasks: Object.fromEntries(tasks) };
}

function useFigures(name, fetch, developmentId, alsoFollows) {
  return useQuery({
    queryKey: [DASHBOARD, name, developmentId],
    queryFn: () => fetch(developmentId),
    meta: { follows: ["defect", "day", ...alsoFollows] },
    ...useWhileInView(),
  });
}

export const useOverview = (developmentId) =>
  useFigures("overview", fetchOverview, developmentId, ["unit", "booking", "slot", "holiday"]);

export const useContractorFigures = (developmentId) =>
  useFigures("contractors", fetchContractorFigures, developmentId, ["member"]);

export const useCommonProperty = (developmentId) =>
  useFigures("commonProperty", fetchCommonProperty, developmentId, ["inspection", "unit"]);

export function useRefreshDashboard() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [DASHBOARD] });
}
