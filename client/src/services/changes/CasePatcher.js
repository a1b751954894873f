// An owner's and a contractor's device holds all their cases. When a few change, this fetches just
// those and writes them into the lists.

import { fetchDefect } from "../api/defects";
import { fetchJobs } from "../api/jobs";
import { queryKeys } from "../api/queryKeys";
import { forgetDefect, keepDefect } from "../offline/cachedDefects";
import { keepJobs } from "../offline/cachedJobs";
import { noteFailure } from "../offline/connection";
import Pacer from "./Pacer";

/** Long enough for the feed to have reported the user's own move, so that one fetch serves both. */
const RECHECK_MS = 1000;

const unlessGone = (error) => (error.status === 404 ? null : Promise.reject(error));

const BY_ROLE = {
  owner: {
    most: 10,
    fetch: (ids) => Promise.all(ids.map((id) => fetchDefect(id).catch(unlessGone))),
    keep(queryClient, ids, defects) {
      for (const id of ids) {
        const defect = defects.find((each) => each?.id === id);
        if (defect) keepDefect(queryClient, defect);
        else forgetDefect(queryClient, id);
      }
    },
  },
  contractor: {
    most: 100,
    fetch: (ids) => fetchJobs({ ids: ids.join(), limit: ids.length }),
    keep(queryClient, ids, fresh) {
      const kept = keepJobs(queryClient, ids, fresh);
      // Only the server knows where a job belongs among the pages of closed ones.
      if (fresh.jobs.some(({ status }) => status === "closed")) {
        queryClient.invalidateQueries({ queryKey: queryKeys.jobList({ status: "closed" }) });
      }
      return kept;
    },
  },
};

export const isPatched = (query) => Boolean(query.meta?.patchedInFull);

export default class CasePatcher {
  #queryClient;
  #source;
  #changed = new Set();
  /** Cases for which the outbox has had a reply since the fetch under way began. */
  #overtaken = new Set();
  #pacer = new Pacer(() => this.#patch());
  #recheck = null;

  constructor(queryClient, role) {
    this.#queryClient = queryClient;
    this.#source = BY_ROLE[role];
  }

  /** Gives back the ids that it will not patch: all, if there are too many or the user is staff. */
  take(ids) {
    const all = new Set([...this.#changed, ...ids]);
    const fits = all.size <= this.#source?.most;
    this.#changed = fits ? all : new Set();
    if (this.#changed.size > 0) this.#pacer.ask();
    return fits ? [] : [...all];
  }

  /** A reply and a fetch can arrive in either order, so after a reply the case is fetched anew. */
  afterReply(id) {
    if (!this.#source) return;
    this.#overtaken.add(id);
    this.#changed.add(id);
    clearTimeout(this.#recheck);
    this.#recheck = setTimeout(() => this.#pacer.ask(), RECHECK_MS);
  }

  async #patch() {
    const ids = [...this.#changed].slice(0, this.#source.most);
    if (ids.length === 0) return;
    ids.forEach((id) => this.#changed.delete(id));
    // A list that began to load before the change would land after the patch and undo it.
    const loading = this.#queryClient
      .getQueryCache()
      .findAll({ predicate: isPatched, fetchStatus: "fetching" });
    await Promise.allSettled(loading.map((query) => query.promise));

    this.#overtaken.clear();
    try {
      const fetched = await this.#source?.fetch(ids);
      const current = ids.filter((id) => !this.#overtaken.has(id));
      await this.#source?.keep(this.#queryClient, current, fetched);
      if (this.#source && this.#changed.size > 0) this.#pacer.ask();
    } catch (error) {
      // They are fetched again with the feed's next answer.
      ids.forEach((id) => this.#changed.add(id));
      noteFailure(error);
    }
  }

  stop() {
    this.#source = null;
    this.#pacer.stop();
    clearTimeout(this.#recheck);
  }
}
