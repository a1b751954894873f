// Decides when the outbox is sent and in what order: one tab at a time, each defect's entries in
// turn, and after a failure that may pass, again later and for ever.

import { withLock } from "../device/tabs";
import { isOnline } from "./connection";
import { isHeldBack, isLeadIn, nextToSend, UNDO_MS } from "./entries";

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 60_000;
/** This many failures in a row point at the connection or the server, not at the entries. */
const FAILURES_THAT_END_A_RUN = 3;

// Jittered, so that the phones on a site do not all come back at once after an outage.
const waitAfter = (failedRuns) =>
  Math.min(FIRST_WAIT_MS * 2 ** (failedRuns - 1), LONGEST_WAIT_MS) * (1 - Math.random() / 4);

export default class OutboxSender {
  /** `{ done }` during a run. */
  progress = null;
  /** Why the last run left entries behind, as a sentence. */
  failure = null;
  active = false;

  /** Failures by entry id. Entries that have failed go last, so they cannot starve the rest. */
  failures = new Map();
  failedRuns = 0;
  running = null;
  timer = null;
  /** Entries made up to this time wait for no Undo. */
  hurriedAt = 0;

  /**
   * @param {(entry: object) => Promise<void>} handlers.send rejects if it should be tried again
   * @param {() => void} handlers.onProgress
   * @param {() => void} handlers.onSent follows a run in which the server answered an entry
   */
  constructor(store, handlers) {
    this.store = store;
    this.handlers = handlers;
  }

  start() {
    this.active = true;
    this.wake();
  }

  stop() {
    this.active = false;
    clearTimeout(this.timer);
  }

  /** Sends now if there seems to be a connection. If not, it tries later, in case that is wrong. */
  wake = () => {
    if (isOnline()) this.run();
    else if (!this.running) this.runAfter(LONGEST_WAIT_MS);
  };

  /** Sends now, and resolves when the run is over. */
  run = () => {
    if (!this.running && this.active && this.nextEntry()) {
      clearTimeout(this.timer);
      this.running = this.runOnce();
    } else if (!this.running) this.runAfter(0);
    return this.running;
  };

  runAfter(wait) {
    clearTimeout(this.timer);
    if (!this.active) return;
    const pauses = [...this.store.queues.values()].flat().map(this.pauseOf).filter(Boolean);
    if (this.nextEntry()) this.timer = setTimeout(this.run, wait);
    else if (pauses.length > 0) this.timer = setTimeout(this.wake, Math.min(...pauses));
  }

  /** How much longer an entry is kept back for Undo. A clock that was put back keeps none. */
  pauseOf = ({ undoable, order }) => {
    const left = undoable && order > this.hurriedAt ? order + UNDO_MS - Date.now() : 0;
    return left > 0 && left < 2 * UNDO_MS ? left : 0;
  };

  endPauses() {
    this.hurriedAt = Date.now();
  }

  nextEntry(passedOver = new Set()) {
    const failuresOf = (entry) => this.failures.get(entry.id) ?? 0;
    return [...this.store.queues.values()]
      .map(nextToSend)
      .filter((entry) => entry && !passedOver.has(entry.id))
      .filter((entry) => this.pauseOf(entry) === 0 && !isHeldBack(entry, this.store.queues))
      .sort((a, b) => failuresOf(a) - failuresOf(b) || a.order - b.order)[0];
  }

  async runOnce() {
    this.report({ done: 0 });
    try {
      this.failure = await withLock(`send-${this.store.prefix}`, () => this.sendAll());
    } catch (error) {
      this.failure = error.message;
    }
    const { done } = this.progress;
    this.failedRuns = this.failure ? this.failedRuns + 1 : 0;
    this.running = null;
    this.report(null);
    if (done > 0 && this.active) this.handlers.onSent();
    this.runAfter(this.failure ? waitAfter(this.failedRuns) : 0);
  }

  async sendAll() {
    await this.store.load();
    const failed = new Set();
    let failure = null;
    let inARow = 0;
    while (this.active && inARow < FAILURES_THAT_END_A_RUN) {
      const entry = this.nextEntry(failed);
      if (!entry) break;
      const counts = !isLeadIn(entry, this.store.queues.get(entry.defectId));
      try {
        await this.handlers.send(entry);
        inARow = 0;
        this.failures.delete(entry.id);
        this.report({ done: this.progress.done + Number(counts) });
      } catch (error) {
        inARow += 1;
        failure = error.message;
        failed.add(entry.id);
        this.failures.set(entry.id, (this.failures.get(entry.id) ?? 0) + 1);
      }
    }
    return failure;
  }

  report(progress) {
    this.progress = progress;
    this.handlers.onProgress();
  }
}
