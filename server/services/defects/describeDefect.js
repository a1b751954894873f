// What a unit's defect is called: the catalogue's wording at this moment, or "Something else".

const { SOMETHING_ELSE } = require("../../../rules/defectTerms");
const { t } = require("../../../rules/language");
const db = require("../../database");
const { invalid, notFound } = require("../../errors");

/** Archived items still count, so that a defect queued offline can be lodged. */
async function describeDefect(developmentId, { catalogueItemId, room }) {
  if (!catalogueItemId) {
    if (!room) throw invalid(t("Choose an item from the catalogue, or give the room."));
    return { catalogueItemId: null, room, category: SOMETHING_ELSE, item: SOMETHING_ELSE };
  }
  const item = await db.row(
    `SELECT id AS catalogue_item_id, room, category, item, repair_days FROM catalogue_items
     WHERE id = $catalogueItemId AND development_id = $developmentId`,
    { catalogueItemId, developmentId },
  );
  if (!item) throw notFound("catalogue item");
  return item;
}

/** Without a catalogue item, only the note says what is wrong. */
function requireDescription({ catalogueItemId, locationNote }) {
  if (!catalogueItemId && !locationNote) throw invalid(t("Write a note that says what is wrong."));
}

module.exports = { describeDefect, requireDescription };
