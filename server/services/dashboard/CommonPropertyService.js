// Common property items by age, and which levels have been inspected.

const { AGE_BANDS } = require("../../../rules/defectTerms");
const db = require("../../database");
const { insertRecords } = require("../../database/records");
const { listBlocks, requirePlace } = require("../defects/commonPlaces");
const DefectReadService = require("../defects/DefectReadService");

const GROUPS = { total: undefined, outstanding: "open", pendingRectification: "underRepair" };
const CELLS = Object.entries(GROUPS).flatMap(([group, status]) =>
  [undefined, ...Object.keys(AGE_BANDS)].map((age) => ({ group, status, age })),
);

/** Each place that has feedback or a mark, as `{ block, level, inspectedAt }`. */
const placesOnRecord = (developmentId) =>
  db.rows(
    `SELECT block, level, max(inspected_at) AS inspected_at FROM (
       SELECT block, level, inspected_at FROM level_inspections WHERE development_id = $developmentId
       UNION ALL
       SELECT block, level, NULL FROM defects WHERE development_id = $developmentId AND is_common
     ) places GROUP BY block, level`,
    { developmentId },
  );

/** Every level from the lowest basement on record to the top floor, and any on record above it. */
function levelsOf({ block, topLevel }, places) {
  const inBlock = places.filter((place) => place.block === block);
  const marks = new Map(inBlock.map(({ level, inspectedAt }) => [level, inspectedAt]));
  const lowest = Math.min(1, ...marks.keys());
  const storeys = Array.from({ length: topLevel - lowest + 1 }, (_, index) => lowest + index);
  return [...new Set([...storeys, ...marks.keys()])]
    .filter((level) => level !== 0)
    .sort((a, b) => a - b)
    .map((level) => ({ level, inspectedAt: marks.get(level) ?? null }));
}

class CommonPropertyService {
  static async overview(caller, developmentId) {
    const counts = await DefectReadService.countEach(
      caller,
      { developmentId, isCommon: true },
      CELLS,
    );
    const groups = {};
    CELLS.forEach(({ group, age = "all" }, index) => {
      groups[group] = { ...groups[group], [age]: counts[index] };
    });
    const [blocks, places] = [await listBlocks(developmentId), await placesOnRecord(developmentId)];
    const topLevel = Math.max(1, ...blocks.map((each) => each.topLevel));
    return {
      ...groups,
      levels: levelsOf({ block: null, topLevel }, places),
      blocks: blocks.map((each) => ({ block: each.block, levels: levelsOf(each, places) })),
    };
  }

  /** Marks one block's level or, with no block, the level of what lies outside the blocks. */
  static async markLevel(caller, { developmentId, block = null, level, inspected }) {
    caller.siteOf(developmentId);
    const place = { developmentId, block, level };
    if (inspected) {
      await requirePlace(place);
      const mark = { ...place, inspectedBy: caller.id, inspectedAt: new Date() };
      await insertRecords("level_inspections", [mark], "ON CONFLICT DO NOTHING");
    } else {
      await db.rows(
        `DELETE FROM level_inspections
         WHERE development_id = $developmentId AND block IS NOT DISTINCT FROM $block AND level = $level`,
        place,
      );
    }
  }
}

module.exports = CommonPropertyService;
