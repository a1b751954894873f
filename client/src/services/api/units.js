// A development's units.

import http, { read } from "./http";
import sendList from "./sendList";

export const fetchUnits = async (developmentId) => (await read("/units", { developmentId })).units;

export const importUnits = (developmentId, text) =>
  sendList("/units/import", { developmentId }, text);

export const addUnit = async (fields) => (await http.post("/units", fields)).data.unit;

export const changeUnit = (id, changes) =>
  http.patch(`/units/${id}`, changes, { repeatable: true });

export const removeUnit = (id) => http.delete(`/units/${id}`);
