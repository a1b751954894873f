// Reads text into runs of digit groups, however the digits are written, leaving out the numbers
// that are plainly dates, times, unit refs or measurements.

const SPELLED = new Map(
  [
    "zero one two three four five six seven eight nine",
    "kosong satu dua tiga empat lima enam tujuh lapan sembilan",
    "零 一 二 三 四 五 六 七 八 九",
    "〇 幺",
    "oh",
  ].flatMap((digits) => digits.split(" ").map((word, value) => [word, String(value)])),
);
const REPEATS = { double: 2, triple: 3 };

const DIGIT_WORD = [...SPELLED.keys()].filter((word) => word.length > 1).join("|");
const DIGIT_CHAR = [...SPELLED.keys()].filter((word) => word.length === 1).join("");
const SPELLED_DIGIT = new RegExp(`(?:(double|triple) ?)?(${DIGIT_WORD}|[${DIGIT_CHAR}\\d])`, "g");

const { raw } = String;
const DAY = raw`(?:0?[1-9]|[12]\d|3[01])`;
const MONTH = raw`(?:0?[1-9]|1[0-2])`;
const CLOCK = raw`(?:[01]\d|2[0-3])(?:00|15|30|45)`;
const LENGTH_UNIT = raw` ?(?:mm|cm|m|meters?|metres?|ft|inch(?:es)?|sqm|sqft|毫米|厘米|米)(?![a-z])`;
const OTHER_UNIT = raw` ?(?:%|(?:kg|kw|btu|psi|deg|pcs|hrs?|mins?|days?|weeks?|st|nd|rd|th)(?![a-z]))`;

const NOT_DIALLED = [
  raw`(?:(?<!\d[-./])|(?<=/20\d\d-))(?:${DAY}(?<a>[-./])${MONTH}\k<a>(?:20)?\d\d|20\d\d(?<b>[-./])${MONTH}\k<b>${DAY})(?!\d|\.\d|-\d{1,2}(?![\d./]))`,
  raw`31(?:0[13578]|1[02])20\d\d(?!\d)`,
  raw`(?<!\d/)${DAY}/${MONTH}(?!/?\d)`,
  raw`(?<!\d:)[012]?\d:[0-5]\d(?!:?\d)`,
  raw`(?<!\b\d \d )${MONTH}(?:\.?[0-5]\d)? ?[ap]m(?![a-z])`,
  raw`# ?b?\d\d? ?- ?\d{1,4}(?!\d)`,
  raw`\$ ?\d[\d,]{0,6}(?!\d)`,
  raw`(?<!\d[ -])${CLOCK} ?- ?${CLOCK}(?![ -]?\d)`,
  raw`\d{1,5}(?:\.\d+)?(?: ?[x*] ?\d{1,5}(?:\.\d+)?){1,3}(?!\d)`,
  raw`(?<!\d\.)\d{1,4}\.\d{1,2}(?!\.?\d)`,
  raw`\d{1,3}(?=${OTHER_UNIT})`,
].join("|");

// A letter o between digits is a zero.
const GROUP = raw`\d+(?:o{1,3}\d+)*|[${DIGIT_CHAR}]+|(?<![a-z])(?:(?:double|triple) ?\d|(?:(?:double ?|triple ?)?(?:${DIGIT_WORD}))+(?![a-z]))`;
const NUMBER = new RegExp(`(?<skip>${NOT_DIALLED})|${GROUP}`, "g");
const SEPARATOR = /^(?:[^\p{L}\d+]{0,6}| ?(?:dash|dot) ?)$/u;
const UNIT_AFTER = new RegExp(LENGTH_UNIT, "y");

function digitsOf(group) {
  if (/^\d/.test(group)) return group.replaceAll("o", "0");
  return group.replace(SPELLED_DIGIT, (_, times, digit) =>
    (SPELLED.get(digit) ?? digit).repeat(REPEATS[times] ?? 1),
  );
}

/**
 * @param {string} text Folded, in lower case.
 * @returns {{ digits: string, start: number, end: number, gap: string, isLength: boolean }[][]}
 *   Groups that only spaces and punctuation separate.
 */
function digitRuns(text) {
  const runs = [];
  let last = null;
  for (const { 0: found, index: start, groups } of text.matchAll(NUMBER)) {
    if (groups.skip) {
      last = null;
      continue;
    }
    const end = start + found.length;
    const gap = last ? text.slice(last.end, start) : "";
    if (!last || !SEPARATOR.test(gap)) runs.push([]);
    UNIT_AFTER.lastIndex = end;
    last = { digits: digitsOf(found), start, end, gap, isLength: UNIT_AFTER.test(text) };
    runs.at(-1).push(last);
  }
  return runs;
}

module.exports = digitRuns;
