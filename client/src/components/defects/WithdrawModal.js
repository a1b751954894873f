// Takes back a defect that nobody has been given yet.

import { msg, t } from "handover-rules/language";
import NoteModal from "./NoteModal";

export default function WithdrawModal({ defect, onDismiss, onWithdrawn }) {
  return (
    <NoteModal
      defect={defect}
      action="withdraw"
      title={t("Withdraw this defect?")}
      intro={
        defect.unsent
          ? t("It has not been sent yet. It is removed from this device, with its photos.")
          : t("The case is closed with no repair. Only your managing agent can reopen it.")
      }
      field={{ label: t("Reason (optional)") }}
      submit={{ action: msg("Withdraw defect"), danger: true }}
      success={t("Defect withdrawn")}
      onQueued={onWithdrawn}
      onDismiss={onDismiss}
    />
  );
}
