// The choice of a slot, and its booking. When no answer comes the booking may have been made all the
// same, so the form is `unsure` until a second try or the unit's own bookings say which.

import { t } from "handover-rules/language";
import { useEffect, useEffectEvent, useState } from "react";
import { mayHaveGoneThrough, useTakeSlot } from "../../hooks/bookingChanges";
import useForm from "../../hooks/useForm";

const NO_CHOICE = { day: null, slotId: null, reason: null };

/**
 * @param {object} [slotForm.booking] the unit's live booking of this kind
 * @param {string} [slotForm.movingId] the booking that the user set out to move
 */
export default function useSlotForm({ unit, kind, slots, booking, movingId, onBooked }) {
  const takeSlot = useTakeSlot().mutateAsync;
  const [unanswered, setUnanswered] = useState([]);

  const form = useForm({
    draft: { name: `booking:${unit.id}:${kind}`, subject: movingId ?? "new" },
    initial: NO_CHOICE,
    async save({ slotId, reason }) {
      const bookingId = movingId && booking?.id;
      try {
        await takeSlot({ unitId: unit.id, bookingId, slotId, reason: reason ?? undefined });
        setUnanswered([]);
      } catch (error) {
        const others = unanswered.filter((id) => id !== slotId);
        setUnanswered(mayHaveGoneThrough(error) ? [...others, slotId] : others);
        throw error;
      }
    },
    onSaved: onBooked,
  });

  const wentThrough = !form.saving && unanswered.includes(booking?.slotId);
  const finish = useEffectEvent(() => {
    form.startAgain();
    onBooked();
  });
  useEffect(() => {
    if (wentThrough) finish();
  }, [wentThrough]);

  const unsure = unanswered.length > 0;
  // The slots are live, so the chosen one can fill before the server has been asked for it.
  const chosen = slots?.find(({ id }) => id === form.values.slotId);
  const filled = chosen?.placesLeft <= 0 && chosen.id !== booking?.slotId;
  const lost = filled && !unsure && !form.saving ? new Error(t("Slot just filled")) : null;

  return { ...form, unsure, error: form.error ?? lost };
}
