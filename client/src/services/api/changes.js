// The changes feed.

import { api } from "./http";

/** The server answers within 25 seconds even when nothing has changed. */
const LOST_AFTER_MS = 35_000;

/** Takes `{ cursor, wait, slots }`, and gives `{ cursor, changes }`. */
export const fetchChanges = (params, signal) =>
  api.get("/changes", { params, signal, timeout: LOST_AFTER_MS, repeatable: false });
