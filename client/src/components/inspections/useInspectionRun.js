// A joint inspection under way. Its marks are a draft, so a restart loses none. The signature is
// never part of the draft: it lasts only as long as the marks that it was drawn under are on screen.

import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { defectsToAsk, markStands } from "handover-rules/inspections";
import { useState } from "react";
import useDraft from "../../hooks/useDraft";
import { changedSince, marksToSign } from "./signedMarks";
import useQueueSigning from "./useQueueSigning";

// `marks` is keyed by defect.
const BLANK = { marks: {}, signerName: "" };

function withMarks(draft, defects, fields) {
  const marks = { ...draft.marks };
  for (const { id: defectId, status, round } of defects) {
    marks[defectId] = { note: "", ...marks[defectId], ...fields, defectId, status, round };
  }
  return { ...draft, marks };
}

/**
 * @param {string} run.subject the visit that the marks belong to
 * @param {object} run.query the unit's defects, with the outbox laid over them
 */
export default function useInspectionRun({ unit, bookingId, subject, query }) {
  const { defects } = query;
  const { draft, setDraft, clearDraft, restored } = useDraft(`inspection:${unit.id}`, BLANK, {
    subject,
    title: "Joint inspection",
    detail: unit.ref,
    route: { name: "InspectionRun", params: { unitId: unit.id, bookingId } },
  });
  const [toSign, setToSign] = useState(null);
  const queueSigning = useQueueSigning(unit);

  const sending = useMutation({
    async mutationFn({ wait, ...signing }) {
      await queueSigning({ bookingId, ...signing }, { wait });
      await clearDraft();
      return signing.id;
    },
    onError: () => void query.refetch(),
  });

  const changed = toSign ? changedSince(toSign, defects) : [];
  const listChanged = Boolean(toSign) && (changed.length > 0 || toSign.length !== defects.length);

  return {
    defects,
    restored,
    unmarked: defectsToAsk(defects, Object.values(draft.marks)),
    signerName: draft.signerName,
    signedId: sending.data,
    /** The marks on the signature step, or null while marking. Sending them changes the list itself. */
    toSign: sending.isPending || !listChanged ? toSign : null,
    listChanged,
    /** The defects that arrived or changed after the signature step was reached. */
    changed,
    /** The first release kept a signed inspection in its draft until it could be sent. */
    signedDraft: draft.signature ? draft : null,

    markOf(defect) {
      const mark = draft.marks[defect.id];
      return markStands(mark, defect) ? { mark } : { changed: Boolean(mark) };
    },
    mark: (marked, fields) => setDraft((current) => withMarks(current, marked, fields)),
    startAgain() {
      setToSign(null);
      clearDraft();
    },
    startSigning: () => setToSign(marksToSign(defects, draft.marks)),
    stopSigning: () => setToSign(null),
    setSignerName: (signerName) => setDraft((current) => ({ ...current, signerName })),
    send: (signing) => sending.mutateAsync({ id: randomUUID(), ...signing }),
  };
}
