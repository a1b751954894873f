// Reads of slots, bookings and inspections.

import { useQuery } from "@tanstack/react-query";
import {
  countBookings,
  fetchUnitBookings,
  listDayBookings,
  listFlaggedBookings,
  listHandoverChanges,
} from "../services/api/bookings";
import { fetchIncompleteYear } from "../services/api/holidays";
import { fetchInspection, listInspections } from "../services/api/inspections";
import { listSlots, listTemplates } from "../services/api/slots";

// Other people fill slots and settle bookings all day, so a screen asks again whenever it opens.
const queryOf = (name, fetcher) =>
  function useNamedQuery(subject) {
    return useQuery({
      queryKey: ["bookings", name, subject],
      queryFn: () => fetcher(subject),
      staleTime: 0,
    });
  };

export const useUnitBookings = queryOf("unit", fetchUnitBookings);
export const useDayBookings = queryOf("day", listDayBookings);
export const useFlaggedBookings = queryOf("flagged", listFlaggedBookings);
export const useBookingCounts = queryOf("counts", countBookings);
export const useHandoverChanges = queryOf("changes", listHandoverChanges);
export const useSlots = queryOf("slots", listSlots);
export const useTemplates = queryOf("templates", listTemplates);
export const useIncompleteYear = queryOf("incompleteYear", fetchIncompleteYear);
export const useInspections = queryOf("inspections", listInspections);
export const useInspection = queryOf("inspection", fetchInspection);
