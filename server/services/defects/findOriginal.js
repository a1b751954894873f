// Checks the case that another is closed as a duplicate of.

const db = require("../../database");
const { invalid } = require("../../errors");

const refuse = (message) => invalid(message, { code: "badDuplicate" });

/** Gives the facts of a closure that names `duplicateOf`, or throws a refusal. */
module.exports = async function findOriginal({ id, developmentId }, { duplicateOf, reason }) {
  if (reason && reason !== "duplicate") throw refuse("Only a duplicate names another case.");
  if (duplicateOf === id) throw refuse("A case cannot be a duplicate of itself.");
  const original = await db.row(
    `SELECT case_number, closed_how FROM defects
     WHERE id = $duplicateOf AND development_id = $developmentId`,
    { duplicateOf, developmentId },
  );
  if (!original) throw refuse("Choose a case in this development.");
  if (original.closedHow === "duplicate") {
    throw refuse(
      `Case ${original.caseNumber} is itself a duplicate. Choose the case that it repeats.`,
    );
  }
  return { reason: "duplicate" };
};
