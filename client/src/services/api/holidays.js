// Public holidays, and the dates that staff add to them.

import http, { read } from "./http";

export const listHolidays = async (developmentId) =>
  (await read("/holidays", { developmentId })).holidays;

/** The year that slots reach into whose holidays are not all announced yet, or null. */
export const fetchIncompleteYear = async (developmentId) =>
  (await read("/holidays", { developmentId })).incompleteYear;

export const addHoliday = (holiday) => http.post("/holidays", holiday);

export const removeHoliday = (id) => http.delete(`/holidays/${id}`);
