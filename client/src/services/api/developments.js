// Developments and their settings. Staff read them from their own memberships.

import http from "./http";

/** `fields.id` is made on the device, so that a repeat creates no second development. */
export const createDevelopment = async (fields) =>
  (await http.post("/developments", fields, { repeatable: true })).data.development;

export const changeDevelopment = (id, changes) =>
  http.patch(`/developments/${id}`, changes, { repeatable: true });
