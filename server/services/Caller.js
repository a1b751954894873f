// Who is making a request, and which rows are in their scope.

const db = require("../database");
const { notFound } = require("../errors");

async function findCaller(userIdSql, id) {
  const found = await db.row(
    `SELECT u.id, u.role,
       (SELECT coalesce(json_agg(json_build_object(
           'developmentId', m.development_id, 'unitId', m.unit_id, 'timezone', site.timezone,
           'firmId', m.firm_id,
           'firmIds', ARRAY(SELECT id FROM firms WHERE id = m.firm_id OR parent_id = m.firm_id),
           'formerRooms', site.former_rooms,
           'ownedFrom', CASE WHEN m.unit_id IS NOT NULL THEN owned_from(m.unit_id) END)), '[]')
         FROM memberships m JOIN developments site ON site.id = m.development_id
         WHERE m.user_id = u.id AND m.ended_at IS NULL) AS memberships
     FROM users u WHERE u.id = ${userIdSql}`,
    { id },
  );
  return found && new Caller(found);
}

class Caller {
  static ofUser(userId) {
    return findCaller("$id", userId);
  }

  static ofSession(sessionId) {
    return findCaller("(SELECT user_id FROM sessions WHERE id = $id)", sessionId);
  }

  /**
   * `memberships` are the current ones, each `{ developmentId, unitId, timezone, formerRooms,
   * ownedFrom, firmId, firmIds }`. `firmIds` are a contractor's firm and those that work under it.
   */
  constructor({ id, role, sessionId, memberships }) {
    Object.assign(this, { id, role, sessionId, memberships });
  }

  get developmentIds() {
    return [...new Set(this.memberships.map(({ developmentId }) => developmentId))];
  }

  get unitIds() {
    return this.memberships.map(({ unitId }) => unitId).filter(Boolean);
  }

  /** The firms whose jobs a contractor may read. */
  get firmIds() {
    return this.memberships.flatMap(({ firmIds = [] }) => firmIds);
  }

  worksFor(firmId) {
    return Boolean(firmId) && this.memberships.some((each) => each.firmId === firmId);
  }

  /** The caller's membership of a development. Any other development is a 404. */
  siteOf(developmentId) {
    const membership = this.memberships.find((each) => each.developmentId === developmentId);
    if (!membership) throw notFound("development");
    return membership;
  }

  /** Whether a row is in scope: an owner's own unit, the job of a contractor's firms, or staff's site. */
  reaches({ developmentId, unitId, firmId }) {
    if (this.role === "owner") return this.unitIds.includes(unitId);
    if (this.role === "contractor") return this.firmIds.includes(firmId);
    return this.developmentIds.includes(developmentId);
  }

  /** The row, if it was found and is in scope. Otherwise a 404 that names `thing`. */
  inScope(row, thing) {
    if (!row || !this.reaches(row)) throw notFound(thing);
    return row;
  }
}

module.exports = Caller;
