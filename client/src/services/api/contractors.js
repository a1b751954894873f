// A development's contractors, and which of them usually takes each category of defect.

import { api } from "./http";

export const fetchContractors = async (developmentId) =>
  (await api.get("/contractors", { params: { developmentId } })).contractors;

export const fetchUsualContractors = async (developmentId) =>
  (await api.get("/usual-contractors", { params: { developmentId } })).usualContractors;

/** Sends `{ developmentId, category, contractorId }`. A null contractor clears the choice. */
export const chooseUsualContractor = (choice) => api.put("/usual-contractors", choice);
