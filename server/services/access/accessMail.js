// Writes the mails that let people in. Each link is made as its mail goes, so a delay costs a reset
// link none of its time.

const { MS_PER_DAY } = require("../../../rules/dates");
const db = require("../../database");
const LetterSerializer = require("../../serializers/LetterSerializer");
const { WAITING, findInvites, withNewLinks } = require("./inviteRows");
const { makeResetLink } = require("./resetLinks");

const RESET_HOURS = 1;

/** About an invite's id. */
async function writeInvite({ about: id }) {
  const [invite] = await withNewLinks(await findInvites(`i.id = $id AND ${WAITING}`, { id }));
  return invite && LetterSerializer.invite(invite);
}

/** About the email that someone typed, which may have no account. After a day they have moved on. */
async function writeReset({ about: email, queuedAt }) {
  if (Date.now() - queuedAt > MS_PER_DAY) return null;
  const link = await makeResetLink(email, RESET_HOURS);
  return link && LetterSerializer.reset({ email, hours: RESET_HOURS, link });
}

/** About a row of issued_resets. */
async function writeIssuedReset({ about: id }) {
  const issued = await db.row(
    `SELECT u.email, site.name AS development_name, site.timezone, r.at
     FROM issued_resets r JOIN users u ON u.id = r.user_id
       JOIN developments site ON site.id = r.development_id
     WHERE r.id = $id`,
    { id },
  );
  return LetterSerializer.issuedReset(issued);
}

module.exports = { writeInvite, writeReset, writeIssuedReset };
