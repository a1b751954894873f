// The SQL of links that reset a password: making, finding and ending them.

const { publicOrigin } = require("../../config/settings");
const db = require("../../database");
const { hashOf, newCode } = require("./codes");

/** SQL that is true when one user is staff of every development that another is in, and of some. */
const managesAllOf = (staffId, userId) =>
  `(SELECT bool_and(EXISTS (SELECT FROM memberships own WHERE own.user_id = ${staffId}
       AND own.development_id = theirs.development_id AND own.ended_at IS NULL))
     FROM memberships theirs WHERE theirs.user_id = ${userId} AND theirs.ended_at IS NULL) IS TRUE`;

/** A new link for the account with this email, or undefined if there is none. */
async function makeResetLink(email, hours, shownTo = null) {
  const code = newCode();
  const made = await db.row(
    `INSERT INTO password_resets (code_hash, user_id, expires_at, shown_to)
     SELECT $codeHash, id, now() + $hours * interval '1 hour', $shownTo::uuid
     FROM users WHERE email = $email RETURNING user_id`,
    { codeHash: hashOf(code), hours, email, shownTo },
  );
  return made && `${publicOrigin()}/reset/${code}`;
}

/** One that staff were shown works only for as long as they could make it again. */
const findResetLink = (code) =>
  db.row(
    `SELECT r.user_id, u.email, r.ended_at IS NULL AND r.expires_at > now()
       AND (r.shown_to IS NULL OR ${managesAllOf("r.shown_to", "r.user_id")}) AS is_live
     FROM password_resets r JOIN users u ON u.id = r.user_id WHERE r.code_hash = $codeHash`,
    { codeHash: hashOf(code) },
  );

const endResetLinks = (userId) =>
  db.rows(
    "UPDATE password_resets SET ended_at = now() WHERE user_id = $userId AND ended_at IS NULL",
    { userId },
  );

module.exports = { managesAllOf, makeResetLink, findResetLink, endResetLinks };
