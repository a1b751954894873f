// Developments and their settings. Staff read them from their own memberships.

import { api } from "./http";

/** `fields.id` is made on the device, so that a repeat creates no second development. */
export const createDevelopment = async (fields) =>
  (await api.post("/developments", fields, { repeatable: true })).development;

export const changeDevelopment = (id, changes) =>
  api.patch(`/developments/${id}`, changes, { repeatable: true });
