// A development's defect catalogue.

import http from "./http";

export const fetchCatalogue = async (developmentId) =>
  (await http.get("/catalogue", { params: { developmentId } })).data.catalogueItems;
