// Messages to the signed-in user.

import { api } from "./http";

/** `{ messages, unread }`, newest first. */
export const fetchInbox = () => api.get("/messages");

export const markRead = (ids) => api.post("/messages/read", { ids }, { repeatable: true });
