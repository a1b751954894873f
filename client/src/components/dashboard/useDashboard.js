// The dashboard's figures. They follow every change while it is in view.

import { useQuery, useQueryClient } from "@tanstack/react-query";
import { STAFF_TASKS } from "handover-rules/staffTasks";
import { fetchCommonProperty, fetchDashboard } from "../../services/api/dashboard";
import { countCases } from "../../services/api/queue";
import useWhileInView from "../../hooks/useWhileInView";

export const DASHBOARD = "dashboard";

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

export const useCommonProperty = (developmentId) =>
  useFigures("commonProperty", fetchCommonProperty, developmentId, ["inspection", "unit"]);

export function useRefreshDashboard() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [DASHBOARD] });
}
