// Hands a link to another app through the phone's share sheet.

import { Share } from "react-native";

export async function shareLink(url) {
  await Share.share({ message: url });
  return "shared";
}
