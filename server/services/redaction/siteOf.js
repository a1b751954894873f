// What masking knows of a whole development.

const People = require("./People");

/**
 * @param {{ room: string, category: string, item: string }[]} [items] Its catalogue.
 * @param {People} [neighbours] The owners of all its units.
 * @returns `catalogue`, the catalogue's words; and `labels`, from each of its wordings to the masked
 *   copy, which is filled in when first needed.
 */
module.exports = function siteOf(items = [], neighbours = new People()) {
  const labels = items.flatMap(({ room, category, item }) => [room, category, item]);
  const catalogue = new Set(labels.flatMap((label) => label.toLowerCase().match(/[a-z]+/g) ?? []));
  return { neighbours, catalogue, labels: new Map(labels.map((label) => [label, null])) };
};
