// Signed joint inspections.

import http from "./http";

export const listInspections = async (unitId) =>
  (await http.get("/inspections", { params: { unitId } })).data.inspections;

export const fetchInspection = async (id) => (await http.get(`/inspections/${id}`)).data.inspection;

/** The inspection's id is made on the device, so a repeat signs nothing twice. */
export const signInspection = (inspection) =>
  http.post("/inspections", inspection, { repeatable: true });
