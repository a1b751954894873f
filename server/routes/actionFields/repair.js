// Requests for the contractor's moves, and for a chase.

const { CANT_DO_LABELS } = require("../../../rules/defectTerms");
const { oneOf, photos, remark } = require("../defectFields");

module.exports = {
  start: { fields: { note: remark } },
  markDone: { fields: { photoKeys: photos("after").prefault([]), note: remark } },
  cantDo: { fields: { reason: oneOf(CANT_DO_LABELS), note: remark } },
  chase: { fields: { note: remark }, bulk: true },
};
