// Staff put the note that the contractor reads in their own words.

import NoteModal from "../defects/NoteModal";

export default function RewordModal({ defect, shownNote, onClose }) {
  return (
    <NoteModal
      defect={defect}
      action="reword"
      title="Reword the note"
      intro="The contractor reads this in place of the note as lodged, which stays on the case."
      field={{ label: "Note for the contractor", initial: shownNote, required: true }}
      submit={{ action: "Save note" }}
      success="Note reworded"
      onQueued={onClose}
      onDismiss={onClose}
    />
  );
}
