// Turns a defect into a form, and the edited form into a `correct` move of only what differs.

import { isAsLodged } from "handover-rules/photos";
import { choiceFields, choiceOf, isSameChoice } from "../../utils/catalogueChoices";
import { pinFields } from "../../utils/pins";
import { placeFields, placeFormOf } from "./commonPlace";
import { photoId } from "../photos/photoId";

export const formOf = (defect) => ({
  ...defect,
  ...(defect.isCommon && placeFormOf(defect)),
  locationNote: defect.locationNote ?? "",
  sticker: defect.sticker ?? null,
  addedPhotos: [],
  removedPhotos: [],
  changedMarks: {},
});

const lodgedPhotos = (defect) => defect.photos.filter(isAsLodged);

const missingFrom = (photos) => (photo) => !photos.map(photoId).includes(photoId(photo));

/** The defect's photos as they are now, with the user's own additions and removals. */
export function correctedPhotos(defect, { addedPhotos, removedPhotos, changedMarks }) {
  const kept = lodgedPhotos(defect)
    .filter((photo) => !removedPhotos.includes(photoId(photo)))
    .map((photo) => ({ ...photo, marks: changedMarks[photoId(photo)] ?? photo.marks }));
  return [...kept, ...addedPhotos.filter(missingFrom(kept))];
}

const marksAsText = ({ marks = [] }) => JSON.stringify(marks);

const hasOtherMarks = (defect) => (photo) =>
  lodgedPhotos(defect).some(
    (each) => photoId(each) === photoId(photo) && marksAsText(each) !== marksAsText(photo),
  );

/** Marks that the server has already are left out, so that another's later ones stand. */
const photosToSend = (defect, form) =>
  correctedPhotos(defect, form).map((photo) =>
    photo.localName ? photo : { ...photo, marks: form.changedMarks[photoId(photo)] },
  );

/** The additions, removals and marks that turn the defect's photos into these. */
export const photoChanges = (defect, photos) => ({
  addedPhotos: photos.filter(missingFrom(lodgedPhotos(defect))),
  removedPhotos: lodgedPhotos(defect).filter(missingFrom(photos)).map(photoId),
  changedMarks: Object.fromEntries(
    photos.filter(hasOtherMarks(defect)).map((photo) => [photoId(photo), photo.marks]),
  ),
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
  const newPin = JSON.stringify(pinFields(form)) !== JSON.stringify(pinFields(before));
  const photoEdits = [
    ...form.addedPhotos,
    ...form.removedPhotos,
    ...Object.keys(form.changedMarks),
  ];
  return {
    request: {
      ...Object.fromEntries(
        Object.entries(wanted).filter(([name, value]) => value !== before[name]),
      ),
      ...(newItem && choiceFields(form)),
      ...(newPin && { pin: null, ...pinFields(form) }),
      ...(photoEdits.length > 0 && {
        photos: photosToSend(defect, form),
        ...seenKeysOf(defect),
      }),
    },
    shown: { ...(newItem && choiceOf(form)), ...(newPin && { plan: form.plan }) },
  };
}
