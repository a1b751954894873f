// A development's contractors, and which of them usually takes each category of defect.

import http from "./http";

export const fetchContractors = async (developmentId) =>
  (await http.get("/contractors", { params: { developmentId } })).data.contractors;

export const fetchUsualContractors = async (developmentId) =>
  (await http.get("/usual-contractors", { params: { developmentId } })).data.usualContractors;

/** Sends `{ developmentId, category, contractorId }`. A null contractor clears the choice. */
export const chooseUsualContractor = (choice) => http.put("/usual-contractors", choice);
