// Lets the user choose a CSV or XLSX file, and passes its text to `onText`.

import { useMutation } from "@tanstack/react-query";
import { LIMITS } from "handover-rules/limits";
import sendList from "../../services/api/sendList";
import { readPickedText } from "../../services/device/pickedText";
import { pickList } from "../../services/device/pickFiles";

const PLAIN_TEXT = /\.(csv|tsv|txt)$/i;

/** The server reads whatever is not plainly text, or says why it cannot. */
async function chooseText() {
  const picked = await pickList();
  if (!picked) return null;
  if (!PLAIN_TEXT.test(picked.name)) {
    const { text } = await sendList("/lists/read", {}, picked);
    if (!text.trim()) throw new Error("That file is empty.");
    return text;
  }
  if (picked.size > LIMITS.bodyBytes) throw new Error("That file is over the limit of 1 MB.");
  return readPickedText(picked);
}

export default function useListFile(onText) {
  const { mutate, error, reset, isPending } = useMutation({
    mutationFn: chooseText,
    onSuccess: (text) => text !== null && onText(text),
  });
  return { choose: mutate, error, reset, reading: isPending };
}
