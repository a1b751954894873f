// The days on which a development takes no bookings or visits.

import { useQuery } from "@tanstack/react-query";
import { listHolidays } from "../services/api/holidays";

export default function useHolidays(developmentId) {
  return useQuery({
    queryKey: ["holidays", developmentId],
    queryFn: () => listHolidays(developmentId),
    enabled: Boolean(developmentId),
    meta: { follows: ["holiday"] },
  });
}
