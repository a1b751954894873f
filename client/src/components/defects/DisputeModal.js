// An owner disputes a closure by staff, or says that a repair they accepted has failed.

import { msg, t } from "handover-rules/language";
import { wasClosedByStaff } from "./ClosureCard";
import NoteModal from "./NoteModal";

export default function DisputeModal({ defect, onClose }) {
  const byStaff = wasClosedByStaff(defect);
  return (
    <NoteModal
      defect={defect}
      action="dispute"
      title={byStaff ? t("Dispute this closure") : t("The repair has failed")}
      intro={t("The case stays closed until your managing agent reopens it, or says why not.")}
      field={{
        required: true,
        label: byStaff ? t("Why should it be reopened?") : t("What has gone wrong?"),
        hint: t("Your managing agent reads this. The contractor does not."),
      }}
      photosLabel={t("Photos (optional)")}
      submit={{ action: msg("Send dispute") }}
      success={t("Dispute sent")}
      onQueued={onClose}
      onDismiss={onClose}
    />
  );
}
