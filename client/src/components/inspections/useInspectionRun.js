// A joint inspection under way. It is a draft until the server has it, so a restart loses nothing.

import { randomUUID } from "expo-crypto";
import { defectsToAsk, markStands } from "handover-rules/inspections";
import { signInspection } from "../../services/api/inspections";
import { uploadPhoto } from "../../services/api/media";
import { compressPicture } from "../../services/device/camera";
import { storePhoto, unsentPhotos } from "../../services/offline/storedPhotos";
import { useBookingChange } from "../../hooks/bookingChanges";
import { useInspections } from "../../hooks/bookingQueries";
import useDraft from "../../hooks/useDraft";

// `marks` is keyed by defect. `settled` is the list as it stood on reaching the signature step.
const BLANK = { id: null, marks: {}, settled: null, signerName: "", signature: null };

async function uploadSignature(dataUrl) {
  const { localName } = await storePhoto(await compressPicture({ uri: dataUrl }));
  return uploadPhoto(await unsentPhotos.formPart(localName)).finally(() =>
    unsentPhotos.remove(localName),
  );
}

function withMarks(draft, defects, fields) {
  const marks = { ...draft.marks };
  let { signature } = draft;
  for (const defect of defects) {
    const { id: defectId, status, round } = defect;
    const earlier = marks[defectId];
    marks[defectId] = { note: "", ...earlier, ...fields, defectId, status, round };
    // The owner signed for the mark as it was, so reversing it needs a new signature.
    if (markStands(earlier, defect) && earlier.accepted !== marks[defectId].accepted)
      signature = null;
  }
  return { ...draft, marks, signature };
}

export default function useInspectionRun({ unitId, bookingId, defects }) {
  const { draft, setDraft, clearDraft, ready } = useDraft(`inspection:${unitId}`, BLANK);
  const { data: signed } = useInspections(unitId);
  const update = (fields) => setDraft((current) => ({ ...current, ...fields }));
  const unmarked = defectsToAsk(defects, Object.values(draft.marks));

  const submission = useBookingChange(async () =>
    signInspection({
      id: draft.id,
      unitId,
      bookingId,
      signerName: draft.signerName,
      signatureKey: await uploadSignature(draft.signature),
      marks: defects.map(({ id }) => draft.marks[id]),
    }),
  );
  // The second test finds a sign-off that the server kept although its reply was lost.
  const isSigned = submission.isSuccess || signed?.some(({ id }) => id === draft.id);
  const toAskAgain = draft.settled ? defectsToAsk(defects, draft.settled) : [];

  return {
    ready,
    defects,
    unmarked,
    submission,
    clearDraft,
    signerName: draft.signerName,
    signature: draft.signature,
    signedId: isSigned ? draft.id : null,
    signing: Boolean(draft.settled) && toAskAgain.length === 0 && unmarked.length === 0,
    /** The defects that arrived or changed after the signature step was reached, or null. */
    askedAgain: toAskAgain.length > 0 ? toAskAgain : null,

    markOf(defect) {
      const mark = draft.marks[defect.id];
      return markStands(mark, defect) ? { mark } : { changed: Boolean(mark) };
    },
    mark: (marked, fields) => setDraft((current) => withMarks(current, marked, fields)),
    startSigning() {
      submission.reset();
      const settled = defects.map(({ id, status, round }) => ({ defectId: id, status, round }));
      update({ id: draft.id ?? randomUUID(), settled });
    },
    stopSigning: () => update({ settled: null }),
    setSignerName: (signerName) => update({ signerName }),
    setSignature: (signature) => update({ signature }),
  };
}
