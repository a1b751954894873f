// Hides people in text that a contractor will read, and leaves the rest exactly as typed.

const findAddresses = require("./findAddresses");
const findPhones = require("./findPhones");
const { findTitledNames } = require("./findTitledNames");
const foldText = require("./foldText");
const { OwnerContacts, isContact } = require("./OwnerContacts");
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
  #people;

  /**
   * @param {string[]} known The names, emails and phone numbers of the unit's owners, past and
   *   present. None for common property.
   * @param {import("./Neighbours")} [neighbours] The owners of the whole development.
   */
  constructor(known = [], neighbours) {
    const names = known.filter((entry) => entry && !isContact(entry)).map(foldText);
    this.#people = [
      ...names.flatMap((name) => [new SpacedName(name), new UnspacedName(name)]),
      new OwnerContacts(known.filter(isContact)),
      ...(neighbours ? [neighbours] : []),
    ];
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
      ...this.#people.flatMap((finder) => finder.findIn(folded, words)),
    ];
    return hide(text, spans.map(folded.sourceOf));
  }
}

module.exports = Masker;
