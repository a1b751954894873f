// New cases, unit by unit, each with all that staff need to decide on it.

const { NEW_CASES } = require("../../../rules/triage");
const { twinsOf } = require("../../../rules/twins");
const db = require("../../database");
const DefectReadService = require("../defects/DefectReadService");
const JobService = require("../defects/JobService");

const MOST_TWINS = 3;

/** The open cases that share a room or its item, or a level of common property, with any of these. */
function neighboursOf(developmentId, defects) {
  const inUnits = defects.filter(({ unitId }) => unitId);
  return db.rows(
    `SELECT d.* FROM (SELECT DISTINCT id, lower(name) AS name
         FROM unnest($unitIds::uuid[], $rooms::text[]) given (id, name)) room
       JOIN defects d ON d.unit_id = room.id AND lower(d.room) = room.name AND d.status <> 'closed'
     UNION
     SELECT d.* FROM defects d WHERE d.unit_id = ANY($unitIds::uuid[]) AND d.status <> 'closed'
       AND d.catalogue_item_id = ANY($itemIds::uuid[])
     UNION ALL
     SELECT d.* FROM defects d WHERE d.development_id = $developmentId AND d.is_common
       AND d.due_on < 'infinity' AND d.level = ANY($levels::int[])
     ORDER BY case_number`,
    {
      developmentId,
      unitIds: inUnits.map(({ unitId }) => unitId),
      rooms: inUnits.map(({ room }) => room),
      itemIds: inUnits.flatMap(({ catalogueItemId }) => catalogueItemId ?? []),
      levels: defects.filter(({ isCommon }) => isCommon).map(({ level }) => level),
    },
  );
}

class TriageService {
  /** `twins` holds every case that one of the page's `twinIds` names, the earliest being named first. */
  static async page(caller, query) {
    const filters = { ...query, ...NEW_CASES, sort: "unit" };
    const { rows, nextCursor } = await DefectReadService.page(caller, filters);
    const neighbours = await neighboursOf(query.developmentId, rows);
    const jobs = await JobService.previews(rows.map(({ id }) => id));
    const cases = rows.map((defect) => ({
      defect,
      order: defect.sortKey[1],
      job: jobs.find(({ id }) => id === defect.id),
      twinIds: twinsOf(defect, neighbours)
        .slice(0, MOST_TWINS)
        .map(({ id }) => id),
    }));
    const twins = await DefectReadService.among(
      caller,
      cases.flatMap(({ twinIds }) => twinIds),
    );
    return { cases, twins, nextCursor };
  }
}

module.exports = TriageService;
