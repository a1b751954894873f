// Sends a repair back, with a reason and any photos of what is still wrong.

import { titleOf } from "../caseParts/jobWords";
import NoteModal from "./NoteModal";

export default function RejectModal({ defect, onClose }) {
  return (
    <NoteModal
      defect={defect}
      action="reject"
      title="Reject this repair"
      intro={`“${titleOf(defect)}” goes back to the contractor, with the same target date.`}
      field={{
        required: true,
        label: "What is still wrong?",
        hint: "The contractor sees this and your photos. Your name and contact details are hidden from the text.",
      }}
      photosLabel="Photos (optional)"
      submit={{ action: "Reject repair", danger: true }}
      success="Repair rejected"
      onQueued={onClose}
      onDismiss={onClose}
    />
  );
}
