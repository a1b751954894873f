// Repeatable choices: the same seed gives the same demo on every machine.

const { createHash } = require("node:crypto");

class Chance {
  #state;

  constructor(seed) {
    this.seed = seed;
    this.#state = createHash("sha256").update(seed).digest().readUInt32BE();
  }

  /** From 0 up to but not including 1 (the Mulberry32 generator). */
  fraction() {
    this.#state = (this.#state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.#state ^ (this.#state >>> 15), this.#state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  between(low, high) {
    return low + this.fraction() * (high - low);
  }

  /** Both ends included. */
  integer(low, high) {
    return Math.floor(this.between(low, high + 1));
  }

  oneIn(count) {
    return this.fraction() * count < 1;
  }

  pick(choices) {
    return choices[this.integer(0, choices.length - 1)];
  }

  /** A key of `weights`, each as likely as its number says. */
  weighted(weights) {
    const entries = Object.entries(weights);
    let left = this.fraction() * entries.reduce((sum, [, weight]) => sum + weight, 0);
    return entries.find(([, weight]) => (left -= weight) < 0)[0];
  }
}

/** The UUID that `name` always has. */
function idFor(name) {
  const hex = createHash("sha256").update(`handover demo ${name}`).digest("hex");
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");
}

module.exports = { Chance, idFor };
