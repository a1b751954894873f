// Hands files to other apps through the phone's share sheet.

import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const IOS_TYPES = {
  "text/csv": "public.comma-separated-values-text",
  "text/calendar": "com.apple.ical.ics",
  "application/pdf": "com.adobe.pdf",
};

export const shareFile = (uri, mimeType) => shareAsync(uri, { mimeType, UTI: IOS_TYPES[mimeType] });

/** `text` is a string, or its bytes. */
export async function shareText({ filename, text, mimeType = "text/csv" }) {
  const file = new File(Paths.cache, filename);
  file.create({ overwrite: true });
  file.write(text);
  await shareFile(file.uri, mimeType);
}
