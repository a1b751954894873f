// Lets the user choose a CSV file, and passes its text to `onText`.

import { useMutation } from "@tanstack/react-query";
import { getDocumentAsync } from "expo-document-picker";
import { LIMITS } from "handover-rules/limits";
import { Platform } from "react-native";
import { readPickedText } from "../../services/device/pickedText";

const WORKBOOK = /\.(xls[xmb]?|ods|numbers|pdf)$/i;

// Android can read the file where it is, and in Expo Go may not read the picker's copy.
const PICKING = { base64: false, copyToCacheDirectory: Platform.OS !== "android" };

// Any file may be chosen, since phones and Windows give a CSV file many different types.
async function chooseText() {
  const [picked] = (await getDocumentAsync(PICKING)).assets ?? [];
  if (!picked) return null;
  if (WORKBOOK.test(picked.name)) {
    throw new Error("That is not a CSV file. Save it as CSV UTF-8, or copy its cells and paste.");
  }
  if (picked.size > LIMITS.bodyBytes) throw new Error("That file is over the limit of 1 MB.");
  return readPickedText(picked);
}

export default function useListFile(onText) {
  const { mutate, error, reset } = useMutation({
    mutationFn: chooseText,
    onSuccess: (text) => text !== null && onText(text),
  });
  return { choose: mutate, error, reset };
}
