// Drops generated names, numbers and emails into generated notes. The seed is fixed.

const fc = require("fast-check");
const Masker = require("../../../services/redaction/Masker");

const RUNS = { seed: 20270106, numRuns: 2000 };
const oneOf = (...values) => fc.constantFrom(...values);
const between = (min, max) => fc.integer({ min, max });
const joined = (...parts) => fc.tuple(...parts).map((values) => values.join(""));

const clause = fc.oneof(
  oneOf(
    "Hollow tile beside the shower",
    "long crack along the ceiling line",
    "Low water pressure at the basin",
    "white stain on the glass",
    "door will not latch",
    "地砖空鼓",
    "paip bocor bawah sinki",
  ),
  joined(oneOf("gap of "), between(1, 9999), oneOf("mm", " mm", " cm", ".5 mm")),
  joined(oneOf("panel "), between(100, 9999), oneOf("x", " x ", "×"), between(100, 9999)),
  joined(oneOf("seen "), between(1, 28), oneOf("/1/", "/09/", "/12/"), oneOf("27", "2027")),
  joined(oneOf("drips from #"), between(10, 99), oneOf("-"), between(10, 9999)),
  joined(oneOf("worst at "), between(1, 12), oneOf("pm", ".30am", ":45")),
);

const syllable = joined(oneOf(..."zvkjq"), oneOf(..."aeiou"), oneOf("z", "x", "v", "rk", "nj"));
const namePart = fc
  .array(syllable, { minLength: 1, maxLength: 3 })
  .map((syllables) => syllables.join("").replace(/^./, (letter) => letter.toUpperCase()));
const name = fc.array(namePart, { minLength: 2, maxLength: 4 });

const recased = (text) =>
  oneOf(text, text.toLowerCase(), text.toUpperCase(), text.replace(/e/g, "é"));
const mentionOf = (parts) =>
  fc
    .tuple(fc.shuffledSubarray(parts, { minLength: 1 }), oneOf(" ", "-", ""))
    .chain(([chosen, gap]) => recased(chosen.join(gap)));

const inScript = (zero) => (text) => text.replace(/\d/g, (d) => String.fromCodePoint(zero + +d));
const phone = fc
  .tuple(
    oneOf("", "+65 ", "+65", "(+65) ", "65-"),
    joined(oneOf(..."689"), between(100, 999)),
    oneOf("", " ", "-", ".", " - ", "\u200b", "\u00a0"),
    between(1000, 9999),
    oneOf(0x30, 0x30, 0xff10, 0x660, 0xbe6),
  )
  .map(([code, head, gap, tail, zero]) => inScript(zero)(`${code}${head}${gap}${tail}`));

const email = joined(
  fc.stringMatching(/^[a-z][a-z0-9]{1,8}([._][a-z0-9]{1,6})?$/),
  oneOf("@", " @ ", " (at) ", "[at]", " at "),
  oneOf("example", "mail.example", "gmail"),
  oneOf(".com", ".com.sg", " dot com", "(dot)org"),
);

const gap = oneOf(". ", ", ", "\n", " / ", "，");

function expectOnlySecretHidden(parts, secret, [before, gapBefore, gapAfter, after]) {
  const masked = new Masker([parts.join(" ")]).mask(before + gapBefore + secret + gapAfter + after);
  expect(masked).toBe(`${before}${gapBefore}[hidden]${gapAfter}${after}`);
}

const surroundings = fc.tuple(clause, gap, gap, clause);

test("an owner's name is hidden in any order, case and spacing", () => {
  const named = name.chain((parts) => fc.tuple(fc.constant(parts), mentionOf(parts)));
  fc.assert(
    fc.property(named, surroundings, ([parts, mention], around) =>
      expectOnlySecretHidden(parts, mention, around),
    ),
    RUNS,
  );
});

test("a phone number is hidden in any spacing and script", () => {
  fc.assert(fc.property(name, phone, surroundings, expectOnlySecretHidden), RUNS);
});

test("an email is hidden however it is spelled out", () => {
  fc.assert(fc.property(name, email, surroundings, expectOnlySecretHidden), RUNS);
});

test("a note that names nobody comes back as typed", () => {
  const note = fc.array(joined(clause, gap), { maxLength: 12 }).map((parts) => parts.join(""));
  fc.assert(
    fc.property(note, (text) => {
      expect(new Masker(["Low Mei Ling", "Tan Wei Long"]).mask(text)).toBe(text);
    }),
    RUNS,
  );
});

test("whatever the text and the name, what is not hidden is the text's own, in order", () => {
  const anyText = fc.string({ unit: "binary", maxLength: 60 });
  fc.assert(
    fc.property(anyText, anyText, phone, anyText, (owner, before, number, after) => {
      const text = `${before} hp ${number} ${after}`;
      const masked = new Masker([owner]).mask(text);
      expect(masked).not.toContain(number);
      let at = 0;
      for (const kept of masked.split("[hidden]")) {
        at = text.indexOf(kept, at);
        expect(at).toBeGreaterThanOrEqual(0);
      }
    }),
    RUNS,
  );
});

test("a stranger's name is hidden like the owner's", () => {
  // One syllable can be a word: "vex".
  const named = name
    .map((parts) => parts.map((part) => part + part.toLowerCase()).join(" "))
    .chain(recased);
  fc.assert(
    fc.property(named, surroundings, (mention, around) =>
      expectOnlySecretHidden(["Tan Wei Long"], mention, around),
    ),
    RUNS,
  );
});

test("no word before a phone number excuses it", () => {
  const excuse = oneOf("item", "lot", "model", "serial", "size", "no.", "ref", "tile", "PO");
  fc.assert(
    fc.property(excuse, phone, (word, number) => {
      expect(new Masker().mask(`${word} ${number}`)).toBe(`${word} [hidden]`);
    }),
    RUNS,
  );
});

test("uncovering everything never shows one of the unit's people", () => {
  fc.assert(
    fc.property(name, surroundings, (parts, [before, gapBefore, gapAfter, after]) => {
      const text = before + gapBefore + parts.join(" ") + gapAfter + after;
      const masker = new Masker([parts.join(" ")], undefined, { uncover: [text, ...parts] });
      expect(masker.mask(text)).toBe(`${before}${gapBefore}[hidden]${gapAfter}${after}`);
    }),
    RUNS,
  );
});
