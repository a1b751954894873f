// A draft is what a user has entered in a form and not yet submitted: `{ value, subject, about }`.
// This reads and writes its stored form, that of the first release included.

import { msg } from "handover-rules/language";

const VERSION = 2;

export const wordsIn = (value) => value.note || value.locationNote;

/** The photos that only this device has. */
export const photosIn = (value) =>
  (value.addedPhotos ?? value.photos ?? []).filter((photo) => photo.localName);

export const holdsWork = (value) => Boolean(wordsIn(value)) || photosIn(value).length > 0;

const opens = (title, name, param) => (id) => ({ title, route: { name, params: { [param]: id } } });

// The first release did not store what a draft is about, so its name has to say.
const ABOUT_BY_KIND = {
  lodge: opens(msg("New defect"), "Lodge", "unitId"),
  common: () => ({ title: msg("Common property feedback") }),
  correct: opens(msg("Correction"), "Correct", "id"),
  done: opens(msg("Proof of a repair"), "Job", "id"),
  reject: opens(msg("Rejection"), "Case", "id"),
  inspection: opens(msg("Joint inspection"), "InspectionRun", "unitId"),
};

function fromFirstRelease(name, stored) {
  const [kind, id] = name.split(":");
  // A correction held the whole list, which cannot tell a removal from another's later addition.
  const { photos, ...fields } = stored;
  const value =
    kind === "correct" && photos ? { ...fields, addedPhotos: photosIn(stored) } : stored;
  if (kind !== "inspection" && !holdsWork(value)) return { value };
  return { value, about: ABOUT_BY_KIND[kind]?.(id) ?? { title: msg("Note") } };
}

export const textOfDraft = ({ value, subject, about }) =>
  JSON.stringify({ v: VERSION, value, subject, about });

/** Gives undefined for a record that this release cannot read. */
export function draftOfText(name, text) {
  try {
    const { v, ...draft } = JSON.parse(text);
    if (v === 1) return fromFirstRelease(name, draft.value);
    return v === VERSION ? draft : undefined;
  } catch {
    return undefined;
  }
}
