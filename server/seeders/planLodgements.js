// Which defects the demo's people lodge, oldest first. Units collect their keys in turn, and each
// lodges its defects over the weeks that follow.

const { COMMON_PROPERTY } = require("../../rules/defectTerms");
const { Chance } = require("./Chance");
const { STAFF, FIRMS } = require("./people");
const { HISTORY_DAYS, SHOWCASE, COMMON_FEEDBACK, storyFor, locationNoteFor } = require("./stories");

/** A unit lodges within this share of the history, either side of its turn. */
const SPREAD = 1 / 8;
const MOST_COMMON_PROPERTY = 60;
const USUAL = new Map(FIRMS.flatMap((firm) => firm.categories.map((name) => [name, firm])));
const USUAL_FOR_ITEM = new Map(FIRMS.flatMap((firm) => firm.items.map(({ item }) => [item, firm])));

/** How many days ago the unit at `index` of `count` had its keys, at the latest. */
const daysWithKeys = (index, count) => HISTORY_DAYS * (1 - index / count + SPREAD) + 1;

function inUnit(unit, { id, room, category, item, repairDays }, chance, wording) {
  const { ref: unitRef, block, level } = unit.parts;
  return {
    lodger: unit.owner,
    firm: USUAL_FOR_ITEM.get(item) ?? USUAL.get(category),
    repairDays,
    subject: {
      isCommon: false,
      unitId: unit.id,
      unitRef,
      block,
      commonArea: null,
      level,
      catalogueItemId: id,
      room,
      category,
      item,
      ...unit.pinIn(room),
      locationNote: locationNoteFor(category, unit.owner, chance, wording),
      severity: chance.pick([null, null, "low", "low", "medium", "medium", "high"]),
    },
  };
}

function onCommonProperty(block, chance) {
  const { trade, level = chance.integer(1, 11), ...wording } = chance.pick(COMMON_FEEDBACK);
  return {
    lodger: chance.pick(STAFF),
    firm: USUAL.get(trade),
    subject: {
      isCommon: true,
      unitId: null,
      block: level > 1 ? block : null,
      level,
      category: COMMON_PROPERTY,
      item: COMMON_PROPERTY,
      ...wording,
    },
  };
}

/** Yields `count` of `{ daysAgo, story, subject, lodger, firm, repairDays }`. */
function* planLodgements({ units, catalogue }, count) {
  const chance = new Chance("lodgements");
  const occupied = units.filter((unit) => unit.hasKeys);
  const showcase = SHOWCASE.slice(0, count).map(({ daysAgo, story, room, item }, index) => {
    const listed = catalogue.find((each) => each.room === room && each.item === item);
    return { daysAgo, story, ...inUnit(units[0], listed, chance, { signed: index % 4 === 1 }) };
  });
  const others = count - showcase.length;
  const commonEvery = Math.max(25, Math.ceil(others / MOST_COMMON_PROPERTY));

  for (let index = 0; index < others; index++) {
    const progress = (index + chance.fraction()) / others;
    const daysAgo = HISTORY_DAYS * (1 - progress);
    while (showcase[0]?.daysAgo >= daysAgo) yield showcase.shift();

    const story = storyFor(daysAgo, chance);
    if (index % commonEvery === commonEvery - 1) {
      const feedback = onCommonProperty(units[index % units.length].block, chance);
      yield {
        daysAgo,
        story: story.replace("withdraw", "close").replace(" recordNotice", ""),
        ...feedback,
      };
    } else {
      // Folded back at both ends, so that the first and last units get their share.
      const turn = 1 - Math.abs(1 - Math.abs(progress + chance.between(-SPREAD, SPREAD)));
      const unit = occupied[Math.floor(turn * occupied.length)];
      yield { daysAgo, story, ...inUnit(unit, chance.pick(unit.catalogue), chance) };
    }
  }
  yield* showcase;
}

module.exports = { planLodgements, daysWithKeys };
