// Sends a repair back, with a reason and any photos of what is still wrong.

import { msg, t } from "handover-rules/language";
import { titleOf } from "../caseParts/jobWords";
import NoteModal from "./NoteModal";

export default function RejectModal({ defect, onClose }) {
  return (
    <NoteModal
      defect={defect}
      action="reject"
      title={t("Reject this repair")}
      intro={t("“{item}” goes back to the contractor, with the same target date.", {
        item: titleOf(defect),
      })}
      field={{
        required: true,
        label: t("What is still wrong?"),
        hint: t(
          "The contractor sees this and your photos. Your name and contact details are hidden from the text.",
        ),
      }}
      photosLabel={t("Photos (optional)")}
      submit={{ action: msg("Reject repair"), danger: true }}
      success={t("Repair rejected")}
      onQueued={onClose}
      onDismiss={onClose}
    />
  );
}
