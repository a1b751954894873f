// The camera and the photo library. Each call gives pictures as `{ uri, width, height }`.

import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { LIMITS } from "handover-rules/limits";

const JPEG_QUALITY = 0.8;

/** Gives null when the user has not allowed the camera. */
export async function takePicture() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return null;
  const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: ["images"] });
  return assets ?? [];
}

/** The system's own picker needs no permission. Browsers ignore `limit`. */
export async function choosePictures(limit) {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  return assets ?? [];
}

/** Pictures that came back after Android had closed the app behind the camera. */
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
