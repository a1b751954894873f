// A development's figures, and the levels whose common property has been inspected.

import http from "./http";
import { checkedReply } from "./replies";

const figures = (path, name) => async (developmentId) =>
  checkedReply(await http.get(path, { params: { developmentId } }), name)[name];

export const fetchDashboard = figures("/dashboard", "dashboard");
export const fetchContractorFigures = figures("/contractor-figures", "contractorFigures");
export const fetchCommonProperty = figures("/common-property", "commonProperty");

/** Sends `{ developmentId, level, inspected }`. */
export const markLevel = (mark) => http.put("/common-property/levels", mark);
