// A development's figures, and the levels whose common property has been inspected.

import { api } from "./http";

export const fetchDashboard = async (developmentId) =>
  (await api.get("/dashboard", { params: { developmentId } })).dashboard;

export async function fetchCommonProperty(developmentId) {
  const { commonProperty, blocks } = await api.get("/common-property", {
    params: { developmentId },
  });
  return { ...commonProperty, blocks };
}

/** Sends `{ developmentId, block, level, inspected }`. */
export const markLevel = (mark) => api.put("/common-property/levels", mark);
