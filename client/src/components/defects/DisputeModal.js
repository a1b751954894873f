// An owner disputes a closure by staff, or says that a repair they accepted has failed.

import { wasClosedByStaff } from "./ClosureCard";
import NoteModal from "./NoteModal";

export default function DisputeModal({ defect, onClose }) {
  const byStaff = wasClosedByStaff(defect);
  return (
    <NoteModal
      defect={defect}
      action="dispute"
      title={byStaff ? "Dispute this closure" : "The repair has failed"}
      intro="The case stays closed until your managing agent reopens it, or says why not."
      field={{
        required: true,
        label: byStaff ? "Why should it be reopened?" : "What has gone wrong?",
        hint: "Your managing agent reads this. The contractor does not.",
      }}
      photosLabel="Photos (optional)"
      submit={{ action: "Send dispute" }}
      success="Dispute sent"
      onQueued={onClose}
      onDismiss={onClose}
    />
  );
}
