// Callers that have been read, each kept until the change log shows that it may be out of date.

const db = require("../../database");
const { ABOUT_CALLERS, audiencesOf } = require("../../database/changeLog/audiences");
const SessionService = require("../access/SessionService");
const Caller = require("../Caller");

const MOST_KNOWN = 20_000;

class KnownCallers {
  #recent;
  /** By the id of a session or user: its `caller`, as it was at some time `after` a moment. */
  #known = new Map();

  /** @param {RecentChanges} recent */
  constructor(recent) {
    this.#recent = recent;
  }

  /** A session's caller as it is now. One that has ended is refused. */
  ofSession(sessionId) {
    return this.#exactly(SessionService.callerOf, sessionId);
  }

  /** A user's caller as it is now, if there is such a user. */
  ofUser(userId) {
    return this.#exactly(Caller.ofUser, userId);
  }

  /** A session's caller as far as the log has been read, which is enough for answering from it. */
  asLogged(sessionId) {
    return this.#kept(SessionService.callerOf, sessionId);
  }

  // The embedded database sends a commit's notifications before its reply, so they are in before
  // anyone can act on it. A PostgreSQL's come later, by another connection.
  async #exactly(read, id) {
    if (!db.embedded) return read(id);
    if (this.#recent.lagsOnCallers) await this.#recent.catchUp();
    return this.#kept(read, id);
  }

  async #kept(read, id) {
    if (!this.#recent.now) await this.#recent.catchUp();
    for (;;) {
      const known = this.#known.get(id);
      if (known && this.#stillHolds(known)) return known.caller;
      this.#known.delete(id);
      if (this.#known.size >= MOST_KNOWN) this.#known.clear();
      const after = this.#recent.now;
      const caller = await read(id);
      if (!caller) return undefined;
      this.#known.set(id, { after, caller });
    }
  }

  #stillHolds(known) {
    const entries = this.#recent.since(known.after, audiencesOf(known.caller, {}));
    if (!entries || entries.some(({ kind }) => ABOUT_CALLERS.includes(kind))) return false;
    known.after = this.#recent.now;
    return true;
  }
}

module.exports = KnownCallers;
