// Appointments, and the handover steps that they record.

import http, { read } from "./http";

/** `{ unit, bookings }`: where the unit stands now, and every booking that it has had. */
export const fetchUnitBookings = (unitId) => read("/bookings", { unitId });

export const listDayBookings = async (params) => (await read("/bookings/day", params)).bookings;

export const listFlaggedBookings = async (developmentId) =>
  (await read("/bookings/flagged", { developmentId })).bookings;

export const countBookings = async (developmentId) =>
  (await read("/bookings/counts", { developmentId })).bookingsPerDay;

export const listHandoverChanges = async (unitId) =>
  (await read("/handover-changes", { unitId })).handoverChanges;

export const bookSlot = (unitId, slotId) => http.post("/bookings", { unitId, slotId });

/** `change` is `{ slotId }` or `{ status }`. */
export const changeBooking = (id, change) => http.patch(`/bookings/${id}`, change);

export const recordWalkIn = (unitId) => http.post("/walk-ins", { unitId });
