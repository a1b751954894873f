// The two calls that the outbox makes. Screens queue through `useOutbox` and never call these.

import { api } from "./http";
import withFacts from "./withFacts";

export const postLodge = (body) => api.post("/defects", body, { repeatable: true });

/** Gives `{ defect }`, or `{ job, notes }` to a contractor. */
export const postMove = (defectId, body) =>
  api.post(`/defects/${defectId}/transition`, body).then(withFacts);
