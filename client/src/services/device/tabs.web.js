// Taking turns with the app's other browser tabs, and telling them what has changed.

/** Runs `work` once all earlier work under `name` has finished, in every tab. */
export const withLock = (name, work) => navigator.locks.request(name, work);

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
