// Builds a WHERE clause in which every value is bound, never pasted.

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

  toString() {
    return `${Conditions.MARK} ${this.#clauses.join(" AND ")}`;
  }
}

module.exports = Conditions;
