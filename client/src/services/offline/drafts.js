// What a user has entered in a form and not yet submitted, kept for one account.

import AsyncStorage from "@react-native-async-storage/async-storage";

const VERSION = 1;

const keyOf = (accountId, name) => `draft:${accountId}:${name}`;

/** Gives undefined when there is none. */
export async function readDraft(accountId, name) {
  const record = JSON.parse(await AsyncStorage.getItem(keyOf(accountId, name)));
  return record?.v === VERSION ? record.value : undefined;
}

export const writeDraft = (accountId, name, value) =>
  AsyncStorage.setItem(keyOf(accountId, name), JSON.stringify({ v: VERSION, value }));

export const removeDraft = (accountId, name) => AsyncStorage.removeItem(keyOf(accountId, name));

export async function removeAllDrafts(accountId) {
  const keys = await AsyncStorage.getAllKeys();
  const drafts = keys.filter((key) => key.startsWith(keyOf(accountId, "")));
  if (drafts.length > 0) await AsyncStorage.multiRemove(drafts);
}
