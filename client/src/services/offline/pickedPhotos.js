// From the camera or the library to lasting storage.

import AsyncStorage from "@react-native-async-storage/async-storage";
import { t } from "handover-rules/language";
import { LIMITS } from "handover-rules/limits";
import { choosePictures, compressPicture, recoverPictures, takePicture } from "../device/camera";
import { storePhoto } from "./storedPhotos";

// Android may close the app while the camera is open. This record says whose pictures then come
// back, and on which screen: `{ accountId, pickerId, route }`.
const OPEN_PICKER = "open-picker";

const note = (picker) => AsyncStorage.setItem(OPEN_PICKER, JSON.stringify(picker));

/** More than one after a double tap, whose second picker answers at once. */
let opened = 0;

async function whileNoting(picker, pick) {
  opened += 1;
  // Not awaited: a browser opens its file chooser only straight after a tap.
  const noted = Promise.allSettled([note(picker)]);
  try {
    return await pick();
  } finally {
    await noted;
    opened -= 1;
    if (opened === 0) await AsyncStorage.removeItem(OPEN_PICKER);
  }
}

async function interruptedPicker(accountId) {
  const picker = JSON.parse(await AsyncStorage.getItem(OPEN_PICKER));
  return picker?.accountId === accountId ? picker : {};
}

/** Gives null when the camera is not allowed. */
export const fromCamera = (picker) => whileNoting(picker, takePicture);

export const fromLibrary = (picker, limit) => whileNoting(picker, () => choosePictures(limit));

/** The screen whose picker was open when the app was closed. It is given once. */
export async function takeInterruptedRoute(accountId) {
  const { route, ...picker } = await interruptedPicker(accountId);
  if (route) await note(picker);
  return route;
}

/** Gives null unless this picker was open when the app was closed. */
export async function fromInterruptedPicker(accountId, pickerId) {
  if ((await interruptedPicker(accountId)).pickerId !== pickerId) return null;
  await AsyncStorage.removeItem(OPEN_PICKER);
  return recoverPictures();
}

/** The server converts these. */
const isSendableHeic = ({ fileName, fileSize }) =>
  /\.hei[cf]$/i.test(fileName) && fileSize <= LIMITS.imageBytes;

/** Compresses and stores one picture. What it throws can be shown to the user. */
export async function keepPicture(picture) {
  const jpeg = await compressPicture(picture).catch(() => {
    if (isSendableHeic(picture)) return null;
    throw new Error(t("That file is not a photo that can be used. Choose another."));
  });
  return (jpeg ? storePhoto(jpeg) : storePhoto(picture.uri, "heic")).catch(() => {
    throw new Error(t("There is no room to keep that photo. Free up some storage and try again."));
  });
}
