// Signed joint inspections.

import { api } from "./http";

export const listInspections = async (unitId) =>
  (await api.get("/inspections", { params: { unitId } })).inspections;

export const fetchInspection = async (id) => (await api.get(`/inspections/${id}`)).inspection;

/** The inspection's id is made on the device, so a repeat signs nothing twice. */
export const signInspection = (inspection) =>
  api.post("/inspections", inspection, { repeatable: true });
