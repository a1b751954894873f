// Repeats a read whenever it is asked to, but never twice at once. A read that is asked for all
// the time rests between turns, and the longer it takes the longer it rests, so that a busy site
// does not bury its server under refetches.

/** A read that never stops being asked for runs for a tenth of the time. */
const REST_PER_MS = 10;
/** Rest is owed only beyond this, so that a burst of changes shows at once. */
const CREDIT_MS = 30_000;
const LONGEST_REST_MS = 15_000;

export default class Pacer {
  #work;
  #asked = false;
  #busy = false;
  #restedAt = 0;
  #timer = null;

  /** @param {() => Promise<void>} work must not reject */
  constructor(work) {
    this.#work = work;
  }

  ask() {
    this.#asked = true;
    if (this.#busy) return;
    this.#busy = true;
    const rest = Math.min(this.#restedAt - CREDIT_MS - Date.now(), LONGEST_REST_MS);
    this.#timer = setTimeout(() => this.#run(), Math.max(rest, 0));
  }

  async #run() {
    this.#asked = false;
    const began = Date.now();
    await this.#work();
    const owed = Math.max(this.#restedAt - began, 0) + (Date.now() - began) * REST_PER_MS;
    this.#restedAt = began + Math.min(owed, CREDIT_MS + LONGEST_REST_MS);
    this.#busy = false;
    if (this.#asked) this.ask();
  }

  stop() {
    this.#asked = false;
    clearTimeout(this.#timer);
  }
}
