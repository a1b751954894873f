// The long poll that tells an open app which of the things that it may see have changed. While
// nothing changes, neither a waiting poll nor the one that follows it makes a query.

const db = require("../../database");
const { audiencesOf } = require("../../database/changeLog/audiences");
const { MOST_LISTED } = require("../../database/changeLog/schema");
const KnownCallers = require("./KnownCallers");
const Moment = require("./Moment");
const RecentChanges = require("./RecentChanges");

const EVERYTHING = { kind: "all" };

const isAboutAccess = ({ kind }) => kind === "access";

function listed(entries) {
  if (!entries) return [EVERYTHING];
  const changes = new Map();
  for (const { kind, ids } of entries) {
    for (const id of ids ?? [undefined]) changes.set(`${kind} ${id}`, { kind, id });
  }
  const all = [...changes.values()];
  return all.length > MOST_LISTED ? [EVERYTHING, ...all.filter(isAboutAccess)] : all;
}

/** Quiet polls end together, a little early, which costs less than waking up for each. */
function waitInMs(seconds) {
  const ms = seconds * 1000;
  return ms - (Date.now() % (ms / 25));
}

class ChangeFeed {
  static #current = null;

  #recent = new RecentChanges();
  callers = new KnownCallers(this.#recent);
  #waits = new Set();
  #stopped = false;

  /** The feed of the open database. */
  static get current() {
    if (!ChangeFeed.#current) {
      const feed = (ChangeFeed.#current = new ChangeFeed());
      db.beforeClose(() => {
        ChangeFeed.#current = null;
        feed.stopWaiting();
        return feed.#recent.close();
      });
    }
    return ChangeFeed.#current;
  }

  async cursorNow() {
    await this.#recent.catchUp();
    return this.#recent.now.cursor;
  }

  /**
   * What has changed since `cursor`, waiting up to `wait` seconds for something to.
   * @param {EventEmitter} reply its "close" ends the wait
   */
  async poll({ sessionId }, { cursor, wait, ...wishes }, reply) {
    const moment = cursor && Moment.ofCursor(cursor);
    const atOnce = !moment || wait === 0;
    // A cursor from another process can be ahead of this one.
    if (atOnce || moment.next > this.#recent.now.next) await this.#recent.catchUp();
    const audiences = async () => audiencesOf(await this.callers.asLogged(sessionId), wishes);
    const answerFor = (told) => ({
      cursor: this.#recent.now.cursor,
      changes: moment ? listed(this.#recent.since(moment, told)) : [],
    });

    const mine = await audiences();
    const answer = answerFor(mine);
    if (atOnce || answer.changes.length > 0 || this.#stopped) return answer;
    await this.#waitForNews(mine, wait, reply);
    return answerFor(await audiences());
  }

  #waitForNews(audiences, seconds, reply) {
    return new Promise((resolve) => {
      const end = () => {
        clearTimeout(timer);
        stopWatching();
        reply.off("close", end);
        this.#waits.delete(end);
        resolve();
      };
      const timer = setTimeout(end, waitInMs(seconds));
      const stopWatching = this.#recent.watch(audiences, end);
      reply.on("close", end);
      this.#waits.add(end);
    });
  }

  /** Answers every poll at once from now on, so that none holds up a shutdown. */
  stopWaiting() {
    this.#stopped = true;
    for (const end of this.#waits) end();
  }
}

module.exports = ChangeFeed;
