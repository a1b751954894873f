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

// Slots and cutoffs pass with the hour, which is no change, so a screen asks again when it opens.
const optionsOf =
  (name, fetcher, ...follows) =>
  (subject) => ({
    queryKey: ["bookings", name, subject],
    queryFn: () => fetcher(subject),
    staleTime: 0,
    meta: { follows },
  });

const queryOf = (...read) =>
  function useNamedQuery(subject) {
    return useQuery(optionsOf(...read)(subject));
  };

export const unitBookingsQuery = optionsOf("unit", fetchUnitBookings, "booking", "unit", "holiday");
export const dayBookingsQuery = optionsOf("day", listDayBookings, "booking", "unit", "holiday");

export const useUnitBookings = (unitId) => useQuery(unitBookingsQuery(unitId));
export const useDayBookings = (day) => useQuery(dayBookingsQuery(day));
export const useFlaggedBookings = queryOf(
  "flagged",
  listFlaggedBookings,
  "booking",
  "holiday",
  "slot",
);
export const useBookingCounts = queryOf("counts", countBookings, "booking", "day");
export const useHandoverChanges = queryOf("changes", listHandoverChanges, "booking");
export const useSlots = queryOf("slots", listSlots, "slot", "holiday", "day");
export const useTemplates = queryOf("templates", listTemplates, "slot");
export const useIncompleteYear = queryOf("incompleteYear", fetchIncompleteYear, "holiday");
export const useInspections = queryOf("inspections", listInspections, "inspection");
export const useInspection = queryOf("inspection", fetchInspection, "inspection");
