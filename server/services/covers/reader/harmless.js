// Says which of a photo's lines may stay: a sticker's number, a tape measure, a size, a date, a
// unit's ref and repair words. The list is far shorter than the one for notes, because a label's
// "MARK WOOD" is all ordinary words, and a photo is read once, before every name is known.

const { repair, onlyBeside } = require("./stickerWords.json");

const SURE = 0.85;
/** A phone number can be found in pieces, so digits are counted over the whole photo. */
const DIGITS_OF_A_PHONE = 7;

const [DAY, MONTH, YEAR] = ["(?:0?[1-9]|[12]\\d|3[01])", "(?:0?[1-9]|1[0-2])", "20[2-4]\\d"];
const MONTH_NAME = "(?:jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)";
const TIME = "[0-2]?\\d:[0-5]\\d(?::[0-5]\\d)?(?: ?[ap]m)?";
const DATE = [
  `${YEAR}[-/.年]${MONTH}[-/.月]${DAY}日?`,
  `${DAY}[-/.]${MONTH}[-/.](?:${YEAR}|[2-4]\\d)`,
  `${DAY} ?${MONTH_NAME}(?: ?${YEAR})?`,
  `${MONTH_NAME} ?${DAY},? ?${YEAR}`,
].join("|");
const [FIGURE, UNIT] = ["\\d{1,4}(?:\\.\\d{1,2})?", "(?:mm|cm|m|ft|%|°)"];
const SIZE = `[1-5]?\\d{1,3}(?: ?[x×*] ?[1-5]?\\d{1,3}){1,2}(?: ?${UNIT})?|${FIGURE} ?${UNIT}`;
// The reader often drops the space between a date and its time.
const KNOWN_FIGURES = new RegExp(
  `(?<!\\d)(?:(?:${DATE})(?: ?${TIME})?|${TIME}|${SIZE}|#\\d\\d-\\d{1,4})(?![\\da-z])`,
  "g",
);

const REPAIR_WORDS = new Set(repair);
// Only longer words may run together: short ones could spell a name.
const joinable = repair.filter((word) => word.length > 3 || /\p{Script=Han}/u.test(word));
const RUN_TOGETHER = new RegExp(`^(?:${joinable.join("|")})+s?$`);

const isRepairWord = (word) => REPAIR_WORDS.has(word) || RUN_TOGETHER.test(word);

/** The bare numbers in a line whose every word is harmless, or else null. */
function numbersIn({ text, confidence }) {
  const folded = text.normalize("NFKC").toLowerCase();
  if (confidence < SURE || folded.includes("@") || !/[\p{L}\p{N}]/u.test(folded)) return null;
  // A sticker's number may have one letter before it, as in D12.
  const rest = folded.replace(KNOWN_FIGURES, " ").replace(/\b(?:[a-z]|no\.? ?)-?(?=\d)/g, " ");
  const words = rest.match(/\p{L}+/gu) ?? [];
  const others = words.filter((word) => !isRepairWord(word));
  const areBeside = others.length < words.length && others.every((one) => onlyBeside.includes(one));
  return others.length === 0 || areBeside ? (rest.match(/\d+/g) ?? []) : null;
}

/** The marks of a tape that the reader ran together, such as 111213, or else the number alone. */
function marksIn(digits) {
  // 4567 and 91929394 count up as well, but may be from a phone number.
  for (const width of /^[3689]\d{7}$/.test(digits) ? [] : [2, 3]) {
    const marks = [Number(digits.slice(0, width))];
    while (marks.join("").length < digits.length) marks.push(marks.at(-1) + 1);
    if (marks.length >= 3 && marks.join("") === digits) return marks;
  }
  return [Number(digits)];
}

/** Those of the numbers that are not among three marks in a row on a tape measure. */
function offTheTape(numbers) {
  const marks = new Set(numbers.flatMap(marksIn).filter((mark) => mark < 1000));
  const startsRun = (first, step) => [0, 1, 2].every((n) => marks.has(first + n * step));
  const isOnTape = (mark) =>
    [1, 10].some((step) => [0, 1, 2].some((back) => startsRun(mark - back * step, step)));
  return numbers.filter((digits) => !marksIn(digits).every(isOnTape));
}

/** Gives those of one photo's `{ text, confidence }` lines that are known to be harmless. */
module.exports = function harmless(lines) {
  const numbersOf = new Map(lines.map((line) => [line, numbersIn(line)]));
  const loose = offTheTape(
    lines.flatMap((line) => numbersOf.get(line) ?? line.text.match(/\d+/g) ?? []),
  );
  const couldBePhone = loose.join("").length >= DIGITS_OF_A_PHONE;
  const isSafe = (digits) => !loose.includes(digits) || (!couldBePhone && digits.length <= 3);
  return lines.filter((line) => numbersOf.get(line)?.every(isSafe));
};
