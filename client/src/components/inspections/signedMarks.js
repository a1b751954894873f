// The marks that an owner signs for: each with its defect's words, in the order of the list.

import { groupByArea } from "../../utils/groupByArea";

const wordsOf = ({ room, category, item, locationNote }) => ({
  room,
  category,
  item,
  locationNote: locationNote ?? "",
});

/** `marks` is keyed by defect. A defect with no mark is left out. */
export const marksToSign = (defects, marks) =>
  groupByArea(defects.filter(({ id }) => marks[id]))
    .flatMap((group) => group.defects)
    .map((defect) => {
      const { note, ...mark } = marks[defect.id];
      const { caseNumber } = defect;
      return { ...mark, note: mark.accepted ? "" : note, caseNumber, shown: wordsOf(defect) };
    });

const gistOf = ({ status, round }, words) => JSON.stringify([status, round, words]);

/** The defects that are not among these marks, or no longer read as the marks show them. */
export function changedSince(signed, defects) {
  const gists = new Map(signed.map((mark) => [mark.defectId, gistOf(mark, mark.shown)]));
  return defects.filter((defect) => gists.get(defect.id) !== gistOf(defect, wordsOf(defect)));
}

/** A mark as the signed record holds it. */
export const itemOf = ({ shown, ...mark }) => ({ ...mark, ...shown });
