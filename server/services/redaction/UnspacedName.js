// One owner's name in Chinese or another script without spaces, and the places where it appears.

const { UNSPACED } = require("./splitWords");
const { DOUBLE_SURNAMES, TITLES, WORD_NAMES } = require("./words/chinese");

const RUN = new RegExp(`[${UNSPACED}]+(?:[ ·・][${UNSPACED}]+)*`, "gu");
const TITLE = `(?:${TITLES.join("|")})`;
const TITLE_AT_END = new RegExp(`(?<=.)${TITLE}$`, "u");
const CUE = "(?<=找|联系|联络|通知|打给|问|姓|我是|我叫)";
const BETWEEN = "[ ·・.-]{0,2}";

const spaced = (part) => [...part].join(BETWEEN);
const alone = (part) => `(?<!\\p{sc=Han})${part}(?!\\p{sc=Han})`;

/** Pattern sources for the ways in which one Chinese name is written. */
function chineseForms(name) {
  const letters = [...name];
  const cut = letters.length === 4 || DOUBLE_SURNAMES.some((s) => name.startsWith(s)) ? 2 : 1;
  const surname = letters.slice(0, cut).join("");
  const given = letters.slice(cut).join("");
  const withCue = (part) => [
    `${part} ?${TITLE}`,
    `${CUE}${part}[生太姐哥总]`,
    `(?<!\\p{sc=Han})${part}[太姐哥](?![多少大小高低深浅严明])`,
    `[老小阿]${part}(?![色度点线斑块])`,
    `${CUE}${part}`,
    alone(part),
  ];
  if (!given) return withCue(surname);

  const plain = letters.length - cut > 1 && !WORD_NAMES.has(given);
  return [
    `${spaced(name)}${TITLE}?`,
    `${spaced(given)}${BETWEEN}${surname}`,
    ...(plain ? [spaced(given), `[小阿]${letters.at(-1)}`] : withCue(given)),
    ...(cut === 2 ? [surname] : withCue(surname)),
  ];
}

function formsOf(run) {
  const pieces = run.replace(TITLE_AT_END, "").split(/[ ·・]/);
  const whole = pieces.join("");
  if (/^\p{sc=Han}{1,4}$/u.test(whole)) return chineseForms(whole);
  return pieces.flatMap((piece) => {
    if (/^\p{sc=Han}{1,4}$/u.test(piece)) return chineseForms(piece);
    // A Korean name is a surname of one syllable, then the given name.
    const korean = /^\p{sc=Hangul}/u.test(piece) ? [...piece.normalize("NFC")] : [];
    return korean.length === 3 ? [piece, korean.slice(1).join("").normalize("NFKD")] : [piece];
  });
}

class UnspacedName {
  #pattern;

  /** @param {{ lower: string }} name Folded. */
  constructor({ lower }) {
    const forms = (lower.match(RUN) ?? []).flatMap(formsOf);
    this.#pattern = forms.length > 0 ? new RegExp(forms.join("|"), "gu") : null;
  }

  /** @returns {number[][]} `[start, end]` of each mention in the folded text. */
  findIn({ lower }) {
    if (!this.#pattern) return [];
    return [...lower.matchAll(this.#pattern)].map(({ 0: found, index }) => [
      index,
      index + found.length,
    ]);
  }
}

module.exports = UnspacedName;
