// Staff put the note that the contractor reads in their own words.

import useNoteForm from "../defects/useNoteForm";
import { useToast } from "../shared";
import NoteModal from "../defects/NoteModal";

export default function RewordModal({ defect, shownNote, onClose }) {
  const toast = useToast();
  const form = useNoteForm(defect, "reword", {
    initialNote: shownNote,
    required: true,
    onQueued() {
      toast("Note reworded");
      onClose();
    },
  });
  return (
    <NoteModal
      form={form}
      title="Reword the note"
      intro="The contractor reads this in place of the note as lodged, which stays on the case."
      field={{ label: "Note for the contractor" }}
      submit={{ title: "Save note" }}
      onDismiss={onClose}
    />
  );
}
