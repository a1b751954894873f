// Names the embedded database's recurring statements, so that it parses and plans each only once.
// Planning is most of what a short statement costs there.

const { randomUUID } = require("node:crypto");
const Conditions = require("../Conditions");

const MOST_KEPT = 500;

class KeptStatements {
  #names = new Map();

  /** What node-postgres takes in place of `text`. */
  queryFor(text) {
    // The best plan for a filter or a search depends on its values, so those are planned afresh.
    if (text.includes(Conditions.MARK)) return text;
    if (!this.#names.has(text) && this.#names.size < MOST_KEPT) {
      this.#names.set(text, `kept_${randomUUID()}`);
    }
    return { text, name: this.#names.get(text) };
  }
}

module.exports = KeptStatements;
