// The owners of a whole development, as masking needs them. Reading thousands of names for each
// note would be slow, so a process keeps them and reads again only when they have changed.

const db = require("../../database");
const Neighbours = require("../redaction/Neighbours");

const NAMES = `owner_names WHERE unit_id IN (SELECT id FROM units WHERE development_id = $developmentId)`;

const kept = new Map();

module.exports = async function neighboursOf(developmentId) {
  const { version } = await db.row(
    "SELECT owner_names_version AS version FROM developments WHERE id = $developmentId",
    { developmentId },
  );
  const { version: keptVersion, neighbours = new Neighbours() } = kept.get(developmentId) ?? {};
  if (version === keptVersion) return neighbours;
  const { names } = await db.row(`SELECT json_agg(name) AS names FROM ${NAMES}`, { developmentId });
  kept.set(developmentId, { version, neighbours: neighbours.learn(names ?? []) });
  return neighbours;
};
