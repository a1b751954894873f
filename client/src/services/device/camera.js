// The camera and the photo library. Each call gives pictures as `{ uri, width, height }`.

import { reloadAppAsync } from "expo";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { LIMITS } from "handover-rules/limits";

const JPEG_QUALITY = 0.8;
const DOUBLE_TAP_MS = 2000;

/** When each picker that has not answered was opened. */
const unanswered = new Set();

/**
 * If Android drops a picker's answer, the library takes it to be open still, and says "cancelled"
 * to every later one until the app starts again.
 */
async function picturesFrom(launch) {
  const opening = { at: Date.now() };
  unanswered.add(opening);
  const { assets } = await launch.finally(() => unanswered.delete(opening));
  if (!assets && [...unanswered].some(({ at }) => at < opening.at - DOUBLE_TAP_MS)) {
    throw Object.assign(new Error("An earlier picker has not answered."), { code: "pickerStuck" });
  }
  return assets ?? [];
}

export const freePicker = () => reloadAppAsync("The image picker is stuck");

/** Gives null when the user has not allowed the camera. */
export async function takePicture() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return null;
  return picturesFrom(ImagePicker.launchCameraAsync({ mediaTypes: ["images"] }));
}

/** The system's own picker needs no permission. */
export function choosePictures(limit) {
  return picturesFrom(
    ImagePicker.launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    }),
  );
}

/** Pictures that came back after Android closed the screen. None do if it killed the process. */
export async function recoverPictures() {
  const result = await ImagePicker.getPendingResultAsync();
  return result?.assets ?? [];
}

/** The URI of a JPEG copy that fits the size limit. This also converts HEIC. */
export async function compressPicture({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LIMITS.photoEdge) {
    context.resize({ [width >= height ? "width" : "height"]: LIMITS.photoEdge });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return saved.uri;
}
