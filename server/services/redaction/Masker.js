// Makes the copy of a text that a contractor may read: only what is known to be harmless passes,
// exactly as it was typed.

const findAddresses = require("./findAddresses");
const findChinese = require("./findChinese");
const findNumbers = require("./findNumbers");
const findWords = require("./findWords");
const foldText = require("./foldText");
const People = require("./People");
const siteOf = require("./siteOf");

const HIDDEN = "[hidden]";
const FEWEST_TELLING_DIGITS = 4;
const NO_SITE = siteOf();
const NOBODY = { people: new People(), neighbours: new People() };

/** Cuts text at the spans. Those that overlap, or that only spaces part, become one hidden piece. */
function cut(text, spans) {
  const pieces = [];
  let end = 0;
  for (const [from, to, own = false] of spans.toSorted(([a], [b]) => a - b)) {
    const kept = text.slice(end, Math.max(end, from));
    if (pieces.length > 0 && /^(?: *|[-_.'])$/.test(kept))
      pieces.at(-1).text += text.slice(end, Math.max(end, to));
    else pieces.push({ text: kept, hidden: false }, { text: text.slice(from, to), hidden: true });
    pieces.at(-1).own ||= own;
    end = Math.max(end, to);
  }
  return [...pieces, { text: text.slice(end), hidden: false }].filter((piece) => piece.text);
}

/** `[start, end]` of each place where one of these phrases stands whole, in any letter case. */
function findPhrases({ lower }, phrases) {
  const runsOn = (at) => /^(?:[a-z]{2}|\d{2})$/.test(lower.slice(Math.max(0, at - 1), at + 1));
  const spans = [];
  for (const phrase of phrases.map((typed) => foldText(typed).lower).filter(Boolean)) {
    for (let at = lower.indexOf(phrase); at >= 0; at = lower.indexOf(phrase, at + 1)) {
      if (!runsOn(at) && !runsOn(at + phrase.length)) spans.push([at, at + phrase.length]);
    }
  }
  return spans;
}

class Masker {
  /** Raise this when a rule or a list changes. Copies made by an older version are made again. */
  static VERSION = 2;

  static HIDDEN = HIDDEN;

  #known;
  #choices;

  /**
   * @param {string[]} [known] The names, emails and phone numbers of the unit's people, past and
   *   present. None for common property.
   * @param {ReturnType<typeof siteOf>} [site]
   * @param {{ hide: string[], uncover: string[] }} [choices] Words that a person chose to hide or
   *   to show. Nobody can uncover the unit's people.
   */
  constructor(known = [], site = NO_SITE, choices) {
    this.#known = { ...site, people: new People().learn(known) };
    this.#choices = choices;
  }

  /** The text in order, as `{ text, hidden, own }`. `own` marks the unit's people. */
  pieces(text) {
    const folded = foldText(text);
    const { hide = [], uncover = [] } = this.#choices ?? {};
    // The catalogue reads the same in every unit, so a gap in it would give a name away.
    const known = this.#known.labels.has(text) ? { ...this.#known, ...NOBODY } : this.#known;
    const { people, neighbours } = known;
    const names = [findWords(folded, known), findChinese(folded, known)];
    const contacts = [...people.findMailboxes(folded), ...people.findNumbers(folded)];
    const own = [...names.flatMap((found) => found.own), ...contacts];
    const uncovered = findPhrases(folded, uncover).filter(
      ([from, to]) => !own.some(([start, end]) => start < to && end > from),
    );
    const doubtful = [
      ...names.flatMap((found) => found.doubtful),
      ...neighbours.findMailboxes(folded),
      ...findAddresses(folded),
      ...findNumbers(folded),
    ].filter(([start, end]) => !uncovered.some(([from, to]) => from <= start && end <= to));
    return cut(text, [
      ...own.map((span) => [...folded.sourceOf(span), true]),
      ...[...doubtful, ...findPhrases(folded, hide)].map(folded.sourceOf),
    ]);
  }

  /** A sticker is too short to look like a number to call or a code, but it can be part of one. */
  stickerPieces(sticker, note) {
    const digits = sticker.replace(/\D/g, "");
    const whole = [{ text: sticker, hidden: true, own: true }];
    if (digits.length < FEWEST_TELLING_DIGITS) return this.pieces(sticker);
    if (this.#known.people.hasNumberWith(digits)) return whole;
    const [after, before] = [`${note} ${sticker}`, `${sticker} ${note}`].map((text) =>
      this.pieces(text),
    );
    const joinsNote = after.at(-1).hidden || before[0].hidden;
    const pieces = this.pieces(sticker);
    return joinsNote && !pieces.some(({ hidden }) => hidden) ? whole : pieces;
  }

  /** The sticker or null, and "[hidden]" if any of it is. */
  maskSticker(sticker, note) {
    if (!sticker) return null;
    return this.stickerPieces(sticker, note).some(({ hidden }) => hidden) ? HIDDEN : sticker;
  }

  /** The text, which may be null, with "[hidden]" in place of whatever may identify a person. */
  mask(text) {
    if (!text) return text;
    const { labels } = this.#known;
    const isShared = !this.#choices && labels.has(text);
    if (isShared && labels.get(text)) return labels.get(text);
    const masked = this.pieces(text)
      .map((piece) => (piece.hidden ? HIDDEN : piece.text))
      .join("");
    if (isShared) labels.set(text, masked);
    return masked;
  }
}

module.exports = Masker;
