// One account's drafts in AsyncStorage, one record a form, with a copy in memory that every
// screen and browser tab shares: a Map from each draft's name to the draft.

import AsyncStorage from "@react-native-async-storage/async-storage";
import { joinOtherTabs } from "../device/tabs";
import { draftOfText, textOfDraft } from "./drafts";

export default class DraftStore {
  drafts = new Map();
  listeners = new Set();

  constructor(accountId) {
    this.prefix = `draft:${accountId}:`;
  }

  getSnapshot = () => this.drafts;

  subscribe = (listener) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  show(name, draft) {
    this.drafts = new Map(this.drafts);
    if (draft) this.drafts.set(name, draft);
    else this.drafts.delete(name);
    this.listeners.forEach((listener) => listener());
  }

  async storedKeys() {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
  }

  async load() {
    for (const key of await this.storedKeys()) {
      const name = key.slice(this.prefix.length);
      this.show(name, draftOfText(name, await AsyncStorage.getItem(key)));
    }
  }

  /** Follows the other tabs, until the function that it gives is called. */
  start() {
    this.tabs = joinOtherTabs(this.prefix, ({ name, text }) =>
      this.show(name, draftOfText(name, text)),
    );
    return this.tabs.leave;
  }

  /** With no draft, it removes one. A full device cannot keep a draft, but memory still holds it. */
  async write(name, draft) {
    const key = `${this.prefix}${name}`;
    const text = draft && textOfDraft(draft);
    this.show(name, draft);
    this.tabs?.tell({ name, text });
    await Promise.allSettled([
      text ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key),
    ]);
  }

  remove = (name) => this.write(name);

  async removeAll() {
    for (const key of await this.storedKeys()) await this.remove(key.slice(this.prefix.length));
  }
}

/** The drafts that a user would miss, each with its `name`. */
export const unfinishedIn = (drafts) =>
  [...drafts].filter(([, { about }]) => about).map(([name, draft]) => ({ name, ...draft }));
