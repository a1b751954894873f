// Lets the user choose a CSV file, and passes its text to `onText`.

import { useMutation } from "@tanstack/react-query";
import { getDocumentAsync } from "expo-document-picker";
import { LIMITS } from "handover-rules/limits";
import { readPickedText } from "../services/device/pickedText";

const WORKBOOK = /\.(xls[xmb]?|ods|numbers|pdf)$/i;

// Any file may be chosen, since phones and Windows give a CSV file many different types.
async function chooseText() {
  const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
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
