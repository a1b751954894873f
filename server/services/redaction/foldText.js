// Reduces text to the one spelling that the finders match, and remembers where each character
// came from, so that what is not hidden goes back exactly as typed.

const { SIMPLIFIED } = require("./vocabulary");

const ASCII = /^[\t-~]*$/;
const INVISIBLE = /[\p{Cf}\p{Variation_Selector}\u20e3]/u;
const ACCENTS = /[\u0300-\u036f]/g;
const DIGIT = /\p{Nd}/u;
const LONGEST_EXPANSION = 3;

// Latin letters that Unicode does not treat as accented, and the marks that keyboards substitute.
const PLAIN = new Map(
  "ßss æae ÆAe œoe ŒOe øo ØO đd ĐD łl ŁL ıi ’' ‘' ʼ' `' ´' 。. −- –- —- ‐- ‑- ×x"
    .split(" ")
    .map((pair) => [pair[0], pair.slice(1)]),
);

/** Unicode lays out each script's digits in order from zero, in blocks of ten. */
function digitValue(char) {
  const code = char.codePointAt(0);
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((code - zero) % 10);
}

function foldChar(char) {
  if (char < "\x80") return char;
  if (INVISIBLE.test(char)) return "";
  const listed = PLAIN.get(char) ?? SIMPLIFIED.get(char);
  if (listed) return listed;
  const bare = char.normalize("NFKD").replace(ACCENTS, "");
  if (bare.length > LONGEST_EXPANSION) return char;
  return DIGIT.test(char) && bare === char ? digitValue(char) : bare;
}

/**
 * @param {string} text
 * @returns {{ cased: string, lower: string, sourceOf: Function, typed: Function }} The folded text
 *   with and without capitals; and for a `[start, end]` in it, the span and the characters in `text`.
 */
function foldText(text) {
  const foldedAs = (cased, sourceOf) => ({
    cased,
    lower: cased.toLowerCase(),
    sourceOf,
    typed: (span) => text.slice(...sourceOf(span)),
  });
  if (ASCII.test(text)) return foldedAs(text, (span) => span);

  let cased = "";
  let at = 0;
  const starts = [];
  const ends = [];
  for (const char of text) {
    const folded = foldChar(char);
    cased += folded;
    for (let i = 0; i < folded.length; i += 1) {
      starts.push(at);
      ends.push(at + char.length);
    }
    at += char.length;
    if (!folded && ends.length) ends[ends.length - 1] = at;
  }
  return foldedAs(cased, ([start, end]) => [starts[start], ends[end - 1]]);
}

module.exports = foldText;
