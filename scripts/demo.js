// `npm run demo`: the `demo` command, kept away from the real records whatever the settings say.

const path = require("node:path");

process.env.DATA_DIR = path.join(__dirname, "..", "data-demo");
process.env.DATABASE_URL = "";
process.env.SMTP_URL = "";
process.argv.splice(2, 0, "demo");

require("../server/scripts/handover");
