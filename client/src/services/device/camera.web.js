// The camera and the photo library in a browser. Each call gives pictures as `{ uri, fileName }`.

import { getDocumentAsync } from "expo-document-picker";
import { launchCameraAsync } from "expo-image-picker";
import { LIMITS } from "handover-rules/limits";
import { colors } from "../styles/tokens";

const JPEG_QUALITY = 0.8;

export async function takePicture() {
  const { assets } = await launchCameraAsync({ mediaTypes: ["images"] });
  return assets ?? [];
}

/** Windows gives a HEIC file no type, so the image picker would refuse it. */
export async function choosePictures(limit) {
  const type = ["image/*", ".heic", ".heif"];
  const { assets } = await getDocumentAsync({ type, multiple: limit > 1 });
  return (assets ?? []).map(({ uri, name, size }) => ({ uri, fileName: name, fileSize: size }));
}

/** A page that was discarded behind the camera is never given the picture. */
export const recoverPictures = async () => [];

export const freePicker = () => location.reload();

/**
 * The URI of a JPEG copy that fits the size limit. The canvas is never larger than that, since iOS
 * draws nothing on one of over 16.7 megapixels.
 */
export async function compressPicture({ uri }) {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, LIMITS.photoEdge / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [bitmap.width, bitmap.height].map(
    (side) => Math.round(side * scale) || 1,
  );
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const context = canvas.getContext("2d");
  // JPEG would turn what is transparent black.
  context.fillStyle = colors.white;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await new Promise((resolve) => canvas.toBlob(resolve, "image/jpeg", JPEG_QUALITY));
  return URL.createObjectURL(jpeg);
}
