// Requests that correct what was lodged.

const { level, optionalPhotos, photos, remark, severity, sticker } = require("../defectFields");
const { id, label, note } = require("../fields");
const { pinFields } = require("../pointFields");

const ofAnyCase = { catalogueItemId: id.nullish(), severity, note: remark };

module.exports = {
  correct: {
    fields: {
      ...ofAnyCase,
      room: label.nullish(),
      ...pinFields,
      locationNote: note.optional(),
      sticker,
      block: label.toUpperCase().nullish(),
      commonArea: label.optional(),
      level: level.optional(),
      photoKeys: photos("before").optional(),
      seenPhotoKeys: optionalPhotos,
    },
    bulk: ofAnyCase,
  },
};
