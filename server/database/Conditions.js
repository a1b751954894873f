// Builds a WHERE clause in which every value is bound, never pasted.

const NAMES_FEW_ROWS = /\b(id|unit_id|user_id) = \$v/;
const ID = /^[\da-f-]{36}$/;
/** Whatever their values, these are one range of an index that gives the queue's order. */
const QUEUE_RANGE = /\b(development_id =|due_on <) \$v\d+/g;

class Conditions {
  /** Opens a clause whose best plan depends on its values, for KeptStatements to know it by. */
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
    const clause = this.#clauses.join(" AND ");
    const values = Object.values(this.bind).flat();
    const hasOnePlan = NAMES_FEW_ROWS.test(clause)
      ? values.every((value) => ID.test(value))
      : values.length === clause.match(QUEUE_RANGE)?.length;
    return hasOnePlan ? clause : `${Conditions.MARK} ${clause}`;
  }
}

module.exports = Conditions;
