// The columns of staff's defects export, in the development's timezone.

const { formatInstant, todayIn } = require("../../rules/dates");
const { CANT_DO_LABELS, CLOSED_HOW_LABELS } = require("../../rules/defectTerms");
const { daysRemaining } = require("../../rules/targets");
const { placeOf } = require("../../rules/unitRefs");

const stamp =
  (field) =>
  (defect, { timezone }) =>
    defect[field] && formatInstant(defect[field], timezone, "YYYY-MM-DD HH:mm");

const CELLS = {
  case: (defect) => defect.caseNumber,
  unit: placeOf,
  room: (defect) => defect.room,
  category: (defect) => defect.category,
  item: (defect) => defect.item,
  note: (defect) => defect.locationNote,
  severity: (defect) => defect.severity,
  status: (defect) => defect.status,
  round: (defect) => defect.round,
  contractor: (defect) => defect.firmName,
  "can't do": (defect) => CANT_DO_LABELS[defect.blockedReason],
  lodged: stamp("lodgedAt"),
  target: (defect) => defect.targetDate,
  "days remaining": ({ status, targetDate }, { today }) =>
    status === "closed" ? null : daysRemaining(targetDate, today),
  visit: stamp("visitAt"),
  closed: stamp("closedAt"),
  "closed how": (defect) => CLOSED_HOW_LABELS[defect.closedHow],
  "after liability period": (defect) => (defect.afterLiability ? "yes" : null),
  firm: (defect) => defect.firmName,
  assigned: (defect) => defect.assignedOn,
  done: (defect) => defect.doneOn,
  "first target": (defect) => defect.firstTargetDate,
  "one month": (defect) => defect.rectifyBy,
  worker: (defect) => defect.workerName,
  sticker: (defect) => defect.sticker,
};

class DefectCsvSerializer {
  static COLUMNS = Object.keys(CELLS);

  static async *batches(defectBatches, timezone) {
    const clock = { timezone, today: todayIn(timezone) };
    const cells = Object.values(CELLS);
    for await (const defects of defectBatches) {
      yield defects.map((defect) => cells.map((cell) => cell(defect, clock)));
    }
  }
}

module.exports = DefectCsvSerializer;
