// This process's copy of the change log. It is read once after each commit, however many apps wait.

const logger = require("../../config/logger");
const db = require("../../database");
const { ABOUT_CALLERS } = require("../../database/changeLog/audiences");
const { CHANNEL } = require("../../database/changeLog/schema");
const listen = require("../../database/listen");
const transactionScope = require("../../database/transactionScope");
const Moment = require("./Moment");

const RETRY_MS = 1000;
/** Commits that come this close together share a read. */
const GATHER_MS = 25;

// One statement, so that the entries are exactly those of its snapshot.
const UNSEEN = `
  SELECT pg_current_snapshot()::text AS snapshot, horizon.xid::text AS horizon,
    (SELECT json_agg(entry) FROM change_log.entries entry
     WHERE xid BETWEEN $next::xid8 AND pg_snapshot_xmax(pg_current_snapshot())
       OR xid = ANY($underWay::xid8[])) AS entries
  FROM change_log.horizon`;

class RecentChanges {
  /** The moment up to which the log has been read. */
  now = null;
  #horizon = 0;
  #byAudience = new Map();
  /** Sets by audience. An EventEmitter would search thousands of listeners to remove one. */
  #listeners = new Map();
  #reading = Promise.resolve();
  #nextRead = null;
  #timer = null;
  /** How many notifications could be about a caller, and how many of those the log was read after. */
  #aboutCallers = { heard: 0, read: 0 };
  #stopListening = listen(CHANNEL, (notice) => {
    if (!notice || ABOUT_CALLERS.includes(notice.payload)) this.#aboutCallers.heard += 1;
    this.#readIn(GATHER_MS);
  });

  /** Whether a change that could alter a caller has been heard of, and not yet read. */
  get lagsOnCallers() {
    return this.#aboutCallers.read < this.#aboutCallers.heard;
  }

  /** Resolves once all that was committed before the call has been read. */
  catchUp() {
    this.#nextRead ??= this.#reading.then(() => {
      this.#nextRead = null;
      // The embedded database's notification arrives in the scope of the transaction that sent it.
      const read = transactionScope.run(() => this.#read());
      this.#reading = read.catch(() => this.#readIn(RETRY_MS));
      return read;
    });
    return this.#nextRead;
  }

  #readIn(ms) {
    if (!this.#stopListening) return;
    this.#timer ??= setTimeout(() => {
      this.#timer = null;
      this.catchUp().catch((err) => logger.warn({ err }, "could not read the change log"));
    }, ms);
  }

  async #read() {
    const { next = 0, underWay = [] } = this.now ?? {};
    const { heard } = this.#aboutCallers;
    const { snapshot, horizon, entries } = await db.row(UNSEEN, { next, underWay });
    this.now = new Moment(snapshot);
    this.#aboutCallers.read = heard;
    if (Number(horizon) > this.#horizon) this.#forgetUpTo(Number(horizon));
    const told = new Set();
    for (const { audience, xid, kind, ids } of entries ?? []) {
      if (!this.#byAudience.has(audience)) this.#byAudience.set(audience, []);
      this.#byAudience.get(audience).push({ xid: Number(xid), kind, ids });
      told.add(audience);
    }
    for (const audience of told) this.#listeners.get(audience)?.forEach((listener) => listener());
  }

  #forgetUpTo(horizon) {
    this.#horizon = horizon;
    for (const [audience, entries] of this.#byAudience) {
      const kept = entries.filter(({ xid }) => xid > horizon);
      if (kept.length > 0) this.#byAudience.set(audience, kept);
      else this.#byAudience.delete(audience);
    }
  }

  /** What these audiences have been told since `moment`, or null if the log cannot say. */
  since(moment, audiences) {
    if (moment === this.now) return [];
    if (moment.next > this.now.next || !moment.hasSeenUpTo(this.#horizon, this.now)) return null;
    return audiences.flatMap(
      (audience) => this.#byAudience.get(audience)?.filter(({ xid }) => !moment.hasSeen(xid)) ?? [],
    );
  }

  /** Calls `listener` when one of these audiences is told something. Gives the function to stop. */
  watch(audiences, listener) {
    const sets = audiences.map((audience) => {
      if (!this.#listeners.has(audience)) this.#listeners.set(audience, new Set());
      return this.#listeners.get(audience).add(listener);
    });
    return () => sets.forEach((set) => set.delete(listener));
  }

  async close() {
    const stopListening = this.#stopListening;
    this.#stopListening = null;
    clearTimeout(this.#timer);
    await Promise.allSettled([stopListening(), this.#nextRead, this.#reading]);
  }
}

module.exports = RecentChanges;
