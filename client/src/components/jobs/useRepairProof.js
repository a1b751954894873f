// The after photos and note that a contractor gathers for one job, until they mark it done.

import { noteProblem, photosProblem } from "handover-rules/inputs";
import { useState } from "react";
import useDraft from "../../hooks/useDraft";
import useOutbox from "../../hooks/useOutbox";
import usePhotoPicking from "../photos/usePhotoPicking";

const NOTHING = { photos: [], note: "" };

export const useProofDraft = (id) => useDraft(`done:${id}`, NOTHING);

/** Mount it once `saved`, the job's `useProofDraft`, is ready. */
export default function useRepairProof(job, saved) {
  const { draft, setDraft, clearDraft } = saved;
  const { move } = useOutbox();
  const [tried, setTried] = useState(false);
  const setPhotos = (photos) => setDraft((current) => ({ ...current, photos }));
  const picking = usePhotoPicking(`done:${job.id}`, draft.photos, setPhotos);
  const problems = {
    photos: photosProblem(draft.photos.length, "after"),
    note: noteProblem(draft.note),
  };

  /** @returns {Promise<boolean>} false when something is missing, which `problems` then says */
  async function markDone() {
    setTried(true);
    if (problems.photos || problems.note) return false;
    await move(job, "markDone", { photos: draft.photos, note: draft.note.trim() || undefined });
    await clearDraft();
    return true;
  }

  return {
    ...draft,
    picking,
    setPhotos,
    setNote: (note) => setDraft((current) => ({ ...current, note })),
    problems: { ...problems, photos: tried ? problems.photos : null },
    markDone,
  };
}
