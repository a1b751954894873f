// A development's defect catalogue.

import http from "./http";

export const fetchCatalogue = async (developmentId) =>
  (await http.get("/catalogue", { params: { developmentId } })).data.catalogueItems;

export const fetchArchivedItems = async (developmentId) =>
  (await http.get("/catalogue", { params: { developmentId, archived: true } })).data.catalogueItems;

export const addCatalogueItem = (fields) => http.post("/catalogue", fields, { repeatable: true });

export const changeCatalogueItem = (id, changes) =>
  http.patch(`/catalogue/${id}`, changes, { repeatable: true });

/** `action` is "copy", "rename" or "archive". */
export const changeRoom = (action, fields) => http.post(`/catalogue/${action}-room`, fields);
