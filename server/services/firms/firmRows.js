// The SQL that every part of firms shares: finding a firm with its workers, and joining one.

const db = require("../../database");

/** SQL that is true while the firm with this id has a worker, and so can take work. */
const hasWorkers = (firmId) =>
  `EXISTS (SELECT FROM memberships WHERE firm_id = ${firmId} AND ended_at IS NULL)`;

/**
 * The firm with `firmId`, or else the one that `contractorId` works for, or null if it has no
 * workers. The lock keeps them its workers until the transaction ends.
 * @returns {Promise<{ id, name, workers: Map<string, string> } | null>} workers' names by their ids
 */
async function lockFirm(developmentId, { firmId = null, contractorId = null }) {
  const workers = await db.rows(
    `SELECT f.id, f.name, m.user_id, u.display_name
     FROM memberships m JOIN firms f ON f.id = m.firm_id JOIN users u ON u.id = m.user_id
     WHERE f.development_id = $developmentId AND m.ended_at IS NULL
       AND m.firm_id = coalesce($firmId::uuid, (SELECT firm_id FROM memberships
         WHERE user_id = $contractorId AND development_id = $developmentId AND ended_at IS NULL
           AND firm_id IS NOT NULL))
     ORDER BY m.id FOR SHARE OF m`,
    { developmentId, firmId, contractorId },
  );
  if (workers.length === 0) return null;
  const [{ id, name }] = workers;
  return { id, name, workers: new Map(workers.map((each) => [each.userId, each.displayName])) };
}

async function namedFirm(developmentId, name) {
  return db.row(
    `INSERT INTO firms (development_id, name, name_key)
     SELECT $developmentId::uuid, $name::text, firm_key($name) WHERE firm_key($name) IS NOT NULL
     ON CONFLICT DO NOTHING RETURNING id`,
    { developmentId, name },
  );
}

/** The firm of that company name, or the one that this person was alone in before. */
const knownFirm = (developmentId, userId, name) =>
  db.row(
    `SELECT id FROM firms f WHERE development_id = $developmentId
       AND CASE WHEN firm_key($name) IS NOT NULL THEN name_key = firm_key($name)
         ELSE name_key IS NULL
           AND (SELECT bool_and(user_id = $userId) FROM memberships WHERE firm_id = f.id) END`,
    { developmentId, userId, name },
  );

const firmOfOne = (developmentId, name) =>
  db.row("INSERT INTO firms (development_id, name) VALUES ($developmentId, $name) RETURNING id", {
    developmentId,
    name,
  });

/** Puts a contractor's new membership in its firm. Call under the development's people lock. */
async function joinFirm({ id, developmentId }, user, companyName = null) {
  const firm =
    (await knownFirm(developmentId, user.id, companyName)) ??
    (await namedFirm(developmentId, companyName)) ??
    (await firmOfOne(developmentId, user.displayName));
  await db.rows("UPDATE memberships SET firm_id = $firmId WHERE id = $id", { id, firmId: firm.id });
  // Someone who comes back may be with another firm, and these speak of the earlier one's jobs.
  await db.rows(
    "DELETE FROM messages WHERE user_id = $userId AND development_id = $developmentId",
    {
      userId: user.id,
      developmentId,
    },
  );
  return firm.id;
}

/** A firm of one goes by its worker's name. */
const renameFirmsOfOne = (firmIds, name) =>
  db.rows("UPDATE firms SET name = $name WHERE id = ANY($firmIds::uuid[]) AND name_key IS NULL", {
    firmIds,
    name,
  });

module.exports = { hasWorkers, lockFirm, joinFirm, renameFirmsOfOne };
