// The state of the lodging wizard for one unit, kept as a draft at every step.

import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { msg } from "handover-rules/language";
import { choiceFields, choiceOf } from "../../utils/catalogueChoices";
import { pinFields } from "../../utils/pins";
import useDraft from "../../hooks/useDraft";
import useOutbox from "../../hooks/useOutbox";
import { holdsWork } from "../../services/offline/drafts";

export const STEPS = ["room", "category", "item", "note", "photos", "review"];

export const lodgeDraftName = (unitId) => `lodge:${unitId}`;

/** A draft that starts from nothing, from a `room`, from a `choice` of item, or from a defect to be lodged again. */
function freshDraft({ room, choice, sameAs }) {
  const blank = { id: randomUUID(), step: "room", locationNote: "", severity: null, photos: [] };
  if (choice) return { ...blank, ...choice, step: "note" };
  if (!sameAs) return room ? { ...blank, room, step: "category" } : blank;
  // A note says where, which differs the second time, unless it is all that says what is wrong.
  const locationNote = sameAs.catalogueItemId ? "" : sameAs.locationNote;
  return { ...blank, ...choiceOf(sameAs), severity: sameAs.severity, locationNote, step: "photos" };
}

/**
 * @param {{unitId, unitRef, developmentId, timezone}} unit
 * @param {{room?: string, sameAs?: object}} start where the user asked to begin
 */
export default function useLodgeWizard(unit, start) {
  const { lodge } = useOutbox();
  const { unitId, unitRef } = unit;
  const name = lodgeDraftName(unitId);
  const route = { name: "Lodge", params: { unitId } };
  const about = { title: msg("New defect"), detail: unitRef, route, holdsWork };
  const { draft: saved, setDraft, clearDraft } = useDraft(name, null, about);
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

  // The id names what is submitted: the same words twice are one defect, and other words another.
  const edit = (changesTo) =>
    save((current) => ({ ...current, ...changesTo(current), id: randomUUID() }));

  /** Gives the new defect's id. */
  async function submit() {
    const { id, locationNote, severity, photos, receivedOn } = draft;
    await lodge(
      {
        id,
        unitId,
        ...choiceFields(draft),
        ...pinFields(draft),
        locationNote: locationNote.trim(),
        severity,
        ...(draft.sticker && { sticker: draft.sticker }),
        photos,
        ...(receivedOn && { receivedOn }),
      },
      { ...unit, ...choiceOf(draft), plan: draft.plan ?? null },
    );
    return id;
  }

  return {
    draft,
    resumed: !touched && draft === saved,
    goTo: (step) => save((current) => ({ ...current, step })),
    change: (changes) => edit(() => changes),
    /** Props for a PhotoPicker. */
    photoField: {
      pickerId: name,
      photos: draft.photos,
      onChange: (update) => edit(({ photos }) => ({ photos: update(photos) })),
    },
    restart: (from = start) => save(() => freshDraft(from)),
    submit,
    clearDraft,
  };
}
