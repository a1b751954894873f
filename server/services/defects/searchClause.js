// A search, as rules/search.js reads it, in SQL.

const { readSearch } = require("../../../rules/search");

// LIKE would send any other part through the whole trigram index, which is far slower than a scan.
const HAS_TRIGRAM = /[\p{L}\p{N}]{3}|[^\p{L}\p{N}][\p{L}\p{N}]/u;

/** `caseNumber` and `text` are the SQL for a row's case number and its searched text. */
module.exports = function searchClause(where, typed, { caseNumber, text }) {
  function holds(member) {
    if (typeof member === "number") return `${caseNumber} = ${where.value(member)}`;
    return HAS_TRIGRAM.test(member)
      ? `${text} LIKE ${where.value(`%${member.replace(/[\\%_]/g, "\\$&")}%`)}`
      : `strpos(${text}, ${where.value(member)}) > 0`;
  }
  const terms = readSearch(typed).map((term) => `(${term.map(holds).join(" OR ")})`);
  return terms.join(" AND ") || "true";
};
