// A development's units.

import { api } from "./http";
import sendList from "./sendList";

export const fetchUnits = async (developmentId) =>
  (await api.get("/units", { params: { developmentId } })).units;

export const importUnits = (developmentId, text) =>
  sendList("/units/import", { developmentId }, text);

export const setLiabilityDates = (params, text) => sendList("/units/liability", params, text);

export const addUnit = async (fields) => (await api.post("/units", fields)).unit;

export const changeUnit = (id, changes) => api.patch(`/units/${id}`, changes, { repeatable: true });

export const removeUnit = (id) => api.delete(`/units/${id}`);

/** Gives the new owners' invites. */
export const transferUnit = async (id, owners) =>
  (await api.post(`/units/${id}/transfer`, { owners }, { repeatable: true })).invites;
