// Decides which runs of digits are phone numbers. libphonenumber-js knows each country's numbers;
// the rules here cover what it cannot see, and tell a number from a list of dimensions.

const { parsePhoneNumberFromString } = require("libphonenumber-js/min");
const digitRuns = require("./digitRuns");

const SHORTEST = 7;
const LONGEST = 15;
const CUE_REACH = 32;

/** Matches text that ends with one of `words`, then perhaps "me at" or "no.", then punctuation. */
const cue = (words, characters) =>
  new RegExp(
    `(?:(?<![a-z])(?:${words})(?:[ .]{1,2}(?:me|us|him|her|is|are|at|on|no|number|num)){0,3}` +
      `|(?:${characters})[我是为]?)[^a-z0-9]{0,4}$`,
  );

const CALL_CUE = cue(
  "call|(?<!o[ -])ring|dial|tel|telephone|phone|handphone|hp|h/p|ph|mobile|mob|cell|contact|reach|sms|text|" +
    "msg|message|whatsapp|wa|wechat|telegram|fax|hubungi|telefon",
  "电话|手机|打|联系|联络|微信|致电",
);
const PRODUCT_CUE = cue(
  "model|serial|s/n|sn|p/n|part|batch|lot|sku|article|art|barcode|product|code|invoice|item|order|ral|" +
    "po|wo|quotation|receipt",
  "型号|序列号",
);
const SIZE_CUE = cue(
  "(?:size|dimension|height|width|length|depth|reading|measurement|measure)[sd]?",
  "尺寸",
);

const SINGAPORE = /^(?:(?:00\d?)?65)?(?:[689]\d|3[12])\d{6}$/;
// Written without a country code: with a trunk zero, as in Malaysia, or a mobile in China.
const FOREIGN = /^(?:0[1-9]\d{7,10}|00\d{9,13}|1[3-9]\d{9})$/;
const FOREIGN_GROUPING = /^(?:(?:1,)?3,3,4|5,5)$/;

const digitsIn = (groups) => groups.map(({ digits }) => digits).join("");
const isInternational = (digits) => parsePhoneNumberFromString(`+${digits}`)?.isValid() ?? false;

/** Whether several groups read better as sizes or a list than as one number. */
function readsAsFigures(groups, { measured }) {
  if (groups.length === 1) return false;
  const values = groups.map(({ digits }) => Number(digits));
  const [first, second] = values;
  const listed = groups.slice(1).some(({ gap }) => /[,;&] |[,;&]$/.test(gap));
  if (groups[0].digits[0] === "0") return listed || groups.every((g) => g.digits.length <= 2);
  if (measured || groups.at(-1).isLength) return true;
  if (values.every((value) => value > 0 && value % (value < 1000 ? 5 : 50) === 0)) return true;
  if (groups.length === 2) return listed && Math.abs(first - second) < first / 10;
  const rising = values.every((value, i) => i === 0 || value > values[i - 1]);
  return listed && (rising || values.some((value) => value > 9));
}

function isPhone(groups, digits, context) {
  if (SINGAPORE.test(digits)) return context.called || !readsAsFigures(groups, context);
  if (digits.length < 9 || groups.length > 5) return false;
  const shaped =
    groups.length === 1 ||
    FOREIGN.test(digits) ||
    FOREIGN_GROUPING.test(groups.map((group) => group.digits.length).join());
  return shaped && !readsAsFigures(groups, context);
}

/** How many groups from `from` hold no more digits than a phone number can. */
function reachOf(run, from) {
  let count = 0;
  for (let digits = 0; from + count < run.length; count += 1) {
    digits += run[from + count].digits.length;
    if (digits > LONGEST) break;
  }
  return count;
}

/** The number of groups in the phone number that starts at `from`, or 0. */
function phoneAt(run, from, context) {
  const groups = [];
  let digits = "";
  let found = 0;
  for (const group of run.slice(from, from + reachOf(run, from))) {
    groups.push(group);
    digits += group.digits;
    if (digits.length < 8 || !isPhone(groups, digits, context)) continue;
    found = groups.length;
    if (SINGAPORE.test(digits) && !digits.startsWith("65")) break;
  }
  return found;
}

/** The number of groups at the head of a run that a "+", a cue or a country code makes a number. */
function announcedPhone(run, context) {
  const head = run.slice(0, reachOf(run, 0));
  if (head.length > 1 && head.at(-1).isLength) head.pop();
  const digits = digitsIn(head);
  if (digits.length < SHORTEST) return 0;
  if (context.called) return head.length;
  if (readsAsFigures(head, context) && !digits.startsWith("65")) return 0;
  if (context.plus) return head.length;
  const coded = digits.length >= 10 && head[0].digits.length <= 2 && head.at(-1).digits.length > 2;
  return coded && isInternational(digits) ? head.length : 0;
}

/** The length of the "+" or bracket that belongs to the number between `start` and `end`. */
function openingOf(text, start, end) {
  const opening = text.slice(start, end).includes(")") ? /\(?\+? ?\($|\(\+ ?$|\+ ?$/ : /\+ ?$/;
  return opening.exec(text.slice(Math.max(0, start - 3), start))?.[0].trimStart().length ?? 0;
}

function phonesIn(run, text) {
  const before = text.slice(Math.max(0, run[0].start - CUE_REACH), run[0].start);
  const plus = /\+ ?\(?$/.test(before);
  const called = CALL_CUE.test(before);
  if (!plus && !called && PRODUCT_CUE.test(before)) run = run.slice(1);

  const last = run.at(-1);
  const measured =
    SIZE_CUE.test(before) ||
    (last?.isLength && last.digits.length > 2 && run.every((group) => group.digits.length <= 4));
  const context = { plus, called, measured };

  const spans = [];
  for (let from = 0; from < run.length;) {
    const local = phoneAt(run, from, context);
    const whole = local > 0 && SINGAPORE.test(digitsIn(run.slice(from, from + local)));
    const count = from === 0 && !whole ? announcedPhone(run, context) || local : local;
    // More digits than any one number has: several numbers typed without a break.
    const taken = count || Number(run[from].digits.length > LONGEST);
    if (taken) {
      const { start } = run[from];
      const { end } = run[from + taken - 1];
      spans.push([start - openingOf(text, start, end), end]);
    }
    from += taken || 1;
  }
  return spans;
}

function findPhones({ lower }) {
  return digitRuns(lower)
    .filter((run) => digitsIn(run).length >= SHORTEST)
    .flatMap((run) => phonesIn(run, lower));
}

module.exports = findPhones;
