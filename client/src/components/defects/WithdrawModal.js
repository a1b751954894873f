// Takes back a defect that nobody has been given yet.

import NoteModal from "./NoteModal";

export default function WithdrawModal({ defect, onDismiss, onWithdrawn }) {
  return (
    <NoteModal
      defect={defect}
      action="withdraw"
      title="Withdraw this defect?"
      intro={
        defect.unsent
          ? "It has not been sent yet. It is removed from this device, with its photos."
          : "The case is closed with no repair. Only your managing agent can reopen it."
      }
      field={{ label: "Reason (optional)" }}
      submit={{ action: "Withdraw defect", danger: true }}
      success="Defect withdrawn"
      onQueued={onWithdrawn}
      onDismiss={onDismiss}
    />
  );
}
