// The after photos and note that a contractor gathers for one job, until they mark it done.

import { noteProblem, photosProblem } from "handover-rules/inputs";
import { msg } from "handover-rules/language";
import useForm from "../../hooks/useForm";
import useOutbox from "../../hooks/useOutbox";
import caseDraft from "../caseParts/caseDraft";
import usePhotoPicking from "../photos/usePhotoPicking";

/** Gives a `useForm` form, with the `picking` of its photos. */
export default function useRepairProof(job, onDone) {
  const { moveAll } = useOutbox();
  const form = useForm({
    draft: caseDraft("done", job, msg("Proof of a repair")),
    initial: { photos: [], note: "" },
    check: ({ photos, note }) => ({
      photos: photosProblem(photos.length, "after"),
      note: noteProblem(note),
    }),
    save: ({ photos, note }) =>
      moveAll([job], "markDone", { photos, note: note.trim() || undefined }),
    onSaved: onDone,
  });
  return { ...form, picking: usePhotoPicking(form.photos("photos")) };
}
