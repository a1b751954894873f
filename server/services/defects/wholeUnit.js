// The jobs that an action on a whole unit applies to: all that one firm has yet to do there.

const { UNDER_REPAIR } = require("../../../rules/statusFlow");
const db = require("../../database");

/** The ids to lock for such an action on defect `id`, its own among them. */
async function idsAround(id) {
  const others = await db.rows(
    `SELECT other.id FROM defects d JOIN defects other USING (unit_id, firm_id)
     WHERE d.id = $id AND other.status = ANY($statuses)`,
    { id, statuses: UNDER_REPAIR },
  );
  return [id, ...others.map((other) => other.id)];
}

/** Those of the locked defects that still belong with `defect`, which comes first. */
const jobsAround = (defect, locked) => [
  defect,
  ...locked.filter(
    ({ id, firmId, status }) =>
      id !== defect.id && firmId === defect.firmId && UNDER_REPAIR.includes(status),
  ),
];

module.exports = { idsAround, jobsAround };
