// Hides people in text that a contractor will read, and leaves the rest exactly as typed.

const findAddresses = require("./findAddresses");
const findPhones = require("./findPhones");
const { findTitledNames } = require("./findTitledNames");
const foldText = require("./foldText");
const SpacedName = require("./SpacedName");
const { splitWords } = require("./splitWords");
const UnspacedName = require("./UnspacedName");

const HIDDEN = "[hidden]";

/** Spans that overlap, or that only spaces part, become one mark. */
function hide(text, spans) {
  let masked = "";
  let end = 0;
  for (const [from, to] of spans.sort(([a], [b]) => a - b)) {
    const kept = text.slice(end, Math.max(end, from));
    if (!masked || /[^ ]/.test(kept)) masked += kept + HIDDEN;
    end = Math.max(end, to);
  }
  return masked + text.slice(end);
}

class Masker {
  #names;

  /** @param {string[]} names The unit's owners, past and present. None for common property. */
  constructor(names = []) {
    this.#names = names
      .filter(Boolean)
      .map(foldText)
      .flatMap((name) => [new SpacedName(name), new UnspacedName(name)]);
  }

  /**
   * Replaces emails, phone numbers, links, chat handles, titled names and the owners' names with
   * "[hidden]".
   * @param {string | null} text
   * @returns {string | null}
   */
  mask(text) {
    if (!text) return text;
    const folded = foldText(text);
    const words = splitWords(folded);
    const spans = [
      ...findAddresses(folded),
      ...findPhones(folded),
      ...findTitledNames(folded, words),
      ...this.#names.flatMap((name) => name.findIn(folded, words)),
    ];
    return hide(text, spans.map(folded.sourceOf));
  }
}

module.exports = Masker;
