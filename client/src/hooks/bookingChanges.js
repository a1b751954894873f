// Changes to bookings, weekly slots and holidays. Each needs a connection.

import { useMutation, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import {
  bookSlot,
  changeBooking,
  recordWalkIn,
  undoMark,
  undoWalkIn,
} from "../services/api/bookings";
import { addHoliday, removeHoliday } from "../services/api/holidays";
import { addTemplates, editTemplate, removeTemplate } from "../services/api/slots";

/** A refusal usually means that the screen was out of date, so it refreshes either way. */
function useBookingChange(mutationFn, onSuccess) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess,
    onSettled: () =>
      void queryClient.invalidateQueries({ predicate: ({ meta }) => !meta?.patchedInFull }),
  });
}

/** Whether a failed call may have taken effect all the same. */
export const mayHaveGoneThrough = ({ status }) => status === 0 || status >= 500;

/** A request that got no answer keeps its `requestId`, so trying it again gets the first answer. */
function useRepeatableChange(send, onSuccess) {
  const unanswered = useRef(new Map());
  return useBookingChange(async (request) => {
    const [ids, gist] = [unanswered.current, JSON.stringify(request)];
    const requestId = ids.get(gist) ?? randomUUID();
    ids.delete(gist);
    try {
      return await send({ ...request, requestId });
    } catch (error) {
      if (mayHaveGoneThrough(error)) ids.set(gist, requestId);
      throw error;
    }
  }, onSuccess);
}

/** Books a slot for a unit or, given a `bookingId`, moves that booking there. */
export const useTakeSlot = () =>
  useRepeatableChange(({ unitId, bookingId, reason, ...request }) =>
    bookingId ? changeBooking({ bookingId, reason, ...request }) : bookSlot({ unitId, ...request }),
  );

export const useSetBookingStatus = (onSuccess) => useRepeatableChange(changeBooking, onSuccess);

export const useUndoMark = (onSuccess) => useRepeatableChange(undoMark, onSuccess);

export const useRecordWalkIn = (onSuccess) => useRepeatableChange(recordWalkIn, onSuccess);

/** Takes back a unit's keys: with a `bookingId` its Attended, and otherwise its walk-in. */
export const useUndoKeys = (onSuccess) =>
  useRepeatableChange((request) => (request.bookingId ? undoMark : undoWalkIn)(request), onSuccess);

/** Adds weekly slots or, given a template, replaces it with the first of them. */
export const useSaveTemplates = (developmentId, template) =>
  useBookingChange((templates) =>
    template ? editTemplate(template.id, templates[0]) : addTemplates(developmentId, templates),
  );

export const useRemoveTemplate = (onSuccess) => useBookingChange(removeTemplate, onSuccess);

export const useAddHoliday = () => useRepeatableChange(addHoliday);

export const useRemoveHoliday = (onSuccess) => useBookingChange(removeHoliday, onSuccess);
