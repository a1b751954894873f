// A lock within one copy of the app.

import pLimit from "p-limit";

const queues = new Map();

/** Runs `work` once all earlier work under `name` has finished. */
export default function withLocalLock(name, work) {
  if (!queues.has(name)) queues.set(name, pLimit(1));
  return queues.get(name)(work);
}
