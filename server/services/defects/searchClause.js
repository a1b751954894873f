// A search, as rules/search.js reads it, in SQL.

const { readSearch } = require("../../../rules/search");

// LIKE would send any other part through the whole trigram index, which is far slower than a scan.
const HAS_TRIGRAM = /[\p{L}\p{N}]{3}|[^\p{L}\p{N}][\p{L}\p{N}]/u;

// A unit's trigrams are in most rows, so it is found by the defects_by_door index instead.
const UNIT = /^( Blk [^\s#]+ )?#\d+-\d+ $/;

/** `caseNumber`, `unitRef` and `text` are the SQL for those of a row, and for its searched text. */
module.exports = function searchClause(where, typed, { caseNumber, unitRef, text }) {
  function atUnit(place) {
    const door = `split_part(${unitRef}, '#', 2) = ${where.value(place.split("#")[1])}`;
    return place.startsWith("#") ? door : `${door} AND ${unitRef} = ${where.value(place)}`;
  }
  function holds(member) {
    if (typeof member === "number") return `${caseNumber} = ${where.value(member)}`;
    if (UNIT.test(member)) return atUnit(member.trim());
    return HAS_TRIGRAM.test(member)
      ? `${text} LIKE ${where.value(`%${member.replace(/[\\%_]/g, "\\$&")}%`)}`
      : `strpos(${text}, ${where.value(member)}) > 0`;
  }
  const terms = readSearch(typed).map((term) => `(${term.map(holds).join(" OR ")})`);
  return terms.join(" AND ") || "true";
};
