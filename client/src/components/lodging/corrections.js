// Turns a defect into a form, and the edited form into a `correct` move of only what differs.

import { isAsLodged } from "handover-rules/photos";
import { choiceFields, choiceOf, isSameChoice } from "../../utils/catalogueChoices";
import { placeFields, placeFormOf } from "./commonPlace";
import { photoId } from "../photos/photoId";

export const formOf = (defect) => ({
  ...defect,
  ...(defect.isCommon && placeFormOf(defect)),
  locationNote: defect.locationNote ?? "",
  photos: defect.photos.filter(isAsLodged),
});

const photoList = ({ photos }) => photos.map(photoId).join();

/** The move's `request`, and what the row is `shown` with until the server has it. */
export function correctionOf(defect, form) {
  const before = formOf(defect);
  const wanted = {
    locationNote: form.locationNote.trim(),
    ...(defect.isCommon ? placeFields(form) : { severity: form.severity }),
  };
  const newItem = !isSameChoice(form, before);
  return {
    request: {
      ...Object.fromEntries(
        Object.entries(wanted).filter(([name, value]) => value !== before[name]),
      ),
      ...(newItem && choiceFields(form)),
      ...(photoList(form) !== photoList(before) && { photos: form.photos }),
    },
    shown: newItem ? choiceOf(form) : {},
  };
}
