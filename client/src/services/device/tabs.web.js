// Taking turns with the app's other browser tabs, and telling them what has changed.

import withLocalLock from "./localLock";

const BEAT_MS = 1000;
const SILENCE_MS = 5000;

/** The holder shows that it is awake. A suspended tab falls silent, and its lock is taken over. */
function amongTabs(name, work) {
  const patience = new AbortController();
  let timer;
  function keepWaiting() {
    clearTimeout(timer);
    timer = setTimeout(() => patience.abort(), SILENCE_MS);
  }
  keepWaiting();
  const others = joinOtherTabs(`lock:${name}`, keepWaiting);

  let working;
  function hold() {
    const beat = setInterval(others.tell, BEAT_MS);
    working = Promise.resolve()
      .then(work)
      .finally(() => clearInterval(beat));
    return working;
  }
  const take = (options, otherwise) =>
    // A request also rejects when its lock is taken over. The work goes on when the tab wakes.
    navigator.locks.request(name, options, hold).catch(() => working ?? otherwise());

  return take({ signal: patience.signal }, () => take({ steal: true }, hold)).finally(() => {
    clearTimeout(timer);
    others.leave();
  });
}

/**
 * Runs `work` once all earlier work under `name` has finished, in every tab that is awake. Over
 * plain HTTP there are no locks between tabs, so two may send one entry, which the server takes once.
 */
export const withLock = (name, work) =>
  withLocalLock(name, () => (navigator.locks ? amongTabs(name, work) : work()));

export function joinOtherTabs(topic, onMessage) {
  let channel = new BroadcastChannel(topic);
  channel.onmessage = (event) => onMessage(event.data);
  return {
    tell: (message) => channel?.postMessage(message),
    leave() {
      channel.close();
      channel = null;
    },
  };
}
