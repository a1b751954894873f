// One account's outbox. Every lodge, and every move on one defect, is saved here first and
// leaves only when the server has acknowledged it or the user has given it up.

import { focusManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { msg, t } from "handover-rules/language";
import { joinOtherTabs } from "../device/tabs";
import { keepReply, refreshReads } from "./cachedReplies";
import { noteFailure, noteServerAnswered, onChanceToSend } from "./connection";
import deliver, { isRefusal } from "./deliver";
import {
  localNamesOf,
  newEntry,
  withChange,
  withEntry,
  withoutEntry,
  withRefusal,
} from "./entries";
import OutboxSender from "./OutboxSender";
import OutboxStore from "./OutboxStore";
import { cacheUploadedPhoto } from "./photoCache";
import { releasePhotos } from "./storedPhotos";

const ANSWER_WAIT_MS = 5000;
const NOT_SAVED = msg("This device could not save that. Free up some storage, then try again.");
const JOB_GONE = msg("This job is no longer assigned to you.");

export default class Outbox {
  listeners = new Set();
  snapshot = { queues: new Map(), progress: null, failure: null };
  tabs = null;
  /** How many calls of `moveAll` on several subjects are under way. */
  batches = 0;
  /** The ids of the entries whose answer a screen is waiting for. */
  awaited = new Set();

  constructor({ id, role }, queryClient) {
    this.userId = id;
    this.role = role;
    this.queryClient = queryClient;
    this.store = new OutboxStore(id, (defectId) => {
      if (defectId) this.tabs?.tell({ defectId });
      this.publish();
    });
    this.sender = new OutboxSender(this.store, {
      send: (entry) => this.send(entry),
      onProgress: () => this.publish(),
      onSent: () => {
        this.tabs.tell({ sent: true });
        refreshReads(queryClient);
      },
    });
  }

  load = () => this.store.load();

  /** Starts sending, and gives the function that stops it. */
  start() {
    this.tabs = joinOtherTabs(this.store.prefix, (message) => this.hear(message));
    const stopListening = onChanceToSend(this.sender.wake);
    // An app that is being left may not be opened again for days.
    const stopWatchingFocus = focusManager.subscribe((inFront) => {
      if (inFront) return;
      this.sender.endPauses();
      this.sender.wake();
    });
    this.sender.start();
    return () => {
      stopWatchingFocus();
      this.sender.stop();
      stopListening();
      this.tabs.leave();
    };
  }

  subscribe = (listener) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** `queues` by defect id, the `progress` of a run under way, and why the last one failed. */
  getSnapshot = () => this.snapshot;

  /**
   * Queues a new defect. Its id is the caller's, so that submitting twice lodges once.
   * @param {object} request the body of POST /defects, with `photos` in place of `photoKeys`
   * @param {object} shown the rest of the row that stands for it until it is sent
   */
  lodge = async ({ id, ...request }, shown) => {
    await this.add(newEntry(id, { id, ...request, ...shown }, "lodge", request, shown));
  };

  /**
   * Queues a move on a defect or job, as the user sees it now.
   * @param {object} [request] the move's fields, with `photos` in place of `photoKeys`
   * @param {boolean} [options.wait] wait briefly for the server, and throw its refusal
   * @returns {Promise<boolean>} whether the server is known to have it
   */
  move = async (subject, action, request = {}, { shown, wait = false } = {}) => {
    const entry = await this.addMove(subject, action, request, { shown });
    return wait && entry ? this.answerTo(entry) : false;
  };

  /** Queues an entry that is not about one defect. `wait` is as for `move`. */
  queue = async (entry, { wait = false } = {}) => {
    await this.add(entry);
    return wait && this.answerTo(entry);
  };

  /**
   * Queues one move on each subject. Screens and the sender learn of them once, at the end.
   * @param {boolean} [options.undoable] keep them back for a few seconds, for `undo`
   * @returns {Promise<object[]>} their entries. One that only changed an unsent lodge has none.
   */
  moveAll = async (subjects, action, request = {}, options = {}) => {
    // Single moves that overlap, as in triage, must not keep each other from the screens.
    const held = subjects.length > 1 ? 1 : 0;
    this.batches += held;
    try {
      const entries = [];
      for (const each of subjects) entries.push(await this.addMove(each, action, request, options));
      return entries.filter(Boolean);
    } finally {
      this.batches -= held;
      this.publish();
      this.sender.wake();
    }
  };

  /** Takes entries back, and says whether it could: the server may have one that was posted. */
  undo = async (entries) => {
    let undone = true;
    for (const { id, defectId } of entries) {
      await this.edit(defectId, (queue) => {
        if (queue.some((entry) => entry.id === id && !entry.posted)) return withoutEntry(queue, id);
        undone = false;
        return queue;
      });
    }
    return undone;
  };

  /**
   * Calls `listener` once, when the server has answered all these entries, with the first refusal
   * if there was one. Gives the function that stops waiting.
   */
  whenAnswered = (entries, listener) => {
    const stored = ({ id, defectId }) =>
      this.store.queues.get(defectId)?.find((entry) => entry.id === id);
    const check = () => {
      const left = entries.map(stored).filter(Boolean);
      if (left.some((entry) => !entry.refusal)) return;
      stop();
      if (this.sender.active) listener(left[0]?.refusal);
    };
    const stop = this.subscribe(check);
    check();
    return stop;
  };

  /** Gives up a refused entry, and deletes its photos. */
  dismiss = ({ id, defectId }) => this.edit(defectId, (queue) => withoutEntry(queue, id));

  /** Offers a refused entry to the server again. */
  resend = async ({ id, defectId }) => {
    await this.edit(defectId, (queue) => withChange(queue, id, ({ refusal, ...entry }) => entry));
    await this.sendNow();
  };

  sendNow = () => {
    this.sender.endPauses();
    return this.sender.run();
  };

  addMove(subject, action, request, { shown, undoable }) {
    const needsStart = action === "markDone" && subject.status === "assigned";
    // Whoever starts a job that names no worker has taken it.
    const starter = { actorId: this.userId };
    return this.add(
      {
        ...newEntry(randomUUID(), subject, action, request, action === "start" ? starter : shown),
        undoable,
      },
      needsStart && newEntry(randomUUID(), subject, "start", {}, starter),
    );
  }

  async add(entry, start) {
    const { after } = await this.edit(entry.defectId, (queue) => {
      const started = queue.some(
        ({ action, round, refusal }) => action === "start" && round === entry.round && !refusal,
      );
      return withEntry(start && !started ? withEntry(queue, start) : queue, entry);
    }).catch((cause) => {
      throw new Error(t(NOT_SAVED), { cause });
    });
    if (this.batches === 0) this.sender.wake();
    return after.findLast(({ action }) => action === entry.action);
  }

  /** Changes a queue, and deletes the photos that it has let go of. */
  async edit(defectId, change) {
    const { before, after } = await this.store.edit(defectId, change);
    const kept = localNamesOf(after);
    // The sweep at the next start takes any photo that cannot be deleted now.
    await Promise.allSettled([
      releasePhotos(localNamesOf(before).filter((name) => !kept.includes(name))),
    ]);
    return { after };
  }

  async answerTo({ id, defectId }) {
    const stored = () => this.store.queues.get(defectId)?.find((entry) => entry.id === id);
    this.awaited.add(id);
    await new Promise((resolve) => {
      const finish = () => {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      };
      const check = () => (!stored() || stored().refusal || !this.sender.running) && finish();
      const timer = setTimeout(finish, ANSWER_WAIT_MS);
      const unsubscribe = this.subscribe(check);
      check();
    });
    this.awaited.delete(id);
    const refusal = stored()?.refusal;
    if (!refusal) return !stored();
    // The form that is waiting shows the reason and still holds the photos.
    await this.store.edit(defectId, (queue) => withoutEntry(queue, id));
    throw Object.assign(new Error(refusal.message), { code: refusal.code });
  }

  async send({ id, defectId }) {
    try {
      const sent = await deliver(
        this.store,
        { id, defectId },
        { mayGoOn: () => this.sender.active, isAwaited: () => this.awaited.has(id) },
      );
      if (sent) await this.acknowledge(sent);
    } catch (error) {
      noteFailure(error);
      // After sign-out the answer was to nobody, or to the next account.
      if (!isRefusal(error) || !this.sender.active) throw error;
      const jobGone = this.role === "contractor" && error.code === "notFound";
      if (jobGone) await this.takeReply(defectId, { job: null });
      const refusal = { code: error.code, message: jobGone ? t(JOB_GONE) : error.message };
      await this.edit(defectId, (queue) => withRefusal(queue, id, refusal));
    }
  }

  async acknowledge({ entry: { id, defectId, photos = [] }, reply }) {
    noteServerAnswered();
    if (this.sender.active) {
      const uploaded = reply.job === null ? [] : photos.filter((photo) => photo.localName);
      await Promise.allSettled(uploaded.map(cacheUploadedPhoto));
      if (!reply.inspection) await this.takeReply(defectId, reply);
    }
    await this.edit(defectId, (queue) => withoutEntry(queue, id));
  }

  takeReply(defectId, reply) {
    this.tabs.tell({ defectId, reply });
    return keepReply(this.queryClient, defectId, reply);
  }

  /** Follows what another tab has done, in the order that it did it. */
  hear({ defectId, reply, sent }) {
    this.heard = Promise.allSettled([this.heard]).then(async () => {
      if (sent) refreshReads(this.queryClient);
      else if (reply) await keepReply(this.queryClient, defectId, reply);
      else await this.store.reload(defectId).then(this.sender.wake);
    });
  }

  publish() {
    if (this.batches > 0) return;
    const { progress, failure } = this.sender;
    this.snapshot = { queues: this.store.queues, progress, failure };
    this.listeners.forEach((listener) => listener());
  }
}
