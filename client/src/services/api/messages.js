// Messages to the signed-in user.

import http from "./http";

/** `{ messages, unread }`, newest first. */
export const fetchInbox = async () => (await http.get("/messages")).data;

export const markRead = (ids) => http.post("/messages/read", { ids }, { repeatable: true });
