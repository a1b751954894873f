// Whom a notice is mailed to.

const db = require("../../database");
const Caller = require("../Caller");

/** Null for someone who has turned notices off, or who no longer has access to anything. */
module.exports = async function readerOf(userId) {
  const user = await db.row(
    "SELECT email, language FROM users WHERE id = $userId AND mail_notices",
    {
      userId,
    },
  );
  const caller = user && (await Caller.ofUser(userId));
  return caller?.memberships.length ? { ...user, caller } : null;
};
