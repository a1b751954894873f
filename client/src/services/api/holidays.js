// Public holidays, and the dates that staff add to them.

import http from "./http";

export const listHolidays = async (developmentId) =>
  (await http.get("/holidays", { params: { developmentId } })).data.holidays;
