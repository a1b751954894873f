// The small words that show whether the word beside them is a person or a thing.

const setOf = (words) => new Set(words.trim().split(/\s+/));

/** Almost always followed by a name. */
const TITLES = setOf(`mr mrs mdm madam madame mister prof professor encik cik puan tuan datuk dato
  datin haji hajjah hj hjh thiru thirumathi tmt selvi shri smt திரு திருமதி செல்வி செல்வன்`);

/** Also words or trade shorthand: "miss a spot", "MS railing", "DR window". */
const DOUBTFUL_TITLES = setOf("ms miss dr doctor sir uncle auntie aunty");

const BEFORE_A_PERSON =
  setOf(`call contact ask tell text msg whatsapp email inform meet find for with
  by attn thanks thx tq regards rgds cheers sincerely dear hi hello am im name named husband wife son
  daughter father mother mum dad brother sister tenant owner helper maid agent friend neighbour neighbor
  give let cc showed jumpa hubungi cari dengan kepada`);

const SPEECH = setOf(
  "says said say told tells wants asked lives saw noticed reported called thinks spoke mentioned",
);
/** After the first word of a clause, these say that it is a person. */
const AFTER_A_PERSON =
  /^ (?:and (?:i|me)|is (?:my|our) (?:wife|husband|son|daughter|helper|maid|tenant|agent)|is (?:home|away)|(?:is |not )?at home|works (?:nights?|shifts?|from home))\b/;
/** These lead to a person through "to" or "from": "spoke to", "message from". */
const BEFORE_TO_A_PERSON = setOf(
  "spoke speak spoken talk talked pass passed according explained message email",
);
const AUXILIARIES = setOf("will can cannot is was has had already not here");

const BEFORE_A_THING =
  setOf(`a an the some any no one two few many another each every too very so quite
  how got`);

/** They join a thing to its state: "pressure is still low". */
const STATE_LINKS = setOf(
  "is are was were still also not too very so quite now seems looks does or",
);

/** They join a thing to its place: "mark on the door". */
const PLACE_LINKS = setOf(
  "on at in of near along above below under behind beside around across the my",
);

const MONTHS = setOf("jan april may jun june august");
const BEFORE_A_MONTH = setOf("in till until since early mid late end last next of");

const GRAMMAR = new Set([
  ...AUXILIARIES,
  ...BEFORE_A_THING,
  ...STATE_LINKS,
  ...PLACE_LINKS,
  ...setOf(`after again all am and as back be been before but by come could did do down early first for from go have he
    her him his hope i if into it its just late later may me more much must need next off oh ok only open other our out over
    please pls see she should shut soon than that their them then there these they this till to up us
    we when where which while with working would yet you your`),
]);

module.exports = {
  TITLES,
  DOUBTFUL_TITLES,
  BEFORE_A_PERSON,
  SPEECH,
  AFTER_A_PERSON,
  BEFORE_TO_A_PERSON,
  AUXILIARIES,
  BEFORE_A_THING,
  STATE_LINKS,
  PLACE_LINKS,
  MONTHS,
  BEFORE_A_MONTH,
  GRAMMAR,
};
