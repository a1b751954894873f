// A development's people and its catalogue's words, as masking needs them. Reading thousands of names
// for each note would be slow, so a process keeps them and reads again only when they have changed.

const db = require("../../database");
const siteOf = require("../redaction/siteOf");

const NAMES = `owner_names WHERE unit_id IN (SELECT id FROM units WHERE development_id = $developmentId)`;
const CATALOGUE = "catalogue_items WHERE development_id = $developmentId";

const kept = new Map();

module.exports = async function siteWords(developmentId) {
  const { version } = await db.row(
    `SELECT concat(owner_names_version,
       (SELECT sum(hashtext(concat_ws(' ', room, category, item))) FROM ${CATALOGUE})) AS version
     FROM developments WHERE id = $developmentId`,
    { developmentId },
  );
  const earlier = kept.get(developmentId);
  if (earlier?.version === version) return earlier;
  const { names, items } = await db.row(
    `SELECT (SELECT json_agg(name) FROM ${NAMES}) AS names,
       (SELECT json_agg(each) FROM (SELECT room, category, item FROM ${CATALOGUE}) each) AS items`,
    { developmentId },
  );
  const site = { version, ...siteOf(items ?? [], earlier?.neighbours) };
  site.neighbours.learn(names ?? []);
  kept.set(developmentId, site);
  return site;
};
