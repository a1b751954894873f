// When two pieces of a catalogue's wording are the same thing: whatever their case or spacing.

const keyOf = (label) =>
  label.normalize("NFKC").toLowerCase().replace(/\s+/g, "").replace(/’/g, "'");

const sameLabel = (one, other) => keyOf(one) === keyOf(other);

const sameItem = (one, other) =>
  ["room", "category", "item"].every((field) => sameLabel(one[field], other[field]));

/** Why `wanted` cannot join a catalogue's current `items`, or null when it can. */
function twinProblem(wanted, items) {
  const twin = items.find((each) => each.id !== wanted.id && sameItem(each, wanted));
  return twin ? `${twin.room} already has “${twin.item}” under ${twin.category}.` : null;
}

module.exports = { sameLabel, sameItem, twinProblem };
