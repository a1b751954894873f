// The one reading of a search, for the server and the device.
//
// A row is searched through one text: its place as the app writes it, and then its words, folded.
// Folded words hold no capital and no hyphen, so a term such as " Blk 1 " or "#05-01 " can match
// only the place.

const { translatedTerms } = require("./language");
const { levelLabel, normaliseUnit } = require("./unitRefs");

const DASHES = /[-\u2010-\u2015\u2212]/g;
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'`\u2018\u2019\u02bc]/g;

const plain = (text) => text.normalize("NFKD").toLowerCase().replace(ACCENTS_AND_APOSTROPHES, "");

/** The text of a row. The database's searched_text() gives the same for a stored one. */
function searchedText({ unitRef, block, level }, words) {
  const place = unitRef ? [unitRef] : [block && `Blk ${block}`, level != null && levelLabel(level)];
  const folded = plain(words.filter(Boolean).join(" ")).replace(DASHES, "");
  return ` ${place.filter(Boolean).join(" ")} ${folded}`;
}

/** Its brackets let a sticker be found whole, apart from other numbers. */
const onSticker = (sticker) => `[${sticker.replace(DASHES, "")}]`;

const textsOfCases = new WeakMap();

/** Kept for each row, since a contractor searches thousands of jobs at every key. */
function searchedTextOfCase(row) {
  if (!textsOfCases.has(row)) {
    const { commonArea, room, category, item, locationNote, sticker } = row;
    const words = [commonArea, room, category, item, locationNote, sticker && onSticker(sticker)];
    textsOfCases.set(row, searchedText(row, words));
  }
  return textsOfCases.get(row);
}

const inBlock = (block) => ` Blk ${block.toUpperCase()} `;
const onStorey = (level) => `#${level.padStart(2, "0")}-`;

function atUnit(block, level, unitNo) {
  const { ref } = normaliseUnit({ block: block ?? "", level, unitNo });
  return block ? ` ${ref} ` : `${ref.slice(ref.indexOf("#"))} `;
}

// "Block A" is a block, but "blocked" and "block pipe" are words.
const BLOCK_WORD = "(?:blk|block|tower)\\.?";
const NAMED_BLOCK = `${BLOCK_WORD}(?: |(?=\\d))([a-z]?\\d[a-z\\d]{0,3}|[a-z])`;
const UNIT = "(?:unit )?#? ?(\\d{1,2}) ?- ?(\\d{1,4})";
const alone = (pattern) => new RegExp(`(?:^| )(?:${pattern})(?= |$)`, "g");

// Each takes its phrase out of the search, in this order, and gives what may stand for it.
const PHRASES = [
  [alone("case ?#? ?(\\d{1,9})"), (number) => [Number(number)]],
  [
    alone("sticker ?(?:no\\.? ?)?#? ?((?=[a-z./-]*\\d)[a-z\\d./-]{1,6})"),
    (sticker) => [onSticker(sticker), `sticker ${sticker.replace(DASHES, "")}`],
  ],
  [/^# ?(\d{1,9})$/g, (number) => [Number(number), onSticker(number)]],
  // One or two digits are in nearly every unit ref, and would bury the case.
  [/^(\d{1,9})$/g, (number) => [Number(number), number.length < 3 ? onSticker(number) : number]],
  [alone(`${BLOCK_WORD} ?([a-z\\d]{1,4})(?:[- ]|(?=#))${UNIT}`), (...unit) => [atUnit(...unit)]],
  [alone(`(?:(\\d[a-z\\d]{0,3})(?:[- ]|(?=#)))?${UNIT}`), (...unit) => [atUnit(...unit)]],
  [alone(NAMED_BLOCK), (block) => [inBlock(block)]],
  [alone("blk\\.? ([a-z\\d]{1,4})"), (block) => [inBlock(block)]],
  [alone("blk\\.?"), () => [" Blk "]],
  [alone("# ?(\\d{1,2})-?"), (level) => [onStorey(level)]],
  [
    alone("(?:level|lvl|storey|l) ?(\\d{1,2})"),
    (level) => [` ${levelLabel(Number(level))} `, onStorey(level)],
  ],
];

// Words match anywhere inside others, so a stem finds every form: "hinges" finds "hinge".
const ENDINGS = [
  /^([a-z]{2,}([bdgmnprt]))\2(?:ed|ing)$/,
  /^([a-z]{4,})(?:ies|ed|ing)$/,
  /^([a-z]{2,}(?:ch|sh|ss|x))es$/,
  /^([a-z]{2,}[a-rt-z])s$/,
];

function formsOf(word) {
  const stem = ENDINGS.map((ending) => ending.exec(word)).find(Boolean)?.[1] ?? word;
  // "12a" may be a block, and "b2" a basement.
  const mayBePlace = /^(?=.*\d)(?=.*[a-z])[a-z\d]{2,4}$/.test(word);
  return mayBePlace ? [stem, ` ${word.toUpperCase()} `] : [stem];
}

/** Rows hold the catalogue's English, so a word stands too for each term whose translation has it. */
const termsSaying = (word) =>
  translatedTerms()
    .filter(([, translated]) => plain(translated).includes(word))
    .map(([english]) => plain(english).replace(DASHES, ""));

/** Chinese has no spaces, so "厨房瓷砖" is a room and part of an item, run together. */
function piecesOf(word) {
  const isRunTogether =
    /^[\u4e00-\u9fff]{2,}$/.test(word) &&
    termsSaying(word).length === 0 &&
    [...word].every((character) => termsSaying(character).length > 0);
  return isRunTogether ? [...word] : [word];
}

/**
 * @returns {(string|number)[][]} terms that must all hold. A term holds when any of its members
 *   does: a number is the row's case number, and a string is part of its searched text.
 */
function readSearch(typed) {
  const terms = [];
  let rest = plain(typed)
    .replace(DASHES, "-")
    .replace(/[\s,;"“”]+/g, " ")
    .trim();
  for (const [phrase, meaning] of PHRASES) {
    rest = rest.replace(phrase, (written, ...parts) => {
      terms.push(meaning(...parts));
      return " ";
    });
  }
  const words = [...new Set(rest.split(/[ -]/).filter(Boolean).flatMap(piecesOf))];
  return [...terms, ...words.map((word) => [...formsOf(word), ...termsSaying(word)])];
}

/** The cases or jobs that a search finds. For other rows, `textOf` gives their `searchedText`. */
function searchRows(rows, typed, textOf = searchedTextOfCase) {
  const terms = readSearch(typed);
  if (terms.length === 0) return rows;
  return rows.filter((row) => {
    const text = textOf(row);
    const holds = (member) =>
      typeof member === "number" && "caseNumber" in Object(row)
        ? row.caseNumber === member
        : text.includes(member);
    return terms.every((term) => term.some(holds));
  });
}

module.exports = { readSearch, searchRows, searchedText };
