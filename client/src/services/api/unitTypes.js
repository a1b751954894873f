// A development's unit types and their floor plans.

import { api } from "./http";
import pickedForm from "./pickedForm";

const UPLOAD_MS = 180_000;

export const fetchUnitTypes = async (developmentId) =>
  (await api.get("/unit-types", { params: { developmentId } })).unitTypes;

export const addUnitType = async (fields) => (await api.post("/unit-types", fields)).unitType;

export const changeUnitType = (id, changes) =>
  api.patch(`/unit-types/${id}`, changes, { repeatable: true });

export const removeUnitType = (id) => api.delete(`/unit-types/${id}`);

/** `picked` is what the document picker gave. */
export function uploadPlan(id, { picked, ...params }) {
  return api.post(`/unit-types/${id}/plan`, pickedForm(picked), { params, timeout: UPLOAD_MS });
}
