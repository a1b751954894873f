// Which of a room's catalogue items a checker's words describe. An item must agree with them both on
// what is wrong and on what it is wrong with, since "Something else" is better than a wrong trade.

const { isFault, isThing, termsOf } = require("./defectWords");

/** What follows these is a landmark: a tile "near the door" is no fault of the door. */
const LANDMARK =
  /\b(?:near|beside|behind|under|underneath|below|above|next to|opposite|by|facing|in front|(?:left|right) of)\b[^·,;]*/gi;
/** What follows these is the thing itself: a paint stain "on the floor". */
const ON = /\b(?:on|at)\b([^·,;]*)/i;
/** These are in items' names, but are not what an item is about. */
const VAGUE = new Set(
  termsOf("water edge between around left behind open point surface flow main"),
);
const FAILURES = ["loose", "stiff", "damaged"];

function read(entry) {
  const terms = [...new Set(termsOf(entry.item))];
  const category = termsOf(entry.category);
  return { entry, terms, category, things: terms.filter((term) => !isFault(term)) };
}

/** A function from words to `{ entry, isSure }`, or null. `entries` are one room's items. */
module.exports = function itemFinder(entries) {
  const items = entries.map(read);
  const things = new Set(items.flatMap((item) => [...item.things, ...item.category]));
  const isSubject = (term) => isThing(term) || (things.has(term) && !VAGUE.has(term));

  return (words) => {
    const text = words.replace(LANDMARK, " ");
    const terms = termsOf(text);
    const said = new Set(terms);
    const count = (wanted) => wanted.filter((term) => said.has(term)).length;
    const isUnsaid = (wanted) => wanted.length > 0 && count(wanted) === 0;
    const subject = termsOf(ON.exec(text)?.[1] ?? "").find(isSubject) ?? terms.find(isSubject);
    // "Cracked hob" is no cracked tile, even where the catalogue has no word for a hob. Only a floor ponds.
    const isBare = (!subject && terms.every(isFault)) || said.has("pond");

    function fits({ entry, terms: own, things: named, category }) {
      const isAbout = [...named, ...category].includes(subject);
      if (!isAbout && !isBare)
        return !subject && text.toLowerCase().includes(entry.item.toLowerCase());
      // A loose hinge is a faulty one.
      const partFails = own.includes("faulty") && count(named.slice(1)) > 0 && count(FAILURES) > 0;
      return partFails || count(own.filter(isFault)) > 0 || count(own) === own.length;
    }

    const [best, next] = items
      .filter(fits)
      .map((item) => ({
        entry: item.entry,
        // Among equals, an item loses if it names a thing of which nothing was said.
        score: count(item.terms) + count(item.category) - (isUnsaid(item.things) ? 0.5 : 0),
      }))
      .sort((a, b) => b.score - a.score);
    return best ? { entry: best.entry, isSure: best.score !== next?.score } : null;
  };
};
