// A week's report, and whether the user has its summary by mail.

import { keepPreviousData, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import useWhileInView from "../../hooks/useWhileInView";
import { api } from "../../services/api/http";
import { DASHBOARD } from "./useDashboard";

/** Without `weekEnding` it is the week that ends today. No move changes a week that is over. */
export function useWeeklyReport(developmentId, weekEnding) {
  const params = { developmentId, weekEnding };
  return useQuery({
    queryKey: [DASHBOARD, "report", developmentId, weekEnding ?? "today"],
    queryFn: async () => (await api.get("/weekly-report", { params })).report,
    meta: { follows: ["member", "unit", ...(weekEnding ? [] : ["defect", "day"])] },
    placeholderData: keepPreviousData,
    ...useWhileInView(),
  });
}

export function useWeeklyMail(developmentId) {
  const queryClient = useQueryClient();
  const queryKey = ["weeklyMail", developmentId];
  const query = useQuery({
    queryKey,
    queryFn: async () => (await api.get("/weekly-report/mail", { params: { developmentId } })).mail,
    meta: { follows: ["access"] },
  });
  const choice = useMutation({
    mutationFn: (wanted) => api.put("/weekly-report/mail", { developmentId, wanted }),
    onSuccess: ({ mail }) => queryClient.setQueryData(queryKey, mail),
  });
  return { query, choice };
}
