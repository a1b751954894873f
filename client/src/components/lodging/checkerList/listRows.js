// The rows of a previewed list: what stands out about each, and what is sent of it.

import { rowProblem } from "handover-rules/checkerRows";
import { msg } from "handover-rules/language";
import { isRepeatOf, twinsOf } from "handover-rules/twins";
import { choiceFields } from "../../../utils/catalogueChoices";

/** The server's rows as a draft keeps them. One that repeats an open case starts out `skipped`. */
export const draftRows = (rows, unitId, defects) =>
  rows.map(({ error, ...row }, id) => ({
    ...row,
    id,
    skipped: twinsOf({ ...row, unitId }, defects).some((twin) => isRepeatOf(row, twin)),
  }));

/** Each row with its `problem` and its `twins` among the unit's cases. */
export function flagged(rows, unitId, defects) {
  const open = defects.filter(({ status }) => status !== "closed");
  const byRoom = new Map();
  // A case keeps its room's old name, and its item says what the room is called now.
  const roomOfItem = new Map(rows.map((row) => [row.catalogueItemId, row.room]));
  for (const defect of open) {
    const room = (defect.catalogueItemId && roomOfItem.get(defect.catalogueItemId)) ?? defect.room;
    byRoom.set(room, [...(byRoom.get(room) ?? []), defect]);
  }
  return rows.map((row) => ({
    ...row,
    problem: rowProblem(row),
    twins: twinsOf({ ...row, unitId }, byRoom.get(row.room) ?? []),
  }));
}

const kept = (test) => (row) => !row.skipped && Boolean(test(row));

/** The preview's filters. */
export const VIEWS = {
  all: { label: msg("All"), has: () => true },
  problem: { label: msg("To fix"), has: kept((row) => row.problem) },
  twin: { label: msg("Already open?"), has: kept((row) => row.twins.length > 0) },
  unsure: { label: msg("Unsure"), has: kept((row) => !row.isSure) },
  unlisted: { label: msg("Something else::term"), has: kept((row) => !row.catalogueItemId) },
  bare: { label: msg("No photo"), has: kept((row) => row.photos.length === 0) },
  skipped: { label: msg("Left out"), has: (row) => row.skipped },
};

export function requestRowOf(row) {
  const { sticker, severity, photos } = row;
  const marked = photos.filter(({ marks }) => marks?.length > 0);
  return {
    ...choiceFields(row),
    locationNote: row.locationNote.trim(),
    sticker,
    severity,
    photoKeys: photos.map(({ storageKey }) => storageKey),
    photoMarks: Object.fromEntries(marked.map(({ storageKey, marks }) => [storageKey, marks])),
  };
}

export const photosField = (rows, field) =>
  rows.flatMap(({ photos }) => photos.flatMap((photo) => photo[field] ?? []));
