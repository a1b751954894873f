// A case's comments, as each side may read them. The caller must already reach the case.

const db = require("../../database");
const { insertRecords } = require("../../database/records");
const READERS = require("../../database/commentReaders");
const EarlierOwners = require("./EarlierOwners");

const SHARED = `c.id, c.defect_id, c.round, c.kind, c.author_role, c.addressee AS "to", c.question,
  c.ready, c.at, c.author_id = $readerId AS mine`;

const photosWith = (columns, condition) => `(SELECT coalesce(json_agg(photo), '[]') FROM (
  SELECT ${columns}, phase, p.round FROM photos p JOIN media m USING (storage_key)
  WHERE p.comment_id = c.id AND ${condition} ORDER BY position) photo) AS photos`;

const ORIGINALS = photosWith(
  `storage_key AS "storageKey", m.withheld, m.covers, m.reading = 'failed' AS unreadable`,
  "true",
);
const COPIES = photosWith(`m.copy_key AS "storageKey"`, "NOT m.withheld");

// A writer's own words come back as they were typed. Masked, they would show which are names.
const CONTRACTORS_TEXT = `CASE
  WHEN c.ready IS NOT NULL OR c.author_role = 'contractor' AND c.author_id = $readerId THEN c.text
  ELSE coalesce(c.masked_text, '') END`;

const firmNameOf = async ({ id, role }) =>
  role === "contractor"
    ? (await db.row("SELECT coalesce(company_name, display_name) FROM users WHERE id = $id", { id }))
        .coalesce
    : null;

class CommentService {
  /** Call under the defect's lock. */
  static async add(author, { id: defectId, round }, comment) {
    const by = { authorId: author.id, authorRole: author.role, firmName: await firmNameOf(author) };
    await insertRecords("comments", [{ ...comment, ...by, defectId, round }]);
  }

  static async count(defectId) {
    const sql = "SELECT count(*)::int FROM comments WHERE defect_id = $defectId";
    return (await db.row(sql, { defectId })).count;
  }

  /** What an owner or staff read on a case, oldest first. */
  static async ofCase(caller, defect) {
    const comments = await db.rows(
      `SELECT ${SHARED}, c.text, c.firm_name, c.author_id, ${ORIGINALS},
         (SELECT display_name FROM users WHERE id = c.author_id) AS author_name
       FROM comments c WHERE c.defect_id = $defectId AND ${READERS[caller.role]("c")}
       ORDER BY c.at, c.id`,
      { defectId: defect.id, readerId: caller.id },
    );
    return EarlierOwners.commentsFor(caller, defect, comments);
  }

  /** What the contractor reads on these jobs. An owner's preview keeps to those that they read too. */
  static ofJobs(caller, jobs) {
    return db.rows(
      `SELECT ${SHARED}, ${CONTRACTORS_TEXT} AS text, c.left_behind AS earlier_firm, ${COPIES}
       FROM comments c WHERE c.defect_id = ANY($ids::uuid[])
         AND ${READERS.contractor("c")} AND ${READERS[caller.role]("c")}
       ORDER BY c.at, c.id`,
      { ids: jobs.map(({ id }) => id), readerId: caller.id },
    );
  }

  static async mayRead(caller, id) {
    const sql = `SELECT c.id FROM comments c WHERE c.id = $id AND ${READERS[caller.role]("c")}`;
    return Boolean(await db.row(sql, { id }));
  }

  /** Marks what contractors wrote on jobs that have changed hands. */
  static async leaveBehind(ids) {
    await db.rows(
      `UPDATE comments SET left_behind = true
       WHERE defect_id = ANY($ids::uuid[]) AND author_role = 'contractor' AND NOT left_behind`,
      { ids },
    );
  }
}

module.exports = CommentService;
