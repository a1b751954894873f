// Sets a signing's marks against a unit's defects as they are now.

const { defectsToAsk, markFits } = require("../../../rules/inspections");
const db = require("../../database");
const { conflict, invalid } = require("../../errors");

const badMarks = () => invalid("Mark each of this unit's defects once.");

const lockDefects = (unitId) =>
  db.rows(
    `SELECT id, case_number, room, category, item, location_note, status, round
     FROM defects WHERE unit_id = $unitId ORDER BY id FOR NO KEY UPDATE`,
    { unitId },
  );

/** Refuses marks that do not describe the defects as they are, so that the owner can sign again. */
function requireUnchanged(defects, marks) {
  const defectIds = defectsToAsk(defects, marks).map(({ id }) => id);
  if (defectIds.length === 0) return;
  const message =
    "Some defects are new or have changed since the list was shown. Mark those again.";
  throw conflict("listChanged", message, { defectIds });
}

/** Each defect as it was signed for. One that never reached the server has only its `shown` words. */
function itemsOf(defects, marks) {
  if (new Set(marks.map((mark) => mark.defectId)).size < marks.length) throw badMarks();
  const known = new Map(defects.map(({ id, ...wording }) => [id, wording]));
  return marks
    .map(({ shown, note, ...mark }) => {
      if (!known.has(mark.defectId) && !shown) throw badMarks();
      const wording = { caseNumber: null, ...known.get(mark.defectId), ...shown };
      return { ...wording, ...mark, note: (!mark.accepted && note) || null };
    })
    .sort((a, b) => a.caseNumber - b.caseNumber);
}

/**
 * What the signing cannot settle, as `[{ defectId, caseNumber, room, item, why }]`.
 * @param {boolean} superseded whether an inspection that was signed later is already on record
 */
function unappliedOf(defects, items, superseded) {
  const [now, signed] = [
    new Map(defects.map((defect) => [defect.id, defect])),
    new Set(items.map(({ defectId }) => defectId)),
  ];
  function whyNot(item) {
    if (!now.has(item.defectId)) return "missing";
    if (superseded) return "superseded";
    return markFits(item, now.get(item.defectId)) ? null : "changed";
  }
  const unmarked = defects.filter(({ id }) => !signed.has(id));
  return [
    ...items.map((item) => ({ ...item, why: whyNot(item) })).filter(({ why }) => why),
    ...unmarked.map((defect) => ({ ...defect, defectId: defect.id, why: "unmarked" })),
  ].map(({ defectId, caseNumber, room, item, why }) => ({ defectId, caseNumber, room, item, why }));
}

module.exports = { lockDefects, requireUnchanged, itemsOf, unappliedOf };
