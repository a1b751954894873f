// One account's outbox in AsyncStorage, one small record an entry, with a copy in memory for
// screens: a Map from each defect's id to its queue of entries.

import AsyncStorage from "@react-native-async-storage/async-storage";
import { withLock } from "../device/tabs";
import { ENTRY_VERSION } from "./entries";

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** A record that this release cannot read is left where it is, and holds up no other. */
async function readEntries(prefix) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  if (keys.length === 0) return [];
  const records = await AsyncStorage.multiGet(keys);
  return records
    .map(([, text]) => parse(text))
    .filter((entry) => entry?.v === ENTRY_VERSION)
    .sort((a, b) => a.order - b.order);
}

export default class OutboxStore {
  queues = new Map();

  /** `onChange(defectId)` follows each write; a reload from storage gives it no id. */
  constructor(accountId, onChange) {
    this.prefix = `outbox:${accountId}:`;
    this.onChange = onChange;
  }

  keyOf = ({ defectId, id }) => `${this.prefix}${defectId}:${id}`;

  /** Reads every queue from storage. */
  load() {
    return withLock(this.prefix, async () => {
      const queues = new Map();
      for (const entry of await readEntries(this.prefix)) {
        queues.set(entry.defectId, [...(queues.get(entry.defectId) ?? []), entry]);
      }
      this.queues = queues;
      this.onChange();
    });
  }

  /**
   * Replaces one defect's queue with `change(queue)`. It starts from what is stored, under a lock,
   * since the sender or another tab may have changed that.
   * @returns {Promise<{before: object[], after: object[]}>}
   */
  edit(defectId, change) {
    return withLock(this.prefix, async () => {
      const before = await readEntries(`${this.prefix}${defectId}:`);
      const after = change(before);
      const written = after.filter((entry) => !before.includes(entry));
      const removed = before.filter(({ id }) => !after.some((entry) => entry.id === id));
      if (written.length > 0) {
        await AsyncStorage.multiSet(
          written.map((each) => [this.keyOf(each), JSON.stringify(each)]),
        );
      }
      if (removed.length > 0) await AsyncStorage.multiRemove(removed.map(this.keyOf));

      this.queues = new Map(this.queues);
      if (after.length > 0) this.queues.set(defectId, after);
      else this.queues.delete(defectId);
      this.onChange(written.length + removed.length > 0 ? defectId : undefined);
      return { before, after };
    });
  }

  /** Reads one defect's queue again. */
  reload = (defectId) => this.edit(defectId, (queue) => queue);
}
