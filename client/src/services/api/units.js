// A development's units.

import http from "./http";

export const fetchUnits = async (developmentId) =>
  (await http.get("/units", { params: { developmentId } })).data.units;
