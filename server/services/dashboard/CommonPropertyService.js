// Common property items by age, and which levels have been inspected.

const { AGE_BANDS } = require("../../../rules/defectTerms");
const db = require("../../database");
const DefectReadService = require("../defects/DefectReadService");

const GROUPS = { total: undefined, outstanding: "open", pendingRectification: "underRepair" };
const CELLS = Object.entries(GROUPS).flatMap(([group, status]) =>
  [undefined, ...Object.keys(AGE_BANDS)].map((age) => ({ group, status, age })),
);

/** Every level from the lowest basement on record to the top floor. */
async function levelsOf(developmentId) {
  return db.rows(
    `WITH known AS (
       SELECT level FROM units WHERE development_id = $developmentId
       UNION SELECT level FROM defects WHERE development_id = $developmentId AND is_common
       UNION SELECT level FROM level_inspections WHERE development_id = $developmentId
       UNION SELECT 1)
     SELECT level, i.inspected_at
     FROM generate_series((SELECT min(level) FROM known), (SELECT max(level) FROM known)) AS level
     LEFT JOIN (SELECT * FROM level_inspections WHERE development_id = $developmentId) i USING (level)
     WHERE level <> 0 ORDER BY level`,
    { developmentId },
  );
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
    return { ...groups, levels: await levelsOf(developmentId) };
  }

  static async markLevel(caller, { developmentId, level, inspected }) {
    caller.siteOf(developmentId);
    const { LevelInspection } = db.models;
    if (inspected) {
      const mark = { inspectedBy: caller.id, inspectedAt: new Date() };
      await LevelInspection.upsert({ developmentId, level, ...mark });
    } else {
      await LevelInspection.destroy({ where: { developmentId, level } });
    }
  }
}

module.exports = CommonPropertyService;
