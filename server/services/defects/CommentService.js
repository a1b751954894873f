// A case's comments, as each side may read them. The caller must already reach the case.

const db = require("../../database");
const amongIds = require("../../database/amongIds");
const { insertRecords } = require("../../database/records");
const READERS = require("../../database/commentReaders");
const EarlierOwners = require("./EarlierOwners");

const SHARED = `c.id, c.defect_id, c.round, c.kind, c.author_role, c.addressee AS "to", c.question,
  c.ready, c.at, c.author_id = $readerId AS mine`;

const photosWith = (columns, condition) => `(SELECT coalesce(json_agg(photo), '[]') FROM (
  SELECT ${columns}, phase, p.round FROM photos p JOIN media m USING (storage_key)
  WHERE p.comment_id = c.id AND ${condition} ORDER BY position) photo) AS photos`;

const ORIGINALS = photosWith(
  `storage_key AS "storageKey", marks, m.withheld, m.covers, m.reading = 'failed' AS unreadable`,
  "true",
);
const COPIES = photosWith(`m.copy_key AS "storageKey", marks`, "NOT m.withheld");

// A writer's own words come back as they were typed. Masked, they would show which are names.
const CONTRACTORS_TEXT = `CASE
  WHEN c.ready IS NOT NULL OR c.author_role = 'contractor' AND c.author_id = $readerId THEN c.text
  ELSE coalesce(c.masked_text, '') END`;

const IS_EARLIER_FIRM = `c.firm_id IS NOT NULL AND NOT EXISTS (
  SELECT FROM contractor_jobs j JOIN firms f ON f.id = j.firm_id
  WHERE j.id = c.defect_id AND c.firm_id IN (f.id, f.parent_id))`;

const ownFirmsOf = ({ memberships }) => memberships.flatMap(({ firmId }) => firmId ?? []);

const readBy = ({ role }) => READERS[role]("c", "$firmIds::uuid[]");

class CommentService {
  /** Call under the defect's lock. */
  static async add(author, { id: defectId, developmentId, round }, comment) {
    const { firmId = null } = author.siteOf(developmentId);
    const by = { authorId: author.id, authorRole: author.role, firmId };
    await insertRecords("comments", [{ ...comment, ...by, defectId, round }]);
  }

  static async count(defectId) {
    const sql = "SELECT count(*)::int FROM comments WHERE defect_id = $defectId";
    return (await db.row(sql, { defectId })).count;
  }

  /** What an owner or staff read on a case, oldest first. */
  static async ofCase(caller, defect) {
    const comments = await db.rows(
      `SELECT ${SHARED}, c.text, c.author_id, ${ORIGINALS},
         (SELECT name FROM firms WHERE id = c.firm_id) AS firm_name,
         name_at(c.author_id, c.at) AS author_name
       FROM comments c WHERE c.defect_id = $defectId AND ${readBy(caller)}
       ORDER BY c.at, c.id`,
      { defectId: defect.id, readerId: caller.id },
    );
    return EarlierOwners.commentsFor(caller, defect, comments);
  }

  /** What the contractor reads on these jobs. An owner's preview keeps to those that they read too. */
  static ofJobs(caller, jobs) {
    const asHolder = caller.role === "contractor" ? "true" : READERS.contractor("c");
    return db.rows(
      `SELECT ${SHARED}, ${CONTRACTORS_TEXT} AS text, ${COPIES},
         ${IS_EARLIER_FIRM} AS earlier_firm
       FROM comments c WHERE c.defect_id ${amongIds(jobs)} AND ${readBy(caller)} AND ${asHolder}
       ORDER BY c.at, c.id`,
      { ids: jobs.map(({ id }) => id), readerId: caller.id, firmIds: ownFirmsOf(caller) },
    );
  }

  static async mayRead(caller, id) {
    const sql = `SELECT c.id FROM comments c WHERE c.id = $id AND ${readBy(caller)}`;
    return Boolean(await db.row(sql, { id, firmIds: ownFirmsOf(caller) }));
  }

  /** The worker who last asked `to` a question on a job. */
  static async lastAsker(defectId, to) {
    const asked = await db.row(
      `SELECT author_id FROM comments
       WHERE defect_id = $defectId AND question AND author_role = 'contractor' AND addressee = $to
       ORDER BY at DESC LIMIT 1`,
      { defectId, to },
    );
    return asked?.authorId;
  }
}

module.exports = CommentService;
