// A development's defect catalogue.

import { api } from "./http";

export const fetchCatalogue = async (developmentId) =>
  (await api.get("/catalogue", { params: { developmentId } })).catalogueItems;

export const fetchArchivedItems = async (developmentId) =>
  (await api.get("/catalogue", { params: { developmentId, archived: true } })).catalogueItems;

export const addCatalogueItem = (fields) => api.post("/catalogue", fields, { repeatable: true });

export const changeCatalogueItem = (id, changes) =>
  api.patch(`/catalogue/${id}`, changes, { repeatable: true });

/** `action` is "copy", "rename" or "archive". */
export const changeRoom = (action, fields) => api.post(`/catalogue/${action}-room`, fields);
