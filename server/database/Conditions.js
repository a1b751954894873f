// Builds a WHERE clause in which every value is bound, never pasted.

// LIKE would send any other word through the whole trigram index, which is far slower than a scan.
const HAS_TRIGRAM = /[\p{L}\p{N}]{3}|[^\p{L}\p{N}][\p{L}\p{N}]/u;

class Conditions {
  /** Opens every clause made here, for KeptStatements to know it by. */
  static MARK = "/* filtered */";

  bind = {};
  #clauses = [];

  /** Binds a value and returns its placeholder. */
  value(value) {
    const name = `v${Object.keys(this.bind).length}`;
    this.bind[name] = value;
    return `$${name}`;
  }

  add(clause) {
    this.#clauses.push(`(${clause})`);
    return this;
  }

  equals(column, value) {
    return this.add(`${column} = ${this.value(value)}`);
  }

  /** A single id is compared with `=`, which lets an index on the column also give the order. */
  oneOf(column, ids) {
    if (ids.length === 1) return this.equals(column, ids[0]);
    return this.add(`${column} = ANY(${this.value(ids)}::uuid[])`);
  }

  /** SQL that is true when the lower-case `text` holds every word of `search`. */
  holdsWords(text, search) {
    const literal = (word) => word.replace(/[\\%_]/g, "\\$&");
    const holds = (word) =>
      HAS_TRIGRAM.test(word)
        ? `${text} LIKE lower(${this.value(`%${literal(word)}%`)})`
        : `strpos(${text}, lower(${this.value(word)})) > 0`;
    return search.split(/\s+/).map(holds).join(" AND ");
  }

  toString() {
    return `${Conditions.MARK} ${this.#clauses.join(" AND ")}`;
  }
}

module.exports = Conditions;
