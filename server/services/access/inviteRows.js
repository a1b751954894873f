// The SQL that every part of inviting shares: reading invites, opening them and making links.

const { LIMITS } = require("../../../rules/limits");
const { publicOrigin } = require("../../config/settings");
const db = require("../../database");
const { conflict } = require("../../errors");
const { hashOf, newCode } = require("./codes");

/** Whether invite `i` can still be accepted. */
const WAITING = "i.used_at IS NULL AND i.revoked_at IS NULL AND i.expires_at > now()";

/** Invites that match a condition on `i`, newest first, each with its `state`. */
const findInvites = (condition, bind) =>
  db.rows(
    `SELECT i.*, unit.ref AS unit_ref, site.name AS development_name, site.timezone,
       CASE WHEN i.used_at IS NOT NULL THEN 'accepted' WHEN i.revoked_at IS NOT NULL THEN 'revoked'
         WHEN ${WAITING} THEN 'waiting' ELSE 'expired' END AS state
     FROM invites i LEFT JOIN units unit ON unit.id = i.unit_id
       LEFT JOIN developments site ON site.id = i.development_id
     WHERE ${condition} ORDER BY i.created_at DESC, unit.ref, i.email`,
    bind,
  );

/** The invites, each with a new `code` and `link`. Their earlier links go on working. */
async function withNewLinks(invites, shownTo = null) {
  const codes = invites.map(newCode);
  await db.rows(
    `INSERT INTO invite_codes
     SELECT *, $shownTo::uuid FROM unnest($hashes::text[], $ids::uuid[])`,
    { hashes: codes.map(hashOf), ids: invites.map(({ id }) => id), shownTo },
  );
  return invites.map((invite, index) => {
    const code = codes[index];
    return { ...invite, code, link: `${publicOrigin()}/invite/${code}` };
  });
}

/** Deletes the codes of invites that are used, revoked or expired. */
const dropDeadCodes = () =>
  db.rows(`DELETE FROM invite_codes USING invites i WHERE i.id = invite_id AND NOT (${WAITING})`);

/**
 * Opens an invite for each person, or renews the one that they have, and returns each with a link.
 * @param {{ email, unitId, name, companyName }[]} people
 */
async function openInvites(people, { developmentId = null, role, mail = false, shownTo }) {
  // Renewing an expired invite must not bring its old links back.
  await dropDeadCodes();
  const opened = await db.rows(
    `INSERT INTO invites AS old
       (email, unit_id, name, company_name, development_id, role, mail_state, expires_at)
     SELECT *, $developmentId::uuid, $role::text, $mailState::text,
       now() + interval '${LIMITS.inviteDays} days'
     FROM json_to_recordset($people) AS (email text, "unitId" uuid, name text, "companyName" text)
     ON CONFLICT (development_id, email, role, unit_id) WHERE used_at IS NULL AND revoked_at IS NULL
     DO UPDATE SET name = coalesce(excluded.name, old.name),
       company_name = coalesce(excluded.company_name, old.company_name),
       expires_at = excluded.expires_at, mail_state = excluded.mail_state, mail_tries = 0,
       mail_due_at = now()
     RETURNING id`,
    { people: JSON.stringify(people), developmentId, role, mailState: mail ? "queued" : null },
  );
  const ids = opened.map(({ id }) => id);
  return withNewLinks(await findInvites("i.id = ANY($ids)", { ids }), shownTo);
}

/** An account has one role, or staff of one site could become staff of the next. */
const otherRole = (email) =>
  conflict("otherRole", `${email} already has an account in another role. Use a different email.`);

module.exports = { WAITING, findInvites, withNewLinks, dropDeadCodes, openInvites, otherRole };
