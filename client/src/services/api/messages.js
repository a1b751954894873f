// Messages to the signed-in user.

import http, { read } from "./http";

/** `{ messages, unread }`, newest first. */
export const fetchInbox = () => read("/messages");

export const markRead = (ids) => http.post("/messages/read", { ids }, { repeatable: true });
