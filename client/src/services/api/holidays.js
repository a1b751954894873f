// Public holidays, and the dates that staff add to them.

import { api } from "./http";

export const listHolidays = async (developmentId) =>
  (await api.get("/holidays", { params: { developmentId } })).holidays;

/** The year that slots reach into whose holidays are not all announced yet, or null. */
export const fetchIncompleteYear = async (developmentId) =>
  (await api.get("/holidays", { params: { developmentId } })).incompleteYear;

export const addHoliday = (holiday) => api.post("/holidays", holiday);

export const removeHoliday = (id) => api.delete(`/holidays/${id}`);
