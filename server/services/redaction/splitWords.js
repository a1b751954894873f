// Splits folded text into the words that the name and title finders walk.

const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hangul}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}`;
const WORD = new RegExp(String.raw`[a-z]+|(?:(?![a-z${UNSPACED}])[\p{L}\p{M}])+`, "gu");

/**
 * Words of the scripts that put spaces between them.
 * @returns {{ text: string, typed: string, start: number, end: number, gap: string }[]} `text` is
 *   in lower case, `typed` keeps its capitals, and `gap` is what lies since the word before.
 */
function splitWords({ cased, lower }) {
  const words = [];
  let end = 0;
  for (const { 0: text, index: start } of lower.matchAll(WORD)) {
    const gap = lower.slice(end, start);
    end = start + text.length;
    words.push({ text, typed: cased.slice(start, end), start, end, gap });
  }
  return words;
}

const isUpperCase = ({ text, typed }) => typed !== text && typed === text.toUpperCase();

/** "Lim" and "McKay", but neither "lim" nor "LIM", whose case says nothing. */
const isCapitalised = (word) => word.typed[0] !== word.text[0] && !isUpperCase(word);

/** Whether only spaces, a hyphen or an apostrophe lie between `word` and the one before. */
const runsOn = (word) => word !== undefined && /^(?: {1,3}|[-'_])$/.test(word.gap);

module.exports = { UNSPACED, splitWords, isUpperCase, isCapitalised, runsOn };
