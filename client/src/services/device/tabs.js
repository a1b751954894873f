// Taking turns with other copies of the app. A phone runs one copy, so a lock is only a queue.

const queues = new Map();

/** Runs `work` once all earlier work under `name` has finished. */
export function withLock(name, work) {
  const result = (queues.get(name) ?? Promise.resolve()).then(work);
  queues.set(name, Promise.allSettled([result]));
  return result;
}

export const joinOtherTabs = () => ({ tell() {}, leave() {} });
