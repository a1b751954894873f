// Reads the command line, and explains it.

const path = require("node:path");
const { parseArgs } = require("node:util");
const { emailProblem } = require("../../rules/inputs");

const USAGE = `Usage: handover COMMAND

  start                             Serve the app and the API
  invite-staff EMAIL                Print a link that makes a staff account
    [--development NAME]            and lets it into that development
  reset-password EMAIL              Print a one-time link that sets a new password
  demo [--units N] [--defects N]    Fill an empty database with sample data, then serve
    [--fill-only]                   or stop once it is filled
  backup FILE                       Write the database and the photos to FILE
    [--allow-missing-photos]        even if some photos are lost
  restore FILE                      Fill an empty database from FILE
  help                              Print this

Settings come from the environment, or from .env in the current folder:
PORT, HOST, PUBLIC_URL, DATA_DIR, DATABASE_URL, MEDIA_URL, SMTP_URL, TRUST_PROXY, LOG_LEVEL,
DEMO_PASSWORD.`;

const MOST_DEMO_UNITS = 100_000;
const MOST_DEMO_DEFECTS = 5_000_000;

function positionals(args, ...names) {
  if (args.length === names.length && !args.some((arg) => arg.startsWith("-"))) return args;
  throw new Error(`This command takes ${names.join(" ") || "no arguments"}.`);
}

function email(args) {
  const address = positionals(args, "EMAIL")[0].trim().toLowerCase();
  const problem = emailProblem(address);
  if (problem) throw new Error(problem);
  return { email: address };
}

function staffInvite(args) {
  const options = { development: { type: "string" } };
  const parsed = parseArgs({ args, options, allowPositionals: true });
  return { ...email(parsed.positionals), ...parsed.values };
}

const file = (args) => ({ file: path.resolve(positionals(args, "FILE")[0]) });

function backupOptions(args) {
  const options = { "allow-missing-photos": { type: "boolean" } };
  const parsed = parseArgs({ args, options, allowPositionals: true });
  return { ...file(parsed.positionals), allowMissingPhotos: parsed.values["allow-missing-photos"] };
}

function demoOptions(args) {
  const count = { type: "string" };
  const { values } = parseArgs({
    args,
    options: { units: count, defects: count, "fill-only": { type: "boolean" } },
  });
  const within = (name, least, most) => {
    const text = values[name];
    if (text === undefined) return undefined;
    if (/^\d+$/.test(text) && Number(text) >= least && Number(text) <= most) return Number(text);
    throw new Error(`--${name} must be a number from ${least} to ${most}.`);
  };
  return {
    units: within("units", 1, MOST_DEMO_UNITS),
    defects: within("defects", 0, MOST_DEMO_DEFECTS),
    fillOnly: values["fill-only"],
  };
}

const INPUT_OF = new Map([
  ["start", (args) => void positionals(args)],
  ["invite-staff", staffInvite],
  ["reset-password", email],
  ["demo", demoOptions],
  ["backup", backupOptions],
  ["restore", file],
]);

/** `{ name, input }`, or throws an error that ends with the usage. */
function readCommand([name = "help", ...args]) {
  if (name === "help" || [name, ...args].some((arg) => arg === "--help" || arg === "-h")) {
    return { name: "help" };
  }
  try {
    if (!INPUT_OF.has(name)) throw new Error(`There is no command "${name}".`);
    return { name, input: INPUT_OF.get(name)(args) };
  } catch (error) {
    throw new Error(`${error.message}\n\n${USAGE}`);
  }
}

module.exports = { USAGE, readCommand };
