// Reads the neighbours of an owner's name that is also an ordinary word, to tell "ask for Low"
// from "low pressure".

const { isTitle } = require("./findTitledNames");
const { isCapitalised, runsOn } = require("./splitWords");
const { GRAMMAR_WORDS, MONTHS, isRepairWord } = require("./words/ordinary");

const REACH = 24;
const endingWith = (words) => new RegExp(`(?:^|[^a-z])(?:${words})[ :,-]{1,3}$`);

const CALL_CUE = endingWith(
  "call|calling|ring|phone|contact|text|sms|msg|message|whatsapp|email|ask|ask for|asking for|" +
    "tell|inform|notify|meet|attn|attention|name|name is|i am|i'm|speak to|speak with|talk to|" +
    "liaise with|regards|rgds|hubungi|cari",
);
// These come before things as often as before people.
const WEAK_CUE = endingWith(
  "look for|find|see|with|to|for|from|by|and|this is|it's|owner|tenant|wife|husband|son|" +
    "daughter|thanks|thank you|thx|tq|cheers|hi|dear",
);
const DATE_CUE =
  /(?:\d(?:st|nd|rd|th)?|\b(?:in|by|of|since|until|till|from|early|late|mid|end|last|next|this))[ -]?$/;
const SIGNATURE_CUE = /(?:[.!,] *[-~]|\n *[-~]?|~) *$/;
const DEED =
  /^(?: (?:says|said|asked|told|wants|lives|called|here\b|family|residence|(?:is|will be) (?:at )?(?:home|away|overseas)|(?:will|can) (?:open the|let|meet|call|show you)|has the key)|'s\b| ?[(:-]? ?(?:hp\b|\+65|[89]\d{3} ?\d{4}))/;

const COLOUR_CUE = endingWith("light|dark|pale|colou?r|colou?r is|turn(?:s|ed|ing)?|is|in|a|the");

const COLOURED =
  /^[ -](?:colou?r|shade|tone|tint|brown|stain|mark|patch|spot|streak|smudge|residue|discolou?r|paint|grout|sealant|silicone|tile|laminate|vinyl|marble|stone|wood|timber|leather|carpet|finish|panel|wall|floor|skirting|cabinet|door\b)/;

/** Singapore's commonest surname is a colour only where it describes something. */
const isColour = (word, before, after) =>
  COLOURED.test(after) || (!isCapitalised(word) && COLOUR_CUE.test(before));

/** Whether `words[index]`, part of an owner's name, is the person here. */
function meansPerson(words, index, { lower }) {
  const [previous, word, next] = [words[index - 1], words[index], words[index + 1]];
  const before = lower.slice(Math.max(0, word.start - REACH), word.start);
  const after = lower.slice(word.end, word.end + REACH);
  const capitalised = isCapitalised(word);
  const endsClause = !runsOn(next);
  const grammar = GRAMMAR_WORDS.has(word.text);

  if (isTitle(previous) && /^\.? ?$/.test(word.gap)) return !grammar || capitalised || endsClause;
  if (CALL_CUE.test(before)) return !grammar || capitalised || endsClause;
  if (word.text === "tan") return !isColour(word, before, after);
  if (MONTHS.has(word.text) && (DATE_CUE.test(before) || /^[ -]?\d{1,4}(?![\d ]{4})/.test(after))) {
    return false;
  }
  if (word.text !== "he" && DEED.test(after))
    return !isRepairWord(word.text) || !after.startsWith("'") || capitalised;
  if (!capitalised) return false;
  if (!next && SIGNATURE_CUE.test(before)) return true;
  if (WEAK_CUE.test(before)) return endsClause || !isRepairWord(next.text);
  const midSentence = runsOn(word) && previous?.typed === previous?.text;
  return midSentence && !isRepairWord(word.text);
}

module.exports = meansPerson;
