// Sends a repair back, with a reason and any photos of what is still wrong.

import useNoteForm from "./useNoteForm";
import { titleOf } from "../caseParts/jobWords";
import PhotoPicker from "../photos/PhotoPicker";
import { useToast } from "../shared";
import NoteModal from "./NoteModal";

export default function RejectModal({ defect, onClose }) {
  const toast = useToast();
  const form = useNoteForm(defect, "reject", {
    required: true,
    onQueued() {
      toast("Repair rejected");
      onClose();
    },
  });
  return (
    <NoteModal
      form={form}
      title="Reject this repair"
      intro={`“${titleOf(defect)}” goes back to the contractor, with the same target date.`}
      field={{
        label: "What is still wrong?",
        hint: "The contractor sees this and your photos. Your name and contact details are hidden from the text.",
      }}
      submit={{ title: "Reject repair", variant: "danger" }}
      onDismiss={onClose}
    >
      <PhotoPicker
        label="Photos (optional)"
        pickerId={form.name}
        photos={form.photos}
        onChange={(photos) => form.change({ photos })}
      />
    </NoteModal>
  );
}
