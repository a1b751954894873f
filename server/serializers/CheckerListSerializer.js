// A row of a checker's list, as its preview shows it.

const PhotoSerializer = require("./PhotoSerializer");
const pick = require("./pick");

const FIELDS = [
  "line",
  "sheet",
  "sticker",
  "catalogueItemId",
  "room",
  "category",
  "item",
  "locationNote",
  "severity",
  "isSure",
  "error",
  "photoProblem",
];

class CheckerListSerializer {
  static row(row, caller) {
    const photos = row.photoKeys.map((storageKey) => ({
      storageKey,
      ...PhotoSerializer.links(storageKey, caller),
    }));
    return { ...pick(row, FIELDS), photos };
  }
}

module.exports = CheckerListSerializer;
