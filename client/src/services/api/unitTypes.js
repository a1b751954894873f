// A development's unit types and their floor plans.

import { api } from "./http";

const UPLOAD_MS = 180_000;

export const fetchUnitTypes = async (developmentId) =>
  (await api.get("/unit-types", { params: { developmentId } })).unitTypes;

export const addUnitType = async (fields) => (await api.post("/unit-types", fields)).unitType;

export const changeUnitType = (id, changes) =>
  api.patch(`/unit-types/${id}`, changes, { repeatable: true });

export const removeUnitType = (id) => api.delete(`/unit-types/${id}`);

/** `picked` is what the document picker gave: a browser's has a `file`, and a phone's a `uri`. */
export function uploadPlan(id, { picked, ...params }) {
  const { file, uri, name, mimeType = "application/octet-stream" } = picked;
  const form = new FormData();
  form.append("file", file ?? { uri, name, type: mimeType });
  return api.post(`/unit-types/${id}/plan`, form, { params, timeout: UPLOAD_MS });
}
