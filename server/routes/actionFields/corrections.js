// Requests that correct what was lodged.

const { level, photos, remark, severity } = require("../defectFields");
const { id, label, note } = require("../fields");

const ofAnyCase = { catalogueItemId: id.nullish(), severity, note: remark };

module.exports = {
  correct: {
    fields: {
      ...ofAnyCase,
      room: label.nullish(),
      locationNote: note.optional(),
      commonArea: label.optional(),
      level: level.optional(),
      photoKeys: photos("before").optional(),
    },
    bulk: ofAnyCase,
  },
};
