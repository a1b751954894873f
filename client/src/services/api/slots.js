// Slots, and the weekly templates that make them.

import http from "./http";

export const listSlots = async (params) => (await http.get("/slots", { params })).data.slots;

export const listTemplates = async (developmentId) =>
  (await http.get("/slot-templates", { params: { developmentId } })).data.slotTemplates;

export const addTemplates = (developmentId, templates) =>
  http.post("/slot-templates/bulk", { developmentId, templates });

export const editTemplate = (id, changes) => http.patch(`/slot-templates/${id}`, changes);

export const removeTemplate = (id) => http.delete(`/slot-templates/${id}`);
