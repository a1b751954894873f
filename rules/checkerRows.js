// What a row of a checker's list needs before it can be lodged.

const { noteProblem } = require("./inputs");
const { t } = require("./language");
const { LIMITS } = require("./limits");
const { stickerProblem } = require("./stickers");

/** A sentence or null for each field. */
const rowProblems = ({ room, catalogueItemId, locationNote, sticker }) => ({
  room:
    (!room && t("This row does not say which room.")) ||
    (room.length > LIMITS.labelLength
      ? t("This row's room is too long to be a room's name.")
      : null),
  locationNote:
    !catalogueItemId && !locationNote.trim()
      ? t("This row does not say what is wrong.")
      : noteProblem(locationNote),
  sticker: stickerProblem(sticker),
});

const rowProblem = (row) => Object.values(rowProblems(row)).find(Boolean) ?? null;

module.exports = { rowProblems, rowProblem };
