// Taking turns within one copy of the app.

const queues = new Map();

/** Runs `work` once all earlier work under `name` has finished. */
export default function inTurn(name, work) {
  const result = (queues.get(name) ?? Promise.resolve()).then(work);
  queues.set(name, Promise.allSettled([result]));
  return result;
}
