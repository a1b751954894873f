// Photos that the server does not have yet. A file stays while an outbox entry or a draft names it.

import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { MS_PER_DAY } from "handover-rules/dates";
import { openFolder } from "../device/files";
import { shareFile } from "../device/share";

export const unsentPhotos = openFolder("unsent-photos");

/** Copies a picture out of the picker's cache, which the system empties, and gives its photo. */
export async function storePhoto(uri, format = "jpg") {
  const localName = `${randomUUID()}.${format}`;
  await unsentPhotos.copyIn(localName, uri);
  return { localName };
}

/** A HEIC that this device cannot decode is sent as it is, and can be shown only afterwards. */
export const isUndecoded = (photo) => Boolean(photo?.localName?.endsWith(".heic"));

/** Hands a copy to the user: through the share sheet on a phone, as a download in a browser. */
export const saveStoredPhoto = async ({ localName }) =>
  shareFile(await unsentPhotos.uriOf(localName), "image/jpeg", localName);

/** Deletes those of these files that no stored record, of any account, still names. */
export async function releasePhotos(localNames) {
  if (localNames.length === 0) return;
  const records = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const stored = records.map(([, text]) => text).join();
  for (const name of localNames) {
    if (!stored.includes(name)) await unsentPhotos.remove(name);
  }
}

/** Deletes photos left by abandoned forms. A recent one may be in a form that is open now. */
export async function sweepStoredPhotos() {
  const files = await unsentPhotos.list();
  const old = files.filter(({ savedAt }) => savedAt < Date.now() - MS_PER_DAY);
  await releasePhotos(old.map(({ name }) => name));
}
