// A photo's signed URL as a data URL, for a page that must hold its own pictures.

import { api } from "./http";
import { SERVER_URL } from "../device/serverUrl";

const readAsDataUrl = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

export async function fetchAsDataUrl(url, signal) {
  const options = { baseURL: SERVER_URL, anonymous: true, responseType: "blob", signal };
  const blob = await api.get(url, options);
  // Android's blobs carry no type. The server stores nothing but JPEG.
  return (await readAsDataUrl(blob)).replace(/^data:[^,]*/, "data:image/jpeg;base64");
}
