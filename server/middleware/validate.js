// Checks one part of a request against its schema, and words the first problem for the user.

const { invalid, unstorableText } = require("../errors");

const LONGEST_LIST = 5000;
const KINDS = { string: "text", int: "a whole number", array: "a list", object: "a JSON object" };

function wordIssue(issue) {
  if (issue.input === undefined) return "is missing";
  const unit = { string: " characters", array: " entries" }[issue.origin] ?? "";
  switch (issue.code) {
    case "invalid_type":
      return `must be ${KINDS[issue.expected] ?? `a ${issue.expected}`}`;
    case "too_big":
      return `must be at most ${issue.maximum.toLocaleString("en-SG")}${unit}`;
    case "too_small":
      return unit && issue.minimum === 1
        ? "cannot be empty"
        : `must be at least ${issue.minimum}${unit}`;
    case "invalid_value":
      return `must be one of: ${issue.values.join(", ")}`;
    default:
      return issue.options
        ? `must be one of: ${issue.options.filter((option) => option !== undefined).join(", ")}`
        : "is not valid";
  }
}

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
function isStorable(value) {
  if (typeof value === "string") return !value.includes("\0") && value.isWellFormed();
  return typeof value !== "object" || value === null || Object.values(value).every(isStorable);
}

const mapFields = (input, change) =>
  Object.fromEntries(Object.entries(input).map(([field, value]) => [field, change(value)]));

const isTooLong = (value) => Array.isArray(value) && value.length > LONGEST_LIST;

/** zod describes every bad entry of a list, and a megabyte of them would fill the memory. */
const withListsCut = (input) =>
  Object.values(input).some(isTooLong)
    ? mapFields(input, (value) => (isTooLong(value) ? value.slice(0, LONGEST_LIST + 1) : value))
    : input;

/** Removes the field at `path` if it is null, and says whether it did. */
function dropNull(input, path) {
  const holder = path.slice(0, -1).reduce((value, step) => value?.[step], input);
  const field = path.at(-1);
  return typeof field === "string" && holder?.[field] === null && delete holder[field];
}

/** Many clients send null for a field that they leave out. Where null has no meaning, it is that. */
function parse(schema, input) {
  const result = schema.safeParse(input, { error: wordIssue });
  const dropped = result.error?.issues.filter(({ path }) => dropNull(input, path));
  return dropped?.length ? parse(schema, input) : result;
}

/** A message that is already a sentence stands alone; a fragment follows the field's name. */
module.exports = function validate(schema, input) {
  const { data, error } = parse(schema, withListsCut(input));
  if (error) {
    const [{ path, message }] = error.issues;
    const field = path.filter((step) => typeof step === "string").join(".");
    const subject = field ? `"${field}"` : "The request";
    throw invalid(/^[a-z]/.test(message) ? `${subject} ${message}.` : message, { field });
  }
  if (Object.values(data).some(isTooLong)) {
    throw invalid(`A list can have at most ${LONGEST_LIST.toLocaleString("en-SG")} entries.`);
  }
  if (!isStorable(data)) throw unstorableText();
  return data;
};
