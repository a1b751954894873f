// Staff invites that come from whoever runs the server, and not from other staff.

const { emailProblem } = require("../../../rules/inputs");
const db = require("../../database");
const { invalid, notFound } = require("../../errors");
const { linksTo, openInvites, otherRole } = require("./inviteRows");

async function staffLink(email, developmentId) {
  const [{ link }] = await db.transaction(async () =>
    linksTo(await openInvites([{ email }], { developmentId, role: "staff" })),
  );
  return link;
}

async function developmentCalled(name) {
  const found = await db.rows(
    "SELECT id FROM developments WHERE lower($name) IN (lower(name), id::text)",
    { name },
  );
  if (found.length === 0) throw notFound("development");
  if (found.length > 1) {
    const ids = found.map(({ id }) => id).join(", ");
    throw invalid(`Several developments have that name. Give one of these ids instead: ${ids}`);
  }
  return found[0].id;
}

class OperatorInviteService {
  /** For start-up: a link that makes the first staff account, or null once there is one. */
  static async firstStaffLink() {
    return (await db.models.User.count({ where: { role: "staff" } })) ? null : staffLink(null);
  }

  /**
   * For the command line: a link that makes a staff account. One server may hold several firms'
   * sites, so it opens no existing development unless `development` gives one's name or id.
   */
  static async linkFor(address, development) {
    const email = address.trim().toLowerCase();
    const problem = emailProblem(email);
    if (problem) throw invalid(problem);
    const account = await db.models.User.findOne({ where: { email } });
    if (account && account.role !== "staff") throw otherRole(email);
    return staffLink(email, development && (await developmentCalled(development)));
  }
}

module.exports = OperatorInviteService;
