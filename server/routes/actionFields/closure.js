// Requests that close a case or send it back.

const { CLOSE_REASON_LABELS } = require("../../../rules/defectTerms");
const { explanation, oneOf, optionalPhotos, remark } = require("../defectFields");
const { day, id } = require("../fields");

module.exports = {
  confirm: { fields: { note: remark } },
  reject: { fields: { note: explanation, photoKeys: optionalPhotos } },
  withdraw: { fields: { note: remark } },
  close: {
    fields: {
      note: explanation,
      reason: oneOf(CLOSE_REASON_LABELS).optional(),
      duplicateOf: id.optional(),
    },
    bulk: true,
  },
  reopen: { fields: { note: explanation, targetDate: day.optional() }, bulk: true },
};
