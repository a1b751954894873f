// Choosing files by their names, which a phone's photo library does not keep.

import { getDocumentAsync } from "expo-document-picker";
import { t } from "handover-rules/language";
import { LIMITS } from "handover-rules/limits";
import { Image, Platform } from "react-native";

// Android can read the file where it is, and in Expo Go may not read the picker's copy.
const PICKING = { base64: false, copyToCacheDirectory: Platform.OS !== "android" };

/** A CSV or XLSX file, if one is chosen. Any may be, since devices give them many different types. */
export async function pickList() {
  const [picked] = (await getDocumentAsync(PICKING)).assets ?? [];
  if (picked?.size > LIMITS.workbookBytes) {
    throw new Error(t("That file is over the limit of 100 MB. Split it in two."));
  }
  return picked;
}

/** Any number of photos, as `{ uri, fileName, fileSize }`. */
export async function pickNamedPhotos() {
  const type = Platform.OS === "web" ? ["image/*", ".heic", ".heif"] : "image/*";
  const { assets } = await getDocumentAsync({ ...PICKING, type, multiple: true });
  return (assets ?? []).map(({ uri, name, size }) => ({ uri, fileName: name, fileSize: size }));
}

/** With the `width` and `height` that a phone needs in order to shrink it. */
export async function measured(picture) {
  if (Platform.OS === "web") return picture;
  return { ...picture, ...(await Image.getSize(picture.uri).catch(() => null)) };
}
