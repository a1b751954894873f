// The words for what is wrong and for what it is wrong with, each with the others that mean the same.

const FAULTS = {
  hollow: "hollow hollowness drummy debonded creak squeak",
  crack: "crack hairline",
  chip: "chip",
  scratch: "scratch scuff",
  dent: "dent",
  stain: "stain mark spot dirty discoloured discolouration",
  uneven: "uneven unevenness lippage rough bumpy wavy unlevel",
  gap: "gap",
  missing: "missing incomplete",
  loose: "loose shaky wobbly wobble detached",
  peel: "peel patchy flake bubble blister",
  leak: "leak leakage leaky drip",
  damp: "damp seepage seep mould mouldy moisture",
  pond: "pond stagnant puddle",
  rust: "rust rusty corroded corrosion",
  noisy: "noisy noise vibrate vibration rattle",
  faulty: "faulty dead spoilt spoiled malfunction defective",
  misaligned: "misaligned misalignment crooked slanted tilted skewed alignment",
  stiff: "stiff stuck tight jam",
  choked: "choke clog block slow slowly smelly smell",
  warp: "warp bent bowed",
  rub: "rub",
  damaged: "damage torn broken",
  weak: "weak",
  trip: "trip",
  debris: "debris rubbish",
};

const THINGS = {
  floor: "floor",
  board: "board vinyl parquet timber plank",
  tile: "tile",
  wall: "wall",
  ceiling: "ceiling",
  door: "door",
  window: "window",
  socket: "socket outlet powerpoint sso",
  light: "light lamp downlight",
  aircon: "aircon ac fcu",
  tap: "tap faucet mixer",
  toilet: "toilet wc",
  worktop: "worktop countertop counter tabletop",
  sealant: "sealant silicone silicon caulk",
  cabinet: "cabinet cupboard",
  wardrobe: "wardrobe closet",
  railing: "railing balustrade handrail",
  paint: "paint paintwork",
  lock: "lock lockset",
  handle: "handle knob",
};

/** Phrases that stand for one of the words above. */
const PHRASES = [
  [/\bflush(?: is)? not working/g, "noflush"],
  [/\bnot cold/g, "nocool"],
  [/\bnot (?:filled|done|installed|provided)/g, "missing"],
  [
    /\b(?:not|no|cannot|cant|doesnt|unable to)(?: be)? (?:work|function|power|turn on)\w*/g,
    "faulty",
  ],
  [/\b(?:not|cannot|cant|doesnt|unable to)(?: be)? (clos|lock|latch|cool|flush|seal)\w*/g, "no$1"],
  [/\bnot (?:align|straight)\w*/g, "misaligned"],
  [/\bnot (?:level|even|flat)\w*/g, "uneven"],
  [/\b(?:hard|difficult) to \w+|\bnot (?:slide )?smooth\w*/g, "stiff"],
  [/\bpower (?:point|outlet)/g, "socket"],
  [/\bair con\w*|\ba\/c\b/g, "aircon"],
  [/\bwater (?:mark|stain)\w*/g, "damp"],
  [/\blow (?:water )?pressure|\bpressure (?:is )?low/g, "weak water"],
  [/\bno hot water/g, "nohot"],
];

const REFUSALS = ["noclos", "nolock", "nolatch", "nocool", "noflush", "noseal", "nohot"];

const FILLER = new Set(
  "a an and are at does for found has in is keep not of on or the to with".split(" "),
);

const stem = (word) =>
  word.length < 4
    ? word
    : word.replace(/(?<=.{3})(?:ing|ed|es|(?<!s)s|e)$/, "").replace(/([pbmg])\1$/, "$1");

const meanings = new Map(
  Object.entries({ ...FAULTS, ...THINGS }).flatMap(([meaning, words]) =>
    words.split(" ").map((word) => [stem(word), meaning]),
  ),
);

/** A text's words in order, each as the one that stands for all of its meaning. */
function termsOf(text) {
  const plain = PHRASES.reduce(
    (said, [phrase, meaning]) => said.replace(phrase, meaning),
    text.toLowerCase().replace(/['’]/g, ""),
  );
  return (plain.match(/\p{L}{2,}/gu) ?? [])
    .filter((word) => !FILLER.has(word))
    .map((word) => (REFUSALS.includes(word) ? word : (meanings.get(stem(word)) ?? stem(word))));
}

const isFault = (term) => Object.hasOwn(FAULTS, term) || REFUSALS.includes(term);
const isThing = (term) => Object.hasOwn(THINGS, term);

module.exports = { termsOf, isFault, isThing };
