// Splits folded text into words that know their neighbours. Chinese is left to findChinese.

const LETTER = String.raw`(?:(?!\p{sc=Han})[\p{L}\p{M}])`;
const CONTRACTION = String.raw`(?:n't|'(?:s|m|d|ll|re|ve))(?!${LETTER})`;
const WORD = new RegExp(
  `((?:[od]'(?=${LETTER}{3}))?${LETTER}+?)(?:(${CONTRACTION})|(?!${LETTER}))`,
  "gu",
);
const SAME_CLAUSE = /^(?:[ \t]+|[-/_]| \d[\d.]* ?)$/;
const MODEL_NUMBER = /[a-z\d]+(?:-[a-z\d]+)*/g;

/**
 * @param {ReturnType<import("./foldText")>} folded
 * @returns {object[]} Each word's `text`, `start`, `end`, the `gap` before it and the text
 *   `preceding` and `following`; `before` and `after`, its neighbours within the clause; `standsOut`, for a capital that the sentence does not explain;
 *   and `inCode`, for the letters of something like "MSY-GE10VA".
 */
module.exports = function splitWords({ cased, lower, typed }) {
  const coded = lower.replace(MODEL_NUMBER, (run) =>
    /\d/.test(run) ? "0".repeat(run.length) : run,
  );
  const words = [];
  let from = 0;
  for (const { 0: whole, 1: stem, 2: ending, index: start } of lower.matchAll(WORD)) {
    const end = start + (ending === "n't" ? whole : stem).length;
    const gap = lower.slice(from, start);
    const last = words.at(-1);
    const capitalised = /^\p{Lu}.*\p{Ll}/u.test(cased.slice(start, end));
    const word = {
      text: lower.slice(start, end).replaceAll("'", ""),
      start,
      end,
      gap,
      preceding: lower.slice(Math.max(0, start - 6), start),
      following: lower.slice(end, end + 20),
      capitalised,
      upperCase: !capitalised && cased[start] !== lower[start],
      standsOut: capitalised && Boolean(last) && !/[.!?\n]/.test(gap),
      accented: /[\u00c0-\u00d6\u00d8-\u036f\u1e00-\u1eff]/.test(typed([start, end])),
      possessive: ending === "'s",
      inCode: coded[start] === "0",
      before: SAME_CLAUSE.test(gap) ? last : undefined,
    };
    if (word.before) last.after = word;
    words.push(word);
    from = start + whole.length;
  }
  // In A Note That Is Typed Like This, a capital says nothing.
  const isTitleCase =
    words.length >= 6 && words.every((word) => word.capitalised || word.upperCase);
  if (isTitleCase) for (const word of words) word.standsOut = false;
  return words;
};
