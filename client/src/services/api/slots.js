// Slots, and the weekly templates that make them.

import { api } from "./http";

export const listSlots = async (params) => (await api.get("/slots", { params })).slots;

export const listTemplates = async (developmentId) =>
  (await api.get("/slot-templates", { params: { developmentId } })).slotTemplates;

export const addTemplates = (developmentId, templates) =>
  api.post("/slot-templates/bulk", { developmentId, templates });

export const editTemplate = (id, changes) => api.patch(`/slot-templates/${id}`, changes);

export const removeTemplate = (id) => api.delete(`/slot-templates/${id}`);
