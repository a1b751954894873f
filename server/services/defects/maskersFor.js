// Gathers what masking needs for some cases: their units' people, and the words that people chose.

const db = require("../../database");
const Masker = require("../redaction/Masker");
const siteWords = require("./siteWords");

async function peopleByUnit(unitIds) {
  const units = await db.rows(
    `SELECT unit_id, json_agg(name) AS names FROM (
       SELECT unit_id, name FROM owner_names UNION ALL SELECT unit_id, entry FROM unit_people) known
     WHERE unit_id = ANY($unitIds::uuid[]) GROUP BY unit_id`,
    { unitIds: [...new Set(unitIds)] },
  );
  return new Map(units.map(({ unitId, names }) => [unitId, names]));
}

async function choicesByCase(ids) {
  if (ids.length === 0) return new Map();
  const cases = await db.rows(
    `SELECT defect_id, coalesce(json_agg(words) FILTER (WHERE hidden), '[]') AS hide,
       coalesce(json_agg(words) FILTER (WHERE NOT hidden), '[]') AS uncover
     FROM word_choices WHERE defect_id = ANY($ids::uuid[]) GROUP BY defect_id`,
    { ids },
  );
  return new Map(cases.map(({ defectId, ...choices }) => [defectId, choices]));
}

/** A function from each of these `{ id?, developmentId, unitId }` to its masker. */
module.exports = async function maskersFor(cases) {
  const people = await peopleByUnit(cases.map(({ unitId }) => unitId));
  const choices = await choicesByCase(cases.map(({ id }) => id).filter(Boolean));
  const sites = new Map();
  for (const { developmentId } of cases) {
    if (!sites.has(developmentId)) sites.set(developmentId, await siteWords(developmentId));
  }
  const made = new Map();
  return ({ id, developmentId, unitId }) => {
    const key = choices.has(id) ? id : (unitId ?? developmentId);
    if (!made.has(key)) {
      made.set(key, new Masker(people.get(unitId), sites.get(developmentId), choices.get(id)));
    }
    return made.get(key);
  };
};
