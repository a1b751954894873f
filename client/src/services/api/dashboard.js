// A development's figures, and the levels whose common property has been inspected.

import { api } from "./http";

const figures = (path, name) => async (developmentId) =>
  (await api.get(path, { params: { developmentId } }))[name];

export const fetchDashboard = figures("/dashboard", "dashboard");
export const fetchContractorFigures = figures("/contractor-figures", "contractorFigures");

export async function fetchCommonProperty(developmentId) {
  const { commonProperty, blocks } = await api.get("/common-property", {
    params: { developmentId },
  });
  return { ...commonProperty, blocks };
}

/** Sends `{ developmentId, block, level, inspected }`. */
export const markLevel = (mark) => api.put("/common-property/levels", mark);
