// Finds the numbers that could reach a person or open their door: seven or more digits, unless the
// digits themselves show that they are sizes, and the digits after "code".

const digitRuns = require("./digitRuns");

const SHORTEST = 7;
const LARGEST_SIZE = 6000;
const CUE_REACH = 32;
const { raw } = String;

const CALL_CUE = new RegExp(
  raw`(?:\b(?:call|dial|tel|telephone|phone|handphone|hp|h/p|mobile|contact|reach|sms|text|msg|number|whatsapp|wa|wechat|telegram|hubungi|telefon)` +
    raw`(?:[ .]{1,2}(?:me|us|him|her|is|at|on|no)){0,3}|(?:电话|手机|打|拨|联系|联络|微信)[我是为]?)[^a-z0-9]{0,4}$`,
);

const NOT_A_LENGTH = raw`(?!\d| ?[cm]m\b)`;
const ALWAYS = [
  // A local number keeps its shape whatever follows it: "6123 4567 x102", "8123 1230 pm".
  raw`(?<![\dx*])([689]\d{3}[ -]\d{4})${NOT_A_LENGTH}`,
  // Nothing in a flat measures 9,123 mm.
  raw`(?<!\d)([89]\d\d[1-46-9] ?[* -] ?\d{4})(?!\d)`,
  raw`(?:(?:code|\bpin|password|\bpwd?|\botp|combination|\bkod)(?![a-z])|密码)(?:[^a-z\d.\n]{1,3}[a-z]{1,12}){0,5}?[^a-z\d]{0,4}` +
    raw`([a-z]{0,20}\d(?:[ *#-]?\d){2,20}[a-z\d]{0,20})(?<![cm]m)(?![a-z])${NOT_A_LENGTH}`,
].map((source) => new RegExp(source, "gd"));

const LOCAL_NUMBER = /^(?:65)?[689]\d{7}$/;
/** How other countries group their numbers, as the digits in each group. */
const FOREIGN_GROUPING = /3,3,4$|3,4,4$|2,3,4$/;

const digitsIn = (groups) => groups.map(({ digits }) => digits).join("");

/** Whether some neighbouring groups make up a local number: "Tile 3 91 23 45 67". */
const holdsLocalNumber = (run) =>
  run.some((_, from) => {
    let digits = "";
    return run.slice(from, from + 10).some((group) => LOCAL_NUMBER.test((digits += group.digits)));
  });

function readsAsSizes(run) {
  const values = run.map(({ digits }) => Number(digits));
  if (run.some(({ digits }) => digits.length > 5)) return false;
  if (run.at(-1).isLength && values.at(-1) >= Math.max(...values) / 10) return true;
  // No size starts with a zero, though a time after a date may.
  const dialled = run.slice(0, -1).some(({ digits }) => /^0\d/.test(digits));
  if (
    dialled ||
    /^65[689]\d{7}$/.test(digitsIn(run)) ||
    values.some((value) => value >= LARGEST_SIZE)
  )
    return false;
  const listed = run.slice(1).every(({ gap }) => /[,;/&] /.test(gap));
  if (listed || values.every((value) => value % 5 === 0 && (value < 100 || value % 10 === 0)))
    return true;
  return !holdsLocalNumber(run) && !FOREIGN_GROUPING.test(run.map(({ digits }) => digits.length));
}

/** A short length beside a number is no part of it: "9123 4567 5mm gap". */
const withoutLength = (run) =>
  run.at(-1).isLength && run.at(-1).digits.length < 3 ? run.slice(0, -1) : run;

/** @returns {number[][]} `[start, end]` of each in the folded text. */
module.exports = function findNumbers({ lower }) {
  const spans = ALWAYS.flatMap((pattern) =>
    [...lower.matchAll(pattern)].map(({ indices }) => indices[1]),
  );
  for (const run of digitRuns(lower).map(withoutLength)) {
    if (digitsIn(run).length < SHORTEST) continue;
    const [{ start }, { end }] = [run[0], run.at(-1)];
    const before = lower.slice(Math.max(0, start - CUE_REACH), start);
    const bracketed = lower.slice(start, end).includes(")");
    const [opening] = (bracketed ? /(?:\+ ?)?\(?\+?$/ : /(?:\+ ?)?$/).exec(before);
    if (opening.includes("+") || CALL_CUE.test(before) || !readsAsSizes(run)) {
      spans.push([start - opening.length, end]);
    }
  }
  return spans;
};
