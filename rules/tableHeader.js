// Reads the header of a pasted list: which column holds each field.

const MOST_ON_A_LINE = 9;
const ORDINAL = /\b(\d)(st|nd|rd|th)\b/g;
const SECOND = /\b(joint|second|spouse|co(?=[- ]?(own|purch|buy)))/;

/** A heading's letters, and which of a line's people it is for, from 0, if it says. */
function readHeading(cell) {
  const text = /^[^@]{1,60}$/.test(cell) ? cell.toLowerCase().replace(ORDINAL, "$1") : "";
  const number = Number(text.match(/\d+/)?.[0] ?? (SECOND.test(text) ? 2 : NaN));
  return {
    cell,
    word: text.replace(/\(.*\)|[^a-z]/g, ""),
    nth: number >= 1 && number <= MOST_ON_A_LINE ? number - 1 : undefined,
  };
}

/** Each gives a field's column or columns as `at`, and any two headings that leave it in doubt. */
const single = ([[first, second]]) => ({ at: first.at, clash: second && [first, second] });

const gathered = (matches) => ({ at: matches.flat().map(({ at }) => at) });

function numbered(matches) {
  const at = [];
  for (const headings of matches) {
    const own = [];
    for (const heading of headings) {
      let { nth = 0 } = heading;
      const isInDoubt = own[nth] && own[nth].word !== heading.word && at[nth] === undefined;
      if (isInDoubt) return { at, clash: [own[nth], heading] };
      // The same heading again is the next person's.
      while (own[nth]) nth += 1;
      if (nth < MOST_ON_A_LINE) own[nth] = heading;
    }
    own.forEach((heading, nth) => (at[nth] ??= heading.at));
  }
  return { at };
}

/** Which cell holds each field, if these cells are headings. A field's earlier patterns win. */
function headerOf(cells, format) {
  const headings = cells.map((cell, at) => ({ ...readHeading(cell), at }));
  const columns = {};
  let repeated;
  for (const [field, patterns] of Object.entries(format.headings)) {
    const matches = patterns
      .map((pattern) => headings.filter(({ word }) => pattern.test(word)))
      .filter(({ length }) => length > 0);
    if (matches.length === 0) continue;
    let place = single;
    if (format.numbered?.includes(field)) place = numbered;
    if (format.gathered?.includes(field)) place = gathered;
    const { at, clash } = place(matches);
    columns[field] = at;
    if (clash) repeated = clash.map(({ cell }) => `"${cell}"`).join(" and ");
  }
  const isHeader = format.keyField in columns || Object.keys(columns).length > 1;
  return isHeader ? { columns, repeated } : null;
}

module.exports = { headerOf, MOST_ON_A_LINE };
