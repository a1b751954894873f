// The app's half of PushChannel, in its local version: it asks the server for messages while the
// app is in front. It needs no vendor and no notification permission. The server's half is `send`.

import { AppState } from "react-native";
import { fetchInbox } from "../api/messages";

export const POLL_MS = 20_000;

const listeners = new Set();

// The server adds to a message that is still unread, so one id can arrive more than once.
const versionOf = ({ id, at }) => `${id} ${at}`;

const versionsIn = (inbox) => new Set(inbox.messages.map(versionOf));

/**
 * Starts receiving for the signed-in user. Returns a function that stops.
 * @param {Promise<object>} [firstInbox] the inbox as the app opened, none of which is news
 */
function register(firstInbox) {
  let seen = new Set();
  let registered = true;
  firstInbox?.then(
    (inbox) => (seen = versionsIn(inbox)),
    () => {},
  );

  async function poll() {
    if (AppState.currentState === "background") return;
    // After a failure, the next poll brings whatever this one missed.
    const inbox = await fetchInbox().catch(() => null);
    if (!inbox || !registered) return;
    const arrived = inbox.messages.filter((each) => !each.readAt && !seen.has(versionOf(each)));
    seen = versionsIn(inbox);
    if (arrived.length > 0) listeners.forEach((listener) => listener(arrived));
  }

  const timer = setInterval(poll, POLL_MS);
  const subscription = AppState.addEventListener("change", poll);
  return () => {
    registered = false;
    clearInterval(timer);
    subscription.remove();
  };
}

/** Calls `listener` with each batch of new messages. Returns a function that stops. */
function onReceive(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export default { register, onReceive };
