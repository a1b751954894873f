// Appointments, and the handover steps that they record.

import { api } from "./http";

/** `{ unit, bookings }`: where the unit stands now, and every booking that it has had. */
export const fetchUnitBookings = (unitId) => api.get("/bookings", { params: { unitId } });

export const listDayBookings = async (params) =>
  (await api.get("/bookings/day", { params })).bookings;

export const listFlaggedBookings = async (developmentId) =>
  (await api.get("/bookings/flagged", { params: { developmentId } })).bookings;

export const countBookings = async (developmentId) =>
  (await api.get("/bookings/counts", { params: { developmentId } })).bookingsPerDay;

export const listHandoverChanges = async (unitId) =>
  (await api.get("/handover-changes", { params: { unitId } })).handoverChanges;

export const bookSlot = (booking) => api.post("/bookings", booking);

/** `change` has a `slotId` or a `status`. */
export const changeBooking = ({ bookingId, ...change }) =>
  api.patch(`/bookings/${bookingId}`, change);

export const undoMark = ({ bookingId, requestId }) =>
  api.post(`/bookings/${bookingId}/undo`, { requestId });

export const recordWalkIn = (walkIn) => api.post("/walk-ins", walkIn);

export const undoWalkIn = (walkIn) => api.post("/walk-ins/undo", walkIn);
