// Takes back keys that staff recorded as collected by mistake, at a booking or as a walk-in.

import { collectedKeys } from "handover-rules/bookings";
import { useUndoKeys } from "../../hooks/bookingChanges";
import { Button, ErrorNotice, useConfirm, useToast } from "../shared";
import { undoKeysQuestion } from "./bookingQuestions";

export default function UndoKeysButton({ unit, bookings }) {
  const toast = useToast();
  const [confirm, confirmDialog] = useConfirm();
  const undo = useUndoKeys(() => toast("Keys recorded as not collected"));
  if (unit.handoverStatus !== "keysCollected") return null;

  async function ask() {
    const bookingId = bookings.find(collectedKeys)?.id;
    if (await confirm(undoKeysQuestion(unit.ref))) undo.mutate({ unitId: unit.id, bookingId });
  }

  return (
    <>
      <Button
        compact
        variant="text"
        icon="rotate-ccw"
        title="Undo keys collected"
        loading={undo.isPending}
        onPress={ask}
      />
      <ErrorNotice error={undo.error} />
      {confirmDialog}
    </>
  );
}
