// Changes to bookings, weekly slots and holidays. Each needs a connection.

import { useMutation, useQueryClient } from "@tanstack/react-query";
import { bookSlot, changeBooking, recordWalkIn } from "../services/api/bookings";
import { addHoliday, removeHoliday } from "../services/api/holidays";
import { addTemplates, editTemplate, removeTemplate } from "../services/api/slots";

/** A refusal usually means that the screen was out of date, so it refreshes either way. */
export function useBookingChange(mutationFn, onSuccess) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess,
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

/** Books a slot for the unit or, given a booking, moves it there. */
export const useTakeSlot = (unit, booking) =>
  useBookingChange(({ id }) =>
    booking ? changeBooking(booking.id, { slotId: id }) : bookSlot(unit.id, id),
  );

export const useSetBookingStatus = (id, onSuccess) =>
  useBookingChange((status) => changeBooking(id, { status }), onSuccess);

export const useRecordWalkIn = (onSuccess) => useBookingChange(recordWalkIn, onSuccess);

/** Adds weekly slots or, given a template, replaces it with the first of them. */
export const useSaveTemplates = (developmentId, template) =>
  useBookingChange((templates) =>
    template ? editTemplate(template.id, templates[0]) : addTemplates(developmentId, templates),
  );

export const useRemoveTemplate = (onSuccess) => useBookingChange(removeTemplate, onSuccess);

export const useAddHoliday = () => useBookingChange(addHoliday);

export const useRemoveHoliday = (onSuccess) => useBookingChange(removeHoliday, onSuccess);
