// A development's contractors, and which of them usually takes each category of defect.

import http, { read } from "./http";

export const fetchContractors = async (developmentId) =>
  (await read("/contractors", { developmentId })).contractors;

export const fetchUsualContractors = async (developmentId) =>
  (await read("/usual-contractors", { developmentId })).usualContractors;

/** Sends `{ developmentId, category, contractorId }`. A null contractor clears the choice. */
export const chooseUsualContractor = (choice) => http.put("/usual-contractors", choice);
