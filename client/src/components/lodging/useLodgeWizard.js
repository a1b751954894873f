// The state of the lodging wizard for one unit, kept as a draft at every step.

import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { choiceFields, choiceOf } from "../../utils/catalogueChoices";
import useDraft from "../../hooks/useDraft";
import useOutbox from "../../hooks/useOutbox";

export const STEPS = ["room", "category", "item", "note", "photos", "review"];

/** A draft that starts from nothing, from a `room`, or from a defect to be lodged again. */
function freshDraft({ room, sameAs }) {
  const blank = { id: randomUUID(), step: "room", locationNote: "", severity: null, photos: [] };
  if (!sameAs) return room ? { ...blank, room, step: "category" } : blank;
  // A note says where, which differs the second time, unless it is all that says what is wrong.
  const locationNote = sameAs.catalogueItemId ? "" : sameAs.locationNote;
  return { ...blank, ...choiceOf(sameAs), severity: sameAs.severity, locationNote, step: "photos" };
}

export const holdsWork = ({ photos, locationNote }) => photos.length > 0 || Boolean(locationNote);

/**
 * @param {{unitId, unitRef, developmentId, timezone}} unit
 * @param {{room?: string, sameAs?: object}} start where the user asked to begin
 */
export default function useLodgeWizard(unit, start) {
  const { lodge } = useOutbox();
  const { draft: saved, setDraft, clearDraft, ready } = useDraft(`lodge:${unit.unitId}`, null);
  const [fresh] = useState(() => freshDraft(start));
  const [touched, setTouched] = useState(false);

  // A shortcut gives way to a saved draft that holds work, or that began from the same shortcut.
  const shortcut = start.sameAs?.id ?? start.room;
  const keeps = (each) => each && (!shortcut || each.shortcut === shortcut || holdsWork(each));
  const draft = keeps(saved) ? saved : fresh;

  function save(next) {
    setTouched(true);
    return setDraft((current) => ({ ...next(keeps(current) ? current : fresh), shortcut }));
  }

  /** Gives the new defect's id. */
  async function submit() {
    const { id, locationNote, severity, photos } = draft;
    const { unitId } = unit;
    await lodge(
      { id, unitId, ...choiceFields(draft), locationNote: locationNote.trim(), severity, photos },
      { ...unit, ...choiceOf(draft) },
    );
    return id;
  }

  return {
    ready,
    draft,
    resumed: !touched && draft === saved,
    goTo: (step) => save((current) => ({ ...current, step })),
    // The id names what is submitted: the same words twice are one defect, and other words another.
    change: (changes) => save((current) => ({ ...current, ...changes, id: randomUUID() })),
    restart: (from = start) => save(() => freshDraft(from)),
    submit,
    clearDraft,
  };
}
