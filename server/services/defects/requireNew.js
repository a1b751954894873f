// Guards a request that was made for a new case, so that nobody overrules a decision they never saw.

const { isSoAlready } = require("../../../rules/statusFlow");
const db = require("../../database");
const { conflict } = require("../../errors");

/** Resolves to whether there is anything left to do: someone may have decided the same. */
module.exports = async function requireNew(defect, request) {
  if (defect.status === "lodged") return true;
  const { action, firmId } = request;
  if (action === "assign" && isSoAlready(defect, action, { firmId })) return false;

  const { name, firmName } = await db.row(
    `SELECT (SELECT u.display_name FROM audit_entries e JOIN users u ON u.id = e.actor_id
         WHERE e.defect_id = $id AND e.from_status = 'lodged' AND e.to_status <> 'lodged'
         ORDER BY e.seq DESC LIMIT 1) AS name,
       (SELECT name FROM firms WHERE id = $firmId) AS firm_name`,
    { id: defect.id, firmId: defect.firmId },
  );
  const done = {
    withdrawn: "The owner had already withdrawn this case.",
    closed: `${name ?? "Someone"} had already dealt with this case, and it is closed.`,
    held: `${name ?? "Someone"} had already assigned this case, and ${firmName} has it.`,
  };
  const closed = defect.closedHow === "withdrawn" ? done.withdrawn : done.closed;
  throw conflict("alreadyTriaged", defect.status === "closed" ? closed : done.held);
};
