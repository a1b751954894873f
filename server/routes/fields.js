// Schemas for the fields that many routes share.

const { z } = require("zod");
const { noteProblem } = require("../../rules/inputs");
const { LIMITS } = require("../../rules/limits");

/** A zod check from one of the `…Problem` functions in rules/. */
const obeying = (problemOf) => (context) => {
  const message = problemOf(context.value);
  if (message) context.issues.push({ code: "custom", message, input: context.value });
};

const inRange = (value) => value >= "2000" && value < "2100";
const OUT_OF_RANGE = "must be between the years 2000 and 2099";

const id = z.guid().toLowerCase();
const day = z.iso.date("must be a date such as 2027-01-31").refine(inRange, OUT_OF_RANGE);
const withSeconds = (text) => text.replace(/(?<=T\d\d:\d\d)(?=[Z+-])/, ":00");
const NOT_AN_INSTANT = "must be a time such as 2027-01-31T09:00:00+08:00";
const instant = z
  .string(NOT_AN_INSTANT)
  .overwrite(withSeconds)
  .check(z.iso.datetime({ offset: true, error: NOT_AN_INSTANT }))
  .regex(/(Z|[+-](0\d|1[0-4]):\d\d)$/, "must be within 14 hours of UTC")
  .refine(inRange, OUT_OF_RANGE);

/** One short line, such as a name or a room. */
const label = z.string().trim().min(1).max(LIMITS.labelLength);
const note = z.string().trim().check(obeying(noteProblem));
const requiredNote = z
  .string()
  .trim()
  .check(obeying((text) => noteProblem(text, { required: true })));

/** "true" or "false" in a query string. */
const flag = z.enum(["true", "false"]).transform((value) => value === "true");
const search = z.string().trim().max(LIMITS.labelLength);

const byId = z.object({ id });
const inDevelopment = z.object({ developmentId: id });
const paging = {
  limit: z.coerce.number().int().min(1).max(LIMITS.pageRows).default(50),
  cursor: z.string().max(400).optional(),
};

module.exports = {
  obeying,
  id,
  day,
  instant,
  label,
  note,
  requiredNote,
  flag,
  search,
  byId,
  inDevelopment,
  paging,
};
