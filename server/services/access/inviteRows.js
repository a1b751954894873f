// The SQL that every part of inviting shares: reading invites, opening them and making links.

const { t } = require("../../../rules/language");
const { LIMITS } = require("../../../rules/limits");
const { publicOrigin } = require("../../config/settings");
const db = require("../../database");
const { conflict } = require("../../errors");
const MailQueue = require("../mail/MailQueue");
const { hashOf, newCode } = require("./codes");

/** Whether invite `i` can still be accepted. */
const WAITING = "i.used_at IS NULL AND i.revoked_at IS NULL AND i.expires_at > now()";

/** Invites that match a condition on `i`, newest first, each with its `state`. */
const findInvites = (condition, bind) =>
  db.rows(
    `SELECT i.*, unit.ref AS unit_ref, site.name AS development_name, site.timezone,
       CASE WHEN i.used_at IS NOT NULL THEN 'accepted' WHEN i.revoked_at IS NOT NULL THEN 'revoked'
         WHEN ${WAITING} THEN 'waiting' ELSE 'expired' END AS state,
       mail.mail_state, mail.mail_problem,
       i.lost_link AND ${WAITING} AND coalesce(mail.mail_state, 'failed') = 'failed' AS needs_link
     FROM invites i LEFT JOIN units unit ON unit.id = i.unit_id
       LEFT JOIN developments site ON site.id = i.development_id
       LEFT JOIN ${MailQueue.statesOf("invite")} mail ON mail.about = i.id::text
     WHERE ${condition} ORDER BY i.created_at DESC, unit.ref, i.email`,
    bind,
  );

/** The invites, each with a new `code` and `link`. Their earlier links go on working. */
async function withNewLinks(invites, shownTo = null) {
  const codes = invites.map(newCode);
  const ids = invites.map(({ id }) => id);
  await db.rows(
    `INSERT INTO invite_codes (code_hash, invite_id, shown_to)
     SELECT *, $shownTo::uuid FROM unnest($hashes::text[], $ids::uuid[])`,
    { hashes: codes.map(hashOf), ids, shownTo },
  );
  if (shownTo && invites.some(({ lostLink }) => lostLink)) {
    await db.rows("UPDATE invites SET lost_link = false WHERE id = ANY($ids)", { ids });
  }
  return invites.map((invite, index) => {
    const code = codes[index];
    return { ...invite, needsLink: false, code, link: `${publicOrigin()}/invite/${code}` };
  });
}

/** Ends the links `c`, of invites `i`, that match a condition. Gives those invites' ids. */
async function endLinks(condition, bind) {
  const ended = await db.rows(
    `UPDATE invite_codes c SET ended_at = now() FROM invites i
     WHERE i.id = c.invite_id AND c.ended_at IS NULL AND ${condition} RETURNING i.id`,
    bind,
  );
  return ended.map(({ id }) => id);
}

/**
 * Opens an invite for each person, or renews the one that they have, and gives their ids.
 * @param {{ email, unitId, name, companyName }[]} people
 */
async function openInvites(people, { developmentId = null, role }) {
  // Renewing an expired invite must not bring its old links back.
  await endLinks("i.development_id IS NOT DISTINCT FROM $developmentId AND i.expires_at <= now()", {
    developmentId,
  });
  const opened = await db.rows(
    `INSERT INTO invites AS old (email, unit_id, name, company_name, development_id, role, expires_at)
     SELECT *, $developmentId::uuid, $role::text, now() + interval '${LIMITS.inviteDays} days'
     FROM json_to_recordset($people) AS (email text, "unitId" uuid, name text, "companyName" text)
     ON CONFLICT (development_id, email, role, unit_id) WHERE used_at IS NULL AND revoked_at IS NULL
     DO UPDATE SET name = coalesce(excluded.name, old.name),
       company_name = coalesce(excluded.company_name, old.company_name),
       expires_at = excluded.expires_at
     RETURNING id`,
    { people: JSON.stringify(people), developmentId, role },
  );
  return opened.map(({ id }) => id);
}

/** The invites with these ids, each with a new link. */
const linksTo = async (ids, shownTo) =>
  withNewLinks(await findInvites("i.id = ANY($ids)", { ids }), shownTo);

/** An account has one role, or staff of one site could become staff of the next. */
const otherRole = (email) =>
  conflict(
    "otherRole",
    t("{email} already has an account in another role. Use a different email.", { email }),
  );

module.exports = { WAITING, findInvites, withNewLinks, linksTo, endLinks, openInvites, otherRole };
