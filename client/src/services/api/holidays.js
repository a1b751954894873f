// Public holidays, and the dates that staff add to them.

import http from "./http";

export const listHolidays = async (developmentId) =>
  (await http.get("/holidays", { params: { developmentId } })).data.holidays;

/** The year that slots reach into whose holidays are not all announced yet, or null. */
export const fetchIncompleteYear = async (developmentId) =>
  (await http.get("/holidays", { params: { developmentId } })).data.incompleteYear;

export const addHoliday = (holiday) => http.post("/holidays", holiday);

export const removeHoliday = (id) => http.delete(`/holidays/${id}`);
