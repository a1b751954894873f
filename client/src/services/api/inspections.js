// Signed joint inspections.

import http, { read } from "./http";

export const listInspections = async (unitId) =>
  (await read("/inspections", { unitId })).inspections;

export const fetchInspection = async (id) => (await read(`/inspections/${id}`)).inspection;

/** The inspection's id is made on the device, so a repeat signs nothing twice. */
export const signInspection = (inspection) =>
  http.post("/inspections", inspection, { repeatable: true });
