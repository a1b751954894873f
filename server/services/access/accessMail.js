// Writes the mails that let people in. Each link is made as its mail goes, so a delay costs a reset
// link none of its time.

const { MS_PER_DAY } = require("../../../rules/dates");
const db = require("../../database");
const { inLanguage } = require("../../language");
const LetterSerializer = require("../../serializers/LetterSerializer");
const { WAITING, findInvites, withNewLinks } = require("./inviteRows");
const { makeResetLink } = require("./resetLinks");

const RESET_HOURS = 1;

const languageOf = async (email) =>
  (await db.row("SELECT language FROM users WHERE email = $email", { email }))?.language;

/** About an invite's id. */
async function writeInvite({ about: id }) {
  const [invite] = await withNewLinks(await findInvites(`i.id = $id AND ${WAITING}`, { id }));
  if (!invite) return null;
  const language = await languageOf(invite.email);
  const forAnyReader = !language && invite.role !== "staff";
  return inLanguage(language, () => LetterSerializer.invite(invite, forAnyReader));
}

/** About the email that someone typed, which may have no account. After a day they have moved on. */
async function writeReset({ about: email, queuedAt }) {
  if (Date.now() - queuedAt > MS_PER_DAY) return null;
  const link = await makeResetLink(email, RESET_HOURS);
  if (!link) return null;
  return inLanguage(await languageOf(email), () =>
    LetterSerializer.reset({ email, hours: RESET_HOURS, link }),
  );
}

/** About a row of issued_resets. */
async function writeIssuedReset({ about: id }) {
  const issued = await db.row(
    `SELECT u.email, u.language, site.name AS development_name, site.timezone, r.at
     FROM issued_resets r JOIN users u ON u.id = r.user_id
       JOIN developments site ON site.id = r.development_id
     WHERE r.id = $id`,
    { id },
  );
  return inLanguage(issued.language, () => LetterSerializer.issuedReset(issued));
}

module.exports = { writeInvite, writeReset, writeIssuedReset };
