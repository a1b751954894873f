// When two defects are likely to be the same fault, lodged twice. It is a hint, and refuses nothing.

const { sameLabel } = require("./catalogue");

/** The share of the shorter note's words that the other must have. */
const MOST_WORDS = 0.75;

const wordsOf = ({ locationNote }) =>
  new Set((locationNote ?? "").toLowerCase().match(/\p{sc=Han}|[\p{L}\p{N}]+/gu));

function sayTheSame(one, other) {
  const [fewer, more] = [one, other].map(wordsOf).sort((a, b) => a.size - b.size);
  const shared = [...fewer].filter((word) => more.has(word)).length;
  return shared > 0 && shared >= fewer.size * MOST_WORDS;
}

const placeOf = ({ unitId, block, level }) => unitId ?? `${block ?? ""} ${level}`;
const areaOf = ({ room, commonArea }) => room ?? commonArea ?? "";

/** A catalogue item is of one room, which may have been renamed between the two. */
const inOneRoom = (one, other) =>
  (Boolean(one.catalogueItemId) && one.catalogueItemId === other.catalogueItemId) ||
  sameLabel(areaOf(one), areaOf(other));

/** In one room: the same sticker, or else the same catalogue item, or else much the same words. */
function areTwins(one, other) {
  if (one.sticker && other.sticker && one.sticker !== other.sticker) return false;
  if (placeOf(one) !== placeOf(other) || !inOneRoom(one, other)) return false;
  if (one.sticker && other.sticker) return true;
  if (one.catalogueItemId && other.catalogueItemId) {
    return one.catalogueItemId === other.catalogueItemId;
  }
  return sayTheSame(one, other);
}

/** The open ones among `others` that `defect`, lodged or not, may repeat. */
const twinsOf = (defect, others) =>
  others.filter(
    (other) => other.status !== "closed" && other.id !== defect.id && areTwins(defect, other),
  );

/** Whether a twin also has the same sticker and note, as when a list is brought in again. */
const isRepeatOf = (defect, twin) =>
  (defect.sticker ?? null) === (twin.sticker ?? null) &&
  Boolean(defect.locationNote) &&
  sameLabel(defect.locationNote, twin.locationNote);

module.exports = { twinsOf, isRepeatOf };
