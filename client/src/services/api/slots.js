// Slots, and the weekly templates that make them.

import http, { read } from "./http";

export const listSlots = async (params) => (await read("/slots", params)).slots;

export const listTemplates = async (developmentId) =>
  (await read("/slot-templates", { developmentId })).slotTemplates;

export const addTemplates = (developmentId, templates) =>
  http.post("/slot-templates/bulk", { developmentId, templates });

export const editTemplate = (id, changes) => http.patch(`/slot-templates/${id}`, changes);

export const removeTemplate = (id) => http.delete(`/slot-templates/${id}`);
