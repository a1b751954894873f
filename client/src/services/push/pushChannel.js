// The app's half of PushChannel, in its local version: while the app is in front, it holds the
// changes feed open. It needs no vendor and no notification permission. The server's half is `send`.

import { focusManager } from "@tanstack/react-query";
import { fetchChanges } from "../api/changes";
import { noteFailure, noteServerAnswered, onConnectionChange } from "../offline/connection";
import { getSession } from "../session/sessionStore";

/** On a busy site, changes are taken in batches this far apart. */
const BATCH_MS = 700;
const LONGEST_RETRY_MS = 15_000;

const listeners = new Set();
let heardAt = 0;

// Jittered, so that the apps on a site do not all come back at once after an outage.
const retryAfter = (failures) =>
  Math.min(500 * 2 ** failures, LONGEST_RETRY_MS) * (1 - Math.random() / 2);

const pause = (ms, signal) =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    signal.addEventListener("abort", () => resolve(clearTimeout(timer)));
  });

/**
 * Starts receiving for the signed-in user.
 * @param {() => object} wishes gives what to hear besides the usual: `{ slots }`
 * @returns `askAgain()`, for when the wishes have changed, and `stop()`
 */
function register(wishes) {
  let cursor;
  let failures = 0;
  let step = new AbortController();
  let registered = true;

  function askAgain() {
    step.abort();
    step = new AbortController();
  }

  /** Gives how long to pause before the next. */
  async function poll() {
    // The session's own cursor is older than every read, so that no change falls between them.
    const from = cursor ?? getSession().firstCursor;
    const wait = failures > 0 ? 0 : undefined;
    const reply = await fetchChanges({ ...wishes(), cursor: from, wait }, step.signal);
    cursor = from ? reply.cursor : (getSession().firstCursor ?? reply.cursor);
    [failures, heardAt] = [0, Date.now()];
    noteServerAnswered();
    if (registered) listeners.forEach((listener) => listener(reply.changes));
    return reply.changes.length > 0 ? BATCH_MS : 0;
  }

  async function run() {
    while (registered) {
      const { signal } = step;
      let ms = LONGEST_RETRY_MS;
      try {
        if (focusManager.isFocused()) ms = await poll();
      } catch (error) {
        noteFailure(error);
        if (!signal.aborted) ms = retryAfter((failures += 1));
      }
      if (!signal.aborted) await pause(ms, signal);
    }
  }

  const stops = [onConnectionChange(askAgain), focusManager.subscribe(askAgain)];
  run();
  return {
    askAgain,
    stop() {
      [registered, heardAt] = [false, 0];
      stops.forEach((stop) => stop());
      step.abort();
    },
  };
}

/**
 * Calls `listener` with each answer's changes, as `[{ kind, id? }]`, which may be none. A message
 * comes as the kind "message". Returns a function that stops.
 */
function onReceive(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** When the server last said what had changed, or 0. */
export const lastHeardAt = () => heardAt;

export default { register, onReceive };
