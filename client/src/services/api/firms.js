// Firms, their workload, and which of them usually takes each kind of defect.

import { api } from "./http";

/** Without a development, a contractor's firms at all their sites. */
export const fetchFirms = async (developmentId) =>
  (await api.get("/firms", { params: { developmentId } })).firms;

export const fetchWorkload = async () => (await api.get("/firms/workload")).workload;

export const changeFirm = (id, changes) => api.patch(`/firms/${id}`, changes);

export const mergeFirm = (id, intoId) => api.post(`/firms/${id}/merge`, { intoId });

export const fetchUsualFirms = (developmentId) =>
  api.get("/usual-contractors", { params: { developmentId } });

/** Sends `{ developmentId, category, item?, firmId }`. A null firm clears the choice. */
export const chooseUsualFirm = (choice) => api.put("/usual-contractors", choice);

export const setAssigningAtLodgement = (developmentId, on) =>
  api.put("/usual-contractors/at-lodgement", { developmentId, on });
