// A move that comes with a note, and perhaps photos. They are kept as a draft until it is queued.

import { useMutation } from "@tanstack/react-query";
import { noteProblem } from "handover-rules/inputs";
import { useState } from "react";
import useDraft from "../../hooks/useDraft";
import useOutbox from "../../hooks/useOutbox";

export default function useNoteForm(defect, action, { initialNote = "", required, onQueued }) {
  const { move } = useOutbox();
  const name = `${action}:${defect.id}:${defect.round}`;
  const { draft, setDraft, clearDraft, ready } = useDraft(name, { note: initialNote, photos: [] });
  const [tried, setTried] = useState(false);
  const problem = noteProblem(draft.note, { required: required && tried });

  const saving = useMutation({
    async mutationFn({ note, photos }) {
      await move(defect, action, { note: note.trim(), ...(photos.length > 0 && { photos }) });
      await clearDraft();
    },
    onSuccess: onQueued,
  });

  function submit() {
    setTried(true);
    if (!noteProblem(draft.note, { required })) saving.mutate(draft);
  }

  const change = (changes) => setDraft((current) => ({ ...current, ...changes }));
  return { ...draft, name, ready, problem, saving, change, submit };
}
