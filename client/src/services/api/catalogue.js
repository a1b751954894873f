// A development's defect catalogue.

import http, { read } from "./http";

export const fetchCatalogue = async (developmentId) =>
  (await read("/catalogue", { developmentId })).catalogueItems;

export const fetchArchivedItems = async (developmentId) =>
  (await read("/catalogue", { developmentId, archived: true })).catalogueItems;

export const addCatalogueItem = (fields) => http.post("/catalogue", fields, { repeatable: true });

export const changeCatalogueItem = (id, changes) =>
  http.patch(`/catalogue/${id}`, changes, { repeatable: true });

/** `action` is "copy", "rename" or "archive". */
export const changeRoom = (action, fields) => http.post(`/catalogue/${action}-room`, fields);
