// The two calls that the outbox makes. Screens queue through `useOutbox` and never call these.

import http from "./http";
import { checkedReply } from "./replies";

export const postLodge = async (body) =>
  checkedReply(await http.post("/defects", body, { repeatable: true }), "defect");

/** Gives `{ defect }`, or `{ job, notes }` to a contractor. */
export const postMove = async (defectId, body) =>
  checkedReply(await http.post(`/defects/${defectId}/transition`, body), "defect", "job");
