// Turns a defect into a form, and the edited form into a `correct` move of only what differs.

import { isAsLodged } from "handover-rules/photos";
import { choiceFields, choiceOf, isSameChoice } from "../../utils/catalogueChoices";
import { placeFields, placeFormOf } from "./commonPlace";
import { photoId } from "../photos/photoId";

export const formOf = (defect) => ({
  ...defect,
  ...(defect.isCommon && placeFormOf(defect)),
  locationNote: defect.locationNote ?? "",
  sticker: defect.sticker ?? null,
  addedPhotos: [],
  removedPhotos: [],
});

const lodgedPhotos = (defect) => defect.photos.filter(isAsLodged);

const missingFrom = (photos) => (photo) => !photos.map(photoId).includes(photoId(photo));

/** The defect's photos as they are now, with the user's own additions and removals. */
export function correctedPhotos(defect, { addedPhotos, removedPhotos }) {
  const kept = lodgedPhotos(defect).filter((photo) => !removedPhotos.includes(photoId(photo)));
  return [...kept, ...addedPhotos.filter(missingFrom(kept))];
}

/** The additions and removals that turn the defect's photos into these. */
export const photoChanges = (defect, photos) => ({
  addedPhotos: photos.filter(missingFrom(lodgedPhotos(defect))),
  removedPhotos: lodgedPhotos(defect).filter(missingFrom(photos)).map(photoId),
});

/** What lets the server keep others' changes. Photos that are still on their way have no keys yet. */
function seenKeysOf(defect) {
  const keys = lodgedPhotos(defect).map(({ storageKey }) => storageKey);
  return !defect.unsent && keys.every(Boolean) && { seenPhotoKeys: keys };
}

/** The move's `request`, and what the row is `shown` with until the server has it. */
export function correctionOf(defect, form) {
  const before = formOf(defect);
  const wanted = {
    locationNote: form.locationNote.trim(),
    sticker: form.sticker,
    ...(defect.isCommon ? placeFields(form) : { severity: form.severity }),
  };
  const newItem = !isSameChoice(form, before);
  return {
    request: {
      ...Object.fromEntries(
        Object.entries(wanted).filter(([name, value]) => value !== before[name]),
      ),
      ...(newItem && choiceFields(form)),
      ...(form.addedPhotos.length + form.removedPhotos.length > 0 && {
        photos: correctedPhotos(defect, form),
        ...seenKeysOf(defect),
      }),
    },
    shown: newItem ? choiceOf(form) : {},
  };
}
